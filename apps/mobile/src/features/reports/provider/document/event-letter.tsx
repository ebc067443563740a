import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook, RADII, Text } from '../../../../ui';

export const LETTER_SIZE = 20;

/** Ties a logged event to its line on the charts. */
export function EventLetter({ letter }: { letter: string | null }): ReactElement | null {
  const styles = useStyles();
  if (letter === null) return null;
  return (
    <View style={styles.circle}>
      <Text variant="axisStrong" color="surface" maximumScale={1}>
        {letter}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  circle: {
    width: LETTER_SIZE,
    height: LETTER_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.text,
  },
}));
