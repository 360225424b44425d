import { Mutex } from 'async-mutex';
import type { Adapters } from '../../adapters';
import { LocalDatabase } from '../../db/database';
import { syncSummaryQuery } from '../../db/queries/sync';
import { initializeSyncState, storedMembership } from '../../db/syncState';
import { pickMemberDetails, type Membership } from '../../domain/membership';
import { createSessionStore } from '../../stores/sessionStore';
import { logError } from '../../utils/logError';
import { AuthorizedClient, type AccessLoss } from '../api/authorizedClient';
import { HttpClient } from '../api/httpClient';
import type { Tokens } from '../api/types';
import { startSyncScheduler } from '../sync/syncScheduler';
import { Workspace, type SyncScheduler } from '../workspace';
import { deleteSession, loadSession, saveSession, type StoredSession } from './storedSession';

export function getDatabaseFileName(memberId: string): string {
  return `${memberId}.db`;
}

/** Starts and ends sessions. Its store holds the signed-in member's workspace. */
export class SessionService {
  readonly store = createSessionStore();
  readonly http: HttpClient;
  /** Held by every change of session, so that no two interleave. */
  private readonly mutex = new Mutex();

  constructor(
    readonly adapters: Adapters,
    apiBaseUrl: string,
    private readonly startScheduler: SyncScheduler = startSyncScheduler,
  ) {
    this.http = new HttpClient(apiBaseUrl, adapters);
  }

  /** Opens the stored session, if there is one, without using the network. */
  restoreSession(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.findWorkspace()) return;
      try {
        await this.openStoredSession();
      } catch (error) {
        logError('Restoring the session', error);
        this.store.setState({ status: 'unreadable' }, true);
      }
    });
  }

  async signIn(email: string, password: string): Promise<void> {
    const body = { email, password, deviceName: this.adapters.device.getName() };
    await this.startSession(
      await this.http.request(client => client.POST('/auth/sign-in', { body })),
    );
  }

  /** Loads the membership that `tokens` belong to, and opens that member's database. */
  startSession(tokens: Tokens): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.findWorkspace()) return;
      const { member, church } = await this.http.request(client => client.GET('/me'), {
        accessToken: tokens.accessToken,
      });
      const session = { memberId: member.id, tokens };
      const membership = {
        ...pickMemberDetails(member),
        memberId: member.id,
        churchName: church.name,
      };
      const database = await this.openDatabase(member.id);
      await database.write(db => initializeSyncState(db, membership));
      await saveSession(this.adapters.secureStore, session);
      this.startWorkspace(session, database, membership);
    });
  }

  /** Signs out and deletes the member's data, unless that would lose an unsent change. */
  signOut(): Promise<'signedOut' | 'blocked'> {
    return this.mutex.runExclusive(async () => {
      const workspace = this.findWorkspace();
      if (!workspace) return 'signedOut';
      const summary = await workspace.database.runQuery(syncSummaryQuery, undefined);
      if (summary.pendingCount + summary.rejectedCount > 0) return 'blocked';

      await this.endSession(workspace, { shouldClearData: true });
      await this.adapters.sqlite.deleteDatabase(getDatabaseFileName(workspace.memberId));
      // Offline, the session stays on the server until it expires; its tokens no longer exist.
      const body = { refreshToken: workspace.api.tokens.refreshToken };
      this.http.request(client => client.POST('/auth/sign-out', { body })).catch(() => undefined);
      return 'signedOut';
    });
  }

  /** Returns to sign-in. The member's database and outbox remain for their next sign-in. */
  leaveSession(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const workspace = this.findWorkspace();
      if (workspace) await this.endSession(workspace, { shouldClearData: false });
    });
  }

  /** Stops all work and closes the database. The session stays stored. */
  close(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const workspace = this.findWorkspace();
      this.store.setState({ status: 'loading' }, true);
      await workspace?.stop();
      await workspace?.database.close();
    });
  }

  /** Resolves once no change of session is in progress. */
  waitUntilIdle(): Promise<void> {
    return this.mutex.runExclusive(() => undefined);
  }

  findWorkspace(): Workspace | null {
    const state = this.store.getState();
    return state.status === 'signedIn' ? state.workspace : null;
  }

  private async openStoredSession(): Promise<void> {
    const session = await loadSession(this.adapters.secureStore);
    if (session) {
      const database = await this.openDatabase(session.memberId);
      const membership = await database.read(storedMembership.get);
      if (membership) return this.startWorkspace(session, database, membership);
      // The iOS keychain outlives an uninstall, so these tokens are from an earlier installation.
      await database.close();
      await deleteSession(this.adapters.secureStore);
    }
    this.store.setState({ status: 'signedOut' }, true);
  }

  private openDatabase(memberId: string): Promise<LocalDatabase> {
    return LocalDatabase.open(this.adapters.sqlite, getDatabaseFileName(memberId));
  }

  private startWorkspace(
    session: StoredSession,
    database: LocalDatabase,
    membership: Membership,
  ): void {
    const { memberId } = session;
    const api = new AuthorizedClient({
      http: this.http,
      tokens: session.tokens,
      saveTokens: tokens => saveSession(this.adapters.secureStore, { memberId, tokens }),
      onAccessLoss: loss =>
        this.runIfCurrent(workspace, () => this.handleAccessLoss(workspace, loss)),
    });
    const workspace = new Workspace({ memberId, adapters: this.adapters, api, database });
    database.subscribe(tableNames => {
      if (tableNames.has('storedValues'))
        this.runIfCurrent(workspace, () => this.reloadMembership(workspace));
    });
    this.store.setState({ status: 'signedIn', workspace, membership }, true);
    workspace.start(this.startScheduler);
  }

  private runIfCurrent(workspace: Workspace, operation: () => Promise<void>): void {
    this.mutex
      .runExclusive(() => (this.findWorkspace() === workspace ? operation() : undefined))
      .catch((error: unknown) => logError('Updating the session', error));
  }

  private async reloadMembership(workspace: Workspace): Promise<void> {
    const membership = await workspace.database.read(storedMembership.get);
    if (membership) this.store.setState({ membership });
  }

  private handleAccessLoss(workspace: Workspace, loss: AccessLoss): Promise<void> {
    if (loss === 'noMembership') return workspace.deactivateMembership();
    return this.endSession(workspace, { shouldClearData: loss === 'revoked', reason: loss });
  }

  private async endSession(
    workspace: Workspace,
    { shouldClearData, reason }: { shouldClearData: boolean; reason?: 'expired' | 'revoked' },
  ): Promise<void> {
    await workspace.stop();
    this.store.setState({ status: 'signedOut', reason }, true);
    try {
      // The tokens are deleted last: if the app is killed before that, it repeats these steps.
      if (shouldClearData) await workspace.clearChurchData();
      await deleteSession(this.adapters.secureStore);
    } finally {
      await workspace.database.close();
    }
  }
}
