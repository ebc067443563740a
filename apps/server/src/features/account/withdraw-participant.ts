import { sql } from 'kysely';
import { writeAuditEntry } from '../../audit/audit-log';
import type { Queryable } from '../../database/database';
import { enqueueMail } from '../../mail/outbox';
import { lockAccount } from '../auth/account-lock';

export type ParticipantAction = { participantId: string; actor: string; now: Date };

type ConsentEnd = { participantId: string; studyId?: string; requestedAt: Date };

/** Ends the open consents of `studyId`, or of every study. None ends before it was signed. */
export async function endConsents(
  transaction: Queryable,
  { participantId, studyId, requestedAt }: ConsentEnd,
): Promise<void> {
  await transaction
    .updateTable('consents')
    .set({ withdrawnAt: sql`greatest(signed_at, ${requestedAt})` })
    .where('participantId', '=', participantId)
    .where('withdrawnAt', 'is', null)
    .$if(studyId !== undefined, (query) => query.where('studyId', '=', studyId!))
    .execute();
}

/** Makes every token of the account answer 401 `participantWithdrawn`, which clears its phone. */
export async function withdrawSessions(transaction: Queryable, accountId: string): Promise<void> {
  await transaction.updateTable('sessions').set({ isWithdrawn: true }).where('accountId', '=', accountId).execute();
}

/** Locks the participant and its account, if that has not been deleted, and returns the account. */
export async function lockParticipantAccount(
  transaction: Queryable,
  participantId: string,
): Promise<{ accountId: string; email: string } | null> {
  const { accountId } = await transaction
    .selectFrom('participants')
    .select('accountId')
    .where('id', '=', participantId)
    .executeTakeFirstOrThrow(() => new Error(`No participant has the id ${participantId}`));
  return accountId === null ? null : { accountId, email: (await lockAccount(transaction, accountId)).email };
}

/**
 * Ends every consent and session, and mails a confirmation. `requestedAt` precedes `now` for a request that was made
 * offline. Returns false, and changes nothing, if the participant has already withdrawn.
 */
export async function withdrawParticipant(
  transaction: Queryable,
  { participantId, actor, now, requestedAt = now }: ParticipantAction & { requestedAt?: Date },
): Promise<boolean> {
  const account = await lockParticipantAccount(transaction, participantId);
  const { numUpdatedRows } = await transaction
    .updateTable('participants')
    .set({ status: 'withdrawn' })
    .where('id', '=', participantId)
    .where('status', '!=', 'withdrawn')
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return false;

  await endConsents(transaction, { participantId, requestedAt });
  await writeAuditEntry(transaction, {
    action: 'participant.withdraw',
    actor,
    participantId,
    occurredAt: now,
    details: { requestedAt },
  });
  if (account) {
    const { accountId, email: recipient } = account;
    await withdrawSessions(transaction, accountId);
    await enqueueMail(transaction, {
      kind: 'withdrawalConfirmed',
      recipient,
      accountId,
      participantId,
      createdAt: now,
    });
  }
  return true;
}
