import { sql } from 'kysely';
import { enrollParticipant } from '../../testing/enroll-participant';
import { buildExampleRecord, RECORD_TYPE_NAMES } from '../../testing/example-records';
import { downloadTestRecords, uploadTestRecords } from '../../testing/test-records';
import { startTestServer, type TestServer } from '../../testing/test-server';
import { DOWNLOAD_PAGE_SIZE } from './download-records';
import { uploadRecords } from '.';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function downloadPage({ sessionToken }, cursor = '') {
  return (await server.request('GET', `/sync?cursor=${cursor}`, { sessionToken })).body;
}

const listIds = (records) => records.map(({ id }) => id);

test('returns every record type as it was uploaded, in order, without raw events', async () => {
  const participant = await enrollParticipant(server);
  const records = [...RECORD_TYPE_NAMES, 'profileField'].map(buildExampleRecord);
  await uploadTestRecords(server, participant, records);
  expect(await downloadTestRecords(server, participant)).toEqual(records.map(({ raw, ...record }) => record));
});

test("does not return another participant's records", async () => {
  await uploadTestRecords(server, await enrollParticipant(server), RECORD_TYPE_NAMES.map(buildExampleRecord));
  const participant = await enrollParticipant(server);
  const record = buildExampleRecord('surveyResponse');
  await uploadTestRecords(server, participant, [record]);
  expect(await downloadTestRecords(server, participant)).toEqual([record]);
});

test('returns only what was stored after the cursor', async () => {
  const participant = await enrollParticipant(server);
  await uploadTestRecords(server, participant, [buildExampleRecord('event')]);
  const { cursor } = await downloadPage(participant);
  const record = buildExampleRecord('event');
  await uploadTestRecords(server, participant, [record]);
  expect(await downloadPage(participant, cursor)).toMatchObject({ records: [record], hasMore: false });
});

test('splits a long history into pages that omit and repeat nothing', async () => {
  const participant = await enrollParticipant(server);
  const records = Array.from({ length: DOWNLOAD_PAGE_SIZE + 1 }, () => buildExampleRecord('healthSample'));
  await uploadRecords(server.database, { ...participant, records, receivedAt: server.clock.now() });
  const firstPage = await downloadPage(participant);
  const secondPage = await downloadPage(participant, firstPage.cursor);
  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  expect(listIds([...firstPage.records, ...secondPage.records])).toEqual(listIds(records));
});

test('misses no record while uploads commit concurrently', async () => {
  const participant = await enrollParticipant(server);
  const records = Array.from({ length: 20 }, () => buildExampleRecord('event'));
  const downloaded = [];
  let cursor = '';
  const downloadNextPage = async () => {
    const page = await downloadPage(participant, cursor);
    downloaded.push(...page.records);
    cursor = page.cursor;
  };
  for (let index = 0; index < records.length; index += 4) {
    const uploads = records.slice(index, index + 4).map((record) => uploadTestRecords(server, participant, [record]));
    await Promise.race(uploads);
    await Promise.all([downloadNextPage(), ...uploads]);
  }
  await downloadNextPage();
  expect(listIds(downloaded).sort()).toEqual(listIds(records).sort());
});

test('restarts from the first record when databaseEpoch has changed', async () => {
  const participant = await enrollParticipant(server);
  const record = buildExampleRecord('event');
  await uploadTestRecords(server, participant, [record]);
  const oldPage = await downloadPage(participant);
  await sql`update database_state set epoch = default`.execute(server.database);
  const newPage = await downloadPage(participant, oldPage.cursor);
  expect(newPage.records).toEqual([record]);
  expect(newPage.databaseEpoch).not.toBe(oldPage.databaseEpoch);
});

test('refuses a malformed cursor and names the field', async () => {
  expect(await downloadPage(await enrollParticipant(server), 'abc')).toEqual({
    error: { code: 'invalidRequest', message: expect.stringMatching(/^cursor: /) },
  });
});
