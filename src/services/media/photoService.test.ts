import { capturePerson } from '../../db/repositories/people';
import { removePhoto } from '../../db/repositories/photos';
import { anna, createMediaDevice, getMedia, synchronizeMedia } from '../../test/media';

let device;
let backend;
let mediaServer;
let photos;

beforeEach(async () => {
  ({ device, backend, mediaServer } = await createMediaDevice());
  ({ photos } = getMedia(device));
});

test('a photo is limited to 1024 px, and compressed until it is under 500 KB', async () => {
  const { files, images } = device.adapters;
  images.fullQualitySize = 1_000_000;

  await photos.pickPhoto(anna.id);

  expect(images.compressions.at(-1)).toEqual({ maxDimension: 1024, quality: 0.4 });
  expect(files.listPaths().map(files.findSize)).toEqual([400_000]);
});

test('the full-size copy of a photo is deleted', async () => {
  await photos.pickPhoto(anna.id);

  expect(device.adapters.images.temporaryImages.size).toBe(0);
});

test('cancelling the photo library saves nothing', async () => {
  device.adapters.images.pickerBehavior = 'cancels';

  expect(await photos.pickPhoto(anna.id)).toBe(false);
  expect(device.adapters.files.listPaths()).toEqual([]);
});

test('a photo that was picked while Android destroyed the app is saved at launch', async () => {
  device.adapters.images.pickerBehavior = 'destroysApp';
  void photos.pickPhoto(anna.id);
  await device.synchronize();
  const heldUpload = mediaServer.holdNextUpload();

  await device.restart();
  const finishUpload = await heldUpload;
  finishUpload();
  await synchronizeMedia(device);

  expect(backend.listRows('people')).toMatchObject([{ photoKey: expect.any(String) }]);
});

test('a photo that was picked while Android destroyed only the activity is saved on return', async () => {
  const { appState, images } = device.adapters;
  images.pickerBehavior = 'destroysApp';
  void photos.pickPhoto(anna.id);
  await device.synchronize();
  appState.setStatus('background');
  const heldUpload = mediaServer.holdNextUpload();

  appState.setStatus('active');
  const finishUpload = await heldUpload;
  finishUpload();
  await synchronizeMedia(device);

  expect(backend.listRows('people')).toMatchObject([{ photoKey: expect.any(String) }]);
});

test('the photo of a new person waits until the person has been pushed', async () => {
  await photos.pickPhoto(await capturePerson(device.workspace, { firstName: 'Boris' }));

  await getMedia(device).uploads.uploadDueFiles();

  expect(mediaServer.uploadIds).toEqual([]);
});

test('a photo that is replaced during its upload never becomes the person’s', async () => {
  const heldUpload = mediaServer.holdNextUpload();
  await photos.pickPhoto(anna.id);
  const finishUpload = await heldUpload;

  await photos.pickPhoto(anna.id);
  finishUpload();
  await getMedia(device).uploads.uploadDueFiles();

  const photoKey = `photo_${mediaServer.uploadIds[1]}`;
  expect(await device.listOutbox()).toMatchObject([{ fields: { photoKey } }]);
});

test('a photo that is removed before its upload is never sent', async () => {
  device.adapters.network.setAirplaneMode(true);
  await photos.pickPhoto(anna.id);
  await getMedia(device).uploads.uploadDueFiles();

  await removePhoto(device.workspace, anna.id);
  device.adapters.network.setAirplaneMode(false);
  await synchronizeMedia(device);

  expect(mediaServer.uploadIds).toEqual([]);
  expect(device.adapters.files.listPaths()).toEqual([]);
});

test('the member’s own photo is not downloaded', async () => {
  await photos.pickPhoto(anna.id);
  await synchronizeMedia(device);

  await photos.loadPhoto(anna.id, backend.listRows('people')[0].photoKey);

  expect(mediaServer.downloadedKeys).toEqual([]);
});

test('a photo that is no longer on screen is not downloaded', async () => {
  const load = photos.loadPhoto(anna.id, 'photo_1', AbortSignal.abort());

  await expect(load).rejects.toThrow('cancelled');
  expect(mediaServer.downloadedKeys).toEqual([]);
});
