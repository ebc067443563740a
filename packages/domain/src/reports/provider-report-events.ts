import { describeRelapseChecklist, EVENT_KIND_LABELS, EVENT_KINDS, type LoggedEvent } from '../events';
import { addDays, countDaysBetween, type DateRange, type LocalDate } from '../local-date';
import type { SurveyAnswers } from '../survey';
import { formatDayCount, formatReportMonthDay, formatReportDate } from './report-format';
import { countRangeDays } from './report-range';
import { getDayPosition } from './sparkline';

const EVENT_LETTERS = 'ABCDEF';
/** The least distance between the centers of two letters, as a fraction of the chart's width. */
const LETTER_SPACING = 0.07;

export type ReportEvent = {
  /** Null if the range has more events than a chart has room for letters. */
  letter: string | null;
  title: string;
  date: string;
  note: string | null;
  checklist: string | null;
};

/** Positions are fractions of the chart's width. `letterPosition` differs where letters would overlap. */
export type EventMarker = { letter: string | null; position: number; letterPosition: number };

export type EventSummary = {
  events: ReportEvent[];
  markers: EventMarker[];
  /** The number of events of each kind, as one line. */
  countsText: string;
};

/** An answer of the daily survey that is reported by date. */
export type SurveyFinding = { title: string; text: string; datesText: string | null };

function spreadPositions(positions: number[]): number[] {
  let previousPosition = -Infinity;
  return positions.map((position, index) => {
    const maximumPosition = 1 - (positions.length - 1 - index) * LETTER_SPACING;
    previousPosition = Math.min(Math.max(position, previousPosition + LETTER_SPACING), maximumPosition);
    return previousPosition;
  });
}

/** `events` are in date order and within `range`. With too many to letter, only possible relapses are marked. */
export function summarizeEvents(events: LoggedEvent[], range: DateRange): EventSummary {
  const hasLetters = events.length <= EVENT_LETTERS.length;
  const getLetter = (index: number): string | null => (hasLetters ? EVENT_LETTERS.charAt(index) : null);
  const positions = events
    .filter((event) => hasLetters || event.kind === 'possibleRelapse')
    .map((event) => getDayPosition(countDaysBetween(range.from, event.date), countRangeDays(range)));
  const letterPositions = spreadPositions(positions);

  return {
    events: events.map((event, index) => ({
      letter: getLetter(index),
      title: EVENT_KIND_LABELS[event.kind],
      date: formatReportDate(event.date),
      note: event.note,
      checklist: event.checklist && describeRelapseChecklist(event.checklist),
    })),
    markers: positions.map((position, index) => ({
      letter: getLetter(index),
      position,
      letterPosition: letterPositions[index] ?? position,
    })),
    countsText: EVENT_KINDS.flatMap((kind) => {
      const eventCount = events.filter((event) => event.kind === kind).length;
      return eventCount > 0 ? `${EVENT_KIND_LABELS[kind]}: ${eventCount}.` : [];
    }).join(' '),
  };
}

/** Joins consecutive `dates`, as in "Nov 3, Jan 5 to Jan 8". */
function formatDateRuns(dates: LocalDate[]): string | null {
  const runs: DateRange[] = [];
  for (const date of [...dates].sort()) {
    const lastRun = runs.at(-1);
    if (lastRun && addDays(lastRun.to, 1) === date) lastRun.to = date;
    else runs.push({ from: date, to: date });
  }
  const texts = runs.map(
    ({ from, to }) => formatReportMonthDay(from) + (from === to ? '' : ` to ${formatReportMonthDay(to)}`),
  );
  return texts.join(', ') || null;
}

/** Returns missed doses and relapse answers. A question that was never answered gives no finding. */
export function listSurveyFindings(surveys: { date: LocalDate; answers: SurveyAnswers }[]): SurveyFinding[] {
  const listAnswerDates = (itemId: string, answer: string | boolean): LocalDate[] =>
    surveys.filter(({ answers }) => answers[itemId] === answer).map(({ date }) => date);
  const missedDates = listAnswerDates('medicine', 'missed');
  const dueDayCount = missedDates.length + listAnswerDates('medicine', 'taken').length;
  const relapseDates = listAnswerDates('possibleRelapse', true);

  const findings: SurveyFinding[] = [];
  if (dueDayCount > 0) {
    const text = `${missedDates.length} of ${formatDayCount(dueDayCount)} with MS medicine due`;
    findings.push({ title: 'Missed doses', text, datesText: formatDateRuns(missedDates) });
  }
  if (relapseDates.length > 0) {
    const text = formatDayCount(relapseDates.length);
    findings.push({ title: 'Possible relapse in the daily survey', text, datesText: formatDateRuns(relapseDates) });
  }
  return findings;
}
