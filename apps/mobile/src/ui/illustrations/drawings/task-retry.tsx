import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import type { DrawingProps } from '../palettes';
import { Arch } from '../shapes';

export function TaskRetryDrawing({ palette }: DrawingProps): ReactElement {
  return (
    <Arch>
      <Rect width={240} height={170} fill={palette.sky} />
      <Circle cx={120} cy={86} r={62} fill={palette.halo} />
      <Circle cx={120} cy={86} r={40} fill={palette.sun} />
      <Path d="M0 120C30 100 62 102 96 116S180 128 240 106V170H0z" fill={palette.hillFar} />
      <Path d="M0 142C50 128 90 146 140 144S210 128 240 134V170H0z" fill={palette.hillMiddle} />
      <Path
        d="M103 91a18 18 0 1 0 3-19L101 78M100 66v13h13"
        fill="none"
        stroke={palette.mark}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Arch>
  );
}
