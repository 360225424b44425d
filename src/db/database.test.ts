import { buildPerson } from '../test/factories';
import { createSignedInDevice } from '../test/fakeDevices';
import { commitAction } from './action';
import { capturePerson, updatePerson } from './repositories/people';

function commitFailingAction(device) {
  return commitAction(device.workspace, async action => {
    await action.createRow('people', buildPerson({ firstName: 'Rolled back' }));
    await new Promise(setImmediate);
    throw new Error('the second step failed');
  });
}

test('a failed action leaves neither its rows nor its mutations', async () => {
  const { device } = await createSignedInDevice();

  await expect(commitFailingAction(device)).rejects.toThrow('the second step failed');

  expect(await device.listRows('people')).toEqual([]);
  expect(await device.listOutbox()).toEqual([]);
});

test('a rollback does not discard a concurrent write', async () => {
  const { device } = await createSignedInDevice();

  await Promise.allSettled([
    commitFailingAction(device),
    capturePerson(device.workspace, { firstName: 'Anna' }),
  ]);

  expect(await device.listRows('people')).toMatchObject([{ firstName: 'Anna' }]);
});

test('a read does not see the rows of an open transaction', async () => {
  const { device } = await createSignedInDevice();
  const readLater = new Promise(setImmediate).then(() => device.listRows('people'));

  await Promise.allSettled([commitFailingAction(device)]);

  expect(await readLater).toEqual([]);
});

test('writes succeed again after a commit has failed on a full disk', async () => {
  const { device } = await createSignedInDevice();
  await device.workspace.stop();
  device.adapters.sqlite.isDiskFull = true;
  await expect(capturePerson(device.workspace, { firstName: 'Tom' })).rejects.toThrow('full');
  device.adapters.sqlite.isDiskFull = false;

  await capturePerson(device.workspace, { firstName: 'Anna' });

  expect(await device.listRows('people')).toMatchObject([{ firstName: 'Anna' }]);
});

test('subscribers receive the tables of a commit, and nothing for a rollback', async () => {
  const person = buildPerson();
  const { device } = await createSignedInDevice({ rows: { people: [person] } });
  await device.workspace.stop();
  const listener = jest.fn();
  device.workspace.database.subscribe(listener);

  await Promise.allSettled([
    commitFailingAction(device),
    updatePerson(device.workspace, person.id, { lastName: 'K.' }),
  ]);

  expect(listener.mock.calls).toEqual([[new Set(['outbox', 'people'])]]);
});

test('an update carries only the changed fields', async () => {
  const person = buildPerson({ firstName: 'Anna' });
  const { device } = await createSignedInDevice({ rows: { people: [person] } });

  await updatePerson(device.workspace, person.id, { firstName: 'Anna', lastName: 'K.' });

  const [mutation] = await device.listOutbox();
  expect(mutation.fields).toEqual({ id: person.id, lastName: 'K.' });
});
