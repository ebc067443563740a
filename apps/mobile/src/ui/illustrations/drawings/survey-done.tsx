import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import type { DrawingProps } from '../palettes';
import { Cloud, Tree } from '../shapes';

export function SurveyDoneDrawing({ palette }: DrawingProps): ReactElement {
  return (
    <>
      <Rect width={350} height={200} fill={palette.sky} />
      <Circle cx={175} cy={112} r={71} fill={palette.halo} />
      <Circle cx={175} cy={112} r={46} fill={palette.sun} />
      <Path
        d="M156 107l13 13 26-28"
        fill="none"
        stroke={palette.mark}
        strokeWidth={9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Cloud x={24} y={88} scale={0.9} fill={palette.cloud} />
      <Cloud x={284} y={80} scale={0.8} fill={palette.cloud} />
      <Path d="M0 116C36 98 76 108 116 130S200 152 244 132S320 106 350 114V200H0z" fill={palette.hillWarm} />
      <Path d="M0 148C50 128 100 138 160 150S280 152 350 134V200H0z" fill={palette.hillFar} />
      <Tree x={288} y={162} scale={1} fill={palette.hillMiddle} />
      <Tree x={310} y={160} scale={0.7} fill={palette.hillMiddle} />
      <Path d="M0 162C60 148 120 162 190 166S300 164 350 152V200H0z" fill={palette.hillMiddle} />
    </>
  );
}
