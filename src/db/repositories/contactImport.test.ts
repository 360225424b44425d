import { buildDeviceContact } from '../../../dev/adapters/sampleContacts';
import { loadAddressBook } from '../../services/deviceContacts';
import { buildPerson, MEMBER_ID } from '../../test/factories';
import { FAKE_TOKENS } from '../../test/FakeBackend';
import { createSignedInDevice } from '../../test/fakeDevices';
import { syncSummaryQuery } from '../queries/sync';
import { importContacts } from './contactImport';

const anna = { id: '7', givenName: 'Anna' };

async function runImport(device, contacts, region = 'US') {
  device.adapters.permissions.setStatus('contacts', 'granted');
  device.adapters.contacts.setContacts(contacts.map(buildDeviceContact));
  const { entries } = await loadAddressBook(device.adapters);
  const outcomes = await importContacts(device.workspace, entries, region);
  return Object.fromEntries(outcomes.map(({ entry, status }) => [entry.label, status]));
}

test('a contact becomes an imported person who is assigned to the member', async () => {
  const { device } = await createSignedInDevice();

  await runImport(device, [{ ...anna, familyName: 'Keller', phoneNumbers: ['(202) 555-0143'] }]);

  expect(await device.listRows('people')).toMatchObject([
    {
      firstName: 'Anna',
      lastName: 'Keller',
      phone: '+12025550143',
      deviceContactId: expect.stringMatching(/^[\da-f-]{36}:7$/),
      assigneeId: MEMBER_ID,
      imported: true,
    },
  ]);
});

test('every contact has an outcome, and each skip its reason', async () => {
  const { device } = await createSignedInDevice();
  const longName = 'x'.repeat(81);

  const statuses = await runImport(device, [
    { familyName: 'Whitlock' },
    { givenName: 'Tobias' },
    { company: 'Lakeside Plumbing', phoneNumbers: ['202 555 0143'] },
    { givenName: 'Darius', phoneNumbers: ['202-555-014'] },
    { givenName: longName },
  ]);

  expect(statuses).toEqual({
    Whitlock: 'created',
    Tobias: 'created',
    'Lakeside Plumbing': 'noName',
    Darius: 'invalidPhone',
    [longName]: 'nameTooLong',
  });
  expect(await device.listRows('people')).toHaveLength(2);
});

test.each([
  [['*86', '202 555 0143', '202 555 0144'], 'US', '+12025550143'],
  [['+44 (0)20 7946 0018'], 'US', '+442079460018'],
  [['020 7946 0018'], 'GB', '+442079460018'],
  [['\u202a+1\u00a0(202)\u00a0555\u20110143\u202c'], null, '+12025550143'],
])('the numbers %j in region %s are saved as %s', async (phoneNumbers, region, phone) => {
  const { device } = await createSignedInDevice();

  await runImport(device, [{ ...anna, phoneNumbers }], region);

  expect(await device.listRows('people')).toMatchObject([{ phone }]);
});

test('a contact is skipped if an existing person has any of its numbers', async () => {
  const { device } = await createSignedInDevice({
    rows: { people: [buildPerson({ phone: '+12025550143' })] },
  });

  const statuses = await runImport(device, [
    { ...anna, phoneNumbers: ['202 555 0199', '(202) 555-0143'] },
  ]);

  expect(statuses).toEqual({ Anna: 'samePhone' });
});

test('the second of two chosen contacts with the same number is skipped', async () => {
  const { device } = await createSignedInDevice();

  const statuses = await runImport(device, [
    { givenName: 'Thomas', phoneNumbers: ['+1 202 555 0143'] },
    { givenName: 'Tom', phoneNumbers: ['(202) 555-0143'] },
  ]);

  expect(statuses).toEqual({ Thomas: 'created', Tom: 'samePhone' });
});

test('an imported contact is recognized by its id, also after a sign-out', async () => {
  const { device } = await createSignedInDevice();
  await runImport(device, [anna]);
  await device.synchronize();
  await device.sessionService.signOut();
  await device.sessionService.startSession(FAKE_TOKENS);
  await device.synchronize();

  const statuses = await runImport(device, [{ ...anna, givenName: 'Annie' }]);

  expect(statuses).toEqual({ Annie: 'alreadyImported' });
});

test('the same contact id on another phone is not a duplicate', async () => {
  const { device } = await createSignedInDevice();
  await runImport(device, [anna]);
  const people = await device.listRows('people');
  const { device: otherDevice } = await createSignedInDevice({ rows: { people } });

  const statuses = await runImport(otherDevice, [{ id: anna.id, givenName: 'Boris' }]);

  expect(statuses).toEqual({ Boris: 'created' });
});

test('an import counts as one pending change', async () => {
  const { device } = await createSignedInDevice();

  await runImport(device, [anna, { givenName: 'Boris' }]);

  const summary = await device.workspace.database.runQuery(syncSummaryQuery);
  expect(summary.pendingCount).toBe(1);
});
