import { v5 as generateUuidV5 } from 'uuid';
import { commitAction, MissingRowError, type Action, type WriteContext } from '../action';
import { findRow } from '../rows';
import type { Enrollment, Step } from '../tables';

export type StepReference = Pick<Step, 'id' | 'pipelineId'>;

/** Returns the id that every device derives for this pair, so that offline enrollments merge. */
export function buildEnrollmentId(personId: string, pipelineId: string): string {
  return generateUuidV5(pipelineId, personId);
}

/** Enrolls those who are not already active in the pipeline, and returns how many they are. */
export function enrollPeople(
  context: WriteContext,
  personIds: string[],
  step: StepReference,
): Promise<number> {
  return commitAction(context, async action => {
    let enrolledCount = 0;
    for (const personId of personIds) {
      if (await writeEnrollment(action, personId, step)) enrolledCount += 1;
    }
    return enrolledCount;
  });
}

/** Enrolls a person as part of `action`. Returns false if they are already active in the pipeline. */
export async function writeEnrollment(
  action: Action,
  personId: string,
  step: StepReference,
): Promise<boolean> {
  const id = buildEnrollmentId(personId, step.pipelineId);
  const existingEnrollment = await findRow(action.db, 'enrollments', id);
  if (existingEnrollment?.status === 'active') return false;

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
  return true;
}

/**
 * Moves an active enrollment, and returns it as it was before, or null if it is already in `stepId`.
 * `enteredStepAt` is for undoing a move, which must not restart the count of days in the step.
 */
export function moveEnrollment(
  context: WriteContext,
  enrollmentId: string,
  stepId: string,
  enteredStepAt?: string,
): Promise<Enrollment | null> {
  return commitAction(context, async action => {
    const enrollment = await action.getRow('enrollments', enrollmentId);
    if (enrollment.status !== 'active') {
      throw new MissingRowError(`enrollments has no active row ${enrollmentId}`);
    }
    if (enrollment.stepId === stepId) return null;
    await action.updateRow('enrollments', enrollmentId, {
      stepId,
      enteredStepAt: enteredStepAt ?? action.time,
    });
    await writeStepChange(action, enrollment, enrollment.stepId, stepId);
    return enrollment;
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
