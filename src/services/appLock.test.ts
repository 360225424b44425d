import { setImmediate as flushPromises } from 'node:timers/promises';
import { createSignedInDevice } from '../test/fakeDevices';
import { AppLock, PERMISSION_PROMPT_TIMEOUT_MS } from './appLock';

async function startLock(device) {
  const appLock = new AppLock(device.adapters);
  const stopLock = appLock.start(device.workspace.database);
  await flushPromises();
  return { ...device.adapters, device, appLock, stopLock, getStatus: appLock.store.getState };
}

async function createDisabledLock() {
  return startLock((await createSignedInDevice()).device);
}

/** Returns an unlocked app whose next prompts fail. */
async function createEnabledLock() {
  const context = await createDisabledLock();
  await context.appLock.setEnabled(true);
  Object.assign(context.localAuthentication, { promptSucceeds: false, promptCount: 0 });
  return context;
}

function leaveAndReturn(appState, status = 'background') {
  appState.setStatus(status);
  appState.setStatus('active');
  return flushPromises();
}

test('the lock is off by default', async () => {
  const { appState, getStatus } = await createDisabledLock();

  await leaveAndReturn(appState);

  expect(getStatus()).toBe('disabled');
});

test('a failed prompt does not turn the lock on', async () => {
  const { appLock, localAuthentication, getStatus } = await createDisabledLock();
  localAuthentication.promptSucceeds = false;

  await appLock.setEnabled(true);

  expect(getStatus()).toBe('disabled');
});

test('a failed prompt does not turn the lock off', async () => {
  const { appLock, getStatus } = await createEnabledLock();

  await appLock.setEnabled(false);

  expect(getStatus()).toBe('unlocked');
});

test('the app is locked at launch, and prompts once', async () => {
  const { device, stopLock, localAuthentication } = await createEnabledLock();
  stopLock();

  await device.restart();
  const { getStatus } = await startLock(device);

  expect(getStatus()).toBe('locked');
  expect(localAuthentication.promptCount).toBe(1);
});

test.each([
  ['background', 'locked'],
  ['inactive', 'unlocked'],
])('on return from the status %s the app is %s', async (appStatus, expected) => {
  const { appState, getStatus } = await createEnabledLock();

  await leaveAndReturn(appState, appStatus);

  expect(getStatus()).toBe(expected);
});

test.each([
  ['inactive', true, 'unlocked'],
  ['inactive', false, 'locked'],
  ['background', true, 'unlocked'],
  ['background', false, 'locked'],
])(
  'a prompt that causes the status %s is not repeated (success: %s)',
  async (appStatus, promptSucceeds, expected) => {
    const { appState, localAuthentication, getStatus } = await createEnabledLock();
    localAuthentication.promptSucceeds = promptSucceeds;
    localAuthentication.onPrompt = () => appState.setStatus(appStatus);
    await leaveAndReturn(appState);

    appState.setStatus('active');
    await flushPromises();

    expect(localAuthentication.promptCount).toBe(1);
    expect(getStatus()).toBe(expected);
  },
);

test('leaving the app during a prompt locks it', async () => {
  const { appLock, appState, localAuthentication, getStatus } = await createEnabledLock();
  localAuthentication.onPrompt = () => appState.setStatus('background');

  await appLock.setEnabled(false);

  expect(getStatus()).toBe('locked');
});

test.each([
  [0, 'unlocked'],
  [PERMISSION_PROMPT_TIMEOUT_MS * 2, 'locked'],
])('after a permission prompt of %i ms on Android the app is %s', async (durationMs, expected) => {
  const { appLock, appState, clock, permissions, getStatus } = await createEnabledLock();
  permissions.requestPermission = async () => {
    clock.setTime(Date.now() + durationMs);
    await leaveAndReturn(appState);
    return 'granted';
  };

  await appLock.requestPermission('microphone');

  expect(getStatus()).toBe(expected);
});

test('a permission prompt does not unlock a locked app', async () => {
  const { appLock, appState, getStatus } = await createEnabledLock();
  await leaveAndReturn(appState);

  await appLock.requestPermission('microphone');

  expect(getStatus()).toBe('locked');
});

test('a phone whose passcode was removed opens without a prompt', async () => {
  const { appState, localAuthentication, getStatus } = await createEnabledLock();
  localAuthentication.hasPasscode = false;

  await leaveAndReturn(appState);

  expect(getStatus()).toBe('unlocked');
});

test('the window is secure only while the lock is on', async () => {
  const { appLock, localAuthentication } = await createDisabledLock();

  await appLock.setEnabled(true);
  expect(localAuthentication.isWindowSecure).toBe(true);

  await appLock.setEnabled(false);
  expect(localAuthentication.isWindowSecure).toBe(false);
});

test('the lock stays on when a deactivation leaves unsent changes on the phone', async () => {
  const { device, stopLock } = await createEnabledLock();
  stopLock();

  await device.workspace.deactivateMembership();
  const { getStatus } = await startLock(device);

  expect(getStatus()).toBe('locked');
});
