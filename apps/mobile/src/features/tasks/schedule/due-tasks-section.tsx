import type { ReactElement } from 'react';
import { useIsCollectionPaused } from '../../../data';
import { TaskList } from './task-list';
import { useTaskSchedule } from './use-task-schedule';

/** Today's tasks, for Home. A task stays listed for the rest of the day after it is done. */
export function DueTasksSection(): ReactElement | null {
  const entries = useTaskSchedule().filter((entry) => entry.isScheduledToday);
  return useIsCollectionPaused() ? null : <TaskList title="Today’s tasks" entries={entries} />;
}
