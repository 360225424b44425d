import { screen } from '@testing-library/react-native';
import { hrefs } from '../../navigation/hrefs';
import { buildNote, buildPerson } from '../../test/factories';
import { pressControl, renderApp } from '../../test/renderApp';

const anna = buildPerson({ firstName: 'Anna' });
const prayer = buildNote({
  personId: anna.id,
  kind: 'prayer',
  prayerStatus: 'open',
  text: 'A new job',
});

beforeEach(() => renderApp({ url: hrefs.prayers, rows: { people: [anna], notes: [prayer] } }));

test('a request leads to its person', async () => {
  await pressControl(/Anna/);

  expect(await screen.findByRole('heading', { name: 'Anna' })).toBeVisible();
});

test('an answered request leaves the list', async () => {
  await pressControl('Mark answered');

  expect(await screen.findByText('No open requests')).toBeVisible();
});

test('Undo returns an answered request to the list', async () => {
  await pressControl('Mark answered');
  await screen.findByText('No open requests');

  await pressControl('Undo');

  expect(await screen.findByText('A new job')).toBeVisible();
});
