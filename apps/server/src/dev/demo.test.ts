import { addDays, findInsights, toLocalDate } from '@daymark/domain';
import { downloadTestRecords } from '../testing/test-records';
import { createRequester } from '../testing/test-request';
import { DEMO_DAY_COUNT, seedDemoParticipant } from './demo-participant';
import { startTemporaryDemoServer } from './demo-server';
import { ensureDatabase } from './ensure-database';
import { createInboxApp } from './inbox/inbox-app';
import { findAvailablePort } from './network';

describe('demo server', () => {
  let server;
  let downloadRecords;
  let records;
  let today;

  beforeAll(async () => {
    server = await startTemporaryDemoServer();
    const request = createRequester((path, init) => fetch(server.apiUrl + path, init));
    const { body: session } = await request('POST', '/auth/login', { body: server.demo });
    const { consents } = (await request('GET', '/account', session)).body;
    today = addDays(consents[0].signedDate, DEMO_DAY_COUNT);
    downloadRecords = () => downloadTestRecords({ request }, session);
    records = await downloadRecords();
  });
  afterAll(() => server.stop());

  const listPayloads = (source, type) => source.filter((record) => record.type === type).map(({ payload }) => payload);

  test('the printed sign-in has surveys, tasks, health values and events', () => {
    expect([...new Set(records.map(({ type }) => type))]).toEqual(
      expect.arrayContaining(['profileField', 'surveyResponse', 'taskResult', 'healthSample', 'event']),
    );
  });

  test("today's survey is open", () => {
    expect(listPayloads(records, 'surveyResponse').map(({ date }) => date)).not.toContain(today);
  });

  test('insights find that short sleep goes with fatigue', () => {
    const fatigue = listPayloads(records, 'surveyResponse').map(({ date, answers }) => ({
      date,
      value: answers.fatigue,
    }));
    const sleep = listPayloads(records, 'healthSample').filter(({ type }) => type === 'sleepMinutes');
    const [insight] = findInsights([
      { key: 'fatigue', kind: 'symptom', values: fatigue.filter(({ value }) => value !== null) },
      { key: 'sleepMinutes', kind: 'health', values: sleep },
    ]);
    expect(insight.r).toBeLessThan(-0.4);
  });

  test('a later run adds the missing days and leaves the earlier ones', async () => {
    const laterDate = addDays(today, 5);
    await seedDemoParticipant({ ...server.services, clock: { now: () => new Date(`${laterDate}T12:00:00`) } });
    const laterRecords = await downloadRecords();
    expect(laterRecords.slice(0, records.length)).toEqual(records);
    expect(toLocalDate(new Date(laterRecords.at(-1).recordedAt))).toBe(addDays(laterDate, -1));
  });
});

test('an unreachable database gives a message with DATABASE_URL and the address, without the password', async () => {
  const address = `127.0.0.1:${await findAvailablePort(0)}/study`;
  const { message } = await ensureDatabase(`postgres://user:hunter2@${address}`).catch((error) => error);
  expect(message).toContain(`DATABASE_URL at ${address}`);
  expect(message).not.toContain('hunter2');
});

describe('inbox', () => {
  const buildMail = (fields) => ({
    to: 'a@example.org',
    subject: 'Code',
    text: 'Enter this code.\n\n012345',
    receivedAt: new Date(0),
    attachments: [],
    ...fields,
  });

  test("lists one recipient's messages as JSON, newest first, with their codes", async () => {
    const app = createInboxApp([buildMail(), buildMail({ to: 'b@example.org' }), buildMail({ text: 'Thank you.' })]);
    const { messages } = await (await app.request('/messages?to=a@example.org')).json();
    expect(messages.map(({ code }) => code)).toEqual([null, '012345']);
  });

  test('serves an attachment at the address that its message gives', async () => {
    const app = createInboxApp([
      buildMail({ attachments: [{ contentType: 'application/pdf', content: Buffer.from('%PDF') }] }),
    ]);
    const { messages } = await (await app.request('/messages')).json();
    expect(await (await app.request(messages[0].attachments[0].url)).text()).toBe('%PDF');
  });
});
