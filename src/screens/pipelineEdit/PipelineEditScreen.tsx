import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { useForm, type Form } from '../../components/form/useForm';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { MissingScreen } from '../../components/layout/MissingScreen';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { pipelinesQuery, type PipelineWithSteps } from '../../db/queries/pipelines';
import { updatePipeline, type PipelineDraft } from '../../db/repositories/pipelines';
import { sanitizeText } from '../../domain/text';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useRetainedValue } from '../../hooks/useRetainedValue';
import { useWorkspace } from '../../hooks/useWorkspace';
import { ManagerOnly } from '../../navigation/ManagerOnly';
import { navigateBack } from '../../navigation/navigateBack';
import { useRouteParameter } from '../../navigation/useRouteParameter';
import { PipelineFields, pipelineSchema } from './PipelineFields';

export function PipelineEditScreen() {
  const { t } = useTranslation('pipelines');
  const pipelineId = useRouteParameter('pipelineId');
  const pipelines = useLocalQuery(pipelinesQuery);
  const pipeline = useRetainedValue(pipelines.data?.find(({ id }) => id === pipelineId));
  if (!pipelines.data) return <LoadingScreen queries={[pipelines]} />;
  if (!pipeline) return <MissingScreen title={t('missingTitle')} />;
  return (
    <ManagerOnly>
      <PipelineEditForm pipeline={pipeline} />
    </ManagerOnly>
  );
}

function PipelineEditForm({ pipeline }: { pipeline: PipelineWithSteps }) {
  const { t } = useTranslation('pipelines');
  const workspace = useWorkspace();
  const { id, name, archived, steps } = pipeline;
  const form: Form<PipelineDraft> = useForm<PipelineDraft, void>({
    schema: pipelineSchema,
    initialValues: { name, archived, steps },
    onSubmit: draft =>
      updatePipeline(workspace, id, form.initialValues, {
        ...draft,
        name: sanitizeText(draft.name),
      }),
    onSaved: navigateBack,
  });
  return (
    <FormScreen title={t('editPipeline')} form={form}>
      <PipelineFields form={form} savedSteps={form.initialValues.steps} />
      <SwitchRow
        title={t('editor.archive')}
        subtitle={t('archiveEffect')}
        value={form.values.archived}
        onChange={value => form.setValue('archived', value)}
      />
    </FormScreen>
  );
}
