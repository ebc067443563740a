import type { DeclineReason, TaskType } from '@daymark/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../ui';
import { listDeclineOptions } from '../task-content';
import { QuestionSheet } from './question-sheet';

type DeclineButtonProps = { taskType: TaskType; label?: string; onDecline(reason: DeclineReason): void };

export function DeclineButton({
  taskType,
  label = 'I can’t do this today',
  onDecline,
}: DeclineButtonProps): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button variant="text" label={label} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <QuestionSheet
          question="What’s in the way?"
          explanation="That’s okay. Knowing why helps the study too."
          options={listDeclineOptions(taskType)}
          submitLabel="Save answer"
          onSubmit={(reason) => {
            setIsAsking(false);
            onDecline(reason);
          }}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
