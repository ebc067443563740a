import { sql, type Selectable } from 'kysely';
import type { Queryable } from '../database/database';
import type { Tables } from '../database/tables';
import { getConsentFileKey } from '../features/consent/consent-files';
import { defineJob } from '../jobs/job';
import { decryptText } from '../secrets';
import type { Services } from '../services';
import { renderMail } from './render-mail';
import { createSmtpTransport, describeSmtpError, isRecipientRefused, type SmtpError } from './smtp-transport';

type MailMessage = Selectable<Tables['mailMessages']>;

async function readAttachments(
  { participantId, consentId }: MailMessage,
  { fileStore }: Services,
): Promise<{ filename: string; content: Buffer }[]> {
  if (participantId === null || consentId === null) return [];
  const content = await fileStore.readFile(getConsentFileKey({ participantId, id: consentId }, 'pdf'));
  if (content === null) throw Object.assign(new Error('The consent PDF is not in the file store'), { code: 'ENOENT' });
  return [{ filename: 'daymark-consent.pdf', content }];
}

async function transmitMessage(message: MailMessage, services: Services): Promise<void> {
  const { authSecret, smtpUrl, mailFrom } = services.config;
  const code = message.encryptedCode && decryptText(authSecret, message.encryptedCode);
  await createSmtpTransport(smtpUrl).sendMail({
    ...(await renderMail(message.kind, code)),
    from: mailFrom,
    to: { name: '', address: message.recipient },
    headers: { 'Auto-Submitted': 'auto-generated' },
    attachments: await readAttachments(message, services),
  });
}

async function recordSuccess(transaction: Queryable, message: MailMessage, sentAt: Date): Promise<void> {
  if (message.consentId !== null) {
    await transaction
      .updateTable('consents')
      .set({ emailedAt: sentAt })
      .where('participantId', '=', message.participantId)
      .where('id', '=', message.consentId)
      .execute();
  }
  if (message.accountId === null) {
    // The recipient has no account, so the address is not kept.
    await transaction.deleteFrom('mailMessages').where('id', '=', message.id).execute();
    return;
  }
  await transaction
    .updateTable('mailMessages')
    .set({ status: 'sent', sentAt, encryptedCode: null, lastError: null, attemptCount: message.attemptCount + 1 })
    .where('id', '=', message.id)
    .execute();
}

async function recordFailure(
  transaction: Queryable,
  message: MailMessage,
  { lastError, isFinal }: { lastError: string; isFinal: boolean },
): Promise<void> {
  await transaction
    .updateTable('mailMessages')
    .set({ lastError, attemptCount: message.attemptCount + 1 })
    .set(isFinal ? { status: 'failed', encryptedCode: null } : { status: 'retrying' })
    .where('id', '=', message.id)
    .execute();
}

/** Returns the error if the attempt should be repeated. */
async function attemptDelivery(transaction: Queryable, messageId: number, services: Services): Promise<Error | null> {
  // An operator's retry can queue a second job for one message; the lock lets only one of them send it.
  await sql`select pg_advisory_xact_lock(hashtext('daymark.mail'), hashtext(${String(messageId)}))`.execute(
    transaction,
  );
  const message = await transaction
    .selectFrom('mailMessages')
    .selectAll()
    .where('id', '=', messageId)
    .where('status', 'in', ['queued', 'retrying'])
    .executeTakeFirst();
  if (!message) return null;
  if (message.expiresAt !== null && message.expiresAt <= services.clock.now()) {
    await recordFailure(transaction, message, { lastError: 'expired before it could be sent', isFinal: true });
    return null;
  }

  const error = await transmitMessage(message, services).catch((smtpError: SmtpError) => smtpError);
  if (!error) {
    await recordSuccess(transaction, message, services.clock.now());
    return null;
  }
  const failure = { lastError: describeSmtpError(error), isFinal: isRecipientRefused(error) };
  services.logger.warn({ messageId, kind: message.kind, ...failure }, 'mail not sent');
  await recordFailure(transaction, message, failure);
  // graphile-worker stores the message of a job's error, so it gets the description without the address.
  return failure.isFinal ? null : new Error(failure.lastError);
}

export const sendMailJob = defineJob<{ messageId: number }>({
  name: 'sendMail',
  async run({ messageId }, services) {
    const error = await services.database
      .transaction()
      .execute((transaction) => attemptDelivery(transaction, messageId, services));
    if (error) throw error;
  },
});
