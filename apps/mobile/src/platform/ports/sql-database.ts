export type SqlValue = string | number | null;

/** One SQLite connection. Calls are synchronous, so no other query can interleave with a transaction. */
export interface SqlDatabase {
  /** Runs one or more statements that have no parameters. */
  execute(statements: string): void;
  run(statement: string, parameters?: SqlValue[]): void;
  query<Row>(statement: string, parameters?: SqlValue[]): Row[];
  close(): void;
}

/** The file exists, and the key does not decrypt it. */
export class DatabaseKeyError extends Error {}

/** The app's encrypted database files, which are excluded from backups. */
export interface SqlDatabaseFiles {
  /** Opens or creates the file. `key` is 64 hexadecimal digits. Throws DatabaseKeyError. */
  open(name: string, key: string): SqlDatabase;
  exists(name: string): boolean;
  /** Both `rename` and `delete` need the file to be closed. */
  rename(name: string, newName: string): void;
  delete(name: string): void;
}
