import { hash, verify } from '@node-rs/argon2';
import type { Services } from '../../services';
import { consumeRateLimit } from './rate-limits';

/** Argon2id is the library's default algorithm. `memoryCost` is in KiB. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Keyboards compose accents differently, so a password is normalized first. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'), ARGON2_OPTIONS);
}

type PasswordAttempt = { email: string; password: string; passwordHash: string | null; clientAddress: string };

/** Takes as long without a `passwordHash` as with one, so that timing does not reveal who has an account. */
export async function verifyPassword(services: Services, attempt: PasswordAttempt): Promise<boolean> {
  const clientLimit = await consumeRateLimit(services, 'passwordFailuresPerClient', attempt.clientAddress);
  const emailLimit = await consumeRateLimit(services, 'passwordFailuresPerEmail', attempt.email);
  if (attempt.passwordHash === null) {
    await hashPassword(attempt.password);
    return false;
  }
  const isCorrect = await verify(attempt.passwordHash, attempt.password.normalize('NFKC'));
  if (isCorrect) await Promise.all([clientLimit.refund(), emailLimit.refund()]);
  return isCorrect;
}
