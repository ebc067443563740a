import { joinStudy } from '../../testing/build-consent';
import { readDatabaseText } from '../../testing/database-text';
import { buildEmail, createAccount, enrollParticipant } from '../../testing/enroll-participant';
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
import { buildRecord, buildSurveyRecord, uploadTestRecords } from '../../testing/test-records';
import { startTestServer, type TestServer } from '../../testing/test-server';
import { waitForBlockedQueries } from '../../testing/wait-until';
import { getConsentFileKey } from '../consent/consent-files';
import { removeAccountRows } from './delete-account';
import { eraseParticipant } from './erase-participant';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const NEW_PASSWORD = 'a different long password';
const PASSWORD_PROOF = { password: TEST_PASSWORD };

const enrollWithPassword = async () => setTestPassword(server, await enrollParticipant(server));
const post = (path, { sessionToken }, body) => server.request('POST', path, { sessionToken, body });
const listSubjects = (email) => server.inbox.listMessages(email).map(({ subject }) => subject);
const deleteAccount = (account) => post('/account/deletion', account, { reauthentication: PASSWORD_PROOF });

async function requestCodeProof(account) {
  return answerChallenge(server, account.email, await post('/account/reauthentication-code', account));
}

function requestEmailChange(account, newEmail) {
  return post('/account/email/request', account, { reauthentication: PASSWORD_PROOF, newEmail });
}

async function changeEmail(account, newEmail) {
  const answer = await answerChallenge(server, newEmail, await requestEmailChange(account, newEmail));
  return post('/account/email/verify', account, answer);
}

describe('reauthentication', () => {
  test.each([
    ['/account/password', { newPassword: NEW_PASSWORD }],
    ['/account/email/request', { newEmail: 'new@example.org' }],
    ['/account/deletion', {}],
  ])('%s refuses a wrong password and keeps the session', async (path, body) => {
    const account = await enrollWithPassword();

    const response = await post(path, account, { ...body, reauthentication: { password: 'wrong' } });

    expect(response.body.error.code).toBe('invalidCredentials');
    expect(await getSessionState(server, account)).toBe('active');
  });

  test("refuses another account's code", async () => {
    const reauthentication = await requestCodeProof(await createAccount(server));

    const { body } = await post('/account/deletion', await createAccount(server), { reauthentication });

    expect(body.error.code).toBe('invalidCode');
  });
});

describe('the password', () => {
  test('is set with a code by an account that has none', async () => {
    const account = await createAccount(server);

    await post('/account/password', account, {
      reauthentication: await requestCodeProof(account),
      newPassword: NEW_PASSWORD,
    });

    expect((await logIn(server, account.email, NEW_PASSWORD)).status).toBe(200);
  });

  test('when changed, signs out only the other phones and notifies the address', async () => {
    const account = await enrollWithPassword();
    const otherPhone = await addSession(server, account);

    await post('/account/password', account, { reauthentication: PASSWORD_PROOF, newPassword: NEW_PASSWORD });
    await server.runJobs();

    expect(await getSessionState(server, account)).toBe('active');
    expect(await getSessionState(server, otherPhone)).toBe('sessionInvalid');
    expect(listSubjects(account.email)).toEqual(['Your Daymark password was changed']);
  });
});

describe('the address', () => {
  test('does not change before the new one is verified', async () => {
    const account = await enrollWithPassword();

    await requestEmailChange(account, buildEmail());

    expect((await server.request('GET', '/account', account)).body.email).toBe(account.email);
  });

  test('changes once verified, and the old one is notified', async () => {
    const account = await enrollWithPassword();
    const newEmail = buildEmail();

    await changeEmail(account, newEmail);
    await server.runJobs();

    expect((await logIn(server, newEmail)).body.accountId).toBe(account.accountId);
    expect(listSubjects(account.email)).toEqual(['Your Daymark address was changed']);
  });

  test('when changed, voids the codes that the old one received', async () => {
    const account = await enrollWithPassword();
    const oldAnswer = await requestCode(server, account.email, 'signIn');

    await changeEmail(account, buildEmail());

    expect((await verifyCode(server, oldAnswer)).body.error.code).toBe('invalidCode');
  });

  test('of another account gets the usual response and no code', async () => {
    const { email: takenEmail } = await createAccount(server);

    const response = await requestEmailChange(await enrollWithPassword(), takenEmail);
    await server.runJobs();

    expect(response.status).toBe(202);
    expect(listSubjects(takenEmail)).toEqual(['This address already has a Daymark account']);
  });

  test('that was taken after the code was sent is refused', async () => {
    const account = await enrollWithPassword();
    const newEmail = buildEmail();
    const answer = await answerChallenge(server, newEmail, await requestEmailChange(account, newEmail));
    await createAccount(server, newEmail);

    expect((await post('/account/email/verify', account, answer)).body.error.code).toBe('invalidCode');
  });
});

