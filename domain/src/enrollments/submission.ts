import { hasDeadlinePassed, type Task } from '../tasks';
import {
  TASK_PHOTO_SUBTASK_ID,
  type Submission,
  type SubmittedPhoto,
  type SubtaskProgress,
} from './enrollment';

/** One enrollment's ticks and photos. Entries for removed subtasks are ignored. */
export type ProgressEntries = Pick<SubtaskProgress, 'subtaskId' | 'done' | 'photoKey'>[];

interface MissingRequirements {
  untickedCount: number;
  /** Includes `TASK_PHOTO_SUBTASK_ID` when the task-level photo is missing. */
  missingPhotoSubtaskIds: string[];
}

function findEntry(
  progress: ProgressEntries,
  subtaskId: string,
): ProgressEntries[number] | undefined {
  return progress.find(entry => entry.subtaskId === subtaskId);
}

export function getMissingRequirements(task: Task, progress: ProgressEntries): MissingRequirements {
  const taskPhoto = { id: TASK_PHOTO_SUBTASK_ID, photoRequired: task.photoRequired };
  return {
    untickedCount: task.subtasks.filter(({ id }) => !findEntry(progress, id)?.done).length,
    missingPhotoSubtaskIds: [...task.subtasks, taskPhoto]
      .filter(({ id, photoRequired }) => photoRequired && !findEntry(progress, id)?.photoKey)
      .map(({ id }) => id),
  };
}

export function countTickedSubtasks(task: Task, progress: ProgressEntries): number {
  return task.subtasks.length - getMissingRequirements(task, progress).untickedCount;
}

/** In subtask order, with the task-level photo last. */
export function listAttachedPhotos(task: Task, progress: ProgressEntries): SubmittedPhoto[] {
  const labels = [
    ...task.subtasks.map(({ id, title }) => ({ subtaskId: id, subtaskTitle: title })),
    { subtaskId: null, subtaskTitle: null },
  ];
  return labels.flatMap(label => {
    const storageKey = findEntry(progress, label.subtaskId ?? TASK_PHOTO_SUBTASK_ID)?.photoKey;
    return storageKey ? [{ ...label, storageKey }] : [];
  });
}

export function buildSubmission(task: Task, progress: ProgressEntries, now: number): Submission {
  return {
    taskTitle: task.title,
    taskEmoji: task.emoji,
    stars: task.stars,
    subtasks: task.subtasks.map(({ id, title }) => ({ id, title })),
    photos: listAttachedPhotos(task, progress),
    hasDeadline: task.deadline !== null,
    isLate: hasDeadlinePassed(task, now),
  };
}

/** The ticks and photos that `submission` was built from. */
export function listSubmittedProgress({ subtasks, photos }: Submission): ProgressEntries {
  const photoKeys = new Map(
    photos.map(({ subtaskId, storageKey }) => [subtaskId ?? TASK_PHOTO_SUBTASK_ID, storageKey]),
  );
  const subtaskIds = new Set([...subtasks.map(({ id }) => id), ...photoKeys.keys()]);
  return [...subtaskIds].map(subtaskId => ({
    subtaskId,
    done: true,
    photoKey: photoKeys.get(subtaskId) ?? null,
  }));
}
