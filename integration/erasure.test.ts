import { pushRows } from '../dev/testServer';
import { commitAction } from '../src/db/action';
import { addNote } from '../src/db/repositories/notes';
import { capturePerson, updatePerson } from '../src/db/repositories/people';
import { buildTask } from '../src/test/factories';
import {
  loseRequest,
  PULL_PATH,
  runBeforeResponse,
  synchronizeWith,
} from '../src/test/interceptors';
import { createChurch, erasePerson } from './support/churches';
import { startDevice } from './support/devices';
import { fetchServerView } from './support/views';

const NAME = 'Zebedee';

/** The search column holds the name in lower case. */
function listFilesWithName(device) {
  return device.listFilesContaining(NAME.slice(1));
}

function moveTask(device, taskId, personId) {
  return commitAction(device.workspace, action => action.updateRow('tasks', taskId, { personId }));
}

async function createDeviceWithOfflineEdits() {
  const { leader, volunteer, personId } = await createChurch({ firstName: NAME });
  const device = await startDevice(volunteer);
  await updatePerson(device.workspace, personId, { lastName: 'Late' });
  await addNote(device.workspace, { personId, kind: 'note', text: `Visited ${NAME}` });
  return { leader, personId, device };
}

test('an erasure holds against a late offline edit', async () => {
  const { leader, personId, device } = await createDeviceWithOfflineEdits();

  await erasePerson(leader, personId);
  await device.synchronize();

  expect(await fetchServerView(leader)).toMatchObject({ people: [], notes: [] });
  expect(await device.listOutbox()).toEqual([]);
  expect(listFilesWithName(device)).toEqual([]);
});

test('an erasure that only a push has reported leaves the name in no byte of the device', async () => {
  const { leader, personId, device } = await createDeviceWithOfflineEdits();
  expect(listFilesWithName(device)).not.toEqual([]);

  await erasePerson(leader, personId);
  await synchronizeWith(device, loseRequest(PULL_PATH));

  expect(listFilesWithName(device)).toEqual([]);
});

test('an erasure also purges the mutations that were rejected earlier', async () => {
  const { leader, personId, device } = await createDeviceWithOfflineEdits();
  await pushRows(leader, 'delete', 'people', [{ id: personId }]);
  await device.synchronize();
  expect(await device.listOutbox()).toHaveLength(2);

  await erasePerson(leader, personId);
  await device.synchronize();

  expect(listFilesWithName(device)).toEqual([]);
});

test('an erased task that was moved offline does not purge its new person', async () => {
  const { leader, personId } = await createChurch();
  const task = buildTask({ personId, assigneeId: leader.memberId });
  await pushRows(leader, 'create', 'tasks', [task]);
  const device = await startDevice(leader);
  const otherPersonId = await capturePerson(device.workspace, { firstName: 'Tom' });
  await device.synchronize();
  await moveTask(device, task.id, otherPersonId);

  await erasePerson(leader, personId);
  await device.synchronize();

  expect(await device.listRows('people')).toMatchObject([{ firstName: 'Tom' }]);
});

test('a task that is moved to a person while their erasure is being pulled comes back', async () => {
  const { leader, personId } = await createChurch({ firstName: NAME });
  const task = buildTask({ assigneeId: leader.memberId });
  await pushRows(leader, 'create', 'tasks', [task]);
  const device = await startDevice(leader);
  await erasePerson(leader, personId);

  await synchronizeWith(
    device,
    runBeforeResponse(PULL_PATH, () => moveTask(device, task.id, personId)),
  );
  expect(listFilesWithName(device)).toEqual([]);
  await device.synchronize();

  expect(await device.listRows('tasks')).toMatchObject([{ id: task.id, personId: null }]);
});
