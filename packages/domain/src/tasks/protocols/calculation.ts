import { computeMedian, computeSum } from '../../descriptive-statistics';
import { createSeededRandom, drawInteger } from '../../seeded-random';
import type { TapEvent } from '../task-events';
import {
  getNextMultipleMs,
  LATE_TOUCH_GRACE_MS,
  replayTaskEvents,
  type RunState,
  type TaskProtocol,
} from './task-protocol';

const CALCULATION_ITEM_COUNT = 60;
export const CALCULATION_ANSWERS = Array.from({ length: 15 }, (_, index) => index + 3);
const PRACTICE_ITEM_COUNT = 5;
const ITEM_INTERVAL_MS = 3000;

type CalculationItem = { addends: number[]; response: { answer: number; responseMs: number } | null };

export type CalculationState = RunState & { items: CalculationItem[] };

/** Consecutive sums differ, so that every new item is visibly new and needs a new answer. */
function generateItems(seed: number, itemCount: number): CalculationItem[] {
  const random = createSeededRandom(seed);
  const items: CalculationItem[] = [];
  while (items.length < itemCount) {
    const addends = [1 + drawInteger(random, 9), 1 + drawInteger(random, 9)];
    const previousSum = computeSum(items.at(-1)?.addends ?? []);
    if (addends[0] !== addends[1] && computeSum(addends) !== previousSum) items.push({ addends, response: null });
  }
  return items;
}

export function getCalculationItemIndex({ nowMs, items }: CalculationState): number {
  return Math.min(Math.floor(nowMs / ITEM_INTERVAL_MS), items.length - 1);
}

export function getCalculationItem(state: CalculationState): CalculationItem {
  return state.items[getCalculationItemIndex(state)]!;
}

/** The touch's own time selects the item, so a tap that is delivered after the next item appears still counts. */
function applyTap(items: CalculationItem[], { target, timeMs }: TapEvent): CalculationItem[] {
  if (target === null) return items;
  const itemIndex = Math.floor(timeMs / ITEM_INTERVAL_MS);
  const response = { answer: target, responseMs: timeMs - itemIndex * ITEM_INTERVAL_MS };
  return items.map((item, index) => (index === itemIndex ? { ...item, response } : item));
}

function listCorrectResponseTimesMs(items: CalculationItem[]): number[] {
  return items.flatMap(({ addends, response }) =>
    response?.answer === computeSum(addends) ? [response.responseMs] : [],
  );
}

function getEndMs(state: CalculationState): number {
  return state.items.length * ITEM_INTERVAL_MS + LATE_TOUCH_GRACE_MS;
}

export const CALCULATION_PROTOCOL: TaskProtocol<CalculationState> = {
  createState: ({ seed, isPractice }) => ({
    nowMs: 0,
    isFinished: false,
    items: generateItems(seed, isPractice ? PRACTICE_ITEM_COUNT : CALCULATION_ITEM_COUNT),
  }),
  reduce: (state, event) => ({
    ...state,
    items: event.type === 'tap' ? applyTap(state.items, event) : state.items,
    isFinished: state.nowMs >= getEndMs(state),
  }),
  getNextTimerMs: (state) => Math.min(getNextMultipleMs(state.nowMs, ITEM_INTERVAL_MS), getEndMs(state)),
  getStimuli: (state) => state.items.slice(0, getCalculationItemIndex(state) + 1).map((item) => item.addends),
  score(events, settings) {
    const { items } = replayTaskEvents(CALCULATION_PROTOCOL, events, settings);
    const responseTimesMs = listCorrectResponseTimesMs(items);
    const firstHalfCount = listCorrectResponseTimesMs(items.slice(0, items.length / 2)).length;
    const secondHalfCount = responseTimesMs.length - firstHalfCount;
    return {
      correctCount: responseTimesMs.length,
      answeredCount: items.filter((item) => item.response).length,
      medianResponseMs: computeMedian(responseTimesMs),
      correctCountChange: secondHalfCount - firstHalfCount,
    };
  },
};
