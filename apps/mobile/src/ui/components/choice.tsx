import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { usePlatform } from '../../platform/ports/platform-context';
import { createStyleHook, useTheme } from '../theme/theme';
import { ICON_SIZES, RADII, SPACING, TARGET_SIZES } from '../theme/tokens';
import { InlineError } from './inline-error';
import { Stack } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

type ChoiceRowProps = {
  role: 'radio' | 'checkbox';
  label: string;
  accessibilityLabel?: string;
  description?: string;
  isSelected: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
};

export function ChoiceRow({
  role,
  label,
  accessibilityLabel = label,
  description,
  isSelected,
  style,
  onPress,
}: ChoiceRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { haptics } = usePlatform();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={() => {
        haptics.play('selection');
        onPress();
      }}
      style={[styles.row, isSelected && styles.selectedRow, style]}
    >
      <View style={[styles.mark, styles[role], isSelected && styles.selectedMark]}>
        {isSelected && <Check color={colors.onPrimary} size={ICON_SIZES.medium} strokeWidth={3} />}
      </View>
      <View style={styles.fill}>
        <Text variant={isSelected ? 'bodyStrong' : 'body'}>{label}</Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

export type ChoiceOption<Value> = { value: Value; label: string; description?: string };

type RadioGroupProps<Value> = {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  options: readonly ChoiceOption<Value>[];
  value: Value | null | undefined;
  /** Puts two short options side by side, except at large text sizes. */
  isHorizontal?: boolean;
  error?: string;
  onChange(value: Value): void;
};

export function RadioGroup<Value>({
  label,
  isLabelHidden,
  options,
  value,
  isHorizontal,
  error,
  onChange,
}: RadioGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const isRow = isHorizontal && !isLargeText;
  return (
    <Stack gap="sm" role="radiogroup" aria-label={label}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <Stack style={isRow && styles.horizontal}>
        {options.map((option) => (
          <ChoiceRow
            key={option.label}
            role="radio"
            label={option.label}
            description={option.description}
            isSelected={option.value === value}
            style={isRow && styles.fill}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Stack>
      <InlineError message={error} />
    </Stack>
  );
}

const MARK_SIZE = 28;

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    minHeight: TARGET_SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  selectedRow: {
    borderWidth: 2,
    paddingHorizontal: SPACING.lg - 1,
    paddingVertical: SPACING.md - 1,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.border,
  },
  radio: { borderRadius: RADII.pill },
  checkbox: { borderRadius: RADII.tag },
  selectedMark: { borderColor: colors.primary, backgroundColor: colors.primary },
  horizontal: { flexDirection: 'row' },
  fill: { flex: 1 },
}));
