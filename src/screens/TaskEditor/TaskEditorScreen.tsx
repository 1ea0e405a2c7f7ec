import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { LoadFallback } from '../../components/LoadFallback/LoadFallback';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { describeError } from '../../errors/errorMessages';
import { useDocument } from '../../hooks/data/useDocument';
import type { RootScreenProps } from '../../navigation/routes';
import { TaskForm } from './TaskForm';
import { BLANK_TASK_FIELDS, getDuplicateFields, getEditableFields } from './taskFormValues';

export function TaskEditorScreen({
  navigation,
  route,
}: RootScreenProps<'TaskEditor'>): ReactElement {
  const { groupId, taskId, sourceTaskId } = route.params;
  const loadedTaskId = taskId ?? sourceTaskId ?? null;
  const { document: task, ...loadState } = useDocument('tasks', loadedTaskId, groupId);
  const title = taskId ? 'Edit task' : 'New task';

  if (loadedTaskId !== null && !task) {
    return (
      <Screen header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
        <LoadFallback state={loadState} hasGutter>
          <EmptyState emoji="🔍" title={describeError({ code: 'NOT_FOUND' })} />
        </LoadFallback>
      </Screen>
    );
  }
  if (taskId && task) {
    return (
      <TaskForm
        title={title}
        groupId={groupId}
        task={task}
        defaultFields={getEditableFields(task)}
      />
    );
  }
  return (
    <TaskForm
      title={title}
      groupId={groupId}
      task={null}
      defaultFields={task ? getDuplicateFields(task, Date.now()) : BLANK_TASK_FIELDS}
    />
  );
}
