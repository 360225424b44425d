import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../../theme/tokens';
import { FooterScreen } from '../layout/FooterScreen';
import { StackHeader } from '../layout/StackHeader';
import { Flex } from '../ui/Flex';
import { WarningCircleIcon } from '../ui/icons';
import { IconText } from '../ui/IconText';
import { FormActions, type FormActionsProps } from './FormActions';
import { LeaveGuard } from './LeaveGuard';

interface FormScreenProps extends FormActionsProps {
  title: string;
  headerActions?: ReactNode;
  children: ReactNode;
}

/** A form whose focused field and submit button stay above the keyboard. */
export function FormScreen({ title, headerActions, children, ...actions }: FormScreenProps) {
  const { t } = useTranslation();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <FooterScreen
      header={<StackHeader title={title}>{headerActions}</StackHeader>}
      footer={
        <Flex gap="sm" onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          {/* A field's own error can be scrolled out of view. */}
          {actions.form.hasFieldErrors && (
            <IconText icon={WarningCircleIcon} color="danger" text={t('validation.summary')} />
          )}
          <FormActions {...actions} />
        </Flex>
      }
    >
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + 2 * spacing.xxl}
        keyboardShouldPersistTaps="handled"
      >
        <Flex gap="lg" style={styles.fields}>
          {children}
        </Flex>
      </KeyboardAwareScrollView>
      <LeaveGuard hasUnsavedInput={actions.form.hasUnsavedInput} />
    </FooterScreen>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
