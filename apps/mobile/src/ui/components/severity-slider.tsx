import { MAXIMUM_SLIDER_VALUE } from '@daymark/domain';
import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { usePlatform } from '../../platform/ports/platform-context';
import { getSeverityColors } from '../theme/colors';
import { createStyleHook, useTheme } from '../theme/theme';
import { ICON_SIZES, RADII, SPACING, TARGET_SIZES } from '../theme/tokens';
import { getTypeStyle } from '../theme/typography';
import { Card } from './card';
import { Row } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';
import { useHorizontalDrag } from './use-horizontal-drag';

const SCORES = Array.from({ length: MAXIMUM_SLIDER_VALUE + 1 }, (_, score) => score);
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const FIRST_BAR_HEIGHT = 22;
const BAR_HEIGHT_STEPS = { compact: 4, regular: 9 };

/** On a shorter screen the step buttons go beside the numeral, so that they are reached without scrolling. */
const MINIMUM_TALL_SCREEN_HEIGHT = 760;

type BarProps = { score: number; height: number; isSelected: boolean; onPress(): void };

function Bar({ score, height, isSelected, onPress }: BarProps): ReactElement {
  const styles = useStyles();
  const { fill, outline } = getSeverityColors(useTheme().colorScheme, score);
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={styles.column}>
      <View style={[styles.bar, { height, backgroundColor: fill, borderColor: outline }]}>
        {isSelected && <View style={styles.ring} />}
      </View>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'text' : 'textSecondary'}
        align="center"
        maximumScale={1.1}
        selectable={false}
      >
        {score}
      </Text>
    </Pressable>
  );
}

type StepButtonProps = { label: string; icon: LucideIcon; isDisabled: boolean; onPress(): void };

function StepButton({ label, icon: Glyph, isDisabled, onPress }: StepButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable role="button" aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.stepper}>
      <Glyph color={colors.primary} size={ICON_SIZES.large} strokeWidth={3} />
    </Touchable>
  );
}

/** Repeats what the slider tells a screen reader. Its height is the same with and without a value. */
function Readout({ value }: { value: number | null }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.readout}>
      {value === null ? (
        <Text variant="bodyStrong" color="textSecondary" align="center" maximumScale={1.3}>
          Tap a number
        </Text>
      ) : (
        <Text variant="display" isTabular>
          {value}
        </Text>
      )}
    </View>
  );
}

type SeveritySliderProps = {
  accessibilityLabel: string;
  /** Null until the participant chooses. */
  value: number | null;
  minimumLabel: string;
  maximumLabel: string;
  onChange(value: number): void;
};

/** A score from 0 to 10, set by a tap, a drag, the two step buttons or a screen reader's adjust gesture. */
export function SeveritySlider({
  accessibilityLabel,
  value,
  minimumLabel,
  maximumLabel,
  onChange,
}: SeveritySliderProps): ReactElement {
  const styles = useStyles();
  const { haptics } = usePlatform();
  const { isLargeText } = useTheme();
  const isCompact = useWindowDimensions().height < MINIMUM_TALL_SCREEN_HEIGHT || isLargeText;

  function selectScore(score: number): void {
    const limitedScore = Math.min(Math.max(score, 0), MAXIMUM_SLIDER_VALUE);
    if (limitedScore === value) return;
    haptics.play('selection');
    onChange(limitedScore);
  }
  const stepScore = (step: number): void => selectScore((value ?? 0) + step);
  const dragProps = useHorizontalDrag((fraction) => selectScore(Math.floor(fraction * SCORES.length)));

  const decreaseButton = (
    <StepButton label="Decrease" icon={Minus} isDisabled={value === 0} onPress={() => stepScore(-1)} />
  );
  const increaseButton = (
    <StepButton label="Increase" icon={Plus} isDisabled={value === MAXIMUM_SLIDER_VALUE} onPress={() => stepScore(1)} />
  );

  return (
    <Card style={styles.card}>
      <Row gap="xs" style={styles.readoutRow}>
        {isCompact && decreaseButton}
        <Readout value={value} />
        {isCompact && increaseButton}
      </Row>
      <View
        accessible
        // React Native gives role="slider" no trait on iOS, so VoiceOver could not adjust it.
        accessibilityRole="adjustable"
        aria-label={accessibilityLabel}
        accessibilityHint={`0 is ${minimumLabel}. ${MAXIMUM_SLIDER_VALUE} is ${maximumLabel}.`}
        aria-valuemin={0}
        aria-valuemax={MAXIMUM_SLIDER_VALUE}
        aria-valuenow={value ?? undefined}
        aria-valuetext={value === null ? 'Not answered' : `${value} out of ${MAXIMUM_SLIDER_VALUE}`}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => stepScore(nativeEvent.actionName === 'increment' ? 1 : -1)}
        style={styles.track}
        {...dragProps}
      >
        {SCORES.map((score) => (
          <Bar
            key={score}
            score={score}
            height={FIRST_BAR_HEIGHT + score * BAR_HEIGHT_STEPS[isCompact ? 'compact' : 'regular']}
            isSelected={score === value}
            onPress={() => selectScore(score)}
          />
        ))}
      </View>
      <Row justify="space-between" align="flex-start">
        <Text variant="caption" color="textSecondary" style={styles.endLabel}>
          {minimumLabel}
        </Text>
        <Text variant="caption" color="textSecondary" align="right" style={styles.endLabel}>
          {maximumLabel}
        </Text>
      </Row>
      {!isCompact && (
        <Row>
          {decreaseButton}
          {increaseButton}
        </Row>
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, fontScale }) => ({
  card: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
    gap: SPACING.sm,
  },
  readoutRow: { flexGrow: 1 },
  readout: {
    flex: 1.5,
    minHeight: getTypeStyle('display', fontScale).lineHeight,
    alignItems: 'center',
    justifyContent: 'center',
  },
  track: { flexDirection: 'row' },
  column: { flex: 1, justifyContent: 'flex-end', gap: SPACING.sm, paddingTop: SPACING.xs },
  bar: { marginHorizontal: 2, borderWidth: 1, borderRadius: RADII.tag },
  ring: {
    position: 'absolute',
    top: -5,
    right: -5,
    bottom: -5,
    left: -5,
    borderWidth: 2.5,
    borderColor: colors.text,
    borderRadius: RADII.cell,
  },
  endLabel: { flexGrow: 1, flexBasis: 0 },
  stepper: {
    flex: 1,
    minHeight: TARGET_SIZES.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.primaryContainer,
  },
}));
