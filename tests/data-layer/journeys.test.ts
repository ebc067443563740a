import { getTrailingRange, listDates, MS_PER_HOUR } from '@daymark/domain';
import { HELD_CONSENT } from '../../apps/mobile/src/data/account/consent-state';
import { saveRecord } from '../../apps/mobile/src/data/records/save-record';
import { PENDING_WITHDRAWALS } from '../../apps/mobile/src/data/session/pending-withdrawals';
import { disableSharing } from '../../apps/mobile/src/data/sync/sharing-changes';
import { buildSurveyRecord } from '../../apps/mobile/src/testing/record-builders';
import { buildConsentRequest, postConsent } from '../../apps/server/src/testing/build-consent';
import { createAccount, enrollParticipant } from '../../apps/server/src/testing/enroll-participant';
import { publishAmendment } from '../../apps/server/src/testing/publish-amendment';
import { addSession, getSessionState } from '../../apps/server/src/testing/test-auth';
import { downloadTestRecords } from '../../apps/server/src/testing/test-records';
import { startTestServer, type TestServer } from '../../apps/server/src/testing/test-server';
import { startPhone, type ConnectedPhone } from './connected-phone';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const readAccount = async (account) =>
  (await server.request('GET', '/account', await addSession(server, account))).body;
const listRecordTypes = async (account) =>
  (await downloadTestRecords(server, await addSession(server, account))).map(({ type }) => type);

async function signInOnNewPhone(account) {
  const phone = await startPhone(server, server.clock.now());
  return { ...phone, ...(await phone.signIn(account)) };
}

/** Signs the newest consent and verifies the address, and then loses the connection. */
async function signUpOffline(account) {
  const phone = await startPhone(server, server.clock.now());
  phone.manager.enrollmentValues.set(HELD_CONSENT, await buildConsentRequest(server));
  phone.platform.network.setConnected(false);
  return { ...phone, ...(await phone.signIn(account, { isEnrolling: true })) };
}

async function withdrawOffline({ platform, manager }: ConnectedPhone, choice = 'delete') {
  platform.network.setConnected(false);
  await manager.withdraw(choice);
  await manager.withdrawalSender.run();
}

function sendWithdrawals({ platform, manager }: ConnectedPhone) {
  platform.network.setConnected(true);
  return manager.withdrawalSender.run();
}

function synchronizeOnline({ platform, sync }) {
  platform.network.setConnected(true);
  return sync.run();
}

function failRequests({ platform }: ConnectedPhone, isFailing) {
  platform.network.interceptor = async (request, forward) =>
    isFailing(request) ? new Response('Bad Gateway', { status: 502 }) : forward();
}

describe('a held consent of an account that has already joined', () => {
  test('is not repeated', async () => {
    const participant = await enrollParticipant(server);

    await synchronizeOnline(await signUpOffline(participant));

    expect((await readAccount(participant)).consents).toMatchObject([{ id: participant.consentId }]);
  });

  test('to a newer version covers the entries made under it', async () => {
    const participant = await enrollParticipant(server);
    await publishAmendment(server, { studyId: 'main', requiresReconsent: true });
    const phone = await signUpOffline(participant);
    saveRecord(phone.store, buildSurveyRecord('2027-03-10'));

    await synchronizeOnline(phone);

    expect(await listRecordTypes(participant)).toEqual(['surveyResponse']);
  });

  test.each(['send', 'delete'])('is withdrawn, with "%s", together with the earlier consent', async (choice) => {
    const participant = await enrollParticipant(server);
    const phone = await signUpOffline(participant);
    saveRecord(phone.store, buildSurveyRecord('2027-03-10'));
    await withdrawOffline(phone, choice);

    await sendWithdrawals(phone);

    expect((await readAccount(participant)).participant.status).toBe('withdrawn');
  });
});

