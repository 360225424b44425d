import { screen, waitFor } from '@testing-library/react-native';
import { hrefs } from '../../navigation/hrefs';
import { buildPerson } from '../../test/factories';
import { fillField, pressControl, renderApp } from '../../test/renderApp';

const people = [
  buildPerson({ firstName: 'Anna' }),
  buildPerson({ firstName: 'Éloïse', lastName: 'Nguyễn' }),
  buildPerson({ firstName: 'Mia', phone: '+61491570156' }),
  buildPerson({ firstName: 'Niamh', lastName: 'O’Dowd' }),
];

test.each([
  ['eloise nguyen', 'Éloïse Nguyễn'],
  ["o'dowd", 'Niamh O’Dowd'],
  ['0491 570', 'Mia'],
])('a search for %j lets the member pick %s', async (search, expectedName) => {
  await renderApp({ url: hrefs.newTask(), rows: { people } });
  await pressControl('Person, Choose');
  await screen.findByText('Anna');

  await fillField('Search', search);
  await waitFor(() => expect(screen.queryByText('Anna')).toBeNull());
  await pressControl(new RegExp(expectedName));

  expect(await screen.findByRole('button', { name: `Person, ${expectedName}` })).toBeVisible();
});
