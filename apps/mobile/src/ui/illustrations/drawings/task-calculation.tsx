import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import type { DrawingProps } from '../palettes';
import { Landscape, Phone } from '../scene-parts';

export function TaskCalculationDrawing({ palette }: DrawingProps): ReactElement {
  return (
    <>
      <Landscape palette={palette} isMirrored />
      <Phone palette={palette} />
      <Path
        d="M151 80V54L137 73H156M168 67h14M175 60v14M195 54h17L201 80"
        fill="none"
        stroke={palette.ink}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={128} y={98} width={28} height={19} rx={6} fill={palette.paperShade} />
      <Rect x={161} y={98} width={28} height={19} rx={6} fill={palette.paperShade} />
      <Rect x={194} y={98} width={28} height={19} rx={6} fill={palette.paperShade} />
      <Rect x={128} y={122} width={28} height={19} rx={6} fill={palette.paperShade} />
      <Rect x={161} y={122} width={28} height={19} rx={6} fill={palette.paperShade} />
      <Rect x={194} y={122} width={28} height={19} rx={6} fill={palette.paperShade} />
      <Rect x={128} y={146} width={28} height={19} rx={6} fill={palette.paperShade} />
      <Rect x={161} y={146} width={28} height={19} rx={6} fill={palette.paperShade} />
      <Rect x={194} y={146} width={28} height={19} rx={6} fill={palette.indigo} />
      <Rect x={128} y={170} width={28} height={19} rx={6} fill={palette.paperShade} />
      <Rect x={161} y={170} width={28} height={19} rx={6} fill={palette.paperShade} />
      <Rect x={194} y={170} width={28} height={19} rx={6} fill={palette.paperShade} />
      <Path
        d="M203 153l3-2v9M210 153l3-2v9"
        fill="none"
        stroke={palette.paper}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
