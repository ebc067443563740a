import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../theme/theme';
import { RADII, SPACING, TARGET_SIZES } from '../theme/tokens';
import type { ChoiceOption } from './choice';
import { Text } from './text';
import { Touchable } from './touchable';

type SegmentedControlProps<Value> = {
  accessibilityLabel: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange(value: Value): void;
};

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, isLargeText }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: isLargeText ? 'wrap' : 'nowrap',
    padding: SPACING.xs,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    flexBasis: isLargeText ? 'auto' : 0,
    maxWidth: '100%',
    minHeight: TARGET_SIZES.minimum,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.cell,
  },
  selected: { backgroundColor: colors.primary },
}));
