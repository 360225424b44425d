import { pushRows, startServerWorker } from '../dev/testServer';
import { nativeTransport } from '../src/adapters/native/transport';
import { getSyncState } from '../src/db/syncState';
import { waitUntil } from '../src/test/waitUntil';
import { createChurch, updateMember } from './support/churches';
import { startDevice } from './support/devices';

let worker;
beforeAll(async () => {
  worker = await startServerWorker();
});
afterAll(() => worker.stop());

/** Returns an idle device on the second process. Every write in these tests goes to the first. */
async function startConnectedDevice(login) {
  const messages = [];
  const openSocket = (url, handlers) =>
    nativeTransport.openSocket(url, {
      ...handlers,
      onMessage(text) {
        messages.push(JSON.parse(text));
        handlers.onMessage(text);
      },
    });
  const device = await startDevice(login, {
    apiBaseUrl: worker.url,
    syncsAutomatically: true,
    transport: { ...nativeTransport, openSocket },
  });
  await waitUntil(() => expect(messages).toContainEqual({ type: 'pong' }));
  await device.synchronize();
  return { device, messages };
}

test('rule 13, realtime: a write to one server process reaches a device on another', async () => {
  const { leader, volunteer, personId } = await createChurch();
  const { device, messages } = await startConnectedDevice(volunteer);

  await pushRows(leader, 'update', 'people', [{ id: personId, lastName: 'K.' }]);

  await waitUntil(async () =>
    expect(await device.listRows('people')).toMatchObject([{ lastName: 'K.' }]),
  );
  const { cursor } = await device.workspace.database.read(getSyncState);
  expect(messages).toContainEqual({ type: 'changed', cursor });
});

test('a connected device is cleared as soon as its member is deactivated', async () => {
  const { leader, volunteer } = await createChurch({ firstName: 'Zebedee' });
  const { device } = await startConnectedDevice(volunteer);

  await updateMember(leader, volunteer, { active: false });

  await waitUntil(() => expect(device.listFilesContaining('Zebedee')).toEqual([]));
});
