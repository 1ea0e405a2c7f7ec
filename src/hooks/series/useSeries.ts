import type { Task, TaskSeries } from '@tallystar/domain';
import { useDocument } from '../data/useDocument';

/** Null for a task that does not repeat, and until its series has loaded. */
export function useSeries(task: Task | null): TaskSeries | null {
  const seriesId = task?.recurrence ? task.seriesId : null;
  return useDocument('taskSeries', seriesId, task?.groupId ?? null).document;
}
