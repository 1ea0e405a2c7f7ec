import { addDays, countDays, type DayRange } from '@tallystar/domain';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { formatDay, getLocalDay, getLocalNoon } from '../../../format/formatDays';
import { useServices } from '../../../hooks/common/useServices';
import { useAppTheme } from '../../../theme';
import { ChipGroup } from '../../ui/ChipGroup/ChipGroup';

interface DayRangeFieldProps {
  value: DayRange;
  today: string;
  minDay?: string;
  /** Never receives a reversed range. */
  onChange(range: DayRange): void;
}

export function DayRangeField({
  value,
  today,
  minDay,
  onChange,
}: DayRangeFieldProps): ReactElement {
  const { firstDay, lastDay } = value;
  const { DatePicker } = useServices();
  const { colors, colorScheme } = useAppTheme();
  // A range that began before `minDay` can only be extended or shortened.
  const isStartFixed = minDay !== undefined && firstDay < minDay;
  const [bound, setBound] = useState<keyof DayRange>(isStartFixed ? 'lastDay' : 'firstDay');
  const pickerMinDay = bound === 'lastDay' ? firstDay : minDay;

  function selectDay(day: string): void {
    if (bound === 'firstDay' && day > lastDay) {
      onChange({ firstDay: day, lastDay: addDays(day, countDays(firstDay, lastDay) - 1) });
    } else {
      onChange({ firstDay, lastDay, [bound]: day });
    }
  }

  return (
    <>
      <ChipGroup<keyof DayRange>
        label="Date to change"
        isOutlined
        options={[
          {
            value: 'firstDay',
            label: `From ${formatDay(firstDay, today)}`,
            disabled: isStartFixed,
          },
          { value: 'lastDay', label: `To ${formatDay(lastDay, today)}` },
        ]}
        value={bound}
        onChange={setBound}
      />
      <DatePicker
        key={bound}
        mode="date"
        value={getLocalNoon(value[bound])}
        minimum={pickerMinDay === undefined ? undefined : dayjs(pickerMinDay).valueOf()}
        accessibilityLabel={bound === 'firstDay' ? 'First day' : 'Last day'}
        accentColor={colors.primary}
        isDark={colorScheme === 'dark'}
        onChange={time => selectDay(getLocalDay(time))}
      />
    </>
  );
}
