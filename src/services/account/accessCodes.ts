/** Signing in with an e-mailed code. */
import type { ApiSchemas } from '../api/types';
import type { SessionService } from '../auth/sessionService';

export async function acceptInvite(
  sessionService: SessionService,
  request: Omit<ApiSchemas['AcceptInviteRequest'], 'deviceName'>,
): Promise<void> {
  const body = { ...request, deviceName: sessionService.adapters.device.getName() };
  await sessionService.startSession(
    await sessionService.http.request(client => client.POST('/auth/accept-invite', { body })),
  );
}

export async function requestResetCode({ http }: SessionService, email: string): Promise<void> {
  await http.request(client => client.POST('/auth/request-password-reset', { body: { email } }));
}

export async function resetPassword(
  sessionService: SessionService,
  request: Omit<ApiSchemas['ResetPasswordRequest'], 'deviceName'>,
): Promise<void> {
  const body = { ...request, deviceName: sessionService.adapters.device.getName() };
  await sessionService.startSession(
    await sessionService.http.request(client => client.POST('/auth/reset-password', { body })),
  );
}
