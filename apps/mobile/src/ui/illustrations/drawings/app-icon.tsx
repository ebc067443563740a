import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { PALETTES } from '../palettes';

export function AppIconDrawing(): ReactElement {
  return (
    <>
      <Rect width={1024} height={1024} fill={PALETTES.light.indigo} />
      <Circle cx={512} cy={520} r={372} fill={PALETTES.light.plum} />
      <Circle cx={512} cy={520} r={248} fill={PALETTES.light.sun} />
      <Path d="M0 620C130 530 270 550 420 630S760 720 1024 570V1024H0z" fill={PALETTES.light.hillFar} />
      <Path d="M0 810C200 860 360 830 520 780S860 710 1024 790V1024H0z" fill={PALETTES.light.hillNear} />
    </>
  );
}
