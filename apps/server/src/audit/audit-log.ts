import type { Queryable } from '../database/database';

/** The actor of what a participant does in the app. An admin command's actor is the operator's name. */
export const PARTICIPANT_ACTOR = 'participant';

export type AuditEntry = {
  /** `noun.verb`, such as `consent.sign`. */
  action: string;
  actor: string;
  occurredAt: Date;
  participantId?: string | null;
  /** Entries cannot be erased, so `details` must hold no name, address, answer or free text. */
  details?: Record<string, unknown>;
};

/** Call this in the transaction that makes the change that `entry` describes. */
export async function writeAuditEntry(transaction: Queryable, entry: AuditEntry): Promise<void> {
  await transaction
    .insertInto('auditEntries')
    .values({ ...entry, details: JSON.stringify(entry.details ?? {}) })
    .execute();
}
