import {
  addDaysToNow,
  buildInteraction,
  buildNote,
  buildPerson,
  buildStep,
  buildTask,
  buildVoiceNote,
} from '../../test/factories';
import { createSignedInDevice } from '../../test/fakeDevices';
import { enrollPeople } from '../repositories/enrollments';
import { timelineQuery } from './timeline';

const person = buildPerson();
const personId = person.id;

const readPage = (device, limit, offset = 0) =>
  device.workspace.database.runQuery(timelineQuery, { personId, limit, offset });

test('the five kinds of entry of one person merge, newest first', async () => {
  const step = buildStep();
  const { device } = await createSignedInDevice({
    rows: {
      people: [person],
      steps: [step],
      interactions: [buildInteraction({ personId, occurredAt: addDaysToNow(-3) })],
      notes: [buildNote({ personId, createdAt: addDaysToNow(-1) }), buildNote()],
      tasks: [buildTask({ personId, createdAt: addDaysToNow(-4) })],
      voiceNotes: [buildVoiceNote({ personId, createdAt: addDaysToNow(-2) })],
    },
  });
  await enrollPeople(device.workspace, [personId], step);

  const entries = await readPage(device, 10);

  expect(entries.map(({ table }) => table)).toEqual([
    'stepChanges',
    'notes',
    'voiceNotes',
    'interactions',
    'tasks',
  ]);
});

test('pages neither skip nor repeat entries that have the same time', async () => {
  const createdAt = addDaysToNow(-1);
  const notes = Array.from({ length: 20 }, () => buildNote({ personId, createdAt }));
  const { device } = await createSignedInDevice({ rows: { people: [person], notes } });

  const entries = [...(await readPage(device, 10)), ...(await readPage(device, 10, 10))];

  expect(entries.map(({ row }) => row.id)).toEqual(notes.map(({ id }) => id).sort());
});
