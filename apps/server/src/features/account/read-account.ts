import type { Account, AccountExport, RecordEnvelope } from '@daymark/contracts';
import { PARTICIPANT_ACTOR, writeAuditEntry } from '../../audit/audit-log';
import type { Queryable } from '../../database/database';
import { ApiError } from '../../http/api-error';
import type { Services } from '../../services';
import type { AccountSession } from '../auth/sessions';
import { listConsentRecords, listReconsentStudyIds } from '../consent/consent-records';
import { getContentRevision } from '../content';
import { downloadRecords } from '../sync';

async function readAccountDetails(database: Queryable, accountId: string): Promise<AccountExport['account']> {
  const { email, passwordHash } = await database
    .selectFrom('accounts')
    .select(['email', 'passwordHash'])
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow(() => new ApiError('participantWithdrawn'));
  const participant = await database
    .selectFrom('participants')
    .select(['id', 'status', 'birthDate', 'createdAt'])
    .where('accountId', '=', accountId)
    .executeTakeFirst();
  return {
    accountId,
    email,
    hasPassword: passwordHash !== null,
    participant: participant ? { ...participant, createdAt: participant.createdAt.toISOString() } : null,
    consents: participant ? await listConsentRecords(database, participant.id) : [],
  };
}

export async function readAccount(database: Queryable, accountId: string): Promise<Account> {
  // Read first, so that a version published meanwhile shows as a new revision on the next request.
  const contentRevision = await getContentRevision(database);
  const details = await readAccountDetails(database, accountId);
  const reconsentStudyIds = details.participant ? await listReconsentStudyIds(database, details.participant.id) : [];
  return { ...details, reconsentStudyIds, contentRevision };
}

async function listAllRecords(database: Queryable, participantId: string): Promise<RecordEnvelope[]> {
  let page = await downloadRecords(database, participantId);
  const records = page.records;
  while (page.hasMore) {
    page = await downloadRecords(database, participantId, page.cursor);
    records.push(...page.records);
  }
  return records;
}

export async function exportAccount(
  { database, clock }: Services,
  { accountId, participantId }: AccountSession,
): Promise<AccountExport> {
  const occurredAt = clock.now();
  const account = await readAccountDetails(database, accountId);
  const records = participantId === null ? [] : await listAllRecords(database, participantId);
  await writeAuditEntry(database, { action: 'account.export', actor: PARTICIPANT_ACTOR, participantId, occurredAt });
  return { exportedAt: occurredAt.toISOString(), account, records };
}
