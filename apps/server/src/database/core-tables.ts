import type { ConsentRequest } from '@daymark/contracts';
import type { LocalDate } from '@daymark/domain';
import type { ColumnType, Generated } from 'kysely';
import type { MailKind } from '../mail/mail-templates';

/** Read as a parsed value; written as JSON text, because pg would send an array as a PostgreSQL array. */
export type JsonColumn<Value> = ColumnType<Value, string, string>;

export type ParticipantStatus = 'consented' | 'active' | 'withdrawn';
export type ChallengePurpose = 'signUp' | 'signIn' | 'resetPassword' | 'reauthenticate' | 'changeEmail';
export type MailStatus = 'queued' | 'retrying' | 'sent' | 'failed';

export type CoreTables = {
  /** One row. A restore replaces `epoch`. */
  databaseState: { epoch: Generated<string> };
  accounts: { id: Generated<string>; email: string; passwordHash: string | null; createdAt: Date };
  sessions: {
    tokenHash: Buffer;
    /** Null after the account is deleted. The row stays, so that its phone gets `participantWithdrawn`. */
    accountId: string | null;
    isWithdrawn: Generated<boolean>;
    createdAt: Date;
    lastUsedAt: Date;
  };
  challenges: {
    id: string;
    purpose: ChallengePurpose;
    email: string;
    /** The signed-in account that requested the code, for `reauthenticate` and `changeEmail`. */
    accountId: string | null;
    codeHmac: Buffer;
    /** The password of a sign-up, applied only if this challenge creates the account. */
    passwordHash: string | null;
    attemptCount: Generated<number>;
    expiresAt: Date;
  };
  rateLimits: { key: string; points: number; expire: number | null };
  participants: {
    id: Generated<string>;
    /** Null after the account is deleted. */
    accountId: string | null;
    /** The random id that stands for the participant in exports. */
    subjectId: Generated<string>;
    /** From -365 to -1; added to every date in an external export. */
    dateShiftDays: Generated<number>;
    birthDate: LocalDate;
    usResident: boolean;
    readsEnglish: boolean;
    ownsPhone: boolean;
    status: ParticipantStatus;
    /** The sequence number of the participant's newest record. It advances under the row lock. */
    lastSequence: Generated<number>;
    createdAt: Date;
  };
  /** An amendment adds a row and leaves the earlier one open. Withdrawal sets `withdrawnAt` on every open row. */
  consents: {
    participantId: string;
    id: string;
    arrivalOrder: Generated<number>;
    studyId: string;
    version: string;
    contentHash: string;
    signedName: string;
    signatureMethod: 'drawn' | 'typed';
    signatureUrl: string;
    pdfUrl: string | null;
    quizAttempts: JsonColumn<ConsentRequest['quizAttempts']>;
    signedAt: Date;
    signedDate: LocalDate;
    timeZone: string;
    receivedAt: Date;
    emailedAt: Date | null;
    withdrawnAt: Date | null;
  };
  mailMessages: {
    id: Generated<number>;
    kind: MailKind;
    recipient: string;
    accountId: string | null;
    participantId: string | null;
    /** The consent whose PDF is attached. */
    consentId: string | null;
    /** Null once the message is sent or has failed. */
    encryptedCode: Buffer | null;
    status: Generated<MailStatus>;
    attemptCount: Generated<number>;
    lastError: string | null;
    createdAt: Date;
    /** A message that carries a code is not sent after the code has expired. */
    expiresAt: Date | null;
    sentAt: Date | null;
  };
  auditEntries: {
    id: Generated<number>;
    occurredAt: Date;
    actor: string;
    action: string;
    participantId: string | null;
    details: JsonColumn<Record<string, unknown>>;
  };
};
