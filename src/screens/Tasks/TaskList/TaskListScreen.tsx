import type { ListRenderItemInfo } from '@shopify/flash-list';
import {
  countTickedSubtasks,
  getEnrolleeState,
  getTaskBadge,
  type Task,
  type TaskListFilter,
} from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { PagingIndicator } from '../../../components/common/PagingIndicator/PagingIndicator';
import { CardList } from '../../../components/ui/CardList/CardList';
import { FloatingActionButton } from '../../../components/ui/FloatingActionButton/FloatingActionButton';
import { ListSkeleton } from '../../../components/ui/ListSkeleton/ListSkeleton';
import { useUnreadCounts } from '../../../hooks/chat/useUnreadCounts';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useNow } from '../../../hooks/common/useNow';
import { useUserId } from '../../../hooks/common/useUserId';
import { useMyProgress } from '../../../hooks/enrollments/useMyProgress';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useMembers } from '../../../hooks/groups/useMembers';
import { useStyles } from '../../../theme';
import { GroupSetupGuide } from './GroupSetupGuide';
import { TaskListEmptyState } from './TaskListEmptyState';
import { TaskListItem } from './TaskListItem';
import { buildStyles } from './TaskListScreen.styles';
import { TaskListToolbar } from './TaskListToolbar';
import { useFilteredTasks } from './useFilteredTasks';
import { useGroupSetup } from './useGroupSetup';

export function TaskListScreen({ groupId }: { groupId: string }): ReactElement {
  const styles = useStyles(buildStyles);
  const navigation = useAppNavigation();
  const now = useNow();
  const userId = useUserId();
  const { isAdmin } = useGroup(groupId);
  const { getMember } = useMembers(groupId);
  const myProgress = useMyProgress(groupId);
  const { countsByChannelId } = useUnreadCounts(groupId);
  const setup = useGroupSetup(groupId, now);

  const [selectedFilter, setSelectedFilter] = useState<TaskListFilter>('open');
  const [searchText, setSearchText] = useState<string | null>(null);
  const filter = searchText === null ? selectedFilter : 'open';
  const { tasks, loadState, paging } = useFilteredTasks(groupId, filter, searchText ?? '');
  const setupProgress = filter === 'open' && searchText === null ? setup.progress : null;

  function openEditor(): void {
    navigation.navigate('TaskEditor', { groupId });
  }

  function renderTask({ item: task }: ListRenderItemInfo<Task>): ReactElement {
    const hasProgress =
      myProgress.status === 'ready' && getEnrolleeState(task, userId) === 'enrolled';
    return (
      <TaskListItem
        task={task}
        filter={filter}
        badge={getTaskBadge(task, userId, myProgress.getEnrollment(task.id), now)}
        tickedCount={
          hasProgress ? countTickedSubtasks(task, myProgress.getProgress(task.id)) : null
        }
        unreadCount={countsByChannelId[task.id] ?? 0}
        now={now}
        getMember={getMember}
      />
    );
  }

  function renderEmptyState(): ReactElement | null {
    if (setup.isLoading) {
      return <ListSkeleton />;
    }
    return (
      <TaskListEmptyState
        filter={filter}
        hasSearchText={!!searchText?.trim()}
        isAdmin={isAdmin}
        isNewGroup={setupProgress?.hasTask === false}
        onAddTask={openEditor}
        onOpenChat={() => navigation.navigate('GroupHome', { groupId, screen: 'Chat' })}
        onFilterChange={setSelectedFilter}
      />
    );
  }

  return (
    <>
      <CardList
        hasTabBar
        hasFloatingButton={isAdmin}
        data={tasks}
        renderItem={renderTask}
        ListHeaderComponent={
          <View style={styles.header}>
            <TaskListToolbar
              filter={filter}
              onFilterChange={setSelectedFilter}
              searchText={searchText}
              onSearchTextChange={setSearchText}
            />
            <GroupSetupGuide groupId={groupId} progress={setupProgress} now={now} />
          </View>
        }
        ListEmptyComponent={<LoadFallback state={loadState}>{renderEmptyState()}</LoadFallback>}
        ListFooterComponent={paging && <PagingIndicator paging={paging} />}
        onEndReached={paging?.loadMore}
      />
      {isAdmin && <FloatingActionButton label="New task" onPress={openEditor} />}
    </>
  );
}
