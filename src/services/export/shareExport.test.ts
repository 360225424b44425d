import { parse } from 'papaparse';
import { MissingRowError } from '../../db/action';
import { capturePerson } from '../../db/repositories/people';
import { updateSyncState } from '../../db/syncState';
import {
  addDaysToNow,
  buildClassification,
  buildEnrollment,
  buildInteraction,
  buildMember,
  buildNote,
  buildPerson,
  buildPipeline,
  buildStep,
  buildTask,
  buildVoiceNote,
  MEMBER_ID,
} from '../../test/factories';
import { createSignedInDevice } from '../../test/fakeDevices';
import {
  IncompleteDownloadError,
  PEOPLE_PER_BATCH,
  shareChurchExport,
  sharePersonExport,
} from './shareExport';

const anna = buildPerson({ firstName: 'Anna' });
const boris = buildPerson({ firstName: 'Boris' });
const pipelines = ['Newcomers', 'Baptism'].map(name => buildPipeline({ name }));
const steps = ['First call', 'Class'].map((name, index) =>
  buildStep({ name, pipelineId: pipelines[index].id }),
);

const getSharedContent = device => device.adapters.sharing.sharedFiles[0].content;

async function exportChurch(format, rows) {
  const { device } = await createSignedInDevice({ rows });
  await shareChurchExport(device.workspace, format);
  return getSharedContent(device);
}

async function exportCsvRows(rows) {
  return parse(await exportChurch('csv', rows), { header: true, newline: '\r\n' }).data;
}

describe('CSV', () => {
  test('has a byte order mark, the header, and a CRLF before each person', async () => {
    const content = await exportChurch('csv', { people: [boris, anna] });

    expect(content.split('\r\n')).toEqual([
      '\ufeffid,firstName,lastName,phone,socialHandle,assignee,categories,homeGroup,department,pipeline:step',
      `${anna.id},Anna,,,,,,,,`,
      `${boris.id},Boris,,,,,,,,`,
    ]);
  });

  test('names the assignee, the classifications and the steps', async () => {
    const [visitor, student, northside, choir] = ['Visitor', 'Student', 'Northside', 'Choir'].map(
      name => buildClassification({ name }),
    );
    const person = buildPerson({
      assigneeId: MEMBER_ID,
      categoryIds: [visitor.id, student.id],
      homeGroupId: northside.id,
      departmentId: choir.id,
    });

    const [row] = await exportCsvRows({
      people: [person],
      categories: [visitor, student],
      homeGroups: [northside],
      departments: [choir],
      pipelines,
      steps,
      enrollments: steps.map((step, index) =>
        buildEnrollment(person, step, { enteredStepAt: addDaysToNow(index - 2) }),
      ),
    });

    expect(row).toMatchObject({
      assignee: 'Ruth Okafor',
      categories: 'Visitor; Student',
      homeGroup: 'Northside',
      department: 'Choir',
      'pipeline:step': 'Newcomers:First call; Baptism:Class',
    });
  });

  test('omits a finished enrollment', async () => {
    const enrollments = [buildEnrollment(anna, steps[0], { status: 'completed' })];

    const [row] = await exportCsvRows({ people: [anna], pipelines, steps, enrollments });

    expect(row['pipeline:step']).toBe('');
  });

  test('omits an inactive assignee', async () => {
    const member = buildMember({ active: false });

    const [row] = await exportCsvRows({
      members: [member],
      people: [buildPerson({ assigneeId: member.id })],
    });

    expect(row.assignee).toBe('');
  });

  test.each([
    ['firstName', 'مريم حداد', 'مريم حداد'],
    ['firstName', 'Jo "JJ" Vale, Jr.', 'Jo "JJ" Vale, Jr.'],
    ['firstName', '=1+1', "'=1+1"],
    ['firstName', '=1+1\nVale', "'=1+1\nVale"],
    ['lastName', '-Vale', "'-Vale"],
    ['lastName', '\t=1', "'\t=1"],
    ['lastName', '\r=1', "'\r=1"],
    ['phone', '+12025550143', "'+12025550143"],
    ['socialHandle', '@anna', "'@anna"],
  ])('writes the %s %j as the text %j', async (column, value, expectedCell) => {
    const [row] = await exportCsvRows({ people: [buildPerson({ [column]: value })] });

    expect(row[column]).toBe(expectedCell);
  });
});

