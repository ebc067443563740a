import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { consentDocumentSchema, studyContentSchema } from '@daymark/contracts';
import { MS_PER_DAY } from '@daymark/domain';
import { readStudyContentFile, writeContentDirectory } from '../../testing/content-directory';
import { createAccount, enrollParticipant } from '../../testing/enroll-participant';
import { runAdminCommand } from '../../testing/test-admin';
import { buildSurveyRecord, uploadTestRecords } from '../../testing/test-records';
import { startTestServer, type TestServer } from '../../testing/test-server';

const IRB_APPROVAL = { boardName: 'Test board', protocolNumber: 'T-1', approvedOn: '2027-01-04' };

let server: TestServer;
let parentDirectory;
let consent;
let survey;

beforeAll(async () => {
  server = await startTestServer();
  parentDirectory = await mkdtemp(join(tmpdir(), 'daymark-content-'));
  consent = await readStudyContentFile('consents/main/1.json');
  survey = await readStudyContentFile('surveys/daily/1.json');
});
afterAll(() => Promise.all([server.stop(), rm(parentDirectory, { recursive: true })]));

async function publishFiles(files, ...options) {
  const directory = await writeContentDirectory(parentDirectory, files);
  return runAdminCommand(server, ['content', 'publish', directory, '--json', ...options]);
}

function buildSubStudyFiles(id, { version = '1', irbApproval = IRB_APPROVAL, open = true } = {}) {
  return {
    [`consents/${id}/${version}.json`]: { ...consent, studyId: id, version, irbApproval },
    [`sub-studies/${id}.json`]: { id, title: id, description: 'A sub-study', open },
  };
}

const getStudyContent = async () => studyContentSchema.parse((await server.request('GET', '/study-content')).body);
const findSubStudy = async (id) => (await getStudyContent()).subStudies.find((subStudy) => subStudy.id === id);

describe('content publish', () => {
  test('lists what it added', async () => {
    expect(JSON.parse((await publishFiles(buildSubStudyFiles('sleep'))).stdout).changes).toEqual([
      { kind: 'consent', name: 'sleep/1', action: 'add' },
      { kind: 'sub-study', name: 'sleep', action: 'add' },
    ]);
  });

  test('changes nothing when it is repeated', async () => {
    const files = { ...buildSubStudyFiles('diet'), 'surveys/daily/1.json': survey };
    await publishFiles(files);
    const { revision } = await getStudyContent();
    expect(JSON.parse((await publishFiles(files)).stdout)).toEqual({ changes: [] });
    expect((await getStudyContent()).revision).toBe(revision);
  });

  test('changes the revision when a sub-study closes', async () => {
    await publishFiles(buildSubStudyFiles('work'));
    const { revision } = await getStudyContent();
    await publishFiles(buildSubStudyFiles('work', { open: false }));
    expect(await findSubStudy('work')).toMatchObject({ open: false });
    expect((await getStudyContent()).revision).not.toBe(revision);
  });

  test('--dry-run lists the changes and publishes nothing', async () => {
    const { stdout } = await publishFiles(buildSubStudyFiles('mood'), '--dry-run');
    expect(JSON.parse(stdout).changes).toHaveLength(2);
    expect(await findSubStudy('mood')).toBeUndefined();
  });

  test('publishes nothing when a later file is invalid', async () => {
    await publishFiles({ ...buildSubStudyFiles('pain'), 'announcements/news.json': { id: 'news' } });
    expect(await findSubStudy('pain')).toBeUndefined();
  });

  test("is audited with the operator's name", async () => {
    await publishFiles(buildSubStudyFiles('vision'), '--operator', 'Data manager');
    const entry = server.database.selectFrom('auditEntries').select('action').where('actor', '=', 'Data manager');
    expect(await entry.execute()).toEqual([{ action: 'content.publish' }]);
  });

  test.each([
    [[], 1],
    [['--allow-unapproved'], 0],
  ])('with the options %j, a consent without IRB approval gives exit code %d', async (options, exitCode) => {
    expect(await publishFiles(buildSubStudyFiles('cold', { irbApproval: null }), ...options)).toMatchObject({
      exitCode,
    });
  });

  test('orders versions by number, not by text', async () => {
    await publishFiles({
      ...buildSubStudyFiles('gait', { version: '10' }),
      ...buildSubStudyFiles('gait', { version: '9' }),
    });
    expect(await findSubStudy('gait')).toMatchObject({ consentVersion: '10' });
    expect((await server.request('GET', '/consent-documents/gait')).body.version).toBe('10');
  });

  const buildSurvey = (fields) => ({ 'surveys/daily/7.json': { ...survey, version: 7, ...fields } });
  const buildConsent = (fields) => ({ 'consents/main/7.json': { ...consent, version: '7', ...fields } });

  test.each([
    ['surveys/daily/1.json: title: differs', () => ({ 'surveys/daily/1.json': { ...survey, title: 'New' } })],
    ['consents/main/1.json: agreement: differs', () => ({ 'consents/main/1.json': { ...consent, agreement: 'New' } })],
    [
      'consents/main/0.json: version: must be greater',
      () => ({ 'consents/main/0.json': { ...consent, version: '0' } }),
    ],
    ['7.json: items[0].text: ', () => buildSurvey({ items: [{ ...survey.items[0], text: '' }] })],
    ['7.json: items[0].hnit: is not a known field', () => buildSurvey({ items: [{ ...survey.items[0], hnit: 'a' }] })],
    ['7.json: items[1].id: must be unique', () => buildSurvey({ items: [survey.items[0], survey.items[0]] })],
    ['7.json: title: must not contain NUL', () => buildSurvey({ title: 'a\0b' })],
    ['7.json: id or version: does not match', () => buildSurvey({ version: 8 })],
    ['7.json: quiz[0].sectionId: ', () => buildConsent({ quiz: [{ ...consent.quiz[0], sectionId: 'missing' }] })],
    [
      '7.json: quiz[0].correctOptionId: ',
      () => buildConsent({ quiz: [{ ...consent.quiz[0], correctOptionId: 'missing' }] }),
    ],
    ['7.json: changeSummary: is required', () => buildConsent({ requiresReconsent: true })],
    [
      '1.json: studyId: must name a study',
      () => ({ 'surveys/other/1.json': { ...survey, id: 'other', studyId: 'other' } }),
    ],
    [
      'a.json: id: has no consent',
      () => ({ 'sub-studies/a.json': { id: 'a', title: 'A', description: 'A', open: true } }),
    ],
    ['study.json: invalid JSON', () => ({ 'study.json': '{' })],
    ['survey/daily/1.json: is not in a content location', () => ({ 'survey/daily/1.json': survey })],
    ['has no content', () => ({})],
  ])('refuses with "%s"', async (message, buildFiles) => {
    expect(await publishFiles(buildFiles())).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringContaining(message),
    });
  });
});

