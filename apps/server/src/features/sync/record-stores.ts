import { RECORD_TYPES, type RecordType } from '@daymark/contracts';
import type { Selectable } from 'kysely';
import { z } from 'zod';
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

/** A handler with its compiled schema, and the statements that are generated from its columns. */
export type RecordStore = {
  handler: RecordHandler;
  payloadSchema: z.ZodType;
  /** The envelope's columns, then the handler's. */
  columnNames: string[];
  /**
   * Takes the uploads' participantIds and receivedAt values, a JSON array with each row's index into those, and a JSON
   * array for each of `columnNames`. Returns the new conflicts.
   */
  insertRows: PreparedStatement<{ participantId: string; id: string }>;
  /** `from … where …`, whose parameters are participantId, an exclusive lower and an inclusive upper `sequence`. */
  rangeClause: string;
  /** Takes the parameters of `rangeClause`. */
  selectRows: PreparedStatement<Selectable<RecordColumns>>;
};

function toSqlName(name: string): string {
  return `"${name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)}"`;
}

/** Values travel by column, because repeating the names in every row doubles the JSON. A JSON null is stored as NULL. */
function buildInsertStatement(table: string, columns: [name: string, type: string][]): string {
  const names = columns.map(([name]) => toSqlName(name)).join(', ');
  const sources = columns.map(
    ([, type], index) => `${type === 'jsonb' ? 'jsonb_array_elements' : 'json_array_elements_text'}($${index + 4})`,
  );
  const values = columns.map(([name, type]) =>
    type === 'jsonb' ? `nullif(${toSqlName(name)}, 'null')` : `${toSqlName(name)}::${type}`,
  );
  return `with inserted as (
      insert into ${table} (participant_id, received_at, ${names})
      select ($1::uuid[])[upload_index::integer + 1], ($2::timestamptz[])[upload_index::integer + 1], ${values.join(', ')}
      from rows from (json_array_elements_text($3), ${sources.join(', ')}) as uploaded (upload_index, ${names})
      returning participant_id, id, is_conflict
    )
    select participant_id, id from inserted where is_conflict`;
}

function createRecordStore(handler: RecordHandler): RecordStore {
  const table = toSqlName(handler.table);
  const columns = Object.entries({ ...ENVELOPE_COLUMNS, ...handler.columns });
  const columnNames = columns.map(([name]) => name);
  const downloadedNames = columnNames.filter((name) => !handler.uploadOnlyColumns?.includes(name));
  const rangeClause = `from ${table} where participant_id = $1 and sequence > $2 and sequence <= $3 and not is_conflict`;
  return {
    handler,
    columnNames,
    rangeClause,
    payloadSchema: z.compile(RECORD_TYPES[handler.type].payloadSchema),
    insertRows: definePreparedStatement(`insert-${handler.type}`, buildInsertStatement(table, columns)),
    selectRows: definePreparedStatement(
      `select-${handler.type}`,
      `select ${downloadedNames.map(toSqlName).join(', ')} ${rangeClause}`,
    ),
  };
}

export const RECORD_STORES = new Map<RecordType, RecordStore>(
  RECORD_HANDLERS.map((handler) => [handler.type, createRecordStore(handler)]),
);
