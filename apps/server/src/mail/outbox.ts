import type { Insertable } from 'kysely';
import type { Queryable } from '../database/database';
import type { Tables } from '../database/tables';
import { enqueueJob } from '../jobs/job';
import { sendMailJob } from './send-mail-job';

/** The message is sent only if `transaction` commits. */
export async function enqueueMail(transaction: Queryable, message: Insertable<Tables['mailMessages']>): Promise<void> {
  const { id } = await transaction.insertInto('mailMessages').values(message).returning('id').executeTakeFirstOrThrow();
  await enqueueJob(transaction, sendMailJob, { messageId: id });
}

/**
 * Queues an immediate attempt. Returns false for a message that does not exist, was sent, or carried a code that has
 * since been discarded; its recipient asks for a new one.
 */
export async function retryMail(transaction: Queryable, messageId: number): Promise<boolean> {
  const message = await transaction
    .updateTable('mailMessages')
    .set({ status: 'retrying' })
    .where('id', '=', messageId)
    .where('status', '!=', 'sent')
    .where((where) => where('expiresAt', 'is', null).or('status', '!=', 'failed'))
    .returning('id')
    .executeTakeFirst();
  if (message) await enqueueJob(transaction, sendMailJob, { messageId });
  return message !== undefined;
}
