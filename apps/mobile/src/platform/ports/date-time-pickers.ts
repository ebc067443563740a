import type { LocalDate, LocalTime } from '@daymark/domain';
import type { ComponentType } from 'react';

export type PickerProps<Value> = {
  value: Value;
  accessibilityLabel: string;
  colorScheme: 'light' | 'dark';
  onChange(value: Value): void;
  /** Called when a `dialog` picker closes, after any `onChange`. */
  onClose(): void;
};

export type DatePickerProps = PickerProps<LocalDate> & { minimumDate?: LocalDate; maximumDate?: LocalDate };

/** The system's pickers. An `inline` picker draws where it is mounted; a `dialog` picker opens when it is mounted. */
export interface DateTimePickers {
  presentation: 'inline' | 'dialog';
  TimePicker: ComponentType<PickerProps<LocalTime>>;
  DatePicker: ComponentType<DatePickerProps>;
}
