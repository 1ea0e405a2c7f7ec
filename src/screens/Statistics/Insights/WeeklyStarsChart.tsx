import {
  getPeriodTotals,
  listPeriodWeeks,
  type DayRange,
  type MemberStatistics,
  type Period,
} from '@tallystar/domain';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { formatNumber, formatStars } from '../../../format';
import { formatDayRange } from '../../../format/formatDays';
import { useStyles } from '../../../theme';
import { buildStyles } from './Insights.styles';

interface WeeklyStarsChartProps {
  statistics: MemberStatistics[];
  period: Period;
  today: string;
}

const MAX_BAR_HEIGHT = 96;
const LABEL_PROPS = { numberOfLines: 1, adjustsFontSizeToFit: true } as const;

/** "4–10". */
function formatDaysOfMonth({ firstDay, lastDay }: DayRange): string {
  return [...new Set([firstDay, lastDay])].map(day => dayjs(day).date()).join('–');
}

export function WeeklyStarsChart({
  statistics,
  period,
  today,
}: WeeklyStarsChartProps): ReactElement {
  const styles = useStyles(buildStyles);
  const weeks = listPeriodWeeks(period).map(week => ({
    week,
    stars: getPeriodTotals(statistics, week).earnedStars,
  }));
  const maxStars = Math.max(...weeks.map(({ stars }) => stars));
  return (
    <Card contentStyle={styles.chart}>
      {weeks.map(({ week, stars }) => (
        <View
          key={week.firstDay}
          accessible
          role="img"
          aria-label={`${formatDayRange(week, today)}: ${formatStars(stars)} earned`}
          style={styles.chartColumn}
        >
          {week.firstDay <= today && (
            <AppText {...LABEL_PROPS} variant="captionStrong">
              {formatNumber(stars)}
            </AppText>
          )}
          <View
            style={[
              styles.chartBar,
              stars > 0 ? { height: (MAX_BAR_HEIGHT * stars) / maxStars } : styles.emptyChartBar,
            ]}
          />
          <AppText {...LABEL_PROPS} variant="footnote" tone="secondary">
            {formatDaysOfMonth(week)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
