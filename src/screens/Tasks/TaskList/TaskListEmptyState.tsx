import type { TaskListFilter } from '@tallystar/domain';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Button } from '../../../components/ui/Button/Button';
import { EmptyState } from '../../../components/ui/EmptyState/EmptyState';

interface TaskListEmptyStateProps {
  filter: TaskListFilter;
  hasSearchText: boolean;
  isAdmin: boolean;
  /** The setup checklist above then offers the next action. */
  isNewGroup: boolean;
  onAddTask: () => void;
  onOpenChat: () => void;
  onFilterChange: (filter: TaskListFilter) => void;
}

export function TaskListEmptyState({
  filter,
  hasSearchText,
  isAdmin,
  isNewGroup,
  onAddTask,
  onOpenChat,
  onFilterChange,
}: TaskListEmptyStateProps): ReactElement {
  if (hasSearchText) {
    return <EmptyState emoji="🔍" title="No open task matches" text="Try fewer or other words." />;
  }
  if (isNewGroup) {
    return (
      <EmptyState emoji="🌱" title="No tasks yet" text="Tasks earn stars. Stars buy rewards." />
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
