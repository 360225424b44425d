import { useTranslation } from 'react-i18next';
import type { ContactAttempt } from '../../db/queries/interactions';
import { FormSheet } from '../form/FormSheet';
import { FormTextField } from '../form/FormTextField';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Flex } from '../ui/Flex';
import { CallOutcomeChips } from './CallOutcomeChips';
import { useOutcomeForm } from './useOutcomeForm';

const FOLLOW_UPS = [
  { labelKey: 'tomorrow', dayCount: 1 },
  { labelKey: 'inThreeDays', dayCount: 3 },
  { labelKey: 'nextWeek', dayCount: 7 },
] as const;

/** Fills in how a logged call or message went. A follow-up saves everything in one tap. */
export function OutcomeSheet({ onClose, ...attempt }: ContactAttempt & { onClose: () => void }) {
  const { t } = useTranslation('followUp');
  const { form, submitWithFollowUp } = useOutcomeForm(attempt, onClose);
  const isCall = attempt.interaction.type === 'call';
  return (
    <FormSheet
      title={t(isCall ? 'title.call' : 'title.message', { name: attempt.person.firstName })}
      form={form}
      onClose={onClose}
    >
      {isCall && (
        <CallOutcomeChips
          value={form.values.callOutcome}
          onChange={callOutcome => form.setValue('callOutcome', callOutcome)}
        />
      )}
      <FormTextField form={form} name="summary" label={t('summary')} multiline />
      <Field label={t('followUp')}>
        <Flex row wrap gap="sm">
          {FOLLOW_UPS.map(({ labelKey, dayCount }) => (
            <Chip
              key={labelKey}
              label={t(`delays.${labelKey}`)}
              accessibilityHint={t('followUp')}
              onPress={() => submitWithFollowUp(dayCount)}
            />
          ))}
        </Flex>
      </Field>
    </FormSheet>
  );
}
