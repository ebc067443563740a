import { randomUUID } from 'node:crypto';
import { MAIN_STUDY_ID, type Session } from '@daymark/contracts';
import { createSession } from '../features/auth/sessions';
import type { Services } from '../services';

/** Early enough that a test can upload more than a year of history. */
const DEFAULT_SIGNED_AT = '2025-01-06T15:00:00.000Z';

type TestServices = Pick<Services, 'database' | 'clock'>;

export type TestAccount = Session & { email: string };
export type TestParticipant = TestAccount & { participantId: string; consentId: string; consentVersion: string };

export function buildEmail(): string {
  return `person-${randomUUID()}@example.org`;
}

/** Inserts a signed-in account that has not consented. */
export async function createAccount({ database, clock }: TestServices, email = buildEmail()): Promise<TestAccount> {
  const { id } = await database
    .insertInto('accounts')
    .values({ email, createdAt: clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { email, ...(await createSession(database, id, clock.now())) };
}

/** Inserts a consent to the newest published version of `studyId`, without files or mail. */
export async function insertConsent(
  { database }: TestServices,
  participantId: string,
  { studyId = MAIN_STUDY_ID, signedAt = DEFAULT_SIGNED_AT }: { studyId?: string; signedAt?: Date | string } = {},
): Promise<{ consentId: string; consentVersion: string }> {
  const document = await database
    .selectFrom('consentDocuments')
    .select(['version', 'contentHash'])
    .where('studyId', '=', studyId)
    .orderBy('publicationOrder', 'desc')
    .executeTakeFirst();
  const { version, contentHash } = document ?? { version: '1', contentHash: '0'.repeat(64) };
  const id = randomUUID();
  await database
    .insertInto('consents')
    .values({
      participantId,
      id,
      studyId,
      version,
      contentHash,
      signedName: 'Test Participant',
      signatureMethod: 'typed',
      signatureUrl: `/consents/${id}/signature`,
      quizAttempts: '[]',
      signedAt: new Date(signedAt),
      signedDate: new Date(signedAt).toISOString().slice(0, 10),
      timeZone: 'America/New_York',
      receivedAt: new Date(signedAt),
    })
    .execute();
  return { consentId: id, consentVersion: version };
}

/** Inserts an account, a session, a participant and a consent to the main study, without files or mail. */
export async function enrollParticipant(
  services: TestServices,
  options: { email?: string; birthDate?: string; signedAt?: Date | string } = {},
): Promise<TestParticipant> {
  const { birthDate = '1985-06-15', signedAt = DEFAULT_SIGNED_AT } = options;
  const account = await createAccount(services, options.email);
  const { id: participantId } = await services.database
    .insertInto('participants')
    .values({
      accountId: account.accountId,
      birthDate,
      usResident: true,
      readsEnglish: true,
      ownsPhone: true,
      status: 'consented',
      createdAt: new Date(signedAt),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { ...account, participantId, ...(await insertConsent(services, participantId, { signedAt })) };
}
