import { enrollParticipant } from '../../testing/enroll-participant';
import { buildRecord, downloadTestRecords, uploadTestRecords } from '../../testing/test-records';
import { startTestServer, type TestServer } from '../../testing/test-server';
import { eraseFreeText } from '../sync';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function buildEventRecord(overrides = {}) {
  const event = {
    eventId: 'fall',
    kind: 'fall',
    date: '2027-03-09',
    note: 'Stairs',
    checklist: null,
    isDeleted: false,
  };
  return buildRecord('event', { ...event, ...overrides });
}

const buildDeletion = () => buildEventRecord({ note: null, isDeleted: true });

async function enrollWithRecords(records) {
  const participant = await enrollParticipant(server);
  await uploadTestRecords(server, participant, records);
  return participant;
}

async function downloadNotes(participant) {
  return (await downloadTestRecords(server, participant)).map(({ payload }) => payload.note);
}

it('downloads an event as it was uploaded', async () => {
  const checklist = { lastedOver24Hours: 'yes', hasFeverInfectionOrHeat: 'unsure', is30DaysSinceLast: null };
  const record = buildEventRecord({ kind: 'possibleRelapse', note: "'); drop table events; --", checklist });
  const participant = await enrollWithRecords([record]);

  expect(await downloadTestRecords(server, participant)).toEqual([record]);
});

it('erases the notes of a deleted event’s edits, and of no other event', async () => {
  const participant = await enrollWithRecords([
    buildEventRecord(),
    buildEventRecord({ eventId: 'other', note: 'Kept' }),
  ]);

  await uploadTestRecords(server, participant, [buildEventRecord({ note: 'Edited' }), buildDeletion()]);

  expect(await downloadNotes(participant)).toEqual([null, 'Kept', null, null]);
});

it('keeps the note of an edit that arrives after the deletion', async () => {
  const participant = await enrollWithRecords([buildDeletion(), buildEventRecord({ note: 'Restored' })]);

  expect(await downloadNotes(participant)).toEqual([null, 'Restored']);
});

it('does not restore a note when an earlier edit is retried', async () => {
  const edit = buildEventRecord();
  const participant = await enrollWithRecords([edit, buildDeletion()]);

  await uploadTestRecords(server, participant, [edit]);

  expect(await downloadNotes(participant)).toEqual([null, null]);
});

it('keeps another participant’s note with the same eventId', async () => {
  const participant = await enrollWithRecords([buildEventRecord()]);

  await enrollWithRecords([buildEventRecord(), buildDeletion()]);

  expect(await downloadNotes(participant)).toEqual(['Stairs']);
});

it('erases notes with the participant’s free text', async () => {
  const participant = await enrollWithRecords([buildEventRecord()]);

  await eraseFreeText(server.database, participant.participantId);

  expect(await downloadNotes(participant)).toEqual([null]);
});

it.each([
  ['an unknown kind', { kind: 'party' }],
  ['a note of 501 characters', { note: 'a'.repeat(501) }],
  ['a deletion that has a note', { isDeleted: true }],
])('rejects %s', async (_, overrides) => {
  const results = await uploadTestRecords(server, await enrollParticipant(server), [buildEventRecord(overrides)]);

  expect(results).toMatchObject([{ status: 'rejected', error: { code: 'invalidRecord' } }]);
});
