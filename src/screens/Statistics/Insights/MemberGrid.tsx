import {
  getMemberTotals,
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
import { DayBarLegend } from './DayResultCell';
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

function hasAmbiguousAvatars(members: Membership[]): boolean {
  const symbols = members.map(member => member.avatarEmoji ?? getInitial(member.displayName));
  return new Set(symbols).size < symbols.length;
}

/** A collapsed grid would otherwise show the earliest members, who may have nothing due. */
function sortMembersWithWorkFirst(
  members: Membership[],
  statistics: MemberStatistics[],
  period: Period,
): Membership[] {
  const membersWithWork = members.filter(
    ({ userId }) => getMemberTotals(statistics, userId, period).dueCount > 0,
  );
  return [...membersWithWork, ...members.filter(member => !membersWithWork.includes(member))];
}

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
  const isNameVisible = hasAmbiguousAvatars(members);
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
      <TableRow key={userId} {...rowProps} today={today} isNameVisible={isNameVisible} />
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
        <CollapsibleRows
          rows={sortMembersWithWorkFirst(members, statistics, period)}
          getUserId={({ userId }) => userId}
          renderRow={renderRow}
        />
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
