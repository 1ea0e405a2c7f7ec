import { searchItems } from '../common/searchItems';
import type { Task } from './task';

/** The tasks that have every word of `query` in their title, description or subtasks. */
export function searchTasks(tasks: Task[], query: string): Task[] {
  return searchItems(tasks, query, ({ title, description, subtasks }) =>
    [title, description, ...subtasks.map(subtask => subtask.title)].join(' '),
  );
}
