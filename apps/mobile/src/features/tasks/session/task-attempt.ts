import type { TaskDecline, TaskResult } from '@daymark/contracts';
import {
  getTaskDurationSec,
  scoreTask,
  TASK_PROTOCOL_VERSION,
  TASK_SCORING_VERSION,
  TASK_TARGET_SIZES,
  type InvalidReason,
  type TaskRun,
  type TaskType,
} from '@daymark/domain';
import { defineStoredValue, getProfile, listRecords, saveRecord, type AccountStore } from '../../../data';
import type { DeviceInfo } from '../../../platform/ports/device-info';

/** The fields of a result that are known when its attempt begins, and what has been recorded since. */
export type TaskAttempt = Omit<TaskResult, 'durationSec' | 'scores' | 'hand' | 'valid' | 'invalidReason'> & {
  runs: TaskRun[];
};

/** Stored while an attempt is in progress. If it is present at launch, the app was killed during the attempt. */
export const ACTIVE_ATTEMPT = defineStoredValue<TaskAttempt | null>('activeTaskAttempt', null);

export function listTaskResults(store: AccountStore): TaskResult[] {
  return listRecords(store, 'taskResult').map(({ payload }) => payload);
}

export function drawSeed({ random }: AccountStore): number {
  return random.getBytes(4).reduce((seed, byte) => seed * 256 + byte, 0);
}

export function createAttempt(store: AccountStore, device: DeviceInfo, taskType: TaskType): TaskAttempt {
  const { date } = store.clock.getLocalNow();
  const todaysRecords = listRecords(store, 'taskResult', { from: date, to: date });
  return {
    taskType,
    date,
    startedAt: store.clock.getNow().toISOString(),
    declines: [],
    walkingAid: null,
    dominantHand: getProfile(store).dominantHand ?? null,
    attemptNumber: todaysRecords.filter(({ payload }) => payload.taskType === taskType).length + 1,
    practiceCount: 0,
    protocolVersion: TASK_PROTOCOL_VERSION,
    scoringVersion: TASK_SCORING_VERSION,
    randomSeed: drawSeed(store),
    deviceModel: device.model,
    operatingSystem: device.operatingSystem,
    targetSizes: TASK_TARGET_SIZES[taskType],
    runs: [],
  };
}

export function addDecline(attempt: TaskAttempt, decline: TaskDecline): TaskAttempt {
  return { ...attempt, declines: [...attempt.declines, decline] };
}

/** `unfinishedReason` is null for an attempt that ran to its end. */
export function buildResult({ runs, ...fields }: TaskAttempt, unfinishedReason: InvalidReason | null): TaskResult {
  return {
    ...fields,
    ...(unfinishedReason ? { scores: {}, valid: false, invalidReason: unfinishedReason } : scoreTask(fields, { runs })),
    durationSec: getTaskDurationSec({ runs }),
    hand: runs.length > 1 ? 'both' : (runs[0]?.hand ?? null),
  };
}

/** Throws if the write fails. */
export function saveResult(store: AccountStore, result: TaskResult, runs: TaskRun[]): void {
  store.database.transact(() => {
    saveRecord(store, { type: 'taskResult', payload: result, raw: { runs } });
    store.values.delete(ACTIVE_ATTEMPT);
  });
}
