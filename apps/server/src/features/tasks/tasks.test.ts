import { buildScoredTaskResult, buildTaskResult } from '@daymark/contracts/src/testing/build-task-result';
import { simulateTappingEvents } from '@daymark/domain/src/tasks/testing/simulate-runs';
import { enrollParticipant } from '../../testing/enroll-participant';
import { runAdminJson } from '../../testing/test-admin';
import { buildRecord, downloadTestRecords, uploadTestRecords } from '../../testing/test-records';
import { startTestServer, type TestServer } from '../../testing/test-server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const buildRaw = () => ({ runs: [{ hand: 'right', stimuli: [], events: simulateTappingEvents(() => 200) }] });

function buildTaskRecord(payload = {}, overrides = {}) {
  const raw = buildRaw();
  return buildRecord(
    'taskResult',
    { ...buildScoredTaskResult(raw, { randomSeed: 2 ** 32 - 1 }), ...payload },
    { raw, ...overrides },
  );
}

async function uploadAsNewParticipant(records) {
  const participant = await enrollParticipant(server);
  return { participant, results: await uploadTestRecords(server, participant, records) };
}

const listRows = (table, { participantId }) =>
  server.database.selectFrom(table).selectAll().where('participantId', '=', participantId).execute();
const rescoreTasks = (...options) => runAdminJson(server, ['tasks', 'rescore', ...options]);

describe('upload', () => {
  test('stores raw events apart from the scores', async () => {
    const record = buildTaskRecord();

    const { participant } = await uploadAsNewParticipant([record]);

    expect(await listRows('taskRawEvents', participant)).toMatchObject([{ taskResultId: record.id, raw: record.raw }]);
  });

  test('a download has the result and no raw events', async () => {
    const record = buildTaskRecord();
    const { participant } = await uploadAsNewParticipant([record]);

    expect(await downloadTestRecords(server, participant)).toEqual([{ ...record, raw: undefined }]);
  });

  test('accepts a result without raw events', async () => {
    const { results } = await uploadAsNewParticipant([buildTaskRecord({}, { raw: undefined })]);

    expect(results).toMatchObject([{ status: 'accepted' }]);
  });

  test('stores the raw events of a result that another phone uploaded without them', async () => {
    const record = buildTaskRecord();
    const { participant } = await uploadAsNewParticipant([{ ...record, raw: undefined }]);

    await uploadTestRecords(server, participant, [record]);

    expect(await listRows('taskRawEvents', participant)).toMatchObject([{ taskResultId: record.id, raw: record.raw }]);
  });

  test.each([{ runs: [] }, { runs: 'none' }])('a duplicate with raw %j leaves the stored raw events', async (raw) => {
    const record = buildTaskRecord();
    const { participant } = await uploadAsNewParticipant([record]);

    expect(await uploadTestRecords(server, participant, [{ ...record, raw }])).toMatchObject([{ status: 'duplicate' }]);
    expect(await listRows('taskRawEvents', participant)).toMatchObject([{ raw: record.raw }]);
  });

  test('a result with the id of a record of another type is a duplicate', async () => {
    const report = buildRecord('providerReport', { from: '2027-01-01', to: '2027-01-02' });

    const { results } = await uploadAsNewParticipant([report, buildTaskRecord({}, { id: report.id })]);

    expect(results).toMatchObject([{ status: 'accepted' }, { status: 'duplicate' }]);
  });

  test('rejects malformed raw events by field, and stores the rest of the batch', async () => {
    const { results } = await uploadAsNewParticipant([
      buildTaskRecord({}, { raw: { runs: 'none' } }),
      buildTaskRecord(),
    ]);

    expect(results).toMatchObject([
      { status: 'rejected', error: { message: expect.stringContaining('raw.runs') } },
      { status: 'accepted' },
    ]);
  });

  test('does not store unknown fields of raw events', async () => {
    const { participant } = await uploadAsNewParticipant([buildTaskRecord({}, { raw: { runs: [], note: 'a\0b' } })]);

    expect((await listRows('taskRawEvents', participant))[0].raw).toEqual({ runs: [] });
  });

  test('rejects an invalid result without a reason', async () => {
    const { results } = await uploadAsNewParticipant([buildTaskRecord({ valid: false })]);

    expect(results).toMatchObject([{ status: 'rejected', error: { code: 'invalidRecord' } }]);
  });
});

describe('tasks rescore', () => {
  beforeEach(() => rescoreTasks());

  test('adds new scores and keeps the uploaded ones', async () => {
    const { participant } = await uploadAsNewParticipant([buildTaskRecord({ scores: { rightTapCount: 1 } })]);

    expect(await rescoreTasks()).toMatchObject({ rescoredCount: 1, changedCount: 1 });
    expect(await listRows('taskRescores', participant)).toMatchObject([{ scores: { rightTapCount: 50 } }]);
    expect(await listRows('taskResults', participant)).toMatchObject([{ scores: { rightTapCount: 1 } }]);
  });

  test('scores every result once, across pages and runs', async () => {
    await uploadAsNewParticipant(Array.from({ length: 120 }, () => buildTaskRecord()));

    expect([await rescoreTasks(), await rescoreTasks()]).toMatchObject([
      { rescoredCount: 120, changedCount: 0 },
      { rescoredCount: 0 },
    ]);
  });

  test('does not score an attempt that was cut short', async () => {
    const payload = buildTaskResult({ valid: false, invalidReason: 'backgrounded' });
    await uploadAsNewParticipant([buildRecord('taskResult', payload, { raw: buildRaw() })]);

    expect(await rescoreTasks()).toMatchObject({ rescoredCount: 0 });
  });

  test('stores nothing with --dry-run', async () => {
    const { participant } = await uploadAsNewParticipant([buildTaskRecord()]);

    expect(await rescoreTasks('--dry-run')).toMatchObject({ rescoredCount: 1 });
    expect(await listRows('taskRescores', participant)).toEqual([]);
  });
});
