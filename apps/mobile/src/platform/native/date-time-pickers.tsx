import { toLocalDate, type LocalDate, type LocalTime } from '@daymark/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps, DateTimePickers, PickerProps } from '../ports/date-time-pickers';

const IS_DIALOG = Platform.OS === 'android';

/** A date and time without an offset parse as local time. */
const toInstant = (date: LocalDate, time: LocalTime = '12:00'): Date => new Date(`${date}T${time}:00`);

type SystemPickerProps = PickerProps<Date> & {
  mode: 'date' | 'time';
  minimumDate?: Date;
  maximumDate?: Date;
  timeZoneName?: string;
};

/** Android resets an open dialog whenever a callback prop changes, so both callbacks keep their identity. */
function SystemPicker({ colorScheme, onChange, onClose, ...props }: SystemPickerProps): ReactElement {
  const callbacks = useRef({ onChange, onClose });
  useEffect(() => {
    callbacks.current = { onChange, onClose };
  });
  const handleDismiss = useCallback(() => callbacks.current.onClose(), []);
  const handleValueChange = useCallback((_event: unknown, instant: Date) => {
    callbacks.current.onChange(instant);
    if (IS_DIALOG) callbacks.current.onClose();
  }, []);
  const inlineDisplay = props.mode === 'time' ? 'spinner' : 'inline';
  return (
    <DateTimePicker
      {...props}
      display={IS_DIALOG ? 'default' : inlineDisplay}
      themeVariant={colorScheme}
      onDismiss={handleDismiss}
      onValueChange={handleValueChange}
    />
  );
}

/** Works in UTC, which skips no hour and on which Hermes and the system agree after travel. */
function TimePicker({ value, onChange, ...props }: PickerProps<LocalTime>): ReactElement {
  return (
    <SystemPicker
      {...props}
      mode="time"
      timeZoneName="UTC"
      value={new Date(`2001-01-15T${value}:00Z`)}
      onChange={(instant) => onChange(instant.toISOString().slice(11, 16))}
    />
  );
}

function DatePicker({ value, minimumDate, maximumDate, onChange, ...props }: DatePickerProps): ReactElement {
  return (
    <SystemPicker
      {...props}
      mode="date"
      value={toInstant(value)}
      minimumDate={minimumDate ? toInstant(minimumDate, '00:00') : undefined}
      maximumDate={maximumDate ? toInstant(maximumDate, '23:59') : undefined}
      onChange={(instant) => onChange(toLocalDate(instant))}
    />
  );
}

export function createNativeDateTimePickers(): DateTimePickers {
  return { presentation: IS_DIALOG ? 'dialog' : 'inline', TimePicker, DatePicker };
}
