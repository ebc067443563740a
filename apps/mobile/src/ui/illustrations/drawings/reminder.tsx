import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { DrawingProps } from '../palettes';
import { Cloud, Tree } from '../shapes';

export function ReminderDrawing({ palette }: DrawingProps): ReactElement {
  return (
    <>
      <Rect width={350} height={200} fill={palette.sky} />
      <Circle cx={175} cy={116} r={99} fill={palette.halo} />
      <Circle cx={175} cy={116} r={64} fill={palette.sun} />
      <Cloud x={24} y={56} scale={0.9} fill={palette.cloud} />
      <Cloud x={286} y={76} scale={0.8} fill={palette.cloud} />
      <Path d="M0 128C30 108 62 106 100 122S180 150 230 140S310 116 350 126V200H0z" fill={palette.hillFar} />
      <Tree x={300} y={160} scale={0.95} fill={palette.hillMiddle} />
      <Tree x={320} y={156} scale={0.65} fill={palette.hillMiddle} />
      <Path d="M0 164C50 146 90 152 140 166S250 176 290 160S335 150 350 152V200H0z" fill={palette.hillMiddle} />
      <Path d="M0 184C70 172 130 194 200 190S310 176 350 184V200H0z" fill={palette.hillNear} />
      <G transform="rotate(10 175 90)">
        <Circle cx={175} cy={142} r={12} fill={palette.rose} />
        <Circle cx={175} cy={44} r={8} fill={palette.paper} />
        <Path
          d="M175 46C200 46 212 66 212 90C212 112 217 119 223 126H127C133 119 138 112 138 90C138 66 150 46 175 46z"
          fill={palette.paper}
        />
        <Path
          d="M175 46C200 46 212 66 212 90C212 112 217 119 223 126H198C194 104 202 62 175 46z"
          fill={palette.paperShade}
        />
        <Rect x={122} y={124} width={106} height={13} rx={6.5} fill={palette.indigo} />
      </G>
      <Path
        d="M232 54q13 14 12 34M124 46q-16 10-21 29"
        fill="none"
        stroke={palette.figure}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}
