import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { Flex } from '../../../components/ui/Flex';
import { Icon } from '../../../components/ui/Icon';
import { PencilSimpleIcon, PushPinIcon } from '../../../components/ui/icons';
import { IconText } from '../../../components/ui/IconText';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';
import { createStyleHook } from '../../../theme/useTheme';

export function PinnedNoteCard({ text, onPress }: { text: string | null; onPress: () => void }) {
  const { t } = useTranslation(['person', 'common']);
  const styles = useStyles();
  return (
    <Card accessibilityHint={t('common:actions.edit')} onPress={onPress} style={styles.card}>
      <Flex row gap="sm" justify="space-between">
        <IconText icon={PushPinIcon} text={t('common:fields.pinnedNote')} color="accent" />
        <Icon source={PencilSimpleIcon} size="sm" color="accent" />
      </Flex>
      <Text color={text ? 'text' : 'textSecondary'}>{text || t('pinnedNote.placeholder')}</Text>
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  card: { gap: spacing.xs, paddingVertical: spacing.md, backgroundColor: colors.accentSurface },
}));
