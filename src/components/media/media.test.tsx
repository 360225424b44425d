import { screen, waitFor } from '@testing-library/react-native';
import { hrefs } from '../../navigation/hrefs';
import { buildVoiceNote } from '../../test/factories';
import { rejectMutations } from '../../test/interceptors';
import {
  anna,
  createMediaDevice,
  getMedia,
  recordVoiceNote,
  startRecording,
  synchronizeMedia,
} from '../../test/media';
import { pressControl, renderDevice } from '../../test/renderApp';

let device;
let backend;
let mediaServer;

beforeEach(async () => {
  ({ device, backend, mediaServer } = await createMediaDevice({ syncsAutomatically: true }));
});

async function pullRow(table, row) {
  backend.writeRows(table, [row]);
  await device.synchronize();
}

const waitForPhotoKey = photoKey =>
  waitFor(() => expect(backend.listRows('people')).toMatchObject([{ photoKey }]));

test('a photo from the camera reaches the server', async () => {
  await renderDevice(device, hrefs.personEdit(anna.id));

  await pressControl('Take a photo');
  await pressControl('Take the photo');

  await waitForPhotoKey(expect.any(String));
});

test('a refused camera still offers the library', async () => {
  device.adapters.permissions.setPromptResult('camera', 'blocked');
  await renderDevice(device, hrefs.personEdit(anna.id));
  await pressControl('Take a photo');
  await screen.findByText(/can’t use the camera/);

  await pressControl('Choose a photo');

  await waitForPhotoKey(expect.any(String));
});

test('a photo is removed after a confirmation', async () => {
  await pullRow('people', { id: anna.id, photoKey: 'photo_1' });
  await renderDevice(device, hrefs.personEdit(anna.id));

  await pressControl('Remove photo');
  await pressControl('Remove');

  await waitForPhotoKey(null);
});

test('a photo that is first shown offline is downloaded on reconnection', async () => {
  await pullRow('people', { id: anna.id, photoKey: 'photo_1' });
  device.adapters.network.setAirplaneMode(true);
  await renderDevice(device, hrefs.people);
  await screen.findByText('Anna');

  device.adapters.network.setAirplaneMode(false);

  await waitFor(() => expect(mediaServer.downloadedKeys).toEqual(['photo_1']));
});

test('a teammate’s voice note cannot be played before its upload', async () => {
  await pullRow('voiceNotes', buildVoiceNote({ personId: anna.id }));

  await renderDevice(device, hrefs.person(anna.id));

  await screen.findByText('Still on the phone that recorded it');
  expect(screen.getByRole('button', { name: 'Play voice note' })).toBeDisabled();
});

test('a first playback offline says that it needs a connection', async () => {
  await pullRow('voiceNotes', buildVoiceNote({ personId: anna.id, mediaKey: 'voice_1' }));
  device.adapters.network.setAirplaneMode(true);
  await renderDevice(device, hrefs.person(anna.id));

  await pressControl('Play voice note');

  expect(await screen.findByText(/need a connection/)).toBeVisible();
});

test('a rejected voice note is one card, with its caption', async () => {
  device.adapters.network.interceptor = rejectMutations(404, 'not_found');
  const { recorder } = getMedia(device);
  await startRecording(device);
  recorder.setCaption('About her move');
  await recorder.saveRecording();
  await device.synchronize();

  await renderDevice(device, hrefs.sync);

  expect(await screen.findByText('About her move')).toBeVisible();
  await screen.findByRole('button', { name: 'Discard, Voice note, Anna' });
  expect(screen.getAllByText('Anna')).toHaveLength(1);
});

describe('a failed upload', () => {
  beforeEach(async () => {
    mediaServer.failUploads(413, 'too_large');
    await recordVoiceNote(device);
    await synchronizeMedia(device);
    mediaServer.acceptUploads();
  });

  test('is retried by a tap on the timeline', async () => {
    await renderDevice(device, hrefs.person(anna.id));

    await pressControl('Upload failed, tap to retry');

    expect(await screen.findByText('Uploaded')).toBeVisible();
  });

  test('stays on the Sync screen with its reason when its person is gone', async () => {
    await pullRow('people', { id: anna.id, deleted: true });

    await renderDevice(device, hrefs.sync);

    expect(await screen.findByText('Anna')).toBeVisible();
    expect(screen.getByText('The file is too large.')).toBeVisible();
  });

  test('can be shared', async () => {
    await renderDevice(device, hrefs.sync);

    await pressControl('Share, Voice note, Anna');

    expect(device.adapters.files.sharedPaths).toHaveLength(1);
  });

  test('can be discarded after the membership has ended', async () => {
    await device.workspace.deactivateMembership();
    await renderDevice(device);

    await pressControl('Discard, Voice note, Anna');
    await pressControl('Discard');

    await waitFor(() => expect(device.adapters.files.listPaths()).toEqual([]));
  });
});
