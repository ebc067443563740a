import { getTaskSchedule, type TaskScheduleEntry } from '@daymark/domain';
import { useCallback } from 'react';
import { useLocalQuery, useToday } from '../../../data';
import { listTaskResults } from '../session/task-attempt';

export function useTaskSchedule(): TaskScheduleEntry[] {
  const today = useToday();
  return useLocalQuery(useCallback((store) => getTaskSchedule(listTaskResults(store), today), [today]));
}
