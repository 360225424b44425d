import { readdirSync } from 'node:fs';
import { capturePerson } from '../../db/repositories/people';
import { buildPerson } from '../../test/factories';
import { createSignedInDevice } from '../../test/fakeDevices';
import { deleteAccount } from './account';

async function createDevice(statusCode = 204, body = undefined) {
  const { device, backend } = await createSignedInDevice({ rows: { people: [buildPerson()] } });
  backend.setResponse('POST /me/delete', statusCode, body);
  const submitDeletion = () => deleteAccount(device.sessionService, device.workspace, 'password');
  return { device, backend, submitDeletion };
}

test('deleting the account signs out and deletes the database file', async () => {
  const { device, submitDeletion } = await createDevice();

  await submitDeletion();

  expect(device.sessionService.store.getState()).toEqual({ status: 'signedOut' });
  expect(readdirSync(device.adapters.sqlite.directory)).toEqual([]);
});

test('an unsent change blocks the deletion before any request', async () => {
  const { device, backend, submitDeletion } = await createDevice();
  await capturePerson(device.workspace, { firstName: 'Anna' });

  expect(await submitDeletion()).toBe('blocked');

  expect(backend.requests.map(({ route }) => route)).not.toContain('POST /me/delete');
  expect(await device.listOutbox()).toHaveLength(1);
});

test('a refused deletion keeps the session and the data', async () => {
  const { device, submitDeletion } = await createDevice(409, { code: 'last_leader' });

  await expect(submitDeletion()).rejects.toMatchObject({ code: 'last_leader' });

  expect(await device.listRows('people')).toHaveLength(1);
});
