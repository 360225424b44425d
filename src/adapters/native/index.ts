import type { AppAdapters } from '..';
import { nativeAppState } from './appState';
import { nativeAudio } from './audio';
import { nativeCalendar } from './calendar';
import { NativeCamera } from './Camera';
import { nativeContacts } from './contacts';
import { NativeDateTimePicker } from './DateTimePicker';
import { nativeDevice } from './device';
import { nativeFiles } from './files';
import { nativeImages } from './images';
import { nativeLinks } from './links';
import { nativeLocalAuthentication } from './localAuthentication';
import { nativeNetwork } from './network';
import { nativeNotifications } from './notifications';
import { nativePermissions } from './permissions';
import { nativeSecureStore } from './secureStore';
import { nativeSharing } from './sharing';
import { nativeSqlite } from './sqlite';

export const nativeAdapters: AppAdapters = {
  appState: nativeAppState,
  audio: nativeAudio,
  calendar: nativeCalendar,
  clock: { now: () => new Date() },
  contacts: nativeContacts,
  device: nativeDevice,
  files: nativeFiles,
  images: nativeImages,
  links: nativeLinks,
  localAuthentication: nativeLocalAuthentication,
  network: nativeNetwork,
  notifications: nativeNotifications,
  permissions: nativePermissions,
  secureStore: nativeSecureStore,
  sharing: nativeSharing,
  sqlite: nativeSqlite,
  Camera: NativeCamera,
  DateTimePicker: NativeDateTimePicker,
};
