import { createHash } from 'node:crypto';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addDays } from '@daymark/domain';
import { sql } from 'kysely';
import { insertConsent } from '../testing/enroll-participant';
import { buildExampleRecord, RECORD_TYPE_NAMES } from '../testing/example-records';
import { runAdminCommand, runAdminJson } from '../testing/test-admin';
import { enrollSubject, runTestExport } from '../testing/test-export';
import { buildRecord, buildSurveyRecord, uploadTestRecords } from '../testing/test-records';
import { startTestServer, type TestServer } from '../testing/test-server';
import { exportData } from './export-data';

let server: TestServer;
let parentDirectory: string;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  await server.database.deleteFrom('participants').execute();
  parentDirectory = await mkdtemp(join(tmpdir(), 'daymark-exports-'));
});
afterEach(() => rm(parentDirectory, { recursive: true }));

const buildAllRecords = () => RECORD_TYPE_NAMES.map(buildExampleRecord);
const buildSharingRecord = (isEnabled) =>
  buildRecord('sharingPreference', { key: 'externalResearchers', isEnabled, date: '2027-03-10' });
const buildSurveys = (...dates) => dates.map((date) => buildSurveyRecord({ date }));
const getAllText = ({ files }) => Object.values(files).join('\n');
const listDailyDates = (result) => result.getRows('survey_answers_daily').map(({ date }) => date);
const listSubjectIds = (result) => result.getRows('participants').map((row) => row.subject_id);

function buildOptions(overrides) {
  const filter = { studyId: null, from: null, to: null, isExternal: false };
  return { filter, includesRaw: false, createdAt: server.clock.now(), async onStart() {}, ...overrides };
}

describe('the files', () => {
  test('the codebook has the checksum, size and row count of every file', async () => {
    await enrollSubject(server, buildAllRecords());
    const { 'datapackage.json': codebook, ...files } = (await runTestExport(server, '--raw')).files;
    const expectedResources = Object.entries(files).map(([path, text]) => ({
      path,
      hash: `sha256:${createHash('sha256').update(text).digest('hex')}`,
      bytes: Buffer.byteLength(text),
      rowCount: text.trimEnd().split('\n').length - Number(path.endsWith('.csv')),
    }));
    const resources = JSON.parse(codebook).resources.sort((first, second) => (first.path < second.path ? -1 : 1));
    expect(resources).toMatchObject(expectedResources);
  });

  test.each([[[]], [['--external']]])(
    'with options %j, the codebook lists the columns of each file',
    async (options) => {
      const { files } = await runTestExport(server, ...options);
      const { resources } = JSON.parse(files['datapackage.json']);
      const expectedHeaders = resources.map(({ schema }) => `${schema.fields.map(({ name }) => name).join()}\n`);
      expect(resources.map(({ path }) => files[path])).toEqual(expectedHeaders);
    },
  );

  test('no file has a name, address, birth date, note or internal id', async () => {
    const records = buildAllRecords();
    const { email, participantId, accountId, consentId } = await enrollSubject(server, records);
    const text = getAllText(await runTestExport(server, '--raw'));
    const secrets = [email, participantId, accountId, consentId, 'Test Participant', '1985-06-15', 'Numb left foot'];
    expect([...secrets, ...records.map(({ id }) => id)].filter((secret) => text.includes(secret))).toEqual([]);
  });

  test('--raw writes the uploaded events under the id of their attempt', async () => {
    const record = buildExampleRecord('taskResult');
    const { subjectId } = await enrollSubject(server, [
      { ...buildExampleRecord('taskResult'), raw: undefined },
      record,
    ]);
    const line = JSON.parse((await runTestExport(server, '--raw')).files['task_raw_events.jsonl']);
    expect(line).toEqual({ subject_id: subjectId, attempt_id: 2, task: 'tapping', runs: record.raw.runs });
  });
});

describe('filters', () => {
  test('--from and --to include their own dates', async () => {
    await enrollSubject(server, buildSurveys('2027-03-01', '2027-03-02', '2027-03-03', '2027-03-04'));
    const result = await runTestExport(server, '--from', '2027-03-02', '--to', '2027-03-03');
    expect(listDailyDates(result)).toEqual(['2027-03-02', '2027-03-03']);
  });

  test('--to leaves out those who joined later', async () => {
    await enrollSubject(server, [], { signedAt: '2027-03-05T12:00:00Z' });
    expect(listSubjectIds(await runTestExport(server, '--to', '2027-03-04'))).toEqual([]);
  });

  test('--study keeps only the members and records of that study', async () => {
    await enrollSubject(server, []);
    const member = await enrollSubject(server, buildAllRecords());
    await insertConsent(server, member.participantId, { studyId: 'heat' });
    const response = buildSurveyRecord({ surveyId: 'heat', date: '2027-03-08', answers: { heatEffect: 6 } });
    await uploadTestRecords(server, member, [response]);
    const { resources } = JSON.parse(
      (await runTestExport(server, '--study', 'heat', '--raw')).files['datapackage.json'],
    );
    expect(resources.filter(({ rowCount }) => rowCount > 0)).toMatchObject(
      ['participants', 'consents', 'survey_answers_heat'].map((name) => ({ name, rowCount: 1 })),
    );
  });

  test.each([
    [['--study', 'cold'], '--study must be a published study (heat, main); received "cold"'],
    [['--from', '2027-03-02', '--to', '2027-03-01'], '--from 2027-03-02 must not be after --to 2027-03-01'],
    [['--from', '2027-02-30'], 'Expected a date as YYYY-MM-DD'],
  ])('%j is refused', async (options, expectedMessage) => {
    const result = await runAdminCommand(server, ['data', 'export', parentDirectory, ...options]);
    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(expectedMessage) });
  });
});

