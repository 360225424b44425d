import { screen } from '@testing-library/react-native';
import { buildDeviceContact } from '../../../dev/adapters/sampleContacts';
import { hrefs } from '../../navigation/hrefs';
import { buildPerson } from '../../test/factories';
import { fillField, pressControl, renderApp, restartApp } from '../../test/renderApp';

const contacts = [
  { givenName: 'Anna', phoneNumbers: ['(202) 555-0143'] },
  { givenName: 'Boris', familyName: 'Lind' },
  { givenName: 'Chloe', familyName: 'Lind' },
  { givenName: 'Darius', phoneNumbers: ['020 7946 0018'] },
  { company: 'Lakeside Plumbing' },
].map(buildDeviceContact);
const annie = buildPerson({ firstName: 'Annie', phone: '+12025550143' });

async function renderImport({ promptResult = 'granted', accessibleCount, people = [] } = {}) {
  const { device } = await renderApp({ url: hrefs.importContacts, rows: { people } });
  device.adapters.contacts.setContacts(contacts);
  if (accessibleCount) device.adapters.contacts.limitAccess(accessibleCount);
  device.adapters.permissions.setPromptResult('contacts', promptResult);
  await pressControl('Continue');
  return device;
}

async function importByName(...names) {
  for (const name of names) await pressControl(new RegExp(name), 'checkbox');
  await pressControl(/^Import \d/);
}

async function listFirstNames(device) {
  return (await device.listRows('people')).map(person => person.firstName).sort();
}

test('Contact import', async () => {
  const device = await renderImport();
  await importByName('Boris');
  await screen.findByText('Created 1, skipped 0');
  await restartApp(device, hrefs.importContacts);
  await screen.findByRole('checkbox', { name: /Boris.*Already imported/ });

  await importByName('Anna', 'Boris', 'Chloe');

  expect(await screen.findByText('Created 2, skipped 1')).toBeVisible();
  expect(screen.getByRole('button', { name: /Boris.*Already imported/ })).toBeVisible();
  expect(await listFirstNames(device)).toEqual(['Anna', 'Boris', 'Chloe']);
});

describe('permission', () => {
  test('is not requested before the explanation is accepted', async () => {
    const { device } = await renderApp({ url: hrefs.importContacts });

    await screen.findByText(/only the name and number of those you pick/);

    expect(device.adapters.permissions.requestedKinds).toEqual([]);
  });

  test.each(['denied', 'blocked'])('when %s, is explained with a settings button', async status => {
    await renderImport({ promptResult: status });

    expect(await screen.findByText('Contacts access is off')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
  });

  test('when granted in the settings, lists the contacts on return', async () => {
    const { adapters } = await renderImport({ promptResult: 'blocked' });
    await pressControl('Open settings');
    adapters.appState.setStatus('background');

    adapters.permissions.setStatus('contacts', 'granted');
    adapters.appState.setStatus('active');

    expect(await screen.findByRole('checkbox', { name: /Anna/ })).toBeVisible();
  });

  test('when limited, can be extended to more contacts', async () => {
    await renderImport({ accessibleCount: 1 });

    await pressControl('Share more contacts');

    await screen.findByRole('checkbox', { name: /Boris/ });
    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });
});

describe('selection', () => {
  test('of all matches adds to the contacts that the search hides', async () => {
    const device = await renderImport();
    await pressControl(/Anna/, 'checkbox');
    await fillField('Search your contacts', 'lind');

    await pressControl('Select all');
    await pressControl('Import 3 contacts');

    await screen.findByText('Created 3, skipped 0');
    expect(await listFirstNames(device)).toEqual(['Anna', 'Boris', 'Chloe']);
  });

  test('is kept when the import fails', async () => {
    const device = await renderImport();
    await pressControl(/Anna/, 'checkbox');
    device.adapters.sqlite.isDiskFull = true;

    await pressControl('Import 1 contact');

    expect(await screen.findByText(/Couldn’t save on this phone/)).toBeVisible();
    expect(screen.getByRole('checkbox', { name: /Anna/ })).toBeChecked();
  });
});

describe('summary', () => {
  test('gives the reason for each skip', async () => {
    await renderImport({ people: [annie] });

    await importByName('Anna', 'Darius', 'Lakeside');

    expect(await screen.findByText('Same number as Annie')).toBeVisible();
    expect(screen.getByText('020 7946 0018 isn’t a valid number')).toBeVisible();
    expect(screen.getByText('No first or last name')).toBeVisible();
  });

  test('opens the person whom a contact duplicates', async () => {
    await renderImport({ people: [annie] });
    await importByName('Anna');

    await pressControl(/Same number as Annie/);
    await pressControl('Open existing');

    expect(await screen.findByRole('heading', { name: 'Annie' })).toBeVisible();
  });

  test('creates a duplicate anyway', async () => {
    const device = await renderImport({ people: [annie] });
    await importByName('Anna');

    await pressControl(/Same number as Annie/);
    await pressControl('Create anyway');

    expect(await screen.findByText('Created 1, skipped 0')).toBeVisible();
    expect(await listFirstNames(device)).toEqual(['Anna', 'Annie']);
  });

  test('creates a contact without its invalid number', async () => {
    const device = await renderImport();
    await importByName('Darius');

    await pressControl(/isn’t a valid number/);
    await pressControl('Create without the number');

    await screen.findByText('Created 1, skipped 0');
    expect(await device.listRows('people')).toMatchObject([{ firstName: 'Darius', phone: null }]);
  });
});

test('national numbers are read in the chosen country', async () => {
  const device = await renderImport();
  await pressControl(/^Country, /);
  await fillField('Search', 'United Kingdom');
  await pressControl(/United Kingdom/, 'radio');

  await importByName('Darius');

  await screen.findByText('Created 1, skipped 0');
  expect(await device.listRows('people')).toMatchObject([{ phone: '+442079460018' }]);
});
