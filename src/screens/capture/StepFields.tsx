import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { Field } from '../../components/ui/Field';
import { SelectField } from '../../components/ui/SelectField';
import type { PipelineWithSteps } from '../../db/queries/pipelines';
import type { Step } from '../../db/tables';

interface StepFieldsProps {
  pipelines: PipelineWithSteps[];
  step: Step | undefined;
  onChange: (stepId: string | null) => void;
}

/** Choosing a pipeline selects its first step, which a second field can then change. */
export function StepFields({ pipelines, step, onChange }: StepFieldsProps) {
  const { t } = useTranslation(['common', 'capture']);
  const listSteps = (pipelineId: string | null) =>
    pipelines.find(({ id }) => id === pipelineId)?.steps ?? [];
  return (
    <>
      <Field label={t('fields.pipeline')}>
        <ChipGroup
          label={t('fields.pipeline')}
          options={[
            { value: null, label: t('capture:noPipeline') },
            ...pipelines.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={step?.pipelineId ?? null}
          onChange={pipelineId => onChange(listSteps(pipelineId)[0]?.id ?? null)}
        />
      </Field>
      {step && (
        <SelectField
          label={t('fields.step')}
          options={listSteps(step.pipelineId).map(({ id, name }) => ({ value: id, label: name }))}
          value={step.id}
          onChange={onChange}
        />
      )}
    </>
  );
}
