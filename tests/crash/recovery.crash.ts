import { setTimeout } from 'node:timers/promises';
import { MS_PER_MINUTE } from '@daymark/domain';
import { startServerProcess } from '../../apps/server/src/testing/server-process';
import { startSmtpInbox } from '../../apps/server/src/testing/smtp-inbox';
import { startTestServer } from '../../apps/server/src/testing/test-server';
import { waitForBlockedQueries, waitUntil } from '../../apps/server/src/testing/wait-until';
import { startClientLoad } from './client-load';
import { startPostgresCluster } from './postgres-cluster';

const POSTGRES_OUTAGE_MS = 3000;
const SMTP_OUTAGE_MS = 10_000;
const MAIL_DEADLINE_MS = 5 * MS_PER_MINUTE;

// `server` supplies the database and the configuration. Only `serverProcess` gets requests and runs jobs.
let cluster, server, serverProcess, load;
const inboxes = [];

const queryRows = async (statement) => (await server.database.pool.query(statement)).rows;

function waitForProgress() {
  const { records, consentEmails } = load.acknowledged;
  const targets = { recordCount: records.length + 1000, consentCount: consentEmails.length + 3 };
  return waitUntil(
    'the server acknowledges more records and consents',
    () => records.length >= targets.recordCount && consentEmails.length >= targets.consentCount,
  );
}

/** Blocks a job on a table lock first, so that `injectFault` always interrupts one. */
async function interruptJob(injectFault) {
  const connection = await server.database.pool.connect();
  try {
    await connection.query('begin; lock table mail_messages in exclusive mode');
    await waitForBlockedQueries(server.database, 1);
    await injectFault();
  } finally {
    connection.release(true);
  }
}

async function killServer() {
  await interruptJob(() => serverProcess.stop('SIGKILL'));
  serverProcess = await startServerProcess(server.environment);
}

async function crashPostgres() {
  await interruptJob(cluster.crash);
  await setTimeout(POSTGRES_OUTAGE_MS);
  await cluster.start();
}

async function interruptSmtp() {
  await inboxes[0].stop();
  await setTimeout(SMTP_OUTAGE_MS);
  inboxes.push(await startSmtpInbox({ port: Number(new URL(inboxes[0].url).port) }));
}

beforeAll(async () => {
  cluster = await startPostgresCluster();
  process.env.DATABASE_URL = cluster.url;
  inboxes.push(await startSmtpInbox());
  server = await startTestServer({ now: new Date(), environment: { SMTP_URL: inboxes[0].url } });
  serverProcess = await startServerProcess(server.environment);
  load = await startClientLoad(server, (...args) => serverProcess.request(...args));

  await waitForProgress();
  for (const injectFault of [killServer, crashPostgres, interruptSmtp]) {
    await injectFault();
    await waitForProgress();
  }
  await load.stop();
});

afterAll(async () => {
  await Promise.all([serverProcess?.stop('SIGKILL'), load?.stop(), inboxes.at(-1)?.stop()]);
  await Promise.resolve(server?.stop()).finally(cluster?.remove);
});

describe('after SIGKILL, a PostgreSQL crash and an SMTP outage under load', () => {
  test('the server is ready without another restart', async () => {
    expect((await serverProcess.request('GET', '/ready')).status).toBe(200);
  });

  test('every acknowledged record is stored exactly once', async () => {
    const rows = await queryRows('select id from records group by id having count(*) = 1');
    const storedIds = new Set(rows.map(({ id }) => id));

    expect(load.acknowledged.records.filter(({ id }) => !storedIds.has(id))).toEqual([]);
  });

  test('no repeated upload became a conflict or a rejection', () => {
    expect(load.acknowledged.records.filter(({ status }) => !['accepted', 'duplicate'].includes(status))).toEqual([]);
  });

  test('every acknowledged consent is mailed as a PDF within 5 minutes', async () => {
    const isMailed = (email) =>
      inboxes
        .flatMap((inbox) => inbox.listMessages(email))
        .some(({ attachments }) => attachments[0]?.contentType === 'application/pdf');

    await waitUntil('every consent is mailed', () => load.acknowledged.consentEmails.every(isMailed), MAIL_DEADLINE_MS);

    const [{ delay_ms: longestDelayMs }] = await queryRows(
      'select (extract(epoch from max(emailed_at - received_at)) * 1000)::integer as delay_ms from consents',
    );
    expect(longestDelayMs).toBeLessThan(MAIL_DEADLINE_MS);
  });
});
