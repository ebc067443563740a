import type { WalkingState } from '@daymark/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration, SPACING, Text } from '../../../ui';
import { CenteredMessage } from '../centered-message';
import { useRunState, type RunProps } from './use-run-state';

const ILLUSTRATION_HEIGHT = 200;

function ElapsedTime({ runner }: RunProps<WalkingState>): ReactElement {
  const elapsedSec = useRunState(runner, ({ nowMs }) => Math.round(nowMs / 1000));
  return (
    <Text role="timer" variant="result" isTabular maximumScale={1}>
      {`${Math.floor(elapsedSec / 60)}:${String(elapsedSec % 60).padStart(2, '0')}`}
    </Text>
  );
}

export function WalkingRun({ runner }: RunProps<WalkingState>): ReactElement {
  return (
    <View style={styles.container}>
      <CenteredMessage
        picture={<Illustration name="taskWalking" height={ILLUSTRATION_HEIGHT} isRounded />}
        title="Walk at your own pace"
        message="20 steps, turn, and walk back. Then stand still, and it ends by itself."
        maximumScale={1}
      >
        <ElapsedTime runner={runner} />
      </CenteredMessage>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, paddingHorizontal: SPACING.sm } });
