import type { ReactElement } from 'react';
import { Circle, Rect } from 'react-native-svg';
import type { DrawingProps } from '../palettes';
import { Landscape, Phone } from '../scene-parts';

export function TaskMemoryDrawing({ palette }: DrawingProps): ReactElement {
  return (
    <>
      <Landscape palette={palette} />
      <Phone palette={palette} />
      <Circle cx={157} cy={54} r={3.5} fill={palette.indigo} />
      <Circle cx={169} cy={54} r={3.5} fill={palette.indigo} />
      <Circle cx={181} cy={54} r={3.5} fill={palette.lavender} />
      <Circle cx={193} cy={54} r={3.5} fill={palette.lavender} />
      <Rect x={128} y={72} width={28} height={28} rx={7} fill={palette.paperShade} />
      <Rect x={161} y={72} width={28} height={28} rx={7} fill={palette.paperShade} />
      <Rect x={194} y={72} width={28} height={28} rx={7} fill={palette.indigo} />
      <Rect x={128} y={105} width={28} height={28} rx={7} fill={palette.paperShade} />
      <Rect x={161} y={105} width={28} height={28} rx={7} fill={palette.paperShade} />
      <Rect x={194} y={105} width={28} height={28} rx={7} fill={palette.paperShade} />
      <Rect x={128} y={138} width={28} height={28} rx={7} fill={palette.paperShade} />
      <Rect x={161} y={138} width={28} height={28} rx={7} fill={palette.paperShade} />
      <Rect x={194} y={138} width={28} height={28} rx={7} fill={palette.paperShade} />
      <Circle cx={208} cy={86} r={6} fill={palette.paper} />
    </>
  );
}
