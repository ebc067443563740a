import type { ReactElement, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { getTypeStyle, type TextVariant } from '../theme/typography';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives digits one width, for numbers that change. */
  isTabular?: boolean;
  /** Lowers the limit on text scaling; 1 for text inside a fixed-size target. */
  maximumScale?: number;
  ref?: Ref<NativeText>;
};

/** Text at the system's text size. The title variants are headings. */
export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  maximumScale = Infinity,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors, fontScale } = useTheme();
  return (
    <NativeText
      // The scale is applied here, so that line heights and per-variant limits follow it.
      allowFontScaling={false}
      role={variant.startsWith('title') ? 'heading' : undefined}
      style={[
        getTypeStyle(variant, Math.min(fontScale, maximumScale)),
        { color: colors[color], textAlign: align, flexShrink: 1 },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
