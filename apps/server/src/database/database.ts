import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import type { Logger } from '../logger';
import { enablePreparedStatements } from './prepared-statement';
import type { Tables } from './tables';

const CONNECTION_TIMEOUT_MS = 10_000;

/** The database or a transaction. */
export type Queryable = Kysely<Tables>;

/** Names are camelCase in TypeScript and snake_case in SQL. Keys inside JSON values are left as they are. */
export class Database extends Kysely<Tables> {
  /** For libraries that take a pool. */
  readonly pool: pg.Pool;

  constructor(pool: pg.Pool) {
    super({
      dialect: new PostgresDialect({ pool: enablePreparedStatements(pool), cursor: Cursor }),
      plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
    });
    this.pool = pool;
  }

  override async destroy(): Promise<void> {
    await this.pool.end();
  }
}

export function createPool(databaseUrl: string, options: { poolSize?: number; logger?: Logger } = {}): pg.Pool {
  const types = new pg.TypeOverrides();
  // pg's default parser would turn a date into midnight in the process's time zone.
  types.setTypeParser(pg.types.builtins.DATE, (text) => text);
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: options.poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types,
  });
  // An 'error' event without a listener ends the process. The pool discards the connection by itself.
  const logConnectionError = (error: Error): void => options.logger?.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(databaseUrl: string, options: { poolSize?: number; logger?: Logger } = {}): Database {
  return new Database(createPool(databaseUrl, options));
}

/** Throws an error that names DATABASE_URL and its address, without the password, if no connection can be opened. */
export async function assertDatabaseReachable(database: Database): Promise<void> {
  try {
    await database.pool.query('select 1');
  } catch (error) {
    const { host, pathname } = new URL(database.pool.options.connectionString ?? '');
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Cannot connect to DATABASE_URL at ${host}${pathname}: ${message || code}`, { cause: error });
  }
}
