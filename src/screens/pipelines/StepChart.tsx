import { View } from 'react-native';
import { Flex } from '../../components/ui/Flex';
import { Text } from '../../components/ui/Text';
import type { StepSummary } from '../../db/queries/board';
import { radii, spacing } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';

/** One bar per step, scaled to the fullest step. The people who need action are its first part. */
export function StepChart({ steps }: { steps: StepSummary[] }) {
  const styles = useStyles();
  const maxCount = Math.max(1, ...steps.map(step => step.personCount));
  const getWidth = (count: number) => `${(100 * count) / maxCount}%` as const;
  return (
    <Flex gap="sm" style={styles.chart}>
      {steps.map(({ id, name, personCount, actionCount }) => (
        <Flex key={id} row gap="md">
          <Text variant="metadata" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text variant="metadata">{personCount}</Text>
          <View style={styles.track}>
            <View style={[styles.actionBar, { width: getWidth(actionCount) }]} />
            <View style={[styles.bar, { width: getWidth(personCount - actionCount) }]} />
          </View>
        </Flex>
      ))}
    </Flex>
  );
}

const useStyles = createStyleHook(colors => ({
  chart: { marginTop: spacing.xs },
  name: { flex: 1 },
  track: {
    width: '36%',
    height: 8,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.surfacePressed,
  },
  actionBar: { backgroundColor: colors.warning },
  bar: { backgroundColor: colors.accent },
}));
