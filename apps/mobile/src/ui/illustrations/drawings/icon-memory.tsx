import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import type { DrawingProps } from '../palettes';

export function IconMemoryDrawing({ palette }: DrawingProps): ReactElement {
  return (
    <>
      <Rect width={48} height={48} rx={14} fill={palette.iconBackground} />
      <Rect x={10} y={10} width={8} height={8} rx={2.4} fill={palette.iconShape} />
      <Rect x={20} y={10} width={8} height={8} rx={2.4} fill={palette.iconShape} />
      <Rect x={30} y={10} width={8} height={8} rx={2.4} fill={palette.sun} />
      <Rect x={10} y={20} width={8} height={8} rx={2.4} fill={palette.iconShape} />
      <Rect x={20} y={20} width={8} height={8} rx={2.4} fill={palette.iconShape} />
      <Rect x={30} y={20} width={8} height={8} rx={2.4} fill={palette.iconShape} />
      <Rect x={10} y={30} width={8} height={8} rx={2.4} fill={palette.iconShape} />
      <Rect x={20} y={30} width={8} height={8} rx={2.4} fill={palette.iconShape} />
      <Rect x={30} y={30} width={8} height={8} rx={2.4} fill={palette.iconShape} />
    </>
  );
}
