import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { DrawingProps } from '../palettes';
import { Cloud, Tree } from '../shapes';

export function TaskCalculationDrawing({ palette }: DrawingProps): ReactElement {
  return (
    <>
      <Rect width={350} height={200} fill={palette.sky} />
      <G transform="matrix(-1 0 0 1 350 0)">
        <Circle cx={282} cy={116} r={50} fill={palette.halo} />
        <Circle cx={282} cy={116} r={32} fill={palette.sun} />
        <Cloud x={34} y={58} scale={1} fill={palette.cloud} />
        <Path d="M0 128C30 108 62 106 100 122S180 150 230 140S310 116 350 126V200H0z" fill={palette.hillFar} />
        <Tree x={40} y={158} scale={0.95} fill={palette.hillMiddle} />
        <Tree x={60} y={158} scale={0.65} fill={palette.hillMiddle} />
        <Path d="M0 164C50 146 90 152 140 166S250 176 290 160S335 150 350 152V200H0z" fill={palette.hillMiddle} />
        <Path d="M0 184C70 172 130 194 200 190S310 176 350 184V200H0z" fill={palette.hillNear} />
      </G>
      <Rect x={113} y={18} width={124} height={210} rx={22} fill={palette.ink} />
      <Rect x={118} y={23} width={114} height={200} rx={17} fill={palette.paper} />
      <Rect x={162} y={29} width={26} height={6} rx={3} fill={palette.ink} />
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
