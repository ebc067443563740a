import { CompiledQuery, type Kysely, type PostgresPool, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';

const statementNamesByText = new Map<string, string>();

/** The database or a transaction. */
type QueryRunner = Pick<Kysely<unknown>, 'executeQuery'>;

export type PreparedStatement<Row> = (database: QueryRunner, parameters: unknown[]) => Promise<Row[]>;

/** Declares SQL that each connection parses and plans once. Call it at module level, with a unique `name`. */
export function definePreparedStatement<Row>(name: string, text: string): PreparedStatement<Row> {
  statementNamesByText.set(text, name);
  return async (database, parameters) => (await database.executeQuery<Row>(CompiledQuery.raw(text, parameters))).rows;
}

/** Kysely sends only unnamed statements. This adapter adds the name to those of `definePreparedStatement`. */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (statement: string | pg.Submittable, values: unknown[]): unknown =>
        typeof statement === 'string'
          ? client.query({ name: statementNamesByText.get(statement), text: statement, values })
          : client.query(statement);
      return { query: query as PostgresPoolClient['query'], release: (isDiscarded) => client.release(isDiscarded) };
    },
  };
}
