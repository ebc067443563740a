import type { ReactElement } from 'react';
import type { DrawingProps } from '../palettes';
import { MarkedSun } from '../scene-parts';

export function AllDoneDrawing({ palette }: DrawingProps): ReactElement {
  return <MarkedSun palette={palette} markPath="M103 86l12 12l23-25" />;
}
