import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { XIcon } from '../../components/ui/icons';
import type { LabelledAction } from '../../components/ui/option';
import { TextButton } from '../../components/ui/TextButton';
import { spacing } from '../../theme/tokens';

interface OptionalFieldProps {
  /** False while the field has no value. */
  clearAction: LabelledAction | false;
  children: ReactNode;
}

/** Puts the button that clears a picker field below it. */
export function OptionalField({ clearAction, children }: OptionalFieldProps) {
  return (
    <View style={clearAction && styles.withButton}>
      {children}
      {clearAction && <TextButton {...clearAction} icon={XIcon} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The button shares a line with the label of the next field.
  withButton: { marginBottom: -spacing.xl, zIndex: 1 },
  button: { alignSelf: 'flex-end' },
});
