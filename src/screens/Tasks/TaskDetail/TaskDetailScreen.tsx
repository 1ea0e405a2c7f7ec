import type { ReactElement } from 'react';
import { FallbackScreen } from '../../../components/common/FallbackScreen/FallbackScreen';
import { Screen } from '../../../components/common/Screen/Screen';
import { useNow } from '../../../hooks/common/useNow';
import { useDocument } from '../../../hooks/data/useDocument';
import { useOptimisticTask } from '../../../hooks/outbox/useOptimisticTasks';
import type { RootScreenProps } from '../../../routes/routes';
import { TaskActionBar } from './actionBar/TaskActionBar';
import { ApprovalCelebration } from './ApprovalCelebration';
import { TaskContent } from './TaskContent';
import { TaskHeader } from './TaskHeader';

export function TaskDetailScreen({ route }: RootScreenProps<'TaskDetail'>): ReactElement {
  const { groupId, taskId, isNew = false } = route.params;
  const { document: storedTask, ...loadState } = useDocument('tasks', taskId, groupId);
  const task = useOptimisticTask(storedTask);
  const now = useNow();

  if (!task) {
    return <FallbackScreen subject="task" state={loadState} />;
  }
  return (
    // A notification can replace the route's task, and no open sheet may carry over to it.
    <Screen key={taskId} header={<TaskHeader task={task} now={now} />}>
      <TaskContent task={task} now={now} isNew={isNew} />
      <TaskActionBar task={task} now={now} />
      <ApprovalCelebration task={task} />
    </Screen>
  );
}
