import { QueryClient, QueryClientProvider, type Query } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import type { LocalDatabase } from '../db/database';
import { useSessionState } from '../hooks/useAppContext';
import { WorkspaceContext } from '../hooks/useWorkspace';

/** Provides the signed-in member's workspace, with a query cache that ends with their session. */
export function WorkspaceProvider({ children }: { children: ReactNode }) {
  const session = useSessionState();
  if (session.status !== 'signedIn') return null;
  return (
    <WorkspaceContext value={session}>
      <LocalQueryProvider key={session.workspace.memberId} database={session.workspace.database}>
        {children}
      </LocalQueryProvider>
    </WorkspaceContext>
  );
}

function createQueryClient(): QueryClient {
  // SQLite is the cache, so a result is kept only while a screen shows it.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
    },
  });
}

function LocalQueryProvider({
  database,
  children,
}: {
  database: LocalDatabase;
  children: ReactNode;
}) {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () =>
      database.subscribe(writtenNames => {
        const predicate = ({ meta }: Query) =>
          ((meta?.tableNames ?? []) as string[]).some(name => writtenNames.has(name));
        // Invalidation alone would keep the result of a first read that started before the write.
        void queryClient
          .cancelQueries({ predicate })
          .then(() => queryClient.invalidateQueries({ predicate }));
      }),
    [database, queryClient],
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
