import type { ChallengeAnswer } from '@daymark/contracts';
import { hashPassword } from '../features/auth/passwords';
import { createSession } from '../features/auth/sessions';
import type { TestAccount } from './enroll-participant';
import type { TestResponse } from './test-request';
import type { TestServer } from './test-server';

export const TEST_PASSWORD = 'three ordinary words';

/** Delivers the mail of a 202 `{ challengeId }` response and returns the answer that its recipient would type. */
export async function answerChallenge(
  server: TestServer,
  email: string,
  response: TestResponse,
): Promise<ChallengeAnswer> {
  await server.runJobs();
  return { challengeId: response.body.challengeId, code: server.inbox.getCode(email) };
}

export async function requestCode(server: TestServer, email: string, purpose: string): Promise<ChallengeAnswer> {
  return answerChallenge(
    server,
    email,
    await server.request('POST', '/auth/code/request', { body: { email, purpose } }),
  );
}

export function verifyCode(
  server: TestServer,
  body: ChallengeAnswer & { newPassword?: string },
): Promise<TestResponse> {
  return server.request('POST', '/auth/code/verify', { body });
}

export function logIn(server: TestServer, email: string, password = TEST_PASSWORD): Promise<TestResponse> {
  return server.request('POST', '/auth/login', { body: { email, password } });
}

export async function setTestPassword<Account extends TestAccount>(
  server: TestServer,
  account: Account,
): Promise<Account> {
  const passwordHash = await hashPassword(TEST_PASSWORD);
  await server.database.updateTable('accounts').set({ passwordHash }).where('id', '=', account.accountId).execute();
  return account;
}

/** Returns `account` with a new session, as on another phone. */
export async function addSession<Account extends TestAccount>(server: TestServer, account: Account): Promise<Account> {
  return { ...account, ...(await createSession(server.database, account.accountId, server.clock.now())) };
}

/** Returns `active`, or the error code that the session's next request gets. */
export async function getSessionState(server: TestServer, { sessionToken }: { sessionToken: string }): Promise<string> {
  const { status, body } = await server.request('GET', '/account', { sessionToken });
  return status === 200 ? 'active' : body.error.code;
}
