import type { TaskResult } from '@daymark/contracts';
import { TASK_METRICS, TASK_NAMES } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { Button, InlineError, Screen, Tag } from '../../../ui';
import type { TaskSession } from '../session/task-session';
import { DeclineButton } from '../steps/decline-button';
import { TASK_CONTENT } from '../task-content';
import { InvalidSummary } from './invalid-summary';
import { ScoreSummary } from './score-summary';

type ResultStepProps = { session: TaskSession; result: TaskResult; isSaved: boolean };

function ResultActions({ session, result: { taskType, invalidReason }, isSaved }: ResultStepProps): ReactElement {
  const navigation = useNavigation();
  if (!isSaved) {
    return (
      <>
        <InlineError message="We couldn’t save this. Free up some storage on your phone, then try again." />
        <Button label="Save again" onPress={session.retrySave} />
      </>
    );
  }
  if (invalidReason && invalidReason !== 'declined') {
    return (
      <>
        <Button icon={RotateCcw} label="Try again" onPress={session.showInstructions} />
        <DeclineButton taskType={taskType} onDecline={session.decline} />
      </>
    );
  }
  const metricKeys = TASK_METRICS.filter((metric) => metric.taskType === taskType).map(({ key }) => key);
  const showTrends = (): void =>
    navigation.navigate('Tabs', { screen: 'Trends', params: { metricKeys } }, { pop: true });
  return (
    <>
      <Button label="Done" onPress={navigation.goBack} />
      {!invalidReason && <Button variant="text" label="See in Trends" onPress={showTrends} />}
    </>
  );
}

export function ResultStep(props: ResultStepProps): ReactElement {
  const navigation = useNavigation();
  const { result, isSaved } = props;
  const { taskType, invalidReason, scores } = result;
  const frame = { onClose: navigation.goBack, footer: <ResultActions {...props} /> };
  if (invalidReason) {
    return (
      <Screen {...frame}>
        <InvalidSummary reason={invalidReason} scores={scores} />
      </Screen>
    );
  }
  return (
    <Screen
      {...frame}
      action={isSaved && <Tag tone="success" icon={CircleCheck} label="Saved" />}
      title={`${TASK_NAMES[taskType]} is done`}
      subtitle={TASK_CONTENT[taskType].scoreDescription}
    >
      <ScoreSummary result={result} />
    </Screen>
  );
}
