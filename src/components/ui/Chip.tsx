import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import { Icon, type IconSource } from './Icon';
import { CheckIcon } from './icons';
import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';
import { Text } from './Text';

interface ChipProps extends PressableSurfaceProps {
  label: string;
  icon?: IconSource;
  trailingIcon?: IconSource;
  /** With the role `radio` or `checkbox`, a selected chip also shows a check mark. */
  selected?: boolean;
}

export function Chip({ label, icon, trailingIcon, selected = false, ...props }: ChipProps) {
  const styles = useStyles();
  const isCheckable = props.role === 'radio' || props.role === 'checkbox';
  const leadingIcon = isCheckable && selected ? CheckIcon : icon;
  const color = selected ? 'accent' : 'text';
  return (
    <PressableSurface
      {...props}
      aria-checked={isCheckable ? selected : undefined}
      style={[styles.chip, selected && styles.selected]}
    >
      {leadingIcon && <Icon source={leadingIcon} size="sm" color={color} />}
      <Text variant="label" color={color} numberOfLines={2}>
        {label}
      </Text>
      {trailingIcon && <Icon source={trailingIcon} size="sm" color={color} />}
    </PressableSurface>
  );
}

const useStyles = createStyleHook(colors => ({
  chip: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accentSurface },
}));
