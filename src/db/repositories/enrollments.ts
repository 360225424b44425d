import { v5 as generateUuidV5 } from 'uuid';
import { commitAction, type Action, type WriteContext } from '../action';
import { findRow } from '../rows';
import type { Enrollment, Step } from '../tables';

export type StepReference = Pick<Step, 'id' | 'pipelineId'>;

/** Returns the id that every device derives for this pair, so that offline enrollments merge. */
export function buildEnrollmentId(personId: string, pipelineId: string): string {
  return generateUuidV5(pipelineId, personId);
}

export function enrollPeople(
  context: WriteContext,
  personIds: string[],
  step: StepReference,
): Promise<void> {
  return commitAction(context, async action => {
    for (const personId of personIds) await writeEnrollment(action, personId, step);
  });
}

/** Enrolls a person as part of `action`, unless they are already active in the pipeline. */
export async function writeEnrollment(
  action: Action,
  personId: string,
  step: StepReference,
): Promise<void> {
  const id = buildEnrollmentId(personId, step.pipelineId);
  const existingEnrollment = await findRow(action.db, 'enrollments', id);
  if (existingEnrollment?.status === 'active') return;

  const enrollment: Enrollment = {
    id,
    personId,
    pipelineId: step.pipelineId,
    stepId: step.id,
    enteredStepAt: action.time,
    status: 'active',
  };
  await action.createRow('enrollments', enrollment);
  await writeStepChange(action, enrollment, null, step.id);
}

export function moveEnrollment(
  context: WriteContext,
  enrollmentId: string,
  stepId: string,
): Promise<void> {
  return commitAction(context, async action => {
    const enrollment = await action.getRow('enrollments', enrollmentId);
    if (enrollment.stepId === stepId) return;
    await action.updateRow('enrollments', enrollmentId, { stepId, enteredStepAt: action.time });
    await writeStepChange(action, enrollment, enrollment.stepId, stepId);
  });
}

export function finishEnrollment(
  context: WriteContext,
  enrollmentId: string,
  status: 'completed' | 'left',
): Promise<void> {
  return commitAction(context, action => action.updateRow('enrollments', enrollmentId, { status }));
}

function writeStepChange(
  action: Action,
  enrollment: Enrollment,
  fromStepId: string | null,
  toStepId: string,
): Promise<void> {
  return action.createRow('stepChanges', {
    id: action.generateId(),
    personId: enrollment.personId,
    enrollmentId: enrollment.id,
    fromStepId,
    toStepId,
    byMemberId: action.memberId,
    at: action.time,
  });
}
