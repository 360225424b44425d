import { screen, waitFor } from '@testing-library/react-native';
import { formatLocalDate } from '../../domain/calendarDays';
import { hrefs } from '../../navigation/hrefs';
import { resumeAppAt } from '../../test/appClock';
import { addDaysToNow, buildMember, buildPerson, buildTask } from '../../test/factories';
import { fillField, pressControl, renderApp } from '../../test/renderApp';
import { setTimeZone } from '../../test/timeZone';

const TOMORROW = formatLocalDate(addDaysToNow(1));

async function selectOption(fieldName, optionName) {
  await pressControl(fieldName);
  await pressControl(optionName, 'radio');
}

async function fillTask(date = TOMORROW, time = '10:00') {
  await fillField('Title', 'Visit');
  await pressControl(/^Due date/);
  await fillField('YYYY-MM-DD', date);
  await pressControl('OK');
  await pressControl(/^Time/);
  await fillField('HH:mm', time);
  await pressControl('OK');
}

async function saveTask() {
  await pressControl('Save');
  await screen.findByText('Task saved');
}

describe('a new task', () => {
  const renderForm = async rows => (await renderApp({ url: hrefs.newTask(), rows })).device;

  test('Calendar export', async () => {
    setTimeZone('Europe/Vienna');
    const device = await renderForm();
    const { calendar, permissions } = device.adapters;
    permissions.setStatus('calendar', 'granted');
    resumeAppAt(device, '2027-06-04T12:00+02:00');

    await fillTask('2027-06-05', '10:00');
    await pressControl(/Export to calendar/, 'switch');
    await screen.findByRole('switch', { checked: true });
    await saveTask();

    await waitFor(() =>
      expect([...calendar.events.values()]).toMatchObject([
        { title: 'Visit', startsAt: '2027-06-05T08:00:00.000Z' },
      ]),
    );
  });

  test('leaves the export off, with a message, when the calendar is refused', async () => {
    const device = await renderForm();
    device.adapters.permissions.setPromptResult('calendar', 'denied');

    await pressControl(/Export to calendar/, 'switch');

    expect(await screen.findByText(/no access to your calendar/)).toBeVisible();
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  test('says when its event could not be created', async () => {
    const { calendar } = (await renderForm()).adapters;
    calendar.createEvent = () => Promise.reject(new Error('there is no default calendar'));
    const warn = jest.spyOn(console, 'warn').mockImplementation();

    await pressControl(/Export to calendar/, 'switch');
    await fillTask();
    await pressControl('Save');

    expect(await screen.findByText(/couldn’t be added to your calendar/)).toBeVisible();
    warn.mockRestore();
  });

  test('asks for notifications when its reminder is set, and schedules it', async () => {
    const { notifications, permissions } = (await renderForm()).adapters;
    await fillTask();
    expect(permissions.requestedKinds).toEqual([]);

    await selectOption(/^Reminder/, '30 minutes before');
    await saveTask();

    expect(permissions.requestedKinds).toEqual(['notifications']);
    await waitFor(async () =>
      expect(await notifications.listScheduledReminders()).toMatchObject([
        { triggerAt: `${TOMORROW}T09:30:00.000Z` },
      ]),
    );
  });

  test('is saved when notifications are refused, which the form says', async () => {
    const device = await renderForm();
    device.adapters.permissions.setPromptResult('notifications', 'blocked');

    await fillTask();
    await selectOption(/^Reminder/, '1 hour before');
    await screen.findByText(/Notifications are off/);
    await saveTask();

    expect(await device.listRows('tasks')).toMatchObject([{ reminderMinutesBefore: 60 }]);
  });

  test('offers the setting for exact alarms while it is off', async () => {
    const { notifications } = (await renderForm()).adapters;
    notifications.allowsExactAlarms = false;

    await selectOption(/^Reminder/, '1 hour before');
    await pressControl('Open settings');

    expect(notifications.allowsExactAlarms).toBe(true);
  });

  test('is saved when its reminder time has passed, which the form says', async () => {
    const device = await renderForm();
    resumeAppAt(device, `${TOMORROW}T14:50Z`);

    await fillTask(TOMORROW, '15:00');
    await selectOption(/^Reminder/, '30 minutes before');
    await screen.findByText('The reminder time has passed.');
    await saveTask();

    expect(await device.listRows('tasks')).toMatchObject([{ reminderMinutesBefore: 30 }]);
  });

  test('needs a date in order to have a reminder', async () => {
    await renderForm();
    await fillField('Title', 'Visit');
    await selectOption(/^Reminder/, '1 day before');

    await pressControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/needs a date/);
  });
});

describe('the assignee', () => {
  const assignee = buildMember({ displayName: 'Assignee' });
  const creator = buildMember({ displayName: 'Creator' });
  const person = buildPerson({ assigneeId: assignee.id, createdBy: creator.id });
  const rows = {
    people: [person],
    members: [
      assignee,
      creator,
      buildMember({ displayName: 'Unrelated' }),
      buildMember({ displayName: 'Inactive', role: 'staff', active: false }),
    ],
  };

  test('is chosen among the active members who see the person', async () => {
    await renderApp({ url: hrefs.newTask(person.id), rows });

    await pressControl('Assigned to, Ruth Okafor');

    expect(await screen.findAllByRole('radio', { name: /Assignee|Creator|Ruth/ })).toHaveLength(3);
    expect(screen.queryByText(/Unrelated|Inactive/)).toBeNull();
  });

  test('is refused once the task is about a person whom they do not see', async () => {
    await renderApp({ url: hrefs.newTask(), rows });
    await fillField('Title', 'Visit');
    await selectOption(/^Assigned to/, /Unrelated/);

    await pressControl(/^Person/);
    await pressControl(/Anna/);
    await screen.findByLabelText('Person, Anna');
    await pressControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/who can see this person/);
  });
});

describe('an existing task', () => {
  const task = buildTask({ dueAt: addDaysToNow(1), reminderMinutesBefore: 45 });
  const renderTask = () => renderApp({ url: hrefs.task(task.id), rows: { tasks: [task] } });

  test('keeps a teammate’s edit of another field', async () => {
    const { device, backend } = await renderTask();
    await fillField('Title', 'Visit');
    backend.writeRows('tasks', [{ id: task.id, reminderMinutesBefore: 10 }]);
    await device.synchronize();

    await saveTask();

    expect(await device.listRows('tasks')).toMatchObject([
      { title: 'Visit', reminderMinutesBefore: 10 },
    ]);
  });

  test('keeps the input when a pull removes it', async () => {
    const { device, backend } = await renderTask();
    await fillField('Title', 'Visit');
    backend.writeRows('tasks', [{ id: task.id, deleted: true }]);
    await device.synchronize();

    await pressControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/was deleted/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Visit');
  });

  test('loses its reminder with its date', async () => {
    const { device } = await renderTask();

    await pressControl('Remove the date');
    await saveTask();

    expect(await device.listRows('tasks')).toMatchObject([
      { dueAt: null, reminderMinutesBefore: null },
    ]);
  });

  test('can be completed from its form', async () => {
    const { device } = await renderTask();

    await pressControl('Mark as done');

    await screen.findByText('Task done');
    expect(await device.listRows('tasks')).toMatchObject([{ done: true }]);
  });

  test('is deleted after one confirmation, even with unsaved input', async () => {
    const { device } = await renderTask();
    await fillField('Title', 'Visit');

    await pressControl('Delete task');
    await pressControl('Delete');

    await screen.findByRole('heading', { name: 'Today' });
    expect(await device.listRows('tasks')).toEqual([]);
  });
});
