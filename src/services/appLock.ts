import { t } from 'i18next';
import { createStore } from 'zustand/vanilla';
import type { Adapters } from '../adapters';
import type { AppStatus } from '../adapters/appState';
import type { PermissionKind, PermissionStatus } from '../adapters/permissions';
import type { LocalDatabase } from '../db/database';
import { defineStoredValue } from '../db/storedValues';
import type { Unsubscribe } from '../utils/emitter';
import { logError } from '../utils/logError';

/** The status is `unknown` without a session, and until the member's setting has been read. */
export type LockStatus = 'unknown' | 'disabled' | 'locked' | 'unlocked';

/** A permission prompt that stays open for longer counts as leaving the app. */
export const PERMISSION_PROMPT_TIMEOUT_MS = 30_000;

/** In the member's database, so it survives an expired session but not a sign-out. */
const isLockEnabled = defineStoredValue<boolean>('isLockEnabled');

/** Asks for the phone's biometrics or passcode at launch and on return from the background. */
export class AppLock {
  readonly store = createStore<LockStatus>(() => 'unknown');
  private database: LocalDatabase | null = null;
  private isPromptOpen = false;
  private shouldPrompt = false;

  constructor(private readonly adapters: Adapters) {}

  /** Applies the setting in `database` until the returned function is called. */
  start(database: LocalDatabase): Unsubscribe {
    this.database = database;
    const unsubscribe = this.adapters.appState.subscribe(status => this.handleAppStatus(status));
    void this.loadSetting(database);
    return () => {
      unsubscribe();
      this.database = null;
      this.setStatus('unknown');
    };
  }

  /** Prompts the member, and unlocks if they pass. It never rejects. */
  async unlock(): Promise<void> {
    if ((await this.authenticateUser()) && this.status === 'locked') this.setStatus('unlocked');
  }

  /** Prompts the member, and saves the setting if they pass. */
  async setEnabled(isEnabled: boolean): Promise<void> {
    const { database } = this;
    if (!database || !(await this.authenticateUser())) return;
    await database.write(db => isLockEnabled.set(db, isEnabled));
    this.setStatus(isEnabled ? 'unlocked' : 'disabled');
  }

  /** Shows a permission prompt without locking, although Android reports it as `background`. */
  async requestPermission(kind: PermissionKind): Promise<PermissionStatus> {
    const { appState, clock, permissions } = this.adapters;
    if (this.status !== 'unlocked') return permissions.requestPermission(kind);

    const startTimeMs = clock.now().getTime();
    const result = await this.runPrompt(() => permissions.requestPermission(kind));
    const durationMs = Math.abs(clock.now().getTime() - startTimeMs);
    const hasLeftApp =
      durationMs > PERMISSION_PROMPT_TIMEOUT_MS || appState.getStatus() === 'background';
    if (!hasLeftApp && this.database) this.setStatus('unlocked');
    return result;
  }

  private get status(): LockStatus {
    return this.store.getState();
  }

  private setStatus(status: LockStatus): void {
    this.store.setState(status);
    this.adapters.localAuthentication
      .setWindowSecure(status === 'locked' || status === 'unlocked')
      .catch((error: unknown) => logError('Securing the window', error));
  }

  private async loadSetting(database: LocalDatabase): Promise<void> {
    const isEnabled = await database.read(isLockEnabled.get).catch((error: unknown) => {
      logError('Reading the app lock setting', error);
      return true;
    });
    if (database !== this.database) return;
    if (!isEnabled) return this.setStatus('disabled');
    this.lock();
    this.handleAppStatus(this.adapters.appState.getStatus());
  }

  private handleAppStatus(appStatus: AppStatus): void {
    if (this.status === 'unknown' || this.status === 'disabled') return;
    if (appStatus === 'background') this.lock();
    if (appStatus === 'active' && this.shouldPrompt) {
      this.shouldPrompt = false;
      void this.unlock();
    }
  }

  private lock(): void {
    this.setStatus('locked');
    // A prompt can itself send the app to the background, and prompting again would loop.
    this.shouldPrompt = !this.isPromptOpen;
  }

  private async authenticateUser(): Promise<boolean> {
    const { localAuthentication } = this.adapters;
    if (this.isPromptOpen) return false;
    try {
      return await this.runPrompt(async () => {
        // Without a passcode no prompt can succeed, and only someone who knew it can remove it.
        if (!(await localAuthentication.isAvailable())) return true;
        return localAuthentication.authenticateUser(t('prompt', { ns: 'lock' }));
      });
    } catch (error) {
      logError('Authenticating', error);
      return false;
    }
  }

  private async runPrompt<Result>(showPrompt: () => Promise<Result>): Promise<Result> {
    this.isPromptOpen = true;
    try {
      return await showPrompt();
    } finally {
      this.isPromptOpen = false;
    }
  }
}
