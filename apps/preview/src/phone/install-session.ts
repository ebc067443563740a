import type { Session } from '@daymark/contracts';
import { completeSetup, startSessionManager } from '@daymark/mobile/src/data';
import type { FakePlatform } from '@daymark/mobile/src/platform/fakes/create-fake-platform';

/** Leaves the phone as it is after signing in and setting up, with the account's history downloaded. */
export async function installSession(platform: FakePlatform, session: Session): Promise<void> {
  const manager = await startSessionManager(platform);
  await manager.signIn(session);
  const { account } = manager.getState();
  if (!account) throw new Error(`accountId "${session.accountId}" could not be signed in`);
  const { error } = await account.sync.run();
  if (error) throw error;
  completeSetup(account.store);
  platform.notifications.permission = 'granted';
  manager.stop();
}
