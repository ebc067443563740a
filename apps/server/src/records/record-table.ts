import { sql, type Generated, type Kysely, type RawBuilder } from 'kysely';

/** The columns of `records`, which the table of each record type inherits. A query on `records` reads all of them. */
export type RecordColumns = {
  participantId: string;
  /** Chosen by the phone. Unique per participant, across record types. */
  id: string;
  /** Orders a participant's records by commit. It can have gaps. */
  sequence: number;
  studyId: string;
  consentVersion: string;
  /** By the phone's clock. */
  recordedAt: Date;
  timeZone: string;
  receivedAt: Date;
  /** An earlier record has the same key. A conflict is kept, but neither downloaded nor analyzed. */
  isConflict: Generated<boolean>;
};

/**
 * Creates the table of a record type, with `columns` after those of `records`. Any further index that starts with
 * participant_id must be partial, as the one here is: otherwise the planner can choose it over the primary key for the
 * upload's lookup of an id, which then scans all of the participant's rows.
 */
export async function createRecordTable(
  database: Kysely<unknown>,
  tableName: string,
  columns: RawBuilder<unknown>,
): Promise<void> {
  await sql`
    create table ${sql.table(tableName)} (
      ${columns},
      primary key (participant_id, id),
      foreign key (participant_id) references participants on delete cascade
    ) inherits (records);
    create unique index on ${sql.table(tableName)} (participant_id, sequence) where not is_conflict;
  `.execute(database);
}
