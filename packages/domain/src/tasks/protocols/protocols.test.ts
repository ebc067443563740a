import fc from 'fast-check';
import { CALCULATION_LAYOUT, findTargetAt, MEMORY_LAYOUT, TAPPING_LAYOUT } from '../target-layouts';
import { scoreTask } from '../task-scoring';
import {
  buildDrag,
  buildTap,
  simulateCalculationEvents,
  simulateMemoryEvents,
  simulatePegEvents,
  simulateTappingEvents,
} from '../testing/simulate-runs';
import { CALCULATION_PROTOCOL } from './calculation';
import { getMemoryPlayback, MEMORY_PROTOCOL } from './memory';
import { PEG_HOLE_CENTERS, PEG_PROTOCOL } from './peg';
import { TAPPING_PROTOCOL } from './tapping';
import { replayTaskEvents } from './task-protocol';

const SEED = 7;
const seeds = fc.nat(2 ** 32 - 1);

const replayEvents = (protocol, events, seed = SEED) => replayTaskEvents(protocol, events, { seed, isPractice: false });
const getScores = (taskType, events) =>
  scoreTask({ taskType, randomSeed: SEED }, { runs: [{ hand: null, stimuli: [], events }] }).scores;
const buildTimer = (timeMs) => ({ type: 'timer', timeMs });

describe('memory', () => {
  test('scores the longest correct length', () => {
    expect(getScores('memory', simulateMemoryEvents(SEED, 5)).longestLength).toBe(5);
  });

  test('scores 0 when no sequence was correct', () => {
    expect(getScores('memory', simulateMemoryEvents(SEED, 2)).longestLength).toBe(0);
  });

  test('repeats a failed length once, with a new sequence', () => {
    const { sequences } = replayEvents(MEMORY_PROTOCOL, simulateMemoryEvents(SEED, 4));

    expect(sequences.map((sequence) => sequence.length)).toEqual([3, 4, 5, 5]);
    expect(sequences[3]).not.toEqual(sequences[2]);
  });

  test('draws again when the new sequence equals the failed one', () => {
    // The first draws of this seed's first two rounds are equal.
    const seed = 51;
    const { sequences } = replayEvents(MEMORY_PROTOCOL, simulateMemoryEvents(seed, 2), seed);

    expect(sequences[1]).not.toEqual(sequences[0]);
  });

  test('never lights a cell twice in a row', () => {
    fc.assert(
      fc.property(seeds, (seed) =>
        replayEvents(MEMORY_PROTOCOL, simulateMemoryEvents(seed, 7), seed).sequences.every((sequence) =>
          sequence.every((cell, index) => cell !== sequence[index - 1]),
        ),
      ),
    );
  });

  test('lights each cell for 700 ms, with a gap of 300 ms', () => {
    const [[firstCell, secondCell]] = replayEvents(MEMORY_PROTOCOL, []).sequences;
    const getLitCell = (timeMs) => getMemoryPlayback(replayEvents(MEMORY_PROTOCOL, [buildTimer(timeMs)])).litCell;

    expect([1000, 1699, 1700, 1999, 2000].map(getLitCell)).toEqual([firstCell, firstCell, null, null, secondCell]);
  });

  test('a late timer does not shift the next transition', () => {
    expect(MEMORY_PROTOCOL.getNextTimerMs(replayEvents(MEMORY_PROTOCOL, [buildTimer(1180)]))).toBe(1700);
  });

  test('ignores taps during playback', () => {
    const taps = [0, 1].map((cell) => buildTap(MEMORY_LAYOUT, cell, 1500));

    expect(replayEvents(MEMORY_PROTOCOL, taps)).toMatchObject({ failureCount: 0, recalledCount: 0 });
  });
});

