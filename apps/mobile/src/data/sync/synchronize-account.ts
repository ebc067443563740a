import { accountSchema, MAIN_STUDY_ID, studyContentSchema } from '@daymark/contracts';
import type { AccountStore } from '../account-store';
import { ACCOUNT, findActiveConsent, HELD_CONSENT } from '../account/consent-state';
import { IS_HISTORY_READY } from '../account/enrollment-stage';
import { isStudyContentCurrent, saveStudyContent } from '../account/study-content';
import type { ApiClient } from '../api/api-client';
import { deleteExpiredRawEvents } from '../records/raw-events';
import { downloadChanges } from './download';
import { uploadHeldConsent } from './held-consent';
import { uploadPendingRecords } from './upload';

type Exchange = { store: AccountStore; api: ApiClient; appVersion: string };

async function refreshStudyContent({ store, api, appVersion }: Exchange, revision: string): Promise<void> {
  if (isStudyContentCurrent(store, { revision, appVersion })) return;
  saveStudyContent(store, await api.get('/study-content', studyContentSchema), appVersion);
}

/** The download comes first and the upload follows even if it fails, so that neither can block the other. */
async function exchangeRecords(exchange: Exchange, contentRevision: string): Promise<void> {
  const { store, api, appVersion } = exchange;
  let sentCount: number;
  try {
    await refreshStudyContent(exchange, contentRevision);
    await downloadChanges(store, api, appVersion);
    store.values.set(IS_HISTORY_READY, true);
  } finally {
    sentCount = await uploadPendingRecords(store, api);
  }
  if (sentCount > 0) await downloadChanges(store, api, appVersion);
}

/** Runs one full exchange with the server, and rejects if any step fails. */
export async function synchronizeAccount(store: AccountStore, api: ApiClient, appVersion: string): Promise<void> {
  const exchange = { store, api, appVersion };
  const hasHeldConsent = store.values.get(HELD_CONSENT) !== null;
  try {
    await uploadHeldConsent(store, api);
    const account = await api.get('/account', accountSchema);
    store.values.set(ACCOUNT, account);
    if (findActiveConsent(account, MAIN_STUDY_ID)) await exchangeRecords(exchange, account.contentRevision);
    else await refreshStudyContent(exchange, account.contentRevision);
    store.values.set(IS_HISTORY_READY, true);
    deleteExpiredRawEvents(store);
  } catch (error) {
    // Someone who has just signed continues offline instead of waiting for a history.
    if (hasHeldConsent) store.values.set(IS_HISTORY_READY, true);
    throw error;
  }
}
