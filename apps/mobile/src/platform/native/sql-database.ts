import { File, Paths } from 'expo-file-system';
import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';
import { DatabaseKeyError, type SqlDatabaseFiles } from '../ports/sql-database';

const getFileName = (name: string): string => `${name}.db`;

/** expo-sqlite's default directory. plugins/with-database-backup-exclusion.js keeps it out of iCloud. */
const getFile = (name: string): File => new File(Paths.document, 'SQLite', getFileName(name));

function unlockDatabase(database: SQLiteDatabase, key: string): void {
  // A raw key skips SQLCipher's key derivation, which would delay every launch.
  database.execSync(`pragma key = "x'${key}'"`);
  // Plain SQLite ignores `pragma key`, and would store health data unencrypted.
  if (!database.getFirstSync('pragma cipher_version')) throw new Error('This build of expo-sqlite lacks useSQLCipher');
  try {
    database.getFirstSync('select count(*) from sqlite_master');
  } catch (error) {
    const isWrongKey = error instanceof Error && error.message.includes('file is not a database');
    throw isWrongKey ? new DatabaseKeyError('key does not decrypt the database', { cause: error }) : error;
  }
}

export function createNativeDatabaseFiles(): SqlDatabaseFiles {
  return {
    open(name, key) {
      const database = openDatabaseSync(getFileName(name), { useNewConnection: true });
      try {
        unlockDatabase(database, key);
      } catch (error) {
        database.closeSync();
        throw error;
      }
      return {
        execute: (statements) => database.execSync(statements),
        run: (statement, parameters = []) => void database.runSync(statement, parameters),
        query: (statement, parameters = []) => database.getAllSync(statement, parameters),
        close: () => database.closeSync(),
      };
    },
    exists: (name) => getFile(name).exists,
    rename: (name, newName) => getFile(name).rename(getFileName(newName)),
    delete(name) {
      const file = getFile(name);
      if (file.exists) file.delete();
    },
  };
}
