import { useId, type ReactElement, type ReactNode } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

const CLOUD_PATH = 'M0 0a7 7 0 0 1 0-14h3a13 13 0 0 1 25-3a9 9 0 0 1 13 5h1a6 6 0 0 1 0 12z';
const TREE_PATH = 'M0-40C6-32 9-22 9-14C9-8 6-5 1.2-4V4h-2.4V-4C-6-5-9-8-9-14C-9-22-6-32 0-40z';
const ARCH_PATH = 'M20 146V112a100 100 0 0 1 200 0V146a14 14 0 0 1-14 14H34a14 14 0 0 1-14-14z';

type ShapeProps = { x: number; y: number; scale: number; fill: string };

export function Cloud({ x, y, scale, fill }: ShapeProps): ReactElement {
  return <Path transform={`translate(${x} ${y}) scale(${scale})`} d={CLOUD_PATH} fill={fill} />;
}

export function Tree({ x, y, scale, fill }: ShapeProps): ReactElement {
  return <Path transform={`translate(${x} ${y}) scale(${scale})`} d={TREE_PATH} fill={fill} />;
}

/** Clips a 240 by 170 drawing to an arch. */
export function Arch({ children }: { children: ReactNode }): ReactElement {
  const clipPathId = useId();
  return (
    <>
      <Defs>
        <ClipPath id={clipPathId}>
          <Path d={ARCH_PATH} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipPathId})`}>{children}</G>
    </>
  );
}
