import { addTask } from '../db/repositories/tasks';
import { buildMember, buildPerson, buildTask } from '../test/factories';
import { createSignedInDevice } from '../test/fakeDevices';
import { waitUntil } from '../test/waitUntil';

const DUE_AT = '2027-06-05T10:00:00.000Z';
const person = buildPerson({ firstName: 'Anna', lastName: 'Keller' });
const task = buildTask({ personId: person.id, dueAt: DUE_AT, reminderMinutesBefore: 30 });

async function setUpDevice(tasks = [task], permission = 'granted') {
  const { device, backend } = await createSignedInDevice({ rows: { people: [person], tasks } });
  const { clock, notifications, permissions } = device.adapters;
  const reconcileReminders = () => device.workspace.services.reminders.reconcile();
  const pullTaskChange = async values => {
    backend.writeRows('tasks', [{ id: task.id, ...values }]);
    await device.synchronize();
    await reconcileReminders();
  };
  clock.setTime('2027-06-01T08:00:00Z');
  permissions.setStatus('notifications', permission);
  await reconcileReminders();
  return { device, clock, notifications, permissions, reconcileReminders, pullTaskChange };
}

const OBSOLETING_CHANGES = [
  ['completed', { done: true }],
  ['deleted', { deleted: true }],
  ['reassigned', { assigneeId: buildMember().id }],
  ['left without an offset', { reminderMinutesBefore: null }],
  ['left without a due time', { dueAt: null }],
];

test.each([
  [0, DUE_AT, /^Anna Keller · Today, 10:00\sAM$/],
  [30, '2027-06-05T09:30:00.000Z', /^Anna Keller · Today, 10:00\sAM$/],
  [1440, '2027-06-04T10:00:00.000Z', /^Anna Keller · Tomorrow, 10:00\sAM$/],
])('an offset of %i minutes triggers at %s', async (reminderMinutesBefore, triggerAt, body) => {
  const { notifications } = await setUpDevice([{ ...task, reminderMinutesBefore }]);

  expect(await notifications.listScheduledReminders()).toMatchObject([
    { title: 'Call back', body: expect.stringMatching(body), triggerAt, personId: person.id },
  ]);
});

test('saving a task schedules its reminder', async () => {
  const { device, notifications } = await setUpDevice([]);

  await addTask(device.workspace, { title: 'Pray', dueAt: DUE_AT, reminderMinutesBefore: 0 });

  await waitUntil(async () =>
    expect(await notifications.listScheduledReminders()).toMatchObject([{ title: 'Pray' }]),
  );
});

test('a pulled due time moves the reminder', async () => {
  const { notifications, pullTaskChange } = await setUpDevice();

  await pullTaskChange({ dueAt: '2027-06-06T12:00:00.000Z' });

  expect(await notifications.listScheduledReminders()).toMatchObject([
    { triggerAt: '2027-06-06T11:30:00.000Z' },
  ]);
});

test.each(OBSOLETING_CHANGES)('a reminder is cancelled when its task is %s', async (_, values) => {
  const { notifications, pullTaskChange } = await setUpDevice();

  await pullTaskChange(values);

  expect(await notifications.listScheduledReminders()).toEqual([]);
});

test.each(OBSOLETING_CHANGES)('a reminder is dismissed when its task is %s', async (_, values) => {
  const { clock, notifications, pullTaskChange } = await setUpDevice();
  clock.setTime(DUE_AT);
  notifications.deliverReminder(task.id);

  await pullTaskChange(values);

  expect(await notifications.listDeliveredReminders()).toEqual([]);
});

test('a delivered reminder stays while its task is open, and is not scheduled again', async () => {
  const { clock, notifications, reconcileReminders } = await setUpDevice();
  clock.setTime(DUE_AT);
  notifications.deliverReminder(task.id);

  await reconcileReminders();

  expect(await notifications.listDeliveredReminders()).toHaveLength(1);
  expect(await notifications.listScheduledReminders()).toEqual([]);
});

test.each([
  ['is left to fire while its task is open', { title: 'Visit' }, 1],
  ['is cancelled once its task is done', { done: true }, 0],
])('a late alarm %s', async (_, values, expectedCount) => {
  const { clock, notifications, pullTaskChange } = await setUpDevice();
  clock.setTime(DUE_AT);

  await pullTaskChange(values);

  expect(await notifications.listScheduledReminders()).toHaveLength(expectedCount);
});

test('signing out removes scheduled and delivered reminders', async () => {
  const laterTask = buildTask({ dueAt: '2027-07-01T10:00:00.000Z', reminderMinutesBefore: 0 });
  const { device, clock, notifications } = await setUpDevice([task, laterTask]);
  clock.setTime(DUE_AT);
  notifications.deliverReminder(task.id);

  await device.sessionService.signOut();

  expect(await notifications.listScheduledReminders()).toEqual([]);
  expect(await notifications.listDeliveredReminders()).toEqual([]);
});

test('only the soonest 60 reminders are scheduled', async () => {
  const tasks = Array.from({ length: 70 }, (_, index) =>
    buildTask({ dueAt: DUE_AT, reminderMinutesBefore: 70 - index }),
  );

  const { notifications } = await setUpDevice(tasks);

  const taskIds = (await notifications.listScheduledReminders()).map(({ taskId }) => taskId);
  expect(taskIds).toEqual(tasks.slice(0, 60).map(({ id }) => id));
});

test('without the permission, nothing is scheduled or requested', async () => {
  const { notifications, permissions } = await setUpDevice([task], 'undetermined');

  expect(await notifications.listScheduledReminders()).toEqual([]);
  expect(permissions.requestedKinds).toEqual([]);
});

test('returning from allowing exact alarms sets the alarms again', async () => {
  const { device, notifications, reconcileReminders } = await setUpDevice();
  notifications.allowsExactAlarms = false;
  await reconcileReminders();
  expect(await notifications.listScheduledReminders()).toMatchObject([{ isExact: false }]);

  await notifications.requestExactAlarms();
  device.adapters.appState.setStatus('active');

  await waitUntil(async () =>
    expect(await notifications.listScheduledReminders()).toMatchObject([{ isExact: true }]),
  );
});

test('an unchanged reminder is set once at each launch', async () => {
  const { device, notifications, reconcileReminders } = await setUpDevice();
  const scheduleReminder = jest.spyOn(notifications, 'scheduleReminder');

  await device.restart();
  await reconcileReminders();
  await reconcileReminders();

  expect(scheduleReminder).toHaveBeenCalledTimes(1);
});
