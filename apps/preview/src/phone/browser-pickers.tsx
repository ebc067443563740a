import type { DateTimePickers, PickerProps } from '@daymark/mobile/src/platform/ports/date-time-pickers';
import type { ReactElement } from 'react';

type BrowserPickerProps = PickerProps<string> & { type: 'date' | 'time'; minimumDate?: string; maximumDate?: string };

function BrowserPicker(props: BrowserPickerProps): ReactElement {
  return (
    <input
      className="browser-picker"
      type={props.type}
      aria-label={props.accessibilityLabel}
      style={{ colorScheme: props.colorScheme }}
      min={props.minimumDate}
      max={props.maximumDate}
      required
      defaultValue={props.value}
      onChange={({ target }) => {
        if (target.validity.valid) props.onChange(target.value);
      }}
    />
  );
}

export const browserPickers: DateTimePickers = {
  presentation: 'inline',
  TimePicker: (props) => <BrowserPicker type="time" {...props} />,
  DatePicker: (props) => <BrowserPicker type="date" {...props} />,
};
