import { createHealthSample, getHealthSampleKey, type HealthSample, localDateSchema } from '@daymark/contracts';
import { convertNmolPerLToNgPerMl, isPlausibleHealthValue, type LocalDate } from '@daymark/domain';
import { z } from 'zod';
import { type AccountStore, getRecord, listRecords, saveRecord } from '../../data';

export const LAB_UNITS = ['ng/mL', 'nmol/L'] as const;

/** Accepts a decimal comma, which the keypad offers in some regions. */
const DECIMAL_PATTERN = /^\d+([.,]\d+)?$/;

export const labResultFormSchema = z
  .object({
    levelText: z.string().trim().regex(DECIMAL_PATTERN, 'Enter the number from your lab report, such as 32.5.'),
    unit: z.enum(LAB_UNITS),
    date: localDateSchema,
  })
  .transform(({ levelText, unit, date }) => {
    const level = Number(levelText.replace(',', '.'));
    return { date, value: Number((unit === 'nmol/L' ? convertNmolPerLToNgPerMl(level) : level).toFixed(1)) };
  })
  .refine(({ value }) => isPlausibleHealthValue('vitaminDngml', value), {
    path: ['levelText'],
    message: 'That is outside the range that labs report. Please check the number and the unit.',
  });

/** Returns the results, newest first. */
export function listLabResults(store: AccountStore): HealthSample[] {
  return listRecords(store, 'healthSample', { isNewestFirst: true })
    .map(({ payload }) => payload)
    .filter(({ type, isDeleted }) => type === 'vitaminDngml' && !isDeleted);
}

export function findLabResult(store: AccountStore, date: LocalDate): HealthSample | null {
  const sample = getRecord(store, 'healthSample', getHealthSampleKey({ type: 'vitaminDngml', date }))?.payload;
  return sample && !sample.isDeleted ? sample : null;
}

export function deleteLabResult(store: AccountStore, result: HealthSample): void {
  saveRecord(store, { type: 'healthSample', payload: { ...result, isDeleted: true } });
}

/** Saves a level in ng/mL. A result is identified by its date, so a corrected date deletes `replacedResult`. */
export function saveLabResult(
  store: AccountStore,
  { date, value }: Pick<HealthSample, 'date' | 'value'>,
  replacedResult: HealthSample | null,
): void {
  store.database.transact(() => {
    if (replacedResult && replacedResult.date !== date) deleteLabResult(store, replacedResult);
    const payload = createHealthSample({ type: 'vitaminDngml', date, value, source: 'labResult' });
    saveRecord(store, { type: 'healthSample', payload });
  });
}
