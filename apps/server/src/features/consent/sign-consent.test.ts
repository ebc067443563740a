import { MS_PER_DAY } from '@daymark/domain';
import { buildConsentRequest, ELIGIBLE_ANSWERS, joinStudy, postConsent } from '../../testing/build-consent';
import { createAccount, enrollParticipant } from '../../testing/enroll-participant';
import { publishAmendment } from '../../testing/publish-amendment';
import { startTestServer, TEST_START_TIME, type TestServer } from '../../testing/test-server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
// Otherwise a test that runs jobs would also render the PDFs of every earlier test.
afterEach(() =>
  server.database.pool.query('select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))'),
);

const SCRIBBLE = Array.from({ length: 2000 }, (_, index) => [(index % 2) * 300, index % 100]);

const readAccount = async (account) => (await server.request('GET', '/account', account)).body;
const setSubStudyOpen = (open) => server.database.updateTable('subStudies').set({ open }).execute();

describe('joining the main study', () => {
  test('creates the participant', async () => {
    const participant = await joinStudy(server);

    expect(await readAccount(participant)).toMatchObject({
      participant: { id: participant.participantId, status: 'consented', birthDate: ELIGIBLE_ANSWERS.birthDate },
      consents: [{ studyId: 'main', pdfUrl: null, emailStatus: 'queued', withdrawnAt: null }],
    });
  });

  test('stores the PDF and mails the same bytes', async () => {
    const participant = await joinStudy(server);

    await server.runJobs();

    const [consent] = (await readAccount(participant)).consents;
    const download = await server.request('GET', consent.pdfUrl, participant);
    expect(consent.emailedAt).toBe(TEST_START_TIME);
    expect(download.headers.get('content-type')).toBe('application/pdf');
    expect(server.inbox.listMessages(participant.email)[0].attachments[0].content.equals(download.body)).toBe(true);
  });

  test('keeps the content hash, the method and every quiz attempt', async () => {
    const request = await buildConsentRequest(server);
    const quizAttempts = [{ ...request.quizAttempts[0], optionId: 'wrong' }, ...request.quizAttempts];

    const { consent } = await joinStudy(server, { quizAttempts });

    const row = await server.database
      .selectFrom('consents')
      .selectAll()
      .where('id', '=', consent.id)
      .executeTakeFirst();
    expect(row).toMatchObject({ contentHash: request.contentHash, signatureMethod: 'typed', quizAttempts });
  });

  test('stores a drawn signature as a PNG', async () => {
    const participant = await joinStudy(server, { signature: { method: 'drawn', strokes: [SCRIBBLE.slice(0, 40)] } });

    const { body } = await server.request('GET', participant.consent.signatureUrl, participant);

    expect(body.toString('latin1', 1, 4)).toBe('PNG');
  });

  test('is audited', async () => {
    const { participantId } = await joinStudy(server);

    const entries = await server.database
      .selectFrom('auditEntries')
      .selectAll()
      .where('participantId', '=', participantId)
      .execute();

    expect(entries).toMatchObject([{ action: 'consent.sign', details: { studyId: 'main' } }]);
  });

  test('the same request three times in parallel gives one consent and one mail', async () => {
    const account = await createAccount(server);

    const responses = await Promise.all([1, 2, 3].map(() => postConsent(server, account, { id: 'repeated' })));
    await server.runJobs();

    expect(responses.map(({ body }) => body.id)).toEqual(['repeated', 'repeated', 'repeated']);
    expect((await readAccount(account)).consents).toHaveLength(1);
    expect(server.inbox.listMessages(account.email)).toHaveLength(1);
  });

  test('signing again on another phone returns the consent in force', async () => {
    const participant = await joinStudy(server);

    expect((await postConsent(server, participant)).body.id).toBe(participant.consent.id);
  });

  test('a file store failure leaves no participant, so that the phone can retry', async () => {
    const account = await createAccount(server);
    jest.spyOn(server.fileStore, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));

    expect((await postConsent(server, account)).status).toBe(500);
    expect((await readAccount(account)).participant).toBeNull();
    expect((await postConsent(server, account)).status).toBe(200);
  });

  test.each([
    ['a 17-year-old', { eligibility: { ...ELIGIBLE_ANSWERS, birthDate: '2009-03-11' } }, 'notEligible'],
    ['no eligibility answers', { eligibility: undefined }, 'consentRefused'],
    ['an unanswered quiz', { quizAttempts: [] }, 'consentRefused'],
    ['no strokes', { signature: { method: 'drawn', strokes: [] } }, 'consentRefused'],
    ['a single dot', { signature: { method: 'drawn', strokes: [[[5, 5]]] } }, 'consentRefused'],
    ['a scribble of 2,000 full-width lines', { signature: { method: 'drawn', strokes: [SCRIBBLE] } }, 'consentRefused'],
    ['a typed signature of spaces', { signature: { method: 'typed', text: '  ' } }, 'consentRefused'],
    ['a typed signature that cannot be printed', { signature: { method: 'typed', text: '王芳' } }, 'consentRefused'],
    ['a name without letters', { signedName: '...' }, 'consentRefused'],
    ['a name that cannot be printed', { signedName: '王芳' }, 'consentRefused'],
    ['a date that differs from signedAt', { signedDate: '2027-03-20' }, 'consentRefused'],
    [
      'a time two days ahead',
      { signedAt: new Date(Date.parse(TEST_START_TIME) + 2 * MS_PER_DAY).toISOString(), signedDate: '2027-03-12' },
      'consentRefused',
    ],
    ['a time a month behind', { signedAt: '2027-02-10T17:00:00.000Z', signedDate: '2027-02-10' }, 'consentRefused'],
    ['another content hash', { contentHash: 'a'.repeat(64) }, 'consentOutdated'],
    ['an unpublished version', { version: '99' }, 'consentOutdated'],
    ['a sub-study before the main study', { studyId: 'heat' }, 'consentRequired'],
  ])('with %s is refused and creates no participant', async (_description, overrides, expectedCode) => {
    const account = await createAccount(server);

    const { body } = await postConsent(server, account, overrides);

    expect(body.error.code).toBe(expectedCode);
    expect((await readAccount(account)).participant).toBeNull();
  });

  test('is accepted when the phone has held the form for a month', async () => {
    const account = await createAccount(server);
    const createdAt = new Date('2027-02-10T17:05:00.000Z');
    await server.database.updateTable('accounts').set({ createdAt }).where('id', '=', account.accountId).execute();

    const { status } = await postConsent(server, account, {
      signedAt: '2027-02-10T17:00:00.000Z',
      signedDate: '2027-02-10',
    });

    expect(status).toBe(200);
  });

  test('is refused if the last answer to a question is wrong', async () => {
    const { quizAttempts } = await buildConsentRequest(server);
    const overrides = { quizAttempts: [...quizAttempts, { ...quizAttempts[0], optionId: 'wrong' }] };

    expect((await postConsent(server, await createAccount(server), overrides)).body.error.code).toBe('consentRefused');
  });

  test('a refusal names every failed criterion', async () => {
    const eligibility = { ...ELIGIBLE_ANSWERS, usResident: false, ownsPhone: false };

    const { body } = await postConsent(server, await createAccount(server), { eligibility });

    expect(body.error.message).toBe('To join, you need to live in the United States and have your own phone.');
  });
});

