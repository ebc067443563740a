import type { TaskResult } from '@daymark/contracts';
import { addDays, TASK_TYPES, type LocalDate } from '@daymark/domain';
import { listRecords, type AccountStore } from '../../../data';
import { findLatestTaskResult } from '../../../data/records/latest-task-result';

/** Returns the results that decide the schedule: today's, and each task's last completion and any decline since. */
export function listScheduleResults(store: AccountStore, today: LocalDate): TaskResult[] {
  const to = addDays(today, -1);
  const earlierResults = TASK_TYPES.flatMap((taskType) => {
    const completion = findLatestTaskResult(store, { taskType, invalidReason: null, to });
    const decline = findLatestTaskResult(store, { taskType, invalidReason: 'declined', from: completion?.date, to });
    return [completion, decline].filter((result) => result !== null);
  });
  return [...earlierResults, ...listRecords(store, 'taskResult', { from: today }).map(({ payload }) => payload)];
}
