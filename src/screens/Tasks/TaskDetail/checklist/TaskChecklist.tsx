import { findNotEnrolledError, type Enrollment, type Task } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { EditableChecklist } from '../../../../components/tasks/Checklist/EditableChecklist';
import { ListCard } from '../../../../components/ui/ListCard/ListCard';
import { useUserId } from '../../../../hooks/common/useUserId';
import { ChecklistPreview } from './ChecklistPreview';
import { SubmittedChecklist } from './SubmittedChecklist';

interface TaskChecklistProps {
  task: Task;
  enrollment: Enrollment | undefined;
}

export function TaskChecklist({ task, enrollment }: TaskChecklistProps): ReactElement {
  if (!findNotEnrolledError(task, useUserId())) {
    return (
      <ListCard>
        <EditableChecklist task={task} hasOptionalPhoto />
      </ListCard>
    );
  }
  return enrollment?.submission ? (
    <SubmittedChecklist groupId={task.groupId} submission={enrollment.submission} />
  ) : (
    <ChecklistPreview task={task} />
  );
}
