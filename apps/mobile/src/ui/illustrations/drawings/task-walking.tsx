import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import type { DrawingProps } from '../palettes';
import { Cloud, Tree } from '../shapes';

export function TaskWalkingDrawing({ palette }: DrawingProps): ReactElement {
  return (
    <>
      <Rect width={350} height={200} fill={palette.sky} />
      <Circle cx={176} cy={104} r={118} fill={palette.halo} />
      <Circle cx={176} cy={104} r={88} fill={palette.sun} />
      <Cloud x={44} y={50} scale={0.85} fill={palette.cloud} />
      <Cloud x={272} y={78} scale={0.75} fill={palette.cloud} />
      <Path d="M0 128C30 108 62 106 100 122S180 150 230 140S310 116 350 126V200H0z" fill={palette.hillFar} />
      <Tree x={54} y={180} scale={1.5} fill={palette.hillMiddle} />
      <Tree x={82} y={180} scale={1} fill={palette.hillMiddle} />
      <Rect x={0} y={181} width={350} height={19} fill={palette.hillNear} />
      <Path
        d="M156 72L143 93L139 106"
        fill="none"
        stroke={palette.plum}
        strokeWidth={10}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={137.5} cy={113} r={5} fill={palette.skinDeep} />
      <Path d="M148 110H167L159 145L139 172L129 165L144 140z" fill={palette.figureShade} />
      <Path d="M129 163L139 170L141 175L147 178Q149 182 144 182H137L123 171z" fill={palette.paper} />
      <Path d="M153 110H175L185 143L188 174H176L170 147z" fill={palette.figure} />
      <Path d="M176 173H188L198 177Q202 182 196 182H175z" fill={palette.paper} />
      <Path
        d="M165 52L163 66"
        fill="none"
        stroke={palette.skinDeep}
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M150 72Q152 62 163 62T175 73L178 116Q162 121 145 115z" fill={palette.rose} />
      <Circle cx={151} cy={31} r={7} fill={palette.ink} />
      <Circle cx={164} cy={41} r={13.5} fill={palette.ink} />
      <Path
        d="M177 38L180 46L177.5 47Q177 57 168 56Q160 55 160 47a3 3 0 0 1 5-2Q171 43 172 37z"
        fill={palette.skinDeep}
      />
      <Path
        d="M190 113Q190 107 197 107T205 114L213 180"
        fill="none"
        stroke={palette.cane}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M163 72L171 95L188 103"
        fill="none"
        stroke={palette.plum}
        strokeWidth={10}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={196} cy={106} r={5.2} fill={palette.skinDeep} />
    </>
  );
}
