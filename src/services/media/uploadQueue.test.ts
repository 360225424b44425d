import { syncSummaryQuery } from '../../db/queries/sync';
import { updateMediaFile } from '../../db/repositories/mediaFiles';
import { addNote } from '../../db/repositories/notes';
import { retractVoiceNote } from '../../db/repositories/voiceNotes';
import { FAKE_TOKENS } from '../../test/FakeBackend';
import {
  advanceClock,
  anna,
  createMediaDevice,
  getMedia,
  listUploads,
  recordVoiceNote,
  synchronizeMedia,
} from '../../test/media';

const MINUTE_MS = 60_000;

let device;
let backend;
let mediaServer;
let voiceNoteId;

beforeEach(async () => {
  ({ device, backend, mediaServer } = await createMediaDevice());
  voiceNoteId = await recordVoiceNote(device);
});

const getUpload = async () => (await listUploads(device))[0];

/** Starts the upload, and returns the function that lets it succeed. */
async function startSlowUpload() {
  const heldUpload = mediaServer.holdNextUpload();
  await device.synchronize();
  return heldUpload;
}

test('an upload ends with its key on the voice note', async () => {
  await synchronizeMedia(device);

  expect(backend.listRows('voiceNotes')).toMatchObject([{ mediaKey: `voice_${voiceNoteId}` }]);
  expect(await listUploads(device)).toEqual([]);
});

test('a file waits until its row has been pushed', async () => {
  await getMedia(device).uploads.uploadDueFiles();

  expect(mediaServer.uploadIds).toEqual([]);
});

test('a voice note and its file count as one pending change', async () => {
  const summary = await device.workspace.database.runQuery(syncSummaryQuery, undefined);

  expect(summary.pendingCount).toBe(1);
});

test.each([
  [500, { pendingCount: 1, rejectedCount: 0 }],
  [413, { pendingCount: 0, rejectedCount: 1 }],
])('an upload that fails with status %d counts as %j', async (status, expected) => {
  mediaServer.failUploads(status, 'upload_failed');

  await synchronizeMedia(device);

  expect(await device.workspace.database.runQuery(syncSummaryQuery)).toMatchObject(expected);
});

test('a slow upload does not hold up other changes', async () => {
  await startSlowUpload();

  await addNote(device.workspace, { personId: anna.id, kind: 'note', text: 'Hello' });
  await device.synchronize();

  expect(backend.listRows('notes')).toHaveLength(1);
  expect(await getUpload()).toMatchObject({ uploadState: 'uploading' });
});

test('retries follow after 1, 5 and 30 minutes, then hourly', async () => {
  mediaServer.failUploads(500, 'internal_error');
  const delaysMs = [];

  for (let attempt = 0; attempt < 5; attempt += 1) {
    await synchronizeMedia(device);
    delaysMs.push(Date.parse((await getUpload()).nextAttemptAt) - device.adapters.clock.now());
    advanceClock(device, delaysMs.at(-1));
  }

  expect(delaysMs.map(delayMs => delayMs / MINUTE_MS)).toEqual([1, 5, 30, 60, 60]);
  expect(mediaServer.uploadIds).toHaveLength(5);
});

test('a retry starts when it is due, without a sync cycle', async () => {
  mediaServer.failUploads(500, 'internal_error');
  await synchronizeMedia(device);
  advanceClock(device, MINUTE_MS - 1);
  await getMedia(device).uploads.uploadDueFiles();

  advanceClock(device, 1);
  await mediaServer.holdNextUpload();

  expect(mediaServer.uploadIds).toHaveLength(2);
});

test('an expired access token is refreshed within the attempt', async () => {
  backend.setResponse('POST /auth/refresh', 200, FAKE_TOKENS);
  mediaServer.answerUpload = async () => {
    mediaServer.acceptUploads();
    return Response.json({ code: 'invalid_token' }, { status: 401 });
  };

  await synchronizeMedia(device);

  expect(await listUploads(device)).toEqual([]);
});

test('the schedule survives a restart', async () => {
  mediaServer.failUploads(500, 'internal_error');
  await synchronizeMedia(device);

  await device.restart();
  advanceClock(device, MINUTE_MS - 1);
  await synchronizeMedia(device);

  expect(mediaServer.uploadIds).toHaveLength(1);
});

