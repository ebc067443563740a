import { useEffect, useRef } from 'react';
import { useAfterSync, useSignedInAccount, useToday } from '../../../data';
import { showToast } from '../../../ui';
import { generateWeeklyReports, getLastCompletedWeekStart } from './generate-weekly-reports';

/** Keeps the weekly reports current. Mount it once, for an enrolled participant. */
export function useWeeklyReportGeneration(): void {
  const { store, sync } = useSignedInAccount();
  useAfterSync(() => {
    try {
      generateWeeklyReports(store);
    } catch {
      showToast('We couldn’t save your weekly report. We’ll try again.', 'error');
    }
  });

  // A week can end while the app is open. Its report waits for a download, like any other.
  const weekStart = getLastCompletedWeekStart(useToday());
  const previousWeekStart = useRef(weekStart);
  useEffect(() => {
    if (weekStart !== previousWeekStart.current) void sync.run();
    previousWeekStart.current = weekStart;
  }, [sync, weekStart]);
}
