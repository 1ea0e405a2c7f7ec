import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import ClockIcon from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';
import { useAppTheme, useStyles } from '../../theme';
import type { DatePickerProps } from './DatePicker';
import { buildStyles } from './DeviceDatePicker.styles';

const FIELDS = {
  date: {
    Icon: CalendarIcon,
    format: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  },
  time: { Icon: ClockIcon, format: { hour: 'numeric', minute: '2-digit' } },
} as const;

type DialogMode = keyof typeof FIELDS;

/** Android has no inline or combined picker, so each field opens a system dialog. */
export function AndroidDatePicker({
  mode,
  value,
  minimum,
  accessibilityLabel,
  accentColor,
  onChange,
}: DatePickerProps): ReactElement {
  const { sizes } = useAppTheme();
  const styles = useStyles(buildStyles);

  function openDialog(dialogMode: DialogMode, initialValue: number): void {
    DateTimePickerAndroid.open({
      mode: dialogMode,
      value: new Date(initialValue),
      minimumDate: minimum === undefined ? undefined : new Date(minimum),
      onValueChange(_event, date) {
        // minimumDate limits only the day, so an earlier time on that day can still arrive.
        const pickedValue = Math.max(date.getTime(), minimum ?? -Infinity);
        onChange(pickedValue);
        if (mode === 'datetime' && dialogMode === 'date') {
          openDialog('time', pickedValue);
        }
      },
    });
  }

  function renderField(dialogMode: DialogMode): ReactElement {
    const { Icon, format } = FIELDS[dialogMode];
    const text = new Intl.DateTimeFormat(undefined, format).format(value);
    return (
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={`${accessibilityLabel}, ${dialogMode}`}
        accessibilityValue={{ text }}
        onPress={() => openDialog(dialogMode, value)}
        style={({ pressed }) => [styles.field, pressed && styles.pressedField]}
      >
        <Icon size={sizes.icon} color={accentColor} />
        <Text style={styles.fieldText}>{text}</Text>
      </Pressable>
    );
  }

  return (
    <View style={styles.fieldRow}>
      {mode !== 'time' && renderField('date')}
      {mode !== 'date' && renderField('time')}
    </View>
  );
}
