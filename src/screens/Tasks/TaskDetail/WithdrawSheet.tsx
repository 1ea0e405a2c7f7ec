import type { Task } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { CommandConfirmSheet } from '../../../components/forms/CommandConfirmSheet/CommandConfirmSheet';
import { useCommand } from '../../../hooks/actions/useCommand';
import { useUserId } from '../../../hooks/common/useUserId';
import { useMembers } from '../../../hooks/groups/useMembers';
import { discardProgressWrites } from '../../../redux/writeQueue/discardWrite';
import { useQueueDispatch } from './useQueueDispatch';

interface WithdrawSheetProps {
  task: Task;
  enrolleeId: string;
  onClose(): void;
}

/** Confirms that the user leaves the task, or that an admin releases another enrollee. */
export function WithdrawSheet({ task, enrolleeId, onClose }: WithdrawSheetProps): ReactElement {
  const { groupId, id: taskId } = task;
  const isLeaving = enrolleeId === useUserId();
  const { name } = useMembers(groupId).getMember(enrolleeId);
  const withdrawal = useCommand('withdrawEnrollment', { errorDisplay: 'inline' });
  const updateQueue = useQueueDispatch();
  const capacityConsequence =
    task.status === 'open'
      ? 'The spot opens up for someone else.'
      : 'The task is closed, so nobody can enroll again.';

  async function withdrawEnrollee(): Promise<void> {
    const outcome = await withdrawal.run({ groupId, taskId, userId: enrolleeId });
    if (!outcome.isSuccess) {
      return;
    }
    onClose();
    if (isLeaving) {
      updateQueue(discardProgressWrites(taskId));
    }
  }

  return (
    <CommandConfirmSheet
      command={withdrawal}
      title={isLeaving ? 'Leave this task?' : `Release ${name}?`}
      message={`${isLeaving ? 'Your' : 'Their'} ticks and photos will be cleared. ${capacityConsequence}`}
      confirmLabel={isLeaving ? 'Leave' : 'Release'}
      isDestructive
      onConfirm={withdrawEnrollee}
      onClose={onClose}
    />
  );
}
