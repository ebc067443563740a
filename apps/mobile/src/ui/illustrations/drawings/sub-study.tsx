import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { DrawingProps } from '../palettes';
import { Landscape } from '../scene-parts';

export function SubStudyDrawing({ palette }: DrawingProps): ReactElement {
  return (
    <G transform="translate(0 -28)">
      <Landscape palette={palette} />
      <Path d="M159 62h32V92L224 148a12 12 0 0 1-10 18H136a12 12 0 0 1-10-18L159 92z" fill={palette.paper} />
      <Path d="M149 121q13-7 26 0t28 3l15 26a7 7 0 0 1-6 10H138a7 7 0 0 1-6-10z" fill={palette.rose} />
      <Rect x={151} y={54} width={48} height={11} rx={5.5} fill={palette.lavender} />
      <Circle cx={163} cy={144} r={5} fill={palette.paper} />
      <Circle cx={187} cy={139} r={3.5} fill={palette.paper} />
      <Circle cx={171} cy={104} r={5} fill={palette.lavender} />
      <Circle cx={179} cy={84} r={3.5} fill={palette.lavender} />
      <Circle cx={182} cy={42} r={6} fill={palette.sun} />
    </G>
  );
}
