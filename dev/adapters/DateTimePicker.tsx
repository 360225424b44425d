import dayjs from 'dayjs';
import { useState } from 'react';
import type { DateTimePickerProps } from '../../src/adapters/dateTimePicker';
import { Button } from '../../src/components/ui/Button';
import { Sheet } from '../../src/components/ui/Sheet';
import { TextField } from '../../src/components/ui/TextField';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** Takes the value as text, in a field that is labelled with its format. */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  const { title, mode, value, minimumDate, maximumDate, onConfirm, onDismiss } = props;
  const [parts, setParts] = useState({
    date: dayjs(value).format(FORMATS.date),
    time: dayjs(value).format(FORMATS.time),
  });
  const result = dayjs(`${parts.date}T${parts.time}`);
  const isSelectable =
    result.format(FORMATS[mode]) === parts[mode] &&
    !(minimumDate && result.isBefore(minimumDate, 'day')) &&
    !(maximumDate && result.isAfter(maximumDate, 'day'));

  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={
        <Button label="OK" disabled={!isSelectable} onPress={() => onConfirm(result.toDate())} />
      }
    >
      <TextField
        label={FORMATS[mode]}
        value={parts[mode]}
        onChangeText={text => setParts({ ...parts, [mode]: text })}
      />
    </Sheet>
  );
}
