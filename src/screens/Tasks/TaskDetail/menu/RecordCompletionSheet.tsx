import { findRecordCompletionError, getEnrolleeState, type Task } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { MarkDoneButton } from '../../../../components/enrollments/MarkDoneButton/MarkDoneButton';
import { Avatar } from '../../../../components/ui/Avatar/Avatar';
import { Badge } from '../../../../components/ui/Badge/Badge';
import { BottomSheet } from '../../../../components/ui/BottomSheet/BottomSheet';
import { DividedList } from '../../../../components/ui/DividedList/DividedList';
import { ListRow } from '../../../../components/ui/ListRow/ListRow';
import { describeError } from '../../../../errors/errorMessages';
import { formatStars } from '../../../../format';
import { useUserId } from '../../../../hooks/common/useUserId';
import { useGroup } from '../../../../hooks/groups/useGroup';
import { useMembers } from '../../../../hooks/groups/useMembers';

interface RecordCompletionSheetProps {
  task: Task;
  onClose(): void;
}

/** Credits members who did `task` without enrolling. It is open while it is mounted. */
export function RecordCompletionSheet({ task, onClose }: RecordCompletionSheetProps): ReactElement {
  const { groupId, id: taskId, title } = task;
  const adminId = useUserId();
  const { group } = useGroup(groupId);
  const { members, getMember } = useMembers(groupId);

  function renderMember(userId: string): ReactElement {
    const member = getMember(userId);
    const isApproved = getEnrolleeState(task, userId) === 'approved';
    const error = group && !isApproved && findRecordCompletionError(task, userId, adminId, group);
    return (
      <ListRow
        key={userId}
        title={member.label}
        subtitle={error ? describeError(error) : undefined}
        leading={<Avatar {...member} />}
        trailing={isApproved && <Badge label="Done" tone="success" />}
        action={
          !isApproved &&
          !error && (
            <MarkDoneButton
              target={{ groupId, taskId, userId, title }}
              accessibilityLabel={`Mark done for ${member.name}`}
            />
          )
        }
      />
    );
  }

  return (
    <BottomSheet
      isVisible
      title="Who did it?"
      subtitle={`They get ${formatStars(task.stars)} right away.`}
      onClose={onClose}
    >
      <DividedList>{members.map(({ userId }) => renderMember(userId))}</DividedList>
    </BottomSheet>
  );
}
