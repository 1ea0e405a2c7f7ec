import type { SubtaskInput } from './taskSchemas';

function findById(subtasks: SubtaskInput[], id: string): SubtaskInput | undefined {
  return subtasks.find(subtask => subtask.id === id);
}

function includesUnchanged(
  subtasks: SubtaskInput[],
  { id, title, photoRequired }: SubtaskInput,
): boolean {
  const match = findById(subtasks, id);
  return match?.title === title && match.photoRequired === photoRequired;
}

/** Whether a subtask was added, removed or changed. A new order alone is no change. */
export function haveSubtasksChanged(previous: SubtaskInput[], next: SubtaskInput[]): boolean {
  return (
    previous.length !== next.length || next.some(subtask => !includesUnchanged(previous, subtask))
  );
}

/** Gives a subtask that was removed and typed again its former id, and with it its progress. */
export function restoreRetypedIds(base: SubtaskInput[], edited: SubtaskInput[]): SubtaskInput[] {
  const removedIdsByTitle = new Map(
    base
      .filter(({ id }) => !findById(edited, id))
      .map(({ id, title }) => [title.toLowerCase(), id]),
  );
  return edited.map(subtask => {
    const titleKey = subtask.title.toLowerCase();
    const formerId = removedIdsByTitle.get(titleKey);
    if (formerId === undefined || findById(base, subtask.id)) {
      return subtask;
    }
    removedIdsByTitle.delete(titleKey);
    return { ...subtask, id: formerId };
  });
}

/**
 * A three-way merge that applies the changes from `base` to `edited` onto `stored`, which another
 * admin may have changed meanwhile. Where both changed one subtask, `edited` wins.
 */
export function mergeSubtasks(
  base: SubtaskInput[],
  edited: SubtaskInput[],
  stored: SubtaskInput[],
): SubtaskInput[] {
  const retainedSubtasks = restoreRetypedIds(base, edited).flatMap(subtask =>
    includesUnchanged(base, subtask) ? (findById(stored, subtask.id) ?? []) : subtask,
  );
  const concurrentAdditions = stored.filter(
    ({ id }) => !findById(base, id) && !findById(edited, id),
  );
  return [...retainedSubtasks, ...concurrentAdditions];
}
