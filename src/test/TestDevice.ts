import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFakeAdapters, type FakeAdapters } from '../../dev/adapters';
import { createNodeSqlite, type NodeSqlite } from '../../dev/adapters/nodeSqlite';
import type { Transport } from '../adapters/network';
import type { OutboxEntry } from '../db/outbox';
import { outbox } from '../db/schema';
import { syncedTables, type SyncedRow, type SyncedTableName } from '../db/tables';
import { SessionService } from '../services/auth/sessionService';
import type { Workspace } from '../services/workspace';

export interface TestDeviceOptions {
  transport: Transport;
  apiBaseUrl: string;
  /** Whether the device syncs by itself, as the app does. Otherwise the test calls `synchronize`. */
  syncsAutomatically?: boolean;
}

const openDevices = new Set<TestDevice>();

afterEach(async () => {
  for (const device of openDevices) await device.dispose();
});

/** The app's real services on real SQLite files, with fakes for the rest of the phone. */
export class TestDevice {
  readonly adapters: FakeAdapters<NodeSqlite>;
  sessionService: SessionService;

  constructor(private readonly options: TestDeviceOptions) {
    const sqlite = createNodeSqlite(mkdtempSync(path.join(tmpdir(), 'alongside-')));
    this.adapters = createFakeAdapters({ sqlite, transport: options.transport });
    this.sessionService = this.createSessionService();
    openDevices.add(this);
  }

  get workspace(): Workspace {
    const workspace = this.sessionService.findWorkspace();
    if (!workspace) throw new Error('the device is not signed in');
    return workspace;
  }

  /** Runs one sync cycle and any change of session that follows, and returns whether it completed. */
  async synchronize(): Promise<boolean> {
    const isComplete = await this.workspace.sync.synchronize();
    await this.sessionService.waitUntilIdle();
    return isComplete;
  }

  /** Discards everything that the app holds in memory, and starts it again. */
  async restart(): Promise<void> {
    await this.sessionService.close();
    this.sessionService = this.createSessionService();
    await this.sessionService.restoreSession();
  }

  async listRows<Name extends SyncedTableName>(tableName: Name): Promise<SyncedRow<Name>[]> {
    const table = syncedTables[tableName];
    const rows = await this.workspace.database.read(db =>
      db.select().from(table).orderBy(table.id),
    );
    return rows as SyncedRow<Name>[];
  }

  listOutbox(): Promise<OutboxEntry[]> {
    return this.workspace.database.read(db => db.select().from(outbox).orderBy(outbox.sequence));
  }

  /** Returns the names of the database files, logs included, whose bytes contain `text`. */
  listFilesContaining(text: string): string[] {
    const { directory } = this.adapters.sqlite;
    return readdirSync(directory).filter(name =>
      readFileSync(path.join(directory, name)).includes(text),
    );
  }

  async dispose(): Promise<void> {
    openDevices.delete(this);
    await this.sessionService.close();
    rmSync(this.adapters.sqlite.directory, { recursive: true });
  }

  private createSessionService(): SessionService {
    const { apiBaseUrl, syncsAutomatically } = this.options;
    const startNoScheduler = () => () => undefined;
    return new SessionService(
      this.adapters,
      apiBaseUrl,
      syncsAutomatically ? undefined : startNoScheduler,
    );
  }
}
