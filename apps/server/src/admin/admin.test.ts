import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { listConsentFileKeys } from '../features/consent/consent-files';
import { joinStudy } from '../testing/build-consent';
import { enrollParticipant } from '../testing/enroll-participant';
import { buildExampleRecord, RECORD_TYPE_NAMES } from '../testing/example-records';
import { runAdminCommand, runAdminJson } from '../testing/test-admin';
import { buildRecord, buildSurveyRecord, uploadTestRecords } from '../testing/test-records';
import { startTestServer, type TestServer } from '../testing/test-server';
import { createProgram } from './program';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
afterEach(() => server.inbox.setFailure(null));

const runJson = (...args) => runAdminJson(server, args);
const getStatus = async ({ participantId }) =>
  (await runJson('participants', 'show', participantId)).participant.status;

function buildVolunteerRecord(note) {
  return buildRecord('feedback', { date: '2027-03-10', definitionVersion: null, answers: {}, volunteer: true, note });
}

async function listTablesContaining(text) {
  const { rows: tables } = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(
    server.database,
  );
  const tableNames = [];
  for (const { tablename } of tables) {
    const query = sql`select from ${sql.table(tablename)} as entry where strpos(entry::text, ${text}) > 0`;
    tableNames.push(...(await query.execute(server.database)).rows.map(() => tablename));
  }
  return [...new Set(tableNames)];
}

describe('command line', () => {
  const commands = createProgram({}).commands.flatMap((noun) =>
    noun.commands.map((verb) => [noun.name(), verb.name()]),
  );

  test.each(commands)('%s %s --help shows an example', async (noun, verb) => {
    expect(await runAdminCommand(server, [noun, verb, '--help'])).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining(`npm run admin -- ${noun} ${verb}`),
    });
  });

  test.each([
    ['participants show nobody@example.org', '"nobody@example.org"'],
    ['participants list --limit 0', '--limit'],
    ['audit list --since 2027-02-30', '--since'],
    ['mail retry', 'a message id or --all'],
    ['mail retry 999999', 'message 999999'],
    ['content publish missing-directory', 'missing-directory: is not a directory'],
  ])('%s fails and names the cause', async (commandLine, cause) => {
    expect(await runAdminCommand(server, commandLine.split(' '))).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(cause),
    });
  });

  test.each(['participants', 'consents', 'feedback', 'volunteers', 'mail', 'audit'])(
    '%s list is audited',
    async (noun) => {
      await runJson(noun, 'list', '--operator', `Reader of ${noun}`);
      expect((await runJson('audit', 'list', '--actor', `Reader of ${noun}`)).entries).toMatchObject([
        { action: `${noun}.list` },
      ]);
    },
  );
});

describe('participants', () => {
  test('list names the next page when there are more rows', async () => {
    await Promise.all([enrollParticipant(server), enrollParticipant(server)]);
    const firstPage = await runJson('participants', 'list', '--limit', '1');
    const secondPage = await runJson('participants', 'list', '--limit', '1', '--page', String(firstPage.nextPage));
    expect(new Set([...firstPage.participants, ...secondPage.participants].map(({ id }) => id)).size).toBe(2);
  });

  test('show finds an address in any case, and reports the current profile and sharing', async () => {
    const participant = await enrollParticipant(server);
    await uploadTestRecords(server, participant, ['profileField', 'sharingPreference'].map(buildExampleRecord));
    expect(await runJson('participants', 'show', participant.email.toUpperCase())).toMatchObject({
      participant: { id: participant.participantId, diagnosisYear: 2019 },
      sharing: { externalResearchers: true },
    });
  });

  test("withdraw ends the phone's session", async () => {
    const participant = await enrollParticipant(server);
    await runJson('participants', 'withdraw', participant.email);
    expect((await server.request('GET', '/sync', participant)).body.error.code).toBe('participantWithdrawn');
  });

  test('delete-account removes the address and keeps the coded data', async () => {
    const participant = await enrollParticipant(server);
    await uploadTestRecords(server, participant, [buildSurveyRecord()]);
    await runJson('participants', 'delete-account', participant.email);
    expect(await runJson('participants', 'show', participant.participantId)).toMatchObject({
      participant: { email: null, status: 'withdrawn' },
      records: [{ tableName: 'survey_responses', recordCount: 1 }],
    });
  });

  test.each(['withdraw', 'delete-account', 'erase'])('%s --dry-run changes nothing', async (verb) => {
    const participant = await joinStudy(server);
    await runJson('participants', verb, participant.email, '--dry-run');
    expect(await getStatus(participant)).toBe('consented');
    expect((await server.request('GET', participant.consent.signatureUrl, participant)).status).toBe(200);
  });

  test('erase leaves only audit entries, and no file', async () => {
    const participant = await joinStudy(server);
    await uploadTestRecords(server, participant, RECORD_TYPE_NAMES.map(buildExampleRecord));
    await server.runJobs();
    await runJson('participants', 'erase', participant.email);
    const files = listConsentFileKeys(participant.consent).map((key) => server.fileStore.readFile(key));
    expect(await Promise.all(files)).toEqual([null, null]);
    expect(await listTablesContaining(participant.participantId)).toEqual(['audit_entries']);
    expect(await listTablesContaining(participant.email)).toEqual([]);
  });

  test('an erased participant can still be found in the audit log', async () => {
    const { participantId } = await enrollParticipant(server);
    await runJson('participants', 'erase', participantId, '--operator', 'Coordinator');
    expect((await runJson('audit', 'list', '--participant', participantId)).entries).toMatchObject([
      { action: 'participant.erase', actor: 'Coordinator' },
    ]);
  });
});

