import {
  CALCULATION_LAYOUT,
  getCalculationItem,
  getCalculationItemIndex,
  type CalculationState,
} from '@daymark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, RADII, Text, useImmediateAnnouncement } from '../../../ui';
import { ProgressBar } from './progress-bar';
import { TapBoard, type TargetProps } from './tap-board';
import { useRunState, type RunProps } from './use-run-state';

const ANSWER_TEXT_SCALE = 0.6;

function AnswerButton({ runner, target, isPressed }: TargetProps<CalculationState>): ReactElement {
  const styles = useStyles();
  const isSelected = useRunState(runner, (state) => getCalculationItem(state).response?.answer === target) || isPressed;
  return (
    <View style={[styles.answer, isSelected && styles.selectedAnswer]}>
      <Text variant="result" color={isSelected ? 'onPrimary' : 'primary'} maximumScale={ANSWER_TEXT_SCALE}>
        {target}
      </Text>
    </View>
  );
}

function Sum({ runner }: RunProps<CalculationState>): ReactElement {
  const styles = useStyles();
  const itemNumber = useRunState(runner, getCalculationItemIndex) + 1;
  const itemCount = useRunState(runner, (state) => state.items.length);
  const sum = useRunState(runner, (state) => getCalculationItem(state).addends.join(' + '));
  useImmediateAnnouncement(sum);
  return (
    <>
      <ProgressBar accessibilityLabel="Sums" value={itemNumber} total={itemCount} />
      <View style={styles.sum}>
        <Text variant="display" isTabular maximumScale={1}>
          {sum}
        </Text>
        <Text color="textSecondary" isTabular maximumScale={1}>
          {`Sum ${itemNumber} of ${itemCount}`}
        </Text>
      </View>
    </>
  );
}

export function CalculationRun({ runner }: RunProps<CalculationState>): ReactElement {
  return (
    <>
      <Sum runner={runner} />
      <TapBoard runner={runner} layout={CALCULATION_LAYOUT} getTargetLabel={String} Target={AnswerButton} />
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  sum: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  answer: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.control,
    backgroundColor: colors.primaryContainer,
  },
  selectedAnswer: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
