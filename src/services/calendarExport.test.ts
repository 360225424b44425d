import { addTask, deleteTask, updateTask } from '../db/repositories/tasks';
import { deleteAllRows } from '../db/rows';
import { getSyncState, updateSyncState } from '../db/syncState';
import { buildPerson } from '../test/factories';
import { createSignedInDevice } from '../test/fakeDevices';
import { waitUntil } from '../test/waitUntil';

const person = buildPerson({ firstName: 'Anna', lastName: 'Keller' });
const exportedTask = {
  title: 'Hospital visit',
  personId: person.id,
  dueAt: '2027-06-05T10:00:00.000Z',
  isExported: true,
};

/** Returns a device that has exported one task and has synced it. */
async function setUpExport() {
  const { device, backend } = await createSignedInDevice({ rows: { people: [person] } });
  const { calendar, permissions } = device.adapters;
  const { workspace } = device;
  const listEvents = async () => {
    await workspace.services.calendarExport.reconcile();
    return [...calendar.events.values()];
  };
  permissions.setStatus('calendar', 'granted');
  const taskId = await addTask(workspace, exportedTask);
  await device.synchronize();
  await listEvents();
  return { device, backend, calendar, permissions, workspace, taskId, listEvents };
}

/** Leaves the database as the first page of a reset does, before any task has arrived. */
function startReset(workspace, cursor = null) {
  return workspace.database.write(async db => {
    await deleteAllRows(db);
    await updateSyncState(db, { cursor, lastSyncedAt: null });
  });
}

const suppressWarnings = () => jest.spyOn(console, 'warn').mockImplementation();
afterEach(() => jest.restoreAllMocks());

test('an exported task has one event, at its due time', async () => {
  const { listEvents } = await setUpExport();

  expect(await listEvents()).toEqual([
    {
      title: 'Hospital visit',
      notes: 'Anna Keller',
      startsAt: '2027-06-05T10:00:00.000Z',
      endsAt: '2027-06-05T10:30:00.000Z',
    },
  ]);
});

test('the export choice stays on the device', async () => {
  const { backend } = await setUpExport();

  expect(backend.listRows('tasks')[0]).not.toHaveProperty('isExported');
});

test('a pulled edit updates the same event', async () => {
  const { device, backend, calendar, taskId } = await setUpExport();
  const [eventId] = calendar.events.keys();
  backend.writeRows('tasks', [{ id: taskId, dueAt: '2027-06-06T09:00:00.000Z' }]);

  await device.synchronize();

  await waitUntil(() =>
    expect([...calendar.events]).toMatchObject([
      [eventId, { startsAt: '2027-06-06T09:00:00.000Z' }],
    ]),
  );
});

test.each([
  ['deleting the task', deleteTask],
  ['turning the export off', (context, id) => updateTask(context, id, { isExported: false })],
  ['clearing the due time', (context, id) => updateTask(context, id, { dueAt: null })],
])('%s removes the event', async (_, changeTask) => {
  const { workspace, taskId, listEvents } = await setUpExport();

  await changeTask(workspace, taskId);

  expect(await listEvents()).toEqual([]);
});

test('a pulled removal of the person removes the event', async () => {
  const { device, backend, listEvents } = await setUpExport();
  backend.writeRows('people', [{ id: person.id, deleted: true }]);

  await device.synchronize();

  expect(await listEvents()).toEqual([]);
});

test('a pulled removal of the person leaves no copy of the event in the database', async () => {
  const { device, backend, listEvents } = await setUpExport();
  backend.writeRows('people', [{ id: person.id, deleted: true }]);

  await device.synchronize();
  await listEvents();

  expect(device.listFilesContaining('Anna Keller')).toEqual([]);
});

test('an edit recreates an event that the member deleted in their calendar', async () => {
  const { calendar, workspace, taskId, listEvents } = await setUpExport();
  calendar.events.clear();

  await updateTask(workspace, taskId, { title: 'Home visit' });

  expect(await listEvents()).toMatchObject([{ title: 'Home visit' }]);
});

test('the event of a task deleted without the permission is removed once it is granted', async () => {
  const { permissions, workspace, taskId, listEvents } = await setUpExport();
  permissions.setStatus('calendar', 'blocked');
  await deleteTask(workspace, taskId);
  expect(await listEvents()).toHaveLength(1);

  permissions.setStatus('calendar', 'granted');

  expect(await listEvents()).toEqual([]);
});

test('an export survives a reset', async () => {
  const { device, workspace, taskId, listEvents } = await setUpExport();

  await startReset(workspace);
  await listEvents();
  await device.synchronize();
  await updateTask(workspace, taskId, { title: 'Home visit' });

  expect(await listEvents()).toMatchObject([{ title: 'Home visit' }]);
});

test('a reset that ends without the task removes its event', async () => {
  const { device, calendar, workspace, listEvents } = await setUpExport();
  const { cursor } = await workspace.database.read(getSyncState);
  await startReset(workspace, cursor);
  await listEvents();

  await device.synchronize();

  await waitUntil(() => expect(calendar.events.size).toBe(0));
});

test('signing out removes the event', async () => {
  const { device, calendar } = await setUpExport();

  await device.sessionService.signOut();

  expect(calendar.events.size).toBe(0);
});

test('clearing the data without the permission keeps no text of the event', async () => {
  const { device, permissions, workspace } = await setUpExport();
  permissions.setStatus('calendar', 'blocked');

  await workspace.clearChurchData();

  expect(device.listFilesContaining('Anna Keller')).toEqual([]);
});

test('one failing event does not stop the others', async () => {
  const { calendar, workspace, taskId, listEvents } = await setUpExport();
  suppressWarnings();
  calendar.updateEvent = () => Promise.reject(new Error('the calendar is read-only'));

  await updateTask(workspace, taskId, { title: 'Home visit' });
  await addTask(workspace, { ...exportedTask, title: 'Coffee' });

  expect(await listEvents()).toMatchObject([{ title: 'Hospital visit' }, { title: 'Coffee' }]);
});

test('a full disk does not duplicate an event', async () => {
  const { device, permissions, workspace, listEvents } = await setUpExport();
  suppressWarnings();
  permissions.setStatus('calendar', 'blocked');
  await addTask(workspace, { ...exportedTask, title: 'Coffee' });
  await listEvents();
  permissions.setStatus('calendar', 'granted');

  device.adapters.sqlite.isDiskFull = true;
  await listEvents();
  device.adapters.sqlite.isDiskFull = false;

  expect(await listEvents()).toMatchObject([{ title: 'Hospital visit' }, { title: 'Coffee' }]);
});
