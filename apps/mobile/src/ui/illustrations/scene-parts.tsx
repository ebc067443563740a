import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { DrawingProps } from './palettes';
import { Arch, Cloud, Tree } from './shapes';

/** The background of a 350 by 200 drawing. */
export function Landscape({ palette, isMirrored }: DrawingProps & { isMirrored?: boolean }): ReactElement {
  return (
    <G transform={isMirrored ? 'matrix(-1 0 0 1 350 0)' : undefined}>
      <Rect width={350} height={200} fill={palette.sky} />
      <Circle cx={282} cy={116} r={50} fill={palette.halo} />
      <Circle cx={282} cy={116} r={32} fill={palette.sun} />
      <Cloud x={34} y={58} scale={1} fill={palette.cloud} />
      <Path d="M0 128C30 108 62 106 100 122S180 150 230 140S310 116 350 126V200H0z" fill={palette.hillFar} />
      <Tree x={40} y={158} scale={0.95} fill={palette.hillMiddle} />
      <Tree x={60} y={158} scale={0.65} fill={palette.hillMiddle} />
      <Path d="M0 164C50 146 90 152 140 166S250 176 290 160S335 150 350 152V200H0z" fill={palette.hillMiddle} />
      <Path d="M0 184C70 172 130 194 200 190S310 176 350 184V200H0z" fill={palette.hillNear} />
    </G>
  );
}

export function Phone({ palette }: DrawingProps): ReactElement {
  return (
    <>
      <Rect x={113} y={18} width={124} height={210} rx={22} fill={palette.ink} />
      <Rect x={118} y={23} width={114} height={200} rx={17} fill={palette.paper} />
      <Rect x={162} y={29} width={26} height={6} rx={3} fill={palette.ink} />
    </>
  );
}

/** A pointing hand, with its fingertip at the origin. */
export function Hand({ palette, skin, shade }: DrawingProps & { skin: string; shade: string }): ReactElement {
  return (
    <>
      <Path
        d="M-8 2a8 8 0 0 1 16 0V33a7.5 7.5 0 0 1 14.5 3a7 7 0 0 1 13.5 5a6.5 6.5 0 0 1 12 5V68Q48 86 40 96V112H2V98Q-6 92-12 82L-26 61a7.5 7.5 0 0 1 12-9L-8 60z"
        fill={skin}
      />
      <Path
        d="M8 34V48M22.5 38V50M36 43V53"
        fill="none"
        stroke={shade}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={-2} y={102} width={46} height={60} rx={5} fill={palette.rose} />
    </>
  );
}

/** An arched 240 by 170 scene, with `markPath` stroked on the sun. */
export function MarkedSun({ palette, markPath }: DrawingProps & { markPath: string }): ReactElement {
  return (
    <Arch>
      <Rect width={240} height={170} fill={palette.sky} />
      <Circle cx={120} cy={86} r={62} fill={palette.halo} />
      <Circle cx={120} cy={86} r={40} fill={palette.sun} />
      <Path d="M0 120C30 100 62 102 96 116S180 128 240 106V170H0z" fill={palette.hillFar} />
      <Path d="M0 142C50 128 90 146 140 144S210 128 240 134V170H0z" fill={palette.hillMiddle} />
      <Path
        d={markPath}
        fill="none"
        stroke={palette.mark}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Arch>
  );
}
