import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import { Screen } from '../layout/Screen';
import { StackHeader } from '../layout/StackHeader';
import { FormActions, type FormActionsProps } from './FormActions';
import { LeaveGuard } from './LeaveGuard';

interface FormScreenProps extends FormActionsProps {
  title: string;
  headerActions?: ReactNode;
  children: ReactNode;
}

/** A form whose focused field and submit button stay above the keyboard. */
export function FormScreen({ title, headerActions, children, ...actions }: FormScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen header={<StackHeader title={title}>{headerActions}</StackHeader>}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.fields}>{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
        >
          <FormActions {...actions} />
        </View>
      </KeyboardStickyView>
      <LeaveGuard hasUnsavedInput={actions.form.hasUnsavedInput} />
    </Screen>
  );
}

const useStyles = createStyleHook(colors => ({
  fields: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    backgroundColor: colors.background,
  },
}));
