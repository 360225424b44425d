import { View } from 'react-native';
import { radii, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row is the tap target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = createStyleHook(colors => ({
  track: {
    width: 52,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radii.full, backgroundColor: colors.textInverse },
}));
