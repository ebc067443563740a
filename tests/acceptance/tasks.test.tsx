import { scoreTask } from '@daymark/domain';
import { screen, waitFor } from '@testing-library/react-native';
import {
  completeCalculation,
  completePegHand,
  completeTappingHand,
  completeWalk,
  COUNTDOWN_MS,
  FINISHED_STEP_MS,
  playMemoryRound,
  startTask,
  startWalk,
} from '../../apps/mobile/src/testing/task-steps';
import { startStudyServer, type StudyServer } from './support/study-server';

let server: StudyServer;
beforeAll(async () => {
  server = await startStudyServer();
});
afterAll(() => server.stop());

/** Resolves with the participant's only result, and with what scoring its uploaded raw events gives. */
function waitForUploadedResult({ participant }) {
  return waitFor(async () => {
    const rows = await server.queryRows(
      `select result.*, events.raw from task_results as result
      join task_raw_events as events on events.task_result_id = result.id where result.participant_id = $1`,
      [participant.participantId],
    );
    expect(rows).toHaveLength(1);
    const [row] = rows;
    return {
      ...row,
      rescoredScores: scoreTask({ taskType: row.task_type, randomSeed: Number(row.random_seed) }, row.raw).scores,
    };
  });
}

test('check 7: tapping with both hands stores per-hand counts that its raw events reproduce', async () => {
  const app = await server.renderSignedInApp();

  await startTask(app, 'tapping');
  await completeTappingHand(app, 24);
  await completeTappingHand(app, 17);

  const result = await waitForUploadedResult(app);
  expect(result).toMatchObject({
    valid: true,
    hand: 'both',
    date: '2027-01-11',
    dominant_hand: 'right',
    scores: { rightTapCount: 24, leftTapCount: 17 },
  });
  expect(result.rescoredScores).toEqual(result.scores);
});

test('check 8: a walking test while standing still is invalid and offers a retry', async () => {
  const app = await server.renderSignedInApp();

  await startWalk(app, 'standing');
  await app.advanceClock(15_000 + FINISHED_STEP_MS);

  expect(await waitForUploadedResult(app)).toMatchObject({ valid: false, invalid_reason: 'tooFewSteps' });
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('field report 17: a 20-step walk is valid from the accelerometer alone', async () => {
  const app = await server.renderSignedInApp();

  await completeWalk(app, 11_100);

  const result = await waitForUploadedResult(app);
  expect(result).toMatchObject({ valid: true, walking_aid: 'cane', scores: { stepCount: 20 } });
  expect(result.rescoredScores).toEqual(result.scores);
});

test('memory, played to its end, stores a score that its raw events reproduce', async () => {
  const app = await server.renderSignedInApp();

  await startTask(app, 'memory');
  await app.advanceClock(COUNTDOWN_MS);
  await playMemoryRound(app, { length: 3, isCorrect: true });
  await playMemoryRound(app, { length: 4, isCorrect: false });
  await playMemoryRound(app, { length: 4, isCorrect: true });
  await playMemoryRound(app, { length: 5, isCorrect: false });

  const result = await waitForUploadedResult(app);
  expect(result).toMatchObject({ valid: true, scores: { longestLength: 4, roundCount: 4 } });
  expect(result.rescoredScores).toEqual(result.scores);
});

test('mental calculation, played to its end, stores scores that its raw events reproduce', async () => {
  const app = await server.renderSignedInApp();

  await startTask(app, 'calc');
  await completeCalculation(app, 5);

  const result = await waitForUploadedResult(app);
  expect(result).toMatchObject({ valid: true, scores: { correctCount: 5, medianResponseMs: 1200 } });
  expect(result.rescoredScores).toEqual(result.scores);
});

test('the peg test, played to its end, stores scores that its raw events reproduce', async () => {
  const app = await server.renderSignedInApp();

  await startTask(app, 'peg');
  await completePegHand(app);
  await completePegHand(app);

  const result = await waitForUploadedResult(app);
  expect(result).toMatchObject({ valid: true, scores: { rightMoveCount: 18, rightDropCount: 1, leftMoveCount: 18 } });
  expect(result.rescoredScores).toEqual(result.scores);
});
