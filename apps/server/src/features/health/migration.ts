import { sql, type Kysely } from 'kysely';
import { createRecordTable } from '../../records/record-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createRecordTable(
    database,
    'health_samples',
    sql`
      type text not null,
      date date not null,
      value double precision not null,
      start_at timestamptz not null,
      end_at timestamptz not null,
      source text not null,
      is_deleted boolean not null
    `,
  );
}