describe('deleting the account', () => {
  test('sends one last mail, and leaves the address nowhere in the database', async () => {
    const account = await enrollWithPassword();
    await requestCode(server, account.email, 'signIn');

    await deleteAccount(account);
    await server.runJobs();

    expect(listSubjects(account.email)).toEqual(['Your Daymark sign-in code', 'Your Daymark account was deleted']);
    expect((await readDatabaseText(server.database)).includes(account.email)).toBe(false);
  });

  test('removes event notes, feedback notes and text answers', async () => {
    const account = await enrollWithPassword();
    const freeText = 'text that identifies me';
    const { definition } = await server.database
      .selectFrom('surveyDefinitions')
      .select('definition')
      .where('id', '=', 'feedback')
      .executeTakeFirstOrThrow();
    const answers = { [definition.items.find(({ type }) => type === 'text').id]: freeText };
    const date = '2027-03-10';
    const results = await uploadTestRecords(server, account, [
      buildRecord('feedback', { date, definitionVersion: 1, answers, volunteer: true, note: freeText }),
      buildRecord('event', {
        eventId: 'e',
        kind: 'possibleRelapse',
        date,
        note: freeText,
        checklist: null,
        isDeleted: false,
      }),
    ]);

    await deleteAccount(account);

    expect(results).toMatchObject([{ status: 'accepted' }, { status: 'accepted' }]);
    expect((await readDatabaseText(server.database)).includes(freeText)).toBe(false);
  });

  test('keeps the ended consent and the coded data', async () => {
    const account = await enrollWithPassword();
    await uploadTestRecords(server, account, [buildSurveyRecord()]);
    const listRows = (table) =>
      server.database.selectFrom(table).selectAll().where('participantId', '=', account.participantId).execute();

    await deleteAccount(account);

    expect(await listRows('consents')).toMatchObject([{ withdrawnAt: server.clock.now() }]);
    expect(await listRows('surveyResponses')).toHaveLength(1);
  });

  test('does not fail a code request for its address that races it', async () => {
    const { accountId, email } = await createAccount(server);
    let response;

    await server.database.transaction().execute(async (transaction) => {
      await removeAccountRows(transaction, { accountId, email });
      response = server.request('POST', '/auth/code/request', { body: { email, purpose: 'signIn' } });
      await waitForBlockedQueries(server.database, 1);
    });

    expect((await response).status).toBe(202);
  });

  test('removes an address that a change was waiting to confirm', async () => {
    const account = await enrollWithPassword();
    const newEmail = buildEmail();
    await post('/account/email/request', account, { reauthentication: PASSWORD_PROOF, newEmail });

    await deleteAccount(account);

    expect((await readDatabaseText(server.database)).includes(newEmail)).toBe(false);
  });

  test('clears every phone', async () => {
    const account = await enrollWithPassword();
    const otherPhone = await addSession(server, account);

    await deleteAccount(account);

    expect(await getSessionState(server, otherPhone)).toBe('participantWithdrawn');
  });

  test('works with a code, for an account that never consented', async () => {
    const account = await createAccount(server);

    const { status } = await post('/account/deletion', account, { reauthentication: await requestCodeProof(account) });

    expect(status).toBe(200);
    expect((await verifyCode(server, await requestCode(server, account.email, 'signUp'))).body.accountId).not.toBe(
      account.accountId,
    );
  });
});

test('erasing a participant leaves audit entries and nothing else', async () => {
  const { participantId, email, consent, ...session } = await joinStudy(server);
  await uploadTestRecords(server, session, [buildSurveyRecord()]);
  await server.runJobs();
  const erasure = { participantId, actor: 'operator', now: server.clock.now() };

  await server.database.transaction().execute((transaction) => eraseParticipant(transaction, erasure));
  await server.runJobs();

  const databaseText = await readDatabaseText(server.database);
  const entries = await server.database
    .selectFrom('auditEntries')
    .select('action')
    .where('participantId', '=', participantId)
    .execute();
  expect(databaseText.split(participantId).length - 1).toBe(entries.length);
  expect(databaseText.includes(email)).toBe(false);
  expect(await server.fileStore.readFile(getConsentFileKey(consent, 'pdf'))).toBeNull();
  expect(await server.fileStore.readFile(getConsentFileKey(consent, 'signature'))).toBeNull();
});
