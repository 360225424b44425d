import {
  buildEnrollment,
  buildMember,
  buildPerson,
  buildPipeline,
  buildStep,
  MEMBER_ID,
} from '../../test/factories';
import { createSignedInDevice } from '../../test/fakeDevices';
import { peopleQuery } from './peopleSearch';

const DEFAULT_PARAMS = { search: '', region: 'US', limit: 40, offset: 0 };

async function listPeople(rows, params = {}) {
  const { device } = await createSignedInDevice({ rows });
  return device.workspace.database.runQuery(peopleQuery, { ...DEFAULT_PARAMS, ...params });
}

async function listFirstNames(rows, params = {}) {
  return (await listPeople(rows, params)).map(person => person.firstName);
}

describe('order', () => {
  const people = ['Zoé', 'Émile', 'adam'].map(firstName => buildPerson({ firstName }));

  test('ignores case and accents', async () => {
    expect(await listFirstNames({ people })).toEqual(['adam', 'Émile', 'Zoé']);
  });

  test('continues on the next page', async () => {
    expect(await listFirstNames({ people }, { limit: 1, offset: 1 })).toEqual(['Émile']);
  });
});

describe('search', () => {
  const people = [
    buildPerson({ firstName: 'Mia', phone: '+61491570156' }),
    buildPerson({ firstName: 'Éloïse', lastName: 'Nguyễn', phone: '+12025550143' }),
    buildPerson({ firstName: 'Niamh', lastName: 'O’Dowd' }),
  ];

  test.each([
    ['0491 570', 'Mia'],
    ['+61 491', 'Mia'],
    ['570156', 'Mia'],
    ['011 61 491 570 156', 'Mia'],
    ['\u202a+61 491 570 156\u202c', 'Mia'],
    ['eloise nguyen', 'Éloïse'],
    ['nguyen elo', 'Éloïse'],
    ["o'dowd", 'Niamh'],
  ])('for %j finds %s', async (search, expected) => {
    expect(await listFirstNames({ people }, { search })).toEqual([expected]);
  });

  test('reads a SQL wildcard as text', async () => {
    expect(await listFirstNames({ people }, { search: '%' })).toEqual([]);
  });
});

describe('filter', () => {
  const [id, otherId] = [crypto.randomUUID(), crypto.randomUUID()];

  test.each([
    ['assigneeId', value => ({ assigneeId: value })],
    ['categoryId', value => ({ categoryIds: [crypto.randomUUID(), value] })],
    ['homeGroupId', value => ({ homeGroupId: value })],
    ['departmentId', value => ({ departmentId: value })],
  ])('by %s keeps the people who have it', async (name, buildValues) => {
    const people = [
      buildPerson({ firstName: 'Anna', ...buildValues(id) }),
      buildPerson({ firstName: 'Boris', ...buildValues(otherId) }),
    ];

    expect(await listFirstNames({ people }, { [name]: id })).toEqual(['Anna']);
  });

  test('for unassigned people includes those of an inactive member', async () => {
    const formerMember = buildMember({ active: false });
    const people = [
      buildPerson({ firstName: 'Anna', assigneeId: null }),
      buildPerson({ firstName: 'Boris', assigneeId: formerMember.id }),
      buildPerson({ firstName: 'Chloe', assigneeId: MEMBER_ID }),
    ];

    const names = await listFirstNames({ people, members: [formerMember] }, { assigneeId: null });

    expect(names).toEqual(['Anna', 'Boris']);
  });

  test('and search must both match', async () => {
    const people = [
      buildPerson({ firstName: 'Anna', homeGroupId: id }),
      buildPerson({ firstName: 'Annie' }),
      buildPerson({ firstName: 'Boris', homeGroupId: id }),
    ];

    expect(await listFirstNames({ people }, { search: 'ann', homeGroupId: id })).toEqual(['Anna']);
  });
});

describe('active enrollments', () => {
  const [newcomers, baptism] = [buildPipeline({ order: 0 }), buildPipeline({ order: 1 })];
  const firstCall = buildStep({ pipelineId: newcomers.id, name: 'First call' });
  const visit = buildStep({ pipelineId: newcomers.id, name: 'Visit' });
  const course = buildStep({ pipelineId: baptism.id, name: 'Course' });
  const people = ['Anna', 'Boris', 'Chloe'].map(firstName => buildPerson({ firstName }));
  const [anna, boris, chloe] = people;
  const rows = {
    people,
    pipelines: [newcomers, baptism],
    steps: [firstCall, visit, course],
    enrollments: [
      buildEnrollment(anna, course),
      buildEnrollment(anna, firstCall),
      buildEnrollment(boris, visit),
      buildEnrollment(chloe, visit, { status: 'completed' }),
      buildEnrollment(chloe, course),
    ],
  };

  test('decide the pipeline filter', async () => {
    expect(await listFirstNames(rows, { pipelineId: newcomers.id })).toEqual(['Anna', 'Boris']);
  });

  test('decide the step filter', async () => {
    expect(await listFirstNames(rows, { stepId: visit.id })).toEqual(['Boris']);
  });

  test('give each person their step in their first pipeline', async () => {
    const listedPeople = await listPeople(rows);

    expect(listedPeople.map(person => person.stepName)).toEqual(['First call', 'Visit', 'Course']);
  });

  test('give each person their step in the filtered pipeline', async () => {
    const listedPeople = await listPeople(rows, { pipelineId: baptism.id });

    expect(listedPeople.map(person => person.stepName)).toEqual(['Course', 'Course']);
  });
});
