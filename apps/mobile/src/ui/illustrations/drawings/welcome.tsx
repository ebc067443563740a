import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import type { DrawingProps } from '../palettes';
import { Cloud, Tree } from '../shapes';

export function WelcomeDrawing({ palette }: DrawingProps): ReactElement {
  return (
    <>
      <Rect width={390} height={400} fill={palette.sky} />
      <Circle cx={236} cy={226} r={122} fill={palette.halo} />
      <Circle cx={236} cy={226} r={74} fill={palette.sun} />
      <Cloud x={30} y={168} scale={1.15} fill={palette.cloud} />
      <Cloud x={318} y={112} scale={0.9} fill={palette.cloud} />
      <Path d="M0 214C40 186 84 188 130 214S220 256 280 240S360 206 390 212V400H0z" fill={palette.hillWarm} />
      <Path d="M0 262C50 236 110 240 170 256S300 276 390 246V400H0z" fill={palette.hillFar} />
      <Tree x={322} y={290} scale={1.25} fill={palette.hillMiddle} />
      <Tree x={348} y={290} scale={0.85} fill={palette.hillMiddle} />
      <Path d="M0 306C60 286 130 300 200 296S330 274 390 290V400H0z" fill={palette.hillMiddle} />
      <Path
        d="M226 294L240 292C204 306 208 316 246 328C306 347 290 378 236 400H120C210 376 252 354 214 336C176 318 188 304 226 294z"
        fill={palette.trail}
      />
      <Tree x={44} y={336} scale={1.7} fill={palette.hillNear} />
      <Tree x={78} y={344} scale={1.15} fill={palette.hillNear} />
      <Path d="M0 336C60 324 130 352 168 400H0z" fill={palette.hillNear} />
    </>
  );
}
