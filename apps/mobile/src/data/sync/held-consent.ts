import { accountSchema, consentRecordSchema, type RecordType } from '@daymark/contracts';
import type { AccountStore } from '../account-store';
import { ACCOUNT, CONSENT_REFUSAL, HELD_CONSENT } from '../account/consent-state';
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

/** These are current settings, not dated observations, so they upload under whichever consent was accepted. */
const SETTING_TYPES: RecordType[] = ['profileField', 'sharingPreference'];

function movePendingSettingsToConsent(store: AccountStore, consentVersion: string): void {
  for (const record of listPendingRecords(store)) {
    if (!SETTING_TYPES.includes(record.type) || record.consentVersion === consentVersion) continue;
    dequeueRecord(store, record.id);
    enqueueRecord(store, { ...record, consentVersion });
  }
}

/** For an account that has already signed this version or a later one, the server keeps that consent and adds none. */
export async function uploadHeldConsent(store: AccountStore, api: ApiClient): Promise<void> {
  const request = store.values.get(HELD_CONSENT);
  if (!request) return;
  try {
    const { version } = await api.post('/consent', request, consentRecordSchema);
    const account = await api.get('/account', accountSchema);
    store.database.transact(() => {
      store.values.set(ACCOUNT, account);
      store.values.delete(HELD_CONSENT);
      store.values.delete(CONSENT_REFUSAL);
      movePendingSettingsToConsent(store, version);
    });
  } catch (error) {
    if (!isConsentRefusal(error)) throw error;
    store.database.transact(() => {
      store.values.delete(HELD_CONSENT);
      store.values.set(CONSENT_REFUSAL, { error: { code: error.code, message: error.message }, request });
    });
  }
}
