import { computeSum } from '../descriptive-statistics';
import { CALCULATION_PROTOCOL } from './protocols/calculation';
import { MEMORY_PROTOCOL } from './protocols/memory';
import { PEG_PROTOCOL } from './protocols/peg';
import { TAPPING_PROTOCOL } from './protocols/tapping';
import type { RunState, TaskProtocol } from './protocols/task-protocol';
import { getWalkInvalidReason, WALKING_PROTOCOL } from './protocols/walking';
import type { TaskRaw } from './task-events';
import { getHandScoreKey, type InvalidReason, type TaskScores, type TaskType } from './task-result';

export const TASK_PROTOCOLS: Record<TaskType, TaskProtocol<RunState>> = {
  memory: MEMORY_PROTOCOL,
  calc: CALCULATION_PROTOCOL,
  tapping: TAPPING_PROTOCOL,
  walk: WALKING_PROTOCOL,
  peg: PEG_PROTOCOL,
};

/** An attempt with one of these reasons did not run to its end, and has no scores. */
export const UNFINISHED_REASONS: readonly InvalidReason[] = [
  'declined',
  'aborted',
  'backgrounded',
  'interrupted',
  'appTerminated',
];

export type TaskScoring = { scores: TaskScores; valid: boolean; invalidReason: InvalidReason | null };

/** Scores an attempt that ran to its end. A score that is undefined, such as the median of no values, is omitted. */
export function scoreTask(
  { taskType, randomSeed }: { taskType: TaskType; randomSeed: number },
  raw: TaskRaw,
): TaskScoring {
  const scores: TaskScores = {};
  for (const { hand, events } of raw.runs) {
    const runScores = TASK_PROTOCOLS[taskType].score(events, { seed: randomSeed, isPractice: false });
    for (const [key, value] of Object.entries(runScores)) {
      // Adding 0 turns -0, which JSON cannot represent, into 0.
      if (Number.isFinite(value)) scores[hand ? getHandScoreKey(hand, key) : key] = Math.round(value * 100) / 100 + 0;
    }
  }
  const invalidReason = taskType === 'walk' ? getWalkInvalidReason(scores) : null;
  return { scores, valid: invalidReason === null, invalidReason };
}

export function getTaskDurationSec({ runs }: TaskRaw): number {
  return Math.max(0, computeSum(runs.map(({ events }) => events.at(-1)?.timeMs ?? 0)) / 1000);
}
