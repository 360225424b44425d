import { readdirSync } from 'node:fs';
import path from 'node:path';
import { getTestServer, sendRequest, startServerWorker } from '../dev/testServer';
import { addNote } from '../src/db/repositories/notes';
import { capturePerson } from '../src/db/repositories/people';
import { getMedia, listUploads, recordVoiceNote, synchronizeMedia } from '../src/test/media';
import { createChurch } from './support/churches';
import { startDevice } from './support/devices';
import { fetchServerView } from './support/views';

const KILL_POINTS = [
  ['before', false],
  ['after', true],
];

let worker;
beforeEach(async () => {
  worker = await startServerWorker();
});
afterEach(() => worker.stop());

/** Sends the requests of `operation` to a server process that SIGKILL ends at `killPoint`. */
async function runUntilKilled(device, killPoint, operation) {
  await fetch(`${worker.url}/dev/kill`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(killPoint),
  });
  device.adapters.network.interceptor = request =>
    fetch(new Request(request.url.replace(getTestServer().url, worker.url), request));
  await operation();
  device.adapters.network.interceptor = null;
  await worker.stop();
  expect(await worker.exitSignal).toBe('SIGKILL');
}

test.each(KILL_POINTS)(
  'a server killed in mid-push, %s its commit, loses and duplicates nothing',
  async (_name, afterCommit) => {
    const { volunteer } = await createChurch();
    const device = await startDevice(volunteer);
    const personId = await capturePerson(device.workspace, { firstName: 'Tom' });
    await addNote(device.workspace, { personId, kind: 'note', text: 'New in town' });

    await runUntilKilled(device, { tableName: 'notes', afterCommit }, () => device.synchronize());
    expect((await fetchServerView(volunteer)).notes).toHaveLength(afterCommit ? 1 : 0);
    await device.synchronize();

    expect((await fetchServerView(volunteer)).notes).toMatchObject([
      { personId, text: 'New in town' },
    ]);
    expect(await device.listOutbox()).toEqual([]);
  },
);

test.each(KILL_POINTS)(
  'a server killed in mid-upload, %s its first commit, loses and duplicates nothing',
  async (_name, afterCommit) => {
    const { volunteer, personId } = await createChurch();
    const device = await startDevice(volunteer);
    const { storage } = getMedia(device);
    await recordVoiceNote(device, personId);

    await runUntilKilled(device, { tableName: 'media_files', afterCommit }, () =>
      synchronizeMedia(device),
    );
    await synchronizeMedia(device);

    const [voiceNote] = (await fetchServerView(volunteer)).voiceNotes;
    const response = await sendRequest(volunteer, 'GET', `/media/${voiceNote.mediaKey}`);
    const recording = await fetch(await storage.loadFile({ ...voiceNote, kind: 'voice' }));
    expect(Buffer.compare(await response.bytes(), await recording.bytes())).toBe(0);
    expect(readdirSync(path.join(getTestServer().mediaDirectory, volunteer.churchId))).toHaveLength(
      1,
    );
    expect(await listUploads(device)).toEqual([]);
  },
);
