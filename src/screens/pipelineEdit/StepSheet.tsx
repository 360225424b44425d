import { t as translate } from 'i18next';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { FormSheet } from '../../components/form/FormSheet';
import { FormTextField } from '../../components/form/FormTextField';
import { useForm } from '../../components/form/useForm';
import { buildIntegerSchema, buildRequiredTextSchema } from '../../components/form/validation';
import type { LabelledAction } from '../../components/ui/option';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { TextButton } from '../../components/ui/TextButton';
import type { StepDraft } from '../../db/repositories/pipelines';
import { fieldLimits } from '../../domain/fieldLimits.generated';
import { sanitizeText } from '../../domain/text';

const { min, max } = fieldLimits.StepRow.staleAfterDays;

const schema = object({
  name: buildRequiredTextSchema(fieldLimits.StepRow.name),
  staleAfterDays: buildIntegerSchema({ min, max }, () =>
    translate('step.invalidThreshold', { ns: 'pipelines', min, max }),
  ),
});

interface StepSheetProps {
  title: string;
  step: StepDraft;
  /** Archives or removes the step. */
  removalAction?: LabelledAction;
  onSubmit: (step: StepDraft) => void;
  onClose: () => void;
}

export function StepSheet({ title, step, removalAction, onSubmit, onClose }: StepSheetProps) {
  const { t } = useTranslation(['pipelines', 'common']);
  const form = useForm({
    schema,
    initialValues: {
      name: step.name,
      actionNeeded: step.actionNeeded,
      staleAfterDays: String(step.staleAfterDays ?? ''),
    },
    onSubmit: async ({ name, actionNeeded, staleAfterDays }) =>
      onSubmit({
        ...step,
        name: sanitizeText(name),
        actionNeeded,
        staleAfterDays: staleAfterDays.trim() === '' ? null : Number(staleAfterDays),
      }),
    onSaved: onClose,
  });
  return (
    <FormSheet title={title} form={form} submitLabel={t('common:actions.done')} onClose={onClose}>
      <FormTextField form={form} name="name" label={t('step.name')} autoFocus={step.name === ''} />
      <FormTextField
        form={form}
        name="staleAfterDays"
        label={t('step.threshold')}
        hint={t(form.values.actionNeeded ? 'step.thresholdUnused' : 'step.thresholdHint')}
        inputMode="numeric"
      />
      <SwitchRow
        title={t('step.actionNeeded')}
        subtitle={t('step.actionNeededHint')}
        value={form.values.actionNeeded}
        onChange={value => form.setValue('actionNeeded', value)}
      />
      {removalAction && (
        <TextButton
          label={removalAction.label}
          color="danger"
          onPress={() => {
            onClose();
            removalAction.onPress();
          }}
        />
      )}
    </FormSheet>
  );
}
