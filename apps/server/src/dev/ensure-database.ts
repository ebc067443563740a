import { sql } from 'kysely';
import { assertDatabaseReachable, createDatabase } from '../database/database';

const DATABASE_MISSING_CODE = '3D000';

async function createMissingDatabase(url: URL): Promise<void> {
  const maintenanceUrl = new URL(url);
  maintenanceUrl.pathname = 'postgres';
  const maintenanceDatabase = createDatabase(maintenanceUrl.href);
  try {
    await sql`create database ${sql.id(decodeURIComponent(url.pathname.slice(1)))}`.execute(maintenanceDatabase);
  } finally {
    await maintenanceDatabase.destroy();
  }
}

/** Creates the database that `databaseUrl` names if its server does not have it. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  if (!URL.canParse(databaseUrl))
    throw new Error('DATABASE_URL must have the form postgres://user:password@host/database');
  const database = createDatabase(databaseUrl);
  try {
    await assertDatabaseReachable(database);
  } catch (error) {
    const { message, cause } = error as Error;
    if ((cause as NodeJS.ErrnoException).code !== DATABASE_MISSING_CODE) {
      throw new Error(`${message}. Start PostgreSQL, or set DATABASE_URL to a server that is running.`);
    }
    await createMissingDatabase(new URL(databaseUrl));
  } finally {
    await database.destroy();
  }
}
