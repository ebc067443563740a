import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { createStyleHook } from '../theme/theme';
import { RADII, SPACING, TARGET_SIZES } from '../theme/tokens';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type ChipProps = {
  label: string;
  accessibilityLabel?: string;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: LucideIcon;
  /** Replaces `icon`, and the check mark of a selected chip. */
  leading?: ReactNode;
  onPress(): void;
};

export function Chip({
  label,
  accessibilityLabel = label,
  role = 'button',
  isSelected = false,
  icon,
  leading,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const leadingIcon = isSelected ? Check : icon;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {leading ?? (leadingIcon && <Icon icon={leadingIcon} size="medium" />)}
      <Text variant="bodyStrong" color={icon && !isSelected ? 'primary' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chip: {
    minHeight: TARGET_SIZES.minimum,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
  },
  selected: {
    borderWidth: 2,
    paddingHorizontal: SPACING.lg - 1,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}));
