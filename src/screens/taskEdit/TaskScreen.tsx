import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reportSave } from '../../components/feedback';
import { FormScreen } from '../../components/form/FormScreen';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { MissingScreen } from '../../components/layout/MissingScreen';
import { useToggleTask } from '../../components/tasks/useToggleTask';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { IconButton } from '../../components/ui/IconButton';
import { CheckCircleIcon, TrashIcon } from '../../components/ui/icons';
import { taskQuery, type TaskDetail } from '../../db/queries/tasks';
import { deleteTask } from '../../db/repositories/tasks';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { useWorkspace } from '../../hooks/useWorkspace';
import { navigateBack } from '../../navigation/navigateBack';
import { useRouteParameter } from '../../navigation/useRouteParameter';
import { showSnackbar } from '../../stores/snackbarStore';
import { TaskFields } from './TaskFields';
import { useTaskForm } from './useTaskForm';

export function TaskScreen() {
  const { t } = useTranslation('tasks');
  const storedTask = useLocalQuery(taskQuery, useRouteParameter('taskId'));
  // The form and its input outlive a pull that removes the task.
  const task = useRetainedValue(storedTask.data);

  if (task === undefined) return <LoadingScreen queries={[storedTask]} />;
  if (task === null) return <MissingScreen title={t('missingTitle')} />;
  return <TaskEditor key={task.id} task={task} />;
}

function TaskEditor({ task }: { task: TaskDetail }) {
  const { t } = useTranslation(['tasks', 'common']);
  const workspace = useWorkspace();
  const form = useTaskForm(task);
  const toggleTask = useToggleTask();
  const [deletion, setDeletion] = useState<'confirming' | 'done' | null>(null);

  // An effect runs after the render that lifts the guard against leaving unsaved input.
  useEffect(() => {
    if (deletion === 'done') navigateBack();
  }, [deletion]);

  const confirmDeletion = () =>
    reportSave(deleteTask(workspace, task.id), () => {
      setDeletion('done');
      showSnackbar(t('delete.done'));
    });
  const toggleDone = () => {
    toggleTask(task);
    if (!task.done && !form.hasUnsavedInput) navigateBack();
  };

  return (
    <FormScreen
      title={t('task')}
      form={{ ...form, hasUnsavedInput: form.hasUnsavedInput && deletion !== 'done' }}
      headerActions={
        <IconButton
          icon={TrashIcon}
          label={t('delete.action')}
          onPress={() => setDeletion('confirming')}
        />
      }
      secondaryButton={
        <Button
          grow
          variant="secondary"
          label={t(task.done ? 'reopen' : 'complete')}
          onPress={toggleDone}
        />
      }
    >
      {task.done && <Banner tone="accent" icon={CheckCircleIcon} message={t('form.done')} />}
      <TaskFields form={form} />
      {deletion === 'confirming' && (
        <Dialog
          destructive
          title={t('delete.title')}
          message={t('delete.message')}
          confirmLabel={t('common:actions.delete')}
          onConfirm={confirmDeletion}
          onClose={() => setDeletion(null)}
        />
      )}
    </FormScreen>
  );
}
