import { readdirSync } from 'node:fs';
import { capturePerson } from '../../db/repositories/people';
import { addDaysToNow, buildMember, buildPerson, buildTask } from '../../test/factories';
import { FAKE_TOKENS } from '../../test/FakeBackend';
import { createSignedInDevice } from '../../test/fakeDevices';
import { recordRequestPaths } from '../../test/interceptors';

const rows = { people: [buildPerson({ firstName: 'Zebedee' })] };

test('signing out deletes the member’s database and tokens', async () => {
  const { device } = await createSignedInDevice({ rows });

  await device.sessionService.signOut();
  await device.restart();

  expect(device.sessionService.store.getState().status).toBe('signedOut');
  expect(readdirSync(device.adapters.sqlite.directory)).toEqual([]);
});

test('signing out is blocked while a change is pending', async () => {
  const { device } = await createSignedInDevice();
  await capturePerson(device.workspace, { firstName: 'Anna' });

  expect(await device.sessionService.signOut()).toBe('blocked');
  expect(await device.synchronize()).toBe(true);
});

test('a save that commits during sign-out arrives after the next sign-in', async () => {
  const { device, backend } = await createSignedInDevice();
  const { workspace, sessionService } = device;
  const unsubscribe = sessionService.store.subscribe(() => {
    unsubscribe();
    void capturePerson(workspace, { firstName: 'Anna' });
  });

  await sessionService.signOut();
  await sessionService.startSession(FAKE_TOKENS);
  await device.synchronize();

  expect(backend.listRows('people')).toMatchObject([{ firstName: 'Anna' }]);
});

test('concurrent requests with a refused token share one refresh', async () => {
  const { device, backend } = await createSignedInDevice();
  backend.setResponse('POST /auth/refresh', 200, { accessToken: 'new', refreshToken: 'new' });
  device.adapters.network.interceptor = async (request, forward) =>
    request.headers.get('Authorization') === `Bearer ${FAKE_TOKENS.accessToken}`
      ? Response.json({ code: 'invalid_token' }, { status: 401 })
      : forward();

  await Promise.all([1, 2, 3].map(() => device.workspace.api.request(client => client.GET('/me'))));

  expect(backend.requests.filter(({ route }) => route === 'POST /auth/refresh')).toHaveLength(1);
});

test('a server error during a refresh does not end the session', async () => {
  const { device, backend } = await createSignedInDevice();
  backend.setResponse('GET /sync/pull', 401, { code: 'invalid_token' });
  backend.setResponse('POST /auth/refresh', 503, { code: 'unavailable' });

  await device.synchronize();

  expect(device.sessionService.store.getState().status).toBe('signedIn');
});

test('an ended session is no longer checked once its data is cleared', async () => {
  const { device, backend } = await createSignedInDevice({ rows });
  await device.sessionService.leaveSession();
  backend.setResponse('POST /auth/refresh', 401, { code: 'device_revoked' });
  const paths = recordRequestPaths(device);

  await device.sessionService.checkEndedSessions();
  await device.sessionService.checkEndedSessions();

  expect(paths).toEqual(['/auth/refresh']);
  expect(device.listFilesContaining('Zebedee')).toEqual([]);
});

test('clearing an ended session leaves the reminders of the member who is signed in', async () => {
  const member = buildMember();
  const task = buildTask({
    assigneeId: member.id,
    dueAt: addDaysToNow(1),
    reminderMinutesBefore: 0,
  });
  const { device, backend } = await createSignedInDevice({
    rows: { members: [member], tasks: [task] },
  });
  await device.adapters.permissions.requestPermission('notifications');
  await device.sessionService.leaveSession();
  backend.setResponse('GET /me', 200, { member, church: { name: 'Riverside Church' } });
  await device.sessionService.startSession(FAKE_TOKENS);
  await device.synchronize();
  backend.setResponse('POST /auth/refresh', 401, { code: 'device_revoked' });

  await device.sessionService.checkEndedSessions();

  expect(await device.adapters.notifications.listScheduledReminders()).toHaveLength(1);
});
