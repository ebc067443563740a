import { MAXIMUM_TEXT_ANSWER_LENGTH, toggleOption, type SurveyItem } from '@daymark/domain';
import { useAtom } from 'jotai';
import { useMemo, type ReactElement } from 'react';
import { ChoiceRow, RadioGroup, SeveritySlider, Stack, TextField } from '../../ui';
import type { DraftAtoms } from './draft-atoms';

const YES_NO_OPTIONS = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

export function AnswerInput({ item, atoms }: { item: SurveyItem; atoms: DraftAtoms }): ReactElement {
  const [answer, setAnswer] = useAtom(useMemo(() => atoms.createAnswerAtom(item.id), [atoms, item.id]));

  switch (item.type) {
    case 'slider':
      return (
        <SeveritySlider
          accessibilityLabel={item.label}
          value={typeof answer === 'number' ? answer : null}
          minimumLabel={item.minimumLabel}
          maximumLabel={item.maximumLabel}
          onChange={setAnswer}
        />
      );
    case 'yesno':
    case 'choice': {
      const options =
        item.type === 'yesno' ? YES_NO_OPTIONS : item.options.map(({ id, text }) => ({ value: id, label: text }));
      return <RadioGroup label={item.label} isLabelHidden options={options} value={answer} onChange={setAnswer} />;
    }
    case 'multiChoice': {
      const selectedIds = Array.isArray(answer) ? answer : [];
      return (
        <Stack gap="sm" role="group" aria-label={item.label}>
          {item.options.map(({ id, text }) => (
            <ChoiceRow
              key={id}
              role="checkbox"
              label={text}
              isSelected={selectedIds.includes(id)}
              onPress={() => setAnswer(toggleOption(item, selectedIds, id))}
            />
          ))}
        </Stack>
      );
    }
    case 'text':
      return (
        <TextField
          label={item.label}
          multiline
          maxLength={MAXIMUM_TEXT_ANSWER_LENGTH}
          value={typeof answer === 'string' ? answer : ''}
          onChangeText={setAnswer}
        />
      );
  }
}
