import { hasErrorCode } from '../api/errors';
import type { ApiSchemas } from '../api/types';
import type { Workspace } from '../workspace';
import { sendChange } from './sendChange';

export type Invite = ApiSchemas['OpenInvite'];

export async function listInvites({ api }: Workspace): Promise<Invite[]> {
  return (await api.request(client => client.GET('/invites'))).invites;
}

/** Creates an invite, which exists even if its e-mail could not be sent. */
export async function createInvite(
  workspace: Workspace,
  body: ApiSchemas['InviteCreate'],
): Promise<{ isMailSent: boolean }> {
  try {
    await sendChange(workspace, client => client.POST('/invites', { body }));
    return { isMailSent: true };
  } catch (error) {
    if (hasErrorCode(error, 'mail_unavailable')) return { isMailSent: false };
    throw error;
  }
}

export function resendInvite(workspace: Workspace, inviteId: string): Promise<void> {
  const params = { path: { invite_id: inviteId } };
  return sendChange(workspace, client => client.POST('/invites/{invite_id}/resend', { params }));
}

export function revokeInvite(workspace: Workspace, inviteId: string): Promise<void> {
  const params = { path: { invite_id: inviteId } };
  return sendChange(workspace, client => client.DELETE('/invites/{invite_id}', { params }));
}
