import type { Adapters } from '../../src/adapters';
import type { Device } from '../../src/adapters/device';
import type { Transport } from '../../src/adapters/network';
import type { Sqlite } from '../../src/adapters/sqlite';
import { createFakeAppState } from './appState';
import { createFakeAudio } from './audio';
import { createFakeCalendar } from './calendar';
import { createFakeClock } from './clock';
import { createFakeContacts } from './contacts';
import { createFakeFiles } from './files';
import { createFakeImages } from './images';
import { createFakeLinks } from './links';
import { createFakeLocalAuthentication } from './localAuthentication';
import { createFakeNetwork } from './network';
import { createFakeNotifications } from './notifications';
import { createFakePermissions } from './permissions';
import { createFakeSecureStore } from './secureStore';
import { createFakeSharing } from './sharing';
import { createMemoryStorage, type FakeStorage } from './storage';

interface FakeAdapterOptions<SqliteAdapter> {
  sqlite: SqliteAdapter;
  transport: Transport;
  storage?: FakeStorage;
}

/** Returns one fake phone. Each fake has extra members with which a test controls or inspects it. */
export function createFakeAdapters<SqliteAdapter extends Sqlite>({
  sqlite,
  transport,
  storage = createMemoryStorage(),
}: FakeAdapterOptions<SqliteAdapter>) {
  const clock = createFakeClock();
  const permissions = createFakePermissions(storage);
  const network = createFakeNetwork(transport, storage);
  const files = createFakeFiles(network, storage);
  const device: Device = {
    generateId: () => crypto.randomUUID(),
    getName: () => 'Test phone',
    getLanguageTags: () => ['en-US'],
    getRegionCode: () => 'US',
  };
  return {
    appState: createFakeAppState(),
    audio: createFakeAudio(clock, files, permissions),
    calendar: createFakeCalendar(permissions),
    clock,
    contacts: createFakeContacts(permissions),
    device,
    files,
    images: createFakeImages(),
    links: createFakeLinks(),
    localAuthentication: createFakeLocalAuthentication(),
    network,
    notifications: createFakeNotifications(clock),
    permissions,
    secureStore: createFakeSecureStore(storage),
    sharing: createFakeSharing(),
    sqlite,
  } satisfies Adapters;
}

export type FakeAdapters<SqliteAdapter extends Sqlite = Sqlite> = ReturnType<
  typeof createFakeAdapters<SqliteAdapter>
>;
