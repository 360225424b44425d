import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CallOutcomeChips } from '../../../components/followUp/CallOutcomeChips';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormTextField } from '../../../components/form/FormTextField';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { Field } from '../../../components/ui/Field';
import { Flex } from '../../../components/ui/Flex';
import { useCurrentMinute } from '../../../hooks/useCurrentTime';
import { ENTRY_ICONS } from '../entryIcons';
import { RemovedPersonBanner } from './RemovedPersonBanner';
import { useInteractionForm } from './useInteractionForm';

const INTERACTION_TYPES = ['visit', 'meeting', 'call', 'message'] as const;

/** Logs an interaction that has already taken place. */
export function InteractionSheet({ personId, onClose }: { personId: string; onClose: () => void }) {
  const { t } = useTranslation(['person', 'followUp']);
  const form = useInteractionForm(personId, onClose);
  const now = useCurrentMinute();
  const { type, occurredAt, callOutcome } = form.values;
  const setOccurredAt = (time: string) => form.setValue('occurredAt', time);

  return (
    <FormSheet title={t('add.interaction')} form={form} onClose={onClose}>
      <RemovedPersonBanner personId={personId} />
      <ChipGroup
        label={t('entryKind')}
        options={INTERACTION_TYPES.map(value => ({
          value,
          label: t(`kinds.${value}`),
          icon: ENTRY_ICONS[value],
        }))}
        value={type}
        onChange={value => form.setValue('type', value)}
      />
      {type === 'call' && (
        <Field label={t('followUp:outcome')}>
          <CallOutcomeChips
            value={callOutcome}
            onChange={value => form.setValue('callOutcome', value)}
          />
        </Field>
      )}
      <Flex row wrap gap="sm" align="flex-start">
        <View style={styles.dateField}>
          <DateTimeField
            mode="date"
            label={t('interaction.date')}
            value={occurredAt}
            maximumDate={new Date(now)}
            onChange={setOccurredAt}
          />
        </View>
        <View style={styles.timeField}>
          <DateTimeField
            mode="time"
            label={t('interaction.time')}
            value={occurredAt}
            error={form.getError('occurredAt')}
            onChange={setOccurredAt}
          />
        </View>
      </Flex>
      <FormTextField form={form} name="summary" label={t('followUp:summary')} multiline />
      <FormTextField
        form={form}
        name="durationMin"
        label={t('interaction.duration')}
        inputMode="numeric"
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  dateField: { flexGrow: 1, flexBasis: 165 },
  timeField: { flexGrow: 1, flexBasis: 145 },
});
