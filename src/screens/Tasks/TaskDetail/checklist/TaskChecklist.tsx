import { getEnrolleeState, type Enrollment, type Task } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { LoadFallback } from '../../../../components/common/LoadFallback/LoadFallback';
import { useUserId } from '../../../../hooks/common/useUserId';
import type { LoadState } from '../../../../hooks/data/useQuery';
import { ChecklistPreview } from './ChecklistPreview';
import { EditableChecklist } from './EditableChecklist';
import { SubmittedChecklist } from './SubmittedChecklist';

interface TaskChecklistProps {
  task: Task;
  enrollment: Enrollment | undefined;
  enrollmentLoadState: LoadState;
}

export function TaskChecklist({
  task,
  enrollment,
  enrollmentLoadState,
}: TaskChecklistProps): ReactElement {
  const state = getEnrolleeState(task, useUserId());
  if (state === null) {
    return <ChecklistPreview task={task} />;
  }
  if (state === 'enrolled') {
    return <EditableChecklist task={task} />;
  }
  if (!enrollment?.submission) {
    return <LoadFallback state={enrollmentLoadState} />;
  }
  return <SubmittedChecklist groupId={task.groupId} submission={enrollment.submission} />;
}
