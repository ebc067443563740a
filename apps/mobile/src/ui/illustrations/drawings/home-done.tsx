import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import type { DrawingProps } from '../palettes';

export function HomeDoneDrawing({ palette }: DrawingProps): ReactElement {
  return (
    <>
      <Circle cx={88} cy={62} r={47} fill={palette.halo} />
      <Circle cx={88} cy={62} r={30} fill={palette.sun} />
      <Path
        d="M76 58l8.5 8.5L101 49"
        fill="none"
        stroke={palette.mark}
        strokeWidth={5.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M0 104C30 102 40 80 72 82S124 80 150 66V104z" fill={palette.hillFar} />
      <Path d="M44 104C80 102 110 84 150 90V104z" fill={palette.hillNear} />
    </>
  );
}
