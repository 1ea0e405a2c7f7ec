import type { ReactElement } from 'react';
import { FallbackScreen } from '../../../components/common/FallbackScreen/FallbackScreen';
import { useDocument } from '../../../hooks/data/useDocument';
import { useGroup } from '../../../hooks/groups/useGroup';
import type { RootScreenProps } from '../../../routes/routes';
import { TaskForm } from './TaskForm';
import {
  getBlankFields,
  getDuplicateFields,
  getEditableFields,
  getFollowUpFields,
} from './taskFormValues';

export function TaskEditorScreen({ route }: RootScreenProps<'TaskEditor'>): ReactElement {
  const { groupId, taskId, sourceTaskId, previousTaskId } = route.params;
  const loadedTaskId = taskId ?? sourceTaskId ?? previousTaskId ?? null;
  const { document: task, ...taskState } = useDocument('tasks', loadedTaskId, groupId);
  const { group, ...groupState } = useGroup(groupId);

  if (!group || (loadedTaskId !== null && !task)) {
    return <FallbackScreen subject="task" state={group ? taskState : groupState} />;
  }
  if (!task) {
    return <TaskForm group={group} task={null} defaultFields={getBlankFields(group)} />;
  }
  if (taskId) {
    return <TaskForm group={group} task={task} defaultFields={getEditableFields(task, group)} />;
  }
  const getCopiedFields = sourceTaskId ? getDuplicateFields : getFollowUpFields;
  return (
    <TaskForm group={group} task={null} defaultFields={getCopiedFields(task, group, Date.now())} />
  );
}
