import { MS_PER_DAY, MS_PER_HOUR } from '@daymark/domain';
import { joinStudy, postConsent } from '../../testing/build-consent';
import { enrollParticipant, insertConsent } from '../../testing/enroll-participant';
import { addSession, getSessionState } from '../../testing/test-auth';
import { buildRecord, buildSurveyRecord, downloadTestRecords, uploadTestRecords } from '../../testing/test-records';
import { startTestServer, type TestServer } from '../../testing/test-server';
import { waitForBlockedQueries } from '../../testing/wait-until';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const getTimestamp = (offsetMs = 0) => new Date(server.clock.now().getTime() + offsetMs).toISOString();
const readAccount = async (account) =>
  (await server.request('GET', '/account', await addSession(server, account))).body;
const listRecordIds = async (account) =>
  (await downloadTestRecords(server, await addSession(server, account))).map(({ id }) => id);

function postWithdrawal({ sessionToken, consentId }, overrides = {}) {
  const body = { consentId, requestedAt: getTimestamp(), ...overrides };
  return server.request('POST', '/withdrawal', { sessionToken, body });
}

async function withdrawAndSignIn(participant) {
  await postWithdrawal(participant);
  server.clock.advance(MS_PER_HOUR);
  return addSession(server, participant);
}

describe('withdrawal', () => {
  test('ends every consent', async () => {
    const participant = await enrollParticipant(server);
    await insertConsent(server, participant.participantId, { studyId: 'heat' });

    const { body } = await postWithdrawal(participant);

    const withdrawnAt = getTimestamp();
    expect(body).toEqual({ withdrawnAt });
    expect(await readAccount(participant)).toMatchObject({
      participant: { status: 'withdrawn' },
      consents: [{ withdrawnAt }, { withdrawnAt }],
    });
  });

  test('gives every phone participantWithdrawn', async () => {
    const participant = await enrollParticipant(server);
    const otherPhone = await addSession(server, participant);

    await postWithdrawal(participant);

    expect((await postWithdrawal(participant)).body.error.code).toBe('participantWithdrawn');
    expect(await getSessionState(server, otherPhone)).toBe('participantWithdrawn');
  });

  test('is confirmed by one mail', async () => {
    const participant = await enrollParticipant(server);

    await Promise.all([postWithdrawal(participant), postWithdrawal(participant)]);
    await server.runJobs();

    expect(server.inbox.listMessages(participant.email)).toMatchObject([
      { subject: 'You have left the Daymark study' },
    ]);
  });

  test('accepts an expired token, and dates from the request', async () => {
    const participant = await enrollParticipant(server);
    const requestedAt = getTimestamp();
    server.clock.advance(200 * MS_PER_DAY);

    expect((await postWithdrawal(participant, { requestedAt })).body).toEqual({ withdrawnAt: requestedAt });
  });

  test('does not accept a token that was signed out', async () => {
    const participant = await enrollParticipant(server);
    await server.request('POST', '/auth/logout', participant);

    expect((await postWithdrawal(participant)).body.error.code).toBe('sessionInvalid');
  });

  test("is never dated in the server's future", async () => {
    const { body } = await postWithdrawal(await enrollParticipant(server), { requestedAt: getTimestamp(MS_PER_DAY) });

    expect(body.withdrawnAt).toBe(getTimestamp());
  });

  test('stores the records that it carries, except those recorded after the request', async () => {
    const participant = await enrollParticipant(server);
    const earlierRecord = buildSurveyRecord();
    const laterRecord = buildSurveyRecord({ date: '2027-03-09' }, { recordedAt: getTimestamp(1) });

    await postWithdrawal(participant, { records: [earlierRecord, laterRecord, 'not a record'] });

    expect(await listRecordIds(participant)).toEqual([earlierRecord.id]);
  });

  test("with another participant's consent id gets 404", async () => {
    const { consentId } = await enrollParticipant(server);

    expect((await postWithdrawal(await enrollParticipant(server), { consentId })).status).toBe(404);
  });
});

