import type { ReactElement } from 'react';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { LoadFallback } from '../../components/LoadFallback/LoadFallback';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { useDocument } from '../../hooks/data/useDocument';
import { useNow } from '../../hooks/useNow';
import type { RootScreenProps } from '../../navigation/routes';
import { TaskActionBar } from './actionBar/TaskActionBar';
import { ApprovalCelebration } from './ApprovalCelebration';
import { TaskContent } from './TaskContent';
import { TaskHeader } from './TaskHeader';

export function TaskDetailScreen({
  navigation,
  route,
}: RootScreenProps<'TaskDetail'>): ReactElement {
  const { groupId, taskId } = route.params;
  const { document: task, ...loadState } = useDocument('tasks', taskId, groupId);
  const now = useNow();

  if (!task) {
    return (
      <Screen header={<ScreenHeader variant="tinted" title="Task" onBack={navigation.goBack} />}>
        <LoadFallback state={loadState} hasGutter>
          <EmptyState
            emoji="🔍"
            title="This task isn't here any more"
            actions={<Button label="Go back" variant="tint" onPress={navigation.goBack} />}
          />
        </LoadFallback>
      </Screen>
    );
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
