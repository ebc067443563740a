import { MAIN_STUDY_ID } from '@daymark/contracts';
import type { AccountStore } from '../account-store';
import { defineStoredValue } from '../database/value-store';
import { getCurrentConsent } from './consent-state';

/**
 * - `signedOut`: no session.
 * - `loading`: signed in, and the first download to this phone has not finished.
 * - `consent`: signed in without an active or held consent.
 * - `setup`: consented; the profile or this phone's permission steps remain.
 */
export type EnrollmentStage = 'signedOut' | 'loading' | 'consent' | 'setup' | 'active';

export const IS_HISTORY_READY = defineStoredValue('isHistoryReady', false);
const IS_SETUP_COMPLETE = defineStoredValue('isSetupComplete', false);

export function getEnrollmentStage(store: AccountStore): EnrollmentStage {
  if (!store.values.get(IS_HISTORY_READY)) return 'loading';
  if (!getCurrentConsent(store, MAIN_STUDY_ID)) return 'consent';
  return store.values.get(IS_SETUP_COMPLETE) ? 'active' : 'setup';
}

export function completeSetup(store: AccountStore): void {
  store.values.set(IS_SETUP_COMPLETE, true);
}
