import { readdirSync } from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { SETTINGS_URL } from '../../../dev/adapters/links';
import { rejectPendingMutations } from '../../db/outbox';
import { capturePerson } from '../../db/repositories/people';
import { addTask } from '../../db/repositories/tasks';
import { hrefs } from '../../navigation/hrefs';
import { addDaysToNow } from '../../test/factories';
import { createSignedInDevice } from '../../test/fakeDevices';
import { fillField, pressControl, renderApp, renderDevice } from '../../test/renderApp';

const WARNING = 'Some changes are only on this phone';

async function captureOffline(device) {
  device.adapters.network.setAirplaneMode(true);
  await capturePerson(device.workspace, { firstName: 'Anna' });
}

test('Sign-out guard', async () => {
  const { device } = await renderApp();
  await captureOffline(device);
  await screen.findByText('Offline · Pending 1');

  await pressControl('Settings');
  await pressControl('Sign out');

  expect(await screen.findByText(WARNING)).toBeOnTheScreen();
  expect(await device.listOutbox()).toHaveLength(1);
  expect(await device.listRows('people')).toMatchObject([{ firstName: 'Anna' }]);
});

test.each(['Sign out', 'Delete account'])('a rejected change blocks "%s"', async action => {
  const { device } = await createSignedInDevice();
  await captureOffline(device);
  await device.workspace.database.write(db => rejectPendingMutations(db, 'forbidden'));
  await renderDevice(device);
  await screen.findByText('Not accepted 1');

  await pressControl('Settings');
  await pressControl(action);

  expect(await screen.findByText(WARNING)).toBeOnTheScreen();
});

test('a change that is saved during the confirmation blocks the sign-out', async () => {
  const { device } = await renderApp({ url: hrefs.settings });
  await pressControl('Sign out');
  await captureOffline(device);

  await pressControl('Yes, sign out');

  expect(await screen.findByText(WARNING)).toBeOnTheScreen();
});

test('signing out clears the data and the reminders', async () => {
  const { device } = await renderApp({ url: hrefs.settings });
  const { notifications, permissions, sqlite } = device.adapters;
  permissions.setStatus('notifications', 'granted');
  await addTask(device.workspace, {
    title: 'Call',
    dueAt: addDaysToNow(1),
    reminderMinutesBefore: 0,
  });
  await device.synchronize();
  await waitFor(async () => expect(await notifications.listScheduledReminders()).toHaveLength(1));

  await pressControl('Sign out');
  await pressControl('Yes, sign out');
  await screen.findByRole('button', { name: 'Sign in' });
  await device.sessionService.waitUntilIdle();

  expect(await notifications.listScheduledReminders()).toEqual([]);
  expect(readdirSync(sqlite.directory)).toEqual([]);
});

test('a volunteer is not offered the church’s settings', async () => {
  await renderApp({ url: hrefs.settings, role: 'volunteer' });

  await screen.findByText('Your account');

  expect(screen.queryByText('Your church')).toBeNull();
});

test('offline, a new name is kept in its form with the reason', async () => {
  const { device } = await renderApp({ url: hrefs.settings });
  device.adapters.network.setAirplaneMode(true);

  await pressControl(/Ruth Okafor/);
  await fillField('Your name', 'Ruth O');
  await pressControl('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Can’t reach the server/);
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Ruth O');
});

test('a blocked permission leads to the system’s settings', async () => {
  const { device } = await renderApp({ url: hrefs.settings });
  device.adapters.permissions.setStatus('microphone', 'blocked');

  await pressControl('Permissions');
  await pressControl(/Microphone.*Not allowed/);

  expect(device.adapters.links.openedUrls).toEqual([SETTINGS_URL]);
});

test('only the permission that the member taps is requested', async () => {
  const { device } = await renderApp({ url: hrefs.permissions });

  await pressControl(/Camera.*Not asked yet/);

  await screen.findByRole('button', { name: /Camera.*Allowed/ });
  expect(device.adapters.permissions.requestedKinds).toEqual(['camera']);
});
