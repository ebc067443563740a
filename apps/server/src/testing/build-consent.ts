import { randomUUID } from 'node:crypto';
import { MAIN_STUDY_ID, type ConsentRecord, type ConsentRequest } from '@daymark/contracts';
import { findNewestConsentDocument } from '../features/content';
import type { Services } from '../services';
import { createAccount, type TestAccount } from './enroll-participant';
import type { TestServer } from './test-server';

export const ELIGIBLE_ANSWERS = { birthDate: '1985-06-15', usResident: true, readsEnglish: true, ownsPhone: true };

/** Builds a valid body of `POST /consent` for the newest version of the study, signed at the server's time. */
export async function buildConsentRequest(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  overrides: Partial<ConsentRequest> = {},
): Promise<ConsentRequest> {
  const studyId = overrides.studyId ?? MAIN_STUDY_ID;
  const document = await findNewestConsentDocument(database, studyId);
  if (!document) throw new Error(`No consent document is published for studyId "${studyId}"`);
  const signedAt = clock.now().toISOString();
  return {
    id: randomUUID(),
    studyId,
    version: document.version,
    contentHash: document.contentHash,
    signedName: 'Test Participant',
    signature: { method: 'typed', text: 'Test Participant' },
    signedAt,
    signedDate: signedAt.slice(0, 10),
    timeZone: 'America/New_York',
    quizAttempts: document.quiz.map(({ id, correctOptionId }) => ({ questionId: id, optionId: correctOptionId })),
    eligibility: ELIGIBLE_ANSWERS,
    ...overrides,
  };
}

/** Signs through `POST /consent`, which stores the signature and queues the PDF. */
export async function postConsent(
  server: TestServer,
  { sessionToken }: { sessionToken: string },
  overrides?: Partial<ConsentRequest>,
): ReturnType<TestServer['request']> {
  return server.request('POST', '/consent', { sessionToken, body: await buildConsentRequest(server, overrides) });
}

/** Creates an account and joins the main study through `POST /consent`. */
export async function joinStudy(
  server: TestServer,
  overrides?: Partial<ConsentRequest>,
): Promise<TestAccount & { participantId: string; consent: ConsentRecord }> {
  const account = await createAccount(server);
  const { status, body } = await postConsent(server, account, overrides);
  if (status !== 200) throw new Error(`POST /consent returned ${status}: ${JSON.stringify(body)}`);
  return { ...account, participantId: body.participantId, consent: body };
}
