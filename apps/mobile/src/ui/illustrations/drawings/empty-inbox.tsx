import type { ReactElement } from 'react';
import type { DrawingProps } from '../palettes';
import { MarkedSun } from '../scene-parts';

export function EmptyInboxDrawing({ palette }: DrawingProps): ReactElement {
  return <MarkedSun palette={palette} markPath="M99 70h42v31H99zM100 72l20 16 20-16" />;
}
