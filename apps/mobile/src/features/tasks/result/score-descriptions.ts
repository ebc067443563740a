import {
  getHandScoreKey,
  PEG_HOLE_CENTERS,
  type TaskBaseline,
  type TaskMetric,
  type TaskScores,
  type TaskType,
} from '@daymark/domain';
import { formatCount } from '../../../ui';

export function formatScore(value: number, metric: TaskMetric): string {
  return value.toFixed(metric.fractionDigitCount);
}

/** Compares the values as they are shown, so that the sentence never contradicts the numbers. */
export function describeComparison(value: number, { values, usualRange }: TaskBaseline, metric: TaskMetric): string {
  const previous = values.at(-1);
  if (!previous) return 'Your first result';
  if (!usualRange) return `Last time: ${formatScore(previous.value, metric)}`;

  const minimum = formatScore(usualRange.minimum, metric);
  const maximum = formatScore(usualRange.maximum, metric);
  const shownValue = Number(formatScore(value, metric));
  const range = minimum === maximum ? minimum : `${minimum} to ${maximum}`;
  if (shownValue < Number(minimum)) return `${metric.isHigherBetter ? 'Below' : 'Faster than'} your usual ${range}`;
  if (shownValue > Number(maximum)) return `${metric.isHigherBetter ? 'Above' : 'Slower than'} your usual ${range}`;
  return `${minimum === maximum ? 'Same as' : 'Within'} your usual ${range}`;
}

function describePegs({ moveCount = 0, dropCount = 0 }: Partial<TaskScores>): string {
  const totalMoveCount = 2 * PEG_HOLE_CENTERS.length;
  if (moveCount < totalMoveCount) return `Time ran out after ${moveCount} of ${totalMoveCount} moves`;
  return dropCount === 0 ? 'No pegs dropped' : `${formatCount(dropCount, 'peg')} dropped`;
}

const DETAIL_DESCRIPTIONS: Partial<Record<TaskType, (scores: Partial<TaskScores>) => string | null>> = {
  calc: ({ medianResponseMs }) =>
    medianResponseMs === undefined ? null : `About ${(medianResponseMs / 1000).toFixed(1)} seconds per answer`,
  walk: ({ stepCount = 0, walkDurationSec = 0 }) =>
    `${formatCount(stepCount, 'step')} in ${Math.round(walkDurationSec)} seconds`,
  peg: describePegs,
};

/** Returns a line about the secondary scores that belong to `metric`, or null if it has none to show. */
export function describeDetails(scores: TaskScores, { taskType, hand }: TaskMetric): string | null {
  const metricScores = hand
    ? { moveCount: scores[getHandScoreKey(hand, 'moveCount')], dropCount: scores[getHandScoreKey(hand, 'dropCount')] }
    : scores;
  return DETAIL_DESCRIPTIONS[taskType]?.(metricScores) ?? null;
}
