import type { Task } from '@tallystar/domain';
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

export function describeArchiving({ enrolledUserIds, recurrence }: Task): string {
  const enrolledCount = enrolledUserIds.length;
  return [
    recurrence && "This ends the series, so the task won't repeat again.",
    enrolledCount > 0 &&
      `${formatCount(enrolledCount, 'enrolled member loses', 'enrolled members lose')} their spot, ticks and photos.`,
    "Earned stars and the history stay. This can't be undone.",
  ]
    .filter(Boolean)
    .join(' ');
}
