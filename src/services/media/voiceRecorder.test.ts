import { buildWav } from '../../../dev/adapters/sampleMedia';
import { deletePerson } from '../../db/repositories/people';
import { addRecordingDraft } from '../../db/repositories/voiceNotes';
import {
  advanceClock,
  anna,
  createMediaDevice,
  getMedia,
  listUploads,
  startRecording,
  synchronizeMedia,
  waitForState,
} from '../../test/media';

let device;
let recorder;
let mediaServer;

beforeEach(async () => {
  ({ device, mediaServer } = await createMediaDevice());
  ({ recorder } = getMedia(device));
});

const waitForPhase = phase => waitForState(recorder.store, state => state.phase === phase);

test('a saved recording is one voice note with its duration and caption', async () => {
  const id = await startRecording(device, anna.id, 20_400);
  recorder.setCaption(' About her new job ');

  await recorder.saveRecording();

  expect(await device.listOutbox()).toMatchObject([
    { op: 'create', fields: { id, durationSec: 20, caption: 'About her new job' } },
  ]);
});

test('a pause does not count toward the duration', async () => {
  await startRecording(device, anna.id, 3_000);
  await recorder.pauseRecording();
  advanceClock(device, 60_000);
  await startRecording(device, anna.id, 4_000);

  await recorder.saveRecording();

  expect(await device.listRows('voiceNotes')).toMatchObject([{ durationSec: 7 }]);
});

test('a recording stops at ten minutes', async () => {
  await startRecording(device, anna.id, 600_080);

  expect(await waitForPhase('stopped')).toMatchObject({
    durationMs: 600_000,
    notice: 'limitReached',
  });
});

test('a double tap on Record starts one recording', async () => {
  await Promise.all([startRecording(device), startRecording(device)]);

  expect(device.adapters.audio.recordings).toHaveLength(1);
});

test('a double tap on Save creates one voice note', async () => {
  await startRecording(device);

  await Promise.all([recorder.saveRecording(), recorder.saveRecording()]);

  expect(await device.listOutbox()).toHaveLength(1);
});

test('a recording that a call interrupts stays paused after the call', async () => {
  await startRecording(device);
  const [recording] = device.adapters.audio.recordings;

  recording.beginInterruption();
  const state = await waitForPhase('paused');
  recording.endInterruption();

  expect(state).toMatchObject({ durationMs: 2_000, notice: 'interrupted' });
  expect(recording.isRunning).toBe(false);
});

test('a recording pauses in the background', async () => {
  await startRecording(device);

  device.adapters.appState.setStatus('background');

  expect(await waitForPhase('paused')).toMatchObject({ notice: 'interrupted' });
});

test('a recording continues behind a system dialog', async () => {
  await startRecording(device);

  device.adapters.appState.setStatus('inactive');

  const state = await waitForState(recorder.store, ({ levels }) => levels.length > 1);
  expect(state.phase).toBe('recording');
});

test('a recorder error keeps what was recorded', async () => {
  await startRecording(device);
  await waitForState(recorder.store, ({ durationMs }) => durationMs > 0);

  device.adapters.audio.recordings[0].fail();
  await waitForPhase('stopped');
  await recorder.saveRecording();

  expect(await device.listRows('voiceNotes')).toMatchObject([{ durationSec: 2 }]);
});

test('a recording that is too short to have content leaves nothing', async () => {
  await startRecording(device, anna.id, 100);

  await recorder.stopRecording();

  expect(recorder.store.getState()).toMatchObject({ phase: 'idle', notice: 'tooShort' });
  expect(await listUploads(device)).toEqual([]);
});

test('a discarded recording leaves nothing', async () => {
  await startRecording(device);

  await recorder.discardRecording();

  expect(await listUploads(device)).toEqual([]);
  expect(device.adapters.files.listPaths()).toEqual([]);
});

test('a draft is neither uploaded nor deleted by a sync', async () => {
  await startRecording(device);
  await recorder.stopRecording();

  await synchronizeMedia(device);

  expect(mediaServer.uploadIds).toEqual([]);
  expect(device.adapters.files.listPaths()).toHaveLength(1);
});

test('the duration is stored while recording, in case the app is killed', async () => {
  await startRecording(device, anna.id, 6_000);

  await waitForState(recorder.store, ({ levels }) => levels.length > 1);

  expect(await listUploads(device)).toMatchObject([{ draft: { durationMs: 6_000 } }]);
});

test('a recording that is open when the app closes is saved at the next launch', async () => {
  await startRecording(device);
  recorder.setCaption('Unfinished');

  await device.restart();
  await synchronizeMedia(device);

  expect(await device.listRows('voiceNotes')).toMatchObject([
    { durationSec: 2, caption: 'Unfinished' },
  ]);
});

test('the file of a killed app is recovered from the system recorder’s directory', async () => {
  const { id, fileName } = await addRecordingDraft(device.workspace, anna.id, 'Audio/take.wav');
  await device.adapters.files.writeFile('Audio/take.wav', buildWav(3_000));

  await device.restart();
  await synchronizeMedia(device);

  expect(await device.listRows('voiceNotes')).toMatchObject([{ id }]);
  expect(device.adapters.files.listPaths()).toEqual([getMedia(device).storage.getPath(fileName)]);
});

test('a draft without a file is dropped at launch', async () => {
  await addRecordingDraft(device.workspace, anna.id, 'Audio/take.wav');

  await device.restart();
  await synchronizeMedia(device);

  expect(await listUploads(device)).toEqual([]);
});

test('a recording is kept under the name of a person who was removed meanwhile', async () => {
  await startRecording(device);
  await deletePerson(device.workspace, anna.id);

  await recorder.saveRecording();

  expect(await listUploads(device)).toMatchObject([{ subject: 'Anna', draft: null }]);
});

describe('on a full disk', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
  afterEach(() => jest.restoreAllMocks());

  test('a recording does not start, and the microphone is released', async () => {
    device.adapters.sqlite.isDiskFull = true;

    await expect(startRecording(device)).rejects.toThrow('disk is full');

    expect(device.adapters.audio.recordings).toMatchObject([{ isReleased: true }]);
  });

  test('a failed save can be repeated', async () => {
    await startRecording(device);
    device.adapters.sqlite.isDiskFull = true;
    await expect(recorder.saveRecording()).rejects.toThrow('disk is full');

    device.adapters.sqlite.isDiskFull = false;
    await recorder.saveRecording();

    expect(await device.listRows('voiceNotes')).toMatchObject([{ durationSec: 2 }]);
  });

  test('a recording whose screen was left can be saved from the queue', async () => {
    const id = await startRecording(device);
    device.adapters.sqlite.isDiskFull = true;
    await expect(recorder.closeRecording()).rejects.toThrow('disk is full');

    device.adapters.sqlite.isDiskFull = false;
    await getMedia(device).uploads.retryUpload((await listUploads(device))[0]);

    expect(await device.listRows('voiceNotes')).toMatchObject([{ id }]);
  });
});
