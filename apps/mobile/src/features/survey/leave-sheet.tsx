import type { ReactElement } from 'react';
import { Button, formatCount, Sheet, Text } from '../../ui';

type LeaveSheetProps = {
  answerCount: number;
  /** How long the draft lasts after leaving. */
  draftLifetime: 'untilMidnight' | 'unlimited' | 'none';
  onSave(): void;
  onLeave(): void;
  onClose(): void;
};

const EXPLANATIONS = {
  untilMidnight: 'Come back any time before midnight, or save now and be done. Saving skips the rest.',
  unlimited: 'Come back any time, or save now and be done. Saving skips the rest.',
  none: 'It’s after midnight, so this survey can’t be opened again. Save now to keep your answers.',
};

export function LeaveSheet({ answerCount, draftLifetime, onSave, onLeave, onClose }: LeaveSheetProps): ReactElement {
  return (
    <Sheet
      isVisible
      title="Stop here?"
      onClose={onClose}
      footer={
        <>
          <Button label="Save what I’ve answered" onPress={onSave} />
          <Button
            variant="secondary"
            label={draftLifetime === 'none' ? 'Leave without saving' : 'Come back later'}
            onPress={onLeave}
          />
        </>
      }
    >
      <Text color="textSecondary">
        You’ve answered {formatCount(answerCount, 'question')}. {EXPLANATIONS[draftLifetime]}
      </Text>
    </Sheet>
  );
}
