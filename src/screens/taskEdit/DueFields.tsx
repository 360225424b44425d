import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateTimeField } from '../../components/form/DateTimeField';
import { Flex } from '../../components/ui/Flex';
import { useCurrentMinute } from '../../hooks/useCurrentTime';
import { OptionalField } from './OptionalField';
import type { TaskForm } from './useTaskForm';

export function DueFields({ form }: { form: TaskForm }) {
  const { t } = useTranslation('tasks');
  const nextHour = dayjs(useCurrentMinute()).add(1, 'hour').startOf('hour').toISOString();
  const { dueAt } = form.values;
  const fieldProps = {
    value: dueAt,
    defaultValue: nextHour,
    onChange: (value: string) => form.setValue('dueAt', value),
  };
  const clearDue = () =>
    form.setValues({ dueAt: null, reminderMinutesBefore: null, isExported: false });
  return (
    <OptionalField clearAction={dueAt !== null && { label: t('form.clearDue'), onPress: clearDue }}>
      <Flex row wrap gap="md" align="flex-start">
        <View style={styles.field}>
          <DateTimeField
            {...fieldProps}
            mode="date"
            label={t('form.dueDate')}
            error={form.getError('dueAt')}
          />
        </View>
        <View style={styles.field}>
          <DateTimeField {...fieldProps} mode="time" label={t('form.dueTime')} />
        </View>
      </Flex>
    </OptionalField>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, maxWidth: '100%' } });
