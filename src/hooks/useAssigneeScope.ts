import { useState } from 'react';
import type { AssigneeScope, ScopeParams } from '../db/queries/assigneeScope';
import { useMembership } from './useWorkspace';

/** Holds whose rows a screen lists. It is always `mine` for a volunteer, also after a demotion. */
export function useAssigneeScope(): ScopeParams & { setScope: (scope: AssigneeScope) => void } {
  const { memberId, isManager } = useMembership();
  const [scope, setScope] = useState<AssigneeScope>('mine');
  return { memberId, scope: isManager ? scope : 'mine', setScope };
}
