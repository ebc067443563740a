import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../../http/api-error';
import { computeHmac } from '../../secrets';
import type { Services } from '../../services';

const PASSWORD_MESSAGE = 'Too many wrong passwords. Use a code instead, or try again in 15 minutes.';
const MAIL_MESSAGE = "We've sent a lot of codes. Use your password, or ask for a new code in an hour.";

/** `duration` is in seconds. The limits per client are high, because a carrier puts many phones behind one address. */
export const RATE_LIMITS = {
  codeFailuresPerEmail: {
    points: 10,
    duration: 86_400,
    message: 'Too many wrong codes. Use your password, or try again tomorrow.',
  },
  passwordFailuresPerEmail: { points: 10, duration: 900, message: PASSWORD_MESSAGE },
  passwordFailuresPerClient: { points: 100, duration: 900, message: PASSWORD_MESSAGE },
  codeMailsPerEmail: { points: 10, duration: 3600, message: MAIL_MESSAGE },
  codeMailsPerClient: { points: 300, duration: 3600, message: MAIL_MESSAGE },
  consentsPerAccount: { points: 30, duration: 3600, message: 'Too many consent forms. Please try again in an hour.' },
};

type RateLimitName = keyof typeof RATE_LIMITS;

/**
 * Counts one attempt by `subject`, or throws `rateLimited`. An attempt is counted before it is checked, so that
 * parallel guesses cannot exceed the limit; a successful one calls `refund`. Never call this inside a transaction,
 * because it takes its own connection.
 */
export async function consumeRateLimit(
  { database, config }: Services,
  name: RateLimitName,
  subject: string,
): Promise<{ refund(): Promise<unknown> }> {
  const { points, duration, message } = RATE_LIMITS[name];
  const limiter = new RateLimiterPostgres({
    points,
    duration,
    keyPrefix: name,
    storeClient: database.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
  const key = computeHmac(config.authSecret, 'rateLimit', subject).toString('base64url');
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new ApiError('rateLimited', message, Math.ceil(rejection.msBeforeNext / 1000));
  }
  return { refund: () => limiter.reward(key) };
}
