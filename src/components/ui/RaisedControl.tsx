import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import type { ColorRole } from '../../theme/colors';
import { DISABLED_OPACITY, durationsMs, radii, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export const RAISED_COLORS = {
  primary: { face: 'accent', edge: 'accentEdge', content: 'textInverse' },
  secondary: { face: 'surface', edge: 'surfaceEdge', content: 'text' },
  danger: { face: 'danger', edge: 'dangerEdge', content: 'textInverse' },
} as const satisfies Record<string, Record<string, ColorRole>>;

export type RaisedVariant = keyof typeof RAISED_COLORS;

interface RaisedControlProps {
  label: string;
  variant: RaisedVariant;
  onPress: () => void;
  disabled?: boolean;
  busy?: boolean;
  radius?: number;
  style?: StyleProp<ViewStyle>;
  faceStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const EDGE_HEIGHT = 3;

/** A button whose face stands on a darker edge, and moves down onto it while pressed. */
export function RaisedControl(props: RaisedControlProps) {
  const {
    label,
    variant,
    onPress,
    disabled,
    busy,
    radius = radii.md,
    style,
    faceStyle,
    children,
  } = props;
  const { colors } = useTheme();
  const hasReducedMotion = useReducedMotion();
  const { face, edge } = RAISED_COLORS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      needsOffscreenAlphaCompositing={disabled}
      style={[styles.control, disabled && styles.disabled, style]}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.edge, { backgroundColor: colors[edge], borderRadius: radius }]} />
          <Animated.View
            style={{
              flexGrow: 1,
              transform: [{ translateY: pressed ? EDGE_HEIGHT : 0 }],
              transitionProperty: hasReducedMotion ? 'none' : 'transform',
              transitionDuration: pressed ? durationsMs.press : durationsMs.release,
            }}
          >
            <View
              style={[
                styles.face,
                { backgroundColor: colors[face], borderRadius: radius },
                faceStyle,
              ]}
            >
              {children}
            </View>
          </Animated.View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  control: { paddingBottom: EDGE_HEIGHT },
  disabled: { opacity: DISABLED_OPACITY },
  edge: { position: 'absolute', top: EDGE_HEIGHT, right: 0, bottom: 0, left: 0 },
  face: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
