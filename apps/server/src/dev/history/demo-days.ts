import {
  countDaysBetween,
  createSeededRandom,
  drawNormal,
  listDates,
  MAXIMUM_SLIDER_VALUE,
  type DateRange,
  type LocalDate,
  type RandomGenerator,
} from '@daymark/domain';
import { simulateSleepHours } from '@daymark/domain/src/health/testing/simulate-sleep';

/** The true state of the demo participant on one day. Every history builder derives its records from it. */
export type DemoDay = {
  date: LocalDate;
  /** Days since the participant joined. */
  dayIndex: number;
  /** Seeded by the day and the history builder, so that a day's records are the same on every run. */
  random: RandomGenerator;
  /** Of the night that ends on `date`. */
  sleepHours: number;
  stepCount: number;
  bodyTempC: number;
  /** 0 to 10, not rounded. Short sleep, heat, illness and the relapse raise it. */
  fatigue: number;
  /** 0 to 10, not rounded. */
  brainFog: number;
  isHot: boolean;
  isStressed: boolean;
  isIll: boolean;
  isRelapse: boolean;
  /** Days since the relapse began; negative before it. */
  relapseDayIndex: number;
  /** 0 to 1: rises over the relapse's first days and falls until it ends. */
  relapseIntensity: number;
};

export type DemoState = Omit<DemoDay, 'random'>;

/** `recordedAt` defaults to the evening of the day. */
export type DemoRecord = { type: string; payload: unknown; raw?: unknown; recordedAt?: string };

const SEED = 20_260_105;
const RELAPSE_START_DAY_INDEX = 68;
const RELAPSE_PEAK_DAY_COUNT = 4;
export const RELAPSE_DAY_COUNT = 16;
const ILLNESS_DAY_INDEXES = [31, 32, 33, 34];

export function clampScore(score: number): number {
  return Math.min(MAXIMUM_SLIDER_VALUE, Math.max(0, score));
}

function getRelapseIntensity(relapseDayIndex: number): number {
  const rise = (relapseDayIndex + 1) / RELAPSE_PEAK_DAY_COUNT;
  const fall = (RELAPSE_DAY_COUNT - relapseDayIndex) / (RELAPSE_DAY_COUNT - RELAPSE_PEAK_DAY_COUNT);
  return Math.max(0, Math.min(1, rise, fall));
}

/** `range` starts on the day of joining. Extending it leaves the earlier days unchanged. */
export function simulateDays(range: DateRange): DemoState[] {
  const random = createSeededRandom(SEED);
  let fatigueDrift = 0;
  return listDates(range).map((date) => {
    const dayIndex = countDaysBetween(range.from, date);
    const relapseDayIndex = dayIndex - RELAPSE_START_DAY_INDEX;
    const relapseIntensity = getRelapseIntensity(relapseDayIndex);
    const isIll = ILLNESS_DAY_INDEXES.includes(dayIndex);
    const isHot = random() < 0.18;
    const isStressed = random() < 0.25;
    const sleepHours = simulateSleepHours(date);
    fatigueDrift = 0.7 * fatigueDrift + 0.35 * drawNormal(random);
    const strain = 1.2 * Number(isHot) + 1.5 * Number(isIll) + 2 * relapseIntensity;
    const fatigue = clampScore(4.9 + 1.15 * (7 - sleepHours) + strain + fatigueDrift);
    return {
      date,
      dayIndex,
      sleepHours,
      stepCount: Math.round(Math.max(600, 6400 - 180 * fatigue - 2200 * relapseIntensity + 1300 * drawNormal(random))),
      bodyTempC: 36.6 + 1.3 * Number(isIll) + 0.12 * drawNormal(random),
      fatigue,
      brainFog: clampScore(1.6 + 0.3 * fatigue + 1.1 * Number(isStressed) + 0.8 * drawNormal(random)),
      isHot,
      isStressed,
      isIll,
      isRelapse: relapseIntensity > 0,
      relapseDayIndex,
      relapseIntensity,
    };
  });
}
