import { getTappingRemainingSec, TAPPING_LAYOUT, type TappingState } from '@daymark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, RADII, SPACING, Text } from '../../../ui';
import { CenteredMessage } from '../centered-message';
import { ProgressBar } from './progress-bar';
import { TapBoard, type TargetProps } from './tap-board';
import { useRunState, type RunProps } from './use-run-state';

function getTargetLabel(target: number): string {
  return target === 0 ? 'Left circle' : 'Right circle';
}

function TappingTarget({ isPressed }: TargetProps<TappingState>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.target}>
      <View style={[styles.ring, isPressed && styles.pressedRing]}>
        <Text variant="headline" color="onPrimary" maximumScale={1}>
          Tap
        </Text>
      </View>
    </View>
  );
}

function Timer({ runner }: RunProps<TappingState>): ReactElement {
  const styles = useStyles();
  const remainingSec = useRunState(runner, getTappingRemainingSec);
  const durationSec = useRunState(runner, (state) => state.durationMs / 1000);
  const hasStarted = useRunState(runner, (state) => state.tapTimesMs.length > 0);
  return (
    <>
      <ProgressBar accessibilityLabel="Seconds" value={durationSec - remainingSec} total={durationSec} />
      <CenteredMessage
        title="Tap left, then right"
        message={hasStarted ? 'Keep going as fast as you can.' : 'Your first tap starts the clock.'}
        maximumScale={1}
      >
        <View style={styles.timer}>
          <Text variant="display" isTabular maximumScale={1}>
            {remainingSec}
          </Text>
          <Text color="textSecondary" maximumScale={1}>
            {remainingSec === 1 ? 'second left' : 'seconds left'}
          </Text>
        </View>
      </CenteredMessage>
    </>
  );
}

export function TappingRun({ runner }: RunProps<TappingState>): ReactElement {
  return (
    <>
      <Timer runner={runner} />
      <TapBoard runner={runner} layout={TAPPING_LAYOUT} getTargetLabel={getTargetLabel} Target={TappingTarget} />
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  timer: { alignItems: 'center' },
  target: { flex: 1, padding: SPACING.md, borderRadius: RADII.pill, backgroundColor: colors.primary },
  ring: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: RADII.pill,
  },
  pressedRing: { borderColor: colors.onPrimary },
}));