describe('a new survey version', () => {
  beforeAll(() => publishFiles({ 'surveys/daily/2.json': { ...survey, version: 2 } }));

  test('is served beside the earlier one', async () => {
    const definitions = (await getStudyContent()).surveyDefinitions.filter(({ id }) => id === 'daily');
    expect(definitions.map(({ version }) => version)).toEqual([1, 2]);
  });

  test('conflicts with a response to the earlier version on the same date', async () => {
    const records = [buildSurveyRecord(), buildSurveyRecord({ definitionVersion: 2 })];
    const results = await uploadTestRecords(server, await enrollParticipant(server), records);
    expect(results.map(({ status }) => status)).toEqual(['accepted', 'conflict']);
  });
});

test('a record under the signed version is accepted after an amendment', async () => {
  const participant = await enrollParticipant(server);
  const amendment = { ...consent, version: '2', requiresReconsent: true, changeSummary: 'A new task.' };
  expect(await publishFiles({ 'consents/main/2.json': amendment }, '--allow-unapproved')).toMatchObject({
    exitCode: 0,
  });
  expect(await uploadTestRecords(server, participant, [buildSurveyRecord()])).toMatchObject([{ status: 'accepted' }]);
});

test('GET /consent-documents/{studyId} needs no session and includes the content hash', async () => {
  const { body } = await server.request('GET', '/consent-documents/heat');
  expect(consentDocumentSchema.parse(body).contentHash).toMatch(/^[\da-f]{64}$/);
});

test('GET /consent-documents/{studyId}?version= gives an earlier version', async () => {
  await publishFiles({ ...buildSubStudyFiles('rest'), ...buildSubStudyFiles('rest', { version: '2' }) });
  expect((await server.request('GET', '/consent-documents/rest?version=1')).body.version).toBe('1');
});

test.each(['unknown', 'heat?version=9'])('GET /consent-documents/%s gives 404', async (resource) => {
  expect(await server.request('GET', `/consent-documents/${resource}`)).toMatchObject({ status: 404 });
});

test('GET /announcements lists a scheduled announcement first, once its time has come', async () => {
  const { sessionToken } = await createAccount(server);
  const listIds = async () =>
    (await server.request('GET', '/announcements', { sessionToken })).body.announcements.map(({ id }) => id);
  const publishedAt = new Date(server.clock.now().getTime() + MS_PER_DAY).toISOString();
  await publishFiles({ 'announcements/later.json': { id: 'later', title: 'Later', body: 'News', publishedAt } });
  expect(await listIds()).toEqual(['welcome']);
  server.clock.advance(MS_PER_DAY);
  expect(await listIds()).toEqual(['later', 'welcome']);
});

test('GET /privacy shows the published policy and contacts as text', async () => {
  const contacts = [{ role: 'Questions', name: 'A & B', email: 'study@example.org', phone: null }];
  await publishFiles({ 'study.json': { contacts, privacyPolicy: [{ title: 'Data', paragraphs: ['<b>Coded</b>'] }] } });
  const page = String((await server.request('GET', '/privacy')).body);
  expect(page).toContain('&lt;b&gt;Coded&lt;/b&gt;');
  expect(page).toContain('A &amp; B');
});
