import type { ConsentDocument } from '@daymark/contracts';
import fc from 'fast-check';
import mainConsent from '../../../../../study-content/consents/main/1.json';
import {
  advanceProgress,
  answerQuestion,
  isQuestionPassed,
  listPages,
  resumeProgress,
  retreatProgress,
  setSectionUnderstood,
  type ConsentProgress,
} from './consent-progress';

const document: ConsentDocument = { ...mainConsent, contentHash: 'first' };
const pages = listPages(document);

function buildQuizProgress(): ConsentProgress {
  const understoodSectionIds = document.sections.map(({ id }) => id);
  return { ...resumeProgress(document), understoodSectionIds, pageIndex: document.sections.length };
}

/** Applies one of the four things that a participant can do on the current page. */
function applyAction(progress: ConsentProgress, action: number): ConsentProgress {
  const page = pages[progress.pageIndex];
  if (action === 0 || page.kind === 'signature') return progress.pageIndex > 0 ? retreatProgress(progress) : progress;
  if (page.kind === 'question') {
    return answerQuestion(document, progress, { ...page, optionId: page.question.options[action - 1].id });
  }
  return advanceProgress(document, setSectionUnderstood(progress, page.section.id, action > 1));
}

test('a reviewed section leads straight back to the missed question', () => {
  const [question] = document.quiz;
  const missed = answerQuestion(document, buildQuizProgress(), { question, optionId: 'nurseCalls' });

  const reviewed = advanceProgress(document, setSectionUnderstood(missed, question.sectionId, true));

  expect(pages[reviewed.pageIndex]).toMatchObject({ kind: 'question', question });
});

test('wrong answers stay among the attempts', () => {
  const [question] = document.quiz;
  const missed = answerQuestion(document, buildQuizProgress(), { question, optionId: 'nurseCalls' });

  const passed = answerQuestion(document, missed, { question, optionId: question.correctOptionId });

  expect(passed.quizAttempts.map(({ optionId }) => optionId)).toEqual(['nurseCalls', question.correctOptionId]);
});

test('progress through another text starts again', () => {
  const progress = resumeProgress({ ...document, contentHash: 'second' }, buildQuizProgress());

  expect(progress).toMatchObject({ pageIndex: 0, understoodSectionIds: [] });
});

test('no sequence of actions reaches the signature with an unchecked section or an open question', () => {
  const actions = fc.array(fc.integer({ min: 0, max: 3 }), { minLength: 200, maxLength: 300 });
  const signatureStates = fc.sample(actions, { seed: 1, numRuns: 100 }).flatMap((sequence) => {
    let progress = resumeProgress(document);
    const states = sequence.map((action) => (progress = applyAction(progress, action)));
    return states.filter(({ pageIndex }) => pages[pageIndex].kind === 'signature');
  });

  const incompleteStates = signatureStates.filter(
    (progress) =>
      progress.understoodSectionIds.length < document.sections.length ||
      !document.quiz.every((question) => isQuestionPassed(progress, question)),
  );
  expect(signatureStates.length).toBeGreaterThan(0);
  expect(incompleteStates).toEqual([]);
});
