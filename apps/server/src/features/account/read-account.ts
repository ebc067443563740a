import type { Account } from '@daymark/contracts';
import type { Queryable } from '../../database/database';
import { definePreparedStatement } from '../../database/prepared-statement';
import { ApiError } from '../../http/api-error';
import { listConsentRecords, listReconsentStudyIds } from '../consent/consent-records';
import { getContentRevision } from '../content';

type AccountRow = Pick<Account, 'email' | 'hasPassword' | 'participant'>;

const selectAccount = definePreparedStatement<AccountRow>(
  'select-account',
  `select email, password_hash is not null as has_password,
    (
      select json_build_object('id', id, 'status', status, 'birthDate', birth_date, 'createdAt', created_at)
      from participants where account_id = accounts.id
    ) as participant
  from accounts where id = $1`,
);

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
  const [account] = await selectAccount(database, [accountId]);
  if (!account) throw new ApiError('participantWithdrawn');
  const { email, hasPassword, participant } = account;
  return {
    accountId,
    email,
    hasPassword,
    participant: participant && { ...participant, createdAt: new Date(participant.createdAt).toISOString() },
    consents: participant ? await listConsentRecords(database, participant.id) : [],
    reconsentStudyIds: participant ? await listReconsentStudyIds(database, participant.id) : [],
    contentRevision,
  };
}
