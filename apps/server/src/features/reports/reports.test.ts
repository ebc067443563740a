import { enrollParticipant } from '../../testing/enroll-participant';
import { buildRecord, downloadTestRecords, uploadTestRecords } from '../../testing/test-records';
import { startTestServer, type TestServer } from '../../testing/test-server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function buildWeeklyRecord(overrides = {}) {
  const items = [{ symptomKey: 'fatigue', meanScore: 22 / 3, change: null, reason: 'severe', libraryQuery: 'fatigue' }];
  return buildRecord('weeklyReport', { weekStart: '2027-03-01', status: 'ready', surveyCount: 3, items, ...overrides });
}

it('downloads a recomputed weekly report after the one that it replaces', async () => {
  const participant = await enrollParticipant(server);
  const records = [buildWeeklyRecord(), buildWeeklyRecord({ surveyCount: 4 })];

  await uploadTestRecords(server, participant, records);

  expect(await downloadTestRecords(server, participant)).toEqual(records);
});

it('stores only the range of a provider report', async () => {
  const participant = await enrollParticipant(server);
  const range = { from: '2026-03-11', to: '2027-03-10' };

  await uploadTestRecords(server, participant, [buildRecord('providerReport', { ...range, name: 'Sam' })]);

  expect((await downloadTestRecords(server, participant)).map(({ payload }) => payload)).toEqual([range]);
});

it.each([
  ['a week that starts on a Tuesday', buildWeeklyRecord({ weekStart: '2027-03-02' })],
  ['a range of 366 dates', buildRecord('providerReport', { from: '2026-03-10', to: '2027-03-10' })],
  ['a range that ends before it starts', buildRecord('providerReport', { from: '2027-03-10', to: '2027-03-09' })],
])('rejects %s', async (_, record) => {
  const results = await uploadTestRecords(server, await enrollParticipant(server), [record]);

  expect(results).toMatchObject([{ status: 'rejected', error: { code: 'invalidRecord' } }]);
});
