export type { AccountStore } from './account-store';
export * from './account/consent-state';
export * from './account/enrollment-stage';
export * from './account/profile';
export * from './account/sharing';
export * from './account/study-content';
export type { ApiClient } from './api/api-client';
export * from './api/api-errors';
export { createId } from './create-id';
export { defineStoredValue, type StoredValue, type ValueStore } from './database/value-store';
export * from './hooks/use-account-request';
export * from './hooks/use-background-triggers';
export * from './hooks/use-local-query';
export * from './hooks/use-local-time';
export * from './hooks/use-session';
export * from './hooks/use-study-content';
export * from './hooks/use-withdrawal-status';
export * from './records/daily-surveys';
export { listRecordChanges } from './records/record-changes';
export { getRecord, listAllRecords, listRecords, type RecordQuery } from './records/record-repository';
export { saveRecord, saveRecords, type NewRecord } from './records/save-record';
export {
  countPendingRecords,
  listRejectedRecords,
  requeueRejectedRecords,
  type RejectedRecord,
} from './records/upload-queue';
export { clearEnrollment } from './session/enrollment-storage';
export type { PendingRecordChoice } from './session/pending-withdrawals';
export { startSessionManager, type SessionManager } from './session/session-manager';
export type { SignedInAccount, SignOutReason } from './session/session-state';
export type { RunStatus } from './sync/retrying-runner';
export * from './sync/sharing-changes';
export { LAST_UPLOAD_AT } from './sync/upload';
