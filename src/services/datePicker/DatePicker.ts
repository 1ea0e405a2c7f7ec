import type { ComponentType } from 'react';

/** Times are epoch milliseconds, shown in the device's time zone. */
export interface DatePickerProps {
  /** The part of a reported value that is meaningful. */
  mode: 'date' | 'time' | 'datetime';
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
