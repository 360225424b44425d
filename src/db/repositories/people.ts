import { commitAction, type Action, type WriteContext } from '../action';
import type { ClassificationTableName } from '../queries/classifications';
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

/** The server moves each former assignee's open tasks along with the person. */
export function assignPeople(
  context: WriteContext,
  personIds: string[],
  assigneeId: string,
): Promise<void> {
  return commitAction(context, async action => {
    for (const personId of personIds) await action.updateRow('people', personId, { assigneeId });
  });
}

/** Adds a category to those that each person has, or replaces their home group or department. */
export function classifyPeople(
  context: WriteContext,
  personIds: string[],
  { tableName, id }: { tableName: ClassificationTableName; id: string },
): Promise<void> {
  return commitAction(context, async action => {
    for (const personId of personIds) {
      const { categoryIds } = await action.getRow('people', personId);
      const valuesByTable = {
        categories: { categoryIds: [...new Set([...categoryIds, id])] },
        homeGroups: { homeGroupId: id },
        departments: { departmentId: id },
      };
      await action.updateRow('people', personId, valuesByTable[tableName]);
    }
  });
}

export function deletePerson(context: WriteContext, personId: string): Promise<void> {
  return commitAction(context, action => action.deleteRow('people', personId));
}
