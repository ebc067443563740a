import type { ConsentDocument } from '@daymark/contracts';
import FileText from 'lucide-react-native/icons/file-text';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Banner, Button, ChoiceRow, Illustration, InlineError, Screen, Sheet, useAnnouncement } from '../../ui';
import { ApprovalNote } from './approval-note';
import type { ConsentProgress, ConsentSection } from './consent-progress';
import { PageControls } from './page-controls';
import { Paragraphs } from './paragraphs';

type SectionPageProps = {
  document: ConsentDocument;
  progress: ConsentProgress;
  section: ConsentSection;
  number: number;
  notice?: ReactNode;
  onUnderstoodChange(isUnderstood: boolean): void;
  onNext(): void;
  onBack(): void;
  onClose(): void;
};

const ILLUSTRATION_HEIGHT = 168;

export function SectionPage({
  document,
  progress,
  section,
  number,
  notice,
  ...handlers
}: SectionPageProps): ReactElement {
  const [isFullSectionOpen, setIsFullSectionOpen] = useState(false);
  const [wasNextPressed, setWasNextPressed] = useState(false);
  const isUnderstood = progress.understoodSectionIds.includes(section.id);
  const missedQuestion = document.quiz.find(({ id }) => id === progress.missedQuestionId);
  const position = `Section ${number} of ${document.sections.length}`;
  const isIntroduction = number === 1 && !missedQuestion;
  useAnnouncement(missedQuestion && `Not quite. ${missedQuestion.explanation}`);

  return (
    <Screen
      title={section.title}
      eyebrow={isIntroduction ? document.title : undefined}
      onBack={handlers.onBack}
      action={<PageControls position={position} onClose={handlers.onClose} />}
      progress={{ accessibilityLabel: position, value: number, total: document.sections.length }}
      header={
        <>
          {isIntroduction && (notice ?? <Illustration name="consent" height={ILLUSTRATION_HEIGHT} isRounded />)}
          {missedQuestion && (
            <Banner icon={RotateCcw} title="Not quite. Let’s look again." message={missedQuestion.explanation} />
          )}
        </>
      }
      footer={
        <>
          <InlineError message={wasNextPressed && !isUnderstood ? 'Check “I understand” to go on.' : null} />
          <ChoiceRow
            role="checkbox"
            label="I understand"
            isSelected={isUnderstood}
            onPress={() => handlers.onUnderstoodChange(!isUnderstood)}
          />
          <Button
            label={missedQuestion ? 'Try the question again' : 'Next'}
            onPress={() => (isUnderstood ? handlers.onNext() : setWasNextPressed(true))}
          />
        </>
      }
    >
      {isIntroduction && <ApprovalNote document={document} />}
      <Paragraphs paragraphs={section.summary} />
      {section.body.length > 0 && (
        <Button
          variant="inline"
          icon={FileText}
          label="Read the full section"
          onPress={() => setIsFullSectionOpen(true)}
        />
      )}
      <Sheet isVisible={isFullSectionOpen} title={section.title} onClose={() => setIsFullSectionOpen(false)}>
        <Paragraphs paragraphs={[...section.summary, ...section.body]} />
      </Sheet>
    </Screen>
  );
}
