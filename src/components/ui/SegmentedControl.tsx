import { View } from 'react-native';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { createStyleHook } from '../../theme/useTheme';
import type { ChoiceProps } from './option';
import { PressableSurface } from './PressableSurface';
import { Text } from './Text';

/** Switches between two or three views of a screen. `label` is for screen readers. */
export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableSurface
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'text' : 'textSecondary'} align="center">
              {option.label}
            </Text>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: { flexDirection: 'row', borderRadius: radii.md, backgroundColor: colors.surface },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.field, borderColor: colors.border },
}));
