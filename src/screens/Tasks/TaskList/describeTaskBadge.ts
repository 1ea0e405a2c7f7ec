import type { Task, TaskBadge } from '@tallystar/domain';
import { formatTimeRemaining } from '../../../format';
import type { Tone } from '../../../theme';

interface BadgeAppearance {
  label: string;
  tone: Tone;
}

const BADGE_APPEARANCES: Record<TaskBadge, BadgeAppearance> = {
  enrolled: { label: "You're in", tone: 'success' },
  sentBack: { label: 'Sent back', tone: 'danger' },
  submitted: { label: 'Submitted', tone: 'info' },
  approved: { label: 'Approved', tone: 'success' },
  overdue: { label: 'Overdue', tone: 'danger' },
  full: { label: 'Full', tone: 'neutral' },
  dueSoon: { label: 'Due soon', tone: 'warning' },
  inReview: { label: 'In review', tone: 'info' },
  done: { label: 'Done', tone: 'success' },
  missed: { label: 'Missed', tone: 'neutral' },
  archived: { label: 'Archived', tone: 'neutral' },
};

export function describeTaskBadge(
  badge: TaskBadge,
  { deadline }: Task,
  now: number,
): BadgeAppearance {
  const appearance = BADGE_APPEARANCES[badge];
  return badge === 'dueSoon' && deadline !== null
    ? { ...appearance, label: `Due in ${formatTimeRemaining(deadline, now)}` }
    : appearance;
}
