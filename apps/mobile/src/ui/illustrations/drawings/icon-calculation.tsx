import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import type { DrawingProps } from '../palettes';

export function IconCalculationDrawing({ palette }: DrawingProps): ReactElement {
  return (
    <>
      <Rect width={48} height={48} rx={14} fill={palette.iconBackground} />
      <Path d="M11 18h14M18 11v14" stroke={palette.iconShape} strokeWidth={4} strokeLinecap="round" />
      <Path d="M26 29h11M26 36h11" stroke={palette.sun} strokeWidth={4} strokeLinecap="round" />
    </>
  );
}
