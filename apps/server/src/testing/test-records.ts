import { randomUUID } from 'node:crypto';
import type { RecordEnvelope, SurveyResponse, UploadResult } from '@daymark/contracts';
import type { Requester } from './test-request';

type Server = { request: Requester };
type Uploader = { sessionToken: string };

const RECORDED_AT = '2027-03-10T16:00:00.000Z';

export function buildRecord(type: string, payload: unknown, overrides: Partial<RecordEnvelope> = {}): RecordEnvelope {
  return {
    id: randomUUID(),
    type,
    recordedAt: RECORDED_AT,
    timeZone: 'America/New_York',
    consentVersion: '1',
    payload,
    ...overrides,
  };
}

export function buildSurveyRecord(
  payload: Partial<SurveyResponse> = {},
  overrides: Partial<RecordEnvelope> = {},
): RecordEnvelope {
  const response: SurveyResponse = {
    surveyId: 'daily',
    date: '2027-03-10',
    definitionVersion: 1,
    answers: { fatigue: 4, pain: 0, mood: null, factors: ['heat'] },
    state: 'submitted',
    submittedAt: RECORDED_AT,
    ...payload,
  };
  return buildRecord('surveyResponse', response, overrides);
}

/** Sends `POST /sync` and returns the result of each record. Throws if the request fails as a whole. */
export async function uploadTestRecords(
  server: Server,
  { sessionToken }: Uploader,
  records: unknown[],
): Promise<UploadResult[]> {
  const { status, body } = await server.request('POST', '/sync', { sessionToken, body: { records } });
  if (status !== 200) throw new Error(`POST /sync returned status ${status}: ${JSON.stringify(body)}`);
  return body.results;
}

/** Returns the records on the first page of `GET /sync`. */
export async function downloadTestRecords(server: Server, { sessionToken }: Uploader): Promise<RecordEnvelope[]> {
  return (await server.request('GET', '/sync', { sessionToken })).body.records;
}
