import { retractVoiceNote } from '../../db/repositories/voiceNotes';
import { deleteAllRows } from '../../db/rows';
import { addDaysToNow, MEMBER_ID } from '../../test/factories';
import {
  anna,
  createMediaDevice,
  getMedia,
  recordVoiceNote,
  synchronizeMedia,
} from '../../test/media';

let device;
let backend;
let mediaServer;
let files;

beforeEach(async () => {
  ({ device, backend, mediaServer } = await createMediaDevice());
  ({ files } = device.adapters);
});

const removeAnna = () => backend.writeRows('people', [{ id: anna.id, deleted: true }]);

describe('with an uploaded photo and voice note', () => {
  beforeEach(async () => {
    await getMedia(device).photos.pickPhoto(anna.id);
    await recordVoiceNote(device);
    await synchronizeMedia(device);
  });

  test('the files of a removed person are deleted', async () => {
    removeAnna();

    await synchronizeMedia(device);

    expect(files.listPaths()).toEqual([]);
  });

  test('a replaced photo is deleted', async () => {
    backend.writeRows('people', [{ id: anna.id, photoKey: 'photo_2' }]);

    await synchronizeMedia(device);

    expect(files.listPaths()).toEqual([expect.stringMatching(/\.wav$/)]);
  });

  test('an incomplete pull deletes nothing', async () => {
    await device.workspace.database.write(deleteAllRows);
    device.adapters.network.setAirplaneMode(true);

    await synchronizeMedia(device);

    expect(files.listPaths()).toHaveLength(2);
  });

  test('a pull without changes does not list the media directory', async () => {
    const listFileNames = jest.spyOn(files, 'listFileNames');

    await synchronizeMedia(device);

    expect(listFileNames).not.toHaveBeenCalled();
  });

  test('sign-out leaves only another member’s files, and no cached image', async () => {
    await files.writeFile('media/other-member/1.wav', new Uint8Array(1));

    await device.sessionService.signOut();

    expect(files.listPaths()).toEqual(['media/other-member/1.wav']);
    expect(device.adapters.images.memoryCacheClearCount).toBe(1);
  });
});

describe('with a voice note that is not uploaded', () => {
  let id;

  beforeEach(async () => {
    mediaServer.failUploads(500, 'internal_error');
    id = await recordVoiceNote(device);
    await synchronizeMedia(device);
  });

  test('the file outlives its person', async () => {
    removeAnna();

    await synchronizeMedia(device);

    expect(files.listPaths()).toHaveLength(1);
  });

  test('the file outlives the membership', async () => {
    await device.workspace.deactivateMembership();

    expect(files.listPaths()).toHaveLength(1);
  });

  test('the file blocks sign-out', async () => {
    expect(await device.sessionService.signOut()).toBe('blocked');
  });

  test('retracting it deletes the file, also offline', async () => {
    device.adapters.network.setAirplaneMode(true);

    await retractVoiceNote(device.workspace, id);
    await synchronizeMedia(device);

    expect(files.listPaths()).toEqual([]);
  });

  test.each([
    ['its author', 0, MEMBER_ID],
    ['another member', 1, 'other-member'],
  ])('a pulled retraction by %s leaves %d file', async (_, expectedCount, retractedBy) => {
    backend.writeRows('voiceNotes', [{ id, retractedBy, retractedAt: addDaysToNow(0) }]);

    await synchronizeMedia(device);

    expect(files.listPaths()).toHaveLength(expectedCount);
  });
});
