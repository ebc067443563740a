import { MS_PER_DAY, MS_PER_MINUTE } from '@daymark/domain';
import { readDatabaseText } from '../../testing/database-text';
import { buildEmail, createAccount } from '../../testing/enroll-participant';
import {
  addSession,
  answerChallenge,
  getSessionState,
  logIn,
  requestCode,
  setTestPassword,
  TEST_PASSWORD,
  verifyCode,
} from '../../testing/test-auth';
import { startTestServer, type TestServer } from '../../testing/test-server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const OTHER_PASSWORD = 'a different long password';

const createPasswordAccount = async () => setTestPassword(server, await createAccount(server));
const countAccounts = async (email) =>
  (await server.database.selectFrom('accounts').select('id').where('email', '=', email).execute()).length;
const withWrongCode = (answer) => ({ ...answer, code: answer.code === '000000' ? '000001' : '000000' });
const repeatInParallel = (count, send) => Promise.all(Array.from({ length: count }, send));
const listStatuses = (responses) => responses.map(({ status }) => status).sort();

async function signUp(email, password = TEST_PASSWORD) {
  return answerChallenge(server, email, await server.request('POST', '/auth/signup', { body: { email, password } }));
}

async function exhaustCodeFailures(email) {
  for (const answer of [await requestCode(server, email, 'signIn'), await requestCode(server, email, 'signIn')]) {
    await repeatInParallel(5, () => verifyCode(server, withWrongCode(answer)));
  }
}

describe('sign-up', () => {
  test('creates no account before the code is verified', async () => {
    const email = buildEmail();
    await signUp(email);

    expect(await countAccounts(email)).toBe(0);
    expect((await logIn(server, email)).body.error.code).toBe('invalidCredentials');
  });

  test('the verified account opens with its password', async () => {
    const email = buildEmail();
    const session = (await verifyCode(server, await signUp(email))).body;

    expect((await logIn(server, email)).body.accountId).toBe(session.accountId);
    expect(await getSessionState(server, session)).toBe('active');
  });

  test("a stranger's unverified sign-up does not set the owner's password", async () => {
    const email = buildEmail();
    await signUp(email, OTHER_PASSWORD);
    await verifyCode(server, await requestCode(server, email, 'signUp'));

    expect((await logIn(server, email, OTHER_PASSWORD)).status).toBe(401);
  });

  test('with an existing address signs in and keeps the old password', async () => {
    const { email, accountId } = await createPasswordAccount();

    const { body } = await verifyCode(server, await signUp(email, OTHER_PASSWORD));

    expect(body.accountId).toBe(accountId);
    expect((await logIn(server, email, OTHER_PASSWORD)).status).toBe(401);
    expect((await logIn(server, email)).status).toBe(200);
  });

  test('refuses a password of 14 characters and names the field', async () => {
    const body = { email: buildEmail(), password: 'x'.repeat(14) };

    const response = await server.request('POST', '/auth/signup', { body });

    expect(response.body.error).toEqual({ code: 'invalidRequest', message: expect.stringMatching(/^password: /) });
  });

  test('stores the password as Argon2id, and neither password nor token as text', async () => {
    const email = buildEmail();
    const { sessionToken } = (await verifyCode(server, await signUp(email))).body;

    const databaseText = await readDatabaseText(server.database);

    expect(databaseText).toContain('$argon2id$');
    expect(databaseText).not.toContain(TEST_PASSWORD);
    expect(databaseText).not.toContain(sessionToken);
  });
});

describe('a code', () => {
  test('may be pasted with spaces', async () => {
    const { challengeId, code } = await requestCode(server, buildEmail(), 'signUp');

    expect((await verifyCode(server, { challengeId, code: ` ${code.slice(0, 3)} ${code.slice(3)}\n` })).status).toBe(
      200,
    );
  });

  test('works once, even in parallel requests', async () => {
    const answer = await requestCode(server, buildEmail(), 'signUp');

    expect(listStatuses(await repeatInParallel(3, () => verifyCode(server, answer)))).toEqual([200, 400, 400]);
  });

  test('expires after 10 minutes', async () => {
    const answer = await requestCode(server, buildEmail(), 'signUp');
    server.clock.advance(10 * MS_PER_MINUTE);

    expect((await verifyCode(server, answer)).body.error.code).toBe('invalidCode');
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong attempts gets status %i', async (attemptCount, expectedStatus) => {
    const answer = await requestCode(server, buildEmail(), 'signUp');
    await repeatInParallel(attemptCount, () => verifyCode(server, withWrongCode(answer)));

    expect((await verifyCode(server, answer)).status).toBe(expectedStatus);
  });

  test('stays valid after a newer one is requested', async () => {
    const email = buildEmail();
    const firstAnswer = await requestCode(server, email, 'signUp');
    await requestCode(server, email, 'signUp');

    expect((await verifyCode(server, firstAnswer)).status).toBe(200);
  });

  test('for reauthentication opens no session', async () => {
    const account = await createAccount(server);
    const response = await server.request('POST', '/account/reauthentication-code', account);

    const { body } = await verifyCode(server, await answerChallenge(server, account.email, response));

    expect(body.error.code).toBe('invalidCode');
  });
});

