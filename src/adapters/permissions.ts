export type PermissionKind = 'calendar' | 'camera' | 'contacts' | 'microphone' | 'notifications';

/** The system asks again after `denied`. After `blocked`, only its settings can grant access. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface Permissions {
  getStatus: (kind: PermissionKind) => Promise<PermissionStatus>;
  requestPermission: (kind: PermissionKind) => Promise<PermissionStatus>;
}
