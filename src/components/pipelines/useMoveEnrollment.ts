import { useTranslation } from 'react-i18next';
import { moveEnrollment } from '../../db/repositories/enrollments';
import type { Enrollment, Step } from '../../db/tables';
import { useWorkspace } from '../../hooks/useWorkspace';
import { showSnackbar } from '../../stores/snackbarStore';
import { reportSave } from '../feedback';

/** Returns a function that moves an enrollment to one of `steps`, and offers to undo it. */
export function useMoveEnrollment(steps: Step[]): (enrollmentId: string, stepId: string) => void {
  const { t } = useTranslation(['pipelines', 'common']);
  const workspace = useWorkspace();
  const findStep = (stepId: string) => steps.find(({ id }) => id === stepId);
  const buildUndoAction = ({ id, stepId, enteredStepAt }: Enrollment) => ({
    label: t('common:actions.undo'),
    onPress: () => reportSave(moveEnrollment(workspace, id, stepId, enteredStepAt)),
  });

  return (enrollmentId, stepId) =>
    reportSave(moveEnrollment(workspace, enrollmentId, stepId), previous => {
      if (!previous) return;
      // The server rejects a move into an archived step, also a move back.
      const canUndo = !findStep(previous.stepId)?.archived;
      const message = t('moved', { step: findStep(stepId)?.name });
      showSnackbar(message, canUndo ? buildUndoAction(previous) : undefined);
    });
}
