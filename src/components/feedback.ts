import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { translateError } from '../i18n/errors';
import { showSnackbar } from '../stores/snackbarStore';

// A phone without a haptic engine rejects these calls, which is of no consequence.
export function playSaveHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}

export function playDragHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
}

/** Reports the outcome of a write that has no form: a haptic on success, a snackbar on failure. */
export function reportSave<Result>(
  save: Promise<Result>,
  onSaved?: (result: Result) => void,
): void {
  save.then(
    result => {
      playSaveHaptic();
      onSaved?.(result);
    },
    (error: unknown) => showSnackbar(translateError(error)),
  );
}
