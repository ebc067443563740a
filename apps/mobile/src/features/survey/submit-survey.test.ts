import { MAIN_STUDY_ID } from '@daymark/contracts';
import feedbackSurvey from '../../../../../study-content/surveys/feedback/1.json';
import heatSurvey from '../../../../../study-content/surveys/heat/1.json';
import { listRecords, type AccountStore } from '../../data';
import { createTestPlatform } from '../../testing/create-test-platform';
import { buildConsentRecord, seedAccount } from '../../testing/seed-account';
import { submitSurvey } from './submit-survey';
import { createDraft, discardExpiredDrafts, findDraft, saveDraft } from './survey-drafts';
import { findDefinition, getSurveyStatus } from './survey-status';

const WEDNESDAY = '2027-01-13';

async function createStore() {
  return seedAccount(await createTestPlatform(), {
    account: { consents: [MAIN_STUDY_ID, 'heat'].map((studyId) => buildConsentRecord({ studyId })) },
    content: { surveyDefinitions: [heatSurvey, feedbackSurvey] },
  });
}

function buildDraft(store: AccountStore, surveyId: string, answers: object) {
  return { ...createDraft(findDefinition(store, surveyId)!, WEDNESDAY), answers: { ...answers } };
}

function submitAnswers(store: AccountStore, surveyId: string, answers: object) {
  submitSurvey(store, findDefinition(store, surveyId)!, buildDraft(store, surveyId, answers));
}

test.each([
  ['2027-01-17', 'done'],
  ['2027-01-18', 'due'],
])('a weekly survey that was answered on Wednesday is, on %s, %s', async (date, expectedState) => {
  const store = await createStore();

  submitAnswers(store, 'heat', { heatEffect: 4 });

  expect(getSurveyStatus(store, 'heat', date).state).toBe(expectedState);
});

test('feedback is saved as a feedback record', async () => {
  const store = await createStore();

  submitAnswers(store, 'feedback', { comment: 'Larger buttons' });

  expect(listRecords(store, 'feedback')).toMatchObject([
    { payload: { definitionVersion: 1, answers: { comment: 'Larger buttons' } } },
  ]);
});

test('typed feedback outlives midnight', async () => {
  const store = await createStore();
  saveDraft(store, buildDraft(store, 'feedback', { comment: 'Larger buttons' }));

  discardExpiredDrafts(store, '2027-01-14');

  expect(findDraft(store, 'feedback', '2027-01-14')?.answers).toEqual({ comment: 'Larger buttons' });
});
