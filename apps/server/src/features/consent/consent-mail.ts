import type { Queryable } from '../../database/database';
import { enqueueMail } from '../../mail/outbox';

/** Queues the consent's PDF for the account's current address. Returns false if the account was deleted. */
export async function enqueueConsentCopy(
  transaction: Queryable,
  { participantId, consentId, now }: { participantId: string; consentId: string; now: Date },
): Promise<boolean> {
  const account = await transaction
    .selectFrom('accounts')
    .innerJoin('participants', 'participants.accountId', 'accounts.id')
    .select(['accountId', 'email as recipient'])
    .where('participants.id', '=', participantId)
    .executeTakeFirst();
  if (!account) return false;
  await enqueueMail(transaction, { ...account, kind: 'consentCopy', participantId, consentId, createdAt: now });
  return true;
}
