import type { ReactElement } from 'react';
import { FallbackScreen } from '../../../components/common/FallbackScreen/FallbackScreen';
import { Screen } from '../../../components/common/Screen/Screen';
import { useNow } from '../../../hooks/common/useNow';
import { useDocument } from '../../../hooks/data/useDocument';
import type { RootScreenProps } from '../../../routes/routes';
import { TaskActionBar } from './actionBar/TaskActionBar';
import { ApprovalCelebration } from './ApprovalCelebration';
import { TaskContent } from './TaskContent';
import { TaskHeader } from './TaskHeader';

export function TaskDetailScreen({ route }: RootScreenProps<'TaskDetail'>): ReactElement {
  const { groupId, taskId } = route.params;
  const { document: task, ...loadState } = useDocument('tasks', taskId, groupId);
  const now = useNow();

  if (!task) {
    return <FallbackScreen subject="task" state={loadState} />;
  }
  return (
    // A notification can replace the route's task, and no open sheet may carry over to it.
    <Screen key={taskId} header={<TaskHeader task={task} now={now} />}>
      <TaskContent task={task} now={now} />
      <TaskActionBar task={task} now={now} />
      <ApprovalCelebration task={task} />
    </Screen>
  );
}
