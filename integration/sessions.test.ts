import { createLogin, sendRequest } from '../dev/testServer';
import { capturePerson } from '../src/db/repositories/people';
import { loseResponse, synchronizeWith } from '../src/test/interceptors';
import { waitUntil } from '../src/test/waitUntil';
import {
  createChurch,
  endOtherSessions,
  listOtherDevices,
  revokeOtherDevices,
  updateMember,
} from './support/churches';
import { signInAndSynchronize, signInDevice, startDevice } from './support/devices';
import { fetchServerView } from './support/views';

const REFRESH_PATH = '/auth/refresh';

/** Signs a volunteer in on a device that holds Zebedee and has two pending captures. */
async function createDeviceWithPendingCaptures() {
  const { leader, volunteer } = await createChurch({ firstName: 'Zebedee' });
  const device = await signInDevice(volunteer);
  await capturePeople(device, 2);
  return { leader, volunteer, device };
}

async function createDeviceWithEndedSession() {
  const context = await createDeviceWithPendingCaptures();
  await endOtherSessions(context.volunteer);
  await context.device.synchronize();
  return context;
}

async function capturePeople(device, count) {
  for (let index = 0; index < count; index += 1)
    await capturePerson(device.workspace, { firstName: `Person ${index}` });
}

function expireAccessToken(device) {
  device.workspace.api.tokens.accessToken = 'expired';
}

test('rule 12, tokens: after a lost refresh response, the session and 5 pending changes survive', async () => {
  const leader = await createLogin('leader');
  const device = await signInDevice(leader);
  await capturePeople(device, 5);
  expireAccessToken(device);

  expect(await synchronizeWith(device, loseResponse(REFRESH_PATH))).toBe(false);
  await device.synchronize();

  expect((await fetchServerView(leader)).people).toHaveLength(5);
  expect(await device.listOutbox()).toEqual([]);
});

test('rule 12, tokens: a refresh token that is reused after its successor ends the session', async () => {
  const device = await startDevice(await createLogin('leader'));
  const { refreshToken } = device.workspace.api.tokens;
  for (let refreshCount = 0; refreshCount < 2; refreshCount += 1) {
    expireAccessToken(device);
    expect(await device.synchronize()).toBe(true);
    await device.restart();
  }

  await sendRequest(null, 'POST', REFRESH_PATH, { refreshToken });
  await device.synchronize();

  expect(device.sessionService.store.getState()).toEqual({
    status: 'signedOut',
    reason: 'expired',
  });
});

test('an expired token clears nothing', async () => {
  const { device } = await createDeviceWithEndedSession();

  await device.sessionService.checkEndedSessions();

  expect(device.sessionService.store.getState()).toEqual({
    status: 'signedOut',
    reason: 'expired',
  });
  expect(device.listFilesContaining('Zebedee')).not.toEqual([]);
});

test('the pending changes of church A stay out of church B, and arrive when A signs in', async () => {
  const { leader, volunteer, device } = await createDeviceWithEndedSession();
  const otherLeader = await createLogin('leader');

  await signInAndSynchronize(device, otherLeader);

  expect(await device.listRows('people')).toEqual([]);
  expect((await fetchServerView(otherLeader)).people).toEqual([]);
  expect((await fetchServerView(leader)).people).toHaveLength(1);

  await device.sessionService.signOut();
  await signInAndSynchronize(device, volunteer);

  expect((await fetchServerView(leader)).people).toHaveLength(3);
});

test('a revoked device is cleared, and its pending changes arrive after a new sign-in', async () => {
  const { leader, volunteer, device } = await createDeviceWithPendingCaptures();

  await revokeOtherDevices(volunteer);
  await device.synchronize();

  expect(device.sessionService.store.getState()).toEqual({
    status: 'signedOut',
    reason: 'revoked',
  });
  expect(device.listFilesContaining('Zebedee')).toEqual([]);

  await signInAndSynchronize(device, volunteer);

  expect((await fetchServerView(leader)).people).toHaveLength(3);
});

test('a device whose session has ended learns of its revocation at launch', async () => {
  const { volunteer, device } = await createDeviceWithEndedSession();

  await revokeOtherDevices(volunteer);
  await device.restart();

  await waitUntil(() => expect(device.listFilesContaining('Zebedee')).toEqual([]));
});

test('a device whose session has ended learns of a deactivation in the foreground', async () => {
  const { leader, volunteer, device } = await createDeviceWithEndedSession();
  device.adapters.network.setAirplaneMode(true);
  await device.restart();

  await updateMember(leader, volunteer, { active: false });
  device.adapters.network.setAirplaneMode(false);
  device.adapters.appState.setStatus('active');

  await waitUntil(() => expect(device.listFilesContaining('Zebedee')).toEqual([]));
});

test('a sign-in that finds no membership and no unsent change fails, and clears the data', async () => {
  const { leader, volunteer } = await createChurch({ firstName: 'Zebedee' });
  const device = await signInDevice(volunteer);
  await device.sessionService.leaveSession();
  await updateMember(leader, volunteer, { active: false });

  const signIn = device.sessionService.signIn(volunteer.email.toUpperCase(), volunteer.password);

  await expect(signIn).rejects.toMatchObject({ code: 'no_membership' });
  expect(device.listFilesContaining('Zebedee')).toEqual([]);
});

describe('a deactivated member whose session ended with unsent changes', () => {
  let leader;
  let volunteer;
  let device;

  beforeEach(async () => {
    ({ leader, volunteer, device } = await createDeviceWithEndedSession());
    await updateMember(leader, volunteer, { active: false });
  });

  test.each([
    ['at once', async () => {}],
    [
      'after the device has learned of the deactivation',
      () => device.sessionService.checkEndedSessions(),
    ],
    [
      'after leaving the no-membership screen',
      async () => {
        await signInAndSynchronize(device, volunteer);
        await device.sessionService.leaveSession();
      },
    ],
  ])('gets those changes, and no synced row, by signing in %s', async (_, prepareDevice) => {
    await prepareDevice();

    await signInAndSynchronize(device, volunteer);

    expect(device.sessionService.store.getState().membership).toMatchObject({ active: false });
    expect(await device.listOutbox()).toMatchObject([
      { status: 'rejected' },
      { status: 'rejected' },
    ]);
    expect(device.listFilesContaining('Zebedee')).toEqual([]);
  });

  test('does not get them with a wrong password', async () => {
    await device.sessionService.checkEndedSessions();

    const signIn = device.sessionService.signIn(volunteer.email, 'wrong-password');

    await expect(signIn).rejects.toMatchObject({ code: 'invalid_credentials' });
    expect(device.sessionService.findWorkspace()).toBeNull();
  });

  test('does not expose them to another deactivated member', async () => {
    const otherChurch = await createChurch();
    await updateMember(otherChurch.leader, otherChurch.volunteer, { active: false });
    await device.sessionService.checkEndedSessions();

    const signIn = signInAndSynchronize(device, otherChurch.volunteer);

    await expect(signIn).rejects.toMatchObject({ code: 'no_membership' });
    expect(device.sessionService.findWorkspace()).toBeNull();
  });
});

test('a device that signs in again is listed once', async () => {
  const { volunteer, device } = await createDeviceWithEndedSession();

  await signInAndSynchronize(device, volunteer);

  await waitUntil(async () =>
    expect(await listOtherDevices(volunteer)).toMatchObject([{ signedIn: true }]),
  );
});
