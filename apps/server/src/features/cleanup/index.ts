import { MS_PER_DAY } from '@daymark/domain';
import { defineJob } from '../../jobs/job';
import type { Services } from '../../services';
import { SESSION_IDLE_TIMEOUT_MS } from '../auth/sessions';
import type { Feature } from '../feature';

/** A participant's expired session is kept this long, so that a phone that was offline can still send its withdrawal. */
const WITHDRAWAL_GRACE_PERIOD_MS = 365 * MS_PER_DAY;

/** How long code mail, and undelivered mail to an address without an account, stays listed. */
const TRANSIENT_MAIL_RETENTION_MS = 7 * MS_PER_DAY;

export async function removeExpiredRows({ database, clock }: Services): Promise<void> {
  const getCutoff = (ageMs: number): Date => new Date(clock.now().getTime() - ageMs);
  const idleCutoff = getCutoff(SESSION_IDLE_TIMEOUT_MS);
  const participantAccountIds = database
    .selectFrom('participants')
    .select('accountId')
    .where('accountId', 'is not', null);

  await database.deleteFrom('challenges').where('expiresAt', '<=', clock.now()).execute();
  // rate-limiter-flexible writes `expire` from the system clock.
  await database.deleteFrom('rateLimits').where('expire', '<', Date.now()).execute();
  await database
    .deleteFrom('mailMessages')
    .where('createdAt', '<', getCutoff(TRANSIENT_MAIL_RETENTION_MS))
    .where((where) => where('accountId', 'is', null).or('expiresAt', 'is not', null))
    .execute();
  await database
    .deleteFrom('sessions')
    .where('lastUsedAt', '<', idleCutoff)
    .where((where) =>
      where('lastUsedAt', '<', getCutoff(SESSION_IDLE_TIMEOUT_MS + WITHDRAWAL_GRACE_PERIOD_MS)).or(
        where('isWithdrawn', '=', false).and('accountId', 'not in', participantAccountIds),
      ),
    )
    .execute();
  await database
    .deleteFrom('accounts')
    .where('createdAt', '<', idleCutoff)
    .where(({ not, exists, selectFrom, and }) =>
      and([
        not(exists(selectFrom('participants').select('id').whereRef('accountId', '=', 'accounts.id'))),
        not(exists(selectFrom('sessions').select('tokenHash').whereRef('accountId', '=', 'accounts.id'))),
      ]),
    )
    .execute();
}

const cleanupJob = defineJob({
  name: 'removeExpiredRows',
  schedule: '17 * * * *',
  run: (_payload, services) => removeExpiredRows(services),
});

export const cleanupFeature: Feature = { routes: [], jobs: [cleanupJob] };
