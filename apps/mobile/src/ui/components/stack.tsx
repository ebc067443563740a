import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { useTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';

type StackProps = ViewProps & { gap?: keyof typeof SPACING; align?: FlexStyle['alignItems'] };

export function Stack({ gap = 'md', align, style, ...props }: StackProps): ReactElement {
  return <View style={[{ gap: SPACING[gap], alignItems: align }, style]} {...props} />;
}

type RowProps = StackProps & {
  justify?: FlexStyle['justifyContent'];
  isWrapping?: boolean;
  /** Lays the children out as a column at large text sizes. */
  isStackedAtLargeText?: boolean;
};

export function Row({
  align = 'center',
  justify,
  isWrapping,
  isStackedAtLargeText,
  style,
  ...props
}: RowProps): ReactElement {
  const { isLargeText } = useTheme();
  if (isStackedAtLargeText && isLargeText) return <Stack style={style} {...props} />;
  return (
    <Stack
      align={align}
      style={[{ flexDirection: 'row', justifyContent: justify, flexWrap: isWrapping ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.divider }} />;
}
