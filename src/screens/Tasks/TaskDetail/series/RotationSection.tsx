import {
  listEnrolleeIds,
  MIN_UPCOMING_DATE_COUNT,
  type Task,
  type TaskSeries,
} from '@tallystar/domain';
import type { ReactElement } from 'react';
import { Avatar } from '../../../../components/ui/Avatar/Avatar';
import { ListCard } from '../../../../components/ui/ListCard/ListCard';
import { ListRow, type ListRowProps } from '../../../../components/ui/ListRow/ListRow';
import { formatNames } from '../../../../format/formatEnrollees';
import { useAppNavigation } from '../../../../hooks/common/useAppNavigation';
import { useMembers } from '../../../../hooks/groups/useMembers';
import { ListSectionTitle } from '../enrollees/ListSection';
import { NotifyEnrolleesButton } from '../enrollees/NotifyEnrolleesButton';
import { useEnrolleeRows } from '../enrollees/useEnrolleeRows';
import { useEnrollees } from '../enrollees/useEnrollees';
import { formatOccurrenceDay } from '../formatOccurrenceDay';
import type { TaskProps } from '../TaskProps';
import { OccurrenceBadge } from './OccurrenceBadge';
import { useOtherOccurrences } from './useOtherOccurrences';

interface RotationSectionProps extends TaskProps {
  series: TaskSeries | null;
}

const MAX_EARLIER_TURN_COUNT = 2;
const NO_MEMBER = { name: '', colorIndex: null };

/** The recent turns, the turn of `task` and the next turns, in date order. */
export function RotationSection({ task, series, now }: RotationSectionProps): ReactElement {
  const { groupId } = task;
  const navigation = useAppNavigation();
  const { getMember } = useMembers(groupId);
  const enrollees = useEnrollees(task);
  const { renderEnrollee, menuSheets } = useEnrolleeRows(task, now);
  const occurrences = [...useOtherOccurrences(task)].reverse();
  const earlierTurns = occurrences.filter(({ createdAt }) => createdAt < task.createdAt);
  const laterTurns = occurrences.filter(({ createdAt }) => createdAt >= task.createdAt);

  function getTurnProps(userIds: string[], deadline: number | null): ListRowProps {
    const [firstUserId] = userIds;
    return {
      title: formatNames(userIds, id => getMember(id).label) || 'Nobody',
      subtitle: formatOccurrenceDay(deadline, now),
      leading: <Avatar {...(firstUserId ? getMember(firstUserId) : NO_MEMBER)} />,
    };
  }

  function renderOccurrence(occurrence: Task): ReactElement {
    return (
      <ListRow
        key={occurrence.id}
        {...getTurnProps(listEnrolleeIds(occurrence), occurrence.deadline)}
        trailing={<OccurrenceBadge task={occurrence} now={now} />}
        onPress={() => navigation.push('TaskDetail', { groupId, taskId: occurrence.id })}
      />
    );
  }

  return (
    <>
      <ListSectionTitle title="Turns" action={<NotifyEnrolleesButton task={task} now={now} />} />
      <ListCard>
        {earlierTurns.slice(-MAX_EARLIER_TURN_COUNT).map(renderOccurrence)}
        {enrollees.map(renderEnrollee)}
        {enrollees.length === 0 && (
          <ListRow
            {...getTurnProps([], task.deadline)}
            trailing={<OccurrenceBadge task={task} now={now} />}
          />
        )}
        {laterTurns.map(renderOccurrence)}
        {series?.upcomingDates.slice(0, MIN_UPCOMING_DATE_COUNT).map(({ deadline, userIds }) => (
          <ListRow key={deadline} {...getTurnProps(userIds, deadline)} />
        ))}
      </ListCard>
      {menuSheets}
    </>
  );
}
