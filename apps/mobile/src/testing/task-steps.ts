import {
  getPegCenter,
  PEG_HOLE_CENTERS,
  PEG_PROTOCOL,
  TASK_NAMES,
  type BoardPoint,
  type TaskType,
} from '@daymark/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { FakeMotion } from '../platform/fakes/motion-sensor';
import type { RenderedApp } from './render-app';

export const COUNTDOWN_MS = 3000;
export const WALK_COUNTDOWN_MS = 10_000;
export const FINISHED_STEP_MS = 1500;

const BOARD_ORIGIN = { x: 43, y: 400 };
// Touch timestamps have another origin than the app's monotonic clock.
const TOUCH_CLOCK_OFFSET_MS = 987_654;

export async function openTask(app: RenderedApp, taskType: TaskType) {
  await app.press(/^Tasks/);
  await app.press(new RegExp(`^${TASK_NAMES[taskType]},`));
}

export async function startTask(app: RenderedApp, taskType: TaskType) {
  await openTask(app, taskType);
  await app.press('Start');
}

export async function startHand(app: RenderedApp) {
  await app.press('I’m ready');
  await app.advanceClock(COUNTDOWN_MS);
}

export async function declineWithReason(app: RenderedApp, buttonName = 'I can’t do this today') {
  await app.press(buttonName);
  await app.press('I’m too tired');
  await app.press('Save answer');
}

/** Returns a finger for the target with `label`. The board receives its events, as it does on a phone. */
export function createFinger(app: Pick<RenderedApp, 'platform'>, label: string) {
  const target = screen.getByRole('button', { name: label });
  const { left, top, width, height } = StyleSheet.flatten(target.props.style);
  const [locationX, locationY] = [left + width / 2, top + height / 2];
  let board = target;
  while (!board.props.onResponderStart) board = board.parent!;

  function buildEvent(deliveryDelayMs = 0) {
    const timestamp = app.platform.clock.getMonotonicMs() + TOUCH_CLOCK_OFFSET_MS - deliveryDelayMs;
    const touch = {
      identifier: label,
      locationX,
      locationY,
      pageX: BOARD_ORIGIN.x + locationX,
      pageY: BOARD_ORIGIN.y + locationY,
      timestamp,
    };
    return { nativeEvent: { ...touch, changedTouches: [touch] } };
  }

  function touchDown(deliveryDelayMs = 0) {
    fireEvent(board, 'responderGrant', buildEvent(deliveryDelayMs));
    fireEvent(board, 'responderStart', buildEvent(deliveryDelayMs));
  }

  const lift = () => fireEvent(board, 'responderEnd', buildEvent());

  function tap() {
    touchDown();
    lift();
  }

  return { touchDown, lift, tap };
}

/** Each finger comes down before the other one lifts. */
export async function completeTappingHand(app: RenderedApp, tapCount: number) {
  await startHand(app);
  const fingers = [createFinger(app, 'Left circle'), createFinger(app, 'Right circle')];
  for (let index = 0; index < tapCount; index++) {
    fingers[index % 2]!.touchDown();
    fingers[(index + 1) % 2]!.lift();
    await app.advanceClock(200);
  }
  await app.advanceClock(10_250 + FINISHED_STEP_MS);
}

/** Plays a round as a screen reader user does, from the announced cells. */
export async function playMemoryRound(app: RenderedApp, { length, isCorrect }: { length: number; isCorrect: boolean }) {
  const announceText = jest.mocked(AccessibilityInfo.announceForAccessibility);
  announceText.mockClear();
  for (let halfSecond = 0; halfSecond < 2 * (length + 1); halfSecond++)
    await app.advanceClock(halfSecond % 2 ? 300 : 700);
  const cellLabels = announceText.mock.calls.map(([label]) => label);
  for (const label of isCorrect ? cellLabels : cellLabels.slice(1, 2)) createFinger(app, label).tap();
  await app.advanceClock(1200);
}

/** Answers the first `answerCount` sums correctly, and lets the others pass. */
export async function completeCalculation(app: RenderedApp, answerCount: number) {
  await app.advanceClock(COUNTDOWN_MS);
  for (let index = 0; index < answerCount; index++) {
    const [first, second] = screen.getByText(/^\d \+ \d$/).props.children.split(' + ');
    await app.advanceClock(1200);
    createFinger(app, String(Number(first) + Number(second))).tap();
    await app.advanceClock(1800);
  }
  await app.advanceClock((60 - answerCount) * 3000 + 250 + FINISHED_STEP_MS);
}

async function dragPeg(app: RenderedApp, pegIndex: number, [start, end]: [BoardPoint, BoardPoint]) {
  await app.advanceClock(1000);
  const translation = { translationX: end.x - start.x, translationY: end.y - start.y };
  await app.changeDevice(() =>
    fireGestureHandler(getByGestureTestId(`peg-${pegIndex}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      translation,
      { state: State.END, ...translation },
    ]),
  );
}

/** Moves one peg a second, and drops the first one once. */
export async function completePegHand(app: RenderedApp) {
  await startHand(app);
  const initialState = PEG_PROTOCOL.createState({ seed: 0, isPractice: false });
  const moves = PEG_HOLE_CENTERS.map((hole, pegIndex) => ({
    pegIndex,
    hole,
    tray: getPegCenter(initialState, pegIndex),
  }));
  await dragPeg(app, 0, [moves[0]!.tray, { x: 106, y: 89 }]);
  for (const { pegIndex, tray, hole } of moves) await dragPeg(app, pegIndex, [tray, hole]);
  for (const { pegIndex, tray, hole } of moves) await dragPeg(app, pegIndex, [hole, tray]);
  await app.advanceClock(FINISHED_STEP_MS);
}

/** Resolves when the countdown is over. */
export async function startWalk(app: RenderedApp, motion: FakeMotion) {
  app.platform.motionSensor.setMotion(motion);
  await openTask(app, 'walk');
  await app.press('I am in a safe place to walk');
  await app.press('Start');
  await app.press('One cane or crutch');
  await app.press('Start the countdown');
  await app.advanceClock(WALK_COUNTDOWN_MS);
}

export async function completeWalk(app: RenderedApp, walkDurationMs: number) {
  await startWalk(app, 'walking');
  await app.advanceClock(walkDurationMs);
  app.platform.motionSensor.setMotion('standing');
  await app.advanceClock(6000 + FINISHED_STEP_MS);
}
