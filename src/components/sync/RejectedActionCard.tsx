import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { UnsentAction } from '../../db/queries/unsentActions';
import { useWorkspace } from '../../hooks/useWorkspace';
import { showSnackbar } from '../../stores/snackbarStore';
import { spacing } from '../../theme/tokens';
import { reportSave } from '../feedback';
import { Card } from '../ui/Card';
import { Flex } from '../ui/Flex';
import { WarningCircleIcon } from '../ui/icons';
import { IconText } from '../ui/IconText';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { describeAction, describeRejection } from './describeAction';

/** One import of contacts can hold thousands of mutations. */
const MAX_TEXT_COUNT = 5;

interface RejectedActionCardProps {
  action: UnsentAction;
  today: string;
  onDiscard: () => void;
}

export function RejectedActionCard({ action, today, onDiscard }: RejectedActionCardProps) {
  const { t } = useTranslation(['sync', 'common']);
  const { adapters, sync } = useWorkspace();
  const { subject, summary, writtenTexts } = describeAction(action, today);
  const hiddenCount = writtenTexts.length - MAX_TEXT_COUNT;
  const shareAction = () => {
    adapters.sharing
      .shareText([`${subject}\n${summary}`, ...writtenTexts].join('\n\n'))
      .catch(() => showSnackbar(t('shareFailed')));
  };
  const buttons = [
    { label: t('common:actions.retry'), onPress: () => reportSave(sync.retryActions([action.id])) },
    { label: t('share'), onPress: shareAction },
    { label: t('common:actions.discard'), onPress: onDiscard, color: 'danger' as const },
  ];

  return (
    <Card style={styles.card}>
      <Flex gap="xxs">
        <Text variant="title" numberOfLines={2}>
          {subject}
        </Text>
        <Text variant="metadata" color="textSecondary">
          {summary}
        </Text>
      </Flex>
      {writtenTexts.slice(0, MAX_TEXT_COUNT).map((text, index) => (
        <Text key={index}>{text}</Text>
      ))}
      {hiddenCount > 0 && (
        <Text variant="metadata" color="textSecondary">
          {t('moreLines', { count: hiddenCount })}
        </Text>
      )}
      <IconText icon={WarningCircleIcon} text={describeRejection(action)} color="danger" />
      <Flex row wrap style={styles.buttons}>
        {buttons.map(button => (
          <TextButton
            key={button.label}
            {...button}
            aria-label={`${button.label}, ${subject}`}
            accessibilityHint={summary}
          />
        ))}
      </Flex>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  buttons: { marginHorizontal: -spacing.md, marginBottom: -spacing.sm },
});
