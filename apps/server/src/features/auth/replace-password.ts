import type { Queryable } from '../../database/database';
import { enqueueMail } from '../../mail/outbox';
import { revokeSessions } from './sessions';

type PasswordReplacement = { accountId: string; passwordHash: string; keptTokenHash?: Buffer; now: Date };

/** Stores the password, revokes every session but `keptTokenHash`, and notifies the account's address. */
export async function replacePassword(transaction: Queryable, replacement: PasswordReplacement): Promise<void> {
  const { accountId, passwordHash, keptTokenHash, now } = replacement;
  const { email } = await transaction
    .updateTable('accounts')
    .set({ passwordHash })
    .where('id', '=', accountId)
    .returning('email')
    .executeTakeFirstOrThrow();
  await revokeSessions(transaction, accountId, keptTokenHash);
  // An address change that a revoked session started must not complete.
  await transaction.deleteFrom('challenges').where('accountId', '=', accountId).execute();
  await enqueueMail(transaction, { kind: 'passwordChanged', recipient: email, accountId, createdAt: now });
}
