/** The picker is open for as long as it is mounted. */
export interface DateTimePickerProps {
  title: string;
  /** Picking a date keeps the time of `value`, and picking a time keeps its date. */
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}
