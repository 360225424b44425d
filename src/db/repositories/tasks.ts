import { commitAction, type Action, type WriteContext } from '../action';
import type { Task } from '../tables';

export type NewTask = Pick<Task, 'title'> &
  Partial<Pick<Task, 'personId' | 'dueAt' | 'reminderMinutesBefore' | 'assigneeId'>>;

export function addTask(context: WriteContext, values: NewTask): Promise<string> {
  return commitAction(context, action => writeNewTask(action, values));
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

export function setTaskDone(context: WriteContext, taskId: string, done: boolean): Promise<void> {
  return commitAction(context, action =>
    action.updateRow('tasks', taskId, { done, doneAt: done ? action.time : null }),
  );
}

export function deleteTask(context: WriteContext, taskId: string): Promise<void> {
  return commitAction(context, action => action.deleteRow('tasks', taskId));
}
