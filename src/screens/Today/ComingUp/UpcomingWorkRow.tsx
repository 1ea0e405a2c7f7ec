import {
  getEnrolleeState,
  getRemainingCapacity,
  hasSubmittedWork,
  listEnrolleeIds,
  type Task,
  type TaskContent,
  type UpcomingItem,
} from '@tallystar/domain';
import type { ReactElement } from 'react';
import { TaskRow } from '../../../components/tasks/TaskRow/TaskRow';
import { AvatarStack } from '../../../components/ui/AvatarStack/AvatarStack';
import { Badge } from '../../../components/ui/Badge/Badge';
import { formatClockTime, formatCount, joinDetails } from '../../../format';
import { describeEnrolleeResults, formatNames } from '../../../format/formatEnrollees';
import { useUserId } from '../../../hooks/common/useUserId';
import { useMembers } from '../../../hooks/groups/useMembers';
import { useIsNarrowWindow } from '../../../hooks/ui/useIsNarrowWindow';

type WorkItem = Exclude<UpcomingItem, { type: 'reward' }>;

interface UpcomingWorkRowProps {
  item: WorkItem;
  groupLabel?: string;
  hasAvatars: boolean;
}

interface RowContent {
  /** For a planned occurrence, `id` is that of its series' newest task, which lists the turns. */
  task: TaskContent & Pick<Task, 'id' | 'groupId'>;
  userIds: string[];
  remainingCapacity: number;
}

const RESULT_LABELS = { submitted: 'submitted', approved: 'earned', missed: 'missed' };

function getRowContent(item: WorkItem): RowContent {
  if (item.type === 'task') {
    const { task } = item;
    const remainingCapacity = task.status === 'open' ? getRemainingCapacity(task) : 0;
    return { task, userIds: listEnrolleeIds(task), remainingCapacity };
  }
  const { series, userIds } = item.occurrence;
  const remainingCapacity = series.assignment ? 0 : series.maxEnrollees;
  return { task: { ...series, id: series.currentTaskId }, userIds, remainingCapacity };
}

/** A task or a planned occurrence, with its enrollees or its free capacity. */
export function UpcomingWorkRow({
  item,
  groupLabel,
  hasAvatars,
}: UpcomingWorkRowProps): ReactElement {
  const userId = useUserId();
  const { getMember } = useMembers(item.groupId);
  const maxAvatarCount = useIsNarrowWindow() ? 2 : 3;
  const { task, userIds, remainingCapacity } = getRowContent(item);
  const getName = (id: string): string => getMember(id).name;
  const isOwnWork = userIds.includes(userId);
  const isRotation = task.assignment?.mode === 'rotation';
  const otherNames = formatNames(
    userIds.filter(id => id !== userId),
    getName,
  );

  function describeOwnWork(): string {
    const state = item.type === 'task' ? getEnrolleeState(item.task, userId) : null;
    if (state !== null && state !== 'enrolled') {
      return RESULT_LABELS[state];
    }
    return isRotation ? 'your turn' : otherNames && `with ${otherNames}`;
  }

  function describeOthersWork(): string {
    if (item.type === 'task' && hasSubmittedWork(item.task)) {
      return describeEnrolleeResults(item.task, getName);
    }
    return isRotation && otherNames ? `${otherNames}'s turn` : otherNames;
  }

  return (
    <TaskRow
      task={task}
      details={joinDetails(
        groupLabel,
        `by ${formatClockTime(item.time)}`,
        isOwnWork ? describeOwnWork() : describeOthersWork(),
      )}
      trailing={
        remainingCapacity > 0 && !isOwnWork ? (
          <Badge label={formatCount(remainingCapacity, 'spot')} tone="success" />
        ) : (
          hasAvatars && <AvatarStack members={userIds.slice(0, maxAvatarCount).map(getMember)} />
        )
      }
    />
  );
}
