import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../hooks/useWorkspace';
import { showSnackbar } from '../../stores/snackbarStore';

/** A sync that completes reactivates the membership, on which the root layout leaves this screen. */
export function useMembershipCheck(): {
  isChecking: boolean;
  checkMembership: () => Promise<void>;
} {
  const { t } = useTranslation(['sync', 'errors']);
  const { sync } = useWorkspace();
  const [isChecking, setIsChecking] = useState(false);

  async function checkMembership(): Promise<void> {
    setIsChecking(true);
    const isComplete = await sync.synchronize();
    setIsChecking(false);
    if (isComplete) return;
    const isOffline = sync.store.getState().connection === 'offline';
    showSnackbar(isOffline ? t('errors:offline') : t('noMembership.unchanged'));
  }

  return { isChecking, checkMembership };
}
