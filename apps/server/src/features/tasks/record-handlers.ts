import { taskRawSchema, taskResultSchema } from '@daymark/contracts';
import type { TaskRaw } from '@daymark/domain';
import { sql } from 'kysely';
import { createInvalidRecordRejection, defineRecordHandler, type RecordHandler } from '../../records/record-handler';

function parseRaw(raw: unknown): TaskRaw {
  const { data, error } = taskRawSchema.safeParse(raw);
  if (data) return data;
  const [issue] = error.issues;
  throw createInvalidRecordRejection(`${['raw', ...(issue?.path ?? [])].join('.')}: ${issue?.message}`);
}

const taskResultHandler = defineRecordHandler({
  type: 'taskResult',
  table: 'taskResults',
  columns: {
    taskType: 'text',
    date: 'date',
    startedAt: 'timestamptz',
    durationSec: 'double precision',
    scores: 'jsonb',
    hand: 'text',
    valid: 'boolean',
    invalidReason: 'text',
    declines: 'jsonb',
    walkingAid: 'text',
    dominantHand: 'text',
    attemptNumber: 'integer',
    practiceCount: 'integer',
    protocolVersion: 'integer',
    scoringVersion: 'integer',
    randomSeed: 'bigint',
    deviceModel: 'text',
    operatingSystem: 'text',
    targetSizes: 'jsonb',
  },
  toRow(record) {
    // afterInsert stores the parsed value, which has no unknown fields.
    if (record.raw !== undefined) record.raw = parseRaw(record.raw);
    return record.payload;
  },
  toPayload: (row) => taskResultSchema.parse({ ...row, startedAt: row.startedAt.toISOString() }),
  async afterInsert(records, { transaction, participantId }) {
    const rows = records
      .filter(({ raw }) => raw !== undefined)
      .map(({ id, raw }) => ({ participantId, taskResultId: id, raw: JSON.stringify(raw) }));
    if (rows.length > 0) await transaction.insertInto('taskRawEvents').values(rows).execute();
  },
  // After a restore, a phone that only downloaded the result can upload it before the phone that has its raw events.
  async afterDuplicate(record, { transaction, participantId }) {
    const { data: raw } = taskRawSchema.safeParse(record.raw);
    if (!raw) return;
    await sql`
      insert into task_raw_events (participant_id, task_result_id, raw)
      select participant_id, id, ${JSON.stringify(raw)}::json
      from task_results where participant_id = ${participantId} and id = ${record.id}
      on conflict do nothing
    `.execute(transaction);
  },
});

export const taskRecordHandlers: RecordHandler[] = [taskResultHandler];
