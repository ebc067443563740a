import type { ConsentDocument, ConsentRequest } from '@daymark/contracts';

export type ConsentSection = ConsentDocument['sections'][number];
export type QuizQuestion = ConsentDocument['quiz'][number];

export type ConsentPage =
  | { kind: 'section'; section: ConsentSection; number: number }
  | { kind: 'question'; question: QuizQuestion; number: number }
  | { kind: 'signature' };

/** How far a participant is through one document. It is JSON, so that an enrollment can store it. */
export type ConsentProgress = {
  contentHash: string;
  /** An index into the result of `listPages`. */
  pageIndex: number;
  understoodSectionIds: string[];
  quizAttempts: ConsentRequest['quizAttempts'];
  /** The question whose wrong answer returned the participant to its section. */
  missedQuestionId: string | null;
};

export function listPages({ sections, quiz }: ConsentDocument): ConsentPage[] {
  return [
    ...sections.map((section, index) => ({ kind: 'section' as const, section, number: index + 1 })),
    ...quiz.map((question, index) => ({ kind: 'question' as const, question, number: index + 1 })),
    { kind: 'signature' },
  ];
}

/** Returns `savedProgress` if it belongs to this text of `document`, and otherwise the first page. */
export function resumeProgress(document: ConsentDocument, savedProgress?: ConsentProgress | null): ConsentProgress {
  if (savedProgress?.contentHash === document.contentHash) return savedProgress;
  return {
    contentHash: document.contentHash,
    pageIndex: 0,
    understoodSectionIds: [],
    quizAttempts: [],
    missedQuestionId: null,
  };
}

export function isQuestionPassed(progress: ConsentProgress, question: QuizQuestion): boolean {
  const attempts = progress.quizAttempts.filter(({ questionId }) => questionId === question.id);
  return attempts.at(-1)?.optionId === question.correctOptionId;
}

function isPageComplete(progress: ConsentProgress, page: ConsentPage): boolean {
  if (page.kind === 'section') return progress.understoodSectionIds.includes(page.section.id);
  return page.kind === 'question' && isQuestionPassed(progress, page.question);
}

export function setSectionUnderstood(
  progress: ConsentProgress,
  sectionId: string,
  isUnderstood: boolean,
): ConsentProgress {
  const otherSectionIds = progress.understoodSectionIds.filter((id) => id !== sectionId);
  return { ...progress, understoodSectionIds: isUnderstood ? [...otherSectionIds, sectionId] : otherSectionIds };
}

/** Moves on by one page, or back to the quiz after a review, and never past an incomplete page. */
export function advanceProgress(document: ConsentDocument, progress: ConsentProgress): ConsentProgress {
  const firstIncompleteIndex = listPages(document).findIndex((page) => !isPageComplete(progress, page));
  const pageIndex = progress.missedQuestionId
    ? firstIncompleteIndex
    : Math.min(progress.pageIndex + 1, firstIncompleteIndex);
  return { ...progress, pageIndex, missedQuestionId: null };
}

export function retreatProgress(progress: ConsentProgress): ConsentProgress {
  return { ...progress, pageIndex: progress.pageIndex - 1, missedQuestionId: null };
}

/** Records the answer. A wrong one returns to the question's section and clears that section's tick. */
export function answerQuestion(
  document: ConsentDocument,
  progress: ConsentProgress,
  { question, optionId }: { question: QuizQuestion; optionId: string },
): ConsentProgress {
  const answered = { ...progress, quizAttempts: [...progress.quizAttempts, { questionId: question.id, optionId }] };
  if (optionId === question.correctOptionId) return advanceProgress(document, answered);
  return {
    ...setSectionUnderstood(answered, question.sectionId, false),
    pageIndex: document.sections.findIndex(({ id }) => id === question.sectionId),
    missedQuestionId: question.id,
  };
}

/** Returns the progress at the signature page of someone who has signed `request`. */
export function getSignedProgress(document: ConsentDocument, request: ConsentRequest): ConsentProgress {
  return {
    contentHash: request.contentHash,
    pageIndex: listPages(document).length - 1,
    understoodSectionIds: document.sections.map(({ id }) => id),
    quizAttempts: request.quizAttempts,
    missedQuestionId: null,
  };
}
