import { getUpcomingRange, listDays } from '@tallystar/domain';
import { memo, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { AppPressable } from '../../../components/ui/AppPressable/AppPressable';
import { AppText } from '../../../components/ui/AppText/AppText';
import { formatDayOfMonth, formatLongDay, formatShortWeekday } from '../../../format/formatAgenda';
import { useStyles } from '../../../theme';
import { buildStyles } from './DayStrip.styles';

interface DayStripProps {
  today: string;
  selectedDay: string;
  onSelect(day: string): void;
}

export const DayStrip = memo(function DayStrip({
  today,
  selectedDay,
  onSelect,
}: DayStripProps): ReactElement {
  const styles = useStyles(buildStyles);
  const { firstDay, lastDay } = getUpcomingRange(today);
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Day"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {listDays(firstDay, lastDay).map(day => {
        const isSelected = day === selectedDay;
        const tone = isSelected ? 'onPrimary' : 'secondary';
        return (
          <AppPressable
            key={day}
            role="radio"
            aria-label={formatLongDay(day)}
            aria-checked={isSelected}
            onPress={() => onSelect(day)}
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            <AppText variant="captionStrong" tone={tone}>
              {formatShortWeekday(day)}
            </AppText>
            <AppText variant="heading" tone={tone}>
              {formatDayOfMonth(day)}
            </AppText>
          </AppPressable>
        );
      })}
    </ScrollView>
  );
});
