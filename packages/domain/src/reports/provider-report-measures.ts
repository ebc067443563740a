import type { DailyValue, LocalDate } from '../local-date';
import { MAXIMUM_SLIDER_VALUE, type MetricLabel } from '../survey';
import { computeMeanChange, computeMeanOrNull } from './mean-change';
import { formatReportChange, formatReportNumber } from './report-format';
import { buildSparkline, HIGH_SCORE_THRESHOLD, type Sparkline } from './sparkline';
import type { ScoredSurvey } from './weekly-report';

const MAXIMUM_LARGEST_CHANGE_COUNT = 3;
const MINIMUM_LARGEST_CHANGE = 1;
const MINIMUM_THIRD_ANSWER_COUNT = 3;

/** One daily measure over the range. Numbers are formatted for display. */
export type MeasureRow = {
  label: string;
  unit: string | null;
  mean: string;
  /** "4 of 78" for a symptom; null for sleep and steps. */
  highDays: string | null;
  firstThird: string;
  lastThird: string;
  change: string;
  valueCount: number;
  maximumLabel: string;
  sparkline: Sparkline;
};

export type LargestChange = Pick<MeasureRow, 'label' | 'firstThird' | 'lastThird'> & {
  magnitude: string;
  direction: 'worse' | 'better';
};

export type SymptomSummary = {
  rows: MeasureRow[];
  largestChanges: LargestChange[];
  /** Says why `largestChanges` is empty. */
  noChangeText: string;
};

type Measure = {
  label: string;
  unit: string | null;
  /** One entry per date of the range. */
  values: (number | null)[];
  fractionDigitCount: number;
  maximum: number;
};

type MeasureSummary = { row: MeasureRow; mean: number; change: number; isComparable: boolean };

export function countThirdDays(dayCount: number): number {
  return Math.floor(dayCount / 3);
}

function removeGaps(values: (number | null)[]): number[] {
  return values.filter((value) => value !== null);
}

function summarizeMeasure({ label, unit, values, fractionDigitCount, maximum }: Measure): MeasureSummary {
  const thirdDayCount = countThirdDays(values.length);
  const allValues = removeGaps(values);
  const firstValues = removeGaps(values.slice(0, thirdDayCount));
  const lastValues = removeGaps(values.slice(values.length - thirdDayCount));
  const change = computeMeanChange(firstValues, lastValues);
  const highDayCount = allValues.filter((value) => value >= HIGH_SCORE_THRESHOLD).length;
  const formatMean = (sample: number[]): string => formatReportNumber(computeMeanOrNull(sample), fractionDigitCount);
  return {
    mean: computeMeanOrNull(allValues) ?? 0,
    change: change ?? 0,
    isComparable: Math.min(firstValues.length, lastValues.length) >= MINIMUM_THIRD_ANSWER_COUNT,
    row: {
      label,
      unit,
      mean: formatMean(allValues),
      highDays: unit === null ? `${highDayCount} of ${allValues.length}` : null,
      firstThird: formatMean(firstValues),
      lastThird: formatMean(lastValues),
      change: formatReportChange(change, fractionDigitCount),
      valueCount: allValues.length,
      maximumLabel: maximum >= 1000 ? `${maximum / 1000}k` : String(maximum),
      sparkline: buildSparkline(values, maximum),
    },
  };
}

function describeLargestChange({ row, change }: MeasureSummary): LargestChange {
  const { label, firstThird, lastThird } = row;
  const magnitude = formatReportNumber(Math.abs(change), 1);
  return { label, firstThird, lastThird, magnitude, direction: change > 0 ? 'worse' : 'better' };
}

/** Returns the symptoms that have an answer on one of `dates`, highest mean first. */
export function summarizeSymptoms(
  symptoms: MetricLabel[],
  surveys: ScoredSurvey[],
  dates: LocalDate[],
): SymptomSummary {
  const scoresByDate = new Map(surveys.map(({ date, scores }) => [date, scores]));
  const dailyScores = dates.map((date) => scoresByDate.get(date));
  const summaries = symptoms
    .map(({ key, label }) => {
      const values = dailyScores.map((scores) => scores?.[key] ?? null);
      return summarizeMeasure({ label, unit: null, values, fractionDigitCount: 1, maximum: MAXIMUM_SLIDER_VALUE });
    })
    .filter(({ row }) => row.valueCount > 0)
    .sort((first, second) => second.mean - first.mean);
  const comparableSummaries = summaries.filter((summary) => summary.isComparable);
  return {
    rows: summaries.map(({ row }) => row),
    largestChanges: comparableSummaries
      // The rounded change is compared, so that this section agrees with a "+1.0" in the table.
      .filter(({ change }) => Math.round(Math.abs(change) * 10) / 10 >= MINIMUM_LARGEST_CHANGE)
      .sort((first, second) => Math.abs(second.change) - Math.abs(first.change))
      .slice(0, MAXIMUM_LARGEST_CHANGE_COUNT)
      .map(describeLargestChange),
    noChangeText:
      comparableSummaries.length > 0
        ? `No symptom’s mean differs by ${MINIMUM_LARGEST_CHANGE} point or more between these two periods.`
        : `Too few answers to compare: the first and last thirds each need ${MINIMUM_THIRD_ANSWER_COUNT}.`,
  };
}

export type HealthSeries = { sleepMinutes: DailyValue[]; steps: DailyValue[] };

const HEALTH_MEASURES = [
  { key: 'sleepMinutes', label: 'Sleep', unit: 'hours', divisor: 60, fractionDigitCount: 1, axisStep: 2 },
  { key: 'steps', label: 'Steps', unit: 'per day', divisor: 1, fractionDigitCount: 0, axisStep: 2000 },
] as const;

/** Returns the measures that have a value on one of `dates`. */
export function summarizeHealth(health: HealthSeries, dates: LocalDate[]): MeasureRow[] {
  const rows = HEALTH_MEASURES.map(({ key, divisor, axisStep, ...measure }) => {
    const valuesByDate = new Map(health[key].map(({ date, value }) => [date, value / divisor]));
    const values = dates.map((date) => valuesByDate.get(date) ?? null);
    const maximum = axisStep * Math.ceil(Math.max(axisStep, ...removeGaps(values)) / axisStep);
    return summarizeMeasure({ ...measure, values, maximum }).row;
  });
  return rows.filter((row) => row.valueCount > 0);
}
