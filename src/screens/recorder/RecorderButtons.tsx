import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/ui/Dialog';
import { Flex } from '../../components/ui/Flex';
import {
  CheckCircleIcon,
  MicrophoneIcon,
  PauseIcon,
  PlayIcon,
  StopIcon,
  TrashIcon,
} from '../../components/ui/icons';
import { RecorderButton } from './RecorderButton';
import type { RecorderControls } from './useRecorder';

/** Delete, Record and Stop; once stopped, Delete, Play and Save. */
export function RecorderButtons({ controls }: { controls: RecorderControls }) {
  const { t } = useTranslation(['media', 'common']);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { phase, playback } = controls;

  const recordButton = {
    icon: MicrophoneIcon,
    variant: 'danger',
    disabled: controls.microphone.isRefused,
    onPress: controls.startRecording,
  } as const;
  const pauseButton = { icon: PauseIcon, label: t('recorder.pause') };
  const playButton = { icon: PlayIcon, label: t('recorder.play') };
  const middleButtons = {
    idle: { ...recordButton, label: t('recorder.record') },
    recording: { ...pauseButton, onPress: controls.pauseRecording },
    paused: { ...recordButton, label: t('recorder.resume') },
    stopped: {
      ...(playback.isActive ? pauseButton : playButton),
      onPress: playback.togglePlayback,
    },
  };

  return (
    <Flex row gap="sm" align="stretch">
      <RecorderButton
        icon={TrashIcon}
        label={t('common:actions.delete')}
        disabled={phase === 'idle'}
        onPress={() => {
          controls.pauseRecording();
          setIsConfirmingDiscard(true);
        }}
      />
      <RecorderButton {...middleButtons[phase]} />
      {phase === 'stopped' ? (
        <RecorderButton
          icon={CheckCircleIcon}
          label={t('common:actions.save')}
          variant="primary"
          onPress={controls.saveRecording}
        />
      ) : (
        <RecorderButton
          icon={StopIcon}
          label={t('recorder.stop')}
          variant={phase === 'recording' ? 'danger' : 'secondary'}
          disabled={phase === 'idle'}
          onPress={controls.stopRecording}
        />
      )}
      {isConfirmingDiscard && (
        <Dialog
          title={t('recorder.deleteTitle')}
          message={t('recorder.deleteMessage')}
          confirmLabel={t('recorder.deleteConfirm')}
          destructive
          onConfirm={controls.discardRecording}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Flex>
  );
}