describe('--external', () => {
  test('keeps only those whose latest choice allows sharing', async () => {
    const { subjectId } = await enrollSubject(server, [false, true].map(buildSharingRecord));
    await enrollSubject(server, [true, false].map(buildSharingRecord));
    await enrollSubject(server, []);
    expect(listSubjectIds(await runTestExport(server, '--external'))).toEqual([subjectId]);
  });

  test('leaves out a participant who has withdrawn', async () => {
    const { participantId } = await enrollSubject(server, [buildSharingRecord(true)]);
    await runAdminJson(server, ['participants', 'withdraw', participantId]);
    expect(listSubjectIds(await runTestExport(server, '--external'))).toEqual([]);
  });

  test("every date in every file is shifted by the participant's offset", async () => {
    await enrollSubject(server, buildAllRecords(), { dateShiftDays: -200, signedAt: '2027-01-05T12:00:00Z' });
    const dates = getAllText(await runTestExport(server, '--external', '--raw')).match(/\b\d{4}-\d\d-\d\d(?![\da-f])/g);
    expect(new Set(dates)).toEqual(new Set([addDays('2027-01-05', -200), addDays('2027-03-10', -200)]));
  });

  test('has no UTC time, time zone, phone model or random seed', async () => {
    await enrollSubject(server, buildAllRecords());
    const text = getAllText(await runTestExport(server, '--external', '--raw'));
    expect(text).not.toMatch(/16:00|15:59|New_York|Test phone|4000000000/);
  });

  test('a range applies to shifted dates, so its first row does not reveal the offset', async () => {
    const records = [buildSharingRecord(true), ...buildSurveys('2027-03-01', '2027-03-02', '2027-03-03')];
    await enrollSubject(server, records, { dateShiftDays: -28 });
    const result = await runTestExport(server, '--external', '--from', '2027-02-02', '--to', '2027-02-02');
    expect(listDailyDates(result)).toEqual(['2027-02-02']);
  });
});

describe('safety', () => {
  test('records that arrive during an export are not in it', async () => {
    const subject = await enrollSubject(server, buildSurveys('2027-03-01'));
    const blocker = await server.database.startTransaction().execute();
    // The export waits here, after its snapshot began and before it reads events.
    await sql`lock table health_samples`.execute(blocker);
    let signalProgress;
    const progress = new Promise((resolve) => (signalProgress = resolve));
    const running = exportData(
      server.database,
      join(parentDirectory, 'out'),
      buildOptions({ onProgress: signalProgress }),
    );
    await progress;
    await sql`
      insert into events (participant_id, id, sequence, recorded_at, received_at, study_id, consent_version, time_zone,
        event_id, kind, date, is_deleted)
      values (${subject.participantId}, 'late', 2, now(), now(), 'main', '1', 'UTC', 'late', 'fall', '2027-03-02', false)
    `.execute(blocker);
    await blocker.commit().execute();
    expect(await running).toContainEqual(expect.objectContaining({ name: 'events', rowCount: 0 }));
  });

  test('a failed export leaves no file', async () => {
    await enrollSubject(server, []);
    const onProgress = () => {
      throw new Error('disk full');
    };
    const running = exportData(server.database, join(parentDirectory, 'out'), buildOptions({ onProgress }));
    await expect(running).rejects.toThrow('disk full');
    expect(await readdir(parentDirectory, { recursive: true })).toEqual(['out']);
  });

  test('a directory that has files is refused', async () => {
    await writeFile(join(parentDirectory, 'analysis.R'), '');
    const result = await runAdminCommand(server, ['data', 'export', parentDirectory]);
    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('must be empty or not exist') });
  });

  test('an export is audited with its operator and options', async () => {
    await runTestExport(server, '--external', '--operator', 'Ana');
    const entries = await server.database.selectFrom('auditEntries').selectAll().where('actor', '=', 'Ana').execute();
    expect(entries).toMatchObject([{ action: 'data.export', details: { isExternal: true, includesRaw: false } }]);
  });
});
