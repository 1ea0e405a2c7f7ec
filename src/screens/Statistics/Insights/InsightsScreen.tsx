import {
  getDay,
  getPeriod,
  includesDay,
  listPeriodMonths,
  listStarShares,
  type PeriodType,
} from '@tallystar/domain';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { LoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { Screen } from '../../../components/common/Screen/Screen';
import { AppText } from '../../../components/ui/AppText/AppText';
import { Card } from '../../../components/ui/Card/Card';
import { useListContentStyle } from '../../../components/ui/CardList/useListContentStyle';
import { ChipGroup, type ChipOption } from '../../../components/ui/ChipGroup/ChipGroup';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { useIsManaged } from '../../../hooks/common/useIsManaged';
import { useQuery } from '../../../hooks/data/useQuery';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useGroupToday } from '../../../hooks/groups/useGroupToday';
import { useMembers } from '../../../hooks/groups/useMembers';
import { buildGroupStatisticsQuery } from '../../../queries/statisticsQueries';
import type { RootScreenProps } from '../../../routes/routes';
import { useStyles } from '../../../theme';
import { buildStyles } from './Insights.styles';
import { MemberGrid } from './MemberGrid';
import { PeriodStepper } from './PeriodStepper';
import { StarShareCard } from './StarShareCard';
import { WeeklyStarsChart } from './WeeklyStarsChart';

const PERIOD_OPTIONS: ChipOption<PeriodType>[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

export function InsightsScreen({ navigation, route }: RootScreenProps<'Insights'>): ReactElement {
  const { groupId } = route.params;
  const styles = useStyles(buildStyles);
  const contentStyle = useListContentStyle();
  const isManaged = useIsManaged();
  const { group } = useGroup(groupId);
  const today = useGroupToday(groupId);
  const [periodType, setPeriodType] = useState<PeriodType>('week');
  // Null follows the current period.
  const [pastDay, setPastDay] = useState<string | null>(null);
  const period = getPeriod(periodType, pastDay ?? today);
  const { members, ...membersState } = useMembers(groupId);
  // One query for each month, so that all periods of a month share its cached result.
  const { documents: statistics, ...statisticsState } = useQuery(
    listPeriodMonths(period).map(month => buildGroupStatisticsQuery(groupId, month)),
  );
  const loadState = membersState.status === 'ready' ? statisticsState : membersState;
  const isReady = loadState.status === 'ready';

  return (
    <Screen
      header={
        <ScreenHeader
          title="Insights"
          onBack={navigation.goBack}
          actions={
            !isManaged && (
              <IconButton
                icon={Share}
                label="Export"
                onPress={() => navigation.navigate('Export', { groupId })}
              />
            )
          }
        />
      }
    >
      <ScrollView contentContainerStyle={[contentStyle, styles.content]}>
        <ChipGroup
          label="Period"
          options={PERIOD_OPTIONS}
          value={periodType}
          onChange={setPeriodType}
        />
        <Card contentStyle={styles.periodCard}>
          <PeriodStepper
            period={period}
            minDay={group ? getDay(group.createdAt, group.timeZone) : today}
            today={today}
            onChange={newPeriod =>
              setPastDay(includesDay(newPeriod, today) ? null : newPeriod.lastDay)
            }
          />
          {isReady && (
            <MemberGrid
              groupId={groupId}
              members={members}
              statistics={statistics}
              period={period}
              today={today}
            />
          )}
        </Card>
        <LoadFallback state={loadState}>
          <SectionTitle
            variant="overline"
            title="Who did how much"
            trailing={
              <AppText variant="caption" tone="secondary">
                Stars earned
              </AppText>
            }
            style={styles.sectionTitle}
          />
          <StarShareCard shares={listStarShares(members, statistics, period)} />
          {periodType === 'month' && (
            <>
              <SectionTitle
                variant="overline"
                title="Stars earned per week"
                style={styles.sectionTitle}
              />
              <WeeklyStarsChart statistics={statistics} period={period} today={today} />
            </>
          )}
        </LoadFallback>
      </ScrollView>
    </Screen>
  );
}
