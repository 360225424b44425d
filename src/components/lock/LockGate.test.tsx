import { act, screen } from '@testing-library/react-native';
import { hrefs } from '../../navigation/hrefs';
import { fillField, pressControl, renderApp, restartApp } from '../../test/renderApp';

/** Turns the lock on in Settings, and makes the next prompts fail. */
async function renderWithLock() {
  const { device } = await renderApp({ url: hrefs.settings });
  await pressControl(/App lock/, 'switch');
  await screen.findByRole('switch', { checked: true });
  device.adapters.localAuthentication.promptSucceeds = false;
  const setAppStatus = status => act(() => device.adapters.appState.setStatus(status));
  return { device, setAppStatus };
}

test('after a launch nothing of the church shows until the member unlocks', async () => {
  const { device } = await renderWithLock();

  await restartApp(device, hrefs.settings);

  await screen.findByText('Alongside is locked');
  expect(screen.queryByText('Riverside Church')).toBeNull();

  device.adapters.localAuthentication.promptSucceeds = true;
  await pressControl('Unlock');

  expect(await screen.findByText('Riverside Church')).toBeVisible();
});

test('the app is covered in the task switcher', async () => {
  const { setAppStatus } = await renderWithLock();

  await setAppStatus('inactive');

  expect(screen.getByText('Riverside Church', { hidden: true })).not.toBeVisible();
});

test('an open sheet is hidden while locked, and keeps its input', async () => {
  const { device, setAppStatus } = await renderWithLock();
  await pressControl(/Ruth Okafor/);
  await fillField('Your name', 'Ruth O');

  await setAppStatus('background');

  expect(screen.queryByLabelText('Your name')).toBeNull();

  device.adapters.localAuthentication.promptSucceeds = true;
  await setAppStatus('active');

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Ruth O');
});
