import type { ApiSchemas } from '../api/types';
import type { Workspace } from '../workspace';
import { sendChange } from './sendChange';

export type MemberDevice = ApiSchemas['Device'];

export async function listDevices({ api }: Workspace, memberId: string): Promise<MemberDevice[]> {
  const params = { path: { member_id: memberId } };
  const { devices } = await api.request(client =>
    client.GET('/members/{member_id}/devices', { params }),
  );
  return devices;
}

export function revokeDevice(workspace: Workspace, deviceId: string): Promise<void> {
  const params = { path: { device_id: deviceId } };
  return sendChange(workspace, client => client.DELETE('/devices/{device_id}', { params }));
}
