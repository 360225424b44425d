/** What a member does on their device. A write that their role forbids is made too, and rejected. */
import { commitAction } from '../../src/db/action';
import { enrollPeople, moveEnrollment } from '../../src/db/repositories/enrollments';
import { addNote } from '../../src/db/repositories/notes';
import { capturePerson, deletePerson, updatePerson } from '../../src/db/repositories/people';
import { addTask, deleteTask, setTaskDone } from '../../src/db/repositories/tasks';
import type { SyncedRow, SyncedTableName, Task } from '../../src/db/tables';
import type { TestDevice } from '../../src/test/TestDevice';
import type { Participant } from './participants';

export interface Choices {
  /** Selects the person or the task among those on the device. */
  rowIndex: number;
  /** Selects the field, the step or the member. */
  valueIndex: number;
  /** Unique within a run. */
  text: string;
}

export type Operation = (participant: Participant, choices: Choices) => Promise<unknown>;
type RowOperation = (participant: Participant, rowId: string, choices: Choices) => Promise<unknown>;

const EDITED_FIELDS = ['lastName', 'socialHandle', 'pinnedNote'];

export const WRITES = {
  async capturePerson({ device, capturedPersonIds }, { text }) {
    capturedPersonIds.push(await capturePerson(device.workspace, { firstName: text }));
  },
  editPerson: applyToPerson(({ device }, personId, { valueIndex, text }) =>
    updatePerson(device.workspace, personId, {
      [String(pickItem(EDITED_FIELDS, valueIndex))]: valueIndex % 4 === 0 ? null : text,
    }),
  ),
  movePerson: applyToPerson(async ({ device }, personId, { valueIndex }) => {
    const step = await pickRow(device, 'steps', 'order', valueIndex);
    const enrollments = await device.listRows('enrollments');
    const enrollment = enrollments.find(row => row.personId === personId);
    if (!step) return;
    return enrollment
      ? moveEnrollment(device.workspace, enrollment.id, step.id)
      : enrollPeople(device.workspace, [personId], step);
  }),
  addNote: applyToPerson(async ({ device, writtenNoteTexts }, personId, { text }) => {
    await addNote(device.workspace, { personId, kind: 'note', text });
    writtenNoteTexts.push(text);
  }),
  reassignPerson: applyToPerson(async ({ device }, personId, { valueIndex }) =>
    updatePerson(device.workspace, personId, {
      assigneeId: await pickMemberId(device, valueIndex),
    }),
  ),
  deletePerson: applyToPerson(({ device }, personId) => deletePerson(device.workspace, personId)),
  addOwnTask: ({ device }, { text }) => addTask(device.workspace, { title: text }),
  addPersonTask: applyToPerson(({ device }, personId, { text }) =>
    addTask(device.workspace, { title: text, personId }),
  ),
  setTaskDone: applyToTask(({ device }, taskId, { valueIndex }) =>
    setTaskDone(device.workspace, taskId, valueIndex % 3 !== 0),
  ),
  reassignTask: applyToTask(async ({ device }, taskId, { valueIndex }) =>
    updateTask(device, taskId, { assigneeId: await pickMemberId(device, valueIndex) }),
  ),
  moveTask: applyToTask(async ({ device }, taskId, { valueIndex }) => {
    const person = await pickRow(device, 'people', 'firstName', valueIndex);
    return updateTask(device, taskId, { personId: valueIndex % 4 === 0 ? null : person?.id });
  }),
  deleteTask: applyToTask(({ device }, taskId) => deleteTask(device.workspace, taskId)),
} satisfies Record<string, Operation>;

export function pickItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

/** Sorts by `fieldName` and not by id, because the ids differ between two runs of one seed. */
async function pickRow<Name extends SyncedTableName>(
  device: TestDevice,
  tableName: Name,
  fieldName: keyof SyncedRow<Name>,
  index: number,
): Promise<SyncedRow<Name> | undefined> {
  const rows = await device.listRows(tableName);
  rows.sort((left, right) => (left[fieldName] < right[fieldName] ? -1 : 1));
  return pickItem(rows, index);
}

async function pickMemberId(device: TestDevice, index: number): Promise<string | undefined> {
  return (await pickRow(device, 'members', 'displayName', index))?.id;
}

function applyToPerson(operation: RowOperation): Operation {
  return async (participant, choices) => {
    const person = await pickRow(participant.device, 'people', 'firstName', choices.rowIndex);
    if (person) await operation(participant, person.id, choices);
  };
}

function applyToTask(operation: RowOperation): Operation {
  return async (participant, choices) => {
    const task = await pickRow(participant.device, 'tasks', 'title', choices.rowIndex);
    if (task) await operation(participant, task.id, choices);
  };
}

function updateTask(device: TestDevice, taskId: string, values: Partial<Task>): Promise<void> {
  return commitAction(device.workspace, action => action.updateRow('tasks', taskId, values));
}
