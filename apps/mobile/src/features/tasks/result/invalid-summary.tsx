import type { TaskResult } from '@daymark/contracts';
import { MINIMUM_WALK_STEP_COUNT, type InvalidReason } from '@daymark/domain';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider, formatCount, Icon, Illustration, Row, SegmentedProgress, Text } from '../../../ui';
import { CenteredMessage } from '../centered-message';

const ILLUSTRATION_WIDTH = 200;
const NOT_CHARTED = 'This try won’t appear in your charts.';
const KEEP_OPEN_TIP = 'Keep the app open and the screen unlocked. Do Not Disturb can hold calls until you finish.';

const EXPLANATIONS: Record<InvalidReason, { title: string; message: string; tip?: string }> = {
  declined: {
    title: 'Thanks for telling us',
    message: 'We’ll ask again in a week. You can still do this task whenever you like.',
  },
  aborted: { title: 'You stopped the task', message: `That’s okay. ${NOT_CHARTED}` },
  backgrounded: {
    title: 'The task was interrupted',
    message: `The app left the screen. ${NOT_CHARTED}`,
    tip: KEEP_OPEN_TIP,
  },
  interrupted: {
    title: 'The task was interrupted',
    message: `A call or an alert got in the way. ${NOT_CHARTED}`,
    tip: KEEP_OPEN_TIP,
  },
  appTerminated: { title: 'The task was interrupted', message: `The app closed. ${NOT_CHARTED}`, tip: KEEP_OPEN_TIP },
  tooFewSteps: {
    title: 'We couldn’t measure that walk',
    message: `Phones can miss very soft steps. ${NOT_CHARTED}`,
    tip: 'Try a snug front pocket, and start walking when the phone says so.',
  },
  sensorUnavailable: {
    title: 'We can’t reach the motion sensor',
    message: 'This phone sent no motion data, so it can’t count steps right now.',
    tip: 'Restart your phone and try again. The other four tasks work without this sensor.',
  },
  lowSampleRate: {
    title: 'The motion sensor was too slow',
    message: `It sent too few readings to count steps. ${NOT_CHARTED}`,
    tip: 'Turn off battery saver or Low Power Mode, then try again.',
  },
};

type InvalidSummaryProps = { reason: InvalidReason; scores: TaskResult['scores'] };

export function InvalidSummary({ reason, scores: { stepCount = 0 } }: InvalidSummaryProps): ReactElement {
  const { title, message, tip } = EXPLANATIONS[reason];
  const picture = (
    <Illustration
      name={reason === 'declined' ? 'allDone' : 'taskRetry'}
      width={ILLUSTRATION_WIDTH}
      isRounded={reason === 'declined'}
    />
  );
  return (
    <>
      <CenteredMessage picture={picture} title={title} message={message} />
      {tip && (
        <Card>
          {reason === 'tooFewSteps' && (
            <>
              <Text variant="label">{`${formatCount(stepCount, 'step')} detected, ${MINIMUM_WALK_STEP_COUNT} needed`}</Text>
              <SegmentedProgress
                accessibilityLabel="Steps detected"
                value={stepCount}
                total={MINIMUM_WALK_STEP_COUNT}
              />
              <Divider />
            </>
          )}
          <Row>
            <Icon icon={Lightbulb} color="accentText" />
            <Text style={styles.tip}>{tip}</Text>
          </Row>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ tip: { flex: 1 } });
