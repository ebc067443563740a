import type { RecordPayload, RecordType, SharingPreference, SyncRecord } from '@daymark/contracts';
import type { SurveyDefinition } from '@daymark/domain';
import type { Selectable } from 'kysely';
import type { Queryable } from '../database/database';
import type { Tables } from '../database/tables';
import { ApiError } from '../http/api-error';
import type { RecordColumns } from './record-table';

/** Thrown by a handler to reject one record. The rest of its batch is stored. */
export class RecordRejection extends ApiError {}

/** Returns the rejection of an invalid record. The participant sees its message under Uploads. */
export function createInvalidRecordRejection(fieldProblem: string): RecordRejection {
  return new RecordRejection('invalidRecord', `We couldn't read this entry (${fieldProblem}).`);
}

/** Valid while the upload holds the participant's row lock. */
export type UploadContext = {
  transaction: Queryable;
  participantId: string;
  receivedAt: Date;
  /** In order of arrival, including those accepted earlier in this batch. */
  sharingPreferences: SharingPreference[];
  findSurveyDefinition(surveyId: string, version: number): Promise<SurveyDefinition | undefined>;
};

export type RecordTableName = {
  [Name in keyof Tables]: Tables[Name] extends RecordColumns ? Name : never;
}[keyof Tables];

type OwnColumnName<Table extends RecordTableName> = Exclude<keyof Tables[Table], keyof RecordColumns> & string;

type RecordHandlerDefinition<Type extends RecordType, Table extends RecordTableName, Column extends string> = {
  type: Type;
  table: Table;
  /** The SQL type of each column that `toRow` fills. */
  columns: Record<Column, string>;
  /** Columns that a download does not read. */
  uploadOnlyColumns?: NoInfer<Column>[];
  /** The study whose consent must cover the record. Defaults to the main study. */
  getStudyId?(record: SyncRecord<Type>, context: UploadContext): Promise<string>;
  /**
   * Returns JSON values, or throws a `RecordRejection`. Called in request order, for records that are new and within
   * consent. `record.payload` has passed its schema; `record.raw` has not been validated.
   */
  toRow(
    record: SyncRecord<Type>,
    context: UploadContext,
  ): Record<NoInfer<Column>, unknown> | Promise<Record<NoInfer<Column>, unknown>>;
  toPayload(row: Selectable<Tables[Table]>): RecordPayload<Type>;
  /** Called once per upload, with the records that were inserted. */
  afterInsert?(records: SyncRecord<Type>[], context: UploadContext): Promise<void>;
  /** Called after the inserts, for each record whose id was already stored. `record.raw` has not been validated. */
  afterDuplicate?(record: SyncRecord<Type>, context: UploadContext): Promise<void>;
  /** Removes what the participant typed, when the account is deleted. */
  eraseFreeText?(transaction: Queryable, participantId: string): Promise<void>;
};

export type RecordHandler = Omit<RecordHandlerDefinition<RecordType, RecordTableName, string>, 'toPayload'> & {
  toPayload(row: Selectable<RecordColumns>): unknown;
};

/** Declares how one record type is stored. Validation, idempotency, consent checks and download are shared. */
export function defineRecordHandler<
  Type extends RecordType,
  Table extends RecordTableName,
  Column extends OwnColumnName<Table>,
>(definition: RecordHandlerDefinition<Type, Table, Column>): RecordHandler {
  // The upload passes a handler only records of its own `type`, and the download only rows of its own `table`.
  return definition as unknown as RecordHandler;
}
