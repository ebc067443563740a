import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { DrawingProps } from '../palettes';
import { Landscape } from '../scene-parts';

export function DataExportDrawing({ palette }: DrawingProps): ReactElement {
  return (
    <G transform="translate(0 -28)">
      <Landscape palette={palette} />
      <G transform="rotate(-4 168 104)" strokeWidth={7} strokeLinecap="round">
        <Rect x={112} y={44} width={112} height={118} rx={10} fill={palette.paper} />
        <Path d="M129 64h78" stroke={palette.indigo} />
        <Path d="M129 85h78M129 103h78M129 121h78M129 139h78" stroke={palette.lavender} strokeDasharray="17 13.5" />
      </G>
      <Circle cx={224} cy={132} r={24} fill={palette.rose} />
      <Path
        d="M224 120v23m-10-10l10 10 10-10"
        fill="none"
        stroke={palette.paper}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}
