import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon, type IconSource } from '../../../components/ui/Icon';
import {
  RAISED_COLORS,
  RaisedControl,
  type RaisedVariant,
} from '../../../components/ui/RaisedControl';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';

interface QuickActionButtonProps {
  icon: IconSource;
  text: string;
  /** The name for screen readers; by default, `text`. */
  label?: string;
  variant?: RaisedVariant;
  disabled?: boolean;
  onPress: () => void;
}

/** Four fit a row at the default font size, and two at the largest. */
const MIN_WIDTH = 64;

export function QuickActionButton({
  icon,
  text,
  label = text,
  variant = 'secondary',
  ...props
}: QuickActionButtonProps) {
  const { fontScale } = useWindowDimensions();
  const color = RAISED_COLORS[variant].content;
  return (
    <RaisedControl
      {...props}
      label={label}
      variant={variant}
      style={{ flexGrow: 1, flexBasis: MIN_WIDTH * fontScale }}
      faceStyle={styles.face}
    >
      <Icon source={icon} color={color} />
      <Text variant="label" color={color} align="center">
        {text}
      </Text>
    </RaisedControl>
  );
}

const styles = StyleSheet.create({ face: { gap: spacing.xxs, paddingVertical: spacing.md } });
