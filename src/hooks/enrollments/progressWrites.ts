import type { ProgressEntries } from '@tallystar/domain';
import type { RootState } from '../../redux/store';
import type { QueuedWrite, WriteContent } from '../../redux/writeQueue/queuedWrite';
import { selectQueuedWrites } from '../../redux/writeQueue/writeQueueSelectors';

/** A queued tick or proof photo. */
export interface ProgressWrite extends QueuedWrite {
  content: Exclude<WriteContent, { type: 'message' }>;
}

/** In queue order. */
export function selectProgressWrites(state: RootState): ProgressWrite[] {
  return selectQueuedWrites(state).filter(
    (write): write is ProgressWrite => write.content.type !== 'message',
  );
}

export function filterTaskWrites(writes: ProgressWrite[], taskId: string): ProgressWrite[] {
  return writes.filter(({ content }) => content.target.taskId === taskId);
}

/** One task's progress as it will be once `writes` are sent. A failed write changes nothing. */
export function applyProgressWrites(
  storedEntries: ProgressEntries,
  writes: ProgressWrite[],
): ProgressEntries {
  const entriesBySubtaskId = new Map(storedEntries.map(entry => [entry.subtaskId, entry]));
  for (const { content } of writes.filter(({ status }) => status !== 'failed')) {
    const { subtaskId } = content.target;
    const entry = entriesBySubtaskId.get(subtaskId) ?? { subtaskId, done: false, photoKey: null };
    entriesBySubtaskId.set(
      subtaskId,
      content.type === 'tick'
        ? { ...entry, done: content.done }
        : { ...entry, photoKey: content.photo?.storageKey ?? null },
    );
  }
  return [...entriesBySubtaskId.values()];
}
