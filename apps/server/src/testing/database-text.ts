import type { Database } from '../database/database';

/** Returns every row of every table and every job's payload as text, to search for a value that must not be stored. */
export async function readDatabaseText(database: Database): Promise<string> {
  const { rows } = await database.pool.query<{ text: string }>(`
    select query_to_xml(format('select * from %I.%I', schemaname, tablename), false, false, '')::text as text
    from pg_tables where schemaname in ('public', 'graphile_worker')`);
  return rows.map(({ text }) => text).join('\n');
}
