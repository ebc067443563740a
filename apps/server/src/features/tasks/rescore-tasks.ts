import { isDeepStrictEqual } from 'node:util';
import {
  scoreTask,
  TASK_PROTOCOL_VERSION,
  TASK_SCORING_VERSION,
  UNFINISHED_REASONS,
  type TaskRaw,
  type TaskScores,
  type TaskType,
} from '@daymark/domain';
import { sql } from 'kysely';
import type { Queryable } from '../../database/database';

// A walk's raw events take up to 200 kB, so a page stays under 20 MB.
const PAGE_SIZE = 100;

type ResultKey = { participantId: string; id: string };
type PendingResult = ResultKey & { taskType: TaskType; randomSeed: number; scores: TaskScores; raw: TaskRaw };

export type RescoreSummary = {
  rescoredCount: number;
  /** The rescored results whose new scores differ from those that the phone uploaded. */
  changedCount: number;
};

/** Returns the next finished results after `lastKey` that have raw events and no scores of the current version. */
async function readPendingPage(transaction: Queryable, lastKey: ResultKey | undefined): Promise<PendingResult[]> {
  const { rows } = await sql<PendingResult>`
    select result.participant_id, result.id, result.task_type, result.random_seed, result.scores, events.raw
    from task_results as result
    join task_raw_events as events on (events.participant_id, events.task_result_id) = (result.participant_id, result.id)
    where result.protocol_version = ${TASK_PROTOCOL_VERSION}
      and result.scoring_version <= ${TASK_SCORING_VERSION}
      and (result.valid or result.invalid_reason <> all(${UNFINISHED_REASONS}))
      and ${lastKey ? sql`(events.participant_id, events.task_result_id) > (${lastKey.participantId}, ${lastKey.id})` : sql`true`}
      and not exists (
        select from task_rescores as rescore
        where (rescore.participant_id, rescore.task_result_id) = (result.participant_id, result.id)
          and rescore.scoring_version = ${TASK_SCORING_VERSION}
      )
    order by events.participant_id, events.task_result_id
    limit ${PAGE_SIZE}
  `.execute(transaction);
  return rows;
}

/** Adds scores of the current scoring version beside the earlier ones. Repeating it adds nothing. */
export async function rescoreTasks(
  transaction: Queryable,
  { rescoredAt, onProgress }: { rescoredAt: Date; onProgress(rescoredCount: number): void },
): Promise<RescoreSummary> {
  const summary = { rescoredCount: 0, changedCount: 0 };
  let page = await readPendingPage(transaction, undefined);
  while (page.length > 0) {
    const rows = page.map((result) => {
      const { scores, valid, invalidReason } = scoreTask(result, result.raw);
      if (!isDeepStrictEqual(scores, result.scores)) summary.changedCount += 1;
      return {
        participantId: result.participantId,
        taskResultId: result.id,
        scoringVersion: TASK_SCORING_VERSION,
        scores: JSON.stringify(scores),
        valid,
        invalidReason,
        rescoredAt,
      };
    });
    await transaction.insertInto('taskRescores').values(rows).execute();
    summary.rescoredCount += rows.length;
    onProgress(summary.rescoredCount);
    page = await readPendingPage(transaction, page.at(-1));
  }
  return summary;
}
