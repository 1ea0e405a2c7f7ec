import { hasSubmittedWork, type Task, type TaskSeries } from '@tallystar/domain';
import { formatCount } from '../../../../format';

function joinSentences(...sentences: (string | false | null)[]): string {
  return sentences.filter(Boolean).join(' ');
}

export function describeClosing({ enrolledUserIds, recurrence }: Task): string {
  return joinSentences(
    'Nobody new can enroll.',
    enrolledUserIds.length > 0 && 'Anyone already enrolled can still finish and earn the stars.',
    recurrence && 'The task still repeats.',
  );
}

export function describeSkipping(task: Task): string {
  const restoresTurn = task.assignment?.mode === 'rotation' && !hasSubmittedWork(task);
  return joinSentences(
    "Nobody has to do it, and it won't count as missed.",
    restoresTurn
      ? 'The same person is next, unless a later turn has started.'
      : 'Finished work and later dates stay.',
  );
}

export function describeArchiving(
  { id, enrolledUserIds, missedUserIds }: Task,
  series: TaskSeries | null,
): string {
  const endsSeries = series?.currentTaskId === id && series.status !== 'ended';
  const enrolledCount = enrolledUserIds.length;
  return joinSentences(
    endsSeries && "This ends the series, so the task won't repeat again.",
    enrolledCount > 0 &&
      `${formatCount(enrolledCount, 'enrolled member loses', 'enrolled members lose')} their spot, ticks and photos.`,
    missedUserIds.length > 0 && 'Missed work stays missed, and can no longer be finished.',
    "Earned stars and the history stay. This can't be undone.",
  );
}

export function describeVacatedCapacity({ assignment, status }: Task): string {
  if (assignment) {
    return 'Nobody takes their place.';
  }
  return status === 'open'
    ? 'The spot opens up for someone else.'
    : 'The task is closed, so nobody can enroll again.';
}
