import {
  getHandScoreKey,
  HANDS,
  isTwoHandedTask,
  TASK_NAMES,
  TASK_TYPES,
  type DeclineReason,
  type Hand,
  type LocalDate,
  type TaskType,
} from '@daymark/domain';
import { DATE_FIELD, MISSING, toSnakeCase, type ExportTable, type Field } from '../export-table';
import { ATTEMPT_ID_FIELD, readAttempts, type AttemptRow, type Scoring } from './task-attempts';

/** Keep the entry of a score that a later scoring version drops, because stored results still have it. */
export const SCORE_DESCRIPTIONS: Record<TaskType, Record<string, string>> = {
  memory: { longestLength: 'Longest correct sequence; 0 if none', roundCount: 'Sequences shown' },
  calc: {
    correctCount: 'Correct answers, of 60',
    answeredCount: 'Answers given, of 60',
    medianResponseMs: 'Median response time of the correct answers',
    correctCountChange: 'Correct in the last 30 items minus correct in the first 30',
  },
  tapping: {
    tapCount: 'Alternating taps in 10 s',
    repeatedTapCount: 'Taps on the same target again',
    missedTapCount: 'Taps beside both targets',
    intervalVariationPercent: 'Coefficient of variation of the intervals between taps',
    slowingPercent: 'Taps in the first 5 s minus taps in the last 5 s, in percent of the first',
  },
  walk: {
    cadenceStepsPerMin: 'From the mean step interval, without pauses',
    stepCount: 'Steps detected',
    sampleRateHz: 'Rate of the accelerometer',
    walkDurationSec: 'First to last step, plus one step interval',
  },
  peg: {
    durationSec: 'First touch to last release; 300 if the limit was reached',
    moveCount: 'Successful moves, of 18',
    dropCount: 'Pegs that returned',
  },
};

const INABILITY_REASONS: DeclineReason[] = ['symptoms', 'tooTired', 'unable'];

type ScoreRow = {
  attemptId: number;
  date: LocalDate;
  hand: Hand | null;
  scoring: Scoring;
  scoredBy: 'phone' | 'server';
  isLatest: boolean;
  declineReason: DeclineReason | undefined;
};

function listScoreRows(attempt: AttemptRow): ScoreRow[] {
  const scorings = [attempt, ...(attempt.rescores ?? [])];
  const hands = isTwoHandedTask(attempt.taskType) ? HANDS : [null];
  return scorings.flatMap((scoring, index) =>
    hands.map((hand) => ({
      attemptId: attempt.attemptId,
      date: attempt.date,
      hand,
      scoring,
      scoredBy: index === 0 ? 'phone' : 'server',
      isLatest: index === scorings.length - 1,
      declineReason: attempt.declines.find(({ scope }) => scope === 'task' || scope === hand)?.reason,
    })),
  );
}

function createScoreField([key, description]: [string, string]): Field<ScoreRow> {
  const handKeys = { left: getHandScoreKey('left', key), right: getHandScoreKey('right', key) };
  return {
    name: toSnakeCase(key),
    type: 'number',
    description,
    read({ scoring, hand, declineReason }) {
      if (declineReason) return INABILITY_REASONS.includes(declineReason) ? MISSING.unable : MISSING.skipped;
      return scoring.scores[hand ? handKeys[hand] : key];
    },
  };
}

const HAND_FIELD: Field<ScoreRow> = {
  name: 'hand',
  type: 'string',
  description: 'The hand that the scores are of',
  values: HANDS,
  read: (row) => row.hand,
};

const SCORING_FIELDS: Field<ScoreRow>[] = [
  {
    name: 'scored_by',
    type: 'string',
    description: 'The server adds a scoring when the raw events are scored again',
    values: ['phone', 'server'],
    read: (row) => row.scoredBy,
  },
  {
    name: 'scoring_version',
    type: 'integer',
    description: 'Version of the scoring code',
    read: (row) => row.scoring.scoringVersion,
  },
  {
    name: 'is_latest',
    type: 'boolean',
    description: 'True for the newest scoring of the attempt; filter on it to count each attempt once',
    read: (row) => row.isLatest,
  },
  {
    name: 'is_valid',
    type: 'boolean',
    description: 'The attempt is valid under this scoring, and was not declined',
    read: (row) => row.scoring.valid && !row.declineReason,
  },
];

function createScoreTable(taskType: TaskType): ExportTable<ScoreRow> {
  const handFields = isTwoHandedTask(taskType) ? [HAND_FIELD] : [];
  const scoreFields = Object.entries(SCORE_DESCRIPTIONS[taskType]).map(createScoreField);
  return {
    name: `task_scores_${taskType}`,
    description: `${TASK_NAMES[taskType]}: one row per attempt${handFields.length > 0 ? ', hand' : ''} and scoring.`,
    key: ['attempt_id', ...handFields.map(({ name }) => name), 'scored_by', 'scoring_version'],
    fields: [ATTEMPT_ID_FIELD, DATE_FIELD, ...handFields, ...SCORING_FIELDS, ...scoreFields],
    readRows: async (scope) =>
      (await readAttempts(scope)).filter((attempt) => attempt.taskType === taskType).flatMap(listScoreRows),
  };
}

export const TASK_SCORE_TABLES = TASK_TYPES.map(createScoreTable);
