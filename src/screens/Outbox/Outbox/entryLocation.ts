import { joinDetails } from '../../../format';
import type { OutboxContent } from '../../../redux/outbox/outboxEntry';
import { selectCachedDocument } from '../../../redux/queryCache/queryCacheSelectors';
import type { RootState } from '../../../redux/store';

interface EntryLocation {
  groupId?: string;
  /** A task's channel has the task's id. */
  taskId?: string;
  subtaskId?: string;
}

/** Leaves out a command's task, which its description names. */
export function getEntryLocation(content: OutboxContent): EntryLocation {
  switch (content.type) {
    case 'message':
      return { groupId: content.message.groupId, taskId: content.message.channelId };
    case 'readMark':
      return { groupId: content.readMark.groupId, taskId: content.readMark.channelId };
    case 'tick':
    case 'proofPhoto':
      return content.target;
    case 'notificationsRead':
      return {};
    default:
      return 'groupId' in content.request.input ? { groupId: content.request.input.groupId } : {};
  }
}

/** The names of the group, task and subtask, as far as they are cached. */
export function selectLocationText(
  state: RootState,
  { groupId = '', taskId = '', subtaskId }: EntryLocation,
): string {
  const task = selectCachedDocument(state, 'tasks', taskId);
  return joinDetails(
    selectCachedDocument(state, 'groups', groupId)?.name,
    task?.title,
    task?.subtasks.find(({ id }) => id === subtaskId)?.title,
  );
}
