import { GRACE_PERIOD_END } from '@daymark/domain';
import { CommonActions, useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import Moon from 'lucide-react-native/icons/moon';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { useToday } from '../../data';
import { Banner, Button, formatShortDate, formatTime, formatWeekdayDate, InlineError, Row, Screen } from '../../ui';
import { AnswerInput } from './answer-input';
import { DiscardedDraftNotice } from './discarded-draft-notice';
import type { DraftAtoms } from './draft-atoms';
import { LeaveSheet, type DraftLifetime } from './leave-sheet';
import { useSurveyFlow, type SurveyFlowOptions } from './use-survey-flow';

function FlowError({ atoms }: { atoms: DraftAtoms }): ReactElement {
  return <InlineError message={useAtomValue(atoms.errorAtom)} />;
}

/** One question at a time. The frame and its buttons stay mounted, so a double tap cannot pass two questions. */
export function QuestionScreen(options: SurveyFlowOptions): ReactElement {
  const navigation = useNavigation();
  const flow = useSurveyFlow(options);
  const { definition, questions, questionIndex, atoms } = flow;
  const { date, isDated } = flow.initialDraft;
  const isAfterMidnight = useToday() > date && isDated;
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);

  const isStored = useAtomValue(atoms.isStoredAtom);
  const isLostOnLeaving = isAfterMidnight || !isStored;

  function getDraftLifetime(): DraftLifetime {
    if (isAfterMidnight) return 'expired';
    if (!isStored) return 'notStored';
    return isDated ? 'untilMidnight' : 'unlimited';
  }

  function requestLeave(action: NavigationAction): void {
    if (flow.getAnswerCount() > 0) setLeaveAction(action);
    else navigation.dispatch(action);
  }
  // When leaving loses the draft, every way out asks first, the system's back gesture too.
  usePreventRemove(isLostOnLeaving, ({ data }) => requestLeave(data.action));
  const finishLater = (): void => (isLostOnLeaving ? navigation.goBack() : requestLeave(CommonActions.goBack()));

  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [questionIndex]);

  const question = questions[questionIndex];
  const position = `Question ${questionIndex + 1} of ${questions.length}`;
  const graceMessage = `Save by ${formatTime(GRACE_PERIOD_END)}, and these answers count for ${formatWeekdayDate(date)}.`;
  return (
    <Screen
      scrollRef={scrollRef}
      onBack={questionIndex > 0 ? flow.showPrevious : navigation.goBack}
      action={<Button variant="inline" label="Finish later" onPress={finishLater} />}
      progress={{ accessibilityLabel: position, value: questionIndex + 1, total: questions.length }}
      header={
        isAfterMidnight ? (
          <Banner tone="primary" icon={Moon} title="It’s after midnight" message={graceMessage} />
        ) : (
          questionIndex === 0 && <DiscardedDraftNotice surveyId={definition.id} />
        )
      }
      eyebrow={`${position} · ${definition.frequency === 'daily' ? formatShortDate(date) : definition.title}`}
      title={question?.text}
      subtitle={question?.hint}
      footer={
        <>
          <FlowError atoms={atoms} />
          <Row isStackedAtLargeText>
            <Button
              variant="secondary"
              label="Skip"
              accessibilityLabel={flow.isLastQuestion ? 'Skip and save' : 'Skip this question'}
              style={{ flexGrow: 1 }}
              onPress={flow.skipQuestion}
            />
            <Button
              label={flow.isLastQuestion ? 'Save' : 'Next'}
              style={{ flexGrow: 4 }}
              onPress={flow.confirmAnswer}
            />
          </Row>
        </>
      }
    >
      {question && <AnswerInput key={question.id} item={question} atoms={atoms} />}
      {leaveAction && (
        <LeaveSheet
          answerCount={flow.getAnswerCount()}
          draftLifetime={getDraftLifetime()}
          onClose={() => setLeaveAction(null)}
          onSave={() => {
            setLeaveAction(null);
            flow.saveSurvey();
          }}
          onLeave={() => {
            setLeaveAction(null);
            navigation.dispatch(leaveAction);
          }}
        />
      )}
    </Screen>
  );
}
