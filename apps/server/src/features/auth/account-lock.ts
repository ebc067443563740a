import type { Queryable } from '../../database/database';
import { ApiError } from '../../http/api-error';

/** Locks the account's row, then its participant's. Every transaction that needs both takes them in this order. */
export async function lockAccount(
  transaction: Queryable,
  accountId: string,
): Promise<{ email: string; createdAt: Date; participantId: string | null }> {
  const account = await transaction
    .selectFrom('accounts')
    .select(['email', 'createdAt'])
    .where('id', '=', accountId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('participantWithdrawn'));
  const participant = await transaction
    .selectFrom('participants')
    .select('id')
    .where('accountId', '=', accountId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return { ...account, participantId: participant?.id ?? null };
}
