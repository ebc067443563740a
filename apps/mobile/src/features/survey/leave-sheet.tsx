import type { ReactElement } from 'react';
import { Button, formatCount, Sheet, Text } from '../../ui';

export type DraftLifetime = 'untilMidnight' | 'unlimited' | 'expired' | 'notStored';

type LeaveSheetProps = {
  answerCount: number;
  /** How long the draft lasts after leaving. */
  draftLifetime: DraftLifetime;
  onSave(): void;
  onLeave(): void;
  onClose(): void;
};

const EXPLANATIONS: Record<DraftLifetime, string> = {
  untilMidnight: 'Come back any time before midnight, or save now and be done. Saving skips the rest.',
  unlimited: 'Come back any time, or save now and be done. Saving skips the rest.',
  notStored: 'This phone couldn’t keep your progress, so leaving now loses it. Free up some storage, then save.',
  expired: 'It’s after midnight, so this survey can’t be opened again. Save now to keep your answers.',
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
            label={
              draftLifetime === 'expired' || draftLifetime === 'notStored' ? 'Leave without saving' : 'Come back later'
            }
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
