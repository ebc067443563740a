import type { DataPlatform } from '../../platform/ports/platform';
import { DatabaseKeyError, type SqlDatabase } from '../../platform/ports/sql-database';
import { createLocalDatabase, type LocalDatabase } from './local-database';
import { migrateDatabase } from './migrations';

const KEY_BYTE_COUNT = 32;

type StoragePlatform = Pick<DataPlatform, 'clock' | 'databaseFiles' | 'random' | 'secureStore'>;

const getKeyName = (databaseName: string): string => `database-key.${databaseName}`;

/** A failed read rejects, so a key that is only unavailable is never replaced. */
async function getOrCreateKey({ secureStore, random }: StoragePlatform, databaseName: string): Promise<string> {
  const storedKey = await secureStore.get(getKeyName(databaseName));
  if (storedKey) return storedKey;
  const key = Array.from(random.getBytes(KEY_BYTE_COUNT), (byte) => byte.toString(16).padStart(2, '0')).join('');
  await secureStore.set(getKeyName(databaseName), key);
  return key;
}

/** A file whose key is lost is renamed, and the download fills a new one. */
function openConnection({ databaseFiles, clock }: StoragePlatform, name: string, key: string): SqlDatabase {
  try {
    return databaseFiles.open(name, key);
  } catch (error) {
    if (!(error instanceof DatabaseKeyError)) throw error;
    databaseFiles.rename(name, `${name}-unreadable-${clock.getNow().getTime()}`);
    return databaseFiles.open(name, key);
  }
}

export async function openEncryptedDatabase(platform: StoragePlatform, name: string): Promise<LocalDatabase> {
  const connection = openConnection(platform, name, await getOrCreateKey(platform, name));
  try {
    connection.execute('pragma secure_delete = on');
    migrateDatabase(connection);
  } catch (error) {
    connection.close();
    throw error;
  }
  return createLocalDatabase(connection);
}

/** The database must be closed. */
export async function deleteEncryptedDatabase(platform: StoragePlatform, name: string): Promise<void> {
  platform.databaseFiles.delete(name);
  await platform.secureStore.delete(getKeyName(name));
}
