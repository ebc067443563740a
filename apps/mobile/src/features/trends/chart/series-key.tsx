import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../ui';
import { buildDiamondPath, getSeriesStyle } from './series-paths';

const WIDTH = 26;
const HEIGHT = 14;
const CENTER = { x: WIDTH / 2, y: HEIGHT / 2 };

/** A sample of a series' line and marker. */
export function SeriesKey({ seriesIndex }: { seriesIndex: number }): ReactElement {
  const { colors } = useTheme();
  const { color, dashArray, buildMarkerPath } = getSeriesStyle(seriesIndex);
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden style={{ flexShrink: 0 }}>
      {/* Both halves start at the outer end, so that the dashes are symmetric. */}
      <Path
        d={`M1.5,${CENTER.y}H${CENTER.x}M${WIDTH - 1.5},${CENTER.y}H${CENTER.x}`}
        stroke={colors[color]}
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray={dashArray}
      />
      <Path d={buildMarkerPath(CENTER, 4.5)} fill={colors[color]} />
    </Svg>
  );
}

export function EventKey(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={HEIGHT} height={HEIGHT} aria-hidden style={{ flexShrink: 0 }}>
      <Path d={buildDiamondPath({ x: HEIGHT / 2, y: HEIGHT / 2 }, 6)} fill={colors.accentText} />
    </Svg>
  );
}
