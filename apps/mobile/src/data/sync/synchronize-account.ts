import { accountSchema, MAIN_STUDY_ID, studyContentSchema, type Account } from '@daymark/contracts';
import type { AccountStore } from '../account-store';
import { ACCOUNT, findActiveConsent, HELD_CONSENT } from '../account/consent-state';
import { IS_HISTORY_READY } from '../account/enrollment-stage';
import { isStudyContentCurrent, saveStudyContent } from '../account/study-content';
import type { ApiClient } from '../api/api-client';
import { deleteExpiredRawEvents } from '../records/raw-events';
import { downloadChanges } from './download';
import { uploadHeldConsent } from './held-consent';
import { uploadPendingRecords } from './upload';

async function refreshAccount(store: AccountStore, api: ApiClient, appVersion: string): Promise<Account> {
  const account = await api.get('/account', accountSchema);
  store.values.set(ACCOUNT, account);
  if (!isStudyContentCurrent(store, { revision: account.contentRevision, appVersion })) {
    saveStudyContent(store, await api.get('/study-content', studyContentSchema), appVersion);
  }
  return account;
}

/** Runs one full exchange with the server, and rejects at the first step that fails. */
export async function synchronizeAccount(store: AccountStore, api: ApiClient, appVersion: string): Promise<void> {
  const hasHeldConsent = store.values.get(HELD_CONSENT) !== null;
  try {
    await uploadHeldConsent(store, api);
    const account = await refreshAccount(store, api, appVersion);
    if (findActiveConsent(account, MAIN_STUDY_ID)) {
      // The download comes first, so that an upload that keeps failing does not hide other phones' records.
      await downloadChanges(store, api, appVersion);
      store.values.set(IS_HISTORY_READY, true);
      const sentCount = await uploadPendingRecords(store, api);
      if (sentCount > 0) await downloadChanges(store, api, appVersion);
    }
    store.values.set(IS_HISTORY_READY, true);
    deleteExpiredRawEvents(store);
  } catch (error) {
    // Someone who has just signed continues offline instead of waiting for a history.
    if (hasHeldConsent) store.values.set(IS_HISTORY_READY, true);
    throw error;
  }
}
