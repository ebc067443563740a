import type { ReadyCorrelation } from '@daymark/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, RADII, Row, Stack, Text } from '../../../ui';

const HEIGHT = 20;
const MARKER_SIZE = 10;

function toPercent(r: number): `${number}%` {
  return `${50 * (r + 1)}%`;
}

/** Draws r and its interval on a line from -1 to 1. The text beside it has the same figures. */
export function IntervalScale({ r, confidenceInterval: [lowerBound, upperBound] }: ReadyCorrelation): ReactElement {
  const styles = useStyles();
  return (
    <Stack aria-hidden gap="xs">
      <View style={styles.scale}>
        <View style={styles.line} />
        <View style={[styles.band, { left: toPercent(lowerBound), right: toPercent(-upperBound) }]} />
        {[-1, 0, 1].map((tick) => (
          <View key={tick} style={[styles.tick, { left: toPercent(tick), height: tick === 0 ? HEIGHT : HEIGHT / 2 }]} />
        ))}
        <View style={[styles.marker, { left: toPercent(r) }]} />
      </View>
      <Row gap="xs" align="flex-start">
        <Text variant="axis" color="textSecondary" style={styles.endLabel}>
          Move opposite
        </Text>
        <Text variant="axis" color="textSecondary">
          No link
        </Text>
        <Text variant="axis" color="textSecondary" align="right" style={styles.endLabel}>
          Move together
        </Text>
      </Row>
    </Stack>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scale: { height: HEIGHT, justifyContent: 'center' },
  line: { height: 2, backgroundColor: colors.border },
  tick: { position: 'absolute', width: 2, marginLeft: -1, backgroundColor: colors.border },
  band: {
    position: 'absolute',
    height: HEIGHT,
    borderWidth: 2,
    borderRadius: RADII.tag / 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    backgroundColor: colors.primary,
    transform: [{ rotate: '45deg' }],
  },
  endLabel: { flex: 1 },
}));
