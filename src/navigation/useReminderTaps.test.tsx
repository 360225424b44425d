import { act, screen } from '@testing-library/react-native';
import { buildPerson, buildTask } from '../test/factories';
import { fillField, pressControl, renderApp } from '../test/renderApp';
import { hrefs } from './hrefs';

const anna = buildPerson();
const boris = buildPerson({ firstName: 'Boris' });
const task = buildTask({ personId: boris.id });

async function tapReminderWhileWritingNote() {
  const rows = { people: [anna, boris], tasks: [task] };
  const { device } = await renderApp({ url: hrefs.person(anna.id), rows });
  await pressControl('Add note');
  await fillField('Note', 'New in town');
  await act(() =>
    device.adapters.notifications.tapReminder({ taskId: task.id, personId: boris.id }),
  );
}

test('a tapped reminder leaves an open sheet and its input on screen', async () => {
  await tapReminderWhileWritingNote();

  expect(screen.getByRole('heading', { name: 'Anna' })).toBeVisible();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('New in town');
});

test('a tapped reminder opens its person after the sheet has closed', async () => {
  await tapReminderWhileWritingNote();

  await pressControl('Save');

  expect(await screen.findByRole('heading', { name: 'Boris' })).toBeVisible();
});
