import { sql, type Kysely } from 'kysely';
import { createRecordTable } from '../../records/record-table';

export async function up(database: Kysely<unknown>): Promise<void> {
  await createRecordTable(
    database,
    'weekly_reports',
    sql`week_start date not null, status text not null, survey_count smallint not null, items jsonb not null`,
  );
  await createRecordTable(database, 'provider_reports', sql`from_date date not null, to_date date not null`);
}
