import { MS_PER_DAY } from '@daymark/domain';
import { readDatabaseText } from '../../testing/database-text';
import { buildEmail, createAccount, enrollParticipant } from '../../testing/enroll-participant';
import { getSessionState, requestCode, verifyCode } from '../../testing/test-auth';
import { startTestServer, type TestServer } from '../../testing/test-server';
import { removeExpiredRows } from '.';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const isStored = async (text) => (await readDatabaseText(server.database)).includes(text);
const listSessions = ({ accountId }) =>
  server.database.selectFrom('sessions').selectAll().where('accountId', '=', accountId).execute();

async function cleanUpAfterDays(dayCount) {
  server.clock.advance(dayCount * MS_PER_DAY);
  await removeExpiredRows(server);
}

test('an address that was never verified is removed with its expired code', async () => {
  const email = buildEmail();
  await requestCode(server, email, 'signUp');

  await cleanUpAfterDays(1);

  expect(await isStored(email)).toBe(false);
});

test('an unexpired code stays', async () => {
  const answer = await requestCode(server, buildEmail(), 'signUp');

  await cleanUpAfterDays(0);

  expect((await verifyCode(server, answer)).status).toBe(200);
});

test('an account that never consented is removed once its last session has expired', async () => {
  const { email } = await createAccount(server);

  await cleanUpAfterDays(91);

  expect(await isStored(email)).toBe(false);
});

test('an account that never consented stays while it is in use', async () => {
  const account = await createAccount(server);
  await cleanUpAfterDays(60);
  await getSessionState(server, account);

  await cleanUpAfterDays(60);

  expect(await getSessionState(server, account)).toBe('active');
});

test("a participant's expired session stays for a year, for a pending withdrawal", async () => {
  const participant = await enrollParticipant(server);

  await cleanUpAfterDays(90 + 364);

  expect(await listSessions(participant)).toHaveLength(1);
});

test("after that year the session is removed and the participant's account stays", async () => {
  const participant = await enrollParticipant(server);

  await cleanUpAfterDays(90 + 366);

  expect(await listSessions(participant)).toEqual([]);
  expect(await isStored(participant.email)).toBe(true);
});
