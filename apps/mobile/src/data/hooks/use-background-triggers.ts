import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { usePlatform } from '../../platform/ports/platform-context';
import type { RunStatus } from '../sync/retrying-runner';
import { useSignedInAccount } from './use-session';

/** Calls `callback` on mount and whenever the app returns to the foreground. */
export function useOnForeground(callback: () => void): void {
  const { lifecycle } = usePlatform();
  const handleForeground = useEffectEvent(callback);
  useEffect(() => {
    handleForeground();
    return lifecycle.subscribe((state) => state === 'active' && handleForeground());
  }, [lifecycle]);
}

/** Calls `callback` after each synchronization, failed ones included, and on mount if none is running. */
export function useAfterSync(callback: (status: RunStatus) => void): void {
  const { sync } = useSignedInAccount();
  const handleStatus = useEffectEvent((status: RunStatus) => {
    if (!status.isRunning) callback(status);
  });
  useEffect(() => {
    handleStatus(sync.getStatus());
    return sync.subscribe((status) => handleStatus(status));
  }, [sync]);
}

export function useSyncStatus(): RunStatus {
  const { sync } = useSignedInAccount();
  return useSyncExternalStore(sync.subscribe, sync.getStatus);
}
