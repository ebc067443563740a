import { buildEmail } from '../testing/enroll-participant';
import { startTestServer, type TestServer } from '../testing/test-server';
import { releaseStaleJobsJob } from './release-stale-jobs';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

/** Queues a mail whose job another worker locked `lockAge` ago, and returns its recipient. */
async function queueLockedMail(lockAge) {
  const email = buildEmail();
  await server.request('POST', '/auth/code/request', { body: { email, purpose: 'signUp' } });
  await server.database.pool.query(
    'update graphile_worker._private_jobs set locked_by = $1, locked_at = now() - $2::interval where locked_by is null',
    [`worker-${email}`, lockAge],
  );
  return email;
}

test('a job that has been locked for more than a minute runs again', async () => {
  const email = await queueLockedMail('61 seconds');

  await releaseStaleJobsJob.run({}, server);
  await server.runJobs();

  expect(server.inbox.listMessages(email)).toHaveLength(1);
});

test('a job that has just started stays with its worker', async () => {
  const email = await queueLockedMail('0 seconds');

  await releaseStaleJobsJob.run({}, server);
  await server.runJobs();

  expect(server.inbox.listMessages(email)).toHaveLength(0);
});
