import { t as translate } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { array, object } from 'yup';
import { FormTextField } from '../../components/form/FormTextField';
import type { Form } from '../../components/form/useForm';
import { buildRequiredTextSchema } from '../../components/form/validation';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Flex } from '../../components/ui/Flex';
import { PlusIcon } from '../../components/ui/icons';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Text } from '../../components/ui/Text';
import type { PipelineDraft, StepDraft } from '../../db/repositories/pipelines';
import { fieldLimits } from '../../domain/fieldLimits.generated';
import { getNextOrder, swapOrder } from '../../domain/ordering';
import { useAdapters } from '../../hooks/useAppContext';
import { applyStepEdits, buildBlankStep, type StepEdit } from './drafts';
import { ActiveStepRow, ArchivedStepRow } from './StepRows';
import { StepSheet } from './StepSheet';

export const pipelineSchema = object({
  name: buildRequiredTextSchema(fieldLimits.PipelineRow.name),
  steps: array().test({
    name: 'activeStep',
    message: () => translate('editor.noSteps', { ns: 'pipelines' }),
    test: (steps: StepDraft[] = []) => steps.some(step => !step.archived),
  }),
});

interface PipelineFieldsProps {
  form: Form<PipelineDraft>;
  /** The steps that are stored. They can be archived, and any other step can be removed. */
  savedSteps: StepDraft[];
}

/** A pipeline's name and steps. Nothing is stored until `form` is submitted. */
export function PipelineFields({ form, savedSteps }: PipelineFieldsProps) {
  const { t } = useTranslation(['pipelines', 'common']);
  const { device } = useAdapters();
  const [newStep, setNewStep] = useState<StepDraft | null>(null);
  const [editedStep, setEditedStep] = useState<StepDraft | null>(null);
  const { steps } = form.values;
  const activeSteps = steps.filter(step => !step.archived);
  const archivedSteps = steps.filter(step => step.archived);
  const stepsError = form.getError('steps');

  const editSteps = (edits: StepEdit[]) => form.setValue('steps', applyStepEdits(steps, edits));
  const buildRemovalAction = ({ id }: StepDraft) => {
    const otherSteps = steps.filter(step => step.id !== id);
    return savedSteps.some(step => step.id === id)
      ? { label: t('step.archive'), onPress: () => editSteps([{ id, archived: true }]) }
      : { label: t('step.remove'), onPress: () => form.setValue('steps', otherSteps) };
  };

  return (
    <>
      <FormTextField
        form={form}
        name="name"
        label={t('editor.name')}
        autoFocus={form.initialValues.name === ''}
      />
      <Flex gap="xs">
        <SectionHeader title={t('editor.steps')} />
        <Text variant="metadata" color="textSecondary">
          {t(activeSteps.length > 0 ? 'editor.editHint' : 'editor.addHint')}
        </Text>
        {activeSteps.map((step, index) => (
          <ActiveStepRow
            key={step.id}
            step={step}
            index={index}
            stepCount={activeSteps.length}
            onEdit={() => {
              Keyboard.dismiss();
              setEditedStep(step);
            }}
            onMove={direction => editSteps(swapOrder(activeSteps, step.id, direction))}
          />
        ))}
      </Flex>
      {stepsError !== undefined && <Banner tone="danger" message={stepsError} />}
      <Button
        label={t('editor.addStep')}
        variant="secondary"
        icon={PlusIcon}
        onPress={() => setNewStep(buildBlankStep(device.generateId(), getNextOrder(steps)))}
      />
      {archivedSteps.length > 0 && (
        <View>
          <SectionHeader title={t('editor.archivedSteps')} />
          {archivedSteps.map(step => (
            <ArchivedStepRow
              key={step.id}
              step={step}
              onRestore={() => editSteps([{ id: step.id, archived: false }])}
            />
          ))}
        </View>
      )}
      {newStep && (
        <StepSheet
          title={t('step.newTitle')}
          step={newStep}
          onSubmit={step => form.setValue('steps', [...steps, step])}
          onClose={() => setNewStep(null)}
        />
      )}
      {editedStep && (
        <StepSheet
          title={t('step.editTitle')}
          step={editedStep}
          removalAction={buildRemovalAction(editedStep)}
          onSubmit={step => editSteps([step])}
          onClose={() => setEditedStep(null)}
        />
      )}
    </>
  );
}
