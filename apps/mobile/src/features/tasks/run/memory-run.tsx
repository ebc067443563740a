import {
  getMemoryPlayback,
  getMemorySequence,
  isLastMemoryRound,
  MEMORY_LAYOUT,
  type MemoryState,
} from '@daymark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, RADII, Row, useImmediateAnnouncement } from '../../../ui';
import { CenteredMessage } from '../centered-message';
import { TapBoard, type TargetProps } from './tap-board';
import { useRunState, type RunProps } from './use-run-state';

const CELL_LABELS = [
  'Top left',
  'Top',
  'Top right',
  'Left',
  'Center',
  'Right',
  'Bottom left',
  'Bottom',
  'Bottom right',
];
const LIT_MARK_SIZE = 36;
const DOT_SIZE = 16;

type Phase = 'playback' | 'recall' | 'correct' | 'incorrect';

function getPhase(state: MemoryState): Phase {
  if (state.feedback) return state.feedback.isCorrect ? 'correct' : 'incorrect';
  return getMemoryPlayback(state).isOver ? 'recall' : 'playback';
}

function getCellLabel(cell: number): string {
  return CELL_LABELS[cell] ?? '';
}

function Cell({ runner, target, isPressed }: TargetProps<MemoryState>): ReactElement {
  const styles = useStyles();
  const isLit = useRunState(runner, (state) => getMemoryPlayback(state).litCell === target);
  const isActive = useRunState(runner, (state) => isPressed && getPhase(state) !== 'playback');
  useImmediateAnnouncement(isLit ? getCellLabel(target) : null);
  return (
    <View style={[styles.cell, (isLit || isActive) && styles.activeCell]}>
      {isLit && <View style={styles.litMark} />}
    </View>
  );
}

function SequenceDots({ runner, length }: RunProps<MemoryState> & { length: number }): ReactElement {
  const styles = useStyles();
  const filledCount = useRunState(runner, (state) =>
    getPhase(state) === 'playback' ? getMemoryPlayback(state).shownCount : state.recalledCount,
  );
  return (
    <Row aria-hidden gap="sm" justify="center" isWrapping>
      {Array.from({ length }, (_, index) => (
        <View key={index} style={[styles.dot, index < filledCount && styles.filledDot]} />
      ))}
    </Row>
  );
}

function Prompt({ runner }: RunProps<MemoryState>): ReactElement {
  const phase = useRunState(runner, getPhase);
  const length = useRunState(runner, (state) => getMemorySequence(state).length);
  const isLastRound = useRunState(runner, isLastMemoryRound);
  const texts = {
    playback: { title: 'Watch the order', message: `Then tap the same ${length} squares.` },
    recall: { title: 'Your turn', message: `Tap the ${length} squares in order.` },
    correct: { title: 'That’s right', message: isLastRound ? 'That was the last one.' : 'The next one is longer.' },
    incorrect: { title: 'Not quite', message: isLastRound ? 'That was the last one.' : 'Here comes a new pattern.' },
  };
  return (
    <CenteredMessage {...texts[phase]} maximumScale={1}>
      <SequenceDots runner={runner} length={length} />
    </CenteredMessage>
  );
}

export function MemoryRun({ runner }: RunProps<MemoryState>): ReactElement {
  return (
    <>
      <Prompt runner={runner} />
      <TapBoard runner={runner} layout={MEMORY_LAYOUT} getTargetLabel={getCellLabel} Target={Cell} />
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  activeCell: { borderColor: colors.primary, backgroundColor: colors.primary },
  litMark: { width: LIT_MARK_SIZE, height: LIT_MARK_SIZE, borderRadius: RADII.pill, backgroundColor: colors.onPrimary },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderWidth: 2, borderColor: colors.border, borderRadius: RADII.pill },
  filledDot: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
