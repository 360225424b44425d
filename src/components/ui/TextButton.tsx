import { StyleSheet } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { Icon, type IconSource } from './Icon';
import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';
import { Text } from './Text';

interface TextButtonProps extends PressableSurfaceProps {
  label: string;
  icon?: IconSource;
  color?: ColorRole;
}

/** A button without a surface, for a secondary action. */
export function TextButton({ label, icon, color = 'accent', style, ...props }: TextButtonProps) {
  return (
    <PressableSurface {...props} style={[styles.button, style]}>
      {icon && <Icon source={icon} size="sm" color={color} />}
      <Text variant="label" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  label: { fontSize: 16 },
});
