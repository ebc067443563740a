import type { TaskDecline, TaskResult } from '@daymark/contracts';
import type { TaskRaw, TaskScores } from '@daymark/domain';
import type { JsonColumn } from '../../database/core-tables';
import type { RecordColumns } from '../../records/record-table';

type TaskResultReference = { participantId: string; taskResultId: string };

export type TasksTables = {
  /** Holds the scores that the phone computed. They never change. */
  taskResults: RecordColumns &
    Omit<TaskResult, 'startedAt' | 'scores' | 'declines' | 'targetSizes'> & {
      startedAt: Date;
      scores: JsonColumn<TaskScores>;
      declines: JsonColumn<TaskDecline[]>;
      targetSizes: JsonColumn<TaskResult['targetSizes']>;
    };
  /** Has no row for a result that was uploaded without `raw`. */
  taskRawEvents: TaskResultReference & { raw: JsonColumn<TaskRaw> };
  /** One row per result and scoring version, from `tasks rescore`. */
  taskRescores: TaskResultReference &
    Pick<TaskResult, 'scoringVersion' | 'valid' | 'invalidReason'> & {
      scores: JsonColumn<TaskScores>;
      rescoredAt: Date;
    };
};
