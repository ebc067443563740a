import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import { useTheme } from '../theme/theme';
import { RADII } from '../theme/tokens';
import { DRAWINGS } from './drawings';
import { PALETTES } from './palettes';

export type IllustrationName = keyof typeof DRAWINGS;

type IllustrationProps = {
  name: IllustrationName;
  /** Defaults to the parent's width. */
  width?: number;
  /** Defaults to the drawing's aspect ratio. A smaller height crops the drawing. */
  height?: number;
  isRounded?: boolean;
  style?: StyleProp<ViewStyle>;
};

const MAXIMUM_ICON_WIDTH = 64;

/** A decorative drawing. At large text sizes it is hidden, unless it is as small as an icon. */
export function Illustration({ name, width, height, isRounded, style }: IllustrationProps): ReactElement | null {
  const { colorScheme, isLargeText } = useTheme();
  const isIcon = width !== undefined && width <= MAXIMUM_ICON_WIDTH;
  if (isLargeText && !isIcon) return null;

  const { Drawing, ...viewBox } = DRAWINGS[name];
  const radius = isIcon ? RADII.cell : RADII.card;
  return (
    <View
      aria-hidden
      style={[
        { width: width ?? '100%', overflow: 'hidden', borderRadius: isRounded ? radius : 0 },
        height === undefined ? { aspectRatio: viewBox.width / viewBox.height } : { height },
        style,
      ]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${viewBox.width} ${viewBox.height}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Drawing palette={PALETTES[colorScheme]} />
      </Svg>
    </View>
  );
}
