import { hasUnsentChanges } from '../../db/queries/sync';
import type { ApiSchemas } from '../api/types';
import type { SessionService } from '../auth/sessionService';
import type { Workspace } from '../workspace';
import { sendChange } from './sendChange';

export function updateProfile(workspace: Workspace, displayName: string): Promise<void> {
  return sendChange(workspace, client => client.PATCH('/me', { body: { displayName } }));
}

export async function changePassword(
  { api }: Workspace,
  body: ApiSchemas['ChangePasswordRequest'],
): Promise<void> {
  await api.request(client => client.POST('/auth/change-password', { body }));
}

/** Deletes the account and its data on this device, unless that would lose an unsent change. */
export async function deleteAccount(
  sessionService: SessionService,
  { api, sync }: Workspace,
  password: string,
): Promise<'deleted' | 'blocked'> {
  let isDeleted = false;
  // The transaction excludes a new change after the check, and a pull, which would take the
  // deletion for a revocation and keep the database file.
  await sync.writeBetweenCycles(async db => {
    if (await hasUnsentChanges(db)) return;
    await api.request(client => client.POST('/me/delete', { body: { password } }));
    isDeleted = true;
  });
  if (!isDeleted) return 'blocked';
  await sessionService.signOut();
  return 'deleted';
}
