import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { DrawingProps } from '../palettes';
import { Cloud, Tree } from '../shapes';

export function TaskPegDrawing({ palette }: DrawingProps): ReactElement {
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
      <Rect x={128} y={44} width={94} height={90} rx={12} fill={palette.paperShade} />
      <Circle cx={148} cy={62} r={10} fill={palette.indigo} />
      <Circle cx={175} cy={62} r={10} fill={palette.indigo} />
      <Circle cx={202} cy={62} r={10} fill={palette.indigo} />
      <Circle cx={148} cy={89} r={10} fill={palette.indigo} />
      <Circle cx={175} cy={89} r={7} fill={palette.lavender} />
      <Circle cx={202} cy={89} r={7} fill={palette.lavender} />
      <Circle cx={148} cy={116} r={7} fill={palette.lavender} />
      <Circle cx={175} cy={116} r={7} fill={palette.lavender} />
      <Circle cx={202} cy={116} r={7} fill={palette.lavender} />
      <Rect x={128} y={146} width={94} height={46} rx={12} fill={palette.paperShade} />
      <Circle cx={143} cy={160} r={9} fill={palette.indigo} />
      <Circle cx={154} cy={178} r={9} fill={palette.indigo} />
      <Circle cx={165} cy={160} r={9} fill={palette.indigo} />
      <Circle cx={176} cy={178} r={9} fill={palette.indigo} />
      <Circle cx={199} cy={140} r={11} fill={palette.sun} />
      <G transform="translate(204 147) rotate(-28) scale(.86)">
        <Path
          d="M-8 2a8 8 0 0 1 16 0V33a7.5 7.5 0 0 1 14.5 3a7 7 0 0 1 13.5 5a6.5 6.5 0 0 1 12 5V68Q48 86 40 96V112H2V98Q-6 92-12 82L-26 61a7.5 7.5 0 0 1 12-9L-8 60z"
          fill={palette.skinLight}
        />
        <Path
          d="M8 34V48M22.5 38V50M36 43V53"
          fill="none"
          stroke={palette.skinLightShade}
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Rect x={-2} y={102} width={46} height={60} rx={5} fill={palette.rose} />
      </G>
    </>
  );
}
