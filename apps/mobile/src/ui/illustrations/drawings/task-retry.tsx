import type { ReactElement } from 'react';
import type { DrawingProps } from '../palettes';
import { MarkedSun } from '../scene-parts';

export function TaskRetryDrawing({ palette }: DrawingProps): ReactElement {
  return <MarkedSun palette={palette} markPath="M103 91a18 18 0 1 0 3-19L101 78M100 66v13h13" />;
}
