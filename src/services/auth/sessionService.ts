import { Mutex } from 'async-mutex';
import type { Adapters } from '../../adapters';
import { LocalDatabase } from '../../db/database';
import { hasUnsentChanges } from '../../db/queries/sync';
import { initializeSyncState, storedMembership } from '../../db/syncState';
import { pickMemberDetails, type Membership } from '../../domain/membership';
import { createSessionStore } from '../../stores/sessionStore';
import type { Unsubscribe } from '../../utils/emitter';
import { logError } from '../../utils/logError';
import { AuthorizedClient, findAccessLoss, type AccessLoss } from '../api/authorizedClient';
import { HttpClient } from '../api/httpClient';
import type { Tokens } from '../api/types';
import { startSyncScheduler } from '../sync/syncScheduler';
import { Workspace, type SyncScheduler } from '../workspace';
import {
  deleteEndedSession,
  fetchAccessLoss,
  findEndedSession,
  listEndedSessions,
  saveEndedSession,
  type EndedSession,
} from './endedSessions';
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
  private stopForegroundChecks: Unsubscribe | undefined;

  constructor(
    readonly adapters: Adapters,
    apiBaseUrl: string,
    private readonly startScheduler: SyncScheduler = startSyncScheduler,
  ) {
    this.http = new HttpClient(apiBaseUrl, adapters);
  }

  /** Opens the stored session, if there is one, without waiting for the network. */
  async restoreSession(): Promise<void> {
    this.stopForegroundChecks ??= this.adapters.appState.subscribe(status => {
      if (status === 'active') void this.checkEndedSessions();
    });
    await this.mutex.runExclusive(async () => {
      if (this.findWorkspace()) return;
      try {
        await this.openStoredSession();
      } catch (error) {
        logError('Restoring the session', error);
        this.store.setState({ status: 'unreadable' }, true);
      }
    });
    void this.checkEndedSessions();
  }

  async signIn(email: string, password: string): Promise<void> {
    const body = { email, password, deviceName: this.adapters.device.getName() };
    const tokens = await this.http.request(client => client.POST('/auth/sign-in', { body }));
    try {
      await this.startSession(tokens);
    } catch (error) {
      if (findAccessLoss(error) === 'noMembership') await this.clearFormerMemberships(email);
      throw error;
    }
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
      const { secureStore } = this.adapters;
      const replacedSession = await findEndedSession(secureStore, member.id);
      const database = await this.openDatabase(member.id);
      try {
        await database.write(db => initializeSyncState(db, membership));
        await saveSession(secureStore, session);
        await deleteEndedSession(secureStore, member.id);
      } catch (error) {
        await database.close();
        throw error;
      }
      this.startWorkspace(session, database, membership);
      // The server would otherwise list this device once for each of its sessions.
      if (replacedSession) this.sendSignOut(replacedSession.tokens);
    });
  }

  /** Signs out and deletes the member's data, unless that would lose an unsent change. */
  signOut(): Promise<'signedOut' | 'blocked'> {
    return this.mutex.runExclusive(async () => {
      const workspace = this.findWorkspace();
      if (!workspace) return 'signedOut';
      if (await workspace.database.read(hasUnsentChanges)) return 'blocked';

      await this.endSession(workspace, { shouldClearData: true });
      this.sendSignOut(workspace.api.tokens);
      // A save can commit between the first check and the closing of the database.
      const database = await this.openDatabase(workspace.memberId);
      if (await database.read(hasUnsentChanges).finally(() => database.close())) {
        this.store.setState({ status: 'signedOut', reason: 'expired' }, true);
      } else {
        await this.adapters.sqlite.deleteDatabase(getDatabaseFileName(workspace.memberId));
      }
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
    this.stopForegroundChecks?.();
    return this.mutex.runExclusive(async () => {
      const workspace = this.findWorkspace();
      this.store.setState({ status: 'loading' }, true);
      await workspace?.stop();
      await workspace?.database.close();
    });
  }

  /** Clears the data of each ended session that the server has since revoked or deactivated. */
  async checkEndedSessions(): Promise<void> {
    try {
      for (const session of await listEndedSessions(this.adapters.secureStore)) {
        const loss = await fetchAccessLoss(this.http, session);
        if (loss && loss !== 'expired') await this.clearEndedSession(session, loss);
      }
    } catch (error) {
      logError('Checking the ended sessions', error);
    }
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
      // The app can have been killed in `endSession`, between saving one and deleting the other.
      await deleteEndedSession(this.adapters.secureStore, session.memberId);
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
      await (shouldClearData ? workspace.clearChurchData() : this.retainSession(workspace));
      await deleteSession(this.adapters.secureStore);
    } finally {
      await workspace.database.close();
    }
  }

  private async retainSession({ memberId, api, database }: Workspace): Promise<void> {
    const email = (await database.read(storedMembership.get))?.email ?? '';
    await saveEndedSession(this.adapters.secureStore, { memberId, tokens: api.tokens, email });
  }

  /** Offline, the session stays on the server until it expires; its tokens no longer exist. */
  private sendSignOut({ refreshToken }: Tokens): void {
    const body = { refreshToken };
    this.http.request(client => client.POST('/auth/sign-out', { body })).catch(() => undefined);
  }

  /** Matches by `email`, because a server that was restored may not know the session's token. */
  private async clearFormerMemberships(email: string): Promise<void> {
    for (const session of await listEndedSessions(this.adapters.secureStore)) {
      if (session.email === email.trim().toLowerCase())
        await this.clearEndedSession(session, 'noMembership');
    }
  }

  private clearEndedSession(
    { memberId, tokens }: EndedSession,
    loss: Exclude<AccessLoss, 'expired'>,
  ): Promise<void> {
    const { adapters, http } = this;
    return this.mutex.runExclusive(async () => {
      // The member can have signed in again while the server was being asked.
      const storedSession = await findEndedSession(adapters.secureStore, memberId);
      if (storedSession?.tokens.refreshToken !== tokens.refreshToken) return;

      const api = new AuthorizedClient({ http, tokens, async saveTokens() {}, onAccessLoss() {} });
      const database = await this.openDatabase(memberId);
      const workspace = new Workspace({ memberId, adapters, api, database });
      try {
        await (loss === 'revoked' ? workspace.clearChurchData() : workspace.deactivateMembership());
      } finally {
        await database.close();
      }
      await deleteEndedSession(adapters.secureStore, memberId);
      // All members share the device's reminders, so those of the current member were cancelled too.
      await this.findWorkspace()?.services.reminders.reconcile();
    });
  }
}
