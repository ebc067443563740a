import { mkdir, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { startDemoServer, type DemoServer } from './dev/demo-server';
import { ensureDatabase } from './dev/ensure-database';
import { startExpo } from './dev/expo-process';
import { findAvailablePort, getLanNetwork, LOOPBACK_NETWORK } from './dev/network';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/ms_study_dev';
const PREFERRED_PORTS = { api: 3000, inbox: 8025, metro: 8081, preview: 8082 };
const DATA_DIRECTORY = '.data';
const ADMIN_CONFIG_PATH = `${DATA_DIRECTORY}/dev.env`;

async function writeAdminConfig({ environment }: DemoServer): Promise<void> {
  const lines = Object.entries(environment).map(([name, value]) => `${name}="${value}"\n`);
  await mkdir(DATA_DIRECTORY, { recursive: true });
  await writeFile(ADMIN_CONFIG_PATH, lines.join(''), { mode: 0o600 });
}

function printSummary({ apiUrl, inboxUrl, demo }: DemoServer, urls: { preview: string; metro: string }): void {
  console.log(`
Daymark is running. Press Ctrl-C to stop.

  Preview   ${urls.preview}  (the first load takes about a minute)
  Inbox     ${inboxUrl}  (sign-in codes and signed consents arrive here)
  API       ${apiUrl}
  Metro     ${urls.metro}  (for the phone's development build)

  Join as a new participant, or sign in to the demo:
  Email     ${demo.email}
  Password  ${demo.password}

  Study team: npm run admin -- --config ${ADMIN_CONFIG_PATH} participants list
`);
}

/** The listeners stay attached, because Ctrl-C arrives more than once: from the terminal, and forwarded by npm. */
function waitForStopSignal(): Promise<void> {
  return new Promise((resolveSignal) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolveSignal());
  });
}

async function runDevelopmentServers(): Promise<void> {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  const network = values.lan ? getLanNetwork() : LOOPBACK_NETWORK;
  const databaseUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
  await ensureDatabase(databaseUrl);

  console.log('Migrating the database, publishing study-content/ and preparing the demo participant…');
  const server = await startDemoServer({
    databaseUrl,
    network,
    fileDirectory: resolve(DATA_DIRECTORY, 'files'),
    apiPort: process.env.PORT ? Number(process.env.PORT) : await findAvailablePort(PREFERRED_PORTS.api),
    inboxPort: await findAvailablePort(PREFERRED_PORTS.inbox),
  });
  await writeAdminConfig(server);

  const metroPort = await findAvailablePort(PREFERRED_PORTS.metro);
  const previewPort = await findAvailablePort(PREFERRED_PORTS.preview);
  const { apiUrl } = server;
  const stopSignal = waitForStopSignal();
  const metro = startExpo({ workspace: 'mobile', target: '--dev-client', port: metroPort, network, apiUrl });
  const preview = startExpo({ workspace: 'preview', target: '--web', port: previewPort, network, apiUrl });
  void Promise.all([metro.ready, preview.ready]).then(() =>
    printSummary(server, { preview: preview.url, metro: metro.url }),
  );

  const failure = await Promise.race([stopSignal, metro.exited, preview.exited]);
  await Promise.all([metro.stop(), preview.stop(), server.stop()]);
  if (failure) throw new Error(failure);
}

try {
  await runDevelopmentServers();
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
