import { MAIN_STUDY_ID } from '@daymark/contracts';
import { buildProviderReport, type DailyValue, type DateRange, type ProviderReport } from '@daymark/domain';
import {
  ACCOUNT,
  defineStoredValue,
  getCurrentConsent,
  getProfile,
  HELD_CONSENT,
  listDailySurveys,
  listRecords,
  type AccountStore,
} from '../../../data';
import { listDailySymptoms } from '../symptom-labels';

/** The name last used on a report. It stays on this phone. */
export const REPORT_NAME = defineStoredValue<string | null>('providerReportName', null);

export type ProviderReportOptions = DateRange & { name: string };

export function getDefaultReportName(store: AccountStore): string {
  return store.values.get(REPORT_NAME) ?? getCurrentConsent(store, MAIN_STUDY_ID)?.signedName ?? '';
}

/** Reads the local database only, so the report works offline and includes entries that have not uploaded. */
export function loadProviderReport(store: AccountStore, { name, ...range }: ProviderReportOptions): ProviderReport {
  const { hasMs = 'unsure', msType = null, diagnosisYear = null } = getProfile(store);
  const birthDate =
    store.values.get(ACCOUNT)?.participant?.birthDate ?? store.values.get(HELD_CONSENT)?.eligibility?.birthDate;
  if (!birthDate) throw new Error('A provider report requires an enrolled participant with a birthDate');

  const samples = listRecords(store, 'healthSample', range).map(({ payload }) => payload);
  const listHealthValues = (type: string): DailyValue[] =>
    samples.filter((sample) => sample.type === type && !sample.isDeleted);
  return buildProviderReport({
    range,
    today: store.clock.getLocalNow().date,
    participant: { name, birthDate, hasMs, msType, diagnosisYear },
    symptoms: listDailySymptoms(store),
    surveys: listDailySurveys(store, range),
    events: listRecords(store, 'event', range).map(({ payload }) => payload),
    taskHistory: listRecords(store, 'taskResult', { to: range.to }).map(({ payload }) => payload),
    health: { sleepMinutes: listHealthValues('sleepMinutes'), steps: listHealthValues('steps') },
  });
}
