import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../theme/theme';
import { RADII, SPACING } from '../theme/tokens';
import { Card } from './card';
import { Stack } from './stack';

type SkeletonProps = { accessibilityLabel: string; cardCount?: number };

/** Placeholder cards, shown while content loads. */
export function Skeleton({ accessibilityLabel, cardCount = 3 }: SkeletonProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack accessible role="progressbar" aria-label={accessibilityLabel} aria-busy>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <View style={[styles.line, styles.title]} />
          <View style={styles.line} />
          <View style={[styles.line, styles.lastLine]} />
        </Card>
      ))}
    </Stack>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  line: { height: SPACING.md, borderRadius: RADII.tag, backgroundColor: colors.surfaceMuted },
  title: { width: '55%', height: SPACING.xl },
  lastLine: { width: '75%' },
}));
