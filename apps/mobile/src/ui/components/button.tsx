import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { useSinglePress } from '../accessibility/use-single-press';
import type { ColorName } from '../theme/colors';
import { createStyleHook, useTheme } from '../theme/theme';
import { RADII, SPACING, TARGET_SIZES } from '../theme/tokens';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  text: 'primary',
  /** A text button without side padding, aligned with the content: for top bars and links. */
  inline: 'primary',
  danger: 'onPrimary',
} satisfies Record<string, ColorName>;

export type ButtonProps = {
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  isBusy?: boolean;
  /** For a button that can appear under the finger: the second tap of a double tap does not press it. */
  isMountedByTap?: boolean;
  /** A main button stays enabled, and says why it cannot proceed when it is pressed. */
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): unknown;
};

export function Button({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  isBusy,
  isMountedByTap,
  isDisabled,
  style,
  onPress,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const handlePress = useSinglePress(onPress, { isMountedByTap });
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : handlePress}
      style={[styles.base, styles[variant], style]}
    >
      {isBusy ? <ActivityIndicator color={colors[color]} /> : icon && <Icon icon={icon} color={color} size="medium" />}
      <Text variant="label" color={color} align={variant === 'inline' ? 'left' : 'center'}>
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = {
  icon: LucideIcon;
  accessibilityLabel: string;
  color?: ColorName;
  isDisabled?: boolean;
  onPress(): void;
};

/** Counts every press, so it also serves as a stepper. */
export function IconButton({ icon, accessibilityLabel, color, isDisabled, onPress }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.iconButton}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  base: {
    minHeight: TARGET_SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.primaryContainer },
  danger: { backgroundColor: colors.danger },
  text: { minHeight: TARGET_SIZES.minimum },
  inline: {
    minHeight: TARGET_SIZES.minimum,
    minWidth: TARGET_SIZES.minimum,
    maxWidth: '100%',
    paddingHorizontal: 0,
    alignSelf: 'flex-start',
  },
  iconButton: {
    width: TARGET_SIZES.minimum,
    height: TARGET_SIZES.minimum,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
