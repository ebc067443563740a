import { sql, type Kysely } from 'kysely';
import { createRecordTable } from '../../records/record-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createRecordTable(
    database,
    'events',
    sql`
      event_id text not null,
      kind text not null,
      date date not null,
      note text,
      checklist jsonb,
      is_deleted boolean not null
    `,
  );
}
