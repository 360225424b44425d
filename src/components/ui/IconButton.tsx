import { StyleSheet } from 'react-native';
import { TONES, type Tone } from '../../theme/colors';
import { radii, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconSource } from './Icon';
import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';

interface IconButtonProps extends PressableSurfaceProps {
  icon: IconSource;
  label: string;
  /** Gives the button a tinted circle. */
  tone?: Tone;
}

export function IconButton({ icon, label, tone, style, ...props }: IconButtonProps) {
  const { colors } = useTheme();
  const backgroundColor = tone && colors[TONES[tone].background];
  return (
    <PressableSurface
      {...props}
      aria-label={label}
      style={[styles.button, { backgroundColor }, style]}
    >
      <Icon source={icon} color={tone && TONES[tone].foreground} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
