import type { TaskScheduleEntry } from '@daymark/domain';
import type { ReactElement } from 'react';
import { useIsCollectionPaused } from '../../../data';
import { Screen } from '../../../ui';
import { ReconsentCard } from '../../sub-studies';
import { TaskList } from './task-list';
import { useTaskSchedule } from './use-task-schedule';

export function TasksScreen(): ReactElement {
  const schedule = useTaskSchedule();
  const isPaused = useIsCollectionPaused();
  const listEntries = (...statuses: TaskScheduleEntry['status'][]): TaskScheduleEntry[] =>
    statuses.flatMap((status) => schedule.filter((entry) => entry.status === status));
  return (
    <Screen isTab title="Tasks" subtitle="Once a week each, whenever you feel up to it.">
      {isPaused && <ReconsentCard />}
      <TaskList title="Due now" entries={listEntries('due')} />
      <TaskList title="Coming up" entries={listEntries('deferred')} />
      <TaskList title="Up to date" entries={listEntries('done', 'declined', 'upToDate')} />
    </Screen>
  );
}
