import { useState, type ReactElement } from 'react';
import { Button, InlineError, RadioGroup, Sheet, Text, type ChoiceOption } from '../../../ui';

type QuestionSheetProps<Value> = {
  question: string;
  explanation: string;
  options: ChoiceOption<Value>[];
  initialValue?: Value | null;
  submitLabel: string;
  /** May throw; the sheet then stays open with an error. */
  onSubmit(value: Value): void;
  onClose(): void;
};

export function QuestionSheet<Value>(props: QuestionSheetProps<Value>): ReactElement {
  const { question, explanation, options, initialValue = null, submitLabel, onSubmit, onClose } = props;
  const [value, setValue] = useState(initialValue);
  const [error, setError] = useState<string | null>(null);

  function selectValue(selectedValue: Value): void {
    setValue(selectedValue);
    setError(null);
  }

  function submitValue(): void {
    if (value === null) return setError('Choose one answer to continue.');
    try {
      onSubmit(value);
    } catch {
      setError('We couldn’t save that. Please try again.');
    }
  }

  return (
    <Sheet
      isVisible
      title={question}
      onClose={onClose}
      footer={
        <>
          <InlineError message={error} />
          <Button label={submitLabel} onPress={submitValue} />
        </>
      }
    >
      <Text color="textSecondary">{explanation}</Text>
      <RadioGroup label={question} isLabelHidden options={options} value={value} onChange={selectValue} />
    </Sheet>
  );
}
