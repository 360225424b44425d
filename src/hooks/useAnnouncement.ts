import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useIsCovered } from './useAppLock';

/** Has the screen reader speak `message` when it appears or changes, unless the app is locked. */
export function useAnnouncement(message: string | undefined): void {
  const isCovered = useIsCovered();
  const announceText = useEffectEvent((text: string) => {
    if (isCovered) return;
    if (Platform.OS === 'ios') {
      // Without `queue`, each of a form's errors would interrupt the previous one.
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    } else {
      AccessibilityInfo.announceForAccessibility(text);
    }
  });

  useEffect(() => {
    if (message) announceText(message);
  }, [message]);
}
