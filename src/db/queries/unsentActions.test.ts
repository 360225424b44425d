import { describeAction } from '../../components/sync/describeAction';
import {
  buildEnrollment,
  buildNote,
  buildPerson,
  buildStep,
  buildTask,
  buildVoiceNote,
} from '../../test/factories';
import { createSignedInDevice } from '../../test/fakeDevices';
import { rejectMutations, synchronizeWith } from '../../test/interceptors';
import { commitAction } from '../action';
import { enrollPeople, moveEnrollment } from '../repositories/enrollments';
import { writeNewMediaFile } from '../repositories/mediaFiles';
import { retractNote } from '../repositories/notes';
import { capturePerson, deletePerson, updatePerson } from '../repositories/people';
import { setTaskDone } from '../repositories/tasks';
import { syncSummaryQuery } from './sync';
import { unsentActionsQuery } from './unsentActions';

const [anna, tom] = [buildPerson({ firstName: 'Anna' }), buildPerson({ firstName: 'Tom' })];
const enrollment = buildEnrollment(anna, buildStep());
const note = buildNote({ personId: anna.id });
const task = buildTask({ title: 'Book the hall' });
const rows = { people: [anna, tom], enrollments: [enrollment], notes: [note], tasks: [task] };

function listActions(device) {
  return device.workspace.database.runQuery(unsentActionsQuery, { limit: 10, offset: 0 });
}

function saveVoiceNote(device, caption) {
  const voiceNote = buildVoiceNote({ personId: anna.id, caption });
  return commitAction(device.workspace, async action => {
    await action.createRow('voiceNotes', voiceNote);
    await writeNewMediaFile(action, {
      id: voiceNote.id,
      kind: 'voice',
      personId: anna.id,
      fileName: 'voice.m4a',
      draft: null,
    });
  });
}

test.each([
  ['Details edited', 'Anna', context => updatePerson(context, anna.id, { email: 'a@example.com' })],
  [
    'Reassigned',
    'Anna',
    context => updatePerson(context, anna.id, { assigneeId: context.memberId }),
  ],
  ['Person deleted', 'Anna', context => deletePerson(context, anna.id)],
  [
    'Added to a pipeline',
    'Anna and 1 other',
    context => enrollPeople(context, [anna.id, tom.id], buildStep()),
  ],
  [
    'Moved to another step',
    'Anna',
    context => moveEnrollment(context, enrollment.id, buildStep().id),
  ],
  ['Entry removed', 'Anna', context => retractNote(context, note.id)],
  ['Task done', 'Book the hall', context => setTaskDone(context, task.id, true)],
])('one action reads "%s" for "%s"', async (kind, subject, write) => {
  const { device } = await createSignedInDevice({ rows });

  await write(device.workspace);

  const descriptions = (await listActions(device)).map(action =>
    describeAction(action, '2027-01-08'),
  );
  expect(descriptions).toMatchObject([{ subject, summary: expect.stringContaining(kind) }]);
});

test('one save counts as one pending change, whatever its rows', async () => {
  const { device } = await createSignedInDevice();

  await capturePerson(device.workspace, { firstName: 'Anna' }, buildStep());

  expect(await device.workspace.database.runQuery(syncSummaryQuery)).toMatchObject({
    pendingCount: 1,
  });
});

test('rejected actions come first, and then the newest', async () => {
  const { device } = await createSignedInDevice();
  await capturePerson(device.workspace, { firstName: 'Rejected' });
  await synchronizeWith(device, rejectMutations(422, 'invalid_input'));
  await capturePerson(device.workspace, { firstName: 'Older' });
  await capturePerson(device.workspace, { firstName: 'Newer' });

  const actions = await listActions(device);

  expect(actions.map(action => action.entries[0].subject)).toEqual(['Rejected', 'Newer', 'Older']);
});

test('a voice note is left to the upload list, rejected or not', async () => {
  const { device } = await createSignedInDevice({ rows });
  await saveVoiceNote(device, 'Rejected');
  await synchronizeWith(device, rejectMutations(404, 'not_found'));
  await saveVoiceNote(device, 'Pending');

  expect(await listActions(device)).toEqual([]);
});
