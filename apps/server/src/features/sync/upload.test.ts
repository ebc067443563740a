import { postConsent } from '../../testing/build-consent';
import { createAccount, enrollParticipant, insertConsent } from '../../testing/enroll-participant';
import { buildRecord, buildSurveyRecord, downloadTestRecords, uploadTestRecords } from '../../testing/test-records';
import { startTestServer, type TestServer } from '../../testing/test-server';
import { eraseFreeText } from '.';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function getStatuses(participant, records) {
  return (await uploadTestRecords(server, participant, records)).map(({ status, error }) => error?.code ?? status);
}

function listSurveyRows({ participantId }) {
  return server.database
    .selectFrom('surveyResponses')
    .selectAll()
    .where('participantId', '=', participantId)
    .orderBy('sequence')
    .execute();
}

function endConsents({ participantId }, studyId, withdrawnAt) {
  return server.database
    .updateTable('consents')
    .set({ withdrawnAt: new Date(withdrawnAt) })
    .where('participantId', '=', participantId)
    .where('studyId', '=', studyId)
    .execute();
}

const buildHeatSurvey = (overrides = {}) =>
  buildSurveyRecord({ surveyId: 'heat', answers: { heatEffect: 3 } }, overrides);
const buildProfileField = (field, value) => buildRecord('profileField', { field, value });
const buildFeedback = (payload) =>
  buildRecord('feedback', {
    date: '2027-03-10',
    definitionVersion: 1,
    answers: {},
    volunteer: false,
    note: null,
    ...payload,
  });

describe('survey responses', () => {
  test('stores 0 and a skipped answer as different values', async () => {
    const participant = await enrollParticipant(server);
    await uploadTestRecords(server, participant, [buildSurveyRecord({ answers: { pain: 0, mood: null } })]);
    expect(await listSurveyRows(participant)).toMatchObject([
      { date: '2027-03-10', answers: { pain: 0, mood: null }, consentVersion: '1', receivedAt: server.clock.now() },
    ]);
  });

  test.each([
    ['a slider value above 10', { answers: { fatigue: 11 } }, 'answers.fatigue'],
    ['an unknown item', { answers: { appetite: 1 } }, 'answers.appetite'],
    ['an exclusive option with another', { answers: { factors: ['none', 'heat'] } }, 'answers.factors'],
    ['an unpublished version', { definitionVersion: 2 }, 'definitionVersion'],
    ['an impossible date', { date: '2027-02-30' }, 'date'],
  ])('rejects %s and names the field', async (_name, payload, field) => {
    const [result] = await uploadTestRecords(server, await enrollParticipant(server), [buildSurveyRecord(payload)]);
    expect(result).toMatchObject({
      status: 'rejected',
      error: { code: 'invalidRecord', message: expect.stringContaining(field) },
    });
  });

  test('keeps a second response for one date as a conflict, and downloads only the first', async () => {
    const participant = await enrollParticipant(server);
    const [first, second] = [buildSurveyRecord(), buildSurveyRecord({ answers: { fatigue: 9 } })];
    expect(await getStatuses(participant, [first, second])).toEqual(['accepted', 'conflict']);
    expect(await listSurveyRows(participant)).toMatchObject([{ isConflict: false }, { isConflict: true }]);
    expect(await downloadTestRecords(server, participant)).toEqual([first]);
  });

  test('accepts exactly one of several simultaneous responses for one date', async () => {
    const participant = await enrollParticipant(server);
    const statuses = await Promise.all([1, 2, 3, 4].map(() => getStatuses(participant, [buildSurveyRecord()])));
    expect(statuses.flat().sort()).toEqual(['accepted', 'conflict', 'conflict', 'conflict']);
  });

  test('reports a retried conflict as a conflict', async () => {
    const participant = await enrollParticipant(server);
    const records = [buildSurveyRecord(), buildSurveyRecord()];
    await uploadTestRecords(server, participant, records);
    expect(await getStatuses(participant, records)).toEqual(['duplicate', 'conflict']);
  });
});

