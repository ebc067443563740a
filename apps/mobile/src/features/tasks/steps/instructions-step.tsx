import { isTwoHandedTask, TASK_NAMES, type TaskType, type WalkingAid } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, type Text as NativeText } from 'react-native';
import { saveProfile, useAccountStore, useIsCollectionPaused, useProfile, type AccountStore } from '../../../data';
import {
  Banner,
  Button,
  ChoiceRow,
  Illustration,
  InlineError,
  Note,
  Row,
  Screen,
  Tag,
  Text,
  useAccessibilityFocus,
} from '../../../ui';
import { ReconsentCard } from '../../sub-studies';
import { listTaskResults } from '../session/task-attempt';
import type { TaskSession } from '../session/task-session';
import { HAND_OPTIONS, TASK_CONTENT, WALKING_AID_OPTIONS } from '../task-content';
import { DeclineButton } from './decline-button';
import { InstructionList } from './instruction-list';
import { QuestionSheet } from './question-sheet';

const ILLUSTRATION_SIZE = { height: 200 };
const SHORT_SCREEN_ILLUSTRATION_SIZE = { width: 196, height: 112 };
const SHORT_SCREEN_HEIGHT = 760;

type InstructionsStepProps = { taskType: TaskType; session: TaskSession; hasPracticed: boolean };

function getLastWalkingAid(store: AccountStore): WalkingAid | null {
  return (
    listTaskResults(store)
      .flatMap(({ walkingAid }) => walkingAid ?? [])
      .at(-1) ?? null
  );
}

export function InstructionsStep({ taskType, session, hasPracticed }: InstructionsStepProps): ReactElement {
  const navigation = useNavigation();
  const store = useAccountStore();
  const { dominantHand } = useProfile();
  const isPaused = useIsCollectionPaused();
  const titleRef = useAccessibilityFocus<NativeText>();
  const [isSafe, setIsSafe] = useState(false);
  const [hasTriedToStart, setHasTriedToStart] = useState(false);
  const [question, setQuestion] = useState<'dominantHand' | 'walkingAid' | null>(null);
  const { illustration, minuteCount, instructions } = TASK_CONTENT[taskType];
  const illustrationSize =
    useWindowDimensions().height < SHORT_SCREEN_HEIGHT ? SHORT_SCREEN_ILLUSTRATION_SIZE : ILLUSTRATION_SIZE;
  const isWalk = taskType === 'walk';
  const needsSafePlace = isWalk && !isSafe;

  function startAttempt(): void {
    if (needsSafePlace) setHasTriedToStart(true);
    else if (isWalk) setQuestion('walkingAid');
    else if (isTwoHandedTask(taskType) && !dominantHand) setQuestion('dominantHand');
    else session.startAttempt();
  }

  function startPractice(): void {
    if (needsSafePlace) setHasTriedToStart(true);
    else session.startPractice();
  }

  const footer = (
    <>
      {isWalk && (
        <ChoiceRow
          role="checkbox"
          label="I am in a safe place to walk"
          isSelected={isSafe}
          onPress={() => setIsSafe(!isSafe)}
        />
      )}
      <InlineError message={hasTriedToStart && needsSafePlace ? 'First confirm that you are in a safe place.' : null} />
      <Button label="Start" onPress={startAttempt} />
      <DeclineButton taskType={taskType} onDecline={session.decline} />
    </>
  );

  return (
    <Screen
      onClose={navigation.goBack}
      action={
        !isPaused && (
          <Button variant="inline" label={hasPracticed ? 'Practice again' : 'Practice first'} onPress={startPractice} />
        )
      }
      footer={!isPaused && footer}
    >
      {isPaused && <ReconsentCard />}
      {hasPracticed && (
        <Banner
          tone="primary"
          icon={CircleCheck}
          title="Practice finished"
          message="It wasn’t scored. Start when you’re ready."
        />
      )}
      {!isPaused && !hasPracticed && (
        <Illustration name={illustration} {...illustrationSize} style={styles.illustration} isRounded />
      )}
      <Row justify="space-between" gap="xs" isWrapping>
        <Text ref={titleRef} variant="title2">
          {TASK_NAMES[taskType]}
        </Text>
        <Tag icon={Clock} label={`${minuteCount} min`} />
      </Row>
      <InstructionList instructions={instructions} />
      <Note>Scores tend to improve with practice. This is not a clinical test.</Note>
      {question === 'dominantHand' && (
        <QuestionSheet
          question="Which is your dominant hand?"
          explanation="Choose the hand you learned to write with. We ask only once."
          options={HAND_OPTIONS}
          submitLabel="Continue"
          onSubmit={(hand) => {
            saveProfile(store, { dominantHand: hand });
            session.startAttempt();
          }}
          onClose={() => setQuestion(null)}
        />
      )}
      {question === 'walkingAid' && (
        <QuestionSheet
          question="Using a walking aid today?"
          explanation="Next, you have 10 seconds to pocket your phone."
          options={WALKING_AID_OPTIONS}
          initialValue={getLastWalkingAid(store)}
          submitLabel="Start the countdown"
          onSubmit={session.startAttempt}
          onClose={() => setQuestion(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ illustration: { alignSelf: 'center' } });
