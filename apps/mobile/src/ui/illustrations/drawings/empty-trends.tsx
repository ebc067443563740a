import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import type { DrawingProps } from '../palettes';
import { Arch } from '../shapes';

export function EmptyTrendsDrawing({ palette }: DrawingProps): ReactElement {
  return (
    <Arch>
      <Rect width={240} height={170} fill={palette.sky} />
      <Circle cx={172} cy={110} r={34} fill={palette.halo} />
      <Circle cx={172} cy={110} r={22} fill={palette.sun} />
      <Path d="M0 120C30 100 62 102 96 116S180 128 240 106V170H0z" fill={palette.hillFar} />
      <Path d="M0 142C50 128 90 146 140 144S210 128 240 134V170H0z" fill={palette.hillMiddle} />
      <Path
        d="M54 88L84 66"
        fill="none"
        stroke={palette.figure}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M84 66L116 80L148 48L182 60"
        fill="none"
        stroke={palette.figure}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray="0 7"
      />
      <Circle cx={54} cy={88} r={6.5} fill={palette.figure} />
      <Circle cx={84} cy={66} r={6.5} fill={palette.figure} />
      <Circle cx={116} cy={80} r={6.5} fill={palette.figure} />
      <Circle cx={116} cy={80} r={4} fill={palette.sky} />
      <Circle cx={148} cy={48} r={6.5} fill={palette.figure} />
      <Circle cx={148} cy={48} r={4} fill={palette.sky} />
      <Circle cx={182} cy={60} r={6.5} fill={palette.figure} />
      <Circle cx={182} cy={60} r={4} fill={palette.sky} />
    </Arch>
  );
}
