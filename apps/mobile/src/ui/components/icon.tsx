import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { ICON_SIZES, RADII } from '../theme/tokens';

const MAXIMUM_ICON_SCALE = 1.4;

type IconProps = { icon: LucideIcon; color?: ColorName; size?: keyof typeof ICON_SIZES };

/** A decorative icon that grows with the text beside it. */
export function Icon({ icon: Glyph, color = 'primary', size = 'large' }: IconProps): ReactElement {
  const { colors, fontScale } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={ICON_SIZES[size] * Math.min(Math.max(fontScale, 1), MAXIMUM_ICON_SCALE)} />
    </View>
  );
}

export type Tone = 'primary' | 'accent' | 'neutral' | 'success' | 'danger';

export const TONE_COLORS: Record<Tone, { background: ColorName; foreground: ColorName }> = {
  primary: { background: 'primaryContainer', foreground: 'primary' },
  accent: { background: 'accentContainer', foreground: 'accentText' },
  neutral: { background: 'surfaceMuted', foreground: 'textSecondary' },
  success: { background: 'surfaceMuted', foreground: 'success' },
  danger: { background: 'dangerContainer', foreground: 'danger' },
};

type IconTileProps = { icon: LucideIcon; tone?: Tone; size?: 'medium' | 'large' };

/** An icon on a tinted square. */
export function IconTile({ icon, tone = 'primary', size = 'medium' }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  const side = size === 'large' ? 48 : 36;
  return (
    <View
      style={{
        width: side,
        height: side,
        borderRadius: RADII.cell,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[background],
      }}
    >
      <Icon icon={icon} color={foreground} size={size} />
    </View>
  );
}
