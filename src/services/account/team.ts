import type { ApiSchemas } from '../api/types';
import type { Workspace } from '../workspace';
import { sendChange } from './sendChange';

export function renameChurch(workspace: Workspace, name: string): Promise<void> {
  return sendChange(workspace, client => client.PATCH('/church', { body: { name } }));
}

export async function updateMember(
  workspace: Workspace,
  memberId: string,
  body: ApiSchemas['MemberUpdate'],
): Promise<void> {
  // Pending mutations go first: after the update, one that relies on the member's role or
  // assigns a person to them could be rejected.
  await workspace.sync.synchronize();
  const params = { path: { member_id: memberId } };
  await sendChange(workspace, client => client.PATCH('/members/{member_id}', { params, body }));
}
