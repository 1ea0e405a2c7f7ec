import { findOpenTaskLimitError } from '@tallystar/domain';
import type { ReactElement } from 'react';
import { StatusChangeSheet } from '../../../../components/tasks/StatusChangeSheet/StatusChangeSheet';
import { useUserId } from '../../../../hooks/common/useUserId';
import { useQuery } from '../../../../hooks/data/useQuery';
import { useGroup } from '../../../../hooks/groups/useGroup';
import { buildCurrentTasksQuery } from '../../../../queries/taskQueries';
import type { TaskProps } from '../TaskProps';

interface ReopenSheetProps extends TaskProps {
  onClose(): void;
}

export function ReopenSheet({ task, now, onClose }: ReopenSheetProps): ReactElement {
  const { group } = useGroup(task.groupId);
  const { documents: tasks } = useQuery(buildCurrentTasksQuery(task.groupId, useUserId()));
  // The listener can report this task as open before the command's reply closes the sheet.
  const otherOpenTasks = tasks.filter(({ id, status }) => status === 'open' && id !== task.id);
  return (
    <StatusChangeSheet
      commandName="reopenTask"
      input={{ groupId: task.groupId, taskId: task.id }}
      message={
        task.assignment
          ? 'It goes back to the Open list.'
          : 'It goes back to the Open list, and members can take any free spot.'
      }
      knownLimitError={group && findOpenTaskLimitError(group, otherOpenTasks.length, now)}
      onClose={onClose}
    />
  );
}
