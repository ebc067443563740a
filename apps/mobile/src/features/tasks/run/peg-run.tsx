import { isPlacingPegs, PEG_BOARD, PEG_HOLE_CENTERS, type PegState } from '@daymark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { createStyleHook, RADII } from '../../../ui';
import { CenteredMessage } from '../centered-message';
import { BoardCard } from './board-card';
import { Peg } from './peg';
import { useRunState, type RunProps } from './use-run-state';

const { width, height, trayTop, holeSize } = PEG_BOARD;

function Prompt({ runner }: RunProps<PegState>): ReactElement {
  return useRunState(runner, isPlacingPegs) ? (
    <CenteredMessage title="Fill the holes" message="Drag each peg from the tray." maximumScale={1} />
  ) : (
    <CenteredMessage title="Now move them back" message="Drag each peg to the tray." maximumScale={1} />
  );
}

export function PegRun({ runner }: RunProps<PegState>): ReactElement {
  const styles = useStyles();
  const heldPegIndex = useSharedValue<number | null>(null);
  const pegCount = useRunState(runner, (state) => state.holeIndexes.length);
  return (
    <>
      <Prompt runner={runner} />
      <BoardCard boardHeight={height} isFlush>
        <View style={styles.tray} />
        <View style={styles.board}>
          {PEG_HOLE_CENTERS.map(({ x, y }, index) => (
            <View key={index} style={[styles.hole, { left: x - holeSize / 2, top: y - holeSize / 2 }]} />
          ))}
          {Array.from({ length: pegCount }, (_, pegIndex) => (
            <Peg key={pegIndex} runner={runner} pegIndex={pegIndex} heldPegIndex={heldPegIndex} />
          ))}
        </View>
      </BoardCard>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  board: { width, height },
  tray: { position: 'absolute', top: trayTop, right: 0, bottom: 0, left: 0, backgroundColor: colors.primaryContainer },
  hole: {
    position: 'absolute',
    width: holeSize,
    height: holeSize,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
