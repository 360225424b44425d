import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useMedia } from '../../components/media/useMedia';
import { Flex } from '../../components/ui/Flex';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { formatDuration, MAX_RECORDING_MS } from '../../domain/recordingDuration';
import { LevelMeter } from './LevelMeter';

const LIMIT_WARNING_MS = 60_000;

/** The phase and the timer, above the level meter or, once stopped, the playback progress. */
export function RecorderDisplay({ playbackPositionMs }: { playbackPositionMs: number }) {
  const { t } = useTranslation('media');
  const { phase, durationMs, levels } = useStore(useMedia().recorder.store);
  const remainingMs = Math.ceil((MAX_RECORDING_MS - durationMs) / 1000) * 1000;
  const isNearLimit = remainingMs <= LIMIT_WARNING_MS;
  const positionMs = Math.min(playbackPositionMs, durationMs);

  return (
    <Flex gap="lg" justify="center" style={styles.display}>
      <Flex align="center">
        <Text
          variant="title"
          color={phase === 'recording' ? 'danger' : 'textSecondary'}
          align="center"
        >
          {t(`recorder.phases.${phase}`)}
        </Text>
        <Text variant="heading" role="timer" maxFontSizeMultiplier={1.2} style={styles.timer}>
          {formatDuration(positionMs || durationMs)}
        </Text>
      </Flex>
      {phase === 'stopped' ? (
        <ProgressBar label={t('player.progress')} progress={positionMs / (durationMs || 1)} />
      ) : (
        <>
          <LevelMeter levels={levels} isLive={phase === 'recording'} />
          <Text variant="metadata" color={isNearLimit ? 'warning' : 'textSecondary'} align="center">
            {isNearLimit
              ? t('recorder.remaining', { time: formatDuration(remainingMs) })
              : t('recorder.limit')}
          </Text>
        </>
      )}
    </Flex>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1 },
  timer: { fontSize: 80, lineHeight: 100, fontVariant: ['tabular-nums'] },
});
