import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { DISABLED_OPACITY } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';

export interface PressableSurfaceProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A flat tap target that darkens and shrinks while pressed. */
export function PressableSurface({ style, onPress, ...props }: PressableSurfaceProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  pressed: { backgroundColor: colors.surfacePressed, transform: [{ scale: 0.98 }] },
  disabled: { opacity: DISABLED_OPACITY },
}));
