import type { ChallengeAnswer, Session } from '@daymark/contracts';
import { ApiError } from '../../http/api-error';
import type { Services } from '../../services';
import { findChallenge, redeemChallenge } from './challenges';
import { hashPassword, verifyPassword } from './passwords';
import { replacePassword } from './replace-password';
import { createSession } from './sessions';

export async function signInWithPassword(
  services: Services,
  attempt: { email: string; password: string; clientAddress: string },
): Promise<Session> {
  const { database, clock } = services;
  const account = await database
    .selectFrom('accounts')
    .selectAll()
    .where('email', '=', attempt.email)
    .executeTakeFirst();
  const isCorrect = await verifyPassword(services, { ...attempt, passwordHash: account?.passwordHash ?? null });
  if (!account || !isCorrect) throw new ApiError('invalidCredentials');

  return database.transaction().execute(async (transaction) => {
    // A reset that committed during the verification must not leave a session for the old password.
    await transaction
      .selectFrom('accounts')
      .select('id')
      .where('id', '=', account.id)
      .where('passwordHash', '=', account.passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(() => new ApiError('invalidCredentials'));
    return createSession(transaction, account.id, clock.now());
  });
}

/** Completes a sign-up, a sign-in or a password reset, according to the challenge's purpose. */
export async function signInWithCode(
  services: Services,
  { challengeId, code, newPassword }: ChallengeAnswer & { newPassword?: string },
): Promise<Session> {
  const challenge = await findChallenge(services, challengeId, { purposes: ['signUp', 'signIn', 'resetPassword'] });
  const isReset = challenge.purpose === 'resetPassword';
  if (isReset && newPassword === undefined) {
    throw new ApiError('invalidRequest', 'newPassword: is required to reset a password');
  }
  await redeemChallenge(services, challenge, code);
  const newPasswordHash = isReset && newPassword ? await hashPassword(newPassword) : null;
  const now = services.clock.now();

  return services.database.transaction().execute(async (transaction) => {
    if (challenge.purpose === 'signUp') {
      await transaction
        .insertInto('accounts')
        .values({ email: challenge.email, passwordHash: challenge.passwordHash, createdAt: now })
        .onConflict((conflict) => conflict.column('email').doNothing())
        .execute();
    }
    const { id: accountId } = await transaction
      .selectFrom('accounts')
      .select('id')
      .where('email', '=', challenge.email)
      .forKeyShare()
      .executeTakeFirstOrThrow(() => new ApiError('invalidCode'));
    if (newPasswordHash) await replacePassword(transaction, { accountId, passwordHash: newPasswordHash, now });
    return createSession(transaction, accountId, now);
  });
}