describe('record ids', () => {
  test('stores one row when a record is sent several times at once', async () => {
    const participant = await enrollParticipant(server);
    const record = buildSurveyRecord();
    const statuses = await Promise.all([1, 2, 3].map(() => getStatuses(participant, [record])));
    expect(statuses.flat().sort()).toEqual(['accepted', 'duplicate', 'duplicate']);
    expect(await listSurveyRows(participant)).toHaveLength(1);
  });

  test('treats an id repeated in one batch as a duplicate', async () => {
    const record = buildSurveyRecord();
    expect(await getStatuses(await enrollParticipant(server), [record, record])).toEqual(['accepted', 'duplicate']);
  });

  test('treats an id stored under another type as a duplicate', async () => {
    const participant = await enrollParticipant(server);
    const record = buildProfileField('sex', 'male');
    await uploadTestRecords(server, participant, [record]);
    expect(await getStatuses(participant, [buildSurveyRecord({}, { id: record.id })])).toEqual(['duplicate']);
  });

  test('lets two participants use the same id', async () => {
    const record = buildSurveyRecord();
    await uploadTestRecords(server, await enrollParticipant(server), [record]);
    expect(await getStatuses(await enrollParticipant(server), [record])).toEqual(['accepted']);
  });

  test('returns one result per record, in order, when some are malformed', async () => {
    const records = [null, buildRecord('unknownType', {}, { id: 'a' }), buildSurveyRecord({}, { id: 'b' })];
    expect(await uploadTestRecords(server, await enrollParticipant(server), records)).toMatchObject([
      { id: null, status: 'rejected' },
      { id: 'a', status: 'rejected' },
      { id: 'b', status: 'accepted' },
    ]);
  });
});

describe('consent', () => {
  test('refuses the whole request from an account that has not consented', async () => {
    const { sessionToken } = await createAccount(server);
    const response = await server.request('POST', '/sync', { sessionToken, body: { records: [buildSurveyRecord()] } });
    expect(response).toMatchObject({ status: 409, body: { error: { code: 'consentRequired' } } });
  });

  test('refuses the whole request from a withdrawn participant who has signed in again', async () => {
    const { participantId, sessionToken } = await enrollParticipant(server);
    await server.database
      .updateTable('participants')
      .set({ status: 'withdrawn' })
      .where('id', '=', participantId)
      .execute();
    const response = await server.request('POST', '/sync', { sessionToken, body: { records: [buildSurveyRecord()] } });
    expect(response).toMatchObject({ status: 409, body: { error: { code: 'consentRequired' } } });
  });

  test('rejects a record under a version that the participant did not sign', async () => {
    const record = buildSurveyRecord({}, { consentVersion: '2' });
    expect(await getStatuses(await enrollParticipant(server), [record])).toEqual(['outsideConsent']);
  });

  test.each(['1970-01-01T00:00:00.000Z', '2099-01-01T00:00:00.000Z'])(
    'accepts a record from a phone whose clock reads %s',
    async (recordedAt) => {
      const record = buildSurveyRecord({ date: recordedAt.slice(0, 10), submittedAt: recordedAt }, { recordedAt });
      expect(await getStatuses(await enrollParticipant(server), [record])).toEqual(['accepted']);
    },
  );

  test("rejects a sub-study's survey from a non-member", async () => {
    expect(await getStatuses(await enrollParticipant(server), [buildHeatSurvey()])).toEqual(['outsideConsent']);
  });

  test.each([
    ['before leaving', '2027-01-31T00:00:00.000Z', 'accepted'],
    ['between leaving and rejoining', '2027-02-15T00:00:00.000Z', 'outsideConsent'],
    ['after rejoining', '2027-03-02T00:00:00.000Z', 'accepted'],
  ])('a sub-study survey recorded %s (%s) is %s', async (_name, recordedAt, expectedStatus) => {
    const participant = await enrollParticipant(server);
    await insertConsent(server, participant.participantId, { studyId: 'heat' });
    await endConsents(participant, 'heat', '2027-02-01T00:00:00Z');
    await insertConsent(server, participant.participantId, { studyId: 'heat', signedAt: '2027-03-01T00:00:00Z' });
    expect(await getStatuses(participant, [buildHeatSurvey({ recordedAt })])).toEqual([expectedStatus]);
  });

  test('a record is accepted after rejoining with a clock that was ahead', async () => {
    const participant = await enrollParticipant(server);
    await insertConsent(server, participant.participantId, { studyId: 'heat' });
    await endConsents(participant, 'heat', '2027-02-01T00:00:00Z');
    await postConsent(server, participant, { studyId: 'heat', signedAt: '2027-03-10T23:00:00.000Z' });
    const record = buildHeatSurvey({ recordedAt: '2027-03-10T17:01:00.000Z' });
    expect(await getStatuses(participant, [record])).toEqual(['accepted']);
  });

  test('a stored record stays a duplicate after its consent has ended', async () => {
    const participant = await enrollParticipant(server);
    const record = buildHeatSurvey();
    await insertConsent(server, participant.participantId, { studyId: 'heat' });
    await uploadTestRecords(server, participant, [record]);
    await endConsents(participant, 'heat', '2027-02-01T00:00:00Z');
    expect(await getStatuses(participant, [record])).toEqual(['duplicate']);
  });
});

