import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import type { DrawingProps } from '../palettes';
import { Landscape } from '../scene-parts';

export function ConsentDrawing({ palette }: DrawingProps): ReactElement {
  return (
    <>
      <Landscape palette={palette} />
      <G transform="rotate(-9 165 110)">
        <Rect x={106} y={32} width={108} height={146} rx={10} fill={palette.paperShade} />
      </G>
      <G transform="rotate(3 175 105)">
        <Rect x={120} y={24} width={112} height={152} rx={10} fill={palette.paper} />
        <Rect x={134} y={41} width={52} height={8} rx={4} fill={palette.indigo} />
        <Path
          d="M135 68l3 3 6-7M135 86l3 3 6-7M135 104l3 3 6-7"
          fill="none"
          stroke={palette.indigo}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Rect x={152} y={65} width={64} height={6} rx={3} fill={palette.lavender} />
        <Rect x={152} y={83} width={52} height={6} rx={3} fill={palette.lavender} />
        <Rect x={152} y={101} width={60} height={6} rx={3} fill={palette.lavender} />
        <Path
          d="M136 148c8-4 16-24 10-24s-6 28 0 27s8-14 12-12s0 11 5 10s6-8 10-7s3 6 14 3"
          fill="none"
          stroke={palette.indigo}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Rect x={134} y={158} width={84} height={2} rx={1} fill={palette.lavender} />
      </G>
      <G transform="translate(190 146) rotate(40)">
        <Path d="M0 0L-6-15H6z" fill={palette.ink} />
        <Path d="M-6-15V-76a6 6 0 0 1 12 0V-15z" fill={palette.rose} />
        <Rect x={-6} y={-64} width={12} height={4} fill={palette.paper} />
      </G>
    </>
  );
}
