import { MS_PER_MINUTE } from '@daymark/domain';
import { joinStudy } from '../testing/build-consent';
import { buildEmail, createAccount } from '../testing/enroll-participant';
import { startTestServer, type TestServer } from '../testing/test-server';
import { retryMail } from './outbox';
import { parseSmtpUrl } from './smtp-transport';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
afterEach(() => server.inbox.setFailure(null));

const readConsent = async (account) => (await server.request('GET', '/account', account)).body.consents[0];
const readOutbox = (recipient) =>
  server.database.selectFrom('mailMessages').selectAll().where('recipient', '=', recipient).execute();
const requestSignUpCode = (email) =>
  server.request('POST', '/auth/code/request', { body: { email, purpose: 'signUp' } });

async function runJobsWithFailure(failure) {
  server.inbox.setFailure(failure);
  await server.runJobs();
  server.inbox.setFailure(null);
}

test.each(['temporary', 'senderRefused'])('after a %s failure the consent copy is retried', async (failure) => {
  const participant = await joinStudy(server);
  await runJobsWithFailure(failure);
  expect(await readConsent(participant)).toMatchObject({ emailStatus: 'retrying', emailedAt: null });

  await server.runJobs();

  expect(await readConsent(participant)).toMatchObject({ emailStatus: 'sent', emailedAt: expect.any(String) });
  expect(server.inbox.listMessages(participant.email)).toHaveLength(1);
});

test('a refused recipient is not retried', async () => {
  const participant = await joinStudy(server);
  await runJobsWithFailure('recipientRefused');

  await server.runJobs();

  expect(await readOutbox(participant.email)).toMatchObject([
    { status: 'failed', attemptCount: 1, lastError: 'EENVELOPE RCPT TO 550' },
  ]);
});

test('a failed message that is retried twice is sent once', async () => {
  const { email } = await joinStudy(server);
  await runJobsWithFailure('recipientRefused');
  const [{ id }] = await readOutbox(email);

  await retryMail(server.database, id);
  await retryMail(server.database, id);
  await server.runJobs();

  expect(server.inbox.listMessages(email)).toHaveLength(1);
});

test('a queued code is encrypted, and is discarded once sent', async () => {
  const { email } = await createAccount(server);
  await requestSignUpCode(email);
  const [queuedMessage] = await readOutbox(email);

  await server.runJobs();

  expect(queuedMessage.encryptedCode.includes(server.inbox.getCode(email))).toBe(false);
  expect(await readOutbox(email)).toMatchObject([{ status: 'sent', encryptedCode: null }]);
});

test('a code that expired in the queue is discarded and cannot be retried', async () => {
  const email = buildEmail();
  await requestSignUpCode(email);
  server.clock.advance(10 * MS_PER_MINUTE);

  await server.runJobs();

  const [message] = await readOutbox(email);
  expect(message).toMatchObject({ status: 'failed', encryptedCode: null });
  expect(await retryMail(server.database, message.id)).toBe(false);
  expect(server.inbox.listMessages(email)).toEqual([]);
});

test("an SMTP server's refusal, which quotes the address, reaches neither the log nor the job queue", async () => {
  const { email } = await joinStudy(server);

  await runJobsWithFailure('temporary');

  const { rows: jobs } = await server.database.pool.query('select last_error from graphile_worker.jobs');
  expect(server.logLines.join()).toContain('mail not sent');
  expect(server.logLines.join() + JSON.stringify(jobs)).not.toContain(email);
});

describe('SMTP_URL', () => {
  test.each([
    ['smtp://mail.example.org?requireTLS=false&ignoreTLS=true', true],
    ['smtp://localhost.example.org', true],
    ['smtp://127.0.0.1:2525', false],
    ['smtp://[::1]:2525', false],
  ])('%s sets requireTLS to %s', (smtpUrl, requireTLS) => {
    expect(parseSmtpUrl(smtpUrl)).toMatchObject({ requireTLS, ignoreTLS: !requireTLS });
  });

  test('carries percent-encoded credentials', () => {
    expect(parseSmtpUrl('smtps://study%40example.org:p%2Fss@mail.example.org')).toMatchObject({
      port: 465,
      secure: true,
      auth: { user: 'study@example.org', pass: 'p/ss' },
    });
  });
});
