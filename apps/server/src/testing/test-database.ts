import { randomBytes } from 'node:crypto';
import { assertDatabaseReachable, createDatabase } from '../database/database';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/postgres';

export type TestDatabase = { url: string; drop(): Promise<void> };

export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function executeMaintenanceStatements(statements: string[]): Promise<void> {
  const database = createDatabase(buildDatabaseUrl('postgres'));
  try {
    await assertDatabaseReachable(database);
    for (const statement of statements) await database.pool.query(statement);
  } finally {
    await database.destroy();
  }
}

/** Creates an empty database on the server that DATABASE_URL names. The database that it names is not touched. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `daymark_test_${randomBytes(8).toString('hex')}`;
  await executeMaintenanceStatements([`create database ${name}`]);
  return {
    url: buildDatabaseUrl(name),
    drop: () => executeMaintenanceStatements([`drop database ${name} with (force)`]),
  };
}
