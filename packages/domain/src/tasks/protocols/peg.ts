import type { DragEvent } from '../task-events';
import { replayTaskEvents, type RunState, type TaskProtocol } from './task-protocol';

export type BoardPoint = { x: number; y: number };

/** In points. The layout is part of the protocol, and fits a screen 320 points wide. */
export const PEG_BOARD = { width: 300, height: 388, trayTop: 260, holeSize: 60, pegWidth: 48, pegHeight: 52 };

export const PEG_HOLE_CENTERS: BoardPoint[] = [48, 130, 212].flatMap((y) => [62, 150, 238].map((x) => ({ x, y })));

const TRAY_CENTERS: BoardPoint[] = [
  ...[34, 92, 150, 208, 266].map((x) => ({ x, y: 296 })),
  ...[63, 121, 179, 237].map((x) => ({ x, y: 352 })),
];

const TIME_LIMIT_MS = 300_000;
const PRACTICE_PEG_COUNT = 3;

export type PegState = RunState & {
  /** For each peg, the hole that it is in, or null in the tray. */
  holeIndexes: (number | null)[];
  moveCount: number;
  dropCount: number;
  /** The first touch of a peg. */
  startMs: number | null;
  lastMoveMs: number;
};

export function isPlacingPegs({ moveCount, holeIndexes }: PegState): boolean {
  return moveCount < holeIndexes.length;
}

export function isPegMovable(state: PegState, pegIndex: number): boolean {
  const holeIndex = state.holeIndexes[pegIndex];
  return holeIndex !== undefined && (holeIndex === null) === isPlacingPegs(state);
}

export function getPegCenter(state: PegState, pegIndex: number): BoardPoint {
  const holeIndex = state.holeIndexes[pegIndex] ?? null;
  return holeIndex === null ? TRAY_CENTERS[pegIndex]! : PEG_HOLE_CENTERS[holeIndex]!;
}

function hasMovedEveryPeg({ moveCount, holeIndexes }: PegState): boolean {
  return moveCount === 2 * holeIndexes.length;
}

/** Returns Infinity until a peg has been touched. */
function getDeadlineMs({ startMs }: PegState): number {
  return (startMs ?? Infinity) + TIME_LIMIT_MS;
}

/** Returns where a peg that is released at `point` stays, or null if it is dropped. */
function findDestination(state: PegState, { x, y }: BoardPoint): { holeIndex: number | null } | null {
  if (!isPlacingPegs(state)) return y >= PEG_BOARD.trayTop ? { holeIndex: null } : null;
  const holeIndex = PEG_HOLE_CENTERS.findIndex((hole) => Math.hypot(hole.x - x, hole.y - y) <= PEG_BOARD.holeSize / 2);
  return holeIndex === -1 || state.holeIndexes.includes(holeIndex) ? null : { holeIndex };
}

function applyDrag(state: PegState, { pegIndex, path, timeMs }: DragEvent): PegState {
  const [firstPoint, lastPoint] = [path[0], path.at(-1)];
  if (!firstPoint || !lastPoint || !isPegMovable(state, pegIndex) || timeMs > getDeadlineMs(state)) return state;
  const startMs = state.startMs ?? firstPoint[0];
  const destination = findDestination(state, { x: lastPoint[1], y: lastPoint[2] });
  if (!destination) return { ...state, startMs, dropCount: state.dropCount + 1 };
  const holeIndexes = state.holeIndexes.map((holeIndex, index) =>
    index === pegIndex ? destination.holeIndex : holeIndex,
  );
  return { ...state, startMs, holeIndexes, moveCount: state.moveCount + 1, lastMoveMs: timeMs };
}

export const PEG_PROTOCOL: TaskProtocol<PegState> = {
  createState: ({ isPractice }) => ({
    nowMs: 0,
    isFinished: false,
    holeIndexes: Array.from({ length: isPractice ? PRACTICE_PEG_COUNT : PEG_HOLE_CENTERS.length }, () => null),
    moveCount: 0,
    dropCount: 0,
    startMs: null,
    lastMoveMs: 0,
  }),
  reduce(state, event) {
    const nextState = event.type === 'drag' ? applyDrag(state, event) : state;
    return { ...nextState, isFinished: hasMovedEveryPeg(nextState) || nextState.nowMs >= getDeadlineMs(nextState) };
  },
  getNextTimerMs: (state) => (state.startMs === null ? null : getDeadlineMs(state)),
  score(events, settings) {
    const state = replayTaskEvents(PEG_PROTOCOL, events, settings);
    const durationMs = hasMovedEveryPeg(state) ? state.lastMoveMs - (state.startMs ?? 0) : TIME_LIMIT_MS;
    return { durationSec: durationMs / 1000, moveCount: state.moveCount, dropCount: state.dropCount };
  },
};
