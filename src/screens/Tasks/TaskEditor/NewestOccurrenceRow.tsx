import type { Task } from '@tallystar/domain';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/ui/ListRow/ListRow';
import { describeError } from '../../../errors/errorMessages';
import { useAppNavigation } from '../../../hooks/common/useAppNavigation';
import { useQuery } from '../../../hooks/data/useQuery';
import { buildNewestOccurrenceQuery } from '../../../queries/taskQueries';

/** Replaces Repeat on an earlier occurrence of a series. */
export function NewestOccurrenceRow({ task: { groupId, seriesId } }: { task: Task }): ReactElement {
  const navigation = useAppNavigation();
  const [newestTask] = useQuery(buildNewestOccurrenceQuery(groupId, seriesId)).documents;
  return (
    <ListRow
      role="link"
      icon={Repeat}
      title="Open the newest one"
      titleTone="primary"
      subtitle={describeError({ code: 'OCCURRENCE_SUPERSEDED' })}
      hasChevron
      disabled={!newestTask}
      onPress={() =>
        newestTask && navigation.replace('TaskDetail', { groupId, taskId: newestTask.id })
      }
    />
  );
}
