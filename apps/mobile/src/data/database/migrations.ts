import type { SqlDatabase } from '../../platform/ports/sql-database';

/** `pragma user_version` is the number of entries applied. A released entry never changes; append a new one. */
const MIGRATIONS = [
  `
  -- The current record for each key. Writing a record replaces its row, so position is the order of arrival.
  create table records (
    position integer primary key autoincrement,
    type text not null,
    key text not null,
    date text,
    envelope text not null,
    unique (type, key)
  );
  create index records_by_date on records (type, date);

  create table upload_queue (
    position integer primary key autoincrement,
    id text not null unique,
    type text not null,
    key text not null,
    envelope text not null,
    is_downloaded integer not null default 0,
    rejection text
  );
  create index upload_queue_by_key on upload_queue (type, key);

  create table raw_events (record_id text primary key, recorded_at text not null, events text not null);
  create index raw_events_by_time on raw_events (recorded_at);

  create table stored_values (name text primary key, value text not null, created_at text not null);
  `,
];

export function migrateDatabase(connection: SqlDatabase): void {
  const version = connection.query<{ user_version: number }>('pragma user_version')[0]?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(`user_version is ${version}; this app reads at most ${MIGRATIONS.length}`);
  }
  MIGRATIONS.forEach((statements, index) => {
    if (index >= version)
      connection.execute(`begin immediate; ${statements} pragma user_version = ${index + 1}; commit;`);
  });
}
