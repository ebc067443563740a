import { addDays, getTaskSchedule, TASK_TYPES } from '@daymark/domain';
import fc from 'fast-check';
import { saveRecords } from '../../../data';
import { createTestPlatform } from '../../../testing/create-test-platform';
import { buildTaskRecord } from '../../../testing/measurement-builders';
import { seedAccount } from '../../../testing/seed-account';
import { listTaskResults } from '../session/task-attempt';
import { listScheduleResults } from './list-schedule-results';

const TODAY = '2027-01-11';
const OUTCOMES = [
  { valid: true, invalidReason: null },
  { valid: false, invalidReason: 'aborted' },
  { valid: false, invalidReason: 'declined', declines: [{ scope: 'task', reason: 'tooTired' }] },
];

function buildPastRecord(dayOffset, overrides = {}) {
  const date = addDays(TODAY, -dayOffset);
  return buildTaskRecord({ date, startedAt: `${date}T15:00:00.000Z`, scores: {}, ...overrides });
}

async function seedResults(records) {
  const platform = await createTestPlatform();
  const store = await seedAccount(platform);
  saveRecords(store, records);
  return { platform, store };
}

test('gives the schedule that the whole history gives', async () => {
  const recordArbitrary = fc
    .tuple(fc.integer({ min: -1, max: 12 }), fc.constantFrom(...TASK_TYPES), fc.constantFrom(...OUTCOMES))
    .map(([dayOffset, taskType, outcome]) => buildPastRecord(dayOffset, { taskType, ...outcome }));

  await fc.assert(
    fc.asyncProperty(fc.array(recordArbitrary, { maxLength: 30, size: 'max' }), async (records) => {
      const { store } = await seedResults(records);

      expect(getTaskSchedule(listScheduleResults(store, TODAY), TODAY)).toEqual(
        getTaskSchedule(listTaskResults(store), TODAY),
      );
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('reads one row for a task with many earlier results', async () => {
  const { platform, store } = await seedResults([7, 14, 21, 28].map((dayOffset) => buildPastRecord(dayOffset)));
  platform.databaseFiles.readRowCount = 0;

  listScheduleResults(store, TODAY);

  expect(platform.databaseFiles.readRowCount).toBe(1);
});
