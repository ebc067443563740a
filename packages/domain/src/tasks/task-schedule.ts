import { addDays, toDayNumber, type LocalDate } from '../local-date';
import { sortByStartTime, TASK_TYPES, type TaskOutcome, type TaskType } from './task-result';

const INTERVAL_DAY_COUNT = 7;
const MAXIMUM_DAILY_TASK_COUNT = 2;

export type TaskScheduleEntry = {
  taskType: TaskType;
  /** `deferred` is due but waits for another day. `done` and `declined` refer to today. */
  status: 'due' | 'deferred' | 'done' | 'declined' | 'upToDate';
  /** One of the at most two tasks that Home shows today. It stays true after the task is done. */
  isScheduledToday: boolean;
  /** Today's attempts were all invalid. */
  canRetry: boolean;
  lastCompletedDate: LocalDate | null;
  /** Null if the task was never completed or declined. */
  dueDate: LocalDate | null;
};

function getLastDate(results: readonly TaskOutcome[]): LocalDate | null {
  return sortByStartTime(results).at(-1)?.date ?? null;
}

function getDueDate(results: readonly TaskOutcome[]): LocalDate | null {
  const lastDate = getLastDate(results.filter((result) => result.valid || result.invalidReason === 'declined'));
  return lastDate && addDays(lastDate, INTERVAL_DAY_COUNT);
}

function isDue(results: readonly TaskOutcome[], today: LocalDate): boolean {
  return (getDueDate(results) ?? today) <= today;
}

/** Rotates through `dueTaskTypes` by date, so that a task that is ignored does not keep another one off Home. */
function selectDailyTasks(dueTaskTypes: TaskType[], today: LocalDate): TaskType[] {
  const offset = (toDayNumber(today) * MAXIMUM_DAILY_TASK_COUNT) % dueTaskTypes.length;
  return [...dueTaskTypes.slice(offset), ...dueTaskTypes.slice(0, offset)].slice(0, MAXIMUM_DAILY_TASK_COUNT);
}

function getStatus(results: TaskOutcome[], today: LocalDate, isScheduledToday: boolean): TaskScheduleEntry['status'] {
  const todaysResults = results.filter((result) => result.date === today);
  if (todaysResults.some((result) => result.valid)) return 'done';
  if (todaysResults.some((result) => result.invalidReason === 'declined')) return 'declined';
  if (!isDue(results, today)) return 'upToDate';
  return isScheduledToday ? 'due' : 'deferred';
}

/** A task is due a week after it was last completed or declined. */
export function getTaskSchedule(allResults: readonly TaskOutcome[], today: LocalDate): TaskScheduleEntry[] {
  const listResults = (taskType: TaskType): TaskOutcome[] =>
    allResults.filter((result) => result.taskType === taskType);
  // Today's results are left out, so that finishing a task does not bring up a third one.
  const scheduledTaskTypes = selectDailyTasks(
    TASK_TYPES.filter((taskType) =>
      isDue(
        listResults(taskType).filter((result) => result.date !== today),
        today,
      ),
    ),
    today,
  );
  return TASK_TYPES.map((taskType) => {
    const results = listResults(taskType);
    const isScheduledToday = scheduledTaskTypes.includes(taskType);
    const status = getStatus(results, today, isScheduledToday);
    return {
      taskType,
      status,
      isScheduledToday,
      canRetry: status !== 'done' && status !== 'declined' && results.some((result) => result.date === today),
      lastCompletedDate: getLastDate(results.filter((result) => result.valid)),
      dueDate: getDueDate(results),
    };
  });
}
