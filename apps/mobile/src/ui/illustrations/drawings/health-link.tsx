import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import type { DrawingProps } from '../palettes';

export function HealthLinkDrawing({ palette }: DrawingProps): ReactElement {
  return (
    <>
      <Rect width={350} height={200} fill={palette.sky} />
      <Circle cx={175} cy={128} r={105} fill={palette.halo} />
      <Circle cx={175} cy={128} r={68} fill={palette.sun} />
      <Path d="M0 128C30 108 62 106 100 122S180 150 230 140S310 116 350 126V200H0z" fill={palette.hillFar} />
      <Path d="M0 164C50 146 90 152 140 166S250 176 290 160S335 150 350 152V200H0z" fill={palette.hillMiddle} />
      <Path d="M0 184C70 172 130 194 200 190S310 176 350 184V200H0z" fill={palette.hillNear} />
      <Path
        d="M86 74H124M226 74H264"
        fill="none"
        stroke={palette.figure}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray="0 8"
      />
      <Rect x={127} y={40} width={96} height={190} rx={18} fill={palette.ink} />
      <Rect x={132} y={45} width={86} height={180} rx={13} fill={palette.paper} />
      <Rect x={165} y={50} width={20} height={5} rx={2.5} fill={palette.ink} />
      <Path
        d="M175 122C158 110 149 100 149 88a14 14 0 0 1 26-7a14 14 0 0 1 26 7C201 100 192 110 175 122z"
        fill={palette.rose}
      />
      <Rect x={146} y={162} width={8} height={20} rx={4} fill={palette.lavender} />
      <Rect x={158.5} y={150} width={8} height={32} rx={4} fill={palette.lavender} />
      <Rect x={171} y={156} width={8} height={26} rx={4} fill={palette.lavender} />
      <Rect x={183.5} y={140} width={8} height={42} rx={4} fill={palette.indigo} />
      <Rect x={196} y={148} width={8} height={34} rx={4} fill={palette.lavender} />
      <Circle cx={56} cy={74} r={26} fill={palette.paper} />
      <Path d="M55 60a14 14 0 1 0 15 16a11 11 0 0 1-15-16z" fill={palette.indigo} />
      <Path d="M66 61q0 4 4 4q-4 0-4 4q0-4-4-4q4 0 4-4z" fill={palette.sun} />
      <Rect x={281} y={38} width={24} height={72} rx={8} fill={palette.rose} />
      <Rect x={311} y={66} width={5} height={10} rx={2} fill={palette.ink} />
      <Rect x={273} y={51} width={40} height={46} rx={13} fill={palette.ink} />
      <Rect x={277} y={55} width={32} height={38} rx={9} fill={palette.paper} />
      <Path
        d="M282 75h5l4-9 5 17 3-8h5"
        fill="none"
        stroke={palette.indigo}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
