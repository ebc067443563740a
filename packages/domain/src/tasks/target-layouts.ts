import { CALCULATION_ANSWERS } from './protocols/calculation';
import { MEMORY_CELL_COUNT } from './protocols/memory';
import { PEG_BOARD, type BoardPoint } from './protocols/peg';
import type { TaskType } from './task-result';

export type TargetFrame = { target: number; left: number; top: number; width: number; height: number };

/** In points. Size changes the score, so a layout is the same on every phone, and fits one 320 points wide. */
export type TargetLayout = { width: number; height: number; isRound: boolean; frames: TargetFrame[] };

type Grid = { columnCount: number; targetWidth: number; targetHeight: number; gap: number; isRound?: boolean };

const MEMORY_GRID: Grid = { columnCount: 3, targetWidth: 96, targetHeight: 96, gap: 8 };
const CALCULATION_GRID: Grid = { columnCount: 3, targetWidth: 96, targetHeight: 64, gap: 8 };
const TAPPING_GRID: Grid = { columnCount: 2, targetWidth: 128, targetHeight: 128, gap: 24, isRound: true };

// The margin records near misses.
const TAPPING_MARGIN = { x: 12, y: 56 };

function createLayout(targets: number[], grid: Grid, margin: BoardPoint = { x: 0, y: 0 }): TargetLayout {
  const { columnCount, targetWidth: width, targetHeight: height, gap, isRound = false } = grid;
  return {
    width: columnCount * (width + gap) - gap + 2 * margin.x,
    height: (targets.length / columnCount) * (height + gap) - gap + 2 * margin.y,
    isRound,
    frames: targets.map((target, index) => ({
      target,
      left: margin.x + (index % columnCount) * (width + gap),
      top: margin.y + Math.floor(index / columnCount) * (height + gap),
      width,
      height,
    })),
  };
}

export const MEMORY_LAYOUT = createLayout([...Array(MEMORY_CELL_COUNT).keys()], MEMORY_GRID);
export const CALCULATION_LAYOUT = createLayout(CALCULATION_ANSWERS, CALCULATION_GRID);
export const TAPPING_LAYOUT = createLayout([0, 1], TAPPING_GRID, TAPPING_MARGIN);

function getGridSizes({ targetWidth, targetHeight, gap }: Grid): Record<string, number> {
  return { targetWidth, targetHeight, gap };
}

export const TASK_TARGET_SIZES: Record<TaskType, Record<string, number>> = {
  memory: getGridSizes(MEMORY_GRID),
  calc: getGridSizes(CALCULATION_GRID),
  tapping: getGridSizes(TAPPING_GRID),
  walk: {},
  peg: { holeSize: PEG_BOARD.holeSize, pegWidth: PEG_BOARD.pegWidth, pegHeight: PEG_BOARD.pegHeight },
};

export function getFrameCenter({ left, top, width, height }: TargetFrame): BoardPoint {
  return { x: left + width / 2, y: top + height / 2 };
}

export function findTargetAt({ frames, isRound }: TargetLayout, point: BoardPoint): number | null {
  const frame = frames.find((candidate) => {
    const center = getFrameCenter(candidate);
    const [offsetX, offsetY] = [Math.abs(point.x - center.x), Math.abs(point.y - center.y)];
    if (isRound) return Math.hypot(offsetX, offsetY) <= candidate.width / 2;
    return offsetX <= candidate.width / 2 && offsetY <= candidate.height / 2;
  });
  return frame?.target ?? null;
}
