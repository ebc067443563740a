import { useState, type ReactElement } from 'react';
import { Button, InlineError, Note, RadioGroup, Screen } from '../../ui';
import type { QuizQuestion } from './consent-progress';
import { PageControls } from './page-controls';

type QuestionPageProps = {
  question: QuizQuestion;
  number: number;
  questionCount: number;
  isPassed: boolean;
  onAnswer(optionId: string): void;
  onBack(): void;
  onClose(): void;
};

export function QuestionPage({
  question,
  number,
  questionCount,
  isPassed,
  ...handlers
}: QuestionPageProps): ReactElement {
  const [optionId, setOptionId] = useState(isPassed ? question.correctOptionId : null);
  const [wasNextPressed, setWasNextPressed] = useState(false);
  const position = `Question ${number} of ${questionCount}`;
  return (
    <Screen
      eyebrow="A quick check before you sign"
      title={question.text}
      onBack={handlers.onBack}
      action={<PageControls position={position} onClose={handlers.onClose} />}
      progress={{ accessibilityLabel: position, value: number, total: questionCount }}
      footer={
        <>
          <InlineError message={wasNextPressed && !optionId ? 'Choose an answer to go on.' : null} />
          <Button label="Next" onPress={() => (optionId ? handlers.onAnswer(optionId) : setWasNextPressed(true))} />
        </>
      }
    >
      <RadioGroup
        label={question.text}
        isLabelHidden
        options={question.options.map(({ id, text }) => ({ value: id, label: text }))}
        value={optionId}
        onChange={setOptionId}
      />
      <Note>You can try as often as you need.</Note>
    </Screen>
  );
}
