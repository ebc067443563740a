import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import type { DrawingProps } from '../palettes';
import { Arch, Cloud } from '../shapes';

export function EmptySearchDrawing({ palette }: DrawingProps): ReactElement {
  return (
    <Arch>
      <Rect width={240} height={170} fill={palette.sky} />
      <Cloud x={164} y={82} scale={0.7} fill={palette.cloud} />
      <Path d="M0 120C30 100 62 102 96 116S180 128 240 106V170H0z" fill={palette.hillFar} />
      <Path d="M0 142C50 128 90 146 140 144S210 128 240 134V170H0z" fill={palette.hillMiddle} />
      <Path
        d="M138 106L150 118"
        fill="none"
        stroke={palette.figure}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M152 120L174 142"
        fill="none"
        stroke={palette.rose}
        strokeWidth={14}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={112} cy={80} r={42} fill={palette.figure} />
      <Circle cx={112} cy={80} r={35} fill={palette.lens} />
      <Circle cx={114} cy={84} r={17} fill={palette.sun} />
      <Path d="M78 88C92 82 104 92 116 94S136 92 146 88A35 35 0 0 1 78 88z" fill={palette.hillFar} />
    </Arch>
  );
}
