import { appendFile, cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { createApp } from '../create-app';
import { openServices } from '../services';
import { joinStudy } from '../testing/build-consent';
import { runAdminCommand, runAdminJson } from '../testing/test-admin';
import { createTestDatabase } from '../testing/test-database';
import { buildSurveyRecord, uploadTestRecords } from '../testing/test-records';
import { createRequester } from '../testing/test-request';
import { startTestServer } from '../testing/test-server';

const backedUpRecord = buildSurveyRecord({ date: '2027-03-09' });
const newerRecord = buildSurveyRecord({ date: '2027-03-10' });
let server, participant, rootDirectory, backupDirectory;

/** Returns services on an empty database and an empty file store. */
async function openEmptyTarget() {
  const { url, drop } = await createTestDatabase();
  const fileStoreUrl = pathToFileURL(await mkdtemp(path.join(rootDirectory, 'files-'))).href;
  const config = { ...server.config, databaseUrl: url, fileStoreUrl, logLevel: 'silent' };
  const services = { ...openServices(config), clock: server.clock };
  const app = createApp(services);
  return { ...services, request: createRequester(app.request), close: () => services.database.destroy().then(drop) };
}

beforeAll(async () => {
  rootDirectory = await mkdtemp(path.join(tmpdir(), 'daymark-backup-'));
  backupDirectory = path.join(rootDirectory, 'backup');
  server = await startTestServer();
  participant = await joinStudy(server);
  await server.runJobs();
  await uploadTestRecords(server, participant, [backedUpRecord]);
  await runAdminJson(server, ['backup', 'create', backupDirectory]);
  await uploadTestRecords(server, participant, [newerRecord]);
});
afterAll(() => Promise.all([server.stop(), rm(rootDirectory, { recursive: true })]));

describe('a restored server', () => {
  let target;
  beforeAll(async () => {
    target = await openEmptyTarget();
    await runAdminJson(target, ['backup', 'restore', backupDirectory]);
  });
  afterAll(() => target.close());

  test.each(['pdf', 'signature'])('serves the same %s to the same session', async (fileType) => {
    const filePath = `/consents/${participant.consent.id}/${fileType}`;

    const restored = await target.request('GET', filePath, participant);

    expect(restored.status).toBe(200);
    expect(restored.body.equals((await server.request('GET', filePath, participant)).body)).toBe(true);
  });

  test("has a new epoch, and restarts a phone's download", async () => {
    const { cursor, databaseEpoch } = (await server.request('GET', '/sync', participant)).body;

    const { body } = await target.request('GET', `/sync?cursor=${cursor}`, participant);

    expect(body.databaseEpoch).not.toBe(databaseEpoch);
    expect(body.records[0]).toEqual(backedUpRecord);
  });

  test('takes back the record that is newer than the backup', async () => {
    const results = await uploadTestRecords(target, participant, [backedUpRecord, newerRecord]);

    expect(results.map(({ status }) => status)).toEqual(['duplicate', 'accepted']);
  });

  test('has the backup and the restore in its audit log', async () => {
    const entries = await target.database.selectFrom('auditEntries').select('action').orderBy('id').execute();

    expect(entries.slice(-2)).toEqual([{ action: 'backup.create' }, { action: 'backup.restore' }]);
  });
});

describe('the database stays empty', () => {
  let target;
  beforeAll(async () => {
    target = await openEmptyTarget();
  });
  afterAll(() => target.close());

  test('after a dry run', async () => {
    const report = await runAdminJson(target, ['backup', 'restore', backupDirectory, '--dry-run']);

    expect(report).toMatchObject({ fileCount: 2, dryRun: true });
    expect(await target.database.introspection.getTables()).toEqual([]);
  });

  test('if the backup is damaged', async () => {
    const damagedDirectory = path.join(rootDirectory, 'damaged');
    await cp(backupDirectory, damagedDirectory, { recursive: true });
    await appendFile(path.join(damagedDirectory, 'database.dump'), 'x');

    const result = await runAdminCommand(target, ['backup', 'restore', damagedDirectory]);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('does not match its checksum') });
    expect(await target.database.introspection.getTables()).toEqual([]);
  });
});

test.each([
  ['restore', 'must name an empty database'],
  ['create', 'must be empty'],
])('backup %s never overwrites', async (verb, expectedMessage) => {
  const result = await runAdminCommand(server, ['backup', verb, backupDirectory]);

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(expectedMessage) });
});

test('mark-restored changes the epoch', async () => {
  const readEpoch = async () => (await server.request('GET', '/sync', participant)).body.databaseEpoch;
  const earlierEpoch = await readEpoch();

  await runAdminJson(server, ['backup', 'mark-restored']);

  expect(await readEpoch()).not.toBe(earlierEpoch);
});
