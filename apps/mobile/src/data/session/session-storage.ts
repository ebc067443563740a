import { sessionSchema, type Session } from '@daymark/contracts';
import type { DataPlatform } from '../../platform/ports/platform';
import type { AccountStore } from '../account-store';
import { deleteEncryptedDatabase, openEncryptedDatabase } from '../database/encrypted-database';
import { createValueStore } from '../database/value-store';

const SESSION_KEY = 'session';

const getDatabaseName = (accountId: string): string => `account-${accountId}`;

/** A token without its database is left over from an earlier installation, and is deleted. */
export async function loadSession(platform: DataPlatform): Promise<Session | null> {
  const json = await platform.secureStore.get(SESSION_KEY);
  if (!json) return null;
  const session = sessionSchema.parse(JSON.parse(json));
  if (platform.databaseFiles.exists(getDatabaseName(session.accountId))) return session;
  await deleteAccountData(platform, session.accountId);
  await deleteSession(platform);
  return null;
}

export function saveSession(platform: DataPlatform, session: Session): Promise<void> {
  return platform.secureStore.set(SESSION_KEY, JSON.stringify(session));
}

/** Removes the token last, so that an interrupted call is repeated at the next launch or request. */
export async function deleteSession(platform: DataPlatform): Promise<void> {
  await Promise.allSettled([platform.notifications.cancelDailyReminder(), platform.files.deleteGeneratedFiles()]);
  await platform.secureStore.delete(SESSION_KEY);
}

export async function openAccountStore(platform: DataPlatform, accountId: string): Promise<AccountStore> {
  const { clock, random } = platform;
  const database = await openEncryptedDatabase(platform, getDatabaseName(accountId));
  return { accountId, database, values: createValueStore(database, clock), clock, random };
}

export function deleteAccountData(platform: DataPlatform, accountId: string): Promise<void> {
  return deleteEncryptedDatabase(platform, getDatabaseName(accountId));
}
