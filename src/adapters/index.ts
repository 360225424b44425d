import type { ComponentType } from 'react';
import type { AppState } from './appState';
import type { Audio } from './audio';
import type { Calendar } from './calendar';
import type { CameraProps } from './camera';
import type { Clock } from './clock';
import type { Contacts } from './contacts';
import type { DateTimePickerProps } from './dateTimePicker';
import type { Device } from './device';
import type { Files } from './files';
import type { Images } from './images';
import type { Links } from './links';
import type { LocalAuthentication } from './localAuthentication';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { SecureStore } from './secureStore';
import type { Sharing } from './sharing';
import type { Sqlite } from './sqlite';

/** The device's capabilities. They involve no React, so services also run on them under Node. */
export interface Adapters {
  appState: AppState;
  audio: Audio;
  calendar: Calendar;
  clock: Clock;
  contacts: Contacts;
  device: Device;
  files: Files;
  images: Images;
  links: Links;
  localAuthentication: LocalAuthentication;
  network: Network;
  notifications: Notifications;
  permissions: Permissions;
  secureStore: SecureStore;
  sharing: Sharing;
  sqlite: Sqlite;
}

/** The capabilities that are React components or hooks. */
export interface ViewAdapters {
  Camera: ComponentType<CameraProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export type AppAdapters = Adapters & ViewAdapters;
