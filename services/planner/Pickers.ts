import type { ComponentType } from 'react';
import type { IsoDate } from '../../domain/primitives';

export interface PickerProps {
  label: string;
  /** Shown by a `dialog` picker while `value` is undefined. */
  placeholder?: string;
  value: string | undefined;
  onChange: (value: string) => void;
}

export interface OptionPickerProps extends PickerProps {
  options: { value: string; label: string }[];
}

/** `value` is an `IsoDate`. */
export interface DatePickerProps extends PickerProps {
  minimumDate?: IsoDate;
}

export interface Pickers {
  /**
   * `inline`: the components draw a wheel and a month grid, which a form presents in a sheet.
   * `dialog`: they draw a field that opens a system dialog.
   */
  presentation: 'inline' | 'dialog';
  OptionPicker: ComponentType<OptionPickerProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
