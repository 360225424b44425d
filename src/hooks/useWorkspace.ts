import { createContext, use } from 'react';
import { isManagerRole, type Membership } from '../domain/membership';
import type { Workspace } from '../services/workspace';

export interface WorkspaceContextValue {
  workspace: Workspace;
  membership: Membership;
}

export const WorkspaceContext = createContext<WorkspaceContextValue | null>(null);

function useWorkspaceContext(): WorkspaceContextValue {
  const value = use(WorkspaceContext);
  if (!value) throw new Error('WorkspaceContext has no provider');
  return value;
}

export function useWorkspace(): Workspace {
  return useWorkspaceContext().workspace;
}

export function useMembership(): Membership & { isManager: boolean } {
  const { membership } = useWorkspaceContext();
  return { ...membership, isManager: isManagerRole(membership.role) };
}
