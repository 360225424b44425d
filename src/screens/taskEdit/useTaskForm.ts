import { t } from 'i18next';
import { useState } from 'react';
import { object, string } from 'yup';
import { useForm, type Form } from '../../components/form/useForm';
import { buildRequiredTextSchema } from '../../components/form/validation';
import type { PersonSummary } from '../../db/queries/people';
import { taskQuery, type TaskDetail } from '../../db/queries/tasks';
import { addTask, updateTask } from '../../db/repositories/tasks';
import { pickChangedValues } from '../../domain/changedValues';
import { fieldLimits } from '../../domain/fieldLimits.generated';
import { listTaskAssignees } from '../../domain/tasks';
import { sanitizeText } from '../../domain/text';
import { useMembers } from '../../hooks/useMembers';
import { useWorkspace } from '../../hooks/useWorkspace';
import { navigateBack } from '../../navigation/navigateBack';
import type { Workspace } from '../../services/workspace';
import { showSnackbar } from '../../stores/snackbarStore';
import { logError } from '../../utils/logError';

type TaskValues = Pick<
  TaskDetail,
  'title' | 'person' | 'dueAt' | 'reminderMinutesBefore' | 'assigneeId' | 'isExported'
>;

export type TaskForm = Form<TaskValues>;

/** Edits `task` or, when that is null, creates a task that starts with `person`. */
export function useTaskForm(
  task: TaskDetail | null,
  person: PersonSummary | null = null,
): TaskForm {
  const workspace = useWorkspace();
  const { activeMembers } = useMembers();
  // Edits are measured against the values that the form opened with, not against later pulls.
  const [initialValues] = useState<TaskValues>(
    task ?? {
      title: '',
      person,
      dueAt: null,
      reminderMinutesBefore: null,
      assigneeId: workspace.memberId,
      isExported: false,
    },
  );

  // Like the server, this checks the assignee only when the assignee or the person has changed.
  const isAssigneeValid = (values: TaskValues) =>
    values.assigneeId === workspace.memberId ||
    (values.assigneeId === initialValues.assigneeId &&
      values.person?.id === initialValues.person?.id) ||
    listTaskAssignees(activeMembers, values.person).some(({ id }) => id === values.assigneeId);

  return useForm({
    schema: buildSchema(isAssigneeValid),
    initialValues,
    async onSubmit(values) {
      const fields = buildFields(values);
      if (!task) return addTask(workspace, fields);
      await updateTask(workspace, task.id, pickChangedValues(buildFields(initialValues), fields));
      return task.id;
    },
    onSaved(taskId) {
      navigateBack();
      showSnackbar(t('saved', { ns: 'tasks' }));
      reportFailedExport(workspace, taskId).catch((error: unknown) =>
        logError('Checking a calendar export', error),
      );
    },
  });
}

function buildSchema(isAssigneeValid: (values: TaskValues) => boolean) {
  return object({
    title: buildRequiredTextSchema(fieldLimits.TaskRow.title),
    dueAt: string()
      .nullable()
      .test({
        message: () => t('form.dueRequired', { ns: 'tasks' }),
        test(dueAt, context) {
          const { isExported, reminderMinutesBefore } = context.parent as TaskValues;
          return dueAt !== null || (!isExported && reminderMinutesBefore === null);
        },
      }),
    assigneeId: string().test({
      message: () => t('form.assigneeInvalid', { ns: 'tasks' }),
      test: (_, context) => isAssigneeValid(context.parent as TaskValues),
    }),
  });
}

function buildFields(values: TaskValues) {
  const { title, person, dueAt, reminderMinutesBefore, assigneeId, isExported } = values;
  const personId = person?.id ?? null;
  return {
    title: sanitizeText(title),
    personId,
    dueAt,
    reminderMinutesBefore,
    assigneeId,
    isExported,
  };
}

async function reportFailedExport({ database, services }: Workspace, taskId: string) {
  await services.calendarExport.reconcile();
  const task = await database.runQuery(taskQuery, taskId);
  if (task?.isExported && !task.hasCalendarEvent) {
    showSnackbar(t('calendar.failed', { ns: 'tasks' }));
  }
}
