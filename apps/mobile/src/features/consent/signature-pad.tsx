import { MAXIMUM_SIGNATURE_STROKE_COUNT, MAXIMUM_STROKE_POINT_COUNT } from '@daymark/contracts';
import type { SignatureStroke } from '@daymark/domain';
import { line } from 'd3-shape';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { createStyleHook, RADII, SPACING, Text, useTheme } from '../../ui';

type SignaturePadProps = { strokes: SignatureStroke[]; isInvalid: boolean; onStroke(stroke: SignatureStroke): void };

const PAD_HEIGHT = 180;
const INK_WIDTH = 2.5;
const buildPath = line();

/** Rounds to a tenth of a point. A finger that leaves the pad draws along its edge. */
function clampCoordinate(value: number, maximum: number): number {
  return Math.round(Math.min(Math.max(value, 0), maximum) * 10) / 10;
}

type StrokeRecorder = { addPoint(point: SignatureStroke[number]): SignatureStroke; finish(): SignatureStroke };

/** Collects points outside of React's state, because a stroke can end before its last points have rendered. */
function createStrokeRecorder(): StrokeRecorder {
  let points: SignatureStroke = [];
  return {
    addPoint(point) {
      if (points.length < MAXIMUM_STROKE_POINT_COUNT) points = [...points, point];
      return points;
    },
    finish() {
      const stroke = points;
      points = [];
      return stroke;
    },
  };
}

export function SignaturePad({ strokes, isInvalid, onStroke }: SignaturePadProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(Infinity);
  const [activeStroke, setActiveStroke] = useState<SignatureStroke>([]);
  const [recorder] = useState(createStrokeRecorder);

  function addPoint({ x, y }: { x: number; y: number }): void {
    setActiveStroke(recorder.addPoint([clampCoordinate(x, width), clampCoordinate(y, PAD_HEIGHT)]));
  }

  function finishStroke(): void {
    const stroke = recorder.finish();
    if (stroke.length > 0) onStroke(stroke);
    setActiveStroke([]);
  }

  // A native gesture that activates on contact keeps the scroll view from taking vertical strokes.
  const gesture = Gesture.Pan()
    .withTestId('signature')
    .enabled(strokes.length < MAXIMUM_SIGNATURE_STROKE_COUNT)
    .minDistance(0)
    .maxPointers(1)
    .runOnJS(true)
    .onBegin(addPoint)
    .onUpdate(addPoint)
    .onFinalize(finishStroke);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={strokes.length > 0 ? 'Signature box, signed' : 'Signature box, empty'}
        accessibilityHint="To sign without drawing, choose Type instead."
        style={[styles.pad, isInvalid && styles.invalid]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View style={styles.guide}>
          <Text variant="caption" color="textSecondary" maximumScale={1.2}>
            Sign above the line. Any mark is fine.
          </Text>
        </View>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Path
            d={[...strokes, activeStroke].map((stroke) => buildPath(stroke) ?? '').join('')}
            fill="none"
            stroke={colors.text}
            strokeWidth={INK_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  pad: {
    height: PAD_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  invalid: { borderWidth: 2, borderColor: colors.danger },
  guide: {
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 2,
    borderTopColor: colors.border,
  },
}));
