import { commitAction, type Action, type WriteContext } from '../action';
import type { Task } from '../tables';
import { disableCalendarExports, enableCalendarExport } from './calendarExports';

export type NewTask = Pick<Task, 'title'> &
  Partial<Pick<Task, 'personId' | 'dueAt' | 'reminderMinutesBefore' | 'assigneeId'>>;

interface ExportChoice {
  /** Whether the task has an event in this device's calendar. The choice is not synced. */
  isExported?: boolean;
}

export function addTask(
  context: WriteContext,
  { isExported, ...values }: NewTask & ExportChoice,
): Promise<string> {
  return commitAction(context, async action => {
    const taskId = await writeNewTask(action, values);
    if (isExported) await enableCalendarExport(action.db, taskId);
    return taskId;
  });
}

/** Creates a task, by default the member's own, as part of `action`, and returns its id. */
export async function writeNewTask(action: Action, values: NewTask): Promise<string> {
  const id = action.generateId();
  await action.createRow('tasks', {
    personId: null,
    dueAt: null,
    reminderMinutesBefore: null,
    assigneeId: action.memberId,
    ...values,
    id,
    done: false,
    doneAt: null,
    createdAt: action.time,
  });
  return id;
}

/** Pass only the fields that the member edited, or stale values will undo a teammate's edits. */
export function updateTask(
  context: WriteContext,
  taskId: string,
  { isExported, ...values }: Partial<Omit<Task, 'id' | 'createdAt'>> & ExportChoice,
): Promise<void> {
  return commitAction(context, async action => {
    await action.updateRow('tasks', taskId, values);
    if (isExported === true) await enableCalendarExport(action.db, taskId);
    if (isExported === false) await disableCalendarExports(action.db, [taskId]);
  });
}

export function setTaskDone(context: WriteContext, taskId: string, done: boolean): Promise<void> {
  return commitAction(context, action =>
    action.updateRow('tasks', taskId, { done, doneAt: done ? action.time : null }),
  );
}

export function deleteTask(context: WriteContext, taskId: string): Promise<void> {
  return commitAction(context, action => action.deleteRow('tasks', taskId));
}
