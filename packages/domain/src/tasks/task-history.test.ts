import { addDays, listDates } from '../local-date';
import { getTaskBaseline, getTaskDailyValues, TASK_METRICS } from './task-metrics';
import { TASK_TYPES } from './task-result';
import { getTaskSchedule } from './task-schedule';

const TODAY = '2027-03-10';
const MEMORY_METRIC = TASK_METRICS.find(({ key }) => key === 'memorySpan');

function buildOutcome({ date = TODAY, hour = 12, longestLength = 5, invalidReason = null, taskType = 'memory' } = {}) {
  return {
    taskType,
    date,
    startedAt: `${date}T${hour}:00:00Z`,
    valid: !invalidReason,
    invalidReason,
    scores: { longestLength },
  };
}

const listDueTaskTypes = (results, today) =>
  getTaskSchedule(results, today)
    .filter(({ status }) => status === 'due')
    .map(({ taskType }) => taskType);
const getMemoryEntry = (results, today = TODAY) =>
  getTaskSchedule(results, today).find(({ taskType }) => taskType === 'memory');

describe('daily values', () => {
  test('a day takes its first valid attempt', () => {
    const results = [
      buildOutcome({ hour: 15, longestLength: 7 }),
      buildOutcome({ hour: 10, invalidReason: 'aborted' }),
      buildOutcome({ hour: 11, longestLength: 0 }),
    ];

    expect(getTaskDailyValues(results, MEMORY_METRIC)).toEqual([{ date: TODAY, value: 0 }]);
  });

  test.each([
    [[4, 6], null],
    [[4, 6, 5], { minimum: 4, maximum: 6 }],
    [[9, 4, 6, 5, 5, 5], { minimum: 4, maximum: 6 }],
  ])('the usual range of %j is %j', (lengths, expectedRange) => {
    const results = lengths.map((longestLength, index) => buildOutcome({ date: addDays(TODAY, index), longestLength }));

    expect(getTaskBaseline(results, MEMORY_METRIC).usualRange).toEqual(expectedRange);
  });
});

describe('schedule', () => {
  test('doing the due tasks each day does every task once a week, and at most two a day', () => {
    const results = [];
    const dailyCounts = listDates({ from: TODAY, to: addDays(TODAY, 13) }).map((date) => {
      const taskTypes = listDueTaskTypes(results, date);
      results.push(...taskTypes.map((taskType) => buildOutcome({ date, taskType })));
      return taskTypes.length;
    });

    expect(dailyCounts).toEqual([2, 2, 1, 0, 0, 0, 0, 2, 2, 1, 0, 0, 0, 0]);
  });

  test('finishing the tasks of the day does not bring up a third', () => {
    const results = listDueTaskTypes([], TODAY).map((taskType) => buildOutcome({ taskType }));

    expect(listDueTaskTypes(results, TODAY)).toEqual([]);
  });

  test('ignored tasks do not keep the others from being offered', () => {
    const offeredTaskTypes = [0, 1, 2].flatMap((offset) => listDueTaskTypes([], addDays(TODAY, offset)));

    expect(new Set(offeredTaskTypes)).toEqual(new Set(TASK_TYPES));
  });

  test('declining ends the due state for a week', () => {
    const entry = getMemoryEntry([buildOutcome({ invalidReason: 'declined' })], addDays(TODAY, 6));

    expect(entry).toMatchObject({ status: 'upToDate', dueDate: '2027-03-17', lastCompletedDate: null });
  });

  test('an invalid attempt leaves the task open for a retry', () => {
    expect(getMemoryEntry([buildOutcome({ invalidReason: 'backgrounded' })])).toMatchObject({
      canRetry: true,
      dueDate: null,
    });
  });
});
