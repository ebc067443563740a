import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, RADII, SPACING } from '../../../ui';

const MAXIMUM_WIDTH = 350;

type BoardCardProps = { boardHeight: number; isFlush?: boolean; children: ReactNode };

/** Frames a board of fixed size. On a small screen its padding shrinks, and the board does not. */
export function BoardCard({ boardHeight, isFlush, children }: BoardCardProps): ReactElement {
  const styles = useStyles();
  const heights = !isFlush && { height: boardHeight + 2 * SPACING.xxl, minHeight: boardHeight + SPACING.lg };
  return (
    <View style={[styles.margin, heights]}>
      <View style={styles.card}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  margin: { flexShrink: 1, alignItems: 'center', marginBottom: SPACING.sm },
  card: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAXIMUM_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
}));
