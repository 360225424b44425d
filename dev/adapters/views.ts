import type { ViewAdapters } from '../../src/adapters';
import type { FakeAdapters } from '.';
import { FakeDateTimePicker } from './DateTimePicker';

export function addFakeViews<Fakes extends FakeAdapters>(adapters: Fakes): Fakes & ViewAdapters {
  return { ...adapters, DateTimePicker: FakeDateTimePicker };
}
