import type { LocalDate } from '../local-date';

export const MINIMUM_AGE_YEARS = 18;

export type EligibilityCriterion = 'age' | 'usResident' | 'readsEnglish' | 'ownsPhone';

export type EligibilityAnswers = {
  birthDate: LocalDate;
  usResident: boolean;
  readsEnglish: boolean;
  ownsPhone: boolean;
};

/** Compares month and day as text, so a 29 February birthday falls on 1 March in a common year. */
export function computeAgeYears(birthDate: LocalDate, today: LocalDate): number {
  const yearDifference = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? yearDifference - 1 : yearDifference;
}

export function checkEligibility(input: EligibilityAnswers & { today: LocalDate }): {
  failedCriteria: EligibilityCriterion[];
} {
  const failedCriteria: EligibilityCriterion[] = [];
  if (computeAgeYears(input.birthDate, input.today) < MINIMUM_AGE_YEARS) failedCriteria.push('age');
  if (!input.usResident) failedCriteria.push('usResident');
  if (!input.readsEnglish) failedCriteria.push('readsEnglish');
  if (!input.ownsPhone) failedCriteria.push('ownsPhone');
  return { failedCriteria };
}
