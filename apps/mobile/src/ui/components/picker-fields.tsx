import type { LocalDate, LocalTime } from '@daymark/domain';
import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import type { PickerProps } from '../../platform/ports/date-time-pickers';
import { usePlatform } from '../../platform/ports/platform-context';
import { formatLongDate, formatTime } from '../formatters';
import { createStyleHook, useTheme } from '../theme/theme';
import { RADII, SPACING, TARGET_SIZES } from '../theme/tokens';
import { Button } from './button';
import { Icon } from './icon';
import { InlineError } from './inline-error';
import { Sheet } from './sheet';
import { Stack } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

type FieldProps = { label: string; value: string; error?: string; onChange(value: string): void };
type PickerFieldProps = FieldProps & {
  valueText: string;
  icon: LucideIcon;
  renderPicker(props: PickerProps<string>): ReactElement;
};

function PickerField({ label, value, valueText, icon, error, renderPicker, onChange }: PickerFieldProps): ReactElement {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const { pickers } = usePlatform();
  // An inline picker reports every turn of its wheel, so its value is held here until the sheet closes.
  const [openValue, setOpenValue] = useState<string | null>(null);
  const pickerProps = { accessibilityLabel: label, colorScheme, onClose: () => setOpenValue(null) };

  function closeSheet(): void {
    if (openValue !== null && openValue !== value) onChange(openValue);
    setOpenValue(null);
  }

  return (
    <Stack gap="xs">
      <Text variant="captionStrong" color="textSecondary">
        {label}
      </Text>
      <Touchable
        role="button"
        aria-label={`${label}, ${valueText}`}
        onPress={() => setOpenValue(value)}
        style={[styles.box, Boolean(error) && styles.invalid]}
      >
        <Text variant="bodyStrong">{valueText}</Text>
        <Icon icon={icon} />
      </Touchable>
      <InlineError message={error} />
      {openValue !== null &&
        (pickers.presentation === 'dialog' ? (
          renderPicker({ ...pickerProps, value, onChange })
        ) : (
          <Sheet isVisible title={label} onClose={closeSheet} footer={<Button label="Done" onPress={closeSheet} />}>
            {renderPicker({ ...pickerProps, value: openValue, onChange: setOpenValue })}
          </Sheet>
        ))}
    </Stack>
  );
}

type TimeFieldProps = FieldProps & { value: LocalTime };

/** Opens the system's time picker. */
export function TimeField(props: TimeFieldProps): ReactElement {
  const { TimePicker } = usePlatform().pickers;
  return (
    <PickerField
      {...props}
      icon={Clock}
      valueText={formatTime(props.value)}
      renderPicker={(pickerProps) => <TimePicker {...pickerProps} />}
    />
  );
}

type DateFieldProps = FieldProps & { value: LocalDate; minimumDate?: LocalDate; maximumDate?: LocalDate };

/** Opens the system's date picker. */
export function DateField({ minimumDate, maximumDate, ...props }: DateFieldProps): ReactElement {
  const { DatePicker } = usePlatform().pickers;
  return (
    <PickerField
      {...props}
      icon={Calendar}
      valueText={formatLongDate(props.value)}
      renderPicker={(pickerProps) => (
        <DatePicker {...pickerProps} minimumDate={minimumDate} maximumDate={maximumDate} />
      )}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  box: {
    minHeight: TARGET_SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  invalid: { borderWidth: 2, borderColor: colors.danger },
}));
