import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../theme/theme';
import { RADII, SPACING } from '../theme/tokens';

export type SegmentedProgressProps = {
  accessibilityLabel: string;
  value: number;
  total: number;
  /** `steps` is the thin bar of a paged flow; `count` has outlined pills, for what is still missing. */
  variant?: 'steps' | 'count';
};

export function SegmentedProgress({
  accessibilityLabel,
  value,
  total,
  variant = 'count',
}: SegmentedProgressProps): ReactElement {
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
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={[styles[variant], index < value && styles.filled]} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: { flexDirection: 'row', gap: SPACING.xs },
  steps: { flex: 1, height: 6, borderRadius: RADII.pill, backgroundColor: colors.divider },
  count: { flex: 1, height: 14, borderRadius: RADII.pill, borderWidth: 1, borderColor: colors.border },
  filled: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
