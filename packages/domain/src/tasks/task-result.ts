import type { LocalDate } from '../local-date';

export const TASK_TYPES = ['memory', 'calc', 'tapping', 'walk', 'peg'] as const;
export type TaskType = (typeof TASK_TYPES)[number];

export const TASK_NAMES: Record<TaskType, string> = {
  memory: 'Memory',
  calc: 'Mental calculation',
  tapping: 'Finger tapping',
  walk: 'Walking',
  peg: 'Peg test',
};

export const HANDS = ['left', 'right'] as const;
export type Hand = (typeof HANDS)[number];

export const INVALID_REASONS = [
  'declined',
  'aborted',
  'backgrounded',
  'interrupted',
  'appTerminated',
  'tooFewSteps',
  'sensorUnavailable',
  'lowSampleRate',
] as const;
export type InvalidReason = (typeof INVALID_REASONS)[number];

export const DECLINE_REASONS = ['symptoms', 'tooTired', 'unable', 'noSafePlace', 'noTime', 'other'] as const;
export type DeclineReason = (typeof DECLINE_REASONS)[number];

export const WALKING_AIDS = ['none', 'cane', 'twoCanes', 'walker', 'brace', 'other'] as const;
export type WalkingAid = (typeof WALKING_AIDS)[number];

export type TaskScores = Record<string, number>;

/** The fields of a task result that metrics and the schedule read. */
export type TaskOutcome = {
  taskType: TaskType;
  date: LocalDate;
  startedAt: string;
  valid: boolean;
  invalidReason: InvalidReason | null;
  scores: TaskScores;
};

export function isTwoHandedTask(taskType: TaskType): boolean {
  return taskType === 'tapping' || taskType === 'peg';
}

/** Returns the key of a score of one hand: `tapCount` of the left hand is `leftTapCount`. */
export function getHandScoreKey(hand: Hand, scoreKey: string): string {
  return `${hand}${scoreKey.charAt(0).toUpperCase()}${scoreKey.slice(1)}`;
}

export function sortByStartTime<Outcome extends TaskOutcome>(results: readonly Outcome[]): Outcome[] {
  return [...results].sort((first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt));
}
