import type { ReactElement } from 'react';
import { FallbackScreen } from '../../../components/common/FallbackScreen/FallbackScreen';
import { useDocument } from '../../../hooks/data/useDocument';
import type { RootScreenProps } from '../../../routes/routes';
import { TaskForm } from './TaskForm';
import { BLANK_TASK_FIELDS, getDuplicateFields, getEditableFields } from './taskFormValues';

export function TaskEditorScreen({ route }: RootScreenProps<'TaskEditor'>): ReactElement {
  const { groupId, taskId, sourceTaskId } = route.params;
  const loadedTaskId = taskId ?? sourceTaskId ?? null;
  const { document: task, ...loadState } = useDocument('tasks', loadedTaskId, groupId);

  if (loadedTaskId !== null && !task) {
    return <FallbackScreen subject="task" state={loadState} />;
  }
  if (taskId && task) {
    return <TaskForm groupId={groupId} task={task} defaultFields={getEditableFields(task)} />;
  }
  return (
    <TaskForm
      groupId={groupId}
      task={null}
      defaultFields={task ? getDuplicateFields(task, Date.now()) : BLANK_TASK_FIELDS}
    />
  );
}
