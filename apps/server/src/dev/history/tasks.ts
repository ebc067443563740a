import { buildScoredTaskResult, buildTaskResult } from '@daymark/contracts/src/testing/build-task-result';
import {
  drawInteger,
  drawNormal,
  isTwoHandedTask,
  replayTaskEvents,
  TASK_PROTOCOLS,
  type Hand,
  type TaskEvent,
  type TaskRun,
  type TaskType,
} from '@daymark/domain';
import { simulateWalkingSample, TYPICAL_GAIT } from '@daymark/domain/src/tasks/testing/simulate-motion';
import {
  simulateCalculationEvents,
  simulateMemoryEvents,
  simulatePegEvents,
  simulateTappingEvents,
  simulateWalkEvents,
} from '@daymark/domain/src/tasks/testing/simulate-runs';
import type { DemoDay, DemoRecord } from './demo-days';

/** By the day of the participant's week. */
const WEEKLY_TASK_TYPES: TaskType[][] = [[], ['memory'], ['calc'], [], ['peg'], [], ['tapping', 'walk']];

/** Returns 1 on an ordinary day. Fatigue and the relapse raise it, most in the left hand; practice lowers it. */
function getSlowdownFactor(day: DemoDay, hand: Hand | null): number {
  const handFactor = hand === 'left' ? 1.15 + 0.2 * day.relapseIntensity : 1;
  const practiceFactor = 1 + 0.08 * Math.exp(-day.dayIndex / 20);
  const symptomFactor = 1 + 0.015 * (day.fatigue - 5) + 0.12 * day.relapseIntensity;
  return handFactor * practiceFactor * symptomFactor * (1 + 0.02 * drawNormal(day.random));
}

function simulateEvents(
  day: DemoDay,
  { taskType, seed }: { taskType: TaskType; seed: number },
  hand: Hand | null,
): TaskEvent[] {
  const slowdown = getSlowdownFactor(day, hand);
  switch (taskType) {
    case 'memory':
      return simulateMemoryEvents(seed, Math.round(7 - 0.4 * day.brainFog + 0.4 * drawNormal(day.random)));
    case 'calc':
      return simulateCalculationEvents(seed, () =>
        day.random() < 0.04 * day.brainFog * slowdown ? null : Math.round(1100 * slowdown + 900 * day.random()),
      );
    case 'tapping':
      return simulateTappingEvents((elapsedMs) => Math.round(slowdown * (160 + elapsedMs / 500 + 30 * day.random())));
    case 'peg':
      return simulatePegEvents(Math.round(1300 * slowdown));
    case 'walk':
      return simulateWalkEvents(25, (timeMs) =>
        simulateWalkingSample(timeMs, { ...TYPICAL_GAIT, cadenceStepsPerMin: 102 / slowdown }),
      );
  }
}

function buildTaskRecord(day: DemoDay, taskType: TaskType): DemoRecord {
  const seed = drawInteger(day.random, 2 ** 32);
  const startedAt = new Date(`${day.date}T18:00`).toISOString();
  const fields = { taskType, date: day.date, startedAt, randomSeed: seed };
  if (taskType === 'walk' && day.isIll) {
    const declines = [{ scope: 'task', reason: 'tooTired' } as const];
    const payload = buildTaskResult({ ...fields, durationSec: 0, valid: false, invalidReason: 'declined', declines });
    return { type: 'taskResult', payload };
  }
  const protocol = TASK_PROTOCOLS[taskType];
  const hands = isTwoHandedTask(taskType) ? (['right', 'left'] as const) : [null];
  const runs = hands.map((hand): TaskRun => {
    const events = simulateEvents(day, { taskType, seed }, hand);
    return {
      hand,
      events,
      stimuli: protocol.getStimuli?.(replayTaskEvents(protocol, events, { seed, isPractice: false })) ?? [],
    };
  });
  return { type: 'taskResult', payload: buildScoredTaskResult({ runs }, fields), raw: { runs } };
}

export function buildTaskHistory(day: DemoDay): DemoRecord[] {
  const taskTypes = WEEKLY_TASK_TYPES[day.dayIndex % WEEKLY_TASK_TYPES.length] ?? [];
  return taskTypes.map((taskType) => buildTaskRecord(day, taskType));
}
