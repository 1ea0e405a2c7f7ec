import type { ReactElement } from 'react';
import { DayList } from '../../../components/common/DayList/DayList';
import { LoadFallback } from '../../../components/common/LoadFallback/LoadFallback';
import { Screen } from '../../../components/common/Screen/Screen';
import { MemberTaskRow } from '../../../components/enrollments/MemberTaskRow/MemberTaskRow';
import { Button } from '../../../components/ui/Button/Button';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';
import { ScreenHeader } from '../../../components/ui/ScreenHeader/ScreenHeader';
import { formatDayRange, getLocalNoon } from '../../../format/formatDays';
import { useNow } from '../../../hooks/common/useNow';
import { usePagedQuery } from '../../../hooks/data/usePagedQuery';
import { useGroupToday } from '../../../hooks/groups/useGroupToday';
import { useMembers } from '../../../hooks/groups/useMembers';
import { useAppendOnlyList } from '../../../hooks/ui/useAppendOnlyList';
import { useHeaderToasts } from '../../../hooks/ui/useToastPlacement';
import {
  buildDueEnrollmentsQuery,
  buildMissedEnrollmentsQuery,
} from '../../../queries/enrollmentQueries';
import type { RootScreenProps } from '../../../routes/routes';

export function TaskResultsScreen({
  navigation,
  route,
}: RootScreenProps<'TaskResults'>): ReactElement {
  const { groupId, userId, ...range } = route.params;
  useHeaderToasts();
  const now = useNow();
  const today = useGroupToday(groupId);
  const { getMember, status: membersStatus } = useMembers(groupId);
  const pages = usePagedQuery(
    userId
      ? buildDueEnrollmentsQuery(groupId, range, userId)
      : buildMissedEnrollmentsQuery(groupId, range),
  );
  // Missed work that is marked done leaves its query, and must keep its row.
  const enrollments = useAppendOnlyList(pages.documents).map(({ item }) => item);

  function getTitle(): string {
    if (!userId) {
      return 'Missed';
    }
    return membersStatus === 'ready' ? getMember(userId).name : 'Task results';
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={getTitle()}
          subtitle={formatDayRange(range, today)}
          onBack={navigation.goBack}
        />
      }
    >
      <DayList
        pages={{ ...pages, documents: enrollments }}
        getTime={({ dueDay }) => getLocalNoon(dueDay ?? today)}
        renderRow={enrollment => (
          <MemberTaskRow
            groupId={groupId}
            taskId={enrollment.taskId}
            userId={enrollment.userId}
            memberName={userId ? undefined : getMember(enrollment.userId).label}
            now={now}
          />
        )}
        ListEmptyComponent={
          <LoadFallback state={pages}>
            <EmptyState
              emoji="🌤️"
              title={userId ? 'Nothing due' : 'Nothing missed'}
              actions={<Button label="Go back" variant="tint" onPress={navigation.goBack} />}
            />
          </LoadFallback>
        }
      />
    </Screen>
  );
}
