import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Flex } from '../../../components/ui/Flex';
import { Icon, type IconSource } from '../../../components/ui/Icon';
import type { LabelledAction } from '../../../components/ui/option';
import { Text } from '../../../components/ui/Text';
import { TextButton } from '../../../components/ui/TextButton';
import { useToday } from '../../../hooks/useCurrentTime';
import { useMembers } from '../../../hooks/useMembers';
import { formatDayAndTime } from '../../../i18n/dates';
import { radii, spacing } from '../../../theme/tokens';
import { createStyleHook } from '../../../theme/useTheme';

interface EntryFrameProps {
  icon: IconSource;
  title: string;
  /** A task does not record who created it. */
  authorId?: string;
  time: string;
  /** A control beside the title. */
  control?: ReactNode;
  /** A button below the content. */
  action?: LabelledAction | false;
  children?: ReactNode;
}

/** The icon, title, author and date of a timeline entry, with a line that leads to the next one. */
export function EntryFrame(props: EntryFrameProps) {
  const { icon, title, authorId, time, control, action, children } = props;
  const styles = useStyles();
  const today = useToday();
  const { getAuthorName } = useMembers();
  const bylineParts = [authorId && getAuthorName(authorId), formatDayAndTime(time, today)];
  return (
    <Flex row gap="md" align="stretch">
      <Flex align="center">
        <View style={styles.iconCircle}>
          <Icon source={icon} size="sm" />
        </View>
        <View style={styles.connector} />
      </Flex>
      <Flex grow gap="xs" style={styles.content}>
        <Flex row align="flex-start">
          <Flex grow accessible>
            <Text variant="title">{title}</Text>
            <Text variant="metadata" color="textSecondary">
              {bylineParts.filter(Boolean).join(' · ')}
            </Text>
          </Flex>
          <View style={styles.control}>{control}</View>
        </Flex>
        {children}
        {action && <TextButton {...action} style={styles.action} />}
      </Flex>
    </Flex>
  );
}

const useStyles = createStyleHook(colors => ({
  iconCircle: { padding: spacing.sm, borderRadius: radii.full, backgroundColor: colors.surface },
  connector: { flex: 1, width: 2, backgroundColor: colors.surface },
  content: { paddingBottom: spacing.xl },
  control: { marginVertical: -spacing.xs, marginRight: -spacing.md },
  action: { alignSelf: 'flex-start', marginLeft: -spacing.md, marginBottom: -spacing.md },
}));
