import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Workspace } from '../services/workspace';
import { useWorkspace } from './useWorkspace';

/** Reads data that is not synced from the server, and again after each completed sync cycle. */
export function useServerQuery<Result>(
  queryKey: QueryKey,
  fetchResult: (workspace: Workspace) => Promise<Result>,
): UseQueryResult<Result> {
  const workspace = useWorkspace();
  const result = useQuery({ queryKey, queryFn: () => fetchResult(workspace) });
  const { refetch } = result;
  useEffect(
    () =>
      workspace.sync.subscribeToCycles(isComplete => {
        if (isComplete) void refetch();
      }),
    [refetch, workspace],
  );
  return result;
}
