import { computeMean, computeSum } from '@daymark/domain';
import { runTestExport } from '../../testing/test-export';
import { startTestServer, type TestServer } from '../../testing/test-server';
import { seedCohort } from './seed-cohort';
import { PLANTED_EFFECTS } from './simulate-participant';

const COHORT = { participantCount: 30, dayCount: 60, seed: 1 };

/** About three standard errors for this cohort, in points of fatigue. */
const TOLERANCE = { sleep: 0.15, heat: 0.35 };

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  await seedCohort(server, COHORT);
});
afterAll(() => server.stop());

/** Joins three exported files, as docs/data-export.md does, and returns the days of each participant with MS. */
function listDaysByParticipant({ getRows }) {
  const getKey = (row) => `${row.subject_id}/${row.date}`;
  const sleepMinutesByKey = new Map(getRows('health_values').map((row) => [getKey(row), Number(row.value)]));
  const answers = getRows('survey_answers_daily').filter(({ fatigue }) => fatigue !== '.skipped');
  return getRows('participants')
    .filter((participant) => participant.has_ms === 'yes')
    .map((participant) =>
      answers
        .filter((row) => row.subject_id === participant.subject_id)
        .map((row) => ({
          fatigue: Number(row.fatigue),
          sleepHours: sleepMinutesByKey.get(getKey(row)) / 60,
          heat: Number(row['factors.heat'] === 'TRUE'),
        })),
    );
}

function estimateWithinParticipantSlope(daysByParticipant, predictor) {
  const points = daysByParticipant.flatMap((days) => {
    const predictorMean = computeMean(days.map((day) => day[predictor]));
    return days.map((day) => ({ x: day[predictor] - predictorMean, y: day.fatigue }));
  });
  return computeSum(points.map(({ x, y }) => x * y)) / computeSum(points.map(({ x }) => x * x));
}

test.each([[[]], [['--external']]])('with options %j, the export alone gives the planted effects', async (options) => {
  const days = listDaysByParticipant(await runTestExport(server, ...options));
  const sleepError = estimateWithinParticipantSlope(days, 'sleepHours') - PLANTED_EFFECTS.perHourOfSleep;
  const heatError = estimateWithinParticipantSlope(days, 'heat') - PLANTED_EFFECTS.heatWithMs;
  expect(Math.abs(sleepError)).toBeLessThan(TOLERANCE.sleep);
  expect(Math.abs(heatError)).toBeLessThan(TOLERANCE.heat);
});

test('a database that has participants is refused', async () => {
  await expect(seedCohort(server, COHORT)).rejects.toThrow('must have no participants');
});
