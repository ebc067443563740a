import type { RecordType } from '@daymark/contracts';
import type { Selectable } from 'kysely';
import { definePreparedStatement, type PreparedStatement } from '../../database/prepared-statement';
import type { RecordHandler } from '../../records/record-handler';
import type { RecordColumns } from '../../records/record-table';
import { eventRecordHandlers } from '../events/record-handlers';
import { healthRecordHandlers } from '../health/record-handlers';
import { reportRecordHandlers } from '../reports/record-handlers';
import { taskRecordHandlers } from '../tasks/record-handlers';
import { feedbackHandler } from './handlers/feedback';
import { profileFieldHandler } from './handlers/profile-field';
import { sharingPreferenceHandler } from './handlers/sharing-preference';
import { surveyResponseHandler } from './handlers/survey-response';

const RECORD_HANDLERS = [
  surveyResponseHandler,
  feedbackHandler,
  profileFieldHandler,
  sharingPreferenceHandler,
  ...taskRecordHandlers,
  ...healthRecordHandlers,
  ...eventRecordHandlers,
  ...reportRecordHandlers,
];

const ENVELOPE_COLUMNS = {
  id: 'text',
  sequence: 'bigint',
  studyId: 'text',
  consentVersion: 'text',
  recordedAt: 'timestamptz',
  timeZone: 'text',
};

/** A handler with the statements that are generated from its columns. */
export type RecordStore = {
  handler: RecordHandler;
  /** Takes a JSON array of `{ participantId, receivedAt, rows }`. Returns the rows that became conflicts. */
  insertRows: PreparedStatement<{ participantId: string; id: string }>;
  /** Takes participantId, an exclusive lower and an inclusive upper bound of `sequence`. */
  selectRows: PreparedStatement<Selectable<RecordColumns>>;
};

function toSqlName(name: string): string {
  return `"${name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)}"`;
}

function createRecordStore(handler: RecordHandler): RecordStore {
  const table = toSqlName(handler.table);
  const columns = Object.entries({ ...ENVELOPE_COLUMNS, ...handler.columns });
  const columnNames = columns.map(([name]) => name);
  const downloadedNames = columnNames.filter((name) => !handler.uploadOnlyColumns?.includes(name));
  return {
    handler,
    insertRows: definePreparedStatement(
      `insert-${handler.type}`,
      `with inserted as (
        insert into ${table} (participant_id, received_at, ${columnNames.map(toSqlName).join(', ')})
        select "participantId", "receivedAt", uploaded.*
        from jsonb_to_recordset($1) as uploads ("participantId" uuid, "receivedAt" timestamptz, rows jsonb),
          jsonb_to_recordset(rows) as uploaded (${columns.map(([name, type]) => `"${name}" ${type}`).join(', ')})
        returning participant_id, id, is_conflict
      )
      select participant_id, id from inserted where is_conflict`,
    ),
    selectRows: definePreparedStatement(
      `select-${handler.type}`,
      `select ${downloadedNames.map(toSqlName).join(', ')} from ${table}
      where participant_id = $1 and sequence > $2 and sequence <= $3 and not is_conflict`,
    ),
  };
}

export const RECORD_STORES = new Map<RecordType, RecordStore>(
  RECORD_HANDLERS.map((handler) => [handler.type, createRecordStore(handler)]),
);
