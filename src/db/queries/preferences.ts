import { storedValues } from '../schema';
import { defineStoredValue } from '../storedValues';
import { defineQuery } from './defineQuery';

export const lastCapturePipelineId = defineStoredValue<string>('lastCapturePipelineId');

export const lastCapturePipelineIdQuery = defineQuery(
  'lastCapturePipelineId',
  [storedValues],
  lastCapturePipelineId.get,
);
