import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme/tokens';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Called after `onClose`. */
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks for a confirmation. It is open for as long as it is mounted. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
  onClose,
}: DialogProps) {
  const { t } = useTranslation();
  return (
    <Overlay label={title} position="center" onClose={onClose} style={styles.dialog}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <Text variant="subheading" role="heading">
          {title}
        </Text>
        <Text color="textSecondary" style={styles.message}>
          {message}
        </Text>
        <Button
          label={confirmLabel}
          variant={destructive ? 'danger' : 'primary'}
          onPress={() => {
            onClose();
            onConfirm();
          }}
        />
        <Button label={cancelLabel ?? t('actions.cancel')} variant="secondary" onPress={onClose} />
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { margin: spacing.xl, borderRadius: radii.lg },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.sm, padding: spacing.xl },
  message: { marginBottom: spacing.md },
});
