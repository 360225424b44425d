import { screen, waitFor } from '@testing-library/react-native';
import { hrefs } from '../../navigation/hrefs';
import { resumeAppAt } from '../../test/appClock';
import { addDaysToNow, buildMember, buildPerson, buildTask } from '../../test/factories';
import { createSignedInDevice } from '../../test/fakeDevices';
import { pressControl, renderApp, renderDevice } from '../../test/renderApp';

test('a done task can be reopened', async () => {
  const task = buildTask({ done: true, doneAt: addDaysToNow(-1) });
  await renderApp({ url: hrefs.tasks, rows: { tasks: [task] } });
  await pressControl('Done', 'tab');

  await pressControl('Call back', 'checkbox');
  await screen.findByText('Nothing done yet');
  await pressControl('Mine', 'tab');

  expect(await screen.findByRole('checkbox', { name: 'Call back' })).not.toBeChecked();
});

test('a task joins Overdue once its time has passed', async () => {
  const tasks = [buildTask({ dueAt: '2027-06-05T10:00:00.000Z' })];
  const { device } = await renderApp({ url: hrefs.tasks, rows: { tasks } });
  resumeAppAt(device, '2027-06-05T09:00Z');
  await pressControl('Overdue', 'tab');
  await screen.findByText('Nothing is overdue');

  resumeAppAt(device, '2027-06-05T10:01Z');

  expect(await screen.findByText(/^Overdue · Today/)).toBeVisible();
});

test('a leader finds the team’s overdue tasks, also those of an inactive member', async () => {
  const members = [buildMember({ displayName: 'Sam Taylor' }), buildMember({ active: false })];
  const tasks = members.map(({ id }) => buildTask({ assigneeId: id, dueAt: addDaysToNow(-1) }));
  await renderApp({ url: hrefs.tasks, rows: { members, tasks } });

  await pressControl('Overdue', 'tab');
  await pressControl('Show the whole team', 'checkbox');

  expect(await screen.findByText('Sam Taylor')).toBeVisible();
  expect(await screen.findByText('Unassigned')).toBeVisible();
});

describe('a reminder', () => {
  const person = buildPerson({ firstName: 'Anna' });
  const task = buildTask({ dueAt: addDaysToNow(2), reminderMinutesBefore: 30 });
  const rows = { people: [person], tasks: [task] };

  test('that a teammate set offers to turn notifications on', async () => {
    const { device } = await renderApp({ url: hrefs.tasks, rows });

    await pressControl('Turn on');

    await waitFor(async () =>
      expect(await device.adapters.notifications.listScheduledReminders()).toHaveLength(1),
    );
  });

  test('opens its task when tapped', async () => {
    const { device } = await renderApp({ rows });
    await screen.findByText('Anna');

    device.adapters.notifications.tapReminder({ taskId: task.id, personId: null });

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Call back');
  });

  test('opens its person when its tap launches the app', async () => {
    const { device } = await createSignedInDevice({ rows });
    device.adapters.notifications.tapReminder({ taskId: task.id, personId: person.id });

    await renderDevice(device);

    expect(await screen.findByRole('heading', { name: 'Anna' })).toBeVisible();
  });
});
