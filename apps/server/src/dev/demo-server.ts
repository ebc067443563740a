import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { cors } from 'hono/cors';
import { parseConfig } from '../config';
import { publishContent } from '../features/content';
import { startListener } from '../http/listen';
import type { Services } from '../services';
import { startServer } from '../start-server';
import { startSmtpInbox, type SmtpInbox } from '../testing/smtp-inbox';
import { createTestDatabase } from '../testing/test-database';
import { DEMO_SIGN_IN, seedDemoParticipant } from './demo-participant';
import { createInboxApp } from './inbox/inbox-app';
import { findAvailablePort, LOOPBACK_NETWORK, type Network } from './network';

export type DemoServer = {
  apiUrl: string;
  /** The page that shows sent mail. `/messages` below it has the same as JSON. */
  inboxUrl: string;
  inbox: SmtpInbox;
  demo: { email: string; password: string; participantId: string };
  services: Services;
  /** The server's configuration, for the admin command line. */
  environment: Record<string, string>;
  stop(): Promise<void>;
};

type DemoServerOptions = {
  databaseUrl: string;
  fileDirectory: string;
  network: Network;
  apiPort: number;
  inboxPort: number;
};

/** Starts the production API and job worker with a local inbox, publishes `study-content/`, and seeds the demo. */
export async function startDemoServer(options: DemoServerOptions): Promise<DemoServer> {
  const { bindAddress, publicAddress } = options.network;
  const apiUrl = `http://${publicAddress}:${options.apiPort}`;
  const inbox = await startSmtpInbox();
  const environment = {
    DATABASE_URL: options.databaseUrl,
    HOST: bindAddress,
    PORT: String(options.apiPort),
    PUBLIC_URL: apiUrl,
    AUTH_SECRET: 'development only: never use this secret in a deployment',
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Daymark <study@example.org>',
    FILE_STORE_URL: pathToFileURL(options.fileDirectory).href,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  };
  // The preview runs in a browser, on another port.
  const server = await startServer(parseConfig(environment), {
    middleware: [cors({ exposeHeaders: ['Retry-After'] })],
  });
  const inboxListener = await startListener(createInboxApp(inbox.messages), {
    host: bindAddress,
    port: options.inboxPort,
  });
  const { services } = server;

  async function stop(): Promise<void> {
    await Promise.all([server.stop(), inboxListener.close()]);
    await inbox.stop();
  }

  try {
    const publication = {
      directory: resolve('study-content'),
      publishedAt: services.clock.now(),
      allowUnapproved: true,
    };
    await services.database.transaction().execute((transaction) => publishContent(transaction, publication));
    const demo = { ...DEMO_SIGN_IN, ...(await seedDemoParticipant(services)) };
    const inboxUrl = `http://${publicAddress}:${options.inboxPort}`;
    return { apiUrl, inboxUrl, inbox, demo, services, environment, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

/** As `startDemoServer`, on free loopback ports, with a database and a file directory that `stop` removes. */
export async function startTemporaryDemoServer(): Promise<DemoServer> {
  const database = await createTestDatabase();
  const fileDirectory = await mkdtemp(join(tmpdir(), 'daymark-demo-'));
  const removeData = async (): Promise<void> => {
    await Promise.all([database.drop(), rm(fileDirectory, { recursive: true })]);
  };

  try {
    const network = LOOPBACK_NETWORK;
    const [apiPort, inboxPort] = await Promise.all([findAvailablePort(0), findAvailablePort(0)]);
    const server = await startDemoServer({ databaseUrl: database.url, fileDirectory, network, apiPort, inboxPort });
    return { ...server, stop: () => server.stop().finally(removeData) };
  } catch (error) {
    await removeData();
    throw error;
  }
}
