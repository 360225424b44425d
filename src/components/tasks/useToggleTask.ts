import { useTranslation } from 'react-i18next';
import { setTaskDone, updateTask } from '../../db/repositories/tasks';
import type { Task } from '../../db/tables';
import { useWorkspace } from '../../hooks/useWorkspace';
import { showSnackbar } from '../../stores/snackbarStore';
import { reportSave } from '../feedback';

/** Returns a function that completes an open task or reopens a done one, and offers to undo it. */
export function useToggleTask(): (task: Task) => void {
  const { t } = useTranslation(['tasks', 'common']);
  const workspace = useWorkspace();
  return ({ id, done, doneAt }) =>
    reportSave(setTaskDone(workspace, id, !done), () =>
      showSnackbar(t(done ? 'reopened' : 'completed'), {
        label: t('common:actions.undo'),
        onPress: () => reportSave(updateTask(workspace, id, { done, doneAt })),
      }),
    );
}
