import { EVENT_KINDS, type LoggedEvent } from '../../events';
import { addDays, getTrailingRange, listDates } from '../../local-date';
import { createSeededRandom, drawNormal } from '../../seeded-random';
import { TASK_METRICS, TASK_TYPES } from '../../tasks';
import type { ProviderReportInput } from '../provider-report';
import type { ReportTaskResult } from '../provider-report-tasks';

export const REPORT_TODAY = '2027-01-11';

const SYMPTOM_LABELS = [
  'Fatigue',
  'Brain fog',
  'Pain',
  'Numbness or tingling',
  'Stiffness or spasms',
  'Walking and balance',
  'Hand control',
  'Vision',
  'Bladder',
  'Mood',
];
const TYPICAL_TASK_SCORES = { memory: 6, calc: 48, tapping: 52, walk: 98, peg: 25 };

export function buildEvent(overrides: Partial<LoggedEvent> = {}): LoggedEvent {
  return {
    eventId: 'event',
    kind: 'fall',
    date: REPORT_TODAY,
    note: null,
    checklist: null,
    isDeleted: false,
    ...overrides,
  };
}

/** Returns `eventCount` events of every kind but `question`, nine days apart, with the notes "Event 1: …" and so on. */
export function buildEvents(eventCount: number): LoggedEvent[] {
  const kinds = EVENT_KINDS.filter((kind) => kind !== 'question');
  return Array.from({ length: eventCount }, (_, index) =>
    buildEvent({
      kind: kinds[index % kinds.length],
      date: addDays(REPORT_TODAY, -9 * index),
      note: `Event ${index + 1}: told the nurse the next morning.`,
    }),
  );
}

export function buildEmptyReportInput(overrides: Partial<ProviderReportInput> = {}): ProviderReportInput {
  return {
    range: getTrailingRange(REPORT_TODAY, 90),
    today: REPORT_TODAY,
    participant: {
      name: 'Sample Participant',
      birthDate: '1984-04-18',
      hasMs: 'yes',
      msType: 'RR',
      diagnosisYear: 2016,
    },
    symptoms: SYMPTOM_LABELS.map((label) => ({ key: label, label })),
    surveys: [],
    events: [],
    taskHistory: [],
    health: { sleepMinutes: [], steps: [] },
    ...overrides,
  };
}

/** Returns seeded entries for `dayCount` days: six surveys in seven days, daily health values, and a task a day. */
export function buildFullReportInput(
  dayCount: number,
  overrides: Partial<ProviderReportInput> = {},
): ProviderReportInput {
  const random = createSeededRandom(1);
  const range = getTrailingRange(REPORT_TODAY, dayCount);
  const dates = listDates(range);
  const drawAround = (mean: number): number => Math.round(mean * (1 + 0.1 * drawNormal(random)));
  const drawScore = (symptomIndex: number, dayIndex: number): number => {
    const drift = ([4, 0, -3, 0, 0, 3][symptomIndex] ?? 0) * (dayIndex / dayCount - 0.5);
    return Math.min(10, Math.max(0, Math.round(5 - 0.4 * symptomIndex + drift + drawNormal(random))));
  };
  const buildTaskResult = (date: string, dayIndex: number): ReportTaskResult => {
    const taskType = TASK_TYPES[dayIndex % TASK_TYPES.length] ?? 'memory';
    const metrics = TASK_METRICS.filter((metric) => metric.taskType === taskType);
    const scores = Object.fromEntries(
      metrics.map(({ scoreKey }) => [scoreKey, drawAround(TYPICAL_TASK_SCORES[taskType])]),
    );
    return {
      taskType,
      date,
      startedAt: `${date}T15:00:00Z`,
      valid: true,
      invalidReason: null,
      walkingAid: 'cane',
      scores,
    };
  };

  return buildEmptyReportInput({
    range,
    surveys: dates
      .map((date, dayIndex) => ({
        date,
        scores: Object.fromEntries(SYMPTOM_LABELS.map((key, index) => [key, drawScore(index, dayIndex)])),
        answers: { medicine: dayIndex % 25 === 1 ? 'missed' : 'taken', possibleRelapse: dayCount - dayIndex < 4 },
      }))
      .filter((_, dayIndex) => dayIndex % 7 !== 3),
    taskHistory: dates.map(buildTaskResult),
    health: {
      sleepMinutes: dates.map((date) => ({ date, value: drawAround(430) })),
      steps: dates.map((date) => ({ date, value: drawAround(5000) })),
    },
    ...overrides,
  });
}
