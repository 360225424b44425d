import { createLogin, pushRows } from '../dev/testServer';
import { commitAction } from '../src/db/action';
import { timelineQuery } from '../src/db/queries/timeline';
import { capturePerson, updatePerson, writeNewPerson } from '../src/db/repositories/people';
import { buildInteraction, buildNote, buildTask, buildVoiceNote } from '../src/test/factories';
import { synchronizeWith } from '../src/test/interceptors';
import { createChurch } from './support/churches';
import { signInDevice, startDevice, synchronizeInOrder } from './support/devices';
import { fetchServerView } from './support/views';

test('a person captured offline survives a restart and reaches a second device', async () => {
  const leader = await createLogin('leader');
  const device = await signInDevice(leader);
  device.adapters.network.setAirplaneMode(true);
  await capturePerson(device.workspace, { firstName: 'Anna' });

  await device.restart();
  device.adapters.network.setAirplaneMode(false);
  await device.synchronize();

  const secondDevice = await signInDevice(leader);
  expect(await secondDevice.listRows('people')).toMatchObject([{ firstName: 'Anna' }]);
});

test('offline after a restart, a person who was never opened has their full timeline', async () => {
  const { volunteer, personId } = await createChurch();
  await pushRows(volunteer, 'create', 'notes', [buildNote({ personId })]);
  await pushRows(volunteer, 'create', 'interactions', [buildInteraction({ personId })]);
  await pushRows(volunteer, 'create', 'voiceNotes', [buildVoiceNote({ personId })]);
  await pushRows(volunteer, 'create', 'tasks', [
    buildTask({ personId, assigneeId: volunteer.memberId }),
  ]);
  const device = await startDevice(volunteer);

  device.adapters.network.setAirplaneMode(true);
  await device.restart();

  const params = { personId, limit: 10, offset: 0 };
  expect(await device.workspace.database.runQuery(timelineQuery, params)).toHaveLength(4);
});

test('a number that is cleared offline is empty on every device', async () => {
  const { leader, volunteer, personId } = await createChurch({ phone: '+12025550143' });
  const devices = [await startDevice(volunteer), await startDevice(leader)];

  await updatePerson(devices[0].workspace, personId, { phone: null });
  await synchronizeInOrder(...devices);

  for (const device of devices)
    expect(await device.listRows('people')).toMatchObject([{ phone: null }]);
});

test.each(['<html>Accept the terms</html>', '{}'])(
  'a captive portal that answers 200 with %s counts as offline, and the outbox is intact',
  async body => {
    const device = await startDevice(await createLogin('leader'));
    await capturePerson(device.workspace, { firstName: 'Anna' });

    await synchronizeWith(device, async () => new Response(body));

    expect(device.workspace.sync.store.getState().connection).toBe('offline');
    expect(await device.listOutbox()).toMatchObject([{ status: 'pending' }]);
  },
);

test('an outbox that exceeds one push arrives in full', async () => {
  const leader = await createLogin('leader');
  const device = await startDevice(leader);
  await commitAction(device.workspace, async action => {
    for (let index = 0; index < 501; index += 1)
      await writeNewPerson(action, { firstName: `Person ${index}` });
  });

  await device.synchronize();

  expect((await fetchServerView(leader)).people).toHaveLength(501);
});
