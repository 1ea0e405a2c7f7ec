import {
  findEnrollError,
  getEnrolleeState,
  getRemainingCapacity,
  listEnrolleeIds,
  type Task,
} from '@tallystar/domain';
import type { ReactElement } from 'react';
import { formatCount } from '../../../format';
import { useUserId } from '../../../hooks/common/useUserId';
import { useMembers } from '../../../hooks/groups/useMembers';
import { useIsNarrowWindow } from '../../../hooks/ui/useIsNarrowWindow';
import { AvatarStack } from '../../ui/AvatarStack/AvatarStack';
import { Badge } from '../../ui/Badge/Badge';

/** The free spots of a task that the user can join, or else who is on it. */
export function TaskParticipants({ task, now }: { task: Task; now: number }): ReactElement {
  const userId = useUserId();
  const { getMember } = useMembers(task.groupId);
  const maxAvatarCount = useIsNarrowWindow() ? 2 : 3;
  const remainingCapacity = getRemainingCapacity(task);
  const canEnroll = getEnrolleeState(task, userId) === null && !findEnrollError(task, userId, now);

  return canEnroll && remainingCapacity > 0 ? (
    <Badge label={formatCount(remainingCapacity, 'spot')} tone="success" />
  ) : (
    <AvatarStack members={listEnrolleeIds(task).slice(0, maxAvatarCount).map(getMember)} />
  );
}
