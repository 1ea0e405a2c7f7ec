import { useIsFocused } from '@react-navigation/native';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { Task, TodayItem } from '@tallystar/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { PartialListNotice } from '../../../components/common/PartialListNotice/PartialListNotice';
import { Screen } from '../../../components/common/Screen/Screen';
import { ReminderOffer } from '../../../components/onboarding/NotificationOffer/ReminderOffer';
import { GoalCard } from '../../../components/rewards/GoalCard/GoalCard';
import { TodayItemRow } from '../../../components/today/TodayItemRow/TodayItemRow';
import { CardList } from '../../../components/ui/CardList/CardList';
import { HeroBar } from '../../../components/ui/Hero/HeroBar';
import { IconButton } from '../../../components/ui/IconButton/IconButton';
import { ListCardCell } from '../../../components/ui/ListCard/ListCardCell';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { TAP_GUARD_DURATION_MS, TapGuard } from '../../../components/ui/TapGuard/TapGuard';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useIsInForeground } from '../../../hooks/common/useIsInForeground';
import { useAgenda } from '../../../hooks/today/useAgenda';
import { useExpiringRewards } from '../../../hooks/today/useExpiringRewards';
import { useTodayList } from '../../../hooks/today/useTodayList';
import { useHasRecentlyChanged } from '../../../hooks/ui/useHasRecentlyChanged';
import { useHeaderToasts } from '../../../hooks/ui/useToastPlacement';
import { useStyles } from '../../../theme';
import { AccountButton } from './AccountButton';
import { AdminQueuesCard } from './AdminQueuesCard';
import { DayNotices } from './DayNotices';
import { DayPanel } from './DayPanel';
import { NewEarnings } from './NewEarnings';
import { buildStyles } from './TodayScreen.styles';

const SECTION_TITLES = { undated: 'Anytime', available: 'Up for grabs' };

/** For this long after a tap on a circle, no card appears above the rows and moves them. */
export const LAYOUT_LOCK_DURATION_MS = 5000;

export function TodayScreen(): ReactElement {
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const agenda = useAgenda();
  const { groups } = agenda;
  const { items, summary, retainTask } = useTodayList(agenda);
  // Keeps them cached, so that Coming up is complete offline.
  useExpiringRewards(groups);
  useHeaderToasts();

  const [pressCount, setPressCount] = useState(0);
  const isLayoutLocked = useHasRecentlyChanged(pressCount, LAYOUT_LOCK_DURATION_MS);
  const [headerHeight, setHeaderHeight] = useState(0);
  const haveRowsMoved = useHasRecentlyChanged(headerHeight, TAP_GUARD_DURATION_MS);

  function handleCirclePress(task: Task): void {
    retainTask(task);
    setPressCount(count => count + 1);
  }

  // With several groups the header is taller, and goals in it would push the day's tasks off screen.
  const areGoalsBelowTasks = groups.length > 1 && items[0]?.section === 'due';
  const goalCards = groups.map(({ membership }) => (
    <GoalCard
      key={membership.id}
      membership={membership}
      onPress={({ groupId, id }) => navigation.navigate('RewardDetail', { groupId, rewardId: id })}
    />
  ));

  function renderItem({ item, index }: ListRenderItemInfo<TodayItem>): ReactElement {
    const { section } = item;
    const isFirst = items[index - 1]?.section !== section;
    const isLast = items[index + 1]?.section !== section;
    return (
      <>
        {isFirst && section === 'due' && <View style={styles.dueSection} />}
        {isFirst && section !== 'due' && (
          <SectionTitle
            variant="overline"
            title={SECTION_TITLES[section]}
            style={styles.sectionTitle}
          />
        )}
        <ListCardCell isFirst={isFirst} isLast={isLast}>
          <TodayItemRow item={item} agenda={agenda} onCirclePress={handleCirclePress} />
        </ListCardCell>
        {isLast && section === 'due' && areGoalsBelowTasks && (
          <View style={styles.trailingCards}>{goalCards}</View>
        )}
      </>
    );
  }

  const listHeader = (
    <View
      onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
      style={styles.header}
    >
      <DayPanel groups={groups} summary={summary} />
      {isFocused && isInForeground && groups.length > 0 && (
        <NewEarnings groups={groups} isLayoutLocked={isLayoutLocked} />
      )}
      <AdminQueuesCard groups={groups} isLayoutLocked={isLayoutLocked} />
      {!areGoalsBelowTasks && goalCards}
      {summary && <DayNotices groups={groups} summary={summary} hasItems={items.length > 0} />}
    </View>
  );

  return (
    <Screen
      header={
        <HeroBar
          titleContent={<AccountButton today={agenda.today} />}
          actions={
            groups.length > 0 && (
              <IconButton
                icon={CalendarDays}
                label="Coming up"
                onPress={() => navigation.navigate('ComingUp')}
              />
            )
          }
        />
      }
    >
      <View style={styles.list}>
        <CardList
          isJoined
          hasTabBar
          data={items}
          renderItem={renderItem}
          ListHeaderComponent={listHeader}
          ListFooterComponent={
            <View style={styles.trailingCards}>
              <PartialListNotice isPartial={agenda.isPartial} />
              <LoadFallback state={agenda} />
              <ReminderOffer />
            </View>
          }
        />
        <TapGuard isActive={haveRowsMoved} />
      </View>
    </Screen>
  );
}
