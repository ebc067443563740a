import { randomUUID } from 'node:crypto';
import { findOpenConsent, MAIN_STUDY_ID, type ConsentRecord } from '@daymark/contracts';
import { addDays, getStartOfDay, toLocalDate } from '@daymark/domain';
import { hashPassword } from '../features/auth/passwords';
import { authenticateSession, createSession } from '../features/auth/sessions';
import { listConsentRecords } from '../features/consent/consent-records';
import { signConsent } from '../features/consent/sign-consent';
import { findNewestConsentDocument } from '../features/content';
import { uploadRecords } from '../features/sync';
import type { Services } from '../services';
import { buildDemoHistory, getTimeZone } from './history';

export const DEMO_SIGN_IN = { email: 'demo@example.org', password: 'quiet evening journal' };
export const DEMO_DAY_COUNT = 120;
const DEMO_NAME = 'Demo Participant';

/** Resets the password of an existing account, so that the printed sign-in always works. */
async function upsertDemoAccount({ database }: Services, createdAt: Date): Promise<string> {
  const passwordHash = await hashPassword(DEMO_SIGN_IN.password);
  const { id } = await database
    .insertInto('accounts')
    .values({ email: DEMO_SIGN_IN.email, passwordHash, createdAt })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ passwordHash }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Signs the main consent unless one is open, and returns every consent of the demo participant. */
async function enrollDemoParticipant(services: Services): Promise<ConsentRecord[]> {
  const { database, clock } = services;
  const joinedAt = getStartOfDay(addDays(toLocalDate(clock.now()), -DEMO_DAY_COUNT));
  const { sessionToken } = await createSession(database, await upsertDemoAccount(services, joinedAt), clock.now());
  const session = await authenticateSession(services, sessionToken, { allowsExpired: false });
  const consents = session.participantId ? await listConsentRecords(database, session.participantId) : [];
  if (findOpenConsent(consents, MAIN_STUDY_ID)) return consents;

  const document = await findNewestConsentDocument(database, MAIN_STUDY_ID);
  if (!document) throw new Error(`study-content/consents/${MAIN_STUDY_ID} has no consent document`);
  const signedAt = consents.length > 0 ? clock.now() : joinedAt;
  const consent = await signConsent({ ...services, clock: { now: () => signedAt } }, session, {
    id: randomUUID(),
    studyId: MAIN_STUDY_ID,
    version: document.version,
    contentHash: document.contentHash,
    signedName: DEMO_NAME,
    signature: { method: 'typed', text: DEMO_NAME },
    signedAt: signedAt.toISOString(),
    signedDate: toLocalDate(signedAt),
    timeZone: getTimeZone(),
    quizAttempts: document.quiz.map(({ id, correctOptionId }) => ({ questionId: id, optionId: correctOptionId })),
    eligibility: { birthDate: '1984-05-12', usResident: true, readsEnglish: true, ownsPhone: true },
  });
  return [...consents, consent];
}

/** Creates the demo participant if needed, and uploads its history through yesterday. Today's survey stays open. */
export async function seedDemoParticipant(services: Services): Promise<{ participantId: string }> {
  const { database, clock } = services;
  const [firstConsent] = await enrollDemoParticipant(services);
  const { participantId, signedDate, version } = firstConsent!;
  const storedRecords = await database
    .selectFrom('records')
    .select('id')
    .where('participantId', '=', participantId)
    .execute();
  const storedIds = new Set(storedRecords.map(({ id }) => id));
  const range = { from: signedDate, to: addDays(toLocalDate(clock.now()), -1) };
  const records = buildDemoHistory(range, version).filter(({ id }) => !storedIds.has(id));

  const results = await uploadRecords(database, { participantId, records, receivedAt: clock.now() });
  // Other rejections are expected after the demo participant has withdrawn or turned off sharing.
  const invalidResult = results.find(({ error }) => error?.code === 'invalidRecord');
  if (invalidResult) throw new Error(`Demo record ${invalidResult.id} is invalid: ${invalidResult.error?.message}`);
  return { participantId };
}
