import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyleHook } from '../theme/theme';
import { RADII, SPACING } from '../theme/tokens';
import { Touchable } from './touchable';

type CardProps = {
  /** Removes the padding and the gap, for content that reaches the card's edges. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
} & ({ onPress(): void; accessibilityLabel: string } | { onPress?: undefined; accessibilityLabel?: undefined });

export function Card({ isFlush, style, children, ...press }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, !isFlush && styles.padded, style];
  if (!press.onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable role="button" aria-label={press.accessibilityLabel} onPress={() => press.onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: 1,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  padded: { padding: SPACING.xl, gap: SPACING.md },
}));
