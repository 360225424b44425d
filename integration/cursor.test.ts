import { pushRows } from '../dev/testServer';
import { buildNote } from '../src/test/factories';
import {
  loseRequestsAfter,
  PULL_PATH,
  recordRequestPaths,
  synchronizeWith,
} from '../src/test/interceptors';
import { createChurch } from './support/churches';
import { createDevice, startDevice } from './support/devices';

const PAGE_SIZE = 5_000;
const PUSH_SIZE = 500;

let leader;

// The notes fill the first page, and the edit moves their person to the second.
beforeAll(async () => {
  const church = await createChurch();
  const { personId } = church;
  leader = church.leader;
  for (let noteCount = 0; noteCount < PAGE_SIZE; noteCount += PUSH_SIZE) {
    await pushRows(
      leader,
      'create',
      'notes',
      Array.from({ length: PUSH_SIZE }, () => buildNote({ personId })),
    );
  }
  await pushRows(leader, 'update', 'people', [{ id: personId, lastName: 'K.' }]);
});

test('rule 1, cursor: every row arrives, also a child that comes a page before its parent', async () => {
  const device = await startDevice(leader);

  expect(await device.listRows('notes')).toHaveLength(PAGE_SIZE);
  expect(await device.listRows('people')).toMatchObject([{ lastName: 'K.' }]);
});

test('an interrupted first sync resumes after its last stored page', async () => {
  const device = createDevice();
  await device.sessionService.startSession(leader.tokens);
  await synchronizeWith(device, loseRequestsAfter(PULL_PATH, 1));

  await device.restart();
  const paths = recordRequestPaths(device);
  await device.synchronize();

  expect(paths).toEqual([PULL_PATH]);
  expect(await device.listRows('notes')).toHaveLength(PAGE_SIZE);
});
