import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { DuplicateSheet } from '../../components/people/DuplicateSheet';
import { PersonFields } from '../../components/people/PersonFields';
import { Button } from '../../components/ui/Button';
import { openPipelinesQuery, type PipelineWithSteps } from '../../db/queries/pipelines';
import { lastCapturePipelineIdQuery } from '../../db/queries/preferences';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { StepFields } from './StepFields';
import { useCapture } from './useCapture';

interface CaptureFormProps {
  pipelines: PipelineWithSteps[];
  lastPipelineId: string | null;
}

export function CaptureScreen() {
  const pipelines = useLocalQuery(openPipelinesQuery);
  const lastPipelineId = useLocalQuery(lastCapturePipelineIdQuery);
  if (!pipelines.data || lastPipelineId.data === undefined)
    return <LoadingScreen queries={[pipelines, lastPipelineId]} />;
  return <CaptureForm pipelines={pipelines.data} lastPipelineId={lastPipelineId.data} />;
}

function CaptureForm({ pipelines, lastPipelineId }: CaptureFormProps) {
  const { t } = useTranslation('capture');
  const { form, step, duplicate, ...actions } = useCapture(pipelines, lastPipelineId);
  return (
    <FormScreen
      title={t('title')}
      form={form}
      secondaryButton={
        <Button grow label={t('addDetails')} variant="secondary" onPress={actions.addDetails} />
      }
    >
      <PersonFields form={form} autoFocus />
      {pipelines.length > 0 && (
        <StepFields
          pipelines={pipelines}
          step={step}
          onChange={stepId => form.setValue('stepId', stepId)}
        />
      )}
      {duplicate && (
        <DuplicateSheet
          existingPerson={duplicate}
          onCreate={actions.createDuplicate}
          onClose={actions.closeDuplicate}
        />
      )}
    </FormScreen>
  );
}
