import type { ListRenderItemInfo } from '@shopify/flash-list';
import { getDay, listFilteredTasks, searchTasks, type TaskListFilter } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { PagingIndicator } from '../../../components/common/PagingIndicator/PagingIndicator';
import { PartialListNotice } from '../../../components/common/PartialListNotice/PartialListNotice';
import { CompletableTaskRow } from '../../../components/tasks/CompletableTaskRow/CompletableTaskRow';
import { CardList } from '../../../components/ui/CardList/CardList';
import { useListContentStyle } from '../../../components/ui/CardList/useListContentStyle';
import { ListCardCell } from '../../../components/ui/ListCard/ListCardCell';
import { ListSkeleton } from '../../../components/ui/ListSkeleton/ListSkeleton';
import { SectionTitle } from '../../../components/ui/SectionTitle/SectionTitle';
import { useUnreadCounts } from '../../../hooks/chat/useUnreadCounts';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useNow } from '../../../hooks/common/useNow';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useRetainedTasks } from '../../../hooks/tasks/useRetainedTasks';
import { useHeaderToasts } from '../../../hooks/ui/useToastPlacement';
import { useStyles } from '../../../theme';
import { AdminLinks } from './AdminLinks';
import { buildTaskListRows, type TaskListRow } from './buildTaskListRows';
import { SetupChecklist } from './SetupChecklist';
import { TaskListEmptyState } from './TaskListEmptyState';
import { buildStyles } from './TaskListScreen.styles';
import { TaskListToolbar } from './TaskListToolbar';
import { useGroupSetup } from './useGroupSetup';
import { useLoadedTasks } from './useLoadedTasks';

export function TaskListScreen({ groupId }: { groupId: string }): ReactElement {
  useHeaderToasts();
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const now = useNow();
  const { group, membership, isAdmin } = useGroup(groupId);
  const contentStyle = useListContentStyle({ hasTabBar: true });
  const { countsByChannelId } = useUnreadCounts(groupId);
  const setup = useGroupSetup(groupId, now);

  const [filter, setFilter] = useState<TaskListFilter>('open');
  const [searchText, setSearchText] = useState<string | null>(null);
  const hasSearchText = !!searchText?.trim();
  const { tasks, loadState, isPartial, paging } = useLoadedTasks(groupId, filter, hasSearchText);
  const { positionedTasks, getCurrentTask, retainTask } = useRetainedTasks(tasks, filter);
  const isDefaultView = filter === 'open' && searchText === null;
  const setupProgress = isDefaultView ? setup.progress : null;
  const isNewGroup = setupProgress?.hasTask === false;
  const rows = buildRows();

  function buildRows(): TaskListRow[] {
    if (!group || !membership) {
      return [];
    }
    const filteredTasks = listFilteredTasks(positionedTasks, filter, membership, now);
    return buildTaskListRows(searchTasks(filteredTasks, searchText ?? ''), {
      filter,
      userId: membership.userId,
      today: getDay(now, group.timeZone),
      now,
    });
  }

  function openEditor(): void {
    navigation.navigate('TaskEditor', { groupId });
  }

  function renderRow({ item: row, index }: ListRenderItemInfo<TaskListRow>): ReactElement {
    const isFirst = rows[index - 1]?.heading !== row.heading;
    return (
      <>
        {isFirst && (
          <SectionTitle
            variant="overline"
            title={row.heading}
            style={[styles.heading, index > 0 && styles.laterHeading]}
          />
        )}
        <ListCardCell isFirst={isFirst} isLast={rows[index + 1]?.heading !== row.heading}>
          <CompletableTaskRow
            key={row.id}
            task={getCurrentTask(row.task)}
            now={now}
            hasDayHeading={row.hasDayHeading}
            unreadCount={countsByChannelId[row.id]}
            onCirclePress={retainTask}
          />
        </ListCardCell>
      </>
    );
  }

  function renderEmptyState(): ReactElement | null {
    if (setup.isLoading) {
      return <ListSkeleton />;
    }
    // The setup checklist then offers the next action.
    if (isNewGroup) {
      return null;
    }
    return (
      <TaskListEmptyState
        filter={filter}
        hasSearchText={hasSearchText}
        hasOlderTasks={paging.hasMore}
        isAdmin={isAdmin}
        onAddTask={openEditor}
        onOpenChat={() => navigation.navigate('GroupHome', { groupId, screen: 'Chat' })}
        onFilterChange={setFilter}
      />
    );
  }

  return (
    <CardList
      isJoined
      contentContainerStyle={contentStyle}
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={
        <View style={styles.header}>
          <TaskListToolbar
            filter={filter}
            onFilterChange={setFilter}
            searchText={searchText}
            onSearchTextChange={setSearchText}
            isAdmin={isAdmin}
          />
          <PartialListNotice isPartial={isPartial} />
        </View>
      }
      ListEmptyComponent={<LoadFallback state={loadState}>{renderEmptyState()}</LoadFallback>}
      ListFooterComponent={
        <View style={styles.footer}>
          <PagingIndicator
            paging={paging}
            label={hasSearchText ? 'Search older tasks' : undefined}
          />
          {setupProgress && (
            <SetupChecklist
              progress={setupProgress}
              onOpenStep={step => navigation.navigate('GroupSetup', { groupId, step })}
            />
          )}
          {isAdmin && isDefaultView && !isNewGroup && (
            <AdminLinks groupId={groupId} onOpenArchive={() => setFilter('archived')} />
          )}
        </View>
      }
      onEndReached={hasSearchText ? undefined : paging.loadMore}
    />
  );
}
