import type { Session } from '@daymark/contracts';
import initSqlJs from 'sql.js';
import { startSessionManager } from '../../apps/mobile/src/data/session/session-manager';
import { createFakeDataPlatform } from '../../apps/mobile/src/platform/fakes/create-fake-data-platform';
import type { App } from '../../apps/server/src/create-app';

/** A test replaces `app` to point the phone at a restored server. */
export type Endpoint = { app: App };

export type ConnectedPhone = Awaited<ReturnType<typeof startPhone>>;

let phoneCount = 0;

/** Starts the app's data layer on a new phone, whose requests go to the real server in this process. */
export async function startPhone(endpoint: Endpoint, now: Date) {
  phoneCount += 1;
  const platform = createFakeDataPlatform({
    sql: await initSqlJs(),
    now,
    seed: phoneCount,
    server: { url: 'http://localhost', fetch: async (url, init) => endpoint.app.request(url, init) },
  });
  const manager = await startSessionManager(platform);

  /** Resolves when the first synchronization has ended, which fails on a phone that is offline. */
  async function signIn({ accountId, sessionToken }: Session, options?: { isEnrolling: boolean }) {
    await manager.signIn({ accountId, sessionToken }, options);
    const account = manager.getState().account!;
    await account.sync.run();
    return account;
  }

  return { platform, manager, signIn };
}
