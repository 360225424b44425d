import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from '../../components/ui/Icon';
import {
  RAISED_COLORS,
  RaisedControl,
  type RaisedVariant,
} from '../../components/ui/RaisedControl';
import { Text } from '../../components/ui/Text';
import { radii, spacing } from '../../theme/tokens';

/** Three buttons share the width, so a larger label would break within a word. */
const MAX_LABEL_SCALE = 1.2;

interface RecorderButtonProps {
  label: string;
  icon: IconSource;
  variant?: RaisedVariant;
  disabled?: boolean;
  onPress: () => void;
}

export function RecorderButton({ icon, variant = 'secondary', ...props }: RecorderButtonProps) {
  const color = RAISED_COLORS[variant].content;
  return (
    <RaisedControl
      {...props}
      variant={variant}
      radius={radii.lg}
      style={styles.button}
      faceStyle={styles.face}
    >
      <Icon source={icon} size="lg" color={color} weight="fill" />
      <Text variant="label" color={color} align="center" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {props.label}
      </Text>
    </RaisedControl>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  face: { minHeight: 100, gap: spacing.xs, padding: spacing.xxs },
});
