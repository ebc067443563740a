import { getPegCenter, isPegMovable, PEG_BOARD, type PathPoint, type PegState } from '@daymark/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATIONS_MS, useTheme } from '../../../ui';
import { useRunState, type RunProps } from './use-run-state';

const { width: BOARD_WIDTH, height: BOARD_HEIGHT, pegWidth: PEG_WIDTH, pegHeight: PEG_HEIGHT } = PEG_BOARD;

type PegProps = RunProps<PegState> & {
  pegIndex: number;
  /** The peg that a finger holds. The others do not move meanwhile. */
  heldPegIndex: SharedValue<number | null>;
};

/** Gesture events have no timestamp, and the UI thread cannot call the Clock port. */
function getUiThreadTimeMs(): number {
  'worklet';
  return performance.now();
}

/** Follows the finger on the UI thread, and hands its path to `runner` when it is released. */
export function Peg({ runner, pegIndex, heldPegIndex }: PegProps): ReactElement {
  const { colors } = useTheme();
  const isMovable = useRunState(runner, (state) => isPegMovable(state, pegIndex));
  const centerX = useRunState(runner, (state) => getPegCenter(state, pegIndex).x);
  const centerY = useRunState(runner, (state) => getPegCenter(state, pegIndex).y);
  const x = useSharedValue(centerX);
  const y = useSharedValue(centerY);
  const path = useSharedValue<PathPoint[]>([]);

  function releasePeg(points: PathPoint[], releaseTimestamp: number): void {
    const timeMs = runner.getElapsedMs();
    const runPath = points.map(([timestamp, pointX, pointY]): PathPoint => [
      Math.round(timeMs - (releaseTimestamp - timestamp)),
      Math.round(pointX),
      Math.round(pointY),
    ]);
    runner.dispatchEvent({ type: 'drag', timeMs, pegIndex, path: runPath });
    const center = getPegCenter(runner.getState(), pegIndex);
    x.set(withTiming(center.x, { duration: DURATIONS_MS.short }));
    y.set(withTiming(center.y, { duration: DURATIONS_MS.short }));
  }

  const drag = Gesture.Pan()
    .withTestId(`peg-${pegIndex}`)
    .enabled(isMovable)
    .minDistance(0)
    .onBegin(() => {
      if (heldPegIndex.get() !== null) return;
      heldPegIndex.set(pegIndex);
      path.set([[getUiThreadTimeMs(), centerX, centerY]]);
    })
    .onUpdate(({ translationX, translationY }) => {
      if (heldPegIndex.get() !== pegIndex) return;
      const nextX = Math.min(BOARD_WIDTH, Math.max(0, centerX + translationX));
      const nextY = Math.min(BOARD_HEIGHT, Math.max(0, centerY + translationY));
      x.set(nextX);
      y.set(nextY);
      path.set([...path.get(), [getUiThreadTimeMs(), nextX, nextY]]);
    })
    .onFinalize(() => {
      if (heldPegIndex.get() !== pegIndex) return;
      heldPegIndex.set(null);
      // A touch that never moved the peg is not a drop.
      if (path.get().length > 1) scheduleOnRN(releasePeg, path.get(), getUiThreadTimeMs());
    });

  const position = useAnimatedStyle(() => ({
    zIndex: heldPegIndex.get() === pegIndex ? 2 : 1,
    transform: [{ translateX: x.get() - PEG_WIDTH / 2 }, { translateY: y.get() - PEG_HEIGHT / 2 }],
  }));

  return (
    <GestureDetector gesture={drag}>
      <Animated.View accessible role="img" aria-label={`Peg ${pegIndex + 1}`} style={[styles.peg, position]}>
        <Svg width={PEG_WIDTH} height={PEG_HEIGHT} viewBox="0 0 48 52">
          <Path d="M2 15v21a22 14 0 0 0 44 0V15z" fill={colors.primary} />
          <Ellipse
            cx={24}
            cy={15}
            rx={21}
            ry={13}
            fill={colors.primaryContainer}
            stroke={colors.primary}
            strokeWidth={2}
          />
        </Svg>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  peg: { position: 'absolute', left: 0, top: 0, width: PEG_WIDTH, height: PEG_HEIGHT },
});
