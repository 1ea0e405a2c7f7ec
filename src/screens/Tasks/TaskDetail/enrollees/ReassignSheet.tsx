import { findReassignError, type Task } from '@tallystar/domain';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { SaveErrorNotice } from '../../../../components/forms/SaveErrorNotice/SaveErrorNotice';
import { Avatar } from '../../../../components/ui/Avatar/Avatar';
import { BottomSheet } from '../../../../components/ui/BottomSheet/BottomSheet';
import { DividedList } from '../../../../components/ui/DividedList/DividedList';
import { ListRow } from '../../../../components/ui/ListRow/ListRow';
import { Notice } from '../../../../components/ui/Notice/Notice';
import { describeError } from '../../../../errors/errorMessages';
import { useCommand } from '../../../../hooks/actions/useCommand';
import { useLateSuccessEffect } from '../../../../hooks/actions/useLateSuccessEffect';
import { useGroup } from '../../../../hooks/groups/useGroup';
import { useMembers } from '../../../../hooks/groups/useMembers';
import { useAppTheme } from '../../../../theme';
import { showToast } from '../../../../toast/showToast';
import type { Enrollee } from './useEnrollees';

interface ReassignSheetProps {
  task: Task;
  enrollee: Enrollee;
  onClose(): void;
}

export function ReassignSheet({ task, enrollee, onClose }: ReassignSheetProps): ReactElement {
  const { groupId, id: taskId } = task;
  const { colors } = useAppTheme();
  const { group } = useGroup(groupId);
  const { members, getMember } = useMembers(groupId);
  const command = useCommand('reassignEnrollment', { errorDisplay: 'inline' });
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);
  const candidateIds = members.map(({ userId }) => userId).filter(userId => userId !== enrollee.id);
  const isAwaitingReply = command.isRunning || command.error?.code === 'OUTCOME_UNKNOWN';
  useLateSuccessEffect(command, onClose);

  async function reassignWork(newUserId: string): Promise<void> {
    setSelectedUserId(newUserId);
    const { isSuccess } = await command.run({ groupId, taskId, userId: enrollee.id, newUserId });
    if (isSuccess) {
      onClose();
      showToast({ tone: 'success', title: `${getMember(newUserId).name} has it now` });
    }
  }

  function renderCandidate(userId: string): ReactElement {
    const member = getMember(userId);
    // The listener can deliver the reassignment before its reply closes the sheet.
    const error = group && !isAwaitingReply && findReassignError(task, enrollee.id, userId, group);
    return (
      <ListRow
        key={userId}
        title={member.label}
        subtitle={error ? describeError(error) : undefined}
        leading={<Avatar {...member} />}
        trailing={
          command.isRunning &&
          userId === selectedUserId && <ActivityIndicator color={colors.primary} />
        }
        disabled={!!error || isAwaitingReply}
        onPress={() => reassignWork(userId)}
      />
    );
  }

  return (
    <BottomSheet
      isVisible
      title={`Who takes over from ${enrollee.name}?`}
      subtitle={`Any ticks and photos are cleared.${task.recurrence ? ' Only this one changes.' : ''}`}
      footer={command.error && <SaveErrorNotice groupId={groupId} error={command.error} />}
      onClose={onClose}
    >
      {candidateIds.length === 0 && <Notice text="There is nobody else in this group yet." />}
      <DividedList>{candidateIds.map(renderCandidate)}</DividedList>
    </BottomSheet>
  );
}
