import type { DownloadResponse, RecordEnvelope, RecordType } from '@daymark/contracts';
import { z } from 'zod';
import type { Queryable } from '../../database/database';
import { definePreparedStatement } from '../../database/prepared-statement';
import { RECORD_STORES } from './record-stores';

/** A page spans this many sequence numbers, and so has at most this many records. */
export const DOWNLOAD_PAGE_SIZE = 2000;

/** `<databaseEpoch>.<sequence>`, or empty for the first page. */
export const cursorSchema = z
  .string()
  .regex(/^([\da-f-]{36}\.\d{1,15})?$/, 'must be a cursor from an earlier response');

const selectHead = definePreparedStatement<{ databaseEpoch: string; lastSequence: number }>(
  'select-download-head',
  `select epoch as database_epoch, coalesce((select last_sequence from participants where id = $1), 0) as last_sequence
  from database_state`,
);

/** Most pages hold one or two record types, so this saves a query for each of the others. */
const selectTypes = definePreparedStatement<{ type: RecordType }>(
  'select-download-types',
  Array.from(
    RECORD_STORES,
    ([type, { rangeClause }]) => `select '${type}' as type where exists (select ${rangeClause})`,
  ).join(' union all '),
);

type SequenceRange = { after: number; through: number };

async function selectRecords(
  database: Queryable,
  participantId: string,
  { after, through }: SequenceRange,
): Promise<RecordEnvelope[]> {
  const entries: { sequence: number; record: RecordEnvelope }[] = [];
  const parameters = [participantId, after, through];
  for (const { type } of await selectTypes(database, parameters)) {
    const { handler, selectRows } = RECORD_STORES.get(type)!;
    for (const row of await selectRows(database, parameters)) {
      const { id, sequence, timeZone, consentVersion } = row;
      const recordedAt = row.recordedAt.toISOString();
      const payload = handler.toPayload(row);
      entries.push({ sequence, record: { id, type, recordedAt, timeZone, consentVersion, payload } });
    }
  }
  return entries.sort((first, second) => first.sequence - second.sequence).map(({ record }) => record);
}

/**
 * Returns the page after `cursor`. It needs no snapshot: `lastSequence` commits together with its records, so every
 * record up to it is visible to the later queries.
 */
export async function downloadRecords(
  database: Queryable,
  participantId: string,
  cursor = '',
): Promise<DownloadResponse> {
  const [head] = await selectHead(database, [participantId]);
  const { databaseEpoch, lastSequence } = head!;
  const [cursorEpoch, cursorSequence] = cursor.split('.');
  const isCursorCurrent = cursorEpoch === databaseEpoch && Number(cursorSequence) <= lastSequence;
  const after = isCursorCurrent ? Number(cursorSequence) : 0;
  const through = Math.min(lastSequence, after + DOWNLOAD_PAGE_SIZE);
  return {
    records: through > after ? await selectRecords(database, participantId, { after, through }) : [],
    cursor: `${databaseEpoch}.${through}`,
    hasMore: through < lastSequence,
    databaseEpoch,
  };
}
