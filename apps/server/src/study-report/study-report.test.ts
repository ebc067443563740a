import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildTaskResult } from '@daymark/contracts/src/testing/build-task-result';
import { withdrawParticipant } from '../features/account/withdraw-participant';
import { insertConsent } from '../testing/enroll-participant';
import { runAdminJson } from '../testing/test-admin';
import { enrollSubject } from '../testing/test-export';
import { buildRecord, buildSurveyRecord } from '../testing/test-records';
import { startTestServer, type TestServer } from '../testing/test-server';
import { readStudyStatistics } from './study-statistics';

const TODAY = '2027-03-10';
/** Two study weeks are over on TODAY. */
const JOINED = { signedAt: '2027-02-22T12:00:00Z' };

let server: TestServer;
let directory: string;
beforeAll(async () => {
  server = await startTestServer();
  directory = await mkdtemp(join(tmpdir(), 'daymark-report-'));
});
afterAll(() => Promise.all([server.stop(), rm(directory, { recursive: true })]));
beforeEach(() => server.database.deleteFrom('participants').execute());

const readStatistics = () => readStudyStatistics(server.database, TODAY);
const buildSurveys = (...dates) => dates.map((date) => buildSurveyRecord({ date }));
const buildTaskRecord = (overrides) => buildRecord('taskResult', buildTaskResult({ date: '2027-02-23', ...overrides }));
const withdrawOn = ({ participantId }, date) =>
  withdrawParticipant(server.database, { participantId, actor: 'test', now: new Date(date) });

async function writeReport(...options) {
  const { file } = await runAdminJson(server, ['study', 'report', join(directory, 'report.html'), ...options]);
  return readFile(file, 'utf8');
}

test('enrollment is counted by cohort and calendar week', async () => {
  const records = [buildRecord('profileField', { field: 'hasMs', value: 'no' })];
  await enrollSubject(server, records, { signedAt: '2027-02-25T12:00:00Z' });
  const { enrollment } = await readStatistics();
  expect(enrollment).toEqual([{ cohort: 'comparison', weekStart: '2027-02-22', participantCount: 1 }]);
});

test('survey adherence counts each date once, in weeks that are over', async () => {
  await enrollSubject(server, buildSurveys('2027-02-22', '2027-02-22', '2027-02-28', '2027-03-09'), JOINED);
  expect((await readStatistics()).adherence).toMatchObject([
    { week: 1, surveyShare: 2 / 7 },
    { week: 2, surveyShare: 0 },
  ]);
});

test('task adherence counts each task with a valid result once', async () => {
  const records = [{}, {}, { taskType: 'peg', valid: false, invalidReason: 'aborted' }].map(buildTaskRecord);
  await enrollSubject(server, records, JOINED);
  expect((await readStatistics()).adherence[0].taskShare).toBe(1 / 5);
});

test('adherence leaves out the week of a withdrawal', async () => {
  await withdrawOn(await enrollSubject(server, [], JOINED), '2027-03-03');
  expect((await readStatistics()).adherence).toMatchObject([{ week: 1 }]);
});

test.each([
  ['2027-02-24', 1],
  ['2027-02-25', 0],
])('with a last entry on %s, endedCount is %d', async (date, endedCount) => {
  await enrollSubject(server, buildSurveys(date), JOINED);
  expect((await readStatistics()).followUp).toMatchObject([{ endedCount }]);
});

test('a withdrawal is counted in its study week', async () => {
  await withdrawOn(await enrollSubject(server, [], JOINED), '2027-03-03');
  expect((await readStatistics()).membership).toEqual([{ studyId: 'main', week: 2, participantCount: 1 }]);
});

test('someone who joined again is not counted as withdrawn', async () => {
  const subject = await enrollSubject(server, [], JOINED);
  await withdrawOn(subject, '2027-03-03');
  await insertConsent(server, subject.participantId, { signedAt: '2027-03-05T12:00:00Z' });
  expect((await readStatistics()).membership).toMatchObject([{ week: null }]);
});

test('a declined task is not an invalid attempt', async () => {
  const declined = { valid: false, invalidReason: 'declined', declines: [{ scope: 'task', reason: 'unable' }] };
  await enrollSubject(server, [{}, { valid: false, invalidReason: 'aborted' }, declined].map(buildTaskRecord), JOINED);
  expect(await writeReport()).toContain('50% of 2 attempts gave no valid result.');
});

test('the page of an empty study says that nobody has joined', async () => {
  expect(await writeReport()).toContain('Nobody has joined yet.');
});

test('the page loads nothing and runs no script', async () => {
  await enrollSubject(server, buildSurveys('2027-03-09'), JOINED);
  expect(await writeReport()).not.toMatch(/<script|<link|<img|@import|url\((?!data:)/);
});

test('a report is audited', async () => {
  await writeReport('--operator', 'Ana');
  const entries = await server.database
    .selectFrom('auditEntries')
    .select('action')
    .where('actor', '=', 'Ana')
    .execute();
  expect(entries).toEqual([{ action: 'study.report' }]);
});
