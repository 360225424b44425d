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
import { RecorderKey } from './RecorderKey';
import type { RecorderControls } from './useRecorder';

/** Delete, Record and Stop; once stopped, Delete, Play and Save. */
export function RecorderKeys({ controls }: { controls: RecorderControls }) {
  const { t } = useTranslation(['media', 'common']);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { phase, playback } = controls;

  const recordKey = {
    icon: MicrophoneIcon,
    variant: 'danger',
    disabled: controls.microphone.isRefused,
    onPress: controls.startRecording,
  } as const;
  const pauseKey = { icon: PauseIcon, label: t('recorder.pause') };
  const playKey = { icon: PlayIcon, label: t('recorder.play') };
  const middleKeys = {
    idle: { ...recordKey, label: t('recorder.record') },
    recording: { ...pauseKey, onPress: controls.pauseRecording },
    paused: { ...recordKey, label: t('recorder.resume') },
    stopped: { ...(playback.isActive ? pauseKey : playKey), onPress: playback.togglePlayback },
  };

  return (
    <Flex row gap="sm" align="stretch">
      <RecorderKey
        icon={TrashIcon}
        label={t('common:actions.delete')}
        disabled={phase === 'idle'}
        onPress={() => {
          controls.pauseRecording();
          setIsConfirmingDiscard(true);
        }}
      />
      <RecorderKey {...middleKeys[phase]} />
      {phase === 'stopped' ? (
        <RecorderKey
          icon={CheckCircleIcon}
          label={t('common:actions.save')}
          variant="primary"
          onPress={controls.saveRecording}
        />
      ) : (
        <RecorderKey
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
