import { usePreventRemove } from 'expo-router';
import { useEffect, useState } from 'react';
import { DiscardDialog } from './DiscardDialog';

/** Asks before the member leaves a screen that holds unsaved input, however they leave it. */
export function LeaveGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }) {
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const [confirmedNavigation, setConfirmedNavigation] = useState(blockedNavigation);

  usePreventRemove(hasUnsavedInput && !confirmedNavigation, setBlockedNavigation);
  useEffect(() => confirmedNavigation?.repeat(), [confirmedNavigation]);

  if (!blockedNavigation) return null;
  return (
    <DiscardDialog
      onConfirm={() => setConfirmedNavigation(blockedNavigation)}
      onClose={() => setBlockedNavigation(null)}
    />
  );
}
