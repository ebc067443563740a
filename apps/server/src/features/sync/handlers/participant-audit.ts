import { PARTICIPANT_ACTOR, writeAuditEntry } from '../../../audit/audit-log';
import type { UploadContext } from '../../../records/record-handler';

export function auditParticipantChange(
  { transaction, participantId, receivedAt }: UploadContext,
  action: string,
  details: Record<string, unknown>,
): Promise<void> {
  return writeAuditEntry(transaction, {
    action,
    actor: PARTICIPANT_ACTOR,
    participantId,
    occurredAt: receivedAt,
    details,
  });
}
