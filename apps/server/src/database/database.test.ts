import { sql } from 'kysely';
import { writeAuditEntry } from '../audit/audit-log';
import { createApp } from '../create-app';
import { enrollParticipant } from '../testing/enroll-participant';
import { createTestDatabase } from '../testing/test-database';
import { startTestServer, type TestServer } from '../testing/test-server';
import { assertDatabaseReachable, createDatabase } from './database';
import { migrateDatabase } from './migrate';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('a date column is read as the string that was written', async () => {
  const { participantId } = await enrollParticipant(server, { birthDate: '1992-02-29' });

  const rows = await server.database
    .selectFrom('participants')
    .select('birthDate')
    .where('id', '=', participantId)
    .execute();

  expect(rows).toEqual([{ birthDate: '1992-02-29' }]);
});

test('processes that migrate an empty database at the same time all succeed', async () => {
  const { url, drop } = await createTestDatabase();
  const databases = [createDatabase(url), createDatabase(url)];

  const results = await Promise.allSettled(databases.map(migrateDatabase));
  await Promise.all(databases.map((database) => database.destroy()));
  await drop();

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled']);
});

test('the server stays ready after PostgreSQL terminates a connection', async () => {
  const connection = await server.database.pool.connect();
  const connectionEnded = new Promise((resolve) => connection.once('end', resolve));
  await expect(connection.query('select pg_terminate_backend(pg_backend_pid())')).rejects.toThrow();
  await connectionEnded;
  connection.release();

  expect((await server.request('GET', '/ready')).status).toBe(200);
});

test.each(['update audit_entries set actor = actor', 'delete from audit_entries', 'truncate audit_entries'])(
  'PostgreSQL refuses "%s"',
  async (statement) => {
    await writeAuditEntry(server.database, { action: 'test.run', actor: 'test', occurredAt: server.clock.now() });

    await expect(sql.raw(statement).execute(server.database)).rejects.toThrow('append-only');
  },
);

test('every table with a participant_id, except the audit log, loses its rows with the participant', async () => {
  const { rows } = await server.database.pool.query(`
    select table_name from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = 'public' and table_type = 'BASE TABLE' and column_name = 'participant_id'
      and to_regclass(table_name) not in (select inhparent from pg_inherits)
      and not exists (select from pg_constraint where conrelid = to_regclass(table_name) and confdeltype = 'c')`);

  expect(rows).toEqual([{ table_name: 'audit_entries' }]);
});

describe('a database that does not exist', () => {
  const createMissingDatabase = () => createDatabase(`${server.config.databaseUrl}_missing`);

  test('is reported with the variable and the address, and without credentials', async () => {
    const { host, pathname } = new URL(server.config.databaseUrl);

    await expect(assertDatabaseReachable(createMissingDatabase())).rejects.toThrow(
      `DATABASE_URL at ${host}${pathname}_missing`,
    );
  });

  test('makes the server live but not ready', async () => {
    const app = createApp({ ...server, database: createMissingDatabase() });

    expect([(await app.request('/health')).status, (await app.request('/ready')).status]).toEqual([200, 503]);
  });
});
