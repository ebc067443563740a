import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseConfig } from '../config';
import { createApp, type App } from '../create-app';
import { createDatabase } from '../database/database';
import { migrateDatabase } from '../database/migrate';
import { publishContent } from '../features/content';
import { createFileStore } from '../file-store/create-file-store';
import { startListener, type Listener } from '../http/listen';
import { runDueJobs } from '../jobs/worker';
import { createLogger } from '../logger';
import type { Services } from '../services';
import { buildServerEnvironment } from './server-environment';
import { startSmtpInbox, type SmtpInbox } from './smtp-inbox';
import { createTestClock, type TestClock } from './test-clock';
import { createTestDatabase } from './test-database';
import { createRequester, type Requester } from './test-request';

export const TEST_START_TIME = '2027-03-10T17:00:00.000Z';

/** Small enough for several servers in each jest worker within PostgreSQL's default of 100 connections. */
const TEST_POOL_SIZE = 5;

export type TestServer = Services & {
  clock: TestClock;
  app: App;
  inbox: SmtpInbox;
  /** The variables that `config` was parsed from, for a child process. */
  environment: Record<string, string>;
  logLines: string[];
  /** Sends a request to `app` without a socket. */
  request: Requester;
  /** Runs every queued job, including those that are waiting for a retry. No job runs otherwise. */
  runJobs(): Promise<void>;
  /** Listens on a free loopback port and returns the base URL. */
  listen(): Promise<string>;
  stop(): Promise<void>;
};

type TestServerOptions = {
  now?: Date | string;
  environment?: Record<string, string>;
  /** SQL from `pg_dump --inserts`. It is loaded before the migrations, and replaces `study-content/`. */
  dump?: string;
};

/** Starts the real app with its own database, file directory and SMTP inbox. `stop` removes all three. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const testDatabase = await createTestDatabase();
  const inbox = await startSmtpInbox();
  const fileDirectory = await mkdtemp(path.join(tmpdir(), 'daymark-files-'));
  const environment = {
    ...buildServerEnvironment({ databaseUrl: testDatabase.url, smtpUrl: inbox.url, fileDirectory }),
    DATABASE_POOL_SIZE: String(TEST_POOL_SIZE),
    ...options.environment,
  };
  const config = parseConfig(environment);
  const logLines: string[] = [];
  const logger = createLogger(config.logLevel, { write: (line) => logLines.push(line) });
  const database = createDatabase(config.databaseUrl, { poolSize: config.databasePoolSize, logger });
  const clock = createTestClock(options.now ?? TEST_START_TIME);
  const services = { database, clock, config, logger, fileStore: createFileStore(config.fileStoreUrl) };
  let listener: Listener | undefined;

  async function stop(): Promise<void> {
    await listener?.close();
    await database.destroy();
    await Promise.all([inbox.stop(), testDatabase.drop(), rm(fileDirectory, { recursive: true })]);
  }

  try {
    if (options.dump) await database.pool.query(`${options.dump}; reset all`);
    await migrateDatabase(database);
    const publication = { directory: path.resolve('study-content'), publishedAt: clock.now(), allowUnapproved: true };
    if (!options.dump) await database.transaction().execute((transaction) => publishContent(transaction, publication));
  } catch (error) {
    await stop();
    throw error;
  }

  const app = createApp(services);
  return {
    ...services,
    app,
    inbox,
    environment,
    logLines,
    request: createRequester(async (requestPath, init) => app.request(requestPath, init)),
    async runJobs() {
      await database.pool.query(
        'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())',
      );
      await runDueJobs(services);
    },
    async listen() {
      listener ??= await startListener(app, config);
      return listener.url;
    },
    stop,
  };
}
