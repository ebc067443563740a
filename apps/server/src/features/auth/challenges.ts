import { randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import type { ChallengeAnswer } from '@daymark/contracts';
import { MS_PER_MINUTE } from '@daymark/domain';
import type { Selectable } from 'kysely';
import type { ChallengePurpose } from '../../database/core-tables';
import type { Tables } from '../../database/tables';
import { ApiError } from '../../http/api-error';
import type { MailKind } from '../../mail/mail-templates';
import { enqueueMail } from '../../mail/outbox';
import { computeHmac, encryptText } from '../../secrets';
import type { Services } from '../../services';
import { lockAccount } from './account-lock';
import { hashPassword } from './passwords';
import { consumeRateLimit } from './rate-limits';

const CODE_LIFETIME_MS = 10 * MS_PER_MINUTE;
const MAXIMUM_ATTEMPT_COUNT = 5;

export type Challenge = Selectable<Tables['challenges']>;

/** The mail for each purpose, by whether the address has an account. Only the mailbox's owner learns which. */
const MAIL_KINDS: Record<ChallengePurpose, { withAccount: MailKind; withoutAccount: MailKind }> = {
  signUp: { withAccount: 'existingAccountCode', withoutAccount: 'signUpCode' },
  signIn: { withAccount: 'signInCode', withoutAccount: 'unknownAddress' },
  resetPassword: { withAccount: 'resetPasswordCode', withoutAccount: 'unknownAddress' },
  reauthenticate: { withAccount: 'reauthenticationCode', withoutAccount: 'unknownAddress' },
  changeEmail: { withAccount: 'addressInUse', withoutAccount: 'changeEmailCode' },
};
const MAIL_KINDS_WITHOUT_CODE: MailKind[] = ['unknownAddress', 'addressInUse'];

function computeCodeHmac({ config }: Services, { challengeId, code }: ChallengeAnswer): Buffer {
  return computeHmac(config.authSecret, 'code', `${challengeId}:${code}`);
}

type ChallengeRequest = {
  purpose: ChallengePurpose;
  email: string;
  clientAddress: string;
  password?: string;
  accountId?: string;
};

/** Stores a challenge and queues its mail. It does the same work whether or not `email` has an account. */
export async function createChallenge(services: Services, request: ChallengeRequest): Promise<{ challengeId: string }> {
  const { purpose, email, password, accountId } = request;
  await consumeRateLimit(services, 'codeMailsPerClient', request.clientAddress);
  await consumeRateLimit(services, 'codeMailsPerEmail', email);

  const challengeId = randomBytes(18).toString('base64url');
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const codeHmac = computeCodeHmac(services, { challengeId, code });
  const passwordHash = password === undefined ? null : await hashPassword(password);
  const createdAt = services.clock.now();
  const expiresAt = new Date(createdAt.getTime() + CODE_LIFETIME_MS);

  await services.database.transaction().execute(async (transaction) => {
    // The locks keep an account from being deleted before the rows that refer to it are inserted.
    if (accountId !== undefined) await lockAccount(transaction, accountId);
    const owner = await transaction
      .selectFrom('accounts')
      .select('id')
      .where('email', '=', email)
      .forKeyShare()
      .executeTakeFirst();
    const kind = MAIL_KINDS[purpose][owner ? 'withAccount' : 'withoutAccount'];
    const encryptedCode = MAIL_KINDS_WITHOUT_CODE.includes(kind) ? null : encryptText(services.config.authSecret, code);
    await transaction
      .insertInto('challenges')
      .values({ id: challengeId, purpose, email, accountId, codeHmac, passwordHash, expiresAt })
      .execute();
    await enqueueMail(transaction, {
      kind,
      recipient: email,
      // Mail to a new address belongs to the account that asked for it, and is deleted with that account.
      accountId: owner?.id ?? accountId,
      encryptedCode,
      createdAt,
      expiresAt,
    });
  });
  return { challengeId };
}

/** Returns the unexpired challenge with that id, if it has one of `purposes` and was requested by `accountId`. */
export async function findChallenge(
  { database, clock }: Services,
  challengeId: string,
  { purposes, accountId = null }: { purposes: ChallengePurpose[]; accountId?: string | null },
): Promise<Challenge> {
  return database
    .selectFrom('challenges')
    .selectAll()
    .where('id', '=', challengeId)
    .where('purpose', 'in', purposes)
    .where('accountId', 'is not distinct from', accountId)
    .where('expiresAt', '>', clock.now())
    .executeTakeFirstOrThrow(() => new ApiError('invalidCode'));
}

/** Deletes `challenge` if `code` is right. Otherwise counts the attempt and throws. */
export async function redeemChallenge(services: Services, challenge: Challenge, code: string): Promise<void> {
  const { database } = services;
  await database
    .updateTable('challenges')
    .set((expression) => ({ attemptCount: expression('attemptCount', '+', 1) }))
    .where('id', '=', challenge.id)
    .where('attemptCount', '<', MAXIMUM_ATTEMPT_COUNT)
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('invalidCode', 'That code can no longer be used. Ask for a new one.'));
  const failureLimit = await consumeRateLimit(services, 'codeFailuresPerEmail', challenge.email);
  if (!timingSafeEqual(challenge.codeHmac, computeCodeHmac(services, { challengeId: challenge.id, code }))) {
    throw new ApiError('invalidCode');
  }
  await failureLimit.refund();
  await database
    .deleteFrom('challenges')
    .where('id', '=', challenge.id)
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('invalidCode'));
}
