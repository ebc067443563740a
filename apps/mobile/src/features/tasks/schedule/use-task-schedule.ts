import { getTaskSchedule, type TaskScheduleEntry } from '@daymark/domain';
import { useCallback } from 'react';
import { useLocalQuery, useToday } from '../../../data';
import { listScheduleResults } from './list-schedule-results';

export function useTaskSchedule(): TaskScheduleEntry[] {
  const today = useToday();
  return useLocalQuery(useCallback((store) => getTaskSchedule(listScheduleResults(store, today), today), [today]));
}
