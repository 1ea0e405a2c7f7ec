import {
  findApproval,
  findRecordCompletionError,
  getEnrolleeState,
  type Task,
} from '@tallystar/domain';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useUserId } from '../../../hooks/common/useUserId';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useAppTheme, useStyles } from '../../../theme';
import { MarkDoneButton } from '../MarkDoneButton/MarkDoneButton';
import { UndoApprovalButton } from '../UndoApprovalButton/UndoApprovalButton';
import { buildStyles } from './MemberTaskRow.styles';

/** For an admin, Mark done and then Undo. Work that was approved before it mounted has a check mark. */
export function MemberTaskAction({
  task,
  userId,
}: {
  task: Task;
  userId: string;
}): ReactElement | null {
  const { id: taskId, groupId, title } = task;
  const { colors, sizes } = useAppTheme();
  const styles = useStyles(buildStyles);
  const myUserId = useUserId();
  const { group, isAdmin } = useGroup(groupId);
  const approval = findApproval(task, userId);
  const [wasApproved] = useState(approval !== undefined);
  const target = { groupId, taskId, userId, title };

  if (approval) {
    return isAdmin && !wasApproved ? (
      <UndoApprovalButton
        target={target}
        submissionNumber={approval.submissionNumber}
        accessibilityLabel={`Undo ${title}`}
      />
    ) : (
      <View aria-hidden style={styles.doneMark}>
        <Check size={sizes.icon} color={colors.onPrimary} />
      </View>
    );
  }
  const state = getEnrolleeState(task, userId);
  if (group && isAdmin && state && !findRecordCompletionError(task, userId, myUserId, group)) {
    // recordCompletion approves a pending submission.
    const label = state === 'submitted' ? 'Approve' : 'Mark done';
    return (
      <MarkDoneButton target={target} label={label} accessibilityLabel={`${label}: ${title}`} />
    );
  }
  return null;
}
