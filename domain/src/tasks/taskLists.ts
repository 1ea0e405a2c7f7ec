import { DAYS_PER_WEEK } from '../common';
import { addDays } from '../days';
import { hasRole, type Membership } from '../groups';
import { hasDeadlinePassed, type Task } from './task';
import { findApproval, getEnrolleeState } from './taskEnrollees';

export type TaskListFilter = 'open' | 'mine' | 'submitted' | 'done' | 'archived';

/** In display order. Submitted work of past days is last, so that it never buries today's. */
const DUE_PERIODS = [
  'overdue',
  'today',
  'tomorrow',
  'thisWeek',
  'later',
  'undated',
  'earlier',
] as const;
export type DuePeriod = (typeof DUE_PERIODS)[number];

export interface DuePeriodTasks {
  period: DuePeriod;
  tasks: Task[];
}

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

function matchesFilter(
  task: Task,
  filter: TaskListFilter,
  membership: Membership,
  now: number,
): boolean {
  const { userId } = membership;
  const isOverdue = hasDeadlinePassed(task, now) && task.enrolledUserIds.length > 0;
  switch (filter) {
    case 'open':
      return task.status === 'open' || isOverdue;
    case 'mine':
      return task.enrolledUserIds.includes(userId) || task.submittedUserIds.includes(userId);
    case 'submitted':
      return hasRole(membership, 'admin')
        ? task.hasSubmissions
        : task.submittedUserIds.includes(userId);
    case 'done':
      return (task.status === 'closed' && !isOverdue) || task.approvedUserIds.includes(userId);
    case 'archived':
      return task.status === 'archived';
  }
}

/** Whether the tasks of `filter` are ordered by `finishedAt` instead of by deadline. */
export function isFinishedFilter(filter: TaskListFilter): boolean {
  return filter === 'done' || filter === 'archived';
}

/** The tasks that the user of `membership` sees under `filter`, in display order. */
export function listFilteredTasks(
  tasks: Task[],
  filter: TaskListFilter,
  membership: Membership,
  now: number,
): Task[] {
  return tasks
    .filter(task => matchesFilter(task, filter, membership, now))
    .sort(isFinishedFilter(filter) ? compareByNewestFinish : compareBySoonestDeadline);
}

function getDuePeriod(task: Task, userId: string, today: string): DuePeriod {
  const { dueDay, enrolledUserIds, submittedUserIds } = task;
  if (dueDay === null) {
    return 'undated';
  }
  if (dueDay < today) {
    return enrolledUserIds.length === 0 || submittedUserIds.includes(userId)
      ? 'earlier'
      : 'overdue';
  }
  if (dueDay === today) {
    return 'today';
  }
  if (dueDay === addDays(today, 1)) {
    return 'tomorrow';
  }
  return dueDay < addDays(today, DAYS_PER_WEEK) ? 'thisWeek' : 'later';
}

/** The periods that have tasks. `earlier` is newest first, since older pages are appended to it. */
export function groupByDuePeriod(tasks: Task[], userId: string, today: string): DuePeriodTasks[] {
  const sortedTasks = [...tasks].sort(compareBySoonestDeadline);
  return DUE_PERIODS.map(period => {
    const periodTasks = sortedTasks.filter(task => getDuePeriod(task, userId, today) === period);
    return { period, tasks: period === 'earlier' ? periodTasks.reverse() : periodTasks };
  }).filter(group => group.tasks.length > 0);
}

/** What `userId` was paid, else what a finished task last paid, else the task's current value. */
export function getDisplayedStars(task: Task, userId: string): number {
  const isFinished = task.status !== 'open' && getEnrolleeState(task, userId) === null;
  const approval = isFinished ? task.approvals.at(-1) : findApproval(task, userId);
  return approval?.stars ?? task.stars;
}
