import { useTranslation } from 'react-i18next';
import { openPipelinesQuery } from '../../db/queries/pipelines';
import { enrollPeople } from '../../db/repositories/enrollments';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useWorkspace } from '../../hooks/useWorkspace';
import { reportSave } from '../feedback';
import { OptionSheet } from '../ui/OptionSheet';
import { QueryErrorSheet } from '../ui/QueryErrorSheet';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface EnrollSheetProps {
  personIds: string[];
  excludedPipelineIds?: string[];
  onEnrolled?: () => void;
  onClose: () => void;
}

/** Enrolls people in a step of a pipeline that accepts new enrollments. */
export function EnrollSheet({
  personIds,
  excludedPipelineIds = [],
  onEnrolled,
  onClose,
}: EnrollSheetProps) {
  const { t } = useTranslation('pipelines');
  const workspace = useWorkspace();
  const pipelines = useLocalQuery(openPipelinesQuery);
  const sheetProps = { title: t('enroll'), onClose };
  if (!pipelines.data) return <QueryErrorSheet {...sheetProps} query={pipelines} />;

  const options = pipelines.data
    .filter(({ id }) => !excludedPipelineIds.includes(id))
    .flatMap(({ name, steps }) =>
      steps.map(step => ({ step, value: step.id, label: step.name, description: name })),
    );
  if (options.length === 0) {
    return (
      <Sheet {...sheetProps}>
        <Text color="textSecondary">{t('noOpenPipeline')}</Text>
      </Sheet>
    );
  }

  const enrollInStep = (stepId: string) => {
    const option = options.find(({ value }) => value === stepId);
    if (option) reportSave(enrollPeople(workspace, personIds, option.step), onEnrolled);
  };
  return <OptionSheet {...sheetProps} options={options} onSelect={enrollInStep} />;
}
