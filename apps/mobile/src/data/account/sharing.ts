import type { SharingPreference } from '@daymark/contracts';
import type { AccountStore } from '../account-store';
import { listRecords } from '../records/record-repository';
import { listUnsentEdits } from '../records/upload-queue';

/** Returns the changes in the order in which the server has them, or will have them once the queue is uploaded. */
export function listSharingChanges(store: AccountStore): SharingPreference[] {
  const records = listRecords(store, 'sharingPreference');
  const unsentIds = new Set(listUnsentEdits(store).map((edit) => edit.id));
  const sentRecords = records.filter((record) => !unsentIds.has(record.id));
  const unsentRecords = records.filter((record) => unsentIds.has(record.id));
  return [...sentRecords, ...unsentRecords].map((record) => record.payload);
}

export function hasUnsentSharingChange(store: AccountStore): boolean {
  return listUnsentEdits(store).some((edit) => edit.type === 'sharingPreference');
}