describe('JSON', () => {
  const personId = anna.id;
  const enrollment = buildEnrollment(anna, steps[0]);
  const stepChange = {
    id: crypto.randomUUID(),
    personId,
    enrollmentId: enrollment.id,
    fromStepId: null,
    toStepId: enrollment.stepId,
    byMemberId: MEMBER_ID,
    at: addDaysToNow(-5),
  };
  const rows = {
    people: [anna, boris],
    pipelines,
    steps,
    enrollments: [enrollment],
    stepChanges: [stepChange],
    interactions: [buildInteraction({ personId, occurredAt: addDaysToNow(-4) })],
    notes: [
      buildNote({ personId, text: 'New in town', createdAt: addDaysToNow(-3) }),
      buildNote({ personId: boris.id, text: 'Plays the cello' }),
    ],
    voiceNotes: [buildVoiceNote({ personId, createdAt: addDaysToNow(-2) })],
    tasks: [buildTask({ personId }), buildTask({ title: 'Order coffee' })],
  };

  test('nests each timeline under its person, newest first', async () => {
    const { people } = JSON.parse(await exportChurch('json', rows));

    expect(people).toMatchObject([
      {
        firstName: 'Anna',
        enrollments: [{ pipeline: 'Newcomers', step: 'First call', status: 'active' }],
        timeline: [
          { entryType: 'task', title: 'Call back', assignee: 'Ruth Okafor' },
          { entryType: 'voiceNote', durationSec: 20 },
          { entryType: 'note', text: 'New in town', author: 'Ruth Okafor' },
          { entryType: 'interaction', type: 'call' },
          { entryType: 'stepChange', fromStep: null, toStep: 'First call' },
        ],
      },
      { firstName: 'Boris', timeline: [{ text: 'Plays the cello' }] },
    ]);
  });

  test('of one person has all that the church export has on them, and nobody else', async () => {
    const { device } = await createSignedInDevice({ rows });
    const [expectedPerson] = JSON.parse(await exportChurch('json', rows)).people;

    await sharePersonExport(device.workspace, anna.id);

    expect(JSON.parse(getSharedContent(device)).people).toEqual([expectedPerson]);
  });

  test('of a person who is not on the device is refused', async () => {
    const { device } = await createSignedInDevice();

    await expect(sharePersonExport(device.workspace, anna.id)).rejects.toThrow(MissingRowError);
  });
});

test.each([
  ['CSV', exportCsvRows],
  ['JSON', async rows => JSON.parse(await exportChurch('json', rows)).people],
])('a %s of several batches has every person once, in order', async (_format, exportPeople) => {
  const people = Array.from({ length: PEOPLE_PER_BATCH + 1 }, (_, index) =>
    buildPerson({ firstName: `Person ${1000 + index}` }),
  );

  const exportedPeople = await exportPeople({ people });

  expect(exportedPeople.map(({ id }) => id)).toEqual(people.map(({ id }) => id));
});

test('an export includes changes that are still pending offline', async () => {
  const { device } = await createSignedInDevice();
  device.adapters.network.setAirplaneMode(true);
  await capturePerson(device.workspace, { firstName: 'Chloe' });

  await shareChurchExport(device.workspace, 'csv');

  expect(getSharedContent(device)).toContain('Chloe');
});

test('an export is refused while the first download is incomplete', async () => {
  const { workspace } = (await createSignedInDevice({ rows: { people: [anna] } })).device;
  await workspace.database.write(db => updateSyncState(db, { lastSyncedAt: null }));

  await expect(shareChurchExport(workspace, 'csv')).rejects.toThrow(IncompleteDownloadError);
  await expect(sharePersonExport(workspace, anna.id)).rejects.toThrow(IncompleteDownloadError);
});