describe('a sub-study', () => {
  afterEach(() => setSubStudyOpen(true));

  test('has its own consent and its own mail', async () => {
    const participant = await enrollParticipant(server);

    await postConsent(server, participant, { studyId: 'heat', eligibility: undefined });
    await server.runJobs();

    expect((await readAccount(participant)).consents).toMatchObject([
      { studyId: 'main' },
      { studyId: 'heat', emailStatus: 'sent' },
    ]);
  });

  test('that is closed takes no new member', async () => {
    await setSubStudyOpen(false);

    const { body } = await postConsent(server, await enrollParticipant(server), { studyId: 'heat' });

    expect(body.error.code).toBe('studyClosed');
  });

  test("that is closed still takes a member's amendment", async () => {
    const participant = await enrollParticipant(server);
    await postConsent(server, participant, { studyId: 'heat' });
    await publishAmendment(server, { studyId: 'heat', requiresReconsent: true });
    await setSubStudyOpen(false);

    expect((await postConsent(server, participant, { studyId: 'heat' })).status).toBe(200);
  });
});

describe('an amendment', () => {
  test('that requires re-consent is listed until it is signed', async () => {
    const participant = await enrollParticipant(server);
    await publishAmendment(server, { studyId: 'main', requiresReconsent: true });
    expect((await readAccount(participant)).reconsentStudyIds).toEqual(['main']);

    await postConsent(server, participant, { eligibility: undefined });

    expect(await readAccount(participant)).toMatchObject({ reconsentStudyIds: [], consents: [{}, {}] });
  });

  test('that is minor asks for nothing', async () => {
    const participant = await enrollParticipant(server);
    await publishAmendment(server, { studyId: 'main', requiresReconsent: false });

    expect((await readAccount(participant)).reconsentStudyIds).toEqual([]);
  });

  test('that is minor does not hide an unsigned one before it', async () => {
    const participant = await enrollParticipant(server);
    await publishAmendment(server, { studyId: 'main', requiresReconsent: true });
    await publishAmendment(server, { studyId: 'main', requiresReconsent: false });

    expect((await readAccount(participant)).reconsentStudyIds).toEqual(['main']);
  });

  test.each([
    [true, 409],
    [false, 200],
  ])('with requiresReconsent %s gives a held earlier version status %i', async (requiresReconsent, expectedStatus) => {
    const heldRequest = await buildConsentRequest(server);
    await publishAmendment(server, { studyId: 'main', requiresReconsent });

    expect((await postConsent(server, await createAccount(server), heldRequest)).status).toBe(expectedStatus);
  });
});
