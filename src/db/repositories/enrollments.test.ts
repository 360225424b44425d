import {
  addDaysToNow,
  buildEnrollment,
  buildPerson,
  buildPipeline,
  buildStep,
  MEMBER_ID,
} from '../../test/factories';
import { createSignedInDevice } from '../../test/fakeDevices';
import { MissingRowError } from '../action';
import { buildEnrollmentId, enrollPeople, finishEnrollment, moveEnrollment } from './enrollments';

const pipeline = buildPipeline();
const firstStep = buildStep({ pipelineId: pipeline.id });
const secondStep = buildStep({ pipelineId: pipeline.id, order: 1 });
const anna = buildPerson({ firstName: 'Anna' });
const ben = buildPerson({ firstName: 'Ben' });
const enrollment = buildEnrollment(anna, firstStep, { enteredStepAt: addDaysToNow(-8) });

async function createDevice(enrollments) {
  const { device } = await createSignedInDevice({
    rows: {
      pipelines: [pipeline],
      steps: [firstStep, secondStep],
      people: [anna, ben],
      enrollments,
    },
  });
  return device;
}

async function countPendingActions(device) {
  return new Set((await device.listOutbox()).map(entry => entry.actionId)).size;
}

test('the id equals the one that build_enrollment_id derives on the server', () => {
  const personId = '6f1c2a9e-3b7d-4c58-9a41-0d2e5f8b7c13';
  const pipelineId = 'b4e8d071-52ac-4f96-8e3b-71c9a0d6f245';

  expect(buildEnrollmentId(personId, pipelineId)).toBe('3069c2e6-553d-5b82-b388-19d1ae0549e1');
});

test('enrolling several people is one pending action', async () => {
  const device = await createDevice([]);

  await enrollPeople(device.workspace, [anna.id, ben.id], firstStep);

  expect(await device.listRows('enrollments')).toHaveLength(2);
  expect(await countPendingActions(device)).toBe(1);
});

test('enrolling records a step change from no step', async () => {
  const device = await createDevice([]);

  await enrollPeople(device.workspace, [anna.id], firstStep);

  expect(await device.listRows('stepChanges')).toMatchObject([
    { personId: anna.id, fromStepId: null, toStepId: firstStep.id, byMemberId: MEMBER_ID },
  ]);
});

test('enrolling skips a person who is already active in the pipeline', async () => {
  const device = await createDevice([enrollment]);

  const enrolledCount = await enrollPeople(device.workspace, [anna.id, ben.id], secondStep);

  expect(enrolledCount).toBe(1);
  expect(await device.listRows('enrollments')).toContainEqual(enrollment);
  expect(await device.listRows('stepChanges')).toMatchObject([{ personId: ben.id }]);
});

test.each(['completed', 'left'])('enrolling reactivates a %s enrollment', async status => {
  const device = await createDevice([{ ...enrollment, status }]);

  await enrollPeople(device.workspace, [anna.id], secondStep);

  const [stepChange] = await device.listRows('stepChanges');
  expect(await device.listRows('enrollments')).toEqual([
    { ...enrollment, stepId: secondStep.id, enteredStepAt: stepChange.at },
  ]);
});

test('a move restarts the time in step and records both steps', async () => {
  const device = await createDevice([enrollment]);

  await moveEnrollment(device.workspace, enrollment.id, secondStep.id);

  const [stepChange] = await device.listRows('stepChanges');
  expect(stepChange).toMatchObject({ fromStepId: firstStep.id, toStepId: secondStep.id });
  expect(await device.listRows('enrollments')).toMatchObject([
    { stepId: secondStep.id, enteredStepAt: stepChange.at },
  ]);
});

test('a move is one pending action', async () => {
  const device = await createDevice([enrollment]);

  await moveEnrollment(device.workspace, enrollment.id, secondStep.id);

  expect(await countPendingActions(device)).toBe(1);
});

test('a move to the current step writes nothing', async () => {
  const device = await createDevice([enrollment]);

  await moveEnrollment(device.workspace, enrollment.id, firstStep.id);

  expect(await device.listOutbox()).toEqual([]);
});

test('a finished enrollment cannot be moved', async () => {
  const device = await createDevice([{ ...enrollment, status: 'completed' }]);

  const move = moveEnrollment(device.workspace, enrollment.id, secondStep.id);

  await expect(move).rejects.toThrow(MissingRowError);
});

test('finishing an enrollment writes its status alone', async () => {
  const device = await createDevice([enrollment]);

  await finishEnrollment(device.workspace, enrollment.id, 'completed');

  const mutations = await device.listOutbox();
  expect(mutations.map(({ fields }) => fields)).toEqual([
    { id: enrollment.id, status: 'completed' },
  ]);
});