describe('mental calculation', () => {
  const getFirstSum = () =>
    replayEvents(CALCULATION_PROTOCOL, []).items[0].addends.reduce((first, second) => first + second);
  const getWrongSum = () => (getFirstSum() === 3 ? 4 : 3);

  test('has 60 sums of two different digits from 1 to 9', () => {
    fc.assert(
      fc.property(seeds, (seed) => {
        const pairs = replayEvents(CALCULATION_PROTOCOL, [], seed).items.map((item) => item.addends);
        return (
          pairs.length === 60 &&
          pairs.every(([first, second]) => first !== second && /^[1-9]{2}$/.test(`${first}${second}`))
        );
      }),
    );
  });

  test('counts the last tap of an interval', () => {
    const taps = [buildTap(CALCULATION_LAYOUT, getWrongSum(), 900), buildTap(CALCULATION_LAYOUT, getFirstSum(), 2100)];

    expect(getScores('calc', taps)).toMatchObject({ correctCount: 1, answeredCount: 1, medianResponseMs: 2100 });
  });

  test('credits a tap that is delivered late to the item that was on screen', () => {
    const events = [buildTimer(3000), buildTap(CALCULATION_LAYOUT, getFirstSum(), 2990)];

    expect(getScores('calc', events).correctCount).toBe(1);
  });

  test('scores the change from the first half to the second', () => {
    const events = simulateCalculationEvents(SEED, (index) => (index < 50 ? 1000 : null));

    expect(getScores('calc', events)).toMatchObject({ correctCount: 50, correctCountChange: -10 });
  });

  test('omits the response time when nothing was correct', () => {
    expect(getScores('calc', [])).toEqual({ correctCount: 0, answeredCount: 0, correctCountChange: 0 });
  });
});

describe('finger tapping', () => {
  test('counts only alternating taps', () => {
    const taps = [0, 0, 1, 1, 1, 0].map((target, index) => buildTap(TAPPING_LAYOUT, target, index * 100));

    expect(getScores('tapping', taps)).toMatchObject({ tapCount: 3, repeatedTapCount: 3 });
  });

  test('counts 10 s from the first tap', () => {
    const taps = [4000, 13_999, 14_000].map((timeMs, index) => buildTap(TAPPING_LAYOUT, index % 2, timeMs));

    expect(getScores('tapping', taps).tapCount).toBe(2);
  });

  test('waits for the first tap', () => {
    expect(replayEvents(TAPPING_PROTOCOL, [buildTimer(60_000)]).isFinished).toBe(false);
  });

  test('scores slowing as the share of taps lost in the second half', () => {
    const events = simulateTappingEvents((elapsedMs) => (elapsedMs < 5000 ? 200 : 250));

    expect(getScores('tapping', events)).toMatchObject({ tapCount: 45, slowingPercent: 20 });
  });

  test('scores variability as the coefficient of variation of the intervals', () => {
    const taps = [0, 100, 300, 600].map((timeMs, index) => buildTap(TAPPING_LAYOUT, index % 2, timeMs));

    expect(getScores('tapping', taps).intervalVariationPercent).toBe(50);
  });

  test('a touch in the corner beside a round target is a miss', () => {
    const [{ left, top }] = TAPPING_LAYOUT.frames;

    expect(findTargetAt(TAPPING_LAYOUT, { x: left + 5, y: top + 5 })).toBeNull();
  });
});

describe('peg test', () => {
  test('scores the time to place and remove nine pegs', () => {
    expect(getScores('peg', simulatePegEvents(1500))).toEqual({ durationSec: 27, moveCount: 18, dropCount: 0 });
  });

  test('returns and counts a peg that is released between holes', () => {
    const state = replayEvents(PEG_PROTOCOL, [buildDrag(0, { x: 106, y: 89 }, [0, 500])]);

    expect(state).toMatchObject({ dropCount: 1, holeIndexes: Array(9).fill(null) });
  });

  test('counts a peg that is released on a filled hole as dropped', () => {
    const drags = [0, 1].map((pegIndex) => buildDrag(pegIndex, PEG_HOLE_CENTERS[0], [0, 500]));

    expect(getScores('peg', drags)).toMatchObject({ moveCount: 1, dropCount: 1 });
  });

  test('does not run out of time before a peg is touched', () => {
    expect(replayEvents(PEG_PROTOCOL, [buildTimer(400_000)]).isFinished).toBe(false);
  });

  test('ends 300 s after the first touch, with the limit as the score', () => {
    const events = [buildDrag(0, PEG_HOLE_CENTERS[0], [2000, 3000]), buildTimer(302_000)];

    expect(replayEvents(PEG_PROTOCOL, events).isFinished).toBe(true);
    expect(getScores('peg', events)).toMatchObject({ durationSec: 300, moveCount: 1 });
  });
});
