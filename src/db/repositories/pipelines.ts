import { pickChangedValues } from '../../domain/changedValues';
import { getNextOrder, swapOrder, type Direction } from '../../domain/ordering';
import { commitAction, type WriteContext } from '../action';
import { pipelinesQuery } from '../queries/pipelines';
import type { Pipeline, Step } from '../tables';

export type StepDraft = Omit<Step, 'pipelineId'>;
export type PipelineDraft = Pick<Pipeline, 'name' | 'archived'> & { steps: StepDraft[] };

/** Creates a pipeline with its steps, after the existing pipelines, and returns its id. */
export function createPipeline(
  context: WriteContext,
  { steps, ...values }: PipelineDraft,
): Promise<string> {
  return commitAction(context, async action => {
    const pipelineId = action.generateId();
    const order = getNextOrder(await pipelinesQuery.run(action.db, undefined));
    await action.createRow('pipelines', { ...values, id: pipelineId, order });
    for (const step of steps) await action.createRow('steps', { ...step, pipelineId });
    return pipelineId;
  });
}

/** Writes only what differs between `original` and `edited`, so a teammate's edits are kept. */
export function updatePipeline(
  context: WriteContext,
  pipelineId: string,
  original: PipelineDraft,
  edited: PipelineDraft,
): Promise<void> {
  const { steps, ...values } = edited;
  return commitAction(context, async action => {
    await action.updateRow('pipelines', pipelineId, pickChangedValues(original, values));
    for (const step of steps) {
      const originalStep = original.steps.find(({ id }) => id === step.id);
      if (originalStep) {
        await action.updateRow('steps', step.id, pickChangedValues(originalStep, step));
      } else {
        await action.createRow('steps', { ...step, pipelineId });
      }
    }
  });
}

export function setPipelineArchived(
  context: WriteContext,
  pipelineId: string,
  archived: boolean,
): Promise<void> {
  return commitAction(context, action => action.updateRow('pipelines', pipelineId, { archived }));
}

/** Swaps a pipeline with its neighbor among the pipelines that are not archived. */
export function reorderPipeline(
  context: WriteContext,
  pipelineId: string,
  direction: Direction,
): Promise<void> {
  return commitAction(context, async action => {
    const pipelines = await pipelinesQuery.run(action.db, undefined);
    const activePipelines = pipelines.filter(pipeline => !pipeline.archived);
    for (const { id, order } of swapOrder(activePipelines, pipelineId, direction)) {
      await action.updateRow('pipelines', id, { order });
    }
  });
}
