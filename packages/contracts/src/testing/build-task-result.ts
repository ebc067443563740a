import {
  getTaskDurationSec,
  isTwoHandedTask,
  scoreTask,
  TASK_PROTOCOL_VERSION,
  TASK_SCORING_VERSION,
  TASK_TARGET_SIZES,
  type TaskRaw,
} from '@daymark/domain';
import type { TaskResult } from '../tasks';

export function buildTaskResult(overrides: Partial<TaskResult> = {}): TaskResult {
  const { taskType = 'tapping', date = '2027-03-10' } = overrides;
  return {
    taskType,
    date,
    startedAt: `${date}T16:00:00.000Z`,
    durationSec: 20,
    scores: {},
    hand: isTwoHandedTask(taskType) ? 'both' : null,
    valid: true,
    invalidReason: null,
    declines: [],
    walkingAid: taskType === 'walk' ? 'none' : null,
    dominantHand: 'right',
    attemptNumber: 1,
    practiceCount: 0,
    protocolVersion: TASK_PROTOCOL_VERSION,
    scoringVersion: TASK_SCORING_VERSION,
    randomSeed: 1,
    deviceModel: 'Simulated phone',
    operatingSystem: 'ios',
    targetSizes: TASK_TARGET_SIZES[taskType],
    ...overrides,
  };
}

/** Returns a result with the scores that the phone would compute from `raw`. */
export function buildScoredTaskResult(raw: TaskRaw, overrides: Partial<TaskResult> = {}): TaskResult {
  const result = buildTaskResult(overrides);
  return { ...result, durationSec: getTaskDurationSec(raw), ...scoreTask(result, raw) };
}
