import { setTimeout } from 'node:timers/promises';
import { addDays } from '@daymark/domain';
import { buildConsentRequest } from '../../apps/server/src/testing/build-consent';
import { createAccount, enrollParticipant } from '../../apps/server/src/testing/enroll-participant';
import { buildExampleRecord } from '../../apps/server/src/testing/example-records';
import { buildSurveyRecord } from '../../apps/server/src/testing/test-records';
import type { Requester } from '../../apps/server/src/testing/test-request';
import type { TestServer } from '../../apps/server/src/testing/test-server';

/** Events per upload, beside its survey. The last size is too large for a shared transaction. */
const EVENT_COUNTS = [0, 0, 0, 0, 0, 0, 3, 30];
const MAXIMUM_UPLOAD_COUNT = 10_000;
const MAXIMUM_CONSENT_COUNT = 200;
const CONSENT_INTERVAL_MS = 300;
const RETRY_DELAY_MS = 100;

/** Starts clients that upload records and sign consents. Like a phone, each repeats a request until it succeeds. */
export async function startClientLoad(server: TestServer, request: Requester) {
  const acknowledged = { records: [] as { id: string; status: string }[], consentEmails: [] as string[] };
  let isRunning = true;

  /** Returns undefined if the load stops first. */
  async function postUntilSuccess(path: string, options: { sessionToken: string; body: unknown }) {
    while (isRunning) {
      const response = await request('POST', path, options).catch(() => undefined);
      if (response?.status === 200) return response.body;
      await setTimeout(RETRY_DELAY_MS);
    }
  }

  async function uploadRecords({ sessionToken }, eventCount: number) {
    for (let index = 0; isRunning && index < MAXIMUM_UPLOAD_COUNT; index++) {
      const survey = buildSurveyRecord({ date: addDays('2027-03-10', -index) });
      const records = [survey, ...Array.from({ length: eventCount }, () => buildExampleRecord('event'))];
      const response = await postUntilSuccess('/sync', { sessionToken, body: { records } });
      acknowledged.records.push(...(response?.results ?? []));
    }
  }

  async function signConsents(accounts, body) {
    for (const { sessionToken, email } of accounts) {
      if (!(await postUntilSuccess('/consent', { sessionToken, body }))) return;
      acknowledged.consentEmails.push(email);
      await setTimeout(CONSENT_INTERVAL_MS);
    }
  }

  const participants = await Promise.all(EVENT_COUNTS.map(() => enrollParticipant(server)));
  const accounts = await Promise.all(Array.from({ length: MAXIMUM_CONSENT_COUNT }, () => createAccount(server)));
  const clients = [
    signConsents(accounts, await buildConsentRequest(server)),
    ...participants.map((participant, index) => uploadRecords(participant, EVENT_COUNTS[index])),
  ];
  return {
    acknowledged,
    async stop() {
      isRunning = false;
      await Promise.all(clients);
    },
  };
}
