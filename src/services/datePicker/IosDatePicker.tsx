import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useStyles } from '../../theme';
import type { DatePickerProps } from './DatePicker';
import { buildStyles } from './DeviceDatePicker.styles';

export function IosDatePicker({
  mode,
  value,
  minimum,
  accessibilityLabel,
  accentColor,
  isDark,
  onChange,
}: DatePickerProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <DateTimePicker
      display={mode === 'time' ? 'spinner' : 'inline'}
      mode={mode}
      value={new Date(value)}
      minimumDate={minimum === undefined ? undefined : new Date(minimum)}
      accessibilityLabel={accessibilityLabel}
      accentColor={accentColor}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(date.getTime())}
      style={styles.inlinePicker}
    />
  );
}
