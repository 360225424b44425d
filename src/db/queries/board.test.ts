import { buildEnrollment, buildPerson, buildPipeline, buildStep } from '../../test/factories';
import { createSignedInDevice } from '../../test/fakeDevices';
import { setTimeZone } from '../../test/timeZone';
import { pipelineSummariesQuery, stepEnrollmentsQuery } from './board';

const TODAY = '2027-03-14';
const pipeline = buildPipeline();

/** Returns a database with one step, and a person in it for each of `enrollmentValues`. */
async function createDatabase(stepValues, enrollmentValues) {
  const step = buildStep({ pipelineId: pipeline.id, ...stepValues });
  const people = enrollmentValues.map((_, index) => buildPerson({ firstName: `Person ${index}` }));
  const enrollments = people.map((person, index) =>
    buildEnrollment(person, step, enrollmentValues[index]),
  );
  const { device } = await createSignedInDevice({
    rows: { pipelines: [pipeline], steps: [step], people, enrollments },
  });
  return { database: device.workspace.database, stepId: step.id };
}

async function summarizePipeline(stepValues, enrollmentValues) {
  const { database } = await createDatabase(stepValues, enrollmentValues);
  const [summary] = await database.runQuery(pipelineSummariesQuery, TODAY);
  return summary;
}

test('only active enrollments are counted', async () => {
  const summary = await summarizePipeline({}, [{}, { status: 'completed' }, { status: 'left' }]);

  expect(summary).toMatchObject({ personCount: 1, actionCount: 0, steps: [{ personCount: 1 }] });
});

test('everyone in a flagged step needs action', async () => {
  const summary = await summarizePipeline({ actionNeeded: true }, [{}, {}]);

  expect(summary.actionCount).toBe(2);
});

test('the threshold counts local calendar days, across a daylight saving change', async () => {
  setTimeZone('America/New_York');

  const summary = await summarizePipeline({ staleAfterDays: 7 }, [
    { enteredStepAt: new Date('2027-03-07T20:00').toISOString() },
    { enteredStepAt: new Date('2027-03-08T00:00').toISOString() },
  ]);

  expect(summary).toMatchObject({ personCount: 2, actionCount: 1 });
});

test('an archived step is listed while it has an active enrollment', async () => {
  const summary = await summarizePipeline({ archived: true }, [{}]);

  expect(summary.steps).toHaveLength(1);
});

test('an archived step without an active enrollment is left out', async () => {
  const summary = await summarizePipeline({ archived: true }, [{ status: 'left' }]);

  expect(summary.steps).toEqual([]);
});

test('a page of a step lists active enrollments, longest wait first', async () => {
  const { database, stepId } = await createDatabase({}, [
    { enteredStepAt: '2027-03-04T09:00:00.000Z' },
    { enteredStepAt: '2027-03-01T09:00:00.000Z' },
    { enteredStepAt: '2027-03-02T09:00:00.000Z' },
    { enteredStepAt: '2027-03-03T09:00:00.000Z', status: 'left' },
  ]);

  const page = await database.runQuery(stepEnrollmentsQuery, { stepId, limit: 2, offset: 1 });

  expect(page.map(({ person }) => person.firstName)).toEqual(['Person 2', 'Person 0']);
});
