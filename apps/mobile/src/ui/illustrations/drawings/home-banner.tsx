import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import type { DrawingProps } from '../palettes';
import { Cloud, Tree } from '../shapes';

export function HomeBannerDrawing({ palette }: DrawingProps): ReactElement {
  return (
    <>
      <Rect width={350} height={140} fill={palette.sky} />
      <Circle cx={252} cy={80} r={56} fill={palette.halo} />
      <Circle cx={252} cy={80} r={36} fill={palette.sun} />
      <Cloud x={146} y={32} scale={0.8} fill={palette.cloud} />
      <Path d="M0 80C36 60 72 62 112 78S200 104 250 94S320 70 350 76V140H0z" fill={palette.hillWarm} />
      <Path d="M0 104C50 86 100 92 160 104S280 114 350 96V140H0z" fill={palette.hillFar} />
      <Tree x={48} y={120} scale={0.95} fill={palette.hillMiddle} />
      <Tree x={68} y={122} scale={0.65} fill={palette.hillMiddle} />
      <Path d="M0 120C60 110 120 130 190 128S300 114 350 120V140H0z" fill={palette.hillMiddle} />
    </>
  );
}
