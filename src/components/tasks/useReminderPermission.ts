import { usePermission } from '../../hooks/usePermission';
import { useWorkspace } from '../../hooks/useWorkspace';
import { logError } from '../../utils/logError';

export interface ReminderPermission {
  isMissing: boolean;
  /** Shows the system's prompt, unless the member has answered it before. */
  requestIfUndetermined: () => void;
  /** Shows the system's prompt, or opens its settings once it no longer asks. */
  requestAgain: () => void;
}

/** The notifications permission. Granting it schedules the reminders that already exist. */
export function useReminderPermission(): ReminderPermission {
  const { services } = useWorkspace();
  const { status, isRefused, requestPermission, openSettings } = usePermission('notifications');
  const showPrompt = () => {
    requestPermission().then(services.reminders.reconcile, (error: unknown) =>
      logError('Requesting a permission', error),
    );
  };
  return {
    isMissing: isRefused || status === 'undetermined',
    requestIfUndetermined() {
      if (status === 'undetermined') showPrompt();
    },
    requestAgain: status === 'blocked' ? openSettings : showPrompt,
  };
}
