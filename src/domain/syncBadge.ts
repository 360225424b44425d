export type Connection = 'unknown' | 'online' | 'offline' | 'failing';

export interface SyncAttempt {
  /** The outcome of the last sync attempt. */
  connection: Connection;
  /** From 0 to 1 while a pull of several pages is incomplete, and otherwise null. */
  progress: number | null;
}

export interface SyncSummary {
  pendingCount: number;
  rejectedCount: number;
  lastSyncedAt: string | null;
}

export interface SyncBadgePart {
  status: 'offline' | 'failing' | 'rejected' | 'pending' | 'syncing' | 'synced';
  count?: number;
}

/** Returns what the badge says. It says "synced" only when that is known to be true. */
export function getSyncBadgeParts(
  { connection, progress }: SyncAttempt,
  summary: SyncSummary | undefined,
): [SyncBadgePart, ...SyncBadgePart[]] {
  const parts: SyncBadgePart[] = [];
  if (summary?.rejectedCount) parts.push({ status: 'rejected', count: summary.rejectedCount });
  if (connection === 'offline' || connection === 'failing') parts.push({ status: connection });
  if (summary?.pendingCount) parts.push({ status: 'pending', count: summary.pendingCount });

  const [firstPart, ...otherParts] = parts;
  if (firstPart) return [firstPart, ...otherParts];
  const isSynced = connection === 'online' && progress === null && summary?.lastSyncedAt;
  return [{ status: isSynced ? 'synced' : 'syncing' }];
}
