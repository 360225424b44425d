import { createLogin, pushRows } from '../dev/testServer';
import { logContactAttempt, saveOutcome } from '../src/db/repositories/interactions';
import { buildPerson } from '../src/test/factories';
import { signInDevice } from './support/devices';

test('the outcome of a call reaches the team after a reassignment during the call', async () => {
  const leader = await createLogin('leader');
  const volunteer = await createLogin('volunteer', leader);
  const person = buildPerson({ assigneeId: volunteer.memberId });
  await pushRows(leader, 'create', 'people', [person]);
  const device = await signInDevice(volunteer);
  await logContactAttempt(device.workspace, { personId: person.id, type: 'call' });
  await device.synchronize();
  const [interaction] = await device.listRows('interactions');
  await pushRows(leader, 'update', 'people', [{ id: person.id, assigneeId: leader.memberId }]);
  await device.synchronize();
  const outcome = { callOutcome: 'reached', summary: 'Coming on Sunday' };

  await saveOutcome(device.workspace, interaction, outcome);
  await device.synchronize();

  const leaderDevice = await signInDevice(leader);
  expect(await leaderDevice.listRows('interactions')).toMatchObject([outcome]);
  expect(await device.listRows('interactions')).toEqual([]);
});
