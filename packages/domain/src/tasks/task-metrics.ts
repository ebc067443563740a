import { countDaysBetween, type DailyValue, type LocalDate } from '../local-date';
import {
  getHandScoreKey,
  sortByStartTime,
  TASK_NAMES,
  type Hand,
  type TaskOutcome,
  type TaskType,
} from './task-result';

export type TaskMetric = {
  key: string;
  taskType: TaskType;
  hand: Hand | null;
  /** The entry of `scores` that holds the value. */
  scoreKey: string;
  label: string;
  unit: string;
  fractionDigitCount: number;
  isHigherBetter: boolean;
};

type MetricDefinition = Omit<TaskMetric, 'hand' | 'label'>;

function defineMetric(definition: MetricDefinition): TaskMetric {
  return { ...definition, hand: null, label: TASK_NAMES[definition.taskType] };
}

function defineHandMetrics(definition: MetricDefinition): TaskMetric[] {
  return (['right', 'left'] as const).map((hand) => ({
    ...definition,
    key: getHandScoreKey(hand, definition.key),
    scoreKey: getHandScoreKey(hand, definition.scoreKey),
    hand,
    label: `${TASK_NAMES[definition.taskType]}, ${hand} hand`,
  }));
}

const COUNT = { fractionDigitCount: 0, isHigherBetter: true };

/** The headline score of each task, and of each hand. */
export const TASK_METRICS: readonly TaskMetric[] = [
  defineMetric({ ...COUNT, key: 'memorySpan', taskType: 'memory', scoreKey: 'longestLength', unit: 'squares' }),
  defineMetric({ ...COUNT, key: 'calcCorrect', taskType: 'calc', scoreKey: 'correctCount', unit: 'correct' }),
  ...defineHandMetrics({ ...COUNT, key: 'tapping', taskType: 'tapping', scoreKey: 'tapCount', unit: 'taps' }),
  defineMetric({ ...COUNT, key: 'walkCadence', taskType: 'walk', scoreKey: 'cadenceStepsPerMin', unit: 'steps/min' }),
  ...defineHandMetrics({
    key: 'peg',
    taskType: 'peg',
    scoreKey: 'durationSec',
    unit: 'seconds',
    fractionDigitCount: 1,
    isHigherBetter: false,
  }),
];

/** Returns, in date order, each date's first valid attempt that has `metric`. Later attempts benefit from practice. */
export function getTaskDailyValues(results: readonly TaskOutcome[], metric: TaskMetric): DailyValue[] {
  const valuesByDate = new Map<LocalDate, number>();
  for (const { date, scores } of sortByStartTime(
    results.filter((result) => result.valid && result.taskType === metric.taskType),
  )) {
    const value = scores[metric.scoreKey];
    if (value !== undefined && !valuesByDate.has(date)) valuesByDate.set(date, value);
  }
  return Array.from(valuesByDate, ([date, value]) => ({ date, value })).sort((first, second) =>
    countDaysBetween(second.date, first.date),
  );
}

export const USUAL_RESULT_COUNT = { minimum: 3, maximum: 5 };

export type TaskBaseline = { values: DailyValue[]; usualRange: { minimum: number; maximum: number } | null };

/** Returns the last five daily values of `earlierResults`, and their range once there are three. */
export function getTaskBaseline(earlierResults: readonly TaskOutcome[], metric: TaskMetric): TaskBaseline {
  const values = getTaskDailyValues(earlierResults, metric).slice(-USUAL_RESULT_COUNT.maximum);
  if (values.length < USUAL_RESULT_COUNT.minimum) return { values, usualRange: null };
  const numbers = values.map(({ value }) => value);
  return { values, usualRange: { minimum: Math.min(...numbers), maximum: Math.max(...numbers) } };
}
