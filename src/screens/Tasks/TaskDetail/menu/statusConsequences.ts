import type { Task, TaskSeries } from '@tallystar/domain';
import { formatCount } from '../../../../format';

export function describeClosing({ enrolledUserIds, recurrence }: Task): string {
  return [
    'Nobody new can enroll.',
    enrolledUserIds.length > 0 && 'Anyone already enrolled can still finish and earn the stars.',
    recurrence && 'The task still repeats.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function describeArchiving(
  { id, enrolledUserIds }: Task,
  series: TaskSeries | null,
): string {
  const endsSeries = series?.currentTaskId === id && series.status !== 'ended';
  const enrolledCount = enrolledUserIds.length;
  return [
    endsSeries && "This ends the series, so the task won't repeat again.",
    enrolledCount > 0 &&
      `${formatCount(enrolledCount, 'enrolled member loses', 'enrolled members lose')} their spot, ticks and photos.`,
    "Earned stars and the history stay. This can't be undone.",
  ]
    .filter(Boolean)
    .join(' ');
}

export function describeVacatedCapacity({ assignment, status }: Task): string {
  if (assignment) {
    return 'Nobody takes their place.';
  }
  return status === 'open'
    ? 'The spot opens up for someone else.'
    : 'The task is closed, so nobody can enroll again.';
}
