import {
  consentRecordSchema,
  MAIN_STUDY_ID,
  withdrawalResponseSchema,
  type ConsentRequest,
  type Session,
  type WithdrawalRequest,
} from '@daymark/contracts';
import type { DataPlatform } from '../../platform/ports/platform';
import type { AccountStore } from '../account-store';
import { getCurrentConsent, HELD_CONSENT } from '../account/consent-state';
import { createApiClient } from '../api/api-client';
import { hasErrorCode } from '../api/api-errors';
import { defineStoredValue, type ValueStore } from '../database/value-store';
import { attachRawEvents, listPendingRecords } from '../records/upload-queue';
import { isConsentRefusal } from '../sync/held-consent';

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

async function sendWithdrawal(
  platform: DataPlatform,
  withdrawal: PendingWithdrawal,
): Promise<'confirmed' | 'needsSignIn'> {
  const api = createApiClient(platform, { sessionToken: withdrawal.sessionToken });
  try {
    if (withdrawal.heldConsent) {
      await api.post('/consent', withdrawal.heldConsent, consentRecordSchema).catch((error: unknown) => {
        if (!isConsentRefusal(error)) throw error;
      });
    }
    await api.post('/withdrawal', withdrawal.request, withdrawalResponseSchema);
    return 'confirmed';
  } catch (error) {
    if (hasErrorCode(error, 'sessionInvalid')) return 'needsSignIn';
    // notFound and consentRequired mean that the consent never reached the server, so there is nothing to end.
    if (hasErrorCode(error, 'participantWithdrawn', 'notFound', 'consentRequired')) return 'confirmed';
    throw error;
  }
}

export async function sendPendingWithdrawals(platform: DataPlatform, values: ValueStore): Promise<void> {
  for (const withdrawal of values.get(PENDING_WITHDRAWALS).filter(({ needsSignIn }) => !needsSignIn)) {
    const outcome = await sendWithdrawal(platform, withdrawal);
    if (findPendingWithdrawal(values, withdrawal.accountId)?.sessionToken !== withdrawal.sessionToken) continue;
    setPendingWithdrawal(
      values,
      withdrawal.accountId,
      outcome === 'confirmed' ? null : { ...withdrawal, needsSignIn: true },
    );
  }
}
