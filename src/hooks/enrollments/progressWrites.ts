import type { ProgressEntries } from '@tallystar/domain';
import type { OutboxEntry } from '../../redux/outbox/outboxEntry';
import { selectEntriesOfType, selectFailedDependency } from '../../redux/outbox/outboxSelectors';
import type { RootState } from '../../redux/store';

/** A queued tick or proof photo. */
export type ProgressWrite = OutboxEntry<'tick' | 'proofPhoto'>;

/** Leaves out a write that failed along with an enrollment command, whose result covers it. */
export function selectProgressWrites(state: RootState): ProgressWrite[] {
  return selectEntriesOfType(state, 'tick', 'proofPhoto').filter(
    write => !selectFailedDependency(state, write),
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
