import { pushRows } from '../dev/testServer';
import { commitAction } from '../src/db/action';
import { enrollPeople, moveEnrollment } from '../src/db/repositories/enrollments';
import { addNote, retractNote } from '../src/db/repositories/notes';
import { updatePerson } from '../src/db/repositories/people';
import { addDaysToNow, buildEnrollment, buildNote } from '../src/test/factories';
import {
  loseResponse,
  PULL_PATH,
  PUSH_PATH,
  runBeforeResponse,
  synchronizeWith,
} from '../src/test/interceptors';
import { createChurch, createSteps } from './support/churches';
import { startDevice, synchronizeInOrder, waitUntilWritesArePast } from './support/devices';

test('rule 2, idempotency: a push that is repeated after a lost response applies once', async () => {
  const { volunteer, personId } = await createChurch();
  const device = await startDevice(volunteer);
  await addNote(device.workspace, { personId, kind: 'note', text: 'Met at the door' });

  await synchronizeWith(device, loseResponse(PUSH_PATH));
  await device.synchronize();

  expect(await device.listRows('notes')).toHaveLength(1);
  expect(await device.listOutbox()).toEqual([]);
});

test('rule 3, last writer wins: each field keeps its latest edit, whichever arrives last', async () => {
  const { leader, volunteer, personId } = await createChurch();
  const [first, second] = [await startDevice(volunteer), await startDevice(leader)];
  await updatePerson(first.workspace, personId, { lastName: 'Earlier', socialHandle: '@anna' });
  await waitUntilWritesArePast(first);
  await second.synchronize();
  await updatePerson(second.workspace, personId, { lastName: 'Later' });

  await synchronizeInOrder(second, first, second);

  for (const device of [first, second]) {
    expect(await device.listRows('people')).toMatchObject([
      { lastName: 'Later', socialHandle: '@anna' },
    ]);
  }
});

test('rule 3, last writer wins: a clock a year behind replaces an edit from a year ahead', async () => {
  const { leader, volunteer, personId } = await createChurch();
  const [ahead, behind] = [await startDevice(volunteer), await startDevice(leader)];
  ahead.adapters.clock.setTime(addDaysToNow(365));
  await updatePerson(ahead.workspace, personId, { lastName: 'Ahead' });
  await synchronizeInOrder(ahead, behind);

  behind.adapters.clock.setTime(addDaysToNow(-365));
  await updatePerson(behind.workspace, personId, { lastName: 'Behind' });
  await synchronizeInOrder(behind, ahead);

  expect(await ahead.listRows('people')).toMatchObject([{ lastName: 'Behind' }]);
});

test('rule 5, append-only: an edit of a note is rejected and rolled back', async () => {
  const { volunteer, personId } = await createChurch();
  const device = await startDevice(volunteer);
  const noteId = await addNote(device.workspace, { personId, kind: 'note', text: 'Original' });

  await commitAction(device.workspace, action =>
    action.updateRow('notes', noteId, { text: 'Edited' }),
  );
  await device.synchronize();

  expect(await device.listRows('notes')).toMatchObject([{ text: 'Original' }]);
  expect(await device.listOutbox()).toMatchObject([{ errorCode: 'not_editable' }]);
});

test('rule 5, append-only: a retraction removes the text from a teammate’s files', async () => {
  const { leader, volunteer, personId } = await createChurch();
  const note = buildNote({ personId, text: 'Told in confidence' });
  await pushRows(volunteer, 'create', 'notes', [note]);
  const [author, teammate] = [await startDevice(volunteer), await startDevice(leader)];

  await retractNote(author.workspace, note.id);
  await synchronizeInOrder(author, teammate);

  expect(await teammate.listRows('notes')).toMatchObject([{ retractedBy: volunteer.memberId }]);
  expect(teammate.listFilesContaining(note.text)).toEqual([]);
});

test('rule 6, enrollments: two offline enrollments in one pipeline merge', async () => {
  const { leader, volunteer, personId } = await createChurch();
  const [step] = await createSteps(leader);
  const devices = [await startDevice(volunteer), await startDevice(leader)];

  for (const device of devices) await enrollPeople(device.workspace, [personId], step);
  await synchronizeInOrder(...devices);

  expect(await devices[1].listRows('enrollments')).toHaveLength(1);
  expect(await devices[1].listOutbox()).toEqual([]);
});

test('rule 6, enrollments: of two concurrent moves the later stays, and both are recorded', async () => {
  const { leader, volunteer, personId } = await createChurch();
  const steps = await createSteps(leader);
  const enrollment = buildEnrollment({ id: personId }, steps[0]);
  await pushRows(leader, 'create', 'enrollments', [enrollment]);
  const [first, second] = [await startDevice(volunteer), await startDevice(leader)];
  await moveEnrollment(first.workspace, enrollment.id, steps[1].id);
  await waitUntilWritesArePast(first);
  await second.synchronize();
  await moveEnrollment(second.workspace, enrollment.id, steps[2].id);

  await synchronizeInOrder(second, first);

  expect(await first.listRows('enrollments')).toMatchObject([{ stepId: steps[2].id }]);
  expect(await first.listRows('stepChanges')).toHaveLength(2);
});

test('rule 11, pending edits: a pull does not overwrite an edit made while it was in flight', async () => {
  const { leader, volunteer, personId } = await createChurch();
  const device = await startDevice(volunteer);
  await pushRows(leader, 'update', 'people', [
    { id: personId, lastName: 'Pulled', socialHandle: '@pulled' },
  ]);

  await synchronizeWith(
    device,
    runBeforeResponse(PULL_PATH, () =>
      updatePerson(device.workspace, personId, { lastName: 'Pending' }),
    ),
  );

  expect(await device.listRows('people')).toMatchObject([
    { lastName: 'Pending', socialHandle: '@pulled' },
  ]);
});
