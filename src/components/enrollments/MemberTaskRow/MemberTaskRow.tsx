import { findApproval, type EnrollmentInput } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { joinDetails } from '../../../format';
import { useDocument } from '../../../hooks/data/useDocument';
import { useIsNarrowWindow } from '../../../hooks/ui/useIsNarrowWindow';
import { TaskRow } from '../../tasks/TaskRow/TaskRow';
import { ListRow } from '../../ui/ListRow/ListRow';
import { NonShrinkingView } from '../../ui/NonShrinkingView/NonShrinkingView';
import { describeMemberTask } from './describeMemberTask';
import { MemberTaskAction } from './MemberTaskAction';

interface MemberTaskRowProps extends EnrollmentInput {
  /** For a list that has several members' work. */
  memberName?: string;
  now: number;
}

/** One member's work on one task, which it keeps current by itself. */
export function MemberTaskRow({
  groupId,
  taskId,
  userId,
  memberName,
  now,
}: MemberTaskRowProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  const { document: task, status } = useDocument('tasks', taskId, groupId);
  if (!task) {
    return (
      <ListRow
        title={status === 'loading' ? 'Loading…' : "This task didn't load"}
        titleTone="secondary"
      />
    );
  }
  const { text, tone } = describeMemberTask(task, userId, now);
  return (
    // The key resets the state when a list recycles the row.
    <NonShrinkingView key={`${taskId}/${userId}`}>
      <TaskRow
        task={task}
        stars={findApproval(task, userId)?.stars}
        details={joinDetails(memberName, text)}
        detailsTone={tone}
        {...(isNarrow && { leading: null })}
        action={<MemberTaskAction task={task} userId={userId} />}
      />
    </NonShrinkingView>
  );
}
