import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { NetworkError } from '../../services/api/errors';
import { IDLE_PLAYER_STATE, type VoiceReference } from '../../services/media/voicePlayer';
import { useMedia } from './useMedia';

export interface Playback {
  /** True from the tap on Play, so also while the file loads. */
  isActive: boolean;
  isLoading: boolean;
  positionMs: number;
  errorMessage: string | null;
  togglePlayback: () => void;
}

/** Controls the playback of one voice note. It holds no state, so a recycled row can use it. */
export function usePlayback(voiceNote: VoiceReference): Playback {
  const { t } = useTranslation('media');
  const { player } = useMedia();
  const { id } = voiceNote;
  const { phase, positionMs, error } = useStore(player.store, state =>
    state.voiceNoteId === id ? state : IDLE_PLAYER_STATE,
  );
  // Nothing may play without a Pause button in reach.
  useFocusEffect(useCallback(() => () => player.pauseVoiceNote(id), [id, player]));

  const isActive = phase === 'loading' || phase === 'starting' || phase === 'playing';
  const errorKey = error instanceof NetworkError ? 'player.offline' : 'player.failed';
  return {
    isActive,
    isLoading: phase === 'loading',
    positionMs,
    errorMessage: phase === 'failed' ? t(errorKey) : null,
    togglePlayback() {
      if (isActive) player.pauseVoiceNote(id);
      else void player.playVoiceNote(voiceNote);
    },
  };
}
