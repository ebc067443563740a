import { writeAuditEntry } from '../../audit/audit-log';
import type { Queryable } from '../../database/database';
import { enqueueMail } from '../../mail/outbox';
import { lockAccount } from '../auth/account-lock';
import { eraseFreeText } from '../sync';
import { withdrawParticipant, withdrawSessions } from './withdraw-participant';

/** Removes the account and every row that holds its address. */
export async function removeAccountRows(
  transaction: Queryable,
  { accountId, email }: { accountId: string; email: string },
): Promise<void> {
  await withdrawSessions(transaction, accountId);
  await transaction.deleteFrom('challenges').where('email', '=', email).execute();
  await transaction.deleteFrom('mailMessages').where('accountId', 'is', null).where('recipient', '=', email).execute();
  await transaction.deleteFrom('accounts').where('id', '=', accountId).execute();
}

/** Withdraws, then deletes the account, its address and all free text. Signed consents and coded data stay. */
export async function deleteAccount(
  transaction: Queryable,
  { accountId, actor, now }: { accountId: string; actor: string; now: Date },
): Promise<void> {
  const { email, participantId } = await lockAccount(transaction, accountId);
  if (participantId !== null) {
    await withdrawParticipant(transaction, { participantId, actor, now });
    await eraseFreeText(transaction, participantId);
  }
  await removeAccountRows(transaction, { accountId, email });
  await writeAuditEntry(transaction, { action: 'account.delete', actor, participantId, occurredAt: now });
  // This row is the address's last trace, and is deleted once the message is sent.
  await enqueueMail(transaction, { kind: 'accountDeleted', recipient: email, createdAt: now });
}
