import type { SetupTask } from '@tallystar/domain';
import { formatClockTime, formatCount, formatStars, joinDetails } from '../../../format';
import { formatNames } from '../../../format/formatEnrollees';
import { describeRecurrence } from '../../../format/formatRecurrence';

interface TaskSection {
  title: string;
  tasks: SetupTask[];
}

type GetName = (userId: string) => string;

function getSectionTitle({ assignment, includesNewMembers }: SetupTask, getName: GetName): string {
  if (!assignment) {
    return 'For anyone';
  }
  if (assignment.mode === 'all') {
    return `For ${formatNames(assignment.userIds, getName)}`;
  }
  return includesNewMembers ? 'Everyone takes turns' : 'They take turns';
}

/** Groups `tasks` by who does them, in the order of each section's first task. */
export function groupByAssignment(tasks: SetupTask[], getName: GetName): TaskSection[] {
  const titles = new Set(tasks.map(task => getSectionTitle(task, getName)));
  return [...titles].map(title => ({
    title,
    tasks: tasks.filter(task => getSectionTitle(task, getName) === title),
  }));
}

/** "2 stars · every day by 9:00", or "15 stars · every Saturday · 3 spots". */
export function describeSetupTask(task: SetupTask): string {
  const { stars, recurrence, deadline, assignment, maxEnrollees } = task;
  const hasOpenCapacity = !assignment && maxEnrollees > 1;
  const dueTime = deadline === null || hasOpenCapacity ? '' : ` by ${formatClockTime(deadline)}`;
  return joinDetails(
    formatStars(stars),
    recurrence && describeRecurrence(recurrence) + dueTime,
    hasOpenCapacity && formatCount(maxEnrollees, 'spot'),
  );
}
