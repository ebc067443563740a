import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, RADII, SPACING } from '../../ui';

const DISC_SIZE = 152;

/** The sun of the illustrations, as a backdrop for one symbol or number in the `onAccent` color. */
export function SunDisc({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={styles.disc}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  halo: { padding: SPACING.lg, borderRadius: RADII.pill, backgroundColor: colors.accentContainer },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
