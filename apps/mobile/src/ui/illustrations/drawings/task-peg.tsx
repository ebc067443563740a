import type { ReactElement } from 'react';
import { Circle, G, Rect } from 'react-native-svg';
import type { DrawingProps } from '../palettes';
import { Hand, Landscape, Phone } from '../scene-parts';

export function TaskPegDrawing({ palette }: DrawingProps): ReactElement {
  return (
    <>
      <Landscape palette={palette} isMirrored />
      <Phone palette={palette} />
      <Rect x={128} y={44} width={94} height={90} rx={12} fill={palette.paperShade} />
      <Circle cx={148} cy={62} r={10} fill={palette.indigo} />
      <Circle cx={175} cy={62} r={10} fill={palette.indigo} />
      <Circle cx={202} cy={62} r={10} fill={palette.indigo} />
      <Circle cx={148} cy={89} r={10} fill={palette.indigo} />
      <Circle cx={175} cy={89} r={7} fill={palette.lavender} />
      <Circle cx={202} cy={89} r={7} fill={palette.lavender} />
      <Circle cx={148} cy={116} r={7} fill={palette.lavender} />
      <Circle cx={175} cy={116} r={7} fill={palette.lavender} />
      <Circle cx={202} cy={116} r={7} fill={palette.lavender} />
      <Rect x={128} y={146} width={94} height={46} rx={12} fill={palette.paperShade} />
      <Circle cx={143} cy={160} r={9} fill={palette.indigo} />
      <Circle cx={154} cy={178} r={9} fill={palette.indigo} />
      <Circle cx={165} cy={160} r={9} fill={palette.indigo} />
      <Circle cx={176} cy={178} r={9} fill={palette.indigo} />
      <Circle cx={199} cy={140} r={11} fill={palette.sun} />
      <G transform="translate(204 147) rotate(-28) scale(.86)">
        <Hand palette={palette} skin={palette.skinLight} shade={palette.skinLightShade} />
      </G>
    </>
  );
}
