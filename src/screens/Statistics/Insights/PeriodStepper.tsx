import { getNextPeriod, getPreviousPeriod, type Period } from '@tallystar/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { formatDayRange, formatMonth } from '../../../format/formatDays';
import { useStyles } from '../../../theme';
import { buildStyles } from './Insights.styles';

interface PeriodStepperProps {
  period: Period;
  /** The first day that can have statistics. */
  minDay: string;
  today: string;
  onChange(period: Period): void;
}

export function PeriodStepper({
  period,
  minDay,
  today,
  onChange,
}: PeriodStepperProps): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.periodRow}>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${period.type}`}
        variant="plain"
        iconTone="default"
        disabled={period.firstDay <= minDay}
        onPress={() => onChange(getPreviousPeriod(period))}
      />
      <AppText role="heading" variant="subheading" isCentered style={styles.periodTitle}>
        {period.type === 'week' ? formatDayRange(period, today) : formatMonth(period.firstDay)}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label={`Next ${period.type}`}
        variant="plain"
        iconTone="default"
        disabled={period.lastDay >= today}
        onPress={() => onChange(getNextPeriod(period))}
      />
    </View>
  );
}
