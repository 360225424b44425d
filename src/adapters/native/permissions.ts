import { PermissionStatus as NativeStatus, type PermissionResponse } from 'expo';
import * as Audio from 'expo-audio';
import * as Calendar from 'expo-calendar/legacy';
import { Camera } from 'expo-camera';
import * as Contacts from 'expo-contacts';
import * as Notifications from 'expo-notifications';
import type { PermissionKind, Permissions, PermissionStatus } from '../permissions';
import { createReminderChannel } from './notifications';

type PermissionCall = () => Promise<PermissionResponse>;

const CALLS: Record<PermissionKind, { get: PermissionCall; request: PermissionCall }> = {
  calendar: {
    get: Calendar.getCalendarPermissionsAsync,
    request: Calendar.requestCalendarPermissionsAsync,
  },
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  contacts: { get: Contacts.getPermissionsAsync, request: Contacts.requestPermissionsAsync },
  microphone: {
    get: Audio.getRecordingPermissionsAsync,
    request: Audio.requestRecordingPermissionsAsync,
  },
  notifications: {
    get: Notifications.getPermissionsAsync,
    async request() {
      // Android shows the prompt only once a channel exists.
      await createReminderChannel();
      return Notifications.requestPermissionsAsync();
    },
  },
};

function parseStatus({ granted, status, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  if (status === NativeStatus.UNDETERMINED) return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

export const nativePermissions: Permissions = {
  getStatus: async kind => parseStatus(await CALLS[kind].get()),
  async requestPermission(kind) {
    // On Android, even a request that shows no prompt can send the app to the background briefly.
    const current = await CALLS[kind].get();
    return parseStatus(current.granted ? current : await CALLS[kind].request());
  },
};
