import { findApproval, getRemainingCapacity, type Task } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { MarkDoneButton } from '../../../components/enrollments/MarkDoneButton/MarkDoneButton';
import { UndoApprovalButton } from '../../../components/enrollments/UndoApprovalButton/UndoApprovalButton';
import { TaskRow } from '../../../components/tasks/TaskRow/TaskRow';
import { NonShrinkingView } from '../../../components/ui/NonShrinkingView/NonShrinkingView';
import { useDocument } from '../../../hooks/data/useDocument';
import { useIsNarrowWindow } from '../../../hooks/ui/useIsNarrowWindow';

interface AvailableTaskRowProps {
  listedTask: Task;
  userId: string;
}

export function AvailableTaskRow({ listedTask, userId }: AvailableTaskRowProps): ReactElement {
  const { id: taskId, groupId } = listedTask;
  const isNarrow = useIsNarrowWindow();
  // An approval can close the task, which removes it from the list's query.
  const task = useDocument('tasks', taskId, groupId).document ?? listedTask;
  const approval = findApproval(task, userId);
  const isFull = !approval && getRemainingCapacity(task) === 0;
  const target = { groupId, taskId, userId, title: task.title };
  const action = approval ? (
    <UndoApprovalButton
      target={target}
      submissionNumber={approval.submissionNumber}
      accessibilityLabel={`Undo ${task.title}`}
    />
  ) : (
    <MarkDoneButton target={target} accessibilityLabel={`Mark done: ${task.title}`} />
  );

  return (
    <NonShrinkingView>
      <TaskRow
        task={task}
        {...(approval && { stars: approval.stars, details: 'earned', detailsTone: 'primary' })}
        {...(isFull ? { details: 'all spots taken' } : { action })}
        {...(isNarrow && { leading: null })}
      />
    </NonShrinkingView>
  );
}