describe('an address', () => {
  test('ignores case and surrounding spaces', async () => {
    const { email, accountId } = await createPasswordAccount();

    expect((await logIn(server, ` ${email.toUpperCase()} `)).body.accountId).toBe(accountId);
  });

  test.each(['signIn', 'resetPassword'])(
    'without an account gets the usual %s response and no code',
    async (purpose) => {
      const email = buildEmail();

      const response = await server.request('POST', '/auth/code/request', { body: { email, purpose } });
      await server.runJobs();

      expect(response).toMatchObject({ status: 202, body: { challengeId: expect.any(String) } });
      expect(server.inbox.listMessages(email).map(({ text }) => text)).toEqual([expect.not.stringMatching(/\d{6}/)]);
      expect(await countAccounts(email)).toBe(0);
    },
  );

  test('without an account gets the same refusal as a wrong password', async () => {
    const { email } = await createPasswordAccount();

    expect((await logIn(server, buildEmail())).body).toEqual((await logIn(server, email, OTHER_PASSWORD)).body);
  });

  test('with a line break is refused', async () => {
    const body = { email: 'a@example.org\r\nBcc: b@example.org', purpose: 'signUp' };

    expect((await server.request('POST', '/auth/code/request', { body })).body.error.message).toMatch(/^email: /);
  });
});

describe('a password reset', () => {
  test('replaces the password and revokes every earlier session', async () => {
    const account = await createPasswordAccount();
    const answer = await requestCode(server, account.email, 'resetPassword');

    const { body: newSession } = await verifyCode(server, { ...answer, newPassword: OTHER_PASSWORD });

    expect(await getSessionState(server, account)).toBe('sessionInvalid');
    expect(await getSessionState(server, newSession)).toBe('active');
    expect((await logIn(server, account.email)).status).toBe(401);
    expect((await logIn(server, account.email, OTHER_PASSWORD)).status).toBe(200);
  });

  test('without newPassword names the field and leaves the code usable', async () => {
    const answer = await requestCode(server, (await createAccount(server)).email, 'resetPassword');

    expect((await verifyCode(server, answer)).body.error.message).toMatch(/^newPassword: /);
    expect((await verifyCode(server, { ...answer, newPassword: OTHER_PASSWORD })).status).toBe(200);
  });
});

describe('rate limits', () => {
  test('10 wrong codes block the next code, but not the password or a session', async () => {
    const account = await createPasswordAccount();
    await exhaustCodeFailures(account.email);

    const response = await verifyCode(server, await requestCode(server, account.email, 'signIn'));

    expect(response.body.error.code).toBe('rateLimited');
    expect((await logIn(server, account.email)).status).toBe(200);
    expect(await getSessionState(server, account)).toBe('active');
  });

  test('10 wrong passwords block the password, but not a code', async () => {
    const { email } = await createPasswordAccount();
    await repeatInParallel(10, () => logIn(server, email, OTHER_PASSWORD));

    const response = await logIn(server, email);

    expect(response.status).toBe(429);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await verifyCode(server, await requestCode(server, email, 'signIn'))).status).toBe(200);
  });

  test('a right password does not count as a failure', async () => {
    const { email } = await createPasswordAccount();
    await repeatInParallel(10, () => logIn(server, email));

    expect((await logIn(server, email)).status).toBe(200);
  });

  test('an address gets 10 code mails, even from parallel requests', async () => {
    const body = { email: buildEmail(), purpose: 'signUp' };

    const responses = await repeatInParallel(12, () => server.request('POST', '/auth/code/request', { body }));
    await server.runJobs();

    expect(listStatuses(responses)).toEqual([...Array(10).fill(202), 429, 429]);
    expect(server.inbox.listMessages(body.email)).toHaveLength(10);
  });
});

describe('a session', () => {
  test('expires after 90 idle days', async () => {
    const account = await createAccount(server);
    server.clock.advance(90 * MS_PER_DAY + 1);

    expect(await getSessionState(server, account)).toBe('sessionInvalid');
  });

  test('is extended by use', async () => {
    const account = await createAccount(server);
    server.clock.advance(89 * MS_PER_DAY);
    await getSessionState(server, account);
    server.clock.advance(89 * MS_PER_DAY);

    expect(await getSessionState(server, account)).toBe('active');
  });

  test.each([
    ['/auth/logout', ['sessionInvalid', 'active']],
    ['/auth/logout-others', ['active', 'sessionInvalid']],
  ])('%s leaves this phone and another as %j', async (path, expectedStates) => {
    const thisPhone = await createAccount(server);
    const otherPhone = await addSession(server, thisPhone);

    await server.request('POST', path, thisPhone);

    expect([await getSessionState(server, thisPhone), await getSessionState(server, otherPhone)]).toEqual(
      expectedStates,
    );
  });
});
