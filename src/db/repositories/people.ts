import { commitAction, type Action, type WriteContext } from '../action';
import { lastCapturePipelineId } from '../queries/preferences';
import type { Person } from '../tables';
import { writeEnrollment, type StepReference } from './enrollments';

export type NewPerson = Pick<Person, 'firstName'> &
  Partial<Omit<Person, 'id' | 'createdBy' | 'createdAt' | 'updatedAt'>>;

/** Creates a person, enrolled in `step` if one is given, and returns their id. */
export function capturePerson(
  context: WriteContext,
  values: NewPerson,
  step?: StepReference,
): Promise<string> {
  return commitAction(context, async action => {
    const personId = await writeNewPerson(action, values);
    if (step) {
      await writeEnrollment(action, personId, step);
      await lastCapturePipelineId.set(action.db, step.pipelineId);
    } else {
      await lastCapturePipelineId.clear(action.db);
    }
    return personId;
  });
}

/** Creates a person who is assigned to the member, as part of `action`, and returns their id. */
export async function writeNewPerson(action: Action, values: NewPerson): Promise<string> {
  const id = action.generateId();
  await action.createRow('people', {
    lastName: null,
    phone: null,
    socialHandle: null,
    socialNetwork: null,
    email: null,
    photoKey: null,
    assigneeId: action.memberId,
    categoryIds: [],
    homeGroupId: null,
    departmentId: null,
    deviceContactId: null,
    pinnedNote: null,
    snoozedUntil: null,
    imported: false,
    ...values,
    id,
    createdBy: action.memberId,
    createdAt: action.time,
    updatedAt: action.time,
  });
  return id;
}

/** Pass only the fields that the member edited, or stale values will undo a teammate's edits. */
export function updatePerson(
  context: WriteContext,
  personId: string,
  values: Partial<NewPerson>,
): Promise<void> {
  return commitAction(context, action => action.updateRow('people', personId, values));
}

export function deletePerson(context: WriteContext, personId: string): Promise<void> {
  return commitAction(context, action => action.deleteRow('people', personId));
}
