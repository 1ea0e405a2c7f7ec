import { hasRole, type Membership } from '../groups';
import type { Task } from './task';

export const TASK_LIST_FILTERS = ['open', 'mine', 'submitted', 'done'] as const;
export type TaskListFilter = (typeof TASK_LIST_FILTERS)[number];

const NO_DEADLINE_SORT_KEY = Number.MAX_SAFE_INTEGER;

function compareByNewestCreation(first: Task, second: Task): number {
  return second.createdAt - first.createdAt || (first.id < second.id ? -1 : 1);
}

function compareBySoonestDeadline(first: Task, second: Task): number {
  return (
    (first.deadline ?? NO_DEADLINE_SORT_KEY) - (second.deadline ?? NO_DEADLINE_SORT_KEY) ||
    compareByNewestCreation(first, second)
  );
}

function compareByNewestFinish(first: Task, second: Task): number {
  return (
    (second.finishedAt ?? 0) - (first.finishedAt ?? 0) || compareByNewestCreation(first, second)
  );
}

function matchesFilter(task: Task, filter: TaskListFilter, membership: Membership): boolean {
  const { userId } = membership;
  switch (filter) {
    case 'open':
      return task.status === 'open';
    case 'mine':
      return task.enrolledUserIds.includes(userId) || task.submittedUserIds.includes(userId);
    case 'submitted':
      return hasRole(membership, 'admin')
        ? task.hasSubmissions
        : task.submittedUserIds.includes(userId);
    case 'done':
      return task.status === 'closed' || task.approvedUserIds.includes(userId);
  }
}

/** The tasks that the user of `membership` sees under `filter`, in display order. */
export function listFilteredTasks(
  tasks: Task[],
  filter: TaskListFilter,
  membership: Membership,
): Task[] {
  return tasks
    .filter(task => matchesFilter(task, filter, membership))
    .sort(filter === 'done' ? compareByNewestFinish : compareBySoonestDeadline);
}

/** The most urgent task that `userId` is enrolled in and has yet to submit. */
export function findNextTask(tasks: Task[], userId: string): Task | undefined {
  return tasks
    .filter(task => task.enrolledUserIds.includes(userId))
    .sort(compareBySoonestDeadline)[0];
}
