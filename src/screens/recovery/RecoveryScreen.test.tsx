import { screen } from '@testing-library/react-native';
import { createSignedInDevice } from '../../test/fakeDevices';
import { pressControl, renderDevice } from '../../test/renderApp';

// React and the app log the errors that these tests cause.
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
});

test('a render error shows the recovery screen, from which the app opens again', async () => {
  const { device } = await createSignedInDevice();
  const readClock = jest.spyOn(device.adapters.clock, 'now').mockImplementation(() => {
    throw new Error('the clock is unavailable');
  });
  await renderDevice(device);
  await screen.findByText('Something went wrong');
  readClock.mockRestore();

  await pressControl('Try again');

  expect(await screen.findByText('Synced')).toBeVisible();
});

test('an unreadable secure store shows the recovery screen, and does not sign out', async () => {
  const { device } = await createSignedInDevice({ syncsAutomatically: true });
  const getItem = jest
    .spyOn(device.adapters.secureStore, 'getItem')
    .mockRejectedValue(new Error('the keychain is locked'));
  await device.restart();
  await renderDevice(device);
  await screen.findByText('Something went wrong');
  getItem.mockRestore();

  await pressControl('Try again');

  expect(await screen.findByText('Synced')).toBeVisible();
});
