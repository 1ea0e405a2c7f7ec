import type { TaskListFilter } from '@tallystar/domain';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '../../../components/ui/Button/Button';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';

interface TaskListEmptyStateProps {
  filter: TaskListFilter;
  hasSearchText: boolean;
  /** Whether the filter has pages that the search has not covered. */
  hasOlderTasks: boolean;
  isAdmin: boolean;
  onAddTask: () => void;
  onOpenChat: () => void;
  onFilterChange: (filter: TaskListFilter) => void;
}

export function TaskListEmptyState({
  filter,
  hasSearchText,
  hasOlderTasks,
  isAdmin,
  onAddTask,
  onOpenChat,
  onFilterChange,
}: TaskListEmptyStateProps): ReactElement {
  if (hasSearchText) {
    return (
      <EmptyState
        emoji="🔍"
        title={hasOlderTasks ? 'No recent task matches' : 'No task matches'}
        text="Try other words, or another filter."
      />
    );
  }

  const openTasksButton = (
    <Button variant="tint" label="See open tasks" onPress={() => onFilterChange('open')} />
  );
  switch (filter) {
    case 'open':
      return isAdmin ? (
        <EmptyState
          emoji="🌤️"
          title="No open tasks"
          text="Add one, so there are stars to earn."
          actions={<Button icon={Plus} label="Add a task" onPress={onAddTask} />}
        />
      ) : (
        <EmptyState
          emoji="🌤️"
          title="No open tasks"
          text="New tasks show up here when an admin adds them."
          actions={<Button variant="tint" label="Suggest one in chat" onPress={onOpenChat} />}
        />
      );
    case 'mine':
      return (
        <EmptyState
          emoji="🙋"
          title="Nothing on your list"
          text="Enroll in a task to earn its stars."
          actions={openTasksButton}
        />
      );
    case 'submitted':
      return (
        <EmptyState
          emoji="📬"
          title="Nothing is waiting"
          text={
            isAdmin
              ? "Everyone's submitted work waits here for approval."
              : 'Work you submit waits here for approval.'
          }
          actions={openTasksButton}
        />
      );
    case 'archived':
      return (
        <EmptyState
          emoji="🗄️"
          title="Nothing archived"
          text="Tasks that an admin archives are kept here."
          actions={openTasksButton}
        />
      );
    case 'done':
      return (
        <EmptyState
          emoji="🏁"
          title="Nothing done yet"
          text="Approved and closed tasks are kept here."
          actions={openTasksButton}
        />
      );
  }
}
