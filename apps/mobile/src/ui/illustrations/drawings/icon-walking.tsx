import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import type { DrawingProps } from '../palettes';

export function IconWalkingDrawing({ palette }: DrawingProps): ReactElement {
  return (
    <>
      <Rect width={48} height={48} rx={14} fill={palette.iconBackground} />
      <G transform="translate(17 15) rotate(-8)" fill={palette.iconShape}>
        <Path d="M0 0c4 0 5.5 4 5.5 8S4 14 4 16h-8c0-2-1.5-4-1.5-8S-4 0 0 0zM-4 18.5h8v2a4 4 0 0 1-8 0z" />
      </G>
      <G transform="translate(31 8) rotate(8)" fill={palette.sun}>
        <Path d="M0 0c4 0 5.5 4 5.5 8S4 14 4 16h-8c0-2-1.5-4-1.5-8S-4 0 0 0zM-4 18.5h8v2a4 4 0 0 1-8 0z" />
      </G>
    </>
  );
}
