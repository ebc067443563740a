import { computeMean } from '../descriptive-statistics';
import { getLibraryTopic } from '../library';
import { addDays, listDates, type DateRange, type LocalDate } from '../local-date';
import { computeMeanChange, computeMeanOrNull } from './mean-change';

export const MINIMUM_WEEKLY_SURVEY_COUNT = 3;
export const SEVERE_MEAN_THRESHOLD = 5;
export const WEEKLY_CHANGE_THRESHOLD = 2;
export const MAXIMUM_WEEKLY_ITEM_COUNT = 5;
const MAXIMUM_SEVERE_ITEM_COUNT = 3;

/** A skipped slider has no key in `scores`. */
export type ScoredSurvey = { date: LocalDate; scores: Record<string, number> };

export type WeeklyReportInput = { weekStart: LocalDate; surveys: ScoredSurvey[] };

/** `change` is null if the prior week has no answer for the symptom. */
export type SymptomMean = { symptomKey: string; meanScore: number; change: number | null };

export type WeeklyReportItem = SymptomMean & { reason: 'severe' | 'changed'; libraryQuery: string };

export type WeeklyReport = { status: 'insufficientData' | 'ready'; surveyCount: number; items: WeeklyReportItem[] };

export type SymptomWeek = SymptomMean & {
  /** Monday to Sunday; null on a day without an answer. */
  days: { date: LocalDate; score: number | null }[];
  answerCount: number;
  priorMeanScore: number | null;
  priorAnswerCount: number;
};

export function getWeekRange(weekStart: LocalDate): DateRange {
  return { from: weekStart, to: addDays(weekStart, 6) };
}

/** Returns one survey per date of the week. */
function filterWeek(surveys: ScoredSurvey[], weekStart: LocalDate): ScoredSurvey[] {
  const { from, to } = getWeekRange(weekStart);
  const weekSurveys = surveys.filter(({ date }) => from <= date && date <= to);
  return [...new Map(weekSurveys.map((survey) => [survey.date, survey])).values()];
}

function listScores(surveys: ScoredSurvey[], symptomKey: string): number[] {
  return surveys.flatMap(({ scores }) => scores[symptomKey] ?? []);
}

/** Returns every symptom that has an answer in the week. */
export function summarizeSymptomWeeks({ weekStart, surveys }: WeeklyReportInput): SymptomWeek[] {
  const weekSurveys = filterWeek(surveys, weekStart);
  const priorSurveys = filterWeek(surveys, addDays(weekStart, -7));
  const scoresByDate = new Map(weekSurveys.map(({ date, scores }) => [date, scores]));
  const dates = listDates(getWeekRange(weekStart));
  const symptomKeys = new Set(weekSurveys.flatMap(({ scores }) => Object.keys(scores)));

  return Array.from(symptomKeys, (symptomKey) => {
    const scores = listScores(weekSurveys, symptomKey);
    const priorScores = listScores(priorSurveys, symptomKey);
    return {
      symptomKey,
      meanScore: computeMean(scores),
      change: computeMeanChange(priorScores, scores),
      days: dates.map((date) => ({ date, score: scoresByDate.get(date)?.[symptomKey] ?? null })),
      answerCount: scores.length,
      priorMeanScore: computeMeanOrNull(priorScores),
      priorAnswerCount: priorScores.length,
    };
  });
}

function getAbsoluteChange({ change }: SymptomMean): number {
  return Math.abs(change ?? 0);
}

function compareByChange(first: SymptomMean, second: SymptomMean): number {
  return (
    getAbsoluteChange(second) - getAbsoluteChange(first) ||
    second.meanScore - first.meanScore ||
    (first.symptomKey < second.symptomKey ? -1 : 1)
  );
}

function compareByMean(first: SymptomMean, second: SymptomMean): number {
  return second.meanScore - first.meanScore || compareByChange(first, second);
}

function createItem({ symptomKey, meanScore, change }: SymptomMean, reason: 'severe' | 'changed'): WeeklyReportItem {
  return { symptomKey, meanScore, change, reason, libraryQuery: getLibraryTopic(symptomKey) };
}

/** `surveys` may hold any dates; the week of `weekStart` and the week before it are used. */
export function buildWeeklyReport(input: WeeklyReportInput): WeeklyReport {
  const surveyCount = filterWeek(input.surveys, input.weekStart).length;
  if (surveyCount < MINIMUM_WEEKLY_SURVEY_COUNT) return { status: 'insufficientData', surveyCount, items: [] };

  const symptoms = summarizeSymptomWeeks(input);
  const severeSymptoms = symptoms
    .filter((symptom) => symptom.meanScore >= SEVERE_MEAN_THRESHOLD)
    .sort(compareByMean)
    .slice(0, MAXIMUM_SEVERE_ITEM_COUNT);
  const changedSymptoms = symptoms
    .filter((symptom) => !severeSymptoms.includes(symptom) && getAbsoluteChange(symptom) >= WEEKLY_CHANGE_THRESHOLD)
    .sort(compareByChange);
  const items = [
    ...severeSymptoms.map((symptom) => createItem(symptom, 'severe')),
    ...changedSymptoms.map((symptom) => createItem(symptom, 'changed')),
  ];
  return { status: 'ready', surveyCount, items: items.slice(0, MAXIMUM_WEEKLY_ITEM_COUNT) };
}
