import {
  countAnswers,
  isAnswered,
  isPastGracePeriod,
  type LocalDate,
  type SurveyAnswers,
  type SurveyDefinition,
  type SurveyItem,
} from '@daymark/domain';
import { useAtom, useStore } from 'jotai';
import { useState } from 'react';
import { useAccountStore, type AccountStore } from '../../data';
import { usePlatform } from '../../platform/ports/platform-context';
import { showToast } from '../../ui';
import { createDraftAtoms, type DraftAtoms } from './draft-atoms';
import { submitSurvey } from './submit-survey';
import { createDraft, findDraft, type SurveyDraft } from './survey-drafts';
import { findDefinition, listQuestions } from './survey-status';
import { useDraftExpiry } from './use-draft-expiry';

export type SurveyFlowOptions = {
  /** The newest version. A draft stays on the version that it was opened with. */
  latestDefinition: SurveyDefinition;
  date: LocalDate;
  onSaved(answers: SurveyAnswers): void;
  onExpire(): void;
};

type OpenSurvey = {
  initialDraft: SurveyDraft;
  definition: SurveyDefinition;
  questions: SurveyItem[];
  atoms: DraftAtoms;
};

type SurveyFlow = OpenSurvey & {
  questionIndex: number;
  isLastQuestion: boolean;
  getAnswerCount(): number;
  showPrevious(): void;
  confirmAnswer(): void;
  skipQuestion(): void;
  saveSurvey(): void;
};

function openSurvey(store: AccountStore, latestDefinition: SurveyDefinition, date: LocalDate): OpenSurvey {
  const draft = findDraft(store, latestDefinition.id, date) ?? createDraft(latestDefinition, date);
  const definition = findDefinition(store, draft.surveyId, draft.definitionVersion) ?? latestDefinition;
  const questions = listQuestions(store, definition);
  // A change to the profile can hide the question that the draft stopped at.
  const initialDraft = { ...draft, questionIndex: Math.min(draft.questionIndex, questions.length - 1) };
  return { initialDraft, definition, questions, atoms: createDraftAtoms(store, initialDraft) };
}

export function useSurveyFlow({ latestDefinition, date, onSaved, onExpire }: SurveyFlowOptions): SurveyFlow {
  const store = useAccountStore();
  const atomStore = useStore();
  const { clock, haptics } = usePlatform();
  const [survey] = useState(() => openSurvey(store, latestDefinition, date));
  const { initialDraft, definition, questions, atoms } = survey;
  const [questionIndex, setQuestionIndex] = useAtom(atoms.questionIndexAtom);
  useDraftExpiry(initialDraft, onExpire);

  const { id: itemId = '' } = questions[questionIndex] ?? {};
  const isLastQuestion = questionIndex === questions.length - 1;
  const getDraft = (): SurveyDraft => atomStore.get(atoms.draftAtom);
  const getAnswerCount = (): number => countAnswers(getDraft().answers);

  function showError(message: string): void {
    haptics.play('error');
    atomStore.set(atoms.errorAtom, message);
  }

  function saveSurvey(): void {
    if (initialDraft.isDated && isPastGracePeriod(date, clock.getLocalNow())) return onExpire();
    if (getAnswerCount() === 0) return showError('There is nothing to save yet. Answer at least one question.');
    try {
      onSaved(submitSurvey(store, definition, getDraft()));
    } catch {
      return showError('We couldn’t save that. Your answers are still here. Please try again.');
    }
    haptics.play('success');
    showToast('Saved');
  }

  const advance = (): void => (isLastQuestion ? saveSurvey() : setQuestionIndex(questionIndex + 1));

  return {
    ...survey,
    questionIndex,
    isLastQuestion,
    getAnswerCount,
    saveSurvey,
    showPrevious: () => setQuestionIndex(questionIndex - 1),
    confirmAnswer: () =>
      isAnswered(getDraft().answers[itemId]) ? advance() : showError('Give an answer, or skip this question.'),
    skipQuestion() {
      atomStore.set(atoms.createAnswerAtom(itemId), null);
      advance();
    },
  };
}
