import type { ComponentType } from 'react';

/** Times are epoch milliseconds, shown in the device's time zone. */
export interface DatePickerProps {
  /** In `date` mode only the day of a reported value is meaningful. */
  mode: 'date' | 'datetime';
  value: number;
  minimum?: number;
  /** What the date is for, such as "Deadline". */
  accessibilityLabel: string;
  accentColor: string;
  isDark: boolean;
  onChange(value: number): void;
}

/** A controlled input. A screen renders it inside its own sheet, above its own confirm button. */
export type DatePicker = ComponentType<DatePickerProps>;
