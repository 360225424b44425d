import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Field, useFieldBoxStyles, type FieldProps } from './Field';
import { Icon, type IconSource } from './Icon';
import { CaretDownIcon } from './icons';
import { PressableSurface } from './PressableSurface';
import { Text } from './Text';

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder: string;
  icon?: IconSource;
  onPress: () => void;
}

/** A field that shows its value and opens a picker. */
export function PickerField({
  valueText,
  placeholder,
  icon = CaretDownIcon,
  onPress,
  ...field
}: PickerFieldProps) {
  const boxStyles = useFieldBoxStyles();
  return (
    <Field {...field}>
      <PressableSurface
        aria-label={`${field.label}, ${valueText ?? placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[boxStyles.box, styles.box, Boolean(field.error) && boxStyles.invalid]}
      >
        <Text color={valueText === undefined ? 'textSecondary' : 'text'}>
          {valueText ?? placeholder}
        </Text>
        <Icon source={icon} size="sm" color="textSecondary" />
      </PressableSurface>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
