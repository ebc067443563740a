import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { createStyleHook, useTheme } from '../theme/theme';
import { RADII, SPACING, TARGET_SIZES } from '../theme/tokens';
import { getTypeStyle } from '../theme/typography';
import { Icon } from './icon';
import { InlineError } from './inline-error';
import { Stack } from './stack';
import { Text } from './text';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: LucideIcon;
  /** A control inside the field, such as an `IconButton`. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Stack gap="xs" style={style}>
      {!isLabelHidden && (
        <Text variant="captionStrong" color="textSecondary">
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} color="textSecondary" />
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          allowFontScaling={false}
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      <InlineError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const useStyles = createStyleHook(({ colors, fontScale }) => {
  const { fontFamily, fontSize } = getTypeStyle('body', fontScale);
  return {
    // The padding makes up for the thicker border of the other states, so that the text does not move.
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: 1,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADII.control,
      backgroundColor: colors.surface,
    },
    focused: { padding: 0, borderWidth: 2, borderColor: colors.primary },
    invalid: { padding: 0, borderWidth: 2, borderColor: colors.danger },
    icon: { paddingLeft: SPACING.lg },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: TARGET_SIZES.button - 4,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      fontFamily,
      fontSize,
      color: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: { minHeight: 2 * TARGET_SIZES.row * fontScale, textAlignVertical: 'top' },
  };
});
