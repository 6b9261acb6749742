import type { ErrorCode } from '@tonnebook/shared/commands/index';
import type { SessionProfile } from '@tonnebook/shared/commands/session';
import { AppError } from '@tonnebook/shared/errors';
import { createStore } from 'zustand/vanilla';
import type { Services } from '../createServices';
import { removeUnreferencedFiles } from '../media/localFiles';
import { getKeyPrefix, removeCacheEntries, removeEntries } from '../storage';
import { readStoredProfile, removeStoredProfile, storeProfile } from './storedProfile';
import { openWorkspace, type Workspace } from './workspace';

const REVALIDATION_RETRY_MS = 5_000;
const SESSION_ENDING_CODES: ErrorCode[] = [
  'unauthenticated',
  'account-disabled',
  'company-deleted',
];

export interface Session extends SessionProfile {
  workspace: Workspace;
}

interface SessionState {
  isRestored: boolean;
  session: Session | null;
  /** Why the last session ended, if the user did not end it. */
  endReason: ErrorCode | null;
}

/** Opens and ends the session, and keeps it in step with the user's member document. */
export class SessionController {
  readonly store = createStore<SessionState>(() => ({
    isRestored: false,
    session: null,
    endReason: null,
  }));
  private stopWorkspace?: () => void;
  /** Increases when a session ends. A server response from an earlier generation is ignored. */
  private generation = 0;
  private isRevalidating = false;
  /** An access change arrived while revalidation was running, suspended or failing. */
  private hasMissedAccessChange = false;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly services: Services) {}

  /** Restores the stored session. Returns the function that stops every listener. */
  start(): () => void {
    const authSubscription = this.restoreSession().then(() =>
      this.services.auth.subscribeToUser((userId) => {
        const { session } = this.store.getState();
        if (session && session.member.id !== userId) void this.endSession('unauthenticated');
      }),
    );
    return () => {
      void authSubscription.then((unsubscribe) => unsubscribe());
      this.closeWorkspace();
    };
  }

  /** Opens a session for the user who is signed in to Auth. Returns false if they have no company. */
  async openSession(): Promise<boolean> {
    const { generation } = this;
    const profile = await this.services.commands.executeCommand('refreshSession', {});
    if (profile) await this.services.auth.refreshToken();
    if (generation !== this.generation)
      throw new AppError('unauthenticated', 'The session ended during refreshSession');
    if (!profile) return false;
    this.closeWorkspace();
    await removeCacheEntries(this.services.storage);
    await storeProfile(this.services.storage, profile);
    await this.activateProfile(profile);
    return true;
  }

  /** Runs `action`, which invalidates the current token and signs in again, then reopens the session. */
  async reauthenticate(action: () => Promise<void>): Promise<void> {
    this.isRevalidating = true;
    try {
      await action();
    } finally {
      this.isRevalidating = false;
      if (this.hasMissedAccessChange) void this.revalidateSession();
    }
  }

  /** Signs out at the user's request, which also deletes their drafts and unsent writes. */
  async signOut(): Promise<void> {
    const userId = this.store.getState().session?.member.id;
    if (!userId) return;
    const { storage, localFiles } = this.services;
    // Auth can block on a stalled network, so the removals do not wait for it.
    await Promise.all([
      this.endSession(null),
      removeEntries(storage, getKeyPrefix('draft', userId)),
      removeEntries(storage, getKeyPrefix('queue', userId)),
    ]);
    await removeUnreferencedFiles(localFiles, storage);
  }

  private async restoreSession(): Promise<void> {
    try {
      const profile = await readStoredProfile(this.services.storage);
      if (profile) await this.activateProfile(profile);
      // The iOS keychain survives a reinstall, and would keep the previous user's token.
      else this.services.auth.signOut().catch(console.warn);
    } catch (error) {
      console.warn(error);
    } finally {
      this.store.setState({ isRestored: true });
    }
  }

  private async activateProfile(profile: SessionProfile): Promise<void> {
    const workspace = await openWorkspace(this.services, profile);
    this.hasMissedAccessChange = false;
    this.store.setState({ session: { ...profile, workspace }, endReason: null });
    this.stopWorkspace = workspace.start({
      onProfileChange: (change) => this.updateProfile(change),
      onAccessChange: () => void this.revalidateSession(),
    });
  }

  private updateProfile(change: Partial<SessionProfile>): void {
    const { session } = this.store.getState();
    if (!session) return;
    const updated = { ...session, ...change };
    if (
      updated.member.version === session.member.version &&
      updated.tenant.version === session.tenant.version
    )
      return;
    this.store.setState({ session: updated });
    void storeProfile(this.services.storage, updated);
  }

  /** Asks the server what became of the session, then reopens it with an empty cache or ends it. */
  private async revalidateSession(): Promise<void> {
    this.hasMissedAccessChange = this.isRevalidating;
    if (this.isRevalidating || !this.store.getState().session) return;
    const { generation } = this;
    this.isRevalidating = true;
    try {
      if (!(await this.openSession())) await this.endSession('unauthenticated');
    } catch (error) {
      if (generation !== this.generation) return;
      if (error instanceof AppError && SESSION_ENDING_CODES.includes(error.code))
        await this.endSession(error.code);
      else this.hasMissedAccessChange = true;
    } finally {
      this.isRevalidating = false;
      if (this.hasMissedAccessChange)
        this.retryTimer = setTimeout(() => void this.revalidateSession(), REVALIDATION_RETRY_MS);
    }
  }

  private closeWorkspace(): void {
    clearTimeout(this.retryTimer);
    this.stopWorkspace?.();
    this.stopWorkspace = undefined;
  }

  /** Keeps drafts and unsent writes, which are sent when the same user signs in again. */
  private async endSession(endReason: ErrorCode | null): Promise<void> {
    if (!this.store.getState().session) return;
    this.generation++;
    this.closeWorkspace();
    this.store.setState({ session: null, endReason });
    await Promise.all([
      this.services.auth.signOut(),
      removeStoredProfile(this.services.storage),
      removeCacheEntries(this.services.storage),
    ]);
  }
}
