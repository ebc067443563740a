import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { Illustration, type IllustrationName } from './illustration';

type HeroProps = {
  name: IllustrationName;
  /** The height below the status bar. */
  height: number;
  /** Drawn over the sky. */
  children?: ReactNode;
};

const EDGE_HEIGHT = 24;

/** An edge-to-edge illustration that runs under the status bar, for the `hero` prop of `Screen`. */
export function Hero({ name, height, children }: HeroProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const { top } = useSafeAreaInsets();
  const padding = { paddingTop: top + SPACING.md, paddingHorizontal: SPACING.xl };
  if (isLargeText) return <View style={padding}>{children}</View>;

  return (
    <View>
      <Illustration name={name} height={top + height} />
      <View aria-hidden style={styles.edge}>
        <Svg width="100%" height={EDGE_HEIGHT} viewBox="0 0 390 24" preserveAspectRatio="none">
          <Path d="M0 12C60 0 120 2 190 12S330 24 390 6V25H0z" fill={colors.background} />
        </Svg>
      </View>
      <View style={[StyleSheet.absoluteFill, padding]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ edge: { position: 'absolute', left: 0, right: 0, bottom: -1 } });
