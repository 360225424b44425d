import { createLogin, pushRows } from '../dev/testServer';
import { addNote } from '../src/db/repositories/notes';
import { capturePerson, deletePerson, updatePerson } from '../src/db/repositories/people';
import { buildNote, buildTask } from '../src/test/factories';
import { PULL_PATH, runBeforeResponse, synchronizeWith } from '../src/test/interceptors';
import { assignPerson, createChurch, updateMember } from './support/churches';
import { startDevice, synchronizeInOrder, waitUntilWritesArePast } from './support/devices';
import { fetchServerView, readDeviceView } from './support/views';

test('rule 4, authorization: a write to another church’s person is not found', async () => {
  const { leader, personId } = await createChurch();
  const device = await startDevice(await createLogin('leader'));

  await addNote(device.workspace, { personId, kind: 'note', text: 'From another church' });
  await device.synchronize();

  expect(await device.listOutbox()).toMatchObject([{ errorCode: 'not_found' }]);
  expect((await fetchServerView(leader)).notes).toEqual([]);
});

test('rule 4, authorization: a volunteer’s reassignment is forbidden', async () => {
  const { leader, volunteer, personId } = await createChurch();
  const device = await startDevice(volunteer);

  await updatePerson(device.workspace, personId, { assigneeId: leader.memberId });
  await device.synchronize();

  expect(await device.listOutbox()).toMatchObject([{ errorCode: 'forbidden' }]);
  expect(await device.listRows('people')).toMatchObject([{ assigneeId: volunteer.memberId }]);
});

test('rule 7, scope changes: the history and the open tasks move to the new assignee', async () => {
  const { leader, volunteer, personId } = await createChurch({ firstName: 'Zebedee' });
  const successor = await createLogin('volunteer', leader);
  await pushRows(volunteer, 'create', 'notes', [buildNote({ personId })]);
  await pushRows(volunteer, 'create', 'tasks', [
    buildTask({ personId, assigneeId: volunteer.memberId }),
  ]);
  const [formerDevice, newDevice] = [await startDevice(volunteer), await startDevice(successor)];

  await assignPerson(leader, personId, successor);
  await synchronizeInOrder(formerDevice, newDevice);

  expect(await readDeviceView(newDevice)).toMatchObject({
    people: [{ id: personId }],
    notes: [{ byMemberId: volunteer.memberId }],
    tasks: [{ assigneeId: successor.memberId }],
  });
  expect(await readDeviceView(formerDevice)).toMatchObject({ people: [], notes: [], tasks: [] });
  expect(formerDevice.listFilesContaining('Zebedee')).toEqual([]);
});

test('rule 7, scope changes: the creator keeps a person who is reassigned', async () => {
  const leader = await createLogin('leader');
  const device = await startDevice(await createLogin('volunteer', leader));
  const personId = await capturePerson(device.workspace, { firstName: 'Tom' });
  await device.synchronize();

  await assignPerson(leader, personId, leader);
  await device.synchronize();

  expect(await device.listRows('people')).toMatchObject([{ assigneeId: leader.memberId }]);
});

test('rule 7, scope changes: a deleted person disappears with their timeline', async () => {
  const { leader, volunteer, personId } = await createChurch();
  await pushRows(volunteer, 'create', 'notes', [buildNote({ personId })]);
  const [leaderDevice, volunteerDevice] = [await startDevice(leader), await startDevice(volunteer)];

  await deletePerson(leaderDevice.workspace, personId);
  await synchronizeInOrder(leaderDevice, volunteerDevice);

  expect(await readDeviceView(volunteerDevice)).toMatchObject({ people: [], notes: [] });
});

test('rule 8, reset: a demotion replaces the synced rows and keeps the outbox', async () => {
  const { leader } = await createChurch();
  const staff = await createLogin('staff', leader);
  const device = await startDevice(staff);

  await updateMember(leader, staff, { role: 'volunteer' });
  await synchronizeWith(
    device,
    runBeforeResponse(PULL_PATH, () => capturePerson(device.workspace, { firstName: 'Tom' })),
  );

  expect(await device.listRows('people')).toMatchObject([{ firstName: 'Tom' }]);
  expect(await device.listOutbox()).toMatchObject([{ status: 'pending' }]);
  expect(device.sessionService.store.getState().membership.role).toBe('volunteer');
});

test('rule 9, late entries: a note written before a reassignment is accepted after it', async () => {
  const { leader, volunteer, personId } = await createChurch();
  const device = await startDevice(volunteer);
  await addNote(device.workspace, { personId, kind: 'note', text: 'Written offline' });
  await waitUntilWritesArePast(device);

  await assignPerson(leader, personId, leader);
  await device.synchronize();

  expect((await fetchServerView(leader)).notes).toMatchObject([{ text: 'Written offline' }]);
  expect(await readDeviceView(device)).toMatchObject({ people: [], notes: [] });
});
