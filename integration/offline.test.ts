import { createLogin } from '../dev/testServer';
import { capturePerson } from '../src/db/repositories/people';
import { signInDevice } from './support/devices';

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
