import { sql } from 'kysely';
import { buildEmail, createAccount } from '../../apps/server/src/testing/enroll-participant';
import { spawnServerProcess, startServerProcess } from '../../apps/server/src/testing/server-process';
import { startTestServer } from '../../apps/server/src/testing/test-server';
import { waitForBlockedQueries, waitUntil } from '../../apps/server/src/testing/wait-until';

// `server` supplies the database and the inbox. It runs no job; the child processes do.
let server;
beforeAll(async () => {
  server = await startTestServer({ now: new Date() });
});
afterAll(() => server.stop());

describe('two processes on one database', () => {
  let processes;
  beforeAll(async () => {
    processes = await Promise.all([startServerProcess(server.environment), startServerProcess(server.environment)]);
  });
  afterAll(() => Promise.all(processes.map(({ stop }) => stop())));

  const requestCode = (email, index) =>
    processes[index % 2].request('POST', '/auth/code/request', { body: { email, purpose: 'signUp' } });
  const waitForEmptyQueue = () =>
    waitUntil(
      'no job is left',
      async () => (await server.database.pool.query('select from graphile_worker.jobs')).rowCount === 0,
    );

  test('share codes and sessions', async () => {
    const email = buildEmail();
    const { challengeId } = (await requestCode(email, 0)).body;
    await waitForEmptyQueue();

    const body = { challengeId, code: server.inbox.getCode(email) };
    const session = (await processes[1].request('POST', '/auth/code/verify', { body })).body;

    expect((await processes[0].request('GET', '/account', session)).body.email).toBe(email);
  });

  test('share rate limits', async () => {
    const email = buildEmail();

    const responses = await Promise.all(Array.from({ length: 12 }, (_, index) => requestCode(email, index)));

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(2);
  });

  test('send each mail once', async () => {
    const emails = Array.from({ length: 20 }, buildEmail);

    await Promise.all(emails.map(requestCode));
    await waitForEmptyQueue();

    expect(emails.map((email) => server.inbox.listMessages(email).length)).toEqual(Array(20).fill(1));
  });

  test('keep sending mail after PostgreSQL drops their connections', async () => {
    const email = buildEmail();
    await waitForEmptyQueue();
    await server.database.pool.query(`
      select pg_terminate_backend(pid, 10000) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid() and backend_type = 'client backend'`);

    await waitUntil('a code request succeeds', async () => (await requestCode(email, 0)).status === 202);
    await waitUntil('the code arrives', () => server.inbox.listMessages(email).length > 0);

    expect((await processes[1].request('GET', '/ready')).status).toBe(200);
  });
});

test('on SIGTERM the server refuses new requests, finishes the one in progress and exits with 0', async () => {
  const { request, stop } = await startServerProcess(server.environment);
  const account = await createAccount(server);
  let response, exitCode;

  await server.database.transaction().execute(async (transaction) => {
    await sql`lock table accounts`.execute(transaction);
    response = request('GET', '/account', account);
    await waitForBlockedQueries(server.database, 1);
    exitCode = stop();
    await waitUntil('new requests are refused', () =>
      request('GET', '/health').then(
        () => false,
        () => true,
      ),
    );
  });

  expect((await response).body.email).toBe(account.email);
  expect(await exitCode).toBe(0);
});

test('the server does not start on invalid configuration', async () => {
  const { output, exitCode } = spawnServerProcess({ ...server.environment, AUTH_SECRET: 'short' });

  expect(await exitCode).toBe(1);
  expect(output.stderr).toContain('AUTH_SECRET: must have at least 32 characters');
});
