import { createHash, randomBytes } from 'node:crypto';
import type { Session } from '@daymark/contracts';
import { MS_PER_DAY, MS_PER_HOUR } from '@daymark/domain';
import type { Queryable } from '../../database/database';
import { ApiError } from '../../http/api-error';
import type { Services } from '../../services';
import { findSession } from './session-lookup';

export const SESSION_IDLE_TIMEOUT_MS = 90 * MS_PER_DAY;

/** `lastUsedAt` is written at most this often, so that most requests only read the session. */
const LAST_USED_RESOLUTION_MS = MS_PER_HOUR;

export type AccountSession = { tokenHash: Buffer; accountId: string; participantId: string | null };
export type ParticipantSession = AccountSession & { participantId: string };

function hashSessionToken(sessionToken: string): Buffer {
  return createHash('sha256').update(sessionToken).digest();
}

export async function createSession(database: Queryable, accountId: string, now: Date): Promise<Session> {
  const sessionToken = randomBytes(32).toString('base64url');
  await database
    .insertInto('sessions')
    .values({ tokenHash: hashSessionToken(sessionToken), accountId, createdAt: now, lastUsedAt: now })
    .execute();
  return { sessionToken, accountId };
}

export async function authenticateSession(
  { database, clock }: Services,
  sessionToken: string,
  { allowsExpired }: { allowsExpired: boolean },
): Promise<AccountSession> {
  const tokenHash = hashSessionToken(sessionToken);
  const row = await findSession(database, tokenHash);
  if (row?.isWithdrawn) throw new ApiError('participantWithdrawn');
  if (!row?.accountId) throw new ApiError('sessionInvalid');

  const now = clock.now();
  const idleTimeMs = now.getTime() - row.lastUsedAt.getTime();
  if (idleTimeMs > SESSION_IDLE_TIMEOUT_MS) {
    if (!allowsExpired) throw new ApiError('sessionInvalid');
  } else if (idleTimeMs > LAST_USED_RESOLUTION_MS) {
    await database.updateTable('sessions').set({ lastUsedAt: now }).where('tokenHash', '=', tokenHash).execute();
  }
  return { tokenHash, accountId: row.accountId, participantId: row.participantId };
}

/** Repeats the session check under a lock that the caller holds, since a withdrawal may have committed meanwhile. */
export async function assertSessionActive(transaction: Queryable, { tokenHash }: AccountSession): Promise<void> {
  const { isWithdrawn } = await transaction
    .selectFrom('sessions')
    .select('isWithdrawn')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirstOrThrow(() => new ApiError('sessionInvalid'));
  if (isWithdrawn) throw new ApiError('participantWithdrawn');
}

/** Withdrawn sessions stay, because their phones have yet to receive `participantWithdrawn`. */
export async function revokeSessions(database: Queryable, accountId: string, keptTokenHash?: Buffer): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('accountId', '=', accountId)
    .where('isWithdrawn', '=', false)
    .where('tokenHash', 'is distinct from', keptTokenHash ?? null)
    .execute();
}
