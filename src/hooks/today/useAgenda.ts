import { getDay, type AgendaGroup, type AgendaSource } from '@tallystar/domain';
import { useMemo } from 'react';
import { getLocalDay } from '../../format/formatDays';
import { buildMyEnrollmentsQuery } from '../../queries/enrollmentQueries';
import { buildActiveSeriesQuery } from '../../queries/seriesQueries';
import { buildCurrentTasksQuery } from '../../queries/taskQueries';
import { buildFinishedDayTasksQuery } from '../../queries/todayQueries';
import { useNow } from '../common/useNow';
import { useUserId } from '../common/useUserId';
import { useQuery, type LoadState } from '../data/useQuery';
import { useMyMemberships } from '../groups/useMyMemberships';
import { useOptimisticTasks } from '../outbox/useOptimisticTasks';

/** `status` is `ready` once every group has its tasks. Until then, the loaded ones are included. */
export interface Agenda extends AgendaSource, LoadState {
  /** The earliest of the groups' current days, or the device's without a group. */
  today: string;
  isPartial: boolean;
}

/** The user's groups in join order, without those that are being deleted. */
function useAgendaGroups(now: number): { groups: AgendaGroup[]; status: LoadState['status'] } {
  const memberships = useMyMemberships();
  const { documents, status } = useQuery<'groups'>(
    memberships.documents.map(({ groupId }) => ({
      collection: 'groups',
      groupId,
      documentId: groupId,
    })),
  );
  const groups = memberships.documents
    .flatMap(membership => {
      const group = documents.find(({ id }) => id === membership.groupId);
      return group && !group.isDeleting
        ? [{ group, membership, today: getDay(now, group.timeZone) }]
        : [];
    })
    .sort((first, second) => first.membership.joinedAt - second.membership.joinedAt);
  return { groups, status: memberships.status === 'ready' ? status : memberships.status };
}

/**
 * The user's current work in all their groups, with their unconfirmed commands applied. Only the
 * finished tasks cost extra reads: the other listeners are shared with Tasks and the reminders.
 */
export function useAgenda(): Agenda {
  const userId = useUserId();
  const now = useNow();
  const { groups, status } = useAgendaGroups(now);
  const groupIds = groups.map(({ group }) => group.id);
  const current = useQuery(groupIds.map(groupId => buildCurrentTasksQuery(groupId, userId)));
  const enrollments = useQuery(groupIds.map(groupId => buildMyEnrollmentsQuery(groupId, userId)));
  const series = useQuery(groupIds.map(buildActiveSeriesQuery));
  // A day that starts offline has no result for this query, so `status` does not wait for it.
  const finished = useQuery(
    groups.map(({ group, today }) => buildFinishedDayTasksQuery(group.id, userId, today)),
  );
  const storedTasks = useMemo(() => {
    const documents = [...current.documents, ...finished.documents];
    return [...new Map(documents.map(task => [task.id, task])).values()];
  }, [current.documents, finished.documents]);

  return {
    userId,
    now,
    today: groups.map(({ today }) => today).sort()[0] ?? getLocalDay(now),
    groups,
    tasks: useOptimisticTasks(storedTasks),
    enrollments: enrollments.documents,
    seriesList: series.documents,
    isPartial: current.isPartial,
    status: status === 'ready' ? current.status : status,
    retry: current.retry,
  };
}
