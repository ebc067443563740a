import { emptyResponseSchema, type Session } from '@daymark/contracts';
import { createStore } from 'jotai/vanilla';
import type { DataPlatform } from '../../platform/ports/platform';
import type { AccountStore } from '../account-store';
import { createApiClient, type ApiClient } from '../api/api-client';
import { ApiError } from '../api/api-errors';
import { openEncryptedDatabase } from '../database/encrypted-database';
import { createValueStore, type ValueStore } from '../database/value-store';
import { createRetryingRunner, type RetryingRunner } from '../sync/retrying-runner';
import { startSyncService } from '../sync/sync-service';
import { clearEnrollment, clearExpiredEnrollment, copyEnrollment } from './enrollment-storage';
import {
  buildWithdrawal,
  findPendingWithdrawal,
  sendPendingWithdrawals,
  setPendingWithdrawal,
  type PendingRecordChoice,
} from './pending-withdrawals';
import { sessionStateAtom, type SessionState, type SignOutReason } from './session-state';
import { deleteAccountData, deleteSession, loadSession, openAccountStore, saveSession } from './session-storage';

export type SessionManager = {
  getState(): SessionState;
  subscribe(listener: () => void): () => void;
  /** A client without a session token. */
  publicApi: ApiClient;
  /** The enrollment in progress while signed out. It is deleted 24 hours after its first value. */
  enrollmentValues: ValueStore;
  /** Holds `PENDING_WITHDRAWALS`, which outlives the account's own database. */
  withdrawalValues: ValueStore;
  withdrawalSender: RetryingRunner;
  /** With `isEnrolling`, the enrollment values move to the account; otherwise they are deleted. */
  signIn(session: Session, options?: { isEnrolling: boolean }): Promise<void>;
  /** Ends the session without waiting for the server. The account's database stays, encrypted. */
  signOut(): Promise<void>;
  /** Clears the account from this phone at once, and sends the request until the server confirms it. */
  withdraw(choice: PendingRecordChoice): Promise<void>;
  /** Clears the account from this phone after the server has deleted it. */
  clearDeletedAccount(accountId: string): Promise<void>;
  /** Stops all background work and closes the databases. */
  stop(): void;
};

const WITHDRAWAL_SENT_ERROR = {
  code: 'participantWithdrawn',
  message: 'Your earlier withdrawal has now reached the study. To continue, ask for a new code or sign in again.',
};

/** Opens this phone's storage and resumes its session, if it has one. Rejects if the storage is unavailable. */
export async function startSessionManager(platform: DataPlatform): Promise<SessionManager> {
  const atomStore = createStore();
  const getState = (): SessionState => atomStore.get(sessionStateAtom);
  const openValues = async (name: string): Promise<ValueStore> =>
    createValueStore(await openEncryptedDatabase(platform, name), platform.clock);

  const [enrollmentValues, withdrawalValues] = await Promise.all([openValues('enrollment'), openValues('withdrawals')]);
  const savedSession = await loadSession(platform);
  let lastCleanup: Promise<unknown> = Promise.resolve();

  function closeAccount(signOutReason: SignOutReason | null): void {
    const { account } = getState();
    account?.sync.stop();
    atomStore.set(sessionStateAtom, { account: null, signOutReason });
    account?.store.database.close();
  }

  async function deleteStoredSession(accountId: string, reason: SignOutReason): Promise<void> {
    if (reason === 'withdrawn' || reason === 'accountDeleted') await deleteAccountData(platform, accountId);
    await deleteSession(platform);
  }

  function endSession(accountId: string, reason: SignOutReason): Promise<void> {
    closeAccount(reason);
    const cleanup = lastCleanup.then(() => deleteStoredSession(accountId, reason));
    lastCleanup = Promise.allSettled([cleanup]);
    return cleanup;
  }

  function activateAccount(session: Session, store: AccountStore): void {
    function handleError({ code }: ApiError): void {
      if (getState().account?.session !== session) return;
      if (code === 'sessionInvalid') void endSession(session.accountId, 'sessionExpired');
      if (code === 'participantWithdrawn') void endSession(session.accountId, 'withdrawn');
    }
    const api = createApiClient(platform, { sessionToken: session.sessionToken, onError: handleError });
    const account = { session, store, api, sync: startSyncService(platform, store, api) };
    atomStore.set(sessionStateAtom, { account, signOutReason: null });
  }

  /** An unsent withdrawal would revoke `session` later, so it is sent first, with the new token. */
  async function rejectIfWithdrawing(session: Session): Promise<void> {
    const withdrawal = findPendingWithdrawal(withdrawalValues, session.accountId);
    if (!withdrawal) return;
    setPendingWithdrawal(withdrawalValues, session.accountId, { ...withdrawal, ...session, needsSignIn: false });
    const { error } = await withdrawalSender.run();
    throw error ?? new ApiError(WITHDRAWAL_SENT_ERROR);
  }

  async function signIn(session: Session, options = { isEnrolling: false }): Promise<void> {
    await lastCleanup;
    await rejectIfWithdrawing(session);
    const store = await openAccountStore(platform, session.accountId);
    try {
      if (options.isEnrolling) copyEnrollment(enrollmentValues, store.values);
      await saveSession(platform, session);
      clearEnrollment(enrollmentValues);
    } catch (error) {
      store.database.close();
      throw error;
    }
    activateAccount(session, store);
  }

  async function signOut(): Promise<void> {
    const { account } = getState();
    if (!account) return;
    // Offline, the token is gone from the phone and expires on the server.
    account.api.post('/auth/logout', {}, emptyResponseSchema).catch(() => {});
    await endSession(account.session.accountId, 'signedOut');
  }

  async function withdrawFromStudy(choice: PendingRecordChoice): Promise<void> {
    const { account } = getState();
    if (!account) return;
    const { accountId } = account.session;
    setPendingWithdrawal(withdrawalValues, accountId, buildWithdrawal(account.store, account.session, choice));
    await endSession(accountId, 'withdrawn').finally(() => void withdrawalSender.run());
  }

  clearExpiredEnrollment(enrollmentValues, platform.clock);
  if (savedSession && findPendingWithdrawal(withdrawalValues, savedSession.accountId)) {
    await endSession(savedSession.accountId, 'withdrawn');
  } else if (savedSession) {
    activateAccount(savedSession, await openAccountStore(platform, savedSession.accountId));
  }
  const withdrawalSender = createRetryingRunner(platform, () => sendPendingWithdrawals(platform, withdrawalValues));
  // Runs on each return to the foreground, since the app can stay in memory for longer than an enrollment lasts.
  const enrollmentCleaner = createRetryingRunner(platform, async () =>
    clearExpiredEnrollment(enrollmentValues, platform.clock),
  );
  void withdrawalSender.run();

  return {
    getState,
    subscribe: (listener) => atomStore.sub(sessionStateAtom, listener),
    publicApi: createApiClient(platform),
    enrollmentValues,
    withdrawalValues,
    withdrawalSender,
    signIn,
    signOut,
    withdraw: withdrawFromStudy,
    clearDeletedAccount: (accountId) => endSession(accountId, 'accountDeleted'),
    stop() {
      withdrawalSender.stop();
      enrollmentCleaner.stop();
      closeAccount(null);
      enrollmentValues.database.close();
      withdrawalValues.database.close();
    },
  };
}
