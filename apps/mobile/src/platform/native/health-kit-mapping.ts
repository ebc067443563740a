import { type DailyValue, type SleepInterval, toLocalDate } from '@daymark/domain';
import {
  type CategorySample,
  CategoryValueSleepAnalysis,
  type QuantitySample,
  type QueryStatisticsResponse,
} from '@kingstinct/react-native-healthkit/types';

const SLEEP_STAGES: Partial<Record<number, SleepInterval['stage']>> = {
  [CategoryValueSleepAnalysis.awake]: 'awake',
  [CategoryValueSleepAnalysis.asleepUnspecified]: 'asleep',
  [CategoryValueSleepAnalysis.asleepCore]: 'asleep',
  [CategoryValueSleepAnalysis.asleepDeep]: 'asleep',
  [CategoryValueSleepAnalysis.asleepREM]: 'asleep',
};

export function mapSleepSample(sample: Pick<CategorySample, 'startDate' | 'endDate' | 'value'>): SleepInterval {
  return { start: sample.startDate, end: sample.endDate, stage: SLEEP_STAGES[sample.value] ?? 'inBed' };
}

export function mapQuantitySample(sample: Pick<QuantitySample, 'startDate' | 'quantity'>): DailyValue {
  return { date: toLocalDate(sample.startDate), value: sample.quantity };
}

/** When reading is denied, HealthKit still returns the walks that this app wrote. Those are not a day's steps. */
export function mapStepStatistics(days: readonly QueryStatisticsResponse[], ownBundleId: string): DailyValue[] {
  return days.flatMap(({ startDate, sumQuantity, sources }) =>
    startDate && sumQuantity && sources.some((source) => source.bundleIdentifier !== ownBundleId)
      ? [{ date: toLocalDate(startDate), value: sumQuantity.quantity }]
      : [],
  );
}
