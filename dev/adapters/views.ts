import type { ViewAdapters } from '../../src/adapters';
import type { FakeAdapters } from '.';
import { createFakeCamera } from './Camera';
import { FakeDateTimePicker } from './DateTimePicker';

export function addFakeViews<Fakes extends FakeAdapters>(adapters: Fakes): Fakes & ViewAdapters {
  return { ...adapters, Camera: createFakeCamera(adapters), DateTimePicker: FakeDateTimePicker };
}
