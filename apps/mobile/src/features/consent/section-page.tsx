import type { ConsentDocument } from '@daymark/contracts';
import FileText from 'lucide-react-native/icons/file-text';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import {
  Banner,
  IconTile,
  Button,
  ChoiceRow,
  Illustration,
  InlineError,
  Screen,
  Sheet,
  useAnnouncement,
} from '../../ui';
import { ApprovalNote } from './approval-note';
import type { ConsentProgress, ConsentSection } from './consent-progress';
import { PageControls } from './page-controls';
import { Paragraphs } from './paragraphs';
import { getSectionIcon } from './section-icons';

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

export function SectionPage({
  document,
  progress,
  section,
  number,
  notice,
  ...handlers
}: SectionPageProps): ReactElement {
  const [isFullSectionOpen, setIsFullSectionOpen] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const [wasNextPressed, setWasNextPressed] = useState(false);
  const isUnderstood = progress.understoodSectionIds.includes(section.id);
  const missedQuestion = document.quiz.find(({ id }) => id === progress.missedQuestionId);
  const position = `Section ${number} of ${document.sections.length}`;
  const isIntroduction = number === 1 && !missedQuestion;
  useAnnouncement(missedQuestion && `Not quite. ${missedQuestion.explanation}`);

  function handleNext(): void {
    if (isUnderstood) return handlers.onNext();
    setWasNextPressed(true);
    scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      title={section.title}
      eyebrow={isIntroduction ? document.title : undefined}
      onBack={handlers.onBack}
      action={<PageControls position={position} onClose={handlers.onClose} />}
      progress={{ accessibilityLabel: position, value: number, total: document.sections.length }}
      header={
        <>
          {isIntroduction && (notice ?? <Illustration name="consent" isRounded />)}
          {!isIntroduction && !missedQuestion && <IconTile icon={getSectionIcon(section.id)} size="large" />}
          {missedQuestion && (
            <Banner icon={RotateCcw} title="Not quite. Let’s look again." message={missedQuestion.explanation} />
          )}
        </>
      }
      footer={
        <>
          <InlineError message={wasNextPressed && !isUnderstood ? 'Check “I understand” to go on.' : null} />
          <Button label={missedQuestion ? 'Try the question again' : 'Next'} onPress={handleNext} />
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
      {/* It follows the text, so that nobody can check it without scrolling through the section. */}
      <ChoiceRow
        role="checkbox"
        label="I understand"
        isSelected={isUnderstood}
        style={styles.checkbox}
        onPress={() => handlers.onUnderstoodChange(!isUnderstood)}
      />
      <Sheet isVisible={isFullSectionOpen} title={section.title} onClose={() => setIsFullSectionOpen(false)}>
        <Paragraphs paragraphs={[...section.summary, ...section.body]} />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({ checkbox: { marginTop: 'auto' } });
