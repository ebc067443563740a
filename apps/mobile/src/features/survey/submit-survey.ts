import { completeAnswers, type SurveyAnswers, type SurveyDefinition } from '@daymark/domain';
import { saveRecord, type AccountStore, type NewRecord } from '../../data';
import { deleteDraft, dismissDiscardNotice, type SurveyDraft } from './survey-drafts';
import { getResponseDate, listQuestions } from './survey-status';

/** Saves `draft` as a record and deletes it, in one transaction. Returns the saved answers, and throws on failure. */
export function submitSurvey(store: AccountStore, definition: SurveyDefinition, draft: SurveyDraft): SurveyAnswers {
  const { id: surveyId, studyId, version: definitionVersion } = definition;
  const answers = completeAnswers(listQuestions(store, definition), draft.answers);
  const fields = { date: getResponseDate(definition, draft.date), definitionVersion, answers };
  const record: NewRecord =
    definition.frequency === 'anytime'
      ? { type: 'feedback', studyId, payload: { ...fields, volunteer: false, note: null } }
      : {
          type: 'surveyResponse',
          studyId,
          payload: { ...fields, surveyId, state: 'submitted', submittedAt: store.clock.getNow().toISOString() },
        };

  store.database.transact(() => {
    saveRecord(store, record);
    deleteDraft(store, surveyId);
    dismissDiscardNotice(store, surveyId);
  });
  return answers;
}