describe('an upload that races a withdrawal', () => {
  /** Holds the participant's row lock until both requests, already authenticated, wait for it in the given order. */
  async function runRace(order) {
    const participant = await enrollParticipant(server);
    const records = [buildSurveyRecord(), buildRecord('profileField', { field: 'hasMs', value: 'yes' })];
    const senders = {
      upload: () => server.request('POST', '/sync', { ...participant, body: { records } }),
      withdrawal: () => postWithdrawal(participant),
    };
    const responses = {};
    await server.database.transaction().execute(async (transaction) => {
      await transaction
        .selectFrom('participants')
        .select('id')
        .where('id', '=', participant.participantId)
        .forUpdate()
        .execute();
      for (const [index, name] of order.entries()) {
        responses[name] = senders[name]();
        await waitForBlockedQueries(server.database, index + 1);
      }
    });
    const [upload] = await Promise.all([responses.upload, responses.withdrawal]);
    return {
      uploadStatus: upload.status,
      storedRecordCount: (await listRecordIds(participant)).length,
      participantStatus: (await readAccount(participant)).participant.status,
    };
  }

  test('is stored whole if it takes the lock first', async () => {
    expect(await runRace(['upload', 'withdrawal'])).toEqual({
      uploadStatus: 200,
      storedRecordCount: 2,
      participantStatus: 'withdrawn',
    });
  });

  test('is refused whole if it takes the lock second', async () => {
    expect(await runRace(['withdrawal', 'upload'])).toEqual({
      uploadStatus: 409,
      storedRecordCount: 0,
      participantStatus: 'withdrawn',
    });
  });
});

describe('rejoining', () => {
  test('reuses the participant, with a new consent and a working account', async () => {
    const participant = await withdrawAndSignIn(await enrollParticipant(server));

    const { body: consent } = await postConsent(server, participant);

    expect(consent).toMatchObject({ participantId: participant.participantId, withdrawnAt: null });
    const record = buildSurveyRecord({}, { recordedAt: getTimestamp() });
    expect(await uploadTestRecords(server, participant, [record])).toMatchObject([{ status: 'accepted' }]);
  });

  test('makes a participant with a profile active again', async () => {
    const firstEnrollment = await enrollParticipant(server);
    await uploadTestRecords(server, firstEnrollment, [buildRecord('profileField', { field: 'hasMs', value: 'yes' })]);

    await postConsent(server, await withdrawAndSignIn(firstEnrollment));

    expect((await readAccount(firstEnrollment)).participant.status).toBe('active');
  });

  test('is not ended by a late retry of the earlier withdrawal', async () => {
    const participant = await withdrawAndSignIn(await enrollParticipant(server));
    await postConsent(server, participant);

    expect((await postWithdrawal(participant)).status).toBe(200);

    expect((await readAccount(participant)).consents[1].withdrawnAt).toBeNull();
    expect(await getSessionState(server, participant)).toBe('active');
  });

  test('does not happen through a repeat of the earlier consent', async () => {
    const { consent, ...account } = await joinStudy(server);
    const participant = await withdrawAndSignIn({ ...account, consentId: consent.id });

    await postConsent(server, participant, { id: consent.id });

    expect((await readAccount(participant)).participant.status).toBe('withdrawn');
  });

  test('is refused with a form signed before the withdrawal', async () => {
    const signedAt = getTimestamp(-1);
    const participant = await withdrawAndSignIn(await enrollParticipant(server));

    expect((await postConsent(server, participant, { signedAt })).body.error.code).toBe('consentRefused');
  });
});

describe('leaving a sub-study', () => {
  const leave = (participant, consentId) => server.request('POST', `/consents/${consentId}/leave`, participant);

  test('ends only that consent', async () => {
    const participant = await enrollParticipant(server);
    const { consentId } = await insertConsent(server, participant.participantId, { studyId: 'heat' });

    await leave(participant, consentId);

    expect((await readAccount(participant)).consents).toMatchObject([
      { withdrawnAt: null },
      { withdrawnAt: getTimestamp() },
    ]);
  });

  test('a late retry does not end a later membership', async () => {
    const participant = await enrollParticipant(server);
    const { consentId } = await insertConsent(server, participant.participantId, { studyId: 'heat' });
    await leave(participant, consentId);
    await postConsent(server, participant, { studyId: 'heat' });

    await leave(participant, consentId);

    expect((await readAccount(participant)).consents[2].withdrawnAt).toBeNull();
  });

  test('cannot end the main consent', async () => {
    const participant = await enrollParticipant(server);

    expect((await leave(participant, participant.consentId)).status).toBe(404);
  });
});
