import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { getPythonPath, SERVER_DIRECTORY } from '../dev/scripts/environment';
import { getTestServer, pushRows, startTestServer } from '../dev/testServer';
import { addNote } from '../src/db/repositories/notes';
import { buildPerson } from '../src/test/factories';
import { createChurch } from './support/churches';
import { signInAndSynchronize, startDevice, synchronizeInOrder } from './support/devices';
import { expectConvergence } from './support/views';

// A restore affects every church, so this file has a server and a database of its own.
let stopServer;
beforeAll(async () => {
  stopServer = await startTestServer();
});
afterAll(() => stopServer());

function dumpDatabase() {
  return execFileSync('pg_dump', ['--format=custom', getTestServer().databaseUrl]);
}

function restoreDatabase(dump) {
  const { databaseUrl } = getTestServer();
  execFileSync('pg_restore', ['--clean', '--single-transaction', '--dbname', databaseUrl], {
    input: dump,
  });
  execFileSync(path.join(path.dirname(getPythonPath()), 'alongside'), ['reset-sync'], {
    env: { ...process.env, DATABASE_URL: databaseUrl, PYTHONPATH: SERVER_DIRECTORY },
  });
}

test('after a restore and reset-sync, every device converges and no pending note is lost', async () => {
  const { leader, volunteer, personId } = await createChurch();
  const dump = dumpDatabase();
  const lostPerson = buildPerson({ firstName: 'Created after the backup' });
  await pushRows(volunteer, 'create', 'people', [lostPerson]);
  const [leaderDevice, volunteerDevice] = [await startDevice(leader), await startDevice(volunteer)];
  const loginsByDevice = new Map([
    [leaderDevice, leader],
    [volunteerDevice, volunteer],
  ]);
  for (const device of loginsByDevice.keys())
    await addNote(device.workspace, { personId, kind: 'note', text: 'Pending' });
  await addNote(volunteerDevice.workspace, {
    personId: lostPerson.id,
    kind: 'note',
    text: 'Without a person',
  });

  restoreDatabase(dump);
  for (const [device, login] of loginsByDevice) {
    await device.synchronize();
    expect(device.sessionService.store.getState().reason).toBe('expired');
    await signInAndSynchronize(device, login);
  }
  await synchronizeInOrder(leaderDevice, volunteerDevice);

  for (const [device, login] of loginsByDevice) {
    await expectConvergence(device, { ...login, tokens: device.workspace.api.tokens });
    expect(await device.listRows('notes')).toMatchObject([
      { text: 'Pending' },
      { text: 'Pending' },
    ]);
  }
  expect(await volunteerDevice.listOutbox()).toMatchObject([
    { status: 'rejected', fields: { text: 'Without a person' } },
  ]);
});
