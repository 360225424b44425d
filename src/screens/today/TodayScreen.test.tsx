import { screen, waitFor } from '@testing-library/react-native';
import { PAGE_SIZE } from '../../hooks/useLocalQuery';
import { resumeAppAt } from '../../test/appClock';
import {
  addDaysToNow,
  buildEnrollment,
  buildMember,
  buildPerson,
  buildStep,
  buildTask,
  MEMBER_ID,
} from '../../test/factories';
import { pressControl, renderApp } from '../../test/renderApp';
import { setTimeZone } from '../../test/timeZone';

const anna = buildPerson({ firstName: 'Anna', assigneeId: MEMBER_ID, pinnedNote: 'Works nights' });

test('Stale flag', async () => {
  const step = buildStep({ name: 'First call', staleAfterDays: 7 });
  const enrollment = buildEnrollment(anna, step, { enteredStepAt: addDaysToNow(-8) });

  await renderApp({ rows: { people: [anna], steps: [step], enrollments: [enrollment] } });

  expect(await screen.findByRole('heading', { name: 'Needs action · 1' })).toBeVisible();
  expect(screen.getByRole('button', { name: /Anna.*8 days in First call/ })).toBeVisible();
});

test('a new person is listed with their Remember line', async () => {
  await renderApp({ rows: { people: [{ ...anna, createdAt: addDaysToNow(-3) }] } });

  expect(await screen.findByText('Added 3 days ago')).toBeVisible();
  expect(screen.getByText('Works nights')).toBeVisible();
});

test('one tap completes a task, and Undo brings it back', async () => {
  await renderApp({ rows: { tasks: [buildTask({ dueAt: addDaysToNow(-1) })] } });

  await pressControl('Call back', 'checkbox');
  await screen.findByText('Nobody is waiting');
  await pressControl('Undo');

  expect(await screen.findByText(/^Overdue · Yesterday/)).toBeVisible();
});

test('a task due at 00:30 in Vienna appears at midnight while the app stays open', async () => {
  setTimeZone('Europe/Vienna');
  const tasks = [
    buildTask({ title: 'Due on the 4th', dueAt: '2027-06-04T21:30:00.000Z' }),
    buildTask({ title: 'Due on the 5th', dueAt: '2027-06-04T22:30:00.000Z' }),
  ];
  const { device } = await renderApp({ rows: { tasks } });
  resumeAppAt(device, '2027-06-04T23:00+02:00');
  await screen.findByText('To do · 1');
  expect(screen.queryByText('Due on the 5th')).toBeNull();

  device.adapters.clock.setTime('2027-06-05T00:00+02:00');

  expect(await screen.findByText('Due on the 5th', {}, { timeout: 60_000 })).toBeVisible();
  expect(screen.getByText('Saturday, June 5')).toBeVisible();
});

test('a leader can switch to everyone’s people', async () => {
  const teammate = buildMember({ displayName: 'Sam Taylor' });
  await renderApp({
    rows: { members: [teammate], people: [{ ...anna, assigneeId: teammate.id }] },
  });
  await screen.findByText('Nobody is waiting');

  await pressControl('Everyone', 'tab');

  expect(await screen.findByRole('button', { name: /Anna.*Sam Taylor/ })).toBeVisible();
});

test('a volunteer has no switch to everyone', async () => {
  await renderApp({ role: 'volunteer' });

  await screen.findByText('Nobody is waiting');
  expect(screen.queryByText('Everyone')).toBeNull();
});

const buildTasks = (length, title, dueAt) =>
  Array.from({ length }, () => buildTask({ title, dueAt }));

test('six overdue tasks show until more are requested', async () => {
  await renderApp({ rows: { tasks: buildTasks(8, 'Stale', addDaysToNow(-1)) } });
  await screen.findByText('Show more');
  expect(screen.getAllByRole('checkbox')).toHaveLength(6);

  await pressControl('Show more');

  await waitFor(() => expect(screen.getAllByRole('checkbox')).toHaveLength(8));
});

test('every task due today shows, however many are overdue', async () => {
  const tasks = [
    ...buildTasks(PAGE_SIZE, 'Stale', addDaysToNow(-9)),
    ...buildTasks(7, 'Current', addDaysToNow(0)),
  ];

  await renderApp({ rows: { tasks } });

  await waitFor(() => expect(screen.getAllByRole('checkbox', { name: 'Current' })).toHaveLength(7));
});
