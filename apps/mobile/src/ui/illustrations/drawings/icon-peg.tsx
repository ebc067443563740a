import type { ReactElement } from 'react';
import { Circle, G, Rect } from 'react-native-svg';
import type { DrawingProps } from '../palettes';

export function IconPegDrawing({ palette }: DrawingProps): ReactElement {
  return (
    <>
      <Rect width={48} height={48} rx={14} fill={palette.iconBackground} />
      <G fill={palette.iconShape}>
        <Circle cx={16} cy={16} r={6.5} />
        <Circle cx={16} cy={32} r={6.5} />
      </G>
      <Circle cx={32} cy={16} r={5.5} fill="none" stroke={palette.iconShape} strokeWidth={2} />
      <Circle cx={32} cy={32} r={6.5} fill={palette.sun} />
    </>
  );
}
