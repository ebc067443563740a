import {
  accountSchema,
  consentRecordSchema,
  MAIN_STUDY_ID,
  type Account,
  type ConsentRequest,
} from '@daymark/contracts';
import type { AccountStore } from '../account-store';
import { ACCOUNT, CONSENT_REFUSAL, findActiveConsent, HELD_CONSENT } from '../account/consent-state';
import type { ApiClient } from '../api/api-client';
import { hasErrorCode, type ApiError } from '../api/api-errors';
import { dequeueRecord, enqueueRecord, listPendingRecords } from '../records/upload-queue';

export function isConsentRefusal(error: unknown): error is ApiError {
  return hasErrorCode(
    error,
    'consentOutdated',
    'consentRefused',
    'notEligible',
    'studyClosed',
    'invalidRequest',
    'payloadTooLarge',
  );
}

/** The profile is current state, not a dated observation, so it uploads under whichever consent was accepted. */
function movePendingProfileToConsent(store: AccountStore, consentVersion: string): void {
  for (const record of listPendingRecords(store)) {
    if (record.type !== 'profileField' || record.consentVersion === consentVersion) continue;
    dequeueRecord(store, record.id);
    enqueueRecord(store, { ...record, consentVersion });
  }
}

/** Returns the account once it has an active consent. An account that already has one does not repeat it. */
async function submitConsent(api: ApiClient, request: ConsentRequest): Promise<Account> {
  const account = await api.get('/account', accountSchema);
  if (findActiveConsent(account, MAIN_STUDY_ID)) return account;
  await api.post('/consent', request, consentRecordSchema);
  return api.get('/account', accountSchema);
}

export async function uploadHeldConsent(store: AccountStore, api: ApiClient): Promise<void> {
  const request = store.values.get(HELD_CONSENT);
  if (!request) return;
  try {
    const account = await submitConsent(api, request);
    store.database.transact(() => {
      store.values.set(ACCOUNT, account);
      store.values.delete(HELD_CONSENT);
      store.values.delete(CONSENT_REFUSAL);
      movePendingProfileToConsent(store, findActiveConsent(account, MAIN_STUDY_ID)?.version ?? request.version);
    });
  } catch (error) {
    if (!isConsentRefusal(error)) throw error;
    store.database.transact(() => {
      store.values.delete(HELD_CONSENT);
      store.values.set(CONSENT_REFUSAL, { error: { code: error.code, message: error.message }, request });
    });
  }
}
