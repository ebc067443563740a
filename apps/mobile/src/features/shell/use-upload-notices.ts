import { useRef } from 'react';
import { countPendingRecords, listRejectedRecords, useAccountStore, useAfterSync } from '../../data';
import { showToast } from '../../ui';

/** Shows a notice when entries that had to wait have been uploaded. */
export function useUploadNotices(): void {
  const store = useAccountStore();
  const hasDelayedEntries = useRef(false);
  useAfterSync(({ error }) => {
    const hasPendingEntries = countPendingRecords(store) > 0;
    if (error && hasPendingEntries) hasDelayedEntries.current = true;
    if (hasPendingEntries || !hasDelayedEntries.current) return;
    hasDelayedEntries.current = false;
    if (listRejectedRecords(store).length === 0) showToast('Everything is uploaded');
  });
}
