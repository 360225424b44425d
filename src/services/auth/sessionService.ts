import { Mutex } from 'async-mutex';
import type { Adapters } from '../../adapters';
import type { LocalDatabase } from '../../db/database';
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
  clearEndedSession,
  deleteEndedSession,
  fetchAccessLoss,
  findEndedSession,
  listEndedSessions,
  saveEndedSession,
  type EndedSession,
} from './endedSessions';
import { deleteMemberDatabase, openMemberDatabase } from './memberDatabase';
import { deleteSession, loadSession, saveSession, type StoredSession } from './storedSession';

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
      if (findAccessLoss(error) !== 'noMembership') throw error;
      await this.reopenFormerMembership(email.trim().toLowerCase());
      if (!this.findWorkspace()) throw error;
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
      const database = await openMemberDatabase(this.adapters, member.id);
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
      const database = await openMemberDatabase(this.adapters, workspace.memberId);
      if (await database.read(hasUnsentChanges).finally(() => database.close())) {
        this.store.setState({ status: 'signedOut', reason: 'expired' }, true);
      } else {
        await deleteMemberDatabase(this.adapters, workspace.memberId);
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
        if (session.isDeactivated) continue;
        const loss = await fetchAccessLoss(this.http, session);
        if (loss && loss !== 'expired') await this.handleEndedSessionLoss(session, loss);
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
      const database = await openMemberDatabase(this.adapters, session.memberId);
      const membership = await database.read(storedMembership.get);
      if (membership) return this.startWorkspace(session, database, membership);
      // The iOS keychain outlives an uninstall, so these tokens are from an earlier installation.
      await database.close();
      await deleteSession(this.adapters.secureStore);
    }
    this.store.setState({ status: 'signedOut' }, true);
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
    const session = { memberId, tokens: api.tokens, email, isDeactivated: false };
    await saveEndedSession(this.adapters.secureStore, session);
  }

  /** Offline, the session stays on the server until it expires; its tokens no longer exist. */
  private sendSignOut({ refreshToken }: Tokens): void {
    const body = { refreshToken };
    this.http.request(client => client.POST('/auth/sign-out', { body })).catch(() => undefined);
  }

  /**
   * Clears the ended sessions of `email`, which has no membership, and opens one that has unsent
   * changes. It matches by `email`, because a restored server may not know a session's token.
   */
  private async reopenFormerMembership(email: string): Promise<void> {
    const { secureStore } = this.adapters;
    const listOwnSessions = async () =>
      (await listEndedSessions(secureStore)).filter(session => session.email === email);
    for (const session of await listOwnSessions())
      await this.handleEndedSessionLoss(session, 'noMembership');

    await this.mutex.runExclusive(async () => {
      const [session] = await listOwnSessions();
      if (!session || this.findWorkspace()) return;
      // Not the sign-in's tokens: a reactivation can bind those to a member of another church.
      await saveSession(secureStore, { memberId: session.memberId, tokens: session.tokens });
      await this.openStoredSession();
    });
  }

  private handleEndedSessionLoss(
    session: EndedSession,
    loss: Exclude<AccessLoss, 'expired'>,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      // The member can have signed in again while the server was being asked.
      const storedSession = await findEndedSession(this.adapters.secureStore, session.memberId);
      if (storedSession?.tokens.refreshToken !== session.tokens.refreshToken) return;

      await clearEndedSession(this.adapters, this.http, session, loss);
      // All members share the device's reminders, so those of the current member were cancelled too.
      await this.findWorkspace()?.services.reminders.reconcile();
    });
  }
}
