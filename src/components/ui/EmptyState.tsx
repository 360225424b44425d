import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message: string;
  /** The buttons that offer the next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon source={icon} size="lg" color="accent" />
      </View>
      <Text variant="section" role="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxl,
  },
  iconCircle: {
    marginBottom: spacing.sm,
    padding: spacing.gutter,
    borderRadius: radii.full,
    backgroundColor: colors.accentSurface,
  },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.lg },
}));
