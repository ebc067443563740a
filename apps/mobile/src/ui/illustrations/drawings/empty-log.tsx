import type { ReactElement } from 'react';
import type { DrawingProps } from '../palettes';
import { MarkedSun } from '../scene-parts';

export function EmptyLogDrawing({ palette }: DrawingProps): ReactElement {
  return <MarkedSun palette={palette} markPath="M104 64h34v42h-34zM98 76h10M98 94h10M118 78h10M118 91h6" />;
}
