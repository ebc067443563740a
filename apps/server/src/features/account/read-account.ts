import type { Account } from '@daymark/contracts';
import type { Queryable } from '../../database/database';
import { ApiError } from '../../http/api-error';
import { listConsentRecords, listReconsentStudyIds } from '../consent/consent-records';
import { getContentRevision } from '../content';

export function readCredentials(
  database: Queryable,
  accountId: string,
): Promise<{ email: string; passwordHash: string | null }> {
  return database
    .selectFrom('accounts')
    .select(['email', 'passwordHash'])
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow(() => new ApiError('participantWithdrawn'));
}

export async function readAccount(database: Queryable, accountId: string): Promise<Account> {
  // Read first, so that a version published meanwhile shows as a new revision on the next request.
  const contentRevision = await getContentRevision(database);
  const { email, passwordHash } = await readCredentials(database, accountId);
  const participant = await database
    .selectFrom('participants')
    .select(['id', 'status', 'birthDate', 'createdAt'])
    .where('accountId', '=', accountId)
    .executeTakeFirst();
  return {
    accountId,
    email,
    hasPassword: passwordHash !== null,
    participant: participant ? { ...participant, createdAt: participant.createdAt.toISOString() } : null,
    consents: participant ? await listConsentRecords(database, participant.id) : [],
    reconsentStudyIds: participant ? await listReconsentStudyIds(database, participant.id) : [],
    contentRevision,
  };
}
