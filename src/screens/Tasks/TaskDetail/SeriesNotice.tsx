import type { Task } from '@tallystar/domain';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { ListCard } from '../../../components/ui/ListCard/ListCard';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { Notice } from '../../../components/ui/Notice/Notice';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';

/** What became of the next occurrence of a repeating task whose deadline has passed. */
export function SeriesNotice({ task }: { task: Task }): ReactElement | null {
  const navigation = useAppNavigation();
  const { groupId, isSeriesPaused, nextOccurrenceId } = task;
  if (isSeriesPaused) {
    return (
      <Notice
        tone="warning"
        icon={Repeat}
        title="Repeating is paused"
        text="This group has as many open tasks as its plan allows. The next one appears once there is room."
      />
    );
  }
  if (nextOccurrenceId === null) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        icon={Repeat}
        title="Open the next one"
        subtitle="This task has repeated"
        hasChevron
        onPress={() => navigation.push('TaskDetail', { groupId, taskId: nextOccurrenceId })}
      />
    </ListCard>
  );
}
