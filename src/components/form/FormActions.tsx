import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Flex } from '../ui/Flex';
import type { FormState } from './useForm';

export interface FormActionsProps {
  form: FormState;
  /** By default, "Save". */
  submitLabel?: string;
  destructive?: boolean;
  secondaryButton?: ReactNode;
}

/** A form's submit button, below the reason why the last submission failed. */
export function FormActions({ form, submitLabel, destructive, secondaryButton }: FormActionsProps) {
  const { t } = useTranslation();
  return (
    <Flex gap="sm">
      {form.submitError !== null && <Banner tone="danger" message={form.submitError} />}
      <Flex row wrap gap="sm">
        {secondaryButton}
        <Button
          grow
          label={submitLabel ?? t('actions.save')}
          variant={destructive ? 'danger' : 'primary'}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      </Flex>
    </Flex>
  );
}