describe('consents and mail', () => {
  test('show reports who signed which text, and that the copy was sent', async () => {
    const participant = await joinStudy(server);
    await server.runJobs();
    const { contentHash } = (await server.request('GET', '/consent-documents/main')).body;
    expect((await runJson('consents', 'show', participant.email)).consents).toMatchObject([
      { signedName: 'Test Participant', version: '1', contentHash, emailedAt: expect.any(String) },
    ]);
  });

  test('show lists only the records that are dated outside a consent', async () => {
    const participant = await enrollParticipant(server, { signedAt: '2027-03-01T00:00:00Z' });
    const earlyRecord = buildSurveyRecord({ date: '2027-02-01' }, { recordedAt: '2027-02-01T12:00:00.000Z' });
    await uploadTestRecords(server, participant, [earlyRecord, buildSurveyRecord()]);
    expect((await runJson('consents', 'show', participant.email)).recordsOutsideConsent).toMatchObject([
      { id: earlyRecord.id, reason: 'dated before signing' },
    ]);
  });

  test('show --save-pdfs writes the signed PDF', async () => {
    const participant = await joinStudy(server);
    await server.runJobs();
    const directory = await mkdtemp(join(tmpdir(), 'daymark-pdfs-'));
    const { consents } = await runJson('consents', 'show', participant.email, '--save-pdfs', directory);
    const savedPdf = await readFile(consents[0].pdfPath);
    await rm(directory, { recursive: true });
    expect(savedPdf.equals(server.inbox.listMessages(participant.email)[0].attachments[0].content)).toBe(true);
  });

  test('resend mails the copy again', async () => {
    const participant = await joinStudy(server);
    await server.runJobs();
    await runJson('consents', 'resend', participant.email);
    await server.runJobs();
    expect(server.inbox.listMessages(participant.email).map(({ attachments }) => attachments.length)).toEqual([1, 1]);
  });

  test('mail retry delivers a message that mail list shows as failed', async () => {
    const { email } = await enrollParticipant(server);
    server.inbox.setFailure('recipientRefused');
    await runJson('participants', 'withdraw', email);
    await server.runJobs();
    const message = (await runJson('mail', 'list', '--status', 'failed')).messages.find(
      ({ recipient }) => recipient === email,
    );
    server.inbox.setFailure(null);
    await runJson('mail', 'retry', String(message.id));
    await server.runJobs();
    expect(server.inbox.listMessages(email)).toHaveLength(1);
  });
});

describe('feedback and volunteers', () => {
  test('feedback list shows survey answers, and no volunteer sign-up', async () => {
    const participant = await enrollParticipant(server);
    await uploadTestRecords(server, participant, [buildExampleRecord('feedback'), buildVolunteerRecord('I can test')]);
    const { feedback } = await runJson('feedback', 'list');
    expect(feedback.filter(({ participantId }) => participantId === participant.participantId)).toMatchObject([
      { answers: { comment: 'Clear' } },
    ]);
  });

  test('volunteers list omits a participant who has withdrawn', async () => {
    const [staying, leaving] = await Promise.all([enrollParticipant(server), enrollParticipant(server)]);
    await Promise.all(
      [staying, leaving].map((participant) => uploadTestRecords(server, participant, [buildVolunteerRecord(null)])),
    );
    await runJson('participants', 'withdraw', leaving.email);
    const addresses = (await runJson('volunteers', 'list')).volunteers.map(({ email }) => email);
    expect(addresses).toContain(staying.email);
    expect(addresses).not.toContain(leaving.email);
  });

  test("a table prints a note's terminal escape sequence as text", async () => {
    await uploadTestRecords(server, await enrollParticipant(server), [buildVolunteerRecord('a\x1b[2Jb')]);
    expect((await runAdminCommand(server, ['volunteers', 'list'])).stdout).toContain('a\\u001b[2Jb');
  });
});
