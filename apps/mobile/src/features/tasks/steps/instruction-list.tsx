import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, RADII, Row, Stack, Text } from '../../../ui';

const BADGE_SIZE = 28;

export function InstructionList({ instructions }: { instructions: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <Stack>
      {instructions.map((instruction, index) => (
        <Row key={instruction} accessible aria-label={`Step ${index + 1}. ${instruction}`} align="flex-start">
          <View style={styles.badge}>
            <Text variant="captionStrong" color="primary">
              {index + 1}
            </Text>
          </View>
          <Text>{instruction}</Text>
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = createStyleHook(({ colors, fontScale }) => ({
  badge: {
    width: BADGE_SIZE * Math.max(1, fontScale * 0.8),
    height: BADGE_SIZE * Math.max(1, fontScale * 0.8),
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
