import {
  accountSchema,
  consentRecordSchema,
  MAIN_STUDY_ID,
  uploadResponseSchema,
  withdrawalResponseSchema,
  type ConsentRequest,
  type Session,
  type WithdrawalRequest,
} from '@daymark/contracts';
import type { DataPlatform } from '../../platform/ports/platform';
import type { AccountStore } from '../account-store';
import { findActiveConsent, getCurrentConsent, HELD_CONSENT } from '../account/consent-state';
import { createApiClient, type ApiClient } from '../api/api-client';
import { hasErrorCode } from '../api/api-errors';
import { defineStoredValue, type ValueStore } from '../database/value-store';
import { attachRawEvents, listPendingRecords } from '../records/upload-queue';
import { isConsentRefusal } from '../sync/held-consent';
import { takeUploadBatch } from '../sync/upload-batch';

export type PendingWithdrawal = Session & {
  request: WithdrawalRequest;
  /** An unconfirmed consent, kept only if the request carries records that need it. */
  heldConsent: ConsentRequest | null;
  /** The server no longer knows the token, so the request is sent at this account's next sign-in. */
  needsSignIn: boolean;
};

export const PENDING_WITHDRAWALS = defineStoredValue<PendingWithdrawal[]>('pendingWithdrawals', []);

export type PendingRecordChoice = 'send' | 'delete';

/** A queued refusal to share is sent whatever `choice` is, because it governs the data that the study keeps. */
export function buildWithdrawal(store: AccountStore, session: Session, choice: PendingRecordChoice): PendingWithdrawal {
  const consent = getCurrentConsent(store, MAIN_STUDY_ID);
  if (!consent) throw new Error(`accountId "${store.accountId}" has no consent to withdraw`);
  const records = listPendingRecords(store)
    .filter((record) => choice === 'send' || record.type === 'sharingPreference')
    .map((record) => attachRawEvents(store, record));
  // The server refuses records from after requestedAt, and the phone's clock may have been set back since they were made.
  const requestedAt = records.reduce(
    (latest, { recordedAt }) => (recordedAt > latest ? recordedAt : latest),
    store.clock.getNow().toISOString(),
  );
  return {
    ...session,
    request: { consentId: consent.id, requestedAt, records },
    heldConsent: choice === 'send' && records.length > 0 ? store.values.get(HELD_CONSENT) : null,
    needsSignIn: false,
  };
}

export function findPendingWithdrawal(values: ValueStore, accountId: string): PendingWithdrawal | undefined {
  return values.get(PENDING_WITHDRAWALS).find((withdrawal) => withdrawal.accountId === accountId);
}

/** Replaces the pending withdrawal of `accountId`; null removes it. */
export function setPendingWithdrawal(
  values: ValueStore,
  accountId: string,
  withdrawal: PendingWithdrawal | null,
): void {
  const otherWithdrawals = values.get(PENDING_WITHDRAWALS).filter((other) => other.accountId !== accountId);
  values.set(PENDING_WITHDRAWALS, withdrawal ? [...otherWithdrawals, withdrawal] : otherWithdrawals);
}

/**
 * Posts `request`, and then ends any consent that is still open and was signed before it. `request.consentId` can be
 * unknown to the server or out of date: the consent was held, or is newer than a restored backup.
 */
async function endEnrollment(api: ApiClient, request: WithdrawalRequest): Promise<void> {
  await api.post('/withdrawal', request, withdrawalResponseSchema).catch((error: unknown) => {
    if (!hasErrorCode(error, 'notFound', 'consentRequired')) throw error;
  });
  const openConsent = findActiveConsent(await api.get('/account', accountSchema), MAIN_STUDY_ID);
  if (openConsent && openConsent.signedAt <= request.requestedAt) {
    await api.post('/withdrawal', { ...request, consentId: openConsent.id }, withdrawalResponseSchema);
  }
}

/**
 * Uploads all but the last batch of `records`, so that no request is too large, and returns the rest.
 * Only the withdrawal accepts an expired token, so it then carries every remaining record.
 */
async function uploadLeadingBatches(api: ApiClient, records: unknown[]): Promise<unknown[]> {
  const batch = takeUploadBatch(records);
  if (batch.length === records.length) return records;
  try {
    await api.post('/sync', { records: batch }, uploadResponseSchema);
  } catch (error) {
    if (hasErrorCode(error, 'sessionInvalid', 'consentRequired')) return records;
    throw error;
  }
  return uploadLeadingBatches(api, records.slice(batch.length));
}

async function sendWithdrawal(
  platform: DataPlatform,
  { sessionToken, heldConsent, request }: PendingWithdrawal,
): Promise<'confirmed' | 'needsSignIn'> {
  const api = createApiClient(platform, { sessionToken });
  try {
    if (heldConsent) {
      await api.post('/consent', heldConsent, consentRecordSchema).catch((error: unknown) => {
        if (!isConsentRefusal(error)) throw error;
      });
    }
    await endEnrollment(api, { ...request, records: await uploadLeadingBatches(api, request.records) });
    return 'confirmed';
  } catch (error) {
    if (hasErrorCode(error, 'sessionInvalid')) return 'needsSignIn';
    // The usual outcome: once the withdrawal has committed, every request with its token gets this code.
    if (hasErrorCode(error, 'participantWithdrawn')) return 'confirmed';
    throw error;
  }
}

/** Attempts every withdrawal, also after one has failed, and rejects with the first failure. */
export async function sendPendingWithdrawals(platform: DataPlatform, values: ValueStore): Promise<void> {
  const errors: unknown[] = [];
  for (const withdrawal of values.get(PENDING_WITHDRAWALS).filter(({ needsSignIn }) => !needsSignIn)) {
    const { accountId, sessionToken } = withdrawal;
    try {
      const outcome = await sendWithdrawal(platform, withdrawal);
      // A sign-in has replaced the token meanwhile, and has requested another run.
      if (findPendingWithdrawal(values, accountId)?.sessionToken !== sessionToken) continue;
      setPendingWithdrawal(values, accountId, outcome === 'confirmed' ? null : { ...withdrawal, needsSignIn: true });
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}
