import {
  buildEnrollment,
  buildInteraction,
  buildMember,
  buildPerson,
  buildStep,
  buildTask,
  MEMBER_ID,
} from '../../test/factories';
import { createSignedInDevice } from '../../test/fakeDevices';
import { needsActionQuery, uncontactedPeopleQuery } from './today';

const TODAY = '2027-03-14';
const step = buildStep({ actionNeeded: true });
const teammate = buildMember();
const formerMember = buildMember({ active: false });

async function runQuery(query, rows, params = {}) {
  const { device } = await createSignedInDevice({
    rows: { members: [teammate, formerMember], steps: [step], ...rows },
  });
  const defaults = { today: TODAY, memberId: MEMBER_ID, scope: 'mine', limit: 40, offset: 0 };
  return device.workspace.database.runQuery(query, { ...defaults, ...params });
}

const buildUnansweredCall = (person, values) =>
  buildInteraction({ personId: person.id, callOutcome: 'noAnswer', ...values });
const listNames = people => people.map(person => person.firstName);
const buildEnrollmentOn = (date, person, enteredStep = step) =>
  buildEnrollment(person, enteredStep, { enteredStepAt: `${date}T12:00:00.000Z` });

describe.each([
  ['needsActionQuery', needsActionQuery, person => buildEnrollment(person, step)],
  ['uncontactedPeopleQuery', uncontactedPeopleQuery, () => []],
])('the people of %s', (_name, query, buildEnrollments) => {
  const listSortedNames = async (people, params) =>
    listNames(
      await runQuery(query, { people, enrollments: people.flatMap(buildEnrollments) }, params),
    ).sort();

  test.each([
    ['mine', ['Inactive', 'Own', 'Unassigned']],
    ['everyone', ['Inactive', 'Own', 'Teammate', 'Unassigned']],
  ])('in the scope %s have the assignees %j', async (scope, expected) => {
    const people = [
      buildPerson({ firstName: 'Own', assigneeId: MEMBER_ID }),
      buildPerson({ firstName: 'Teammate', assigneeId: teammate.id }),
      buildPerson({ firstName: 'Inactive', assigneeId: formerMember.id }),
      buildPerson({ firstName: 'Unassigned', assigneeId: null }),
    ];

    expect(await listSortedNames(people, { scope })).toEqual(expected);
  });

  test.each([
    ['2027-03-14', []],
    ['2027-03-15', ['Anna']],
  ])('on %s, with a snooze until 15 March, are %j', async (today, expected) => {
    const people = [buildPerson({ snoozedUntil: '2027-03-15' })];

    expect(await listSortedNames(people, { today })).toEqual(expected);
  });
});

describe('needsActionQuery', () => {
  const anna = buildPerson({ firstName: 'Anna' });
  const boris = buildPerson({ firstName: 'Boris' });

  test('lists each person once, by their longest wait that needs action', async () => {
    const staleStep = buildStep({ name: 'Class', staleAfterDays: 7 });
    const plainStep = buildStep({ name: 'Member' });

    const result = await runQuery(needsActionQuery, {
      people: [anna, boris],
      steps: [step, staleStep, plainStep],
      enrollments: [
        buildEnrollmentOn('2027-03-05', anna),
        buildEnrollmentOn('2027-01-01', anna, plainStep),
        buildEnrollmentOn('2027-03-10', boris),
        buildEnrollmentOn('2027-03-01', boris, staleStep),
      ],
    });

    expect(result).toMatchObject([
      { firstName: 'Boris', stepName: 'Class' },
      { firstName: 'Anna', stepName: 'First call' },
    ]);
  });

  test('ignores finished enrollments', async () => {
    const enrollments = [
      buildEnrollment(anna, step, { status: 'completed' }),
      buildEnrollment(boris, step, { status: 'left' }),
    ];

    expect(await runQuery(needsActionQuery, { people: [anna, boris], enrollments })).toEqual([]);
  });

  test('marks who has been contacted today', async () => {
    const result = await runQuery(needsActionQuery, {
      people: [anna, boris],
      enrollments: [buildEnrollmentOn('2027-03-01', anna), buildEnrollmentOn('2027-03-02', boris)],
      interactions: [
        buildInteraction({ personId: anna.id, occurredAt: '2027-03-14T00:00:00.000Z' }),
        buildInteraction({ personId: boris.id, occurredAt: '2027-03-13T23:59:00.000Z' }),
      ],
    });

    expect(result.map(person => person.wasContactedToday)).toEqual([true, false]);
  });

  test('does not count an unanswered call as contact', async () => {
    const result = await runQuery(needsActionQuery, {
      people: [anna],
      enrollments: [buildEnrollmentOn('2027-03-01', anna)],
      interactions: [buildUnansweredCall(anna, { occurredAt: `${TODAY}T09:00:00.000Z` })],
    });

    expect(result).toMatchObject([{ wasContactedToday: false }]);
  });
});

describe('uncontactedPeopleQuery', () => {
  const person = buildPerson();
  const unansweredCall = buildUnansweredCall(person);
  const openTask = buildTask({ personId: person.id });

  test('lists the newest person first', async () => {
    const people = [
      buildPerson({ firstName: 'Older', createdAt: '2026-01-01T12:00:00.000Z' }),
      buildPerson({ firstName: 'Newer', createdAt: '2027-03-13T12:00:00.000Z' }),
    ];

    expect(listNames(await runQuery(uncontactedPeopleQuery, { people }))).toEqual([
      'Newer',
      'Older',
    ]);
  });

  test.each([
    ['has an interaction', { interactions: [buildInteraction({ personId: person.id })] }],
    ['did not answer and has an open task', { interactions: [unansweredCall], tasks: [openTask] }],
    ['was imported', { people: [{ ...person, imported: true }] }],
    ['is listed as needing action', { enrollments: [buildEnrollment(person, step)] }],
  ])('omits a person who %s', async (_description, rows) => {
    expect(await runQuery(uncontactedPeopleQuery, { people: [person], ...rows })).toEqual([]);
  });

  test.each([
    ['did not answer', { interactions: [unansweredCall] }],
    [
      'did not answer and has only a done task',
      { interactions: [unansweredCall], tasks: [{ ...openTask, done: true }] },
    ],
    ['has an open task but was never called', { tasks: [openTask] }],
  ])('lists a person who %s', async (_description, rows) => {
    expect(await runQuery(uncontactedPeopleQuery, { people: [person], ...rows })).toHaveLength(1);
  });
});
