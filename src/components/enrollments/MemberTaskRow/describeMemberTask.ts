import { getEnrolleeState, hasDeadlinePassed, type Task } from '@tallystar/domain';
import { formatClockTime, formatInlineDayAndTime } from '../../../format';
import { isSameLocalDay } from '../../../format/isSameLocalDay';
import type { TextTone } from '../../../theme';

interface TaskStatusText {
  text: string;
  tone: TextTone;
}

function describeDeadline(task: Task, now: number): TaskStatusText {
  const { deadline } = task;
  if (deadline === null) {
    return { text: 'any time', tone: 'secondary' };
  }
  if (hasDeadlinePassed(task, now)) {
    return { text: 'overdue', tone: 'danger' };
  }
  const time = isSameLocalDay(deadline, now)
    ? formatClockTime(deadline)
    : formatInlineDayAndTime(deadline, now);
  return { text: `by ${time}`, tone: 'secondary' };
}

export function describeMemberTask(task: Task, userId: string, now: number): TaskStatusText {
  switch (getEnrolleeState(task, userId)) {
    case 'enrolled':
      return describeDeadline(task, now);
    case 'submitted':
      return { text: 'submitted', tone: 'secondary' };
    case 'approved':
      return { text: 'earned', tone: 'primary' };
    case 'missed':
      return { text: 'missed', tone: 'danger' };
    case null:
      return { text: 'no longer on it', tone: 'secondary' };
  }
}
