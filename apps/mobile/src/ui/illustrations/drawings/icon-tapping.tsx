import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import type { DrawingProps } from '../palettes';

export function IconTappingDrawing({ palette }: DrawingProps): ReactElement {
  return (
    <>
      <Rect width={48} height={48} rx={14} fill={palette.iconBackground} />
      <Circle cx={14} cy={17} r={7.5} fill={palette.iconShape} />
      <Circle cx={32} cy={17} r={7.5} fill={palette.sun} />
      <Path d="M32 21V36" stroke={palette.iconBackground} strokeWidth={10} strokeLinecap="round" />
      <Path
        d="M29.5 22a3.5 3.5 0 0 1 7 0V31l3 1a4 4 0 0 1 2.5 4v1a6 6 0 0 1-6 6h-3a6 6 0 0 1-4.5-2l-5-6a2.5 2.5 0 0 1 3.5-3.5l2.5 2z"
        fill={palette.iconShape}
        transform="translate(-1 -1)"
      />
    </>
  );
}
