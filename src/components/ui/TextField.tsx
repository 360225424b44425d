import { useImperativeHandle, useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { TextInput, View, type TextInputInstance } from 'react-native';
import { spacing } from '../../theme/tokens';
import { textStyles } from '../../theme/typography';
import { createStyleHook, useTheme } from '../../theme/useTheme';
import { Field, useFieldBoxStyles, type FieldProps } from './Field';
import { useAutoFocus } from './useAutoFocus';

type TextBoxProps = ComponentProps<typeof TextInput> & {
  label: string;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export type TextFieldProps = FieldProps & TextBoxProps;

export function TextField({ hint, error, ...props }: TextFieldProps) {
  return (
    <Field label={props.label} hint={hint} error={error}>
      <TextBox {...props} isInvalid={Boolean(error)} accessibilityHint={error ?? hint} />
    </Field>
  );
}

/** A text input whose `label` is for screen readers only. */
export function TextBox({
  ref,
  label,
  leading,
  trailing,
  isInvalid,
  ...props
}: TextBoxProps & { isInvalid?: boolean }) {
  const { colors, mode } = useTheme();
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInputInstance>(null);
  useImperativeHandle(ref, () => inputRef.current!, []);
  const autoFocus = useAutoFocus(inputRef, props.autoFocus);
  return (
    <View style={[boxStyles.box, isFocused && boxStyles.focused, isInvalid && boxStyles.invalid]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        aria-label={label}
        keyboardAppearance={mode}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        {...props}
        ref={inputRef}
        autoFocus={autoFocus}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, props.multiline && styles.multiline, props.style]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  leading: { marginRight: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    // A line height would shift the text of a single-line input on iOS.
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    color: colors.text,
    paddingLeft: 0,
    paddingRight: spacing.lg,
    paddingVertical: spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, maxHeight: 224, textAlignVertical: 'top' },
}));
