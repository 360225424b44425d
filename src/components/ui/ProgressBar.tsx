import { View } from 'react-native';
import { radii } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';

/** `progress` runs from 0 to 1. */
export function ProgressBar({ label, progress }: { label: string; progress: number }) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.surfacePressed,
  },
  fill: { height: '100%', borderRadius: radii.full, backgroundColor: colors.accent },
}));
