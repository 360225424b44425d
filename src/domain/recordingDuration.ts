import { fieldLimits } from './fieldLimits.generated';

export const MAX_RECORDING_MS = fieldLimits.VoiceNoteRow.durationSec.max * 1000;

/** Returns the whole seconds that the recorder's timer showed, and at least 1. */
export function roundDurationSec(durationMs: number): number {
  return Math.max(1, Math.floor(durationMs / 1000));
}

/** Formats a duration as m:ss. */
export function formatDuration(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
