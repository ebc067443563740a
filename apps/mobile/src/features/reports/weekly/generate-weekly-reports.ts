import type { WeeklyReportPayload } from '@daymark/contracts';
import {
  addDays,
  buildWeeklyReport,
  countDaysBetween,
  getWeekStart,
  type LocalDate,
  type WeeklyReportInput,
} from '@daymark/domain';
import {
  defineStoredValue,
  getJoinDate,
  getRecord,
  isCollectionPaused,
  listDailySurveys,
  listRecordChanges,
  saveRecord,
  type AccountStore,
} from '../../../data';

/** How far the last run got, so that the next one reads only what has changed. */
type GenerationState = { lastWeekStart: LocalDate | null; surveyPosition: number; reportPosition: number };

const GENERATION_STATE = defineStoredValue<GenerationState>('weeklyReportGeneration', {
  lastWeekStart: null,
  surveyPosition: 0,
  reportPosition: 0,
});

export function getLastCompletedWeekStart(today: LocalDate): LocalDate {
  return addDays(getWeekStart(today), -7);
}

export function getWeeklyReportInput(store: AccountStore, weekStart: LocalDate): WeeklyReportInput {
  return { weekStart, surveys: listDailySurveys(store, { from: addDays(weekStart, -7), to: addDays(weekStart, 6) }) };
}

function listWeekStarts(firstWeekStart: LocalDate, lastWeekStart: LocalDate): LocalDate[] {
  const weekCount = countDaysBetween(firstWeekStart, lastWeekStart) / 7 + 1;
  return Array.from({ length: weekCount }, (_, index) => addDays(firstWeekStart, 7 * index));
}

function serializeReport({ status, items }: WeeklyReportPayload): string {
  return JSON.stringify([status, items.map((item) => [item.symptomKey, item.meanScore, item.change, item.reason])]);
}

/**
 * A report that covers more surveys always replaces one that covers fewer. With equal counts, only new input on this
 * phone does, never another phone's report; so phones that disagree cannot answer each other's uploads forever.
 */
function updateReport(store: AccountStore, weekStart: LocalDate, hasNewInput: boolean): void {
  const report = { weekStart, ...buildWeeklyReport(getWeeklyReportInput(store, weekStart)) };
  const savedReport = getRecord(store, 'weeklyReport', weekStart)?.payload;
  const shouldSave =
    !savedReport ||
    report.surveyCount > savedReport.surveyCount ||
    (hasNewInput &&
      report.surveyCount === savedReport.surveyCount &&
      serializeReport(report) !== serializeReport(savedReport));
  if (shouldSave) saveRecord(store, { type: 'weeklyReport', payload: report });
}

/** Saves a report for each completed week since joining that has none, or whose surveys have changed. */
export function generateWeeklyReports(store: AccountStore): void {
  const joinDate = getJoinDate(store);
  if (joinDate === null || isCollectionPaused(store)) return;

  const state = store.values.get(GENERATION_STATE);
  const firstWeekStart = getWeekStart(joinDate);
  const lastWeekStart = getLastCompletedWeekStart(store.clock.getLocalNow().date);
  const surveyChanges = listRecordChanges(store, 'surveyResponse', state.surveyPosition);
  const reportChanges = listRecordChanges(store, 'weeklyReport', state.reportPosition);
  const weeksWithNewInput = new Set([
    ...listWeekStarts(state.lastWeekStart ? addDays(state.lastWeekStart, 7) : firstWeekStart, lastWeekStart),
    // A survey also affects the change in the week after its own.
    ...Array.from(new Set(surveyChanges.dates.map(getWeekStart))).flatMap((start) => [start, addDays(start, 7)]),
  ]);

  store.database.transact(() => {
    for (const weekStart of new Set([...weeksWithNewInput, ...reportChanges.dates])) {
      if (weekStart < firstWeekStart || weekStart > lastWeekStart) continue;
      updateReport(store, weekStart, weeksWithNewInput.has(weekStart));
    }
    store.values.set(GENERATION_STATE, {
      lastWeekStart,
      surveyPosition: surveyChanges.lastPosition,
      reportPosition: reportChanges.lastPosition,
    });
  });
}
