import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import type { DrawingProps } from '../palettes';
import { Landscape } from '../scene-parts';

export function VolunteerDrawing({ palette }: DrawingProps): ReactElement {
  return (
    <G transform="translate(0 -28)">
      <Landscape palette={palette} />
      <Path
        d="M122 42h68a16 16 0 0 1 16 16v30a16 16 0 0 1-16 16H140l-20 18V104a16 16 0 0 1-14-16V58a16 16 0 0 1 16-16z"
        fill={palette.paper}
      />
      <Rect x={122} y={59} width={64} height={8} rx={4} fill={palette.indigo} />
      <Rect x={122} y={76} width={40} height={8} rx={4} fill={palette.lavender} />
      <Path
        d="M186 84h42a16 16 0 0 1 16 16v24a16 16 0 0 1-12 16v16l-18-16H186a16 16 0 0 1-16-16V100a16 16 0 0 1 16-16z"
        fill={palette.rose}
      />
      <Path d="M207 128l-15-15a9.5 9.5 0 0 1 15-11a9.5 9.5 0 0 1 15 11z" fill={palette.paper} />
    </G>
  );
}
