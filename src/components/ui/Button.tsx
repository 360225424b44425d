import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconSource } from './Icon';
import { RAISED_COLORS, RaisedControl, type RaisedVariant } from './RaisedControl';
import { Text } from './Text';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: RaisedVariant;
  icon?: IconSource;
  disabled?: boolean;
  busy?: boolean;
  /** Shares the width of a row with its siblings. */
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ variant = 'primary', icon, grow, style, ...props }: ButtonProps) {
  const { colors } = useTheme();
  const color = RAISED_COLORS[variant].content;
  return (
    <RaisedControl
      {...props}
      variant={variant}
      style={[grow && styles.grow, style]}
      faceStyle={styles.face}
    >
      {props.busy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon source={icon} color={color} />
      )}
      <Text variant="title" color={color} align="center">
        {props.label}
      </Text>
    </RaisedControl>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1, flexShrink: 1 },
  face: {
    minHeight: 52,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
