import { useTranslation } from 'react-i18next';
import { pipelinesQuery } from '../../db/queries/pipelines';
import type { Enrollment } from '../../db/tables';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { OptionSheet } from '../ui/OptionSheet';
import { QueryErrorSheet } from '../ui/QueryErrorSheet';
import { useMoveEnrollment } from './useMoveEnrollment';

interface MoveSheetProps {
  enrollment: Pick<Enrollment, 'id' | 'pipelineId' | 'stepId'>;
  onClose: () => void;
}

/** Moves an enrollment to another step of its pipeline. */
export function MoveSheet({ enrollment, onClose }: MoveSheetProps) {
  const { t } = useTranslation();
  const pipelines = useLocalQuery(pipelinesQuery);
  const steps = pipelines.data?.find(({ id }) => id === enrollment.pipelineId)?.steps ?? [];
  const moveEnrollment = useMoveEnrollment(steps);
  const title = t('actions.moveTo');
  if (!pipelines.data) return <QueryErrorSheet title={title} query={pipelines} onClose={onClose} />;
  return (
    <OptionSheet
      title={title}
      options={steps
        .filter(step => !step.archived)
        .map(step => ({ value: step.id, label: step.name }))}
      value={enrollment.stepId}
      onSelect={stepId => moveEnrollment(enrollment.id, stepId)}
      onClose={onClose}
    />
  );
}
