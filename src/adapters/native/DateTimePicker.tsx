import SystemPicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Sheet } from '../../components/ui/Sheet';
import { useTheme } from '../../theme/useTheme';
import type { DateTimePickerProps } from '../dateTimePicker';

function AndroidPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  // The dialog reopens and loses its selection whenever a prop changes, so it gets the first ones.
  const [picker] = useState(
    <SystemPicker
      {...{ mode, value, minimumDate, maximumDate, onDismiss }}
      onValueChange={(_, date) => onConfirm(date)}
      onError={onDismiss}
    />,
  );
  return picker;
}

function IosPicker({ title, value, onConfirm, onDismiss, ...pickerProps }: DateTimePickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={<Button label={t('actions.done')} onPress={() => onConfirm(selectedDate)} />}
    >
      <SystemPicker
        {...pickerProps}
        value={selectedDate}
        display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
        accentColor={colors.accent}
        style={{ alignSelf: 'center' }}
        onValueChange={(_, date) => setSelectedDate(date)}
      />
    </Sheet>
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
