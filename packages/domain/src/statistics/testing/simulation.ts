import { type DailyValue, getTrailingRange, listDates } from '../../local-date';
import { createSeededRandom, drawInteger, drawNormal, type RandomGenerator } from '../../seeded-random';
import type { MetricKind, MetricSeries } from '../insights';

export type Scenario = {
  autocorrelation: number;
  /** The correlation of `symptom0` and `metric0` before any rounding or thresholding. */
  plantedR?: number;
  /** By default each series misses its own 20% of days, which leaves fewer shared days than skipping whole days. */
  skipsWholeDays?: boolean;
  /** `rounded`: 0 to 10 scores and four yes/no factors. `rare`: scores mostly 0 and factors on 7% of days. */
  scale?: 'rounded' | 'rare';
  /** Adds a linear drift of up to 3 standard deviations to every series. */
  hasDrift?: boolean;
  /** Adds as much independent daily noise as signal, which an AR(1) model does not describe. */
  hasMeasurementNoise?: boolean;
  /** Replaces the last metric with a weekly task that improves with practice. */
  hasWeeklyTask?: boolean;
  dayCount?: number;
  otherMetricCount?: number;
};

export const LAST_SIMULATED_DATE = '2027-01-11';

const SYMPTOM_COUNT = 10;
const FACTOR_COUNT = 4;
const MISSING_DAY_RATE = 0.2;

function drawLatentSeries(random: RandomGenerator, scenario: Scenario, dayCount: number): number[] {
  const { autocorrelation, hasDrift, hasMeasurementNoise } = scenario;
  const drift = hasDrift ? 6 * random() - 3 : 0;
  let state = drawNormal(random);
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    state = autocorrelation * state + Math.sqrt(1 - autocorrelation ** 2) * drawNormal(random);
    const value = hasMeasurementNoise ? (state + drawNormal(random)) * Math.SQRT1_2 : state;
    return value + drift * (dayIndex / dayCount - 0.5);
  });
}

function applyScale(value: number, kind: MetricKind, scale: Scenario['scale']): number {
  if (!scale) return value;
  if (kind === 'symptom') return Math.max(0, Math.min(10, Math.round((scale === 'rare' ? -2 : 4) + 2 * value)));
  if (kind === 'dailyFactor') return Number(value > (scale === 'rare' ? 1.5 : 0.5));
  return scale === 'rare' ? Math.exp(value) : value;
}

function drawWeeklyTask(random: RandomGenerator, dates: string[]): DailyValue[] {
  const weekdayIndex = drawInteger(random, 7);
  return dates
    .filter((_, dayIndex) => dayIndex % 7 === weekdayIndex)
    .map((date, attemptIndex) => ({ date, value: 6 * (1 - Math.exp(-attemptIndex / 4)) + drawNormal(random) }));
}

export function simulateParticipant(scenario: Scenario, seed: number): MetricSeries[] {
  const { plantedR = 0, dayCount = 90, otherMetricCount = 8 } = scenario;
  const random = createSeededRandom(seed);
  const dates = listDates(getTrailingRange(LAST_SIMULATED_DATE, dayCount));
  const drawPresence = () => dates.map(() => random() >= MISSING_DAY_RATE);
  const sharedPresence = drawPresence();
  const buildMetric = (key: string, kind: MetricKind, latentValues: number[]): MetricSeries => {
    const presence = scenario.skipsWholeDays ? sharedPresence : drawPresence();
    const values = latentValues.map((value, dayIndex) => ({
      date: dates[dayIndex]!,
      value: applyScale(value, kind, scenario.scale),
    }));
    return { key, kind, values: values.filter((_, dayIndex) => presence[dayIndex]) };
  };

  const latentMetrics = Array.from({ length: otherMetricCount }, () => drawLatentSeries(random, scenario, dayCount));
  const symptoms = Array.from({ length: SYMPTOM_COUNT }, (_, index) => {
    const r = index === 0 ? plantedR : 0;
    const latentValues = drawLatentSeries(random, scenario, dayCount).map(
      (value, dayIndex) => r * latentMetrics[0]![dayIndex]! + Math.sqrt(1 - r * r) * value,
    );
    return buildMetric(`symptom${index}`, 'symptom', latentValues);
  });
  const otherMetrics = latentMetrics.map((latentValues, index) =>
    buildMetric(`metric${index}`, index >= 1 && index <= FACTOR_COUNT ? 'dailyFactor' : 'health', latentValues),
  );
  if (scenario.hasWeeklyTask)
    otherMetrics.splice(-1, 1, { key: 'task', kind: 'task', values: drawWeeklyTask(random, dates) });
  return [...symptoms, ...otherMetrics];
}

/** Returns the share of `participantCount` simulated participants, with consecutive seeds, who meet `predicate`. */
export function measureRate(
  scenario: Scenario,
  { firstSeed, participantCount }: { firstSeed: number; participantCount: number },
  predicate: (metrics: MetricSeries[]) => boolean,
): number {
  const seeds = Array.from({ length: participantCount }, (_, index) => firstSeed + index);
  return seeds.filter((seed) => predicate(simulateParticipant(scenario, seed))).length / participantCount;
}
