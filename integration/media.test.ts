import { readdirSync } from 'node:fs';
import path from 'node:path';
import { createLogin, getTestServer, pushRows } from '../dev/testServer';
import { commitAction } from '../src/db/action';
import { capturePerson } from '../src/db/repositories/people';
import { removePhoto } from '../src/db/repositories/photos';
import { addTask } from '../src/db/repositories/tasks';
import { retractVoiceNote } from '../src/db/repositories/voiceNotes';
import { findFailureCode } from '../src/services/media/uploadSchedule';
import { buildClassification } from '../src/test/factories';
import {
  getMedia,
  listUploads,
  recordVoiceNote,
  startRecording,
  synchronizeMedia,
} from '../src/test/media';
import { assignPerson, createChurch, createSteps, erasePerson } from './support/churches';
import { startDevice } from './support/devices';

/** Returns the content of the device's only voice note, as a data URI. */
async function loadVoiceFile(device) {
  const [voiceNote] = await device.listRows('voiceNotes');
  return getMedia(device).storage.loadFile({ ...voiceNote, kind: 'voice' });
}

async function loadPhotoFile(device) {
  const [person] = await device.listRows('people');
  return getMedia(device).photos.loadPhoto(person.id, person.photoKey);
}

test('a home group, person, enrollment, task and voice note made offline all arrive, linked', async () => {
  const leader = await createLogin('leader');
  const [step] = await createSteps(leader);
  const device = await startDevice(leader);
  device.adapters.network.setAirplaneMode(true);
  const homeGroup = buildClassification();
  await commitAction(device.workspace, action => action.createRow('homeGroups', homeGroup));
  const values = { firstName: 'Anna', homeGroupId: homeGroup.id };
  const personId = await capturePerson(device.workspace, values, step);
  await addTask(device.workspace, { title: 'Call back', personId });
  await recordVoiceNote(device, personId);

  await device.restart();
  device.adapters.network.setAirplaneMode(false);
  await synchronizeMedia(device);

  const secondDevice = await startDevice(leader);
  expect(await secondDevice.listRows('homeGroups')).toEqual([homeGroup]);
  expect(await secondDevice.listRows('people')).toMatchObject([{ id: personId, ...values }]);
  expect(await secondDevice.listRows('enrollments')).toMatchObject([{ personId, stepId: step.id }]);
  expect(await secondDevice.listRows('tasks')).toMatchObject([{ personId }]);
  expect(await secondDevice.listRows('voiceNotes')).toMatchObject([{ personId }]);
  expect(await loadVoiceFile(secondDevice)).toBe(await loadVoiceFile(device));
});

