import { buildTaskResult } from '@daymark/contracts/src/testing/build-task-result';
import { CALCULATION_LAYOUT, CALCULATION_PROTOCOL } from '@daymark/domain';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { saveRecord } from '../../data';
import { PlatformContext } from '../../platform/ports/platform-context';
import { createTestPlatform, renderParticipantApp } from '../../testing';
import { TapBoard } from './run/tap-board';
import { listTaskResults } from './session/task-attempt';
import { startTaskRunner } from './session/task-runner';
import {
  completeTappingHand,
  completeWalk,
  COUNTDOWN_MS,
  createFinger,
  declineWithReason,
  openTask,
  startHand,
  startTask,
  startWalk,
} from '../../testing/task-steps';

const hasText = (text) => screen.queryByText(text) !== null;

async function renderRunningCalculation() {
  const app = await renderParticipantApp();
  await startTask(app, 'calc');
  await app.advanceClock(COUNTDOWN_MS + 4000);
  return app;
}

describe('interruptions', () => {
  test.each([
    ['backgrounded', ({ lifecycle }) => lifecycle.setState('background')],
    ['interrupted', ({ lifecycle }) => lifecycle.setState('inactive')],
    ['interrupted', ({ lifecycle }) => lifecycle.loseFocus()],
  ])('stores an invalid result as %s and offers a retry (%#)', async (invalidReason, interruptApp) => {
    const app = await renderRunningCalculation();

    await app.changeDevice(() => interruptApp(app.platform));

    expect(listTaskResults(app.store)).toMatchObject([{ valid: false, invalidReason, scores: {} }]);
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('Stop asks first, and the task continues after No', async () => {
    const app = await renderRunningCalculation();

    await app.press('Stop');
    await app.press('No');

    expect(hasText('Sum 2 of 60')).toBe(true);
    expect(listTaskResults(app.store)).toEqual([]);
  });

  test('a retry after an abort is the next attempt', async () => {
    const app = await renderRunningCalculation();

    for (const name of ['Stop', 'Yes, stop', 'Try again', 'Start', 'Stop', 'Yes, stop']) await app.press(name);

    expect(listTaskResults(app.store)).toMatchObject([
      { invalidReason: 'aborted', attemptNumber: 1 },
      { invalidReason: 'aborted', attemptNumber: 2 },
    ]);
  });

  test('an attempt during which the app was killed is stored at the next launch', async () => {
    const app = await renderRunningCalculation();

    await app.quit();
    await app.launch();
    await app.press(/^Tasks/);

    expect(listTaskResults(app.store)).toMatchObject([{ valid: false, invalidReason: 'appTerminated' }]);
    expect(screen.getByRole('button', { name: /^Mental calculation, Retry/ })).toBeOnTheScreen();
  });

  test('the screen stays awake only while the task runs', async () => {
    const app = await renderRunningCalculation();
    const wasAwake = app.platform.keepAwake.isActive();

    await app.reopen();

    expect([wasAwake, app.platform.keepAwake.isActive()]).toEqual([true, false]);
  });
});

describe('before a task', () => {
  test('a practice run stores nothing', async () => {
    const app = await renderParticipantApp();
    await openTask(app, 'calc');

    await app.press('Practice first');
    await app.advanceClock(20_000);

    expect(hasText('Practice finished')).toBe(true);
    expect(listTaskResults(app.store)).toEqual([]);
  });

  test('declining is stored with its reason and ends the due state', async () => {
    const app = await renderParticipantApp();
    await openTask(app, 'memory');

    await declineWithReason(app);
    await app.press('Done');

    expect(listTaskResults(app.store)).toMatchObject([
      { invalidReason: 'declined', declines: [{ scope: 'task', reason: 'tooTired' }] },
    ]);
    expect(screen.getByRole('button', { name: /^Memory, Skipped/ })).toBeOnTheScreen();
  });

  test('asks for the dominant hand when it is unknown, and starts with it', async () => {
    const app = await renderParticipantApp({ profile: { dominantHand: undefined } });
    await startTask(app, 'peg');

    await app.press('Left hand');
    await app.press('Continue');

    expect(hasText('First, your left hand')).toBe(true);
  });

  test('cannot be started while a new consent is required', async () => {
    const app = await renderParticipantApp({ account: { reconsentStudyIds: ['main'] } });

    await openTask(app, 'memory');

    expect(hasText('Watch the squares light up, one at a time.')).toBe(true);
    expect(screen.queryByRole('button', { name: /^(Start|Practice first)$/ })).toBeNull();
  });
});

describe('finger tapping', () => {
  test('one declined hand leaves a valid result beside the usual range of the other', async () => {
    const app = await renderParticipantApp({
      prepare: (store) =>
        [4, 5, 8].forEach((rightTapCount) =>
          saveRecord(store, {
            type: 'taskResult',
            payload: buildTaskResult({ date: `2027-01-0${rightTapCount}`, scores: { rightTapCount } }),
          }),
        ),
    });
    await startTask(app, 'tapping');

    await completeTappingHand(app, 6);
    await declineWithReason(app, 'I can’t use this hand today');

    expect(listTaskResults(app.store).at(-1)).toMatchObject({
      valid: true,
      hand: 'right',
      declines: [{ scope: 'left' }],
    });
    expect(screen.getByLabelText('Right hand: 6 taps. Within your usual 4 to 8')).toBeOnTheScreen();
  });

  test('a tap counts by its own timestamp, however late it is delivered', async () => {
    const app = await renderParticipantApp();
    await startTask(app, 'tapping');
    await declineWithReason(app, 'I can’t use this hand today');
    await startHand(app);

    createFinger(app, 'Left circle').tap();
    await app.advanceClock(10_100);
    createFinger(app, 'Right circle').touchDown(150);
    await app.advanceClock(2000);

    expect(listTaskResults(app.store)).toMatchObject([{ scores: { leftTapCount: 2 } }]);
  });
});

describe('walking', () => {
  test('does not start before a safe place is confirmed', async () => {
    await startTask(await renderParticipantApp(), 'walk');

    expect(screen.getByRole('alert')).toHaveTextContent('First confirm that you are in a safe place.');
  });

  test('speech and vibration mark the start and the end', async () => {
    const app = await renderParticipantApp();

    await completeWalk(app, 8000);

    expect(app.platform.speech.vibrationCues).toEqual(['start', 'end']);
    expect(app.platform.speech.spokenTexts.slice(1)).toEqual(['Start walking.', expect.stringContaining('ended')]);
  });

  test('a stray touch does nothing, and a confirmed hold ends the walk with a result', async () => {
    const app = await renderParticipantApp();
    await startWalk(app, 'walking');

    await app.press('Press and hold to stop');
    expect(hasText('Stop now?')).toBe(false);
    await app.advanceClock(10_000);
    fireEvent(screen.getByRole('button', { name: 'Press and hold to stop' }), 'longPress');
    await app.press('Yes, stop');

    expect(listTaskResults(app.store)).toMatchObject([{ valid: true, walkingAid: 'cane', scores: { stepCount: 18 } }]);
  });

  test.each([
    ['missingSensor', 'sensorUnavailable', 'We can’t reach the motion sensor'],
    ['slowSensor', 'lowSampleRate', 'The motion sensor was too slow'],
  ] as const)('a %s has its own reason and message', async (motion, invalidReason, title) => {
    const app = await renderParticipantApp();

    await startWalk(app, motion);
    await app.advanceClock(7000);

    expect(listTaskResults(app.store)).toMatchObject([{ valid: false, invalidReason }]);
    expect(hasText(title)).toBe(true);
  });
});

test('a touch renders only its own target', async () => {
  const platform = await createTestPlatform();
  const runner = startTaskRunner(CALCULATION_PROTOCOL, { seed: 1, isPractice: false }, platform.clock);
  const Target = jest.fn((_props) => <></>);
  render(
    <PlatformContext value={platform}>
      <TapBoard runner={runner} layout={CALCULATION_LAYOUT} getTargetLabel={String} Target={Target} />
    </PlatformContext>,
  );
  Target.mockClear();

  createFinger({ platform }, '9').touchDown();

  expect(Target.mock.calls.map(([{ target }]) => target)).toEqual([9]);
});

test('a result that could not be saved is kept until it is saved', async () => {
  const app = await renderRunningCalculation();
  app.platform.databaseFiles.isDiskFull = true;
  await app.advanceClock(180_000);

  app.platform.databaseFiles.isDiskFull = false;
  await app.press('Save again');

  expect(listTaskResults(app.store)).toMatchObject([{ valid: true, scores: { correctCount: 0 } }]);
});
