import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { playSaveHaptic } from '../../components/feedback';
import { useMedia } from '../../components/media/useMedia';
import { usePlayback } from '../../components/media/usePlayback';
import { usePermission } from '../../hooks/usePermission';
import { translateError } from '../../i18n/errors';
import { navigateBack } from '../../navigation/navigateBack';
import { showSnackbar } from '../../stores/snackbarStore';

export type RecorderControls = ReturnType<typeof useRecorder>;

export function useRecorder(personId: string) {
  const { t } = useTranslation('media');
  const { recorder } = useMedia();
  const navigation = useNavigation();
  const microphone = usePermission('microphone');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // The duration and the levels change ten times a second, so only their views subscribe to them.
  const { draftId, ...state } = useStore(
    recorder.store,
    useShallow(({ phase, draftId, caption, notice }) => ({ phase, draftId, caption, notice })),
  );
  const playback = usePlayback({ id: draftId ?? '', personId, mediaKey: null });

  // However the member leaves the screen, the recording is saved.
  useFocusEffect(
    useCallback(
      () => () => {
        recorder.closeRecording().then(
          isSaved => isSaved && showSnackbar(t('recorder.saved')),
          (error: unknown) => showSnackbar(translateError(error)),
        );
      },
      [recorder, t],
    ),
  );

  const runCommand = (command: () => Promise<void>, describeError = translateError) => {
    setErrorMessage(null);
    command().catch((error: unknown) => setErrorMessage(describeError(error)));
  };
  const requestRecording = async () => {
    const isGranted = await microphone.requestPermission();
    if (isGranted && navigation.isFocused()) await recorder.startRecording(personId);
  };
  const saveAndLeave = async () => {
    if (!(await recorder.saveRecording())) return;
    playSaveHaptic();
    if (navigation.isFocused()) navigateBack();
  };

  return {
    ...state,
    microphone,
    playback,
    errorMessage: errorMessage ?? playback.errorMessage,
    startRecording: () => runCommand(requestRecording, () => t('recorder.startFailed')),
    pauseRecording: () => runCommand(() => recorder.pauseRecording()),
    stopRecording: () => runCommand(() => recorder.stopRecording()),
    discardRecording: () => runCommand(() => recorder.discardRecording()),
    saveRecording: () => runCommand(saveAndLeave),
    setCaption: (caption: string) => recorder.setCaption(caption),
  };
}
