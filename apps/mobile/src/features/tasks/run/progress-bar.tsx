import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, RADII, SPACING } from '../../../ui';

type ProgressBarProps = { accessibilityLabel: string; value: number; total: number };

export function ProgressBar({ accessibilityLabel, value, total }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${(100 * value) / total}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    height: 6,
    marginTop: SPACING.xs,
    marginHorizontal: SPACING.xl,
    borderRadius: RADII.pill,
    backgroundColor: colors.divider,
  },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.primary },
}));