describe('a held consent of a new account', () => {
  test('is never sent after a withdrawal without entries', async () => {
    const account = await createAccount(server);
    const phone = await signUpOffline(account);
    await withdrawOffline(phone);

    await sendWithdrawals(phone);

    expect(phone.manager.withdrawalValues.get(PENDING_WITHDRAWALS)).toEqual([]);
    expect((await readAccount(account)).participant).toBeNull();
  });

  test('passes a refusal to share on to the consent that replaces it', async () => {
    const account = await createAccount(server);
    const phone = await signUpOffline(account);
    disableSharing(phone.store, 'steps');
    await publishAmendment(server, { studyId: 'main', requiresReconsent: true });
    await synchronizeOnline(phone);

    phone.store.values.set(HELD_CONSENT, await buildConsentRequest(server));
    await phone.sync.run();

    expect(await listRecordTypes(account)).toEqual(['sharingPreference']);
  });
});

describe('a withdrawal whose token was revoked', () => {
  async function withdrawWithRevokedToken() {
    const participant = await enrollParticipant(server);
    const phone = await signInOnNewPhone(participant);
    await withdrawOffline(phone);
    await server.request('POST', '/auth/logout', participant);
    await sendWithdrawals(phone);
    return { participant, phone };
  }

  test('is sent at the next sign-in', async () => {
    const { participant, phone } = await withdrawWithRevokedToken();

    await expect(phone.signIn(await addSession(server, participant))).rejects.toThrow('withdrawal has now reached');

    expect((await readAccount(participant)).participant.status).toBe('withdrawn');
  });

  test('does not end a consent that was signed after it', async () => {
    const { participant, phone } = await withdrawWithRevokedToken();
    const body = { consentId: participant.consentId, requestedAt: server.clock.now().toISOString() };
    await server.request('POST', '/withdrawal', { ...(await addSession(server, participant)), body });
    server.clock.advance(MS_PER_HOUR);
    const otherPhone = await addSession(server, participant);
    await postConsent(server, otherPhone);

    await phone.signIn(await addSession(server, participant)).catch(() => {});

    expect(await getSessionState(server, otherPhone)).toBe('active');
  });
});

test('a withdrawal that keeps failing does not hold up another account’s', async () => {
  const [first, second] = [await enrollParticipant(server), await enrollParticipant(server)];
  const phone = await signInOnNewPhone(first);
  failRequests(phone, ({ body }) => body?.consentId === first.consentId);
  await phone.manager.withdraw('delete');
  await phone.signIn(second);

  await phone.manager.withdraw('delete');
  await sendWithdrawals(phone);

  expect((await readAccount(second)).participant.status).toBe('withdrawn');
});

test('a withdrawal is sent although the phone fails to remove its token', async () => {
  const participant = await enrollParticipant(server);
  const phone = await signInOnNewPhone(participant);
  phone.platform.secureStore.isLocked = true;

  await phone.manager.withdraw('delete').catch(() => {});
  await phone.manager.withdrawalSender.runExclusive(async () => {});

  expect(await getSessionState(server, participant)).toBe('participantWithdrawn');
});

test('a sign-out reaches the server although the phone fails to remove its token', async () => {
  const phone = await signInOnNewPhone(await enrollParticipant(server));
  phone.platform.secureStore.isLocked = true;

  await phone.manager.signOut().catch(() => {});

  expect(phone.platform.network.requests).toContain('POST /auth/logout');
});

test.each(['/sync', '/study-content'])('a GET %s that keeps failing does not hold up the upload', async (path) => {
  const participant = await enrollParticipant(server);
  const phone = await signInOnNewPhone(participant);
  failRequests(phone, (request) => request.method === 'GET' && request.path === path);
  phone.platform.device.appVersion = '0.2.0';

  saveRecord(phone.store, buildSurveyRecord('2027-03-10'));
  await phone.sync.run();

  expect(await listRecordTypes(participant)).toEqual(['surveyResponse']);
});

test('a withdrawal with more records than a proxy accepts in one request sends them all', async () => {
  const participant = await enrollParticipant(server);
  const phone = await signInOnNewPhone(participant);
  phone.platform.network.setConnected(false);
  for (const date of listDates(getTrailingRange('2027-03-10', 600))) saveRecord(phone.store, buildSurveyRecord(date));
  await withdrawOffline(phone, 'send');
  failRequests(phone, ({ body }) => body?.records?.length > 500);

  await sendWithdrawals(phone);

  const statement = 'select id from survey_responses where participant_id = $1';
  expect((await server.database.pool.query(statement, [participant.participantId])).rowCount).toBe(600);
});
