import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Chip } from '../../../components/ui/Chip/Chip';
import { FieldMessage } from '../../../components/ui/FieldMessage/FieldMessage';
import { formatWeekday } from '../../../format';
import { useStyles } from '../../../theme';
import { buildStyles } from './WeekdayPicker.styles';

interface WeekdayPickerProps {
  /** ISO weekdays in ascending order. */
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
  error: string | undefined;
}

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
/** A narrower window has no room for seven 44 pt targets, so the weekend moves to a second row. */
const MIN_SINGLE_ROW_WIDTH = 376;

export function WeekdayPicker({ weekdays, onChange, error }: WeekdayPickerProps): ReactElement {
  const styles = useStyles(buildStyles);
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = width / fontScale < MIN_SINGLE_ROW_WIDTH ? '19.9%' : '14.28%';

  function toggleWeekday(weekday: number): void {
    onChange(
      weekdays.includes(weekday)
        ? weekdays.filter(other => other !== weekday)
        : [...weekdays, weekday].sort(),
    );
  }

  return (
    <>
      <FieldMessage error={error} hint="On these days" />
      <View role="group" aria-label="Days of the week" style={styles.grid}>
        {ISO_WEEKDAYS.map(weekday => (
          <View key={weekday} style={[styles.cell, { width: cellWidth }]}>
            <Chip
              role="checkbox"
              label={formatWeekday(weekday, 'short')}
              accessibilityLabel={formatWeekday(weekday, 'long')}
              isOutlined
              isSelected={weekdays.includes(weekday)}
              onPress={() => toggleWeekday(weekday)}
              style={styles.chip}
            />
          </View>
        ))}
      </View>
    </>
  );
}
