import { buildVoiceNote } from '../../test/factories';
import { advanceClock, anna, createMediaDevice, getMedia, waitForState } from '../../test/media';
import { NetworkError } from '../api/errors';

const firstNote = buildVoiceNote({ personId: anna.id, mediaKey: 'voice_1' });
const secondNote = buildVoiceNote({ personId: anna.id, mediaKey: 'voice_2' });

let device;
let mediaServer;
let player;

beforeEach(async () => {
  ({ device, mediaServer } = await createMediaDevice({
    rows: { voiceNotes: [firstNote, secondNote] },
  }));
  ({ player } = getMedia(device));
});

const waitForPhase = phase => waitForState(player.store, state => state.phase === phase);

async function playUntilAudible(voiceNote) {
  await player.playVoiceNote(voiceNote);
  return waitForPhase('playing');
}

test('a voice note is downloaded only for its first playback', async () => {
  await playUntilAudible(firstNote);
  advanceClock(device, 20_000);
  await waitForPhase('idle');

  await playUntilAudible(firstNote);

  expect(mediaServer.downloadedKeys).toEqual(['voice_1']);
});

test('a file that has disappeared is downloaded again', async () => {
  await getMedia(device).storage.loadFile({ ...firstNote, kind: 'voice' });
  device.adapters.files.deleteFile(device.adapters.files.listPaths()[0]);

  await playUntilAudible(firstNote);

  expect(mediaServer.downloadedKeys).toEqual(['voice_1', 'voice_1']);
});

test('playback resumes where it was paused', async () => {
  await playUntilAudible(firstNote);
  advanceClock(device, 5_000);
  await waitForState(player.store, ({ positionMs }) => positionMs > 0);
  player.pauseVoiceNote(firstNote.id);
  advanceClock(device, 60_000);

  expect(await playUntilAudible(firstNote)).toMatchObject({ positionMs: 5_000 });
});

test('playing a voice note ends the previous one', async () => {
  await playUntilAudible(firstNote);

  await playUntilAudible(secondNote);

  expect(device.adapters.audio.sounds.map(sound => sound.isReleased)).toEqual([true, false]);
});

test('a download that ends after another voice note was chosen does not play', async () => {
  await Promise.all([player.playVoiceNote(firstNote), player.playVoiceNote(secondNote)]);

  expect(await waitForPhase('playing')).toMatchObject({ voiceNoteId: secondNote.id });
  expect(device.adapters.audio.sounds).toHaveLength(1);
});

test('playback pauses in the background', async () => {
  await playUntilAudible(firstNote);

  device.adapters.appState.setStatus('background');

  expect(device.adapters.audio.sounds[0].isRunning).toBe(false);
});

test('a captive portal’s page is not kept as the recording', async () => {
  device.adapters.network.interceptor = async () =>
    new Response('<html>', { headers: { 'Content-Type': 'text/html' } });

  await player.playVoiceNote(firstNote);

  expect(player.store.getState().error).toBeInstanceOf(NetworkError);
  expect(device.adapters.files.listPaths()).toEqual([]);
});
