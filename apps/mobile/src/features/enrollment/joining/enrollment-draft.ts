import type { ConsentRequest } from '@daymark/contracts';
import type { EligibilityAnswers } from '@daymark/domain';
import { CONSENT_REFUSAL, defineStoredValue, HELD_CONSENT, type ValueStore } from '../../../data';
import { SIGN_UP_CHALLENGE } from '../../account';
import type { ConsentProgress } from '../../consent';

/** Only answers that passed are stored. */
export const ELIGIBILITY_ANSWERS = defineStoredValue<EligibilityAnswers | null>('eligibilityAnswers', null);

/** Exists from the start of the consent until it is signed. `progress` is null before the first tick. */
export const CONSENT_DRAFT = defineStoredValue<{ progress: ConsentProgress | null } | null>('consentDraft', null);

/** Returns the consent that was signed and is not accepted: the held one or the refused one. */
export function getSignedRequest(values: ValueStore): ConsentRequest | undefined {
  return values.get(HELD_CONSENT) ?? values.get(CONSENT_REFUSAL)?.request;
}

/** A held consent carries the earlier answers, so it is dropped, and the participant signs again. */
export function saveEligibility(values: ValueStore, answers: EligibilityAnswers): void {
  values.database.transact(() => {
    values.set(ELIGIBILITY_ANSWERS, answers);
    saveConsentProgress(values, values.get(CONSENT_DRAFT)?.progress ?? null);
  });
}

/** Going back from the signature takes the signature back. */
export function saveConsentProgress(values: ValueStore, progress: ConsentProgress | null): void {
  values.database.transact(() => {
    values.set(CONSENT_DRAFT, { progress });
    values.delete(HELD_CONSENT);
  });
}

export function holdConsent(values: ValueStore, request: ConsentRequest): void {
  values.database.transact(() => {
    values.set(HELD_CONSENT, request);
    values.delete(CONSENT_DRAFT);
  });
}

/** Deletes only the enrollment's own values, because `values` may be those of an account. */
export function cancelEnrollment(values: ValueStore): void {
  values.database.transact(() => {
    for (const definition of [ELIGIBILITY_ANSWERS, CONSENT_DRAFT, HELD_CONSENT, CONSENT_REFUSAL, SIGN_UP_CHALLENGE]) {
      values.delete(definition);
    }
  });
}

/** Returns the routes from Eligibility to the screen at which the enrollment stopped; none if it has not started. */
export function listResumedRoutes(values: ValueStore): { name: string; params?: object }[] {
  if (!values.get(ELIGIBILITY_ANSWERS)) return [];
  const consentRoutes = [{ name: 'Eligibility' }, { name: 'Consent' }];
  if (values.get(HELD_CONSENT)) {
    const challenge = values.get(SIGN_UP_CHALLENGE);
    return [...consentRoutes, { name: 'SignUp' }, ...(challenge ? [{ name: 'CodeEntry', params: { challenge } }] : [])];
  }
  const refusal = values.get(CONSENT_REFUSAL);
  const isSigningReopened = refusal !== null && refusal.error.code !== 'notEligible';
  return values.get(CONSENT_DRAFT) || isSigningReopened ? consentRoutes : [{ name: 'Eligibility' }];
}
