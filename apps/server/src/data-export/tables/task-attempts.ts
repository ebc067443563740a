import type { TaskDecline, TaskResult } from '@daymark/contracts';
import { DECLINE_REASONS, HANDS, INVALID_REASONS, TASK_TYPES, WALKING_AIDS } from '@daymark/domain';
import { definePreparedStatement } from '../../database/prepared-statement';
import {
  DATE_FIELD,
  listScopeParameters,
  SCOPE_CONDITION,
  type ExportTable,
  type Field,
  type Scope,
} from '../export-table';
import { listCollectionFields, type CollectedRow } from './collection-fields';

export type Scoring = Pick<TaskResult, 'scoringVersion' | 'scores' | 'valid'>;

export type AttemptRow = Omit<TaskResult, 'startedAt' | 'targetSizes' | 'hand'> &
  CollectedRow & { id: string; attemptId: number; rescores: Scoring[] | null };

// The phone chooses record ids, so they could hold anything. Numbering before the filter keeps attempt_id stable.
const selectAttempts = definePreparedStatement<AttemptRow>(
  'export-task-attempts',
  `select id, attempt_id, task_type, date, started_at as occurred_at, time_zone, consent_version, duration_sec, scores,
     valid, invalid_reason, declines, walking_aid, dominant_hand, attempt_number, practice_count, protocol_version,
     scoring_version, random_seed, device_model, operating_system,
     (select json_agg(
          json_build_object('scoringVersion', scoring_version, 'scores', scores, 'valid', valid) order by scoring_version)
      from task_rescores where participant_id = $1 and task_result_id = numbered.id) as rescores
   from (
     select *, row_number() over (order by sequence) as attempt_id from task_results where participant_id = $1
   ) as numbered
   where ${SCOPE_CONDITION} order by attempt_id`,
);

const attemptsByScope = new WeakMap<Scope, Promise<AttemptRow[]>>();

/** Queries once per `scope`, because every task file needs the same rows. */
export function readAttempts(scope: Scope): Promise<AttemptRow[]> {
  const attempts = attemptsByScope.get(scope) ?? selectAttempts(scope.snapshot, listScopeParameters(scope));
  attemptsByScope.set(scope, attempts);
  return attempts;
}

export const ATTEMPT_ID_FIELD: Field<{ attemptId: number }> = {
  name: 'attempt_id',
  type: 'integer',
  description: "Counts the participant's task attempts in order of arrival",
  read: (row) => row.attemptId,
};

function createDeclineField(scope: TaskDecline['scope']): Field<AttemptRow> {
  return {
    name: `${scope}_decline_reason`,
    type: 'string',
    description: `Why the ${scope === 'task' ? 'whole task' : `${scope} hand`} was declined`,
    values: DECLINE_REASONS,
    read: (row) => row.declines.find((decline) => decline.scope === scope)?.reason,
  };
}

export const TASK_ATTEMPTS_TABLE: ExportTable<AttemptRow> = {
  name: 'task_attempts',
  description: 'One row per attempt at a task, including invalid and declined ones.',
  key: ['attempt_id'],
  readRows: readAttempts,
  fields: [
    ATTEMPT_ID_FIELD,
    DATE_FIELD,
    ...listCollectionFields('the start'),
    { name: 'task', type: 'string', description: 'The task', values: TASK_TYPES, read: (row) => row.taskType },
    {
      name: 'invalid_reason',
      type: 'string',
      description: 'As the phone judged it; empty for a valid attempt',
      values: INVALID_REASONS,
      read: (row) => row.invalidReason,
    },
    ...(['task', ...HANDS] as const).map(createDeclineField),
    {
      name: 'attempt_of_day',
      type: 'integer',
      description: '1 for the first attempt at this task on this date; later ones benefit from practice',
      read: (row) => row.attemptNumber,
    },
    {
      name: 'practice_count',
      type: 'integer',
      description: 'Practice runs just before the attempt',
      read: (row) => row.practiceCount,
    },
    { name: 'timed_sec', type: 'number', description: 'Total of the timed phases', read: (row) => row.durationSec },
    {
      name: 'dominant_hand',
      type: 'string',
      description: 'At the time of the attempt; it is tested first',
      values: HANDS,
      read: (row) => row.dominantHand,
    },
    {
      name: 'walking_aid',
      type: 'string',
      description: 'Used in the walking task',
      values: WALKING_AIDS,
      read: (row) => row.walkingAid,
    },
    {
      name: 'protocol_version',
      type: 'integer',
      description: 'Compare scores only within one version',
      read: (row) => row.protocolVersion,
    },
    { name: 'operating_system', type: 'string', description: 'ios or android', read: (row) => row.operatingSystem },
    {
      name: 'device_model',
      type: 'string',
      description: "The manufacturer's model name; touch latency differs between models",
      isIdentifying: true,
      read: (row) => row.deviceModel,
    },
    {
      name: 'random_seed',
      type: 'integer',
      description: 'Reproduces the stimuli',
      isIdentifying: true,
      read: (row) => row.randomSeed,
    },
  ],
};
