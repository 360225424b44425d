import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { uploadsQuery } from '../../db/queries/mediaFiles';
import type { VoiceNote } from '../../db/tables';
import { formatDuration } from '../../domain/recordingDuration';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { radii, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Banner } from '../ui/Banner';
import { Flex } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { ClockIcon, CloudCheckIcon, PauseIcon, PlayIcon } from '../ui/icons';
import { IconText } from '../ui/IconText';
import { ProgressBar } from '../ui/ProgressBar';
import { RaisedControl } from '../ui/RaisedControl';
import { Text } from '../ui/Text';
import { KeepAwake } from './KeepAwake';
import { UploadStatus } from './UploadStatus';
import { usePlayback } from './usePlayback';

/** Plays a voice note that is not retracted, and shows the state of its upload. */
export function VoiceNotePlayer({ voiceNote }: { voiceNote: VoiceNote }) {
  const { t } = useTranslation('media');
  const { colors } = useTheme();
  const playback = usePlayback(voiceNote);
  const { data: uploads } = useLocalQuery(uploadsQuery);
  const upload = uploads?.find(({ id }) => id === voiceNote.id);
  const isOnAnotherPhone = uploads !== undefined && !upload && !voiceNote.mediaKey;
  const durationMs = voiceNote.durationSec * 1000;
  const positionMs = Math.min(playback.positionMs, durationMs);

  return (
    <Flex gap="xs" style={styles.player}>
      <Flex row gap="md">
        <RaisedControl
          label={t(playback.isActive ? 'player.pause' : 'player.play')}
          variant="primary"
          radius={radii.full}
          disabled={isOnAnotherPhone && !playback.isActive}
          onPress={playback.togglePlayback}
        >
          {playback.isLoading ? (
            <ActivityIndicator aria-hidden color={colors.textInverse} />
          ) : (
            <Icon
              source={playback.isActive ? PauseIcon : PlayIcon}
              color="textInverse"
              weight="fill"
            />
          )}
        </RaisedControl>
        <Flex grow>
          <ProgressBar label={t('player.progress')} progress={positionMs / (durationMs || 1)} />
        </Flex>
        <Text variant="metadata" style={styles.time}>
          {positionMs > 0 && `${formatDuration(positionMs)} / `}
          {formatDuration(durationMs)}
        </Text>
      </Flex>
      {upload && <UploadStatus upload={upload} />}
      {!upload && voiceNote.mediaKey !== null && (
        <IconText icon={CloudCheckIcon} text={t('state.uploaded')} />
      )}
      {isOnAnotherPhone && <IconText icon={ClockIcon} text={t('state.onAnotherPhone')} />}
      {playback.errorMessage !== null && <Banner tone="warning" message={playback.errorMessage} />}
      {playback.isActive && <KeepAwake />}
    </Flex>
  );
}

const styles = StyleSheet.create({
  player: { paddingVertical: spacing.xs },
  time: { fontVariant: ['tabular-nums'] },
});
