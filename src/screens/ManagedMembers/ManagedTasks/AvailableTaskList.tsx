import {
  findBeforeDueDayError,
  getEnrolleeState,
  getRemainingCapacity,
  type Membership,
  type Task,
} from '@tallystar/domain';
import type { ReactElement } from 'react';
import { LoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { Button } from '../../../components/ui/Button/Button';
import { CardList } from '../../../components/ui/CardList/CardList';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { ListCardCell } from '../../../components/ui/ListCard/ListCardCell';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useNow } from '../../../hooks/common/useNow';
import { useUserId } from '../../../hooks/common/useUserId';
import { useQuery } from '../../../hooks/data/useQuery';
import { useAppendOnlyList } from '../../../hooks/ui/useAppendOnlyList';
import { useHeaderToasts } from '../../../hooks/ui/useToastPlacement';
import { buildCurrentTasksQuery } from '../../../queries/taskQueries';
import { AvailableTaskRow } from './AvailableTaskRow';

function isAvailable(task: Task, userId: string, now: number): boolean {
  return (
    task.status === 'open' &&
    getRemainingCapacity(task) > 0 &&
    getEnrolleeState(task, userId) === null &&
    !findBeforeDueDayError(task, now)
  );
}

export function AvailableTaskList({ member }: { member: Membership }): ReactElement {
  const { groupId, userId, displayName } = member;
  const navigation = useAppNavigation();
  const now = useNow();
  useHeaderToasts();
  const { documents, ...loadState } = useQuery(buildCurrentTasksQuery(groupId, useUserId()));
  const tasks = useAppendOnlyList(documents.filter(task => isAvailable(task, userId, now))).map(
    ({ item }) => item,
  );

  return (
    <CardList
      isJoined
      data={tasks}
      renderItem={({ item, index }) => (
        <ListCardCell isFirst={index === 0} isLast={index === tasks.length - 1}>
          <AvailableTaskRow key={item.id} listedTask={item} userId={userId} />
        </ListCardCell>
      )}
      ListEmptyComponent={
        <LoadFallback state={loadState}>
          <EmptyState
            emoji="🌤️"
            title="Nothing up for grabs"
            text={`Tasks that anyone can take show here, so you can mark them done for ${displayName}.`}
            actions={
              <Button
                label="New task"
                onPress={() => navigation.navigate('TaskEditor', { groupId })}
              />
            }
          />
        </LoadFallback>
      }
    />
  );
}