test.each([
  [413, 'too_large', 'too_large'],
  [413, undefined, 'too_large'],
  [403, 'forbidden', 'forbidden'],
  [404, 'not_found', 'not_found'],
  [422, 'unsupported_file', 'unsupported_file'],
])('status %d with code %s fails at once, and keeps the file', async (status, code, errorCode) => {
  mediaServer.failUploads(status, code);

  await synchronizeMedia(device);

  expect(await getUpload()).toMatchObject({
    uploadState: 'failed',
    nextAttemptAt: null,
    errorCode,
  });
  expect(device.adapters.files.listPaths()).toHaveLength(1);
});

test.each([
  [429, 'rate_limited'],
  [502, undefined],
  [200, undefined],
])('status %d with code %s and no key is retried', async (status, code) => {
  mediaServer.failUploads(status, code);
  await synchronizeMedia(device);

  mediaServer.acceptUploads();
  advanceClock(device, MINUTE_MS);
  await synchronizeMedia(device);

  expect(mediaServer.uploadIds).toEqual([voiceNoteId, voiceNoteId]);
  expect(await listUploads(device)).toEqual([]);
});

test('losing the connection does not count as an attempt', async () => {
  mediaServer.answerUpload = async () => {
    device.adapters.network.setAirplaneMode(true);
    throw new Error('fetch failed');
  };

  await synchronizeMedia(device);

  expect(await getUpload()).toMatchObject({ uploadState: 'local', attemptCount: 0 });
});

test('an upload that a killed app left running is reset at launch', async () => {
  await device.workspace.database.write(db =>
    updateMediaFile(db, voiceNoteId, { uploadState: 'uploading' }),
  );

  await device.restart();
  await getMedia(device).uploads.uploadDueFiles();

  expect(await getUpload()).toMatchObject({ uploadState: 'local' });
});

test('closing the app aborts an upload, which is repeated with the same id', async () => {
  await startSlowUpload();

  await device.restart();
  await synchronizeMedia(device);

  expect(mediaServer.uploadIds).toEqual([voiceNoteId, voiceNoteId]);
});

test('a failed upload does not hold up the next one', async () => {
  device.adapters.files.deleteFile(device.adapters.files.listPaths()[0]);
  const secondId = await recordVoiceNote(device);

  await synchronizeMedia(device);

  expect(await listUploads(device)).toMatchObject([{ id: voiceNoteId, errorCode: 'missing_file' }]);
  expect(mediaServer.uploadIds).toEqual([secondId]);
});

test('a voice note that is retracted during its upload gets no key', async () => {
  const finishUpload = await startSlowUpload();

  await retractVoiceNote(device.workspace, voiceNoteId);
  finishUpload();
  await synchronizeMedia(device);

  expect(backend.listRows('voiceNotes')).toMatchObject([{ mediaKey: null }]);
});

test('discarding a failed upload retracts its voice note', async () => {
  mediaServer.failUploads(413);
  await synchronizeMedia(device);

  await getMedia(device).uploads.discardUpload(voiceNoteId);
  await device.synchronize();

  expect(backend.listRows('voiceNotes')).toMatchObject([{ retractedAt: expect.any(String) }]);
  expect(device.adapters.files.listPaths()).toEqual([]);
});

test('an uploaded file stays in the queue if its key is rejected', async () => {
  await device.synchronize();
  await getMedia(device).uploads.uploadDueFiles();

  await device.workspace.deactivateMembership();

  expect(await getUpload()).toMatchObject({ uploadState: 'uploaded', subject: 'Anna' });
  expect(device.adapters.files.listPaths()).toHaveLength(1);
});

describe('when the voice note was rejected', () => {
  beforeEach(() => device.workspace.deactivateMembership());

  test.each([
    ['file', upload => getMedia(device).uploads.retryUpload(upload)],
    ['action', upload => device.workspace.sync.retryActions([upload.actionId])],
  ])('retrying the %s sends both the row and the file', async (_, retry) => {
    await retry(await getUpload());
    await synchronizeMedia(device);

    expect(backend.listRows('voiceNotes')).toMatchObject([{ mediaKey: `voice_${voiceNoteId}` }]);
  });

  test.each([
    ['file', upload => getMedia(device).uploads.discardUpload(upload.id)],
    ['action', upload => device.workspace.sync.discardAction(upload.actionId)],
  ])('discarding the %s leaves nothing that blocks sign-out', async (_, discard) => {
    await discard(await getUpload());

    expect(await device.sessionService.signOut()).toBe('signedOut');
    expect(device.adapters.files.listPaths()).toEqual([]);
  });
});
