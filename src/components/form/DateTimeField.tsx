import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateTimePickerProps } from '../../adapters/dateTimePicker';
import { useAdapters } from '../../hooks/useAppContext';
import { useToday } from '../../hooks/useCurrentTime';
import { formatDay, formatTime } from '../../i18n/dates';
import type { FieldProps } from '../ui/Field';
import { CalendarBlankIcon, ClockIcon } from '../ui/icons';
import { PickerField } from '../ui/PickerField';

interface DateTimeFieldProps
  extends FieldProps, Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'maximumDate'> {
  /** An ISO time. */
  value: string | null;
  /** Where the picker opens while `value` is null; by default, now. */
  defaultValue?: string;
  onChange: (value: string) => void;
}

/** Edits the date or the time of `value` with the system's picker. */
export function DateTimeField(props: DateTimeFieldProps) {
  const { mode, value, defaultValue, onChange, minimumDate, maximumDate, ...field } = props;
  const { t } = useTranslation();
  const { DateTimePicker, clock } = useAdapters();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = (time: string) =>
    mode === 'date' ? formatDay(time, today) : formatTime(time);

  return (
    <>
      <PickerField
        {...field}
        icon={mode === 'date' ? CalendarBlankIcon : ClockIcon}
        valueText={value === null ? undefined : formatValue(value)}
        placeholder={t('actions.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          title={field.label}
          mode={mode}
          value={new Date(value ?? defaultValue ?? clock.now())}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onDismiss={() => setIsOpen(false)}
          onConfirm={date => {
            setIsOpen(false);
            onChange(date.toISOString());
          }}
        />
      )}
    </>
  );
}
