import { countAnswers, type LocalDate, type SurveyAnswers, type SurveyDefinition } from '@daymark/domain';
import { defineStoredValue, type AccountStore } from '../../data';
import { getSurveyStatus } from './survey-status';

export type SurveyDraft = {
  surveyId: string;
  /** `date` and `definitionVersion` are fixed when the survey opens. */
  date: LocalDate;
  definitionVersion: number;
  /** False for a survey that belongs to no date, whose draft outlives midnight. */
  isDated: boolean;
  answers: SurveyAnswers;
  questionIndex: number;
};

const DRAFTS = defineStoredValue<Record<string, SurveyDraft>>('surveyDrafts', {});

/** The date of each survey's last discarded draft, until the participant has seen the notice. */
export const DISCARDED_DRAFT_DATES = defineStoredValue<Record<string, LocalDate>>('discardedDraftDates', {});

function isCurrent(draft: SurveyDraft, today: LocalDate): boolean {
  return !draft.isDated || draft.date === today;
}

export function findDraft(store: AccountStore, surveyId: string, today: LocalDate): SurveyDraft | null {
  const draft = store.values.get(DRAFTS)[surveyId];
  return draft && isCurrent(draft, today) ? { ...draft, date: today } : null;
}

export function createDraft({ id, version, frequency }: SurveyDefinition, date: LocalDate): SurveyDraft {
  return {
    surveyId: id,
    date,
    definitionVersion: version,
    isDated: frequency !== 'anytime',
    answers: {},
    questionIndex: 0,
  };
}

export function saveDraft(store: AccountStore, draft: SurveyDraft): void {
  store.values.set(DRAFTS, { ...store.values.get(DRAFTS), [draft.surveyId]: draft });
}

export function deleteDraft(store: AccountStore, surveyId: string): void {
  const { [surveyId]: deletedDraft, ...drafts } = store.values.get(DRAFTS);
  store.values.set(DRAFTS, drafts);
}

export function dismissDiscardNotice(store: AccountStore, surveyId: string): void {
  const { [surveyId]: dismissedDate, ...dates } = store.values.get(DISCARDED_DRAFT_DATES);
  store.values.set(DISCARDED_DRAFT_DATES, dates);
}

function discardDraft(store: AccountStore, { surveyId, date, answers }: SurveyDraft): void {
  deleteDraft(store, surveyId);
  if (countAnswers(answers) === 0 || getSurveyStatus(store, surveyId, date).state === 'done') return;
  store.values.set(DISCARDED_DRAFT_DATES, { ...store.values.get(DISCARDED_DRAFT_DATES), [surveyId]: date });
}

/** Deletes the drafts of other dates, and leaves a notice for each that had answers. */
export function discardExpiredDrafts(store: AccountStore, today: LocalDate): void {
  const expiredDrafts = Object.values(store.values.get(DRAFTS)).filter((draft) => !isCurrent(draft, today));
  try {
    for (const draft of expiredDrafts) store.database.transact(() => discardDraft(store, draft));
  } catch {
    // findDraft never returns an expired draft, and the next call deletes it.
  }
}
