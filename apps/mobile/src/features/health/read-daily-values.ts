import {
  computeDailySleepMinutes,
  type DailyValue,
  type DateRange,
  findMaximumByDate,
  type HealthStoreType,
  isPlausibleHealthValue,
  MS_PER_HOUR,
  sumByDate,
  type TimeRange,
  toTimeRange,
} from '@daymark/domain';
import type { HealthStore } from '../../platform/ports/health-store';

/** The night of a range's first date starts on the day before. */
const SLEEP_LOOKBACK_MS = 12 * MS_PER_HOUR;

type Reader = (healthStore: HealthStore, range: TimeRange) => Promise<DailyValue[]>;

const READERS: Record<HealthStoreType, Reader> = {
  async sleepMinutes(healthStore, { start, end }) {
    const range = { start: new Date(start.getTime() - SLEEP_LOOKBACK_MS), end };
    return computeDailySleepMinutes(await healthStore.readSleepIntervals(range));
  },
  async steps(healthStore, range) {
    // A store splits a sample that spans midnight between two dates, which leaves fractions.
    return (await healthStore.readDailySteps(range)).map(({ date, value }) => ({ date, value: Math.round(value) }));
  },
  async bodyTempC(healthStore, range) {
    // Filtered first, so that one mistyped measurement does not hide the day's true maximum.
    const measurements = await healthStore.readBodyTemperatures(range);
    return findMaximumByDate(measurements.filter(({ value }) => isPlausibleHealthValue('bodyTempC', value)));
  },
  vitaminDIntakeMcg: async (healthStore, range) => sumByDate(await healthStore.readVitaminDIntakes(range)),
};

/** Returns at most one plausible value per date of `range`, to two decimals. A date without data has no value. */
export async function readDailyValues(
  healthStore: HealthStore,
  type: HealthStoreType,
  range: DateRange,
): Promise<DailyValue[]> {
  const values = await READERS[type](healthStore, toTimeRange(range));
  return values
    .filter(({ date, value }) => date >= range.from && date <= range.to && isPlausibleHealthValue(type, value))
    .map(({ date, value }) => ({ date, value: Number(value.toFixed(2)) }));
}
