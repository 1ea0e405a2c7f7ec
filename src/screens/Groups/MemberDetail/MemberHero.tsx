import {
  addDays,
  getPeriodTotals,
  type Group,
  type Membership,
  type MemberStatistics,
} from '@tallystar/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MemberAvatar } from '../../../components/common/MemberAvatar/MemberAvatar';
import { AppText } from '../../../components/ui/AppText/AppText';
import { HeroPanel } from '../../../components/ui/Hero/HeroPanel';
import { StatGrid } from '../../../components/ui/StatGrid/StatGrid';
import { formatCount, formatNumber, formatStars, joinDetails } from '../../../format';
import { formatPercent } from '../../../format/formatPercent';
import { formatRole } from '../../../format/roleLabels';
import { useRecentStatistics } from '../../../hooks/statistics/useRecentStatistics';
import { useStreak } from '../../../hooks/statistics/useStreak';
import { useStyles } from '../../../theme';
import { buildStyles } from './MemberDetail.styles';

interface MemberHeroProps {
  group: Group;
  member: Membership;
  today: string;
}

const DONE_RATE_DAY_COUNT = 30;
const NO_VALUE = '–';

/** Work that can still be done on time counts neither way. */
function formatDoneRate(statistics: MemberStatistics[], today: string): string {
  const range = { firstDay: addDays(today, 1 - DONE_RATE_DAY_COUNT), lastDay: today };
  const { doneCount, missedCount } = getPeriodTotals(statistics, range);
  const settledCount = doneCount + missedCount;
  return settledCount === 0 ? NO_VALUE : formatPercent(doneCount / settledCount);
}

export function MemberHero({ group, member, today }: MemberHeroProps): ReactElement {
  const { userId, displayName, starBalance } = member;
  const styles = useStyles(buildStyles);
  const streak = useStreak(group.id, userId);
  const doneRate = formatDoneRate(useRecentStatistics(group.id, userId, today) ?? [], today);
  return (
    <HeroPanel>
      <View style={styles.identity}>
        <MemberAvatar member={member} size="huge" />
        <AppText role="heading" variant="title" tone="onTint" isCentered>
          {displayName}
        </AppText>
        <AppText variant="caption" tone="onTint" isCentered>
          {joinDetails(formatRole(member), group.name)}
        </AppText>
      </View>
      <StatGrid
        items={[
          {
            label: 'Stars',
            value: formatNumber(starBalance),
            accessibilityLabel: `Balance: ${formatStars(starBalance)}`,
          },
          {
            label: 'Day streak',
            value: streak === null ? NO_VALUE : formatNumber(streak),
            accessibilityLabel: `Streak: ${streak === null ? NO_VALUE : formatCount(streak, 'day')}`,
          },
          {
            label: 'Done',
            value: doneRate,
            accessibilityLabel: `Done in the last ${DONE_RATE_DAY_COUNT} days: ${doneRate}`,
          },
        ]}
      />
    </HeroPanel>
  );
}
