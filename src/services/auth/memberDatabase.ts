import type { Adapters } from '../../adapters';
import { LocalDatabase } from '../../db/database';

export function openMemberDatabase({ sqlite }: Adapters, memberId: string): Promise<LocalDatabase> {
  return LocalDatabase.open(sqlite, getFileName(memberId));
}

export function deleteMemberDatabase({ sqlite }: Adapters, memberId: string): Promise<void> {
  return sqlite.deleteDatabase(getFileName(memberId));
}

function getFileName(memberId: string): string {
  return `${memberId}.db`;
}
