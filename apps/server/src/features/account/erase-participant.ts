import { writeAuditEntry } from '../../audit/audit-log';
import type { Queryable } from '../../database/database';
import { defineJob, enqueueJob } from '../../jobs/job';
import { listConsentFileKeys } from '../consent/consent-files';
import { removeAccountRows } from './delete-account';
import { lockParticipantAccount, type ParticipantAction } from './withdraw-participant';

export const deleteFilesJob = defineJob<{ fileKeys: string[] }>({
  name: 'deleteFiles',
  async run({ fileKeys }, { fileStore }) {
    for (const key of fileKeys) await fileStore.deleteFile(key);
  },
});

/**
 * Removes everything of one participant except audit entries. A file store cannot roll back, so the files are deleted
 * by a job. The caller may also delete the returned `fileKeys` itself, after the commit.
 */
export async function eraseParticipant(
  transaction: Queryable,
  { participantId, actor, now }: ParticipantAction,
): Promise<{ fileKeys: string[] }> {
  const account = await lockParticipantAccount(transaction, participantId);
  const consents = await transaction
    .selectFrom('consents')
    .select(['participantId', 'id'])
    .where('participantId', '=', participantId)
    .execute();
  const fileKeys = consents.flatMap(listConsentFileKeys);

  await transaction.deleteFrom('participants').where('id', '=', participantId).execute();
  if (account) await removeAccountRows(transaction, account);
  await enqueueJob(transaction, deleteFilesJob, { fileKeys });
  await writeAuditEntry(transaction, { action: 'participant.erase', actor, participantId, occurredAt: now });
  return { fileKeys };
}
