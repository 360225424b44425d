import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';

interface CardProps extends Partial<PressableSurfaceProps> {
  children: ReactNode;
}

export function Card({ onPress, style, children, ...pressableProps }: CardProps) {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <PressableSurface {...pressableProps} onPress={onPress} style={[styles.card, style]}>
      {children}
    </PressableSurface>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
}));
