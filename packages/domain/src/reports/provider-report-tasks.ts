import type { DateRange } from '../local-date';
import {
  getTaskDailyValues,
  sortByStartTime,
  TASK_METRICS,
  type TaskMetric,
  type TaskOutcome,
  type WalkingAid,
} from '../tasks';
import { computeMeanChange, computeMeanOrNull } from './mean-change';
import { formatReportChange, formatReportNumber } from './report-format';

/** The number of results that the baseline, and at most the latest value, are the mean of. */
export const TASK_SAMPLE_SIZE = 3;

export type ReportTaskResult = TaskOutcome & { walkingAid: WalkingAid | null };

export type TaskRow = { label: string; unit: string; baseline: string; latest: string; change: string };

const WALKING_AID_SUFFIXES: Record<WalkingAid, string> = {
  none: '',
  cane: ', with cane',
  twoCanes: ', with two canes',
  walker: ', with walker',
  brace: ', with brace',
  other: ', with an aid',
};

function summarizeTask(metric: TaskMetric, results: ReportTaskResult[], range: DateRange): TaskRow[] {
  const dailyValues = getTaskDailyValues(results, metric);
  if (!dailyValues.some(({ date }) => date >= range.from)) return [];

  const baselineValues = dailyValues.slice(0, TASK_SAMPLE_SIZE).map(({ value }) => value);
  const latestValues = dailyValues
    .slice(TASK_SAMPLE_SIZE)
    .filter(({ date }) => date >= range.from)
    .slice(-TASK_SAMPLE_SIZE)
    .map(({ value }) => value);
  return [
    {
      label: metric.label,
      unit: metric.unit,
      baseline: formatReportNumber(computeMeanOrNull(baselineValues), 1),
      latest: formatReportNumber(computeMeanOrNull(latestValues), 1),
      change: formatReportChange(computeMeanChange(baselineValues, latestValues), 1),
    },
  ];
}

/**
 * Returns a row for each metric with a result in `range`. `history` starts at joining, because the baseline does.
 * An aid changes cadence, so walks are compared only with walks that used the aid of the latest one.
 */
export function summarizeTasks(history: ReportTaskResult[], range: DateRange): TaskRow[] {
  const results = history.filter((result) => result.valid && result.date <= range.to);
  const walks = sortByStartTime(results.filter((result) => result.taskType === 'walk'));
  const latestAid = walks.at(-1)?.walkingAid ?? 'none';
  const comparableWalks = walks.filter((walk) => (walk.walkingAid ?? 'none') === latestAid);

  return TASK_METRICS.flatMap((metric) =>
    metric.taskType === 'walk'
      ? summarizeTask({ ...metric, label: metric.label + WALKING_AID_SUFFIXES[latestAid] }, comparableWalks, range)
      : summarizeTask(metric, results, range),
  );
}
