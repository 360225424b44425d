import { StyleSheet, View } from 'react-native';
import { Flex } from '../../components/ui/Flex';
import { LEVEL_COUNT } from '../../services/media/voiceRecorder';
import { radii } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

const METER_HEIGHT = 88;
const BAR_WIDTH = 4;

/** The microphone's level over the last few seconds, with the newest at the right. */
export function LevelMeter({ levels, isLive }: { levels: number[]; isLive: boolean }) {
  const { colors } = useTheme();
  const backgroundColor = isLive ? colors.danger : colors.border;
  return (
    <Flex row justify="space-between" aria-hidden style={styles.meter}>
      {Array.from({ length: LEVEL_COUNT }, (_, index) => {
        const level = levels.at(index - LEVEL_COUNT) ?? 0;
        const height = Math.max(BAR_WIDTH, level * METER_HEIGHT);
        return <View key={index} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </Flex>
  );
}

const styles = StyleSheet.create({
  meter: { height: METER_HEIGHT },
  bar: { width: BAR_WIDTH, borderRadius: radii.full },
});
