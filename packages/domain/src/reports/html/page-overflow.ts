import { computeSum } from '../../descriptive-statistics';
import type { ProviderReport } from '../provider-report';
import type { ReportEvent } from '../provider-report-events';

// The phone cannot measure HTML before printing it, so heights are estimated from character counts. After an
// underestimate the content flows onto the next page; no element has a fixed height.
const EVENT_COLUMN_COUNT = 3;
const EVENT_LINE_LENGTH = 38;
const MAXIMUM_EVENT_LINE_COUNT = 6;
const FINDING_LINE_LENGTH = 70;
const QUESTION_LINE_LENGTH = 48;
const MAXIMUM_QUESTION_LINE_COUNT = 9;
const QUESTION_GAP_LINE_COUNT = 1 / 3;

/** The parts that move to the second page. */
export type PageOverflow = { events: boolean; findingDates: boolean; questions: boolean };

function estimateLineCount(text: string | null, lineLength: number): number {
  return Math.ceil((text?.length ?? 0) / lineLength);
}

function estimateEventGridLineCount(events: ReportEvent[]): number {
  const lineCounts = events.map(
    ({ note, checklist }) =>
      1 + estimateLineCount(note, EVENT_LINE_LENGTH) + estimateLineCount(checklist, EVENT_LINE_LENGTH),
  );
  let totalLineCount = 0;
  for (let index = 0; index < lineCounts.length; index += EVENT_COLUMN_COUNT) {
    totalLineCount += Math.max(...lineCounts.slice(index, index + EVENT_COLUMN_COUNT));
  }
  return totalLineCount;
}

export function findPageOverflow({ eventLog: { events }, surveyFindings, questions }: ProviderReport): PageOverflow {
  const questionLineCounts = questions.map(
    (text) => estimateLineCount(text, QUESTION_LINE_LENGTH) + QUESTION_GAP_LINE_COUNT,
  );
  return {
    events: events.some((event) => !event.letter) || estimateEventGridLineCount(events) > MAXIMUM_EVENT_LINE_COUNT,
    findingDates: surveyFindings.some(({ datesText }) => estimateLineCount(datesText, FINDING_LINE_LENGTH) > 1),
    questions: computeSum(questionLineCounts) > MAXIMUM_QUESTION_LINE_COUNT,
  };
}
