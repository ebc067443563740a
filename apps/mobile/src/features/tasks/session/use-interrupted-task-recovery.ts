import { TASK_NAMES } from '@daymark/domain';
import { useEffect } from 'react';
import { useAccountStore } from '../../../data';
import { showToast } from '../../../ui';
import { ACTIVE_ATTEMPT, buildResult, saveResult } from './task-attempt';

/** Stores the attempt that was in progress when the app was killed as an invalid result. */
export function useInterruptedTaskRecovery(): void {
  const store = useAccountStore();
  useEffect(() => {
    const attempt = store.values.get(ACTIVE_ATTEMPT);
    if (!attempt) return;
    try {
      saveResult(store, buildResult(attempt, 'appTerminated'), attempt.runs);
      showToast(`${TASK_NAMES[attempt.taskType]} was cut short. You can try again in Tasks.`, 'info');
    } catch {
      // ACTIVE_ATTEMPT remains, so the next launch saves it.
    }
  }, [store]);
}
