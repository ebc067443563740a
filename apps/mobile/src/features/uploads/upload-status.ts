import {
  countPendingRecords,
  LAST_UPLOAD_AT,
  listRejectedRecords,
  type AccountStore,
  type RejectedRecord,
} from '../../data';
import { formatCount } from '../../ui';

export type UploadStatus = { pendingCount: number; rejectedRecords: RejectedRecord[]; lastUploadAt: string | null };

export function getUploadStatus(store: AccountStore): UploadStatus {
  return {
    pendingCount: countPendingRecords(store),
    rejectedRecords: listRejectedRecords(store),
    lastUploadAt: store.values.get(LAST_UPLOAD_AT),
  };
}

export function formatEntryCount(count: number): string {
  return formatCount(count, 'entry', 'entries');
}
