import { useState, type ReactElement } from 'react';
import {
  countPendingRecords,
  useAccountRequest,
  useLocalQuery,
  useSessionManager,
  type SignedInAccount,
} from '../../data';
import { ConfirmDialog } from '../../ui';
import { formatEntryCount } from '../uploads';

const UPLOAD_TIMEOUT_MS = 5000;

function uploadWithTimeout({ store, sync }: SignedInAccount): Promise<unknown> {
  const timeout = new Promise<void>((resolve) => store.clock.schedule(resolve, UPLOAD_TIMEOUT_MS));
  return Promise.race([sync.run(), timeout]);
}

/** Tries to upload first, and asks again if entries are still pending. Mount it to show it. */
export function SignOutDialog({ onCancel }: { onCancel(): void }): ReactElement {
  const manager = useSessionManager();
  const pendingCount = useLocalQuery(countPendingRecords);
  const [hasUploadFailed, setHasUploadFailed] = useState(false);
  const isWarning = hasUploadFailed && pendingCount > 0;
  const signOut = useAccountRequest(async (account) => {
    if (isWarning || pendingCount === 0) return manager.signOut();
    await uploadWithTimeout(account);
    if (countPendingRecords(account.store) === 0) return manager.signOut();
    setHasUploadFailed(true);
  });

  return (
    <ConfirmDialog
      isVisible
      title={isWarning ? `${formatEntryCount(pendingCount)} still waiting` : 'Sign out?'}
      message={
        isWarning
          ? 'We couldn’t upload just now. What’s waiting stays encrypted on this phone, and uploads the next time you sign in here.'
          : 'You stay in the study. Your daily reminder stops until you sign in again.'
      }
      confirmLabel={isWarning ? 'Sign out anyway' : 'Yes, sign out'}
      cancelLabel="Stay signed in"
      isBusy={signOut.isSending}
      error={signOut.errorMessage}
      onConfirm={() => signOut.send()}
      onCancel={onCancel}
    />
  );
}
