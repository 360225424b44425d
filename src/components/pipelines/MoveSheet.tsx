import { useTranslation } from 'react-i18next';
import { pipelinesQuery } from '../../db/queries/pipelines';
import { moveEnrollment } from '../../db/repositories/enrollments';
import type { Enrollment } from '../../db/tables';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useWorkspace } from '../../hooks/useWorkspace';
import { reportSave } from '../feedback';
import { OptionSheet } from '../ui/OptionSheet';

interface MoveSheetProps {
  enrollment: Pick<Enrollment, 'id' | 'pipelineId' | 'stepId'>;
  onClose: () => void;
}

/** Moves an enrollment to another step of its pipeline. */
export function MoveSheet({ enrollment, onClose }: MoveSheetProps) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { data: pipelines } = useLocalQuery(pipelinesQuery);
  const steps = pipelines?.find(({ id }) => id === enrollment.pipelineId)?.steps ?? [];
  return (
    <OptionSheet
      title={t('actions.moveTo')}
      options={steps
        .filter(step => !step.archived)
        .map(step => ({ value: step.id, label: step.name }))}
      value={enrollment.stepId}
      onSelect={stepId => reportSave(moveEnrollment(workspace, enrollment.id, stepId))}
      onClose={onClose}
    />
  );
}
