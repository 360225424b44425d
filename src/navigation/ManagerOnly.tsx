import type { ReactNode } from 'react';
import { useMembership } from '../hooks/useWorkspace';
import { RedirectToToday } from './RedirectToToday';

/** Guards a screen for leaders and staff, also when a pull demotes the member while it is open. */
export function ManagerOnly({ children }: { children: ReactNode }) {
  return useMembership().isManager ? children : <RedirectToToday />;
}
