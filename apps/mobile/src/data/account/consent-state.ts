import {
  findOpenConsent,
  MAIN_STUDY_ID,
  type Account,
  type ConsentRecord,
  type ConsentRequest,
  type ErrorDetail,
} from '@daymark/contracts';
import type { AccountStore } from '../account-store';
import { defineStoredValue } from '../database/value-store';

/** The last response of `GET /account`. */
export const ACCOUNT = defineStoredValue<Account | null>('account', null);

/** A signed main-study consent that the server has not confirmed. It is uploaded before any record. */
export const HELD_CONSENT = defineStoredValue<ConsentRequest | null>('heldConsent', null);

/** Why the server refused the last held consent. It is cleared when a consent is accepted. */
export const CONSENT_REFUSAL = defineStoredValue<{ error: ErrorDetail; request: ConsentRequest } | null>(
  'consentRefusal',
  null,
);

export function findActiveConsent(account: Account | null, studyId: string): ConsentRecord | undefined {
  return findOpenConsent(account?.consents ?? [], studyId);
}

/** Returns the confirmed or held consent that covers new records of `studyId`. */
export function getCurrentConsent(store: AccountStore, studyId: string): ConsentRecord | ConsentRequest | null {
  const activeConsent = findActiveConsent(store.values.get(ACCOUNT), studyId);
  return activeConsent ?? (studyId === MAIN_STUDY_ID ? store.values.get(HELD_CONSENT) : null);
}

export function getConsentVersion(store: AccountStore, studyId: string): string | undefined {
  return getCurrentConsent(store, studyId)?.version;
}

/** Returns the local date of the first main-study consent. */
export function getJoinDate(store: AccountStore): string | null {
  const firstConsent = store.values.get(ACCOUNT)?.consents.find((consent) => consent.studyId === MAIN_STUDY_ID);
  return (firstConsent ?? store.values.get(HELD_CONSENT))?.signedDate ?? null;
}

/** Returns whether an amended consent to the main study, or to `studyId`, awaits a signature. */
export function isCollectionPaused(store: AccountStore, studyId: string = MAIN_STUDY_ID): boolean {
  const reconsentStudyIds = store.values.get(ACCOUNT)?.reconsentStudyIds ?? [];
  return reconsentStudyIds.includes(MAIN_STUDY_ID) || reconsentStudyIds.includes(studyId);
}
