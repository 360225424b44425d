import { addDaysToNow, buildPerson } from '../../test/factories';
import { createSignedInDevice } from '../../test/fakeDevices';
import { awaitingOutcomeQuery } from '../queries/interactions';
import { logContactAttempt, saveOutcome, skipOutcome } from './interactions';

const person = buildPerson();
const call = { personId: person.id, type: 'call' };
const outcome = { callOutcome: 'reached', summary: 'Doing well' };

const findAwaitingAttempt = device => device.workspace.database.runQuery(awaitingOutcomeQuery);

async function createDeviceWithCall() {
  const { device } = await createSignedInDevice({ rows: { people: [person] } });
  await logContactAttempt(device.workspace, call);
  const [interaction] = await device.listRows('interactions');
  return { device, interaction };
}

test('a call still awaits its outcome after a restart', async () => {
  const { device, interaction } = await createDeviceWithCall();

  await device.restart();

  expect(await findAwaitingAttempt(device)).toMatchObject({ interaction, person });
});

test('a double tap logs one call', async () => {
  const { device, interaction } = await createDeviceWithCall();
  device.adapters.clock.setTime(Date.parse(interaction.occurredAt) + 200);

  const isLogged = await logContactAttempt(device.workspace, call);

  expect(isLogged).toBe(false);
  expect(await device.listRows('interactions')).toHaveLength(1);
});

test('a second call a minute later is logged', async () => {
  const { device, interaction } = await createDeviceWithCall();
  device.adapters.clock.setTime(Date.parse(interaction.occurredAt) + 60_000);

  await logContactAttempt(device.workspace, call);

  expect(await device.listRows('interactions')).toHaveLength(2);
});

test('skipping the outcome keeps the call', async () => {
  const { device, interaction } = await createDeviceWithCall();

  await skipOutcome(device.workspace);

  expect(await findAwaitingAttempt(device)).toBeNull();
  expect(await device.listRows('interactions')).toEqual([interaction]);
});

test('an outcome fills in the logged call, which then awaits none', async () => {
  const { device, interaction } = await createDeviceWithCall();

  await saveOutcome(device.workspace, interaction, outcome);

  expect(await device.listRows('interactions')).toEqual([{ ...interaction, ...outcome }]);
  expect(await findAwaitingAttempt(device)).toBeNull();
});

test('an outcome and its follow-up are one action', async () => {
  const { device, interaction } = await createDeviceWithCall();
  await device.synchronize();
  const followUp = { title: 'Call Anna', dueAt: addDaysToNow(1) };

  await saveOutcome(device.workspace, interaction, outcome, followUp);

  const entries = await device.listOutbox();
  expect(entries).toMatchObject([
    { table: 'interactions', fields: outcome },
    { table: 'tasks', fields: { ...followUp, personId: person.id }, actionId: entries[0].actionId },
  ]);
});
