import { sql } from 'kysely';
import { enrollParticipant } from '../../testing/enroll-participant';
import { buildSurveyRecord, downloadTestRecords } from '../../testing/test-records';
import { startTestServer, type TestServer } from '../../testing/test-server';
import { uploadRecords } from '.';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const enrollTwoParticipants = () => Promise.all([enrollParticipant(server), enrollParticipant(server)]);

/** Resolves to the record's status, or to the code of the error that failed the upload. */
function uploadSurvey({ participantId }, record = buildSurveyRecord()) {
  return uploadRecords(server.database, { participantId, records: [record], receivedAt: server.clock.now() }).then(
    ([result]) => result.status,
    (error) => error.code,
  );
}

async function lockParticipant({ participantId }) {
  const transaction = await server.database.startTransaction().execute();
  await transaction.selectFrom('participants').select('id').where('id', '=', participantId).forUpdate().execute();
  return transaction;
}

test('simultaneous uploads commit in one transaction', async () => {
  const participants = await enrollTwoParticipants();
  await Promise.all(participants.map((participant) => uploadSurvey(participant)));
  const participantIds = participants.map(({ participantId }) => participantId);
  const query = sql`select distinct xmin::text from survey_responses where participant_id = any(${participantIds})`;
  expect((await query.execute(server.database)).rows).toHaveLength(1);
});

test('each record is stored under its own participant, even with the same id', async () => {
  const participants = await enrollTwoParticipants();
  const records = [1, 2].map((fatigue) => buildSurveyRecord({ answers: { fatigue } }, { id: 'shared-id' }));
  await Promise.all(participants.map((participant, index) => uploadSurvey(participant, records[index])));
  const downloads = await Promise.all(participants.map((participant) => downloadTestRecords(server, participant)));
  expect(downloads).toEqual([[records[0]], [records[1]]]);
});

test("one participant's conflict is not reported to another", async () => {
  const participants = await enrollTwoParticipants();
  await uploadSurvey(participants[0]);
  const record = buildSurveyRecord();
  expect(await Promise.all(participants.map((participant) => uploadSurvey(participant, record)))).toEqual([
    'conflict',
    'accepted',
  ]);
});

test("an upload waits for its participant's lock and does not delay another", async () => {
  const [locked, other] = await enrollTwoParticipants();
  const transaction = await lockParticipant(locked);
  const lockedUpload = uploadSurvey(locked);
  expect(await Promise.race([lockedUpload.then(() => 'not blocked'), uploadSurvey(other)])).toBe('accepted');
  await transaction.commit().execute();
  expect(await lockedUpload).toBe('accepted');
});

test('an upload that waits for a withdrawal is refused', async () => {
  const [withdrawing, other] = await enrollTwoParticipants();
  const transaction = await lockParticipant(withdrawing);
  const racingUpload = uploadSurvey(withdrawing);
  await uploadSurvey(other);
  await transaction
    .updateTable('participants')
    .set({ status: 'withdrawn' })
    .where('id', '=', withdrawing.participantId)
    .execute();
  await transaction.commit().execute();
  expect(await racingUpload).toBe('consentRequired');
});

test('a database error fails only the upload that causes it', async () => {
  const CHECK_VIOLATION_CODE = '23514';
  const [failing, other] = await enrollTwoParticipants();
  await sql`alter table survey_responses add check (id <> 'refused-id')`.execute(server.database);
  const uploads = [uploadSurvey(failing, buildSurveyRecord({}, { id: 'refused-id' })), uploadSurvey(other)];
  expect(await Promise.all(uploads)).toEqual([CHECK_VIOLATION_CODE, 'accepted']);
});

test('the primary key is the only index of a record table that the lookup of an id can use', async () => {
  const { rows } = await sql`
    select indexrelid::regclass::text as name from pg_index join pg_inherits on inhrelid = indrelid
    where inhparent = 'records'::regclass and not indisprimary and indpred is null
      and pg_get_indexdef(indexrelid, 1, true) = 'participant_id'
  `.execute(server.database);
  expect(rows).toEqual([]);
});