describe('profile and sharing', () => {
  const getProfile = ({ participantId }) =>
    server.database
      .selectFrom('participantProfiles')
      .selectAll()
      .where('participantId', '=', participantId)
      .executeTakeFirst();

  test.each([
    ['hasMs', 'yes', 'active'],
    ['timezone', 'America/Chicago', 'consented'],
  ])('after an upload of %s (%s) the participant is %s', async (field, value, status) => {
    const participant = await enrollParticipant(server);
    await uploadTestRecords(server, participant, [buildProfileField(field, value)]);
    const row = server.database.selectFrom('participants').select('status').where('id', '=', participant.participantId);
    expect(await row.executeTakeFirst()).toEqual({ status });
  });

  test('a retried old edit does not undo a newer one', async () => {
    const participant = await enrollParticipant(server);
    const oldEdit = buildProfileField('diagnosisYear', 2019);
    await uploadTestRecords(server, participant, [oldEdit, buildProfileField('diagnosisYear', null)]);
    await uploadTestRecords(server, participant, [oldEdit]);
    expect(await getProfile(participant)).toMatchObject({ diagnosisYear: null });
  });

  test('audits changes without profile values', async () => {
    const participant = await enrollParticipant(server);
    const preference = buildRecord('sharingPreference', { key: 'steps', isEnabled: false, date: '2027-03-10' });
    await uploadTestRecords(server, participant, [buildProfileField('hasMs', 'yes'), preference]);
    const entries = server.database.selectFrom('auditEntries').select(['action', 'details']).orderBy('id');
    expect(await entries.where('participantId', '=', participant.participantId).execute()).toEqual([
      { action: 'profile.change', details: { fields: ['hasMs'] } },
      { action: 'sharing.change', details: { key: 'steps', isEnabled: false } },
    ]);
  });
});

describe('feedback', () => {
  test('rejects answers that have no definition version', async () => {
    const record = buildFeedback({ definitionVersion: null, answers: { comment: 'Hello' } });
    expect(await getStatuses(await enrollParticipant(server), [record])).toEqual(['invalidRecord']);
  });

  test('eraseFreeText removes notes and text answers, and keeps the other answers', async () => {
    const participant = await enrollParticipant(server);
    const answers = { easeOfUse: 8, comment: 'I am Ana' };
    await uploadTestRecords(server, participant, [
      buildFeedback({ answers }),
      buildSurveyRecord({ surveyId: 'feedback', answers }),
      buildFeedback({ definitionVersion: null, volunteer: true, note: 'Call me' }),
    ]);
    await eraseFreeText(server.database, participant.participantId);
    expect((await downloadTestRecords(server, participant)).map(({ payload }) => payload)).toMatchObject([
      { answers: { easeOfUse: 8, comment: null } },
      { answers: { easeOfUse: 8, comment: null } },
      { volunteer: true, note: null },
    ]);
  });
});
