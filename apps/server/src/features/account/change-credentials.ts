import type { ChallengeAnswer, Reauthentication } from '@daymark/contracts';
import { PARTICIPANT_ACTOR, writeAuditEntry } from '../../audit/audit-log';
import { ApiError } from '../../http/api-error';
import { enqueueMail } from '../../mail/outbox';
import type { Services } from '../../services';
import { lockAccount } from '../auth/account-lock';
import { createChallenge, findChallenge, redeemChallenge } from '../auth/challenges';
import { hashPassword } from '../auth/passwords';
import { replacePassword } from '../auth/replace-password';
import { assertSessionActive } from '../auth/sessions';
import { verifyReauthentication, type AccountRequest } from './reauthenticate';

const UNIQUE_VIOLATION = '23505';

export async function changePassword(
  request: AccountRequest<{ reauthentication: Reauthentication; newPassword: string }>,
  services: Services,
): Promise<void> {
  await verifyReauthentication(request, services);
  const { accountId, tokenHash } = request.session;
  const passwordHash = await hashPassword(request.body.newPassword);
  await services.database.transaction().execute(async (transaction) => {
    await lockAccount(transaction, accountId);
    await assertSessionActive(transaction, request.session);
    await replacePassword(transaction, {
      accountId,
      passwordHash,
      keptTokenHash: tokenHash,
      now: services.clock.now(),
    });
  });
}

export async function requestEmailChange(
  request: AccountRequest<{ reauthentication: Reauthentication; newEmail: string }>,
  services: Services,
): Promise<{ challengeId: string }> {
  await verifyReauthentication(request, services);
  return createChallenge(services, {
    purpose: 'changeEmail',
    email: request.body.newEmail,
    accountId: request.session.accountId,
    clientAddress: request.getClientAddress(),
  });
}

export async function confirmEmailChange(
  { session, body }: AccountRequest<ChallengeAnswer>,
  services: Services,
): Promise<{ email: string }> {
  const { accountId } = session;
  const challenge = await findChallenge(services, body.challengeId, { purposes: ['changeEmail'], accountId });
  await redeemChallenge(services, challenge, body.code);
  const { email } = challenge;
  const now = services.clock.now();

  await services.database.transaction().execute(async (transaction) => {
    const { email: oldEmail, participantId } = await lockAccount(transaction, accountId);
    await assertSessionActive(transaction, session);
    try {
      await transaction.updateTable('accounts').set({ email }).where('id', '=', accountId).execute();
    } catch (error) {
      if ((error as { code?: string }).code !== UNIQUE_VIOLATION) throw error;
      throw new ApiError('invalidCode', 'That address now has its own account. Please choose another.');
    }
    // The old mailbox gets nothing further that opens the account, and no consent form.
    await transaction.deleteFrom('challenges').where('email', '=', oldEmail).execute();
    await transaction
      .updateTable('mailMessages')
      .set({ recipient: email })
      .where('accountId', '=', accountId)
      .where('kind', '=', 'consentCopy')
      .where('status', '!=', 'sent')
      .execute();
    await enqueueMail(transaction, { kind: 'emailChanged', recipient: oldEmail, accountId, createdAt: now });
    const auditEntry = { action: 'account.changeEmail', actor: PARTICIPANT_ACTOR, participantId, occurredAt: now };
    await writeAuditEntry(transaction, auditEntry);
  });
  return { email };
}
