import type { ConsentDocument, ConsentRequest } from '@daymark/contracts';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { getErrorMessage } from '../../data';
import { ConfirmDialog, showToast } from '../../ui';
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
import { QuestionPage } from './question-page';
import { SectionPage } from './section-page';
import { SignaturePage } from './signature-page';
import { useBackInterception } from './use-back-interception';
import { useSignatureForm } from './use-signature-form';

type ConsentFlowProps = {
  document: ConsentDocument;
  /** The title of the signature page. */
  signTitle: string;
  /** Shown on the first page and on the signature page. */
  notice?: ReactNode;
  savedProgress?: ConsentProgress | null;
  onProgressChange?(progress: ConsentProgress): void;
  /** If it throws or rejects, the signature page shows the error. */
  onSign(request: ConsentRequest): unknown;
  /** Back on the first page. */
  onBack(): void;
  /** Close on any page, once the participant has confirmed it. */
  onCancel(): void;
};

/** A whole screen: the sections, the quiz, then the signature. Key it by `document.contentHash`. */
export function ConsentFlow({
  document,
  signTitle,
  notice,
  savedProgress,
  ...handlers
}: ConsentFlowProps): ReactElement {
  const [progress, setProgress] = useState(() => resumeProgress(document, savedProgress));
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const isLeaving = useRef(false);

  /** The handlers may close the screen with `goBack`, which must not be taken for the system's back button. */
  async function leaveFlow(handler: () => unknown): Promise<void> {
    isLeaving.current = true;
    try {
      await handler();
    } finally {
      isLeaving.current = false;
    }
  }

  function changeProgress(newProgress: ConsentProgress): void {
    setProgress(newProgress);
    try {
      handlers.onProgressChange?.(newProgress);
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
  }

  function goBack(): void {
    if (progress.pageIndex > 0) changeProgress(retreatProgress(progress));
    else handlers.onBack();
  }

  useBackInterception(() => {
    const hasPreviousPage = progress.pageIndex > 0 && !isLeaving.current;
    if (hasPreviousPage) goBack();
    return hasPreviousPage;
  });

  const form = useSignatureForm(document, progress.quizAttempts, (request) =>
    leaveFlow(() => handlers.onSign(request)),
  );
  const page = listPages(document)[progress.pageIndex];
  const pageProps = { onBack: goBack, onClose: () => setIsConfirmingCancel(true) };

  return (
    <>
      {page?.kind === 'section' && (
        <SectionPage
          key={page.section.id}
          {...pageProps}
          document={document}
          progress={progress}
          section={page.section}
          number={page.number}
          notice={notice}
          onUnderstoodChange={(value) => changeProgress(setSectionUnderstood(progress, page.section.id, value))}
          onNext={() => changeProgress(advanceProgress(document, progress))}
        />
      )}
      {page?.kind === 'question' && (
        <QuestionPage
          key={page.question.id}
          {...pageProps}
          question={page.question}
          number={page.number}
          questionCount={document.quiz.length}
          isPassed={isQuestionPassed(progress, page.question)}
          onAnswer={(optionId) =>
            changeProgress(answerQuestion(document, progress, { question: page.question, optionId }))
          }
        />
      )}
      {page?.kind === 'signature' && (
        <SignaturePage
          {...pageProps}
          document={document}
          title={signTitle}
          notice={notice}
          control={form.control}
          onSubmit={form.submit}
        />
      )}
      <ConfirmDialog
        isVisible={isConfirmingCancel}
        title="Leave without signing?"
        message="Your answers so far will be deleted. You can start again whenever you like."
        confirmLabel="Leave"
        cancelLabel="Keep reading"
        isDestructive
        onConfirm={() => {
          setIsConfirmingCancel(false);
          return leaveFlow(handlers.onCancel);
        }}
        onCancel={() => setIsConfirmingCancel(false)}
      />
    </>
  );
}
