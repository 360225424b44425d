import { screen } from '@testing-library/react-native';
import { hrefs } from '../../navigation/hrefs';
import { buildClassification } from '../../test/factories';
import { fillField, pressControl, renderApp } from '../../test/renderApp';

const northside = buildClassification({ name: 'Northside' });
const oldMill = buildClassification({ name: 'Old Mill', archived: true });

function renderHomeGroups(homeGroups) {
  return renderApp({ url: hrefs.classifications('homeGroups'), rows: { homeGroups } });
}

async function saveName(name) {
  await fillField('Name', name);
  await pressControl('Save');
}

test.each([
  ['categories', 'Add a category'],
  ['homeGroups', 'Add a home group'],
  ['departments', 'Add a department'],
])('a name is added to the %s', async (tableName, buttonLabel) => {
  const { device } = await renderApp({ url: hrefs.classifications(tableName) });

  await pressControl(buttonLabel);
  await saveName(' Youth ');

  await screen.findByText('Youth');
  expect(await device.listRows(tableName)).toMatchObject([{ name: 'Youth', archived: false }]);
});

test('a row can be renamed to another spelling of its own name', async () => {
  await renderHomeGroups([northside]);

  await pressControl('Rename Northside');
  await saveName('NorthSide');

  expect(await screen.findByText('NorthSide')).toBeVisible();
});

test.each([
  [' northside', '“Northside” already exists.'],
  ['Old Mill', '“Old Mill” is archived. Restore it instead.'],
  [' ', 'Please fill this in.'],
])('the name %j is refused with "%s"', async (name, expectedMessage) => {
  await renderHomeGroups([northside, oldMill]);

  await pressControl('Add a home group');
  await saveName(name);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('a row is archived', async () => {
  await renderHomeGroups([northside]);

  await pressControl('Archive Northside');

  expect(await screen.findByRole('button', { name: 'Restore Northside' })).toBeVisible();
});

test('an archived row is restored', async () => {
  await renderHomeGroups([oldMill]);

  await pressControl('Restore Old Mill');

  expect(await screen.findByRole('button', { name: 'Archive Old Mill' })).toBeVisible();
});

test.each([
  ['volunteer', 'categories'],
  ['leader', 'people'],
])('a %s who opens the editor of %s is sent to Today', async (role, tableName) => {
  await renderApp({ role, url: hrefs.classifications(tableName) });

  expect(await screen.findByRole('heading', { name: 'Today' })).toBeVisible();
});
