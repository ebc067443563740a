import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import type { DrawingProps } from '../palettes';
import { Arch, Cloud } from '../shapes';

export function OfflineDrawing({ palette }: DrawingProps): ReactElement {
  return (
    <Arch>
      <Rect width={240} height={170} fill={palette.sky} />
      <Circle cx={156} cy={62} r={34} fill={palette.halo} />
      <Circle cx={156} cy={62} r={22} fill={palette.sun} />
      <Path d="M0 120C30 100 62 102 96 116S180 128 240 106V170H0z" fill={palette.hillFar} />
      <Path d="M0 142C50 128 90 146 140 144S210 128 240 134V170H0z" fill={palette.hillMiddle} />
      <Cloud x={70} y={112} scale={2.45} fill={palette.paper} />
      <Path
        d="M98 80q19-16 38 0M106 90q11-9 22 0"
        fill="none"
        stroke={palette.indigo}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={117} cy={99} r={3} fill={palette.indigo} />
      <Circle cx={168} cy={110} r={15} fill={palette.rose} />
      <Path
        d="M163 105l10 10M173 105l-10 10"
        fill="none"
        stroke={palette.paper}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Arch>
  );
}
