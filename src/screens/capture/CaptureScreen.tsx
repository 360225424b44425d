import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { FormTextField } from '../../components/form/FormTextField';
import { PhoneField } from '../../components/form/PhoneField';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { DuplicateSheet } from '../../components/people/DuplicateSheet';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { Field } from '../../components/ui/Field';
import { SelectField } from '../../components/ui/SelectField';
import { openPipelinesQuery, type PipelineWithSteps } from '../../db/queries/pipelines';
import { lastCapturePipelineIdQuery } from '../../db/queries/preferences';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useCapture } from './useCapture';

export function CaptureScreen() {
  const pipelines = useLocalQuery(openPipelinesQuery);
  const lastPipelineId = useLocalQuery(lastCapturePipelineIdQuery);
  if (!pipelines.data || lastPipelineId.data === undefined)
    return <LoadingScreen queries={[pipelines, lastPipelineId]} />;
  return <CaptureForm pipelines={pipelines.data} lastPipelineId={lastPipelineId.data} />;
}

function CaptureForm({
  pipelines,
  lastPipelineId,
}: {
  pipelines: PipelineWithSteps[];
  lastPipelineId: string | null;
}) {
  const { t } = useTranslation(['common', 'capture']);
  const listSteps = (pipelineId: string | null) =>
    pipelines.find(({ id }) => id === pipelineId)?.steps ?? [];
  const { form, duplicate, closeDuplicate, createDuplicate } = useCapture(
    listSteps(lastPipelineId)[0],
  );
  const { step } = form.values;

  return (
    <FormScreen title={t('capture:title')} form={form}>
      <FormTextField
        form={form}
        name="firstName"
        label={t('fields.firstName')}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        form={form}
        name="lastName"
        label={t('fields.lastName')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <PhoneField form={form} />
      <FormTextField
        form={form}
        name="socialHandle"
        label={t('fields.socialHandle')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField form={form} name="pinnedNote" label={t('fields.pinnedNote')} />
      {pipelines.length > 0 && (
        <Field label={t('fields.pipeline')}>
          <ChipGroup
            label={t('fields.pipeline')}
            options={[
              { value: null, label: t('capture:noPipeline') },
              ...pipelines.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={step?.pipelineId ?? null}
            onChange={pipelineId => form.setValue('step', listSteps(pipelineId)[0])}
          />
        </Field>
      )}
      {step && (
        <SelectField
          label={t('fields.step')}
          options={listSteps(step.pipelineId).map(({ id, name }) => ({ value: id, label: name }))}
          value={step.id}
          onChange={id => form.setValue('step', { id, pipelineId: step.pipelineId })}
        />
      )}
      {duplicate && (
        <DuplicateSheet
          existingPerson={duplicate}
          onCreate={createDuplicate}
          onClose={closeDuplicate}
        />
      )}
    </FormScreen>
  );
}
