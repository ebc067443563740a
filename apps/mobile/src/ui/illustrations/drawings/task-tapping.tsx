import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { DrawingProps } from '../palettes';
import { Hand, Landscape, Phone } from '../scene-parts';

export function TaskTappingDrawing({ palette }: DrawingProps): ReactElement {
  return (
    <>
      <Landscape palette={palette} />
      <Phone palette={palette} />
      <Rect x={135} y={52} width={80} height={6} rx={3} fill={palette.paperShade} />
      <Rect x={135} y={52} width={50} height={6} rx={3} fill={palette.indigo} />
      <Circle cx={149} cy={108} r={20} fill={palette.lavender} />
      <Circle cx={201} cy={108} r={26} fill={palette.paperShade} />
      <Circle cx={201} cy={108} r={20} fill={palette.indigo} />
      <Path
        d="M157 78Q175 64 193 78M158 71l-1 7h7M192 71l1 7h-7"
        fill="none"
        stroke={palette.indigo}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <G transform="translate(201 112) rotate(-20) scale(.86)">
        <Hand palette={palette} skin={palette.skinTan} shade={palette.skinTanShade} />
      </G>
    </>
  );
}