describe('with a volunteer’s and a leader’s device', () => {
  let leader;
  let personId;
  let volunteerDevice;
  let leaderDevice;

  beforeEach(async () => {
    const church = await createChurch();
    ({ leader, personId } = church);
    volunteerDevice = await startDevice(church.volunteer);
    leaderDevice = await startDevice(leader);
  });

  async function synchronizeBoth() {
    await synchronizeMedia(volunteerDevice);
    await synchronizeMedia(leaderDevice);
  }

  const listAllPaths = () =>
    [volunteerDevice, leaderDevice].flatMap(device => device.adapters.files.listPaths());

  test.each([
    ['voice note', recordVoiceNote, loadVoiceFile],
    ['photo', (device, id) => getMedia(device).photos.pickPhoto(id), loadPhotoFile],
  ])('a second device downloads a %s and keeps it offline', async (_, addFile, loadFile) => {
    await addFile(volunteerDevice, personId);
    await synchronizeBoth();

    await loadFile(leaderDevice);
    leaderDevice.adapters.network.setAirplaneMode(true);
    await leaderDevice.restart();

    expect(await loadFile(leaderDevice)).toBe(await loadFile(volunteerDevice));
  });

  test('a late entry arrives with its file, which then leaves the former assignee', async () => {
    await recordVoiceNote(volunteerDevice, personId);
    const recordedFile = await loadVoiceFile(volunteerDevice);
    await assignPerson(leader, personId, leader);

    await synchronizeBoth();

    expect(await loadVoiceFile(leaderDevice)).toBe(recordedFile);
    expect(await volunteerDevice.listOutbox()).toEqual([]);
    expect(volunteerDevice.adapters.files.listPaths()).toEqual([]);
  });

  test.each([
    ['saved', device => getMedia(device).recorder.saveRecording()],
    [
      'recovered',
      async device => {
        await device.restart();
        await getMedia(device).uploads.uploadDueFiles();
      },
    ],
  ])(
    'a recording that is %s after a reassignment arrives as a late entry',
    async (_, saveDraft) => {
      await startRecording(volunteerDevice, personId);
      await assignPerson(leader, personId, leader);
      await volunteerDevice.synchronize();

      await saveDraft(volunteerDevice);
      await synchronizeBoth();

      expect(await leaderDevice.listRows('voiceNotes')).toMatchObject([
        { mediaKey: expect.any(String) },
      ]);
    },
  );

  test('a recording about a person who was deleted meanwhile stays with its author', async () => {
    await recordVoiceNote(volunteerDevice, personId);
    await pushRows(leader, 'delete', 'people', [{ id: personId }]);

    await synchronizeBoth();

    expect((await listUploads(volunteerDevice)).map(findFailureCode)).toEqual(['not_found']);
    expect(listAllPaths()).toHaveLength(1);
  });

  test('an upload whose response is lost is stored once', async () => {
    const { network } = volunteerDevice.adapters;
    network.interceptor = async (request, forward) => {
      const response = await forward();
      if (request.url.endsWith('/media')) throw new Error('fetch failed');
      return response;
    };
    await recordVoiceNote(volunteerDevice, personId);
    await synchronizeMedia(volunteerDevice);

    network.interceptor = null;
    await getMedia(volunteerDevice).uploads.retryUpload((await listUploads(volunteerDevice))[0]);
    await synchronizeBoth();

    expect(await loadVoiceFile(leaderDevice)).toBe(await loadVoiceFile(volunteerDevice));
    expect(readdirSync(path.join(getTestServer().mediaDirectory, leader.churchId))).toHaveLength(1);
  });

  test('a retraction removes the file from every device', async () => {
    const id = await recordVoiceNote(volunteerDevice, personId);
    await synchronizeBoth();
    await loadVoiceFile(leaderDevice);

    await retractVoiceNote(volunteerDevice.workspace, id);
    await synchronizeBoth();

    expect(listAllPaths()).toEqual([]);
  });

  test('an erasure removes the files from every device, uploaded or not', async () => {
    await getMedia(volunteerDevice).photos.pickPhoto(personId);
    await recordVoiceNote(volunteerDevice, personId);
    await synchronizeBoth();
    await Promise.all([loadPhotoFile(leaderDevice), loadVoiceFile(leaderDevice)]);
    await recordVoiceNote(volunteerDevice, personId);

    await erasePerson(leader, personId);
    await synchronizeBoth();

    expect(listAllPaths()).toEqual([]);
  });

  test('a removed photo leaves every device', async () => {
    await getMedia(volunteerDevice).photos.pickPhoto(personId);
    await synchronizeBoth();
    await loadPhotoFile(leaderDevice);

    await removePhoto(volunteerDevice.workspace, personId);
    await synchronizeBoth();

    expect(listAllPaths()).toEqual([]);
  });

  test('an older photo that uploads later does not replace a newer one', async () => {
    volunteerDevice.adapters.network.setAirplaneMode(true);
    await getMedia(volunteerDevice).photos.pickPhoto(personId);
    await leaderDevice.synchronize();
    await getMedia(leaderDevice).photos.pickPhoto(personId);
    await synchronizeMedia(leaderDevice);
    const [{ photoKey }] = await leaderDevice.listRows('people');

    volunteerDevice.adapters.network.setAirplaneMode(false);
    await synchronizeBoth();

    expect(await listUploads(volunteerDevice)).toEqual([]);
    expect(await volunteerDevice.listRows('people')).toMatchObject([{ photoKey }]);
  });
});
