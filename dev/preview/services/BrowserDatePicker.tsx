import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import type { DatePickerProps } from '../../../src/services/datePicker/DatePicker';
import { useAppTheme } from '../../../src/theme';

const INPUTS = {
  date: { type: 'date', format: 'YYYY-MM-DD' },
  time: { type: 'time', format: 'HH:mm' },
  datetime: { type: 'datetime-local', format: 'YYYY-MM-DDTHH:mm' },
} as const;

export function BrowserDatePicker({
  mode,
  value,
  minimum = 0,
  accessibilityLabel,
  accentColor,
  isDark,
  onChange,
}: DatePickerProps): ReactElement {
  const { colors, radii, sizes, spacing, typography } = useAppTheme();
  // Typing a year passes through values such as 0002, which must stay visible until it is complete.
  const [typedText, setTypedText] = useState<string | null>(null);
  const { type, format } = INPUTS[mode];

  function handleTextChange(text: string): void {
    setTypedText(text);
    if (text !== '') {
      const dayPrefix = mode === 'time' ? dayjs(value).format('YYYY-MM-DDT') : '';
      onChange(Math.max(dayjs(dayPrefix + text).valueOf(), minimum));
    }
  }

  return (
    <input
      type={type}
      aria-label={accessibilityLabel}
      value={typedText ?? dayjs(value).format(format)}
      min={mode === 'time' ? undefined : dayjs(minimum).format(format)}
      max={mode === 'time' ? undefined : dayjs('9999-12-31').format(format)}
      onChange={event => handleTextChange(event.target.value)}
      onBlur={() => setTypedText(null)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        height: sizes.control,
        paddingInline: spacing.lg,
        border: `1px solid ${colors.border}`,
        borderRadius: radii.control,
        outlineColor: accentColor,
        backgroundColor: colors.background,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        fontFamily: 'system-ui, sans-serif',
        fontSize: typography.subheading.fontSize,
        fontWeight: typography.subheading.fontWeight,
      }}
    />
  );
}
