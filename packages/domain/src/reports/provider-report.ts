import { isChartedEvent, type LoggedEvent } from '../events';
import { listDates, type DateRange, type LocalDate } from '../local-date';
import type { HasMs, MetricLabel, SurveyAnswers } from '../survey';
import { listSurveyFindings, summarizeEvents, type EventSummary, type SurveyFinding } from './provider-report-events';
import {
  countThirdDays,
  summarizeHealth,
  summarizeSymptoms,
  type HealthSeries,
  type MeasureRow,
  type SymptomSummary,
} from './provider-report-measures';
import { summarizeTasks, TASK_SAMPLE_SIZE, type ReportTaskResult, type TaskRow } from './provider-report-tasks';
import { formatDayCount, formatReportDate } from './report-format';
import { findReportRangeError } from './report-range';
import { HIGH_SCORE_THRESHOLD } from './sparkline';
import type { ScoredSurvey } from './weekly-report';

const MS_TYPE_NAMES = {
  RR: 'Relapsing-remitting MS',
  SP: 'Secondary progressive MS',
  PP: 'Primary progressive MS',
  CIS: 'Clinically isolated syndrome',
  unknown: 'MS of unknown type',
};

/** The fixed wording that the PDF and the image share. */
export const PROVIDER_REPORT_TEXT = {
  title: 'Daymark symptom report',
  noEntries: 'No entries in this date range.',
  noEvents: 'No events logged.',
  tasksCaption: `Means of own first and latest, up to ${TASK_SAMPLE_SIZE} each.`,
  tasksNote: 'Higher is better, except peg times. Practice can raise scores.',
  disclaimer: 'Self-reported and not clinically validated.',
  taskDisclaimer: 'Phone tasks are not standard clinical tests.',
};

export type ReportParticipant = {
  name: string;
  birthDate: LocalDate;
  hasMs: HasMs;
  msType: keyof typeof MS_TYPE_NAMES | null;
  diagnosisYear: number | null;
};

/** The lists may hold dates outside `range`. */
export type ProviderReportInput = {
  range: DateRange;
  today: LocalDate;
  participant: ReportParticipant;
  symptoms: MetricLabel[];
  surveys: (ScoredSurvey & { answers: SurveyAnswers })[];
  events: LoggedEvent[];
  taskHistory: ReportTaskResult[];
  health: HealthSeries;
};

/** Everything that the PDF and the image show, formatted for display. */
export type ProviderReport = {
  name: string;
  participantText: string;
  rangeText: string;
  answeredText: string;
  createdText: string;
  axisLabels: { start: string; end: string };
  captions: { changes: string; symptoms: string; health: string };
  hasEntries: boolean;
  symptoms: SymptomSummary;
  eventLog: EventSummary;
  surveyFindings: SurveyFinding[];
  healthRows: MeasureRow[];
  taskRows: TaskRow[];
  questions: string[];
};

function describeDiagnosis({ hasMs, msType, diagnosisYear }: ReportParticipant): string {
  if (hasMs === 'no') return 'No MS diagnosis';
  if (hasMs === 'unsure') return 'Unsure of an MS diagnosis';
  return MS_TYPE_NAMES[msType ?? 'unknown'] + (diagnosisYear === null ? '' : `, diagnosed ${diagnosisYear}`);
}

function describeMarkers({ markers: [firstMarker] }: EventSummary): string {
  if (!firstMarker) return '';
  return firstMarker.letter ? ' Letters are logged events.' : ' Vertical lines are possible relapses.';
}

export function buildProviderReport(input: ProviderReportInput): ProviderReport {
  const { range, today, participant } = input;
  const rangeError = findReportRangeError(range, today);
  if (rangeError) throw new RangeError(`range ${range.from} to ${range.to} is invalid on ${today}: ${rangeError}`);

  const dates = listDates(range);
  const isInRange = ({ date }: { date: LocalDate }): boolean => range.from <= date && date <= range.to;
  const surveys = input.surveys.filter(isInRange);
  const events = input.events
    .filter((event) => !event.isDeleted && isInRange(event))
    .sort((first, second) => first.date.localeCompare(second.date));
  const eventLog = summarizeEvents(events.filter(isChartedEvent), range);
  // Today's steps are still being counted, and would lower the means.
  const steps = input.health.steps.filter(({ date }) => date < today);
  const healthRows = summarizeHealth({ ...input.health, steps }, dates);
  const taskRows = summarizeTasks(input.taskHistory, range);
  const thirdDayCount = countThirdDays(dates.length);

  return {
    name: participant.name,
    participantText: `Born ${formatReportDate(participant.birthDate)}. ${describeDiagnosis(participant)}.`,
    rangeText: `${formatReportDate(range.from)} – ${formatReportDate(range.to)}`,
    answeredText: `${surveys.length} of ${formatDayCount(dates.length)} answered`,
    createdText: `Created ${formatReportDate(today)}`,
    axisLabels: { start: formatReportDate(range.from), end: formatReportDate(range.to) },
    captions: {
      changes: `Mean of the first ${formatDayCount(thirdDayCount)} against the last ${thirdDayCount}. Scores run from 0 (none) to 10 (worst).`,
      symptoms: `Dotted line marks ${HIGH_SCORE_THRESHOLD}. Gaps are days not answered.${describeMarkers(eventLog)}`,
      health: `From the phone’s health data. ${healthRows.map((row) => `${row.label}: ${formatDayCount(row.valueCount)}.`).join(' ')}`,
    },
    hasEntries: [surveys, events, healthRows, taskRows].some((entries) => entries.length > 0),
    symptoms: summarizeSymptoms(input.symptoms, surveys, dates),
    eventLog,
    surveyFindings: listSurveyFindings(surveys),
    healthRows,
    taskRows,
    questions: events.flatMap((event) => (event.kind === 'question' && event.note ? event.note : [])),
  };
}
