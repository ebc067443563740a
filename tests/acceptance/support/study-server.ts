import type { Profile, Session } from '@daymark/contracts';
import { completeSetup, saveProfile, startSessionManager, type AccountStore } from '../../../apps/mobile/src/data';
import type { FakePlatform } from '../../../apps/mobile/src/platform/fakes/create-fake-platform';
import {
  createTestPlatform,
  DEFAULT_PROFILE,
  renderApp,
  type TestPlatformOptions,
} from '../../../apps/mobile/src/testing';
import type * as ServerModule from './server-module.mts';

declare const serverModule: typeof ServerModule;
declare const nodeFetch: typeof fetch;

/** The server's clock, and the default for each phone: Monday 09:00 in New York. */
const START_TIME = '2027-01-11T14:00:00.000Z';

/** No week has ended since then, so a launch generates and uploads no weekly reports behind a test's steps. */
const DEFAULT_SIGNED_AT = '2027-01-11T05:00:00.000Z';

type SignedInOptions = TestPlatformOptions & {
  /** Signs in as this participant, as on a second phone. By default a new participant is enrolled. */
  participant?: ServerModule.TestParticipant;
  profile?: Partial<Profile>;
  /** Saves records, which are uploaded before the launch, and sets up fakes. */
  prepare?(store: AccountStore, platform: FakePlatform): void | Promise<void>;
};

async function storeSession(
  platform: FakePlatform,
  session: Session,
  { participant, profile, prepare }: SignedInOptions,
) {
  const manager = await startSessionManager(platform);
  await manager.signIn({ accountId: session.accountId, sessionToken: session.sessionToken });
  const { store, sync } = manager.getState().account!;
  expect(await sync.run()).toMatchObject({ error: null });
  saveProfile(store, { ...(participant ? {} : DEFAULT_PROFILE), timezone: platform.clock.getTimeZone(), ...profile });
  completeSetup(store);
  await prepare?.(store, platform);
  await sync.run();
  manager.stop();
}

export type StudyServer = Awaited<ReturnType<typeof startStudyServer>>;

/** Starts the real server, with its own database and SMTP inbox, on a loopback port. Call `stop` in `afterAll`. */
export async function startStudyServer() {
  const server = await serverModule.startTestServer({ now: START_TIME });
  const url = await server.listen();

  /** Returns a phone on which the app has never run. */
  const createPhone = (options: TestPlatformOptions = {}) =>
    createTestPlatform({ now: START_TIME, server: { url, fetch: nodeFetch }, ...options });

  const enrollParticipant = (options?: Parameters<typeof serverModule.enrollParticipant>[1]) =>
    serverModule.enrollParticipant(server, { signedAt: DEFAULT_SIGNED_AT, ...options });

  const studyServer = {
    ...server,
    url,
    createPhone,
    buildEmail: serverModule.buildEmail,
    enrollParticipant,
    /** Publishes `files`, by path relative to the content directory, as the study team does. */
    publishContent: (files: Record<string, unknown>) => serverModule.publishContentFiles(server, files),
    /** Returns the rows of a SQL statement, with PostgreSQL's column names. */
    queryRows: async (statement: string, parameters: unknown[] = []) =>
      JSON.parse(JSON.stringify((await server.database.pool.query(statement, parameters)).rows)),
    /** Launches the app on Home for a participant who has joined, without going through enrollment. */
    async renderSignedInApp(options: SignedInOptions = {}) {
      const participant = options.participant ?? (await enrollParticipant());
      const platform = await createPhone(options);
      await storeSession(platform, participant, options);
      return { ...(await renderApp(platform)), participant, server: studyServer };
    },
  };
  return studyServer;
}
