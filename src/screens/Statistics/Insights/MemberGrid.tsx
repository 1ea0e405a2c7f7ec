import {
  getPeriodTotals,
  listDays,
  type DayRange,
  type Membership,
  type MemberStatistics,
  type Period,
} from '@tallystar/domain';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText/AppText';
import { getInitial } from '../../../components/ui/Avatar/getInitial';
import { Button } from '../../../components/ui/Button/Button';
import { formatNumber, joinDetails } from '../../../format';
import { formatWeekdayInitial } from '../../../format/formatDays';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useStyles } from '../../../theme';
import { CollapsibleRows } from './CollapsibleRows';
import { DayBarLegend } from './DayCell';
import { listGridDays } from './gridDays';
import { buildStyles } from './MemberGrid.styles';
import { SummaryRow, TableRow } from './MemberGridRows';

interface MemberGridProps {
  groupId: string;
  members: Membership[];
  statistics: MemberStatistics[];
  period: Period;
  today: string;
}

/** In a narrower window, seven cells beside an avatar are too small to tap. */
const MIN_TABLE_WINDOW_WIDTH = 390;

export function MemberGrid({
  groupId,
  members,
  statistics,
  period,
  today,
}: MemberGridProps): ReactElement {
  const { type, firstDay, lastDay } = period;
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const isTable = useWindowDimensions().width >= MIN_TABLE_WINDOW_WIDTH && type === 'week';
  const hasSharedInitial =
    new Set(members.map(({ displayName }) => getInitial(displayName))).size < members.length;
  const { dueCount, doneCount, missedCount } = getPeriodTotals(statistics, period);
  const totals = joinDetails(
    `${formatNumber(doneCount)} done`,
    `${formatNumber(missedCount)} missed`,
  );

  function renderRow(member: Membership): ReactElement {
    const { userId } = member;
    const rowProps = {
      member,
      days: listGridDays(statistics, userId, period, today),
      onOpen: (range: DayRange) =>
        navigation.navigate('TaskResults', { groupId, userId, ...range }),
    };
    return isTable ? (
      <TableRow key={userId} {...rowProps} today={today} isNameVisible={hasSharedInitial} />
    ) : (
      <SummaryRow key={userId} {...rowProps} period={period} />
    );
  }

  return (
    <>
      <View style={isTable && styles.table}>
        {type === 'week' && (
          <View aria-hidden style={styles.row}>
            {isTable && <View style={styles.avatarColumn} />}
            {listDays(firstDay, lastDay).map(day => (
              <AppText
                key={day}
                variant="captionStrong"
                tone={day === today ? 'primary' : 'secondary'}
                isCentered
                style={styles.weekday}
              >
                {formatWeekdayInitial(day)}
              </AppText>
            ))}
          </View>
        )}
        <CollapsibleRows rows={members} getUserId={({ userId }) => userId} renderRow={renderRow} />
      </View>
      {type === 'month' && <DayBarLegend />}
      <AppText variant="caption" tone="secondary" isCentered>
        {dueCount === 0
          ? 'Tasks with a deadline show up here.'
          : `${totals}. Tap a ${isTable ? 'day' : 'row'} to see which.`}
      </AppText>
      {missedCount > 0 && (
        <Button
          variant="tint"
          size="small"
          label="See who missed what"
          onPress={() => navigation.navigate('TaskResults', { groupId, firstDay, lastDay })}
        />
      )}
    </>
  );
}
