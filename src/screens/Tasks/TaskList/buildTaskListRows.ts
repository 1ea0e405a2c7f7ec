import {
  groupByDuePeriod,
  isFinishedFilter,
  type DuePeriod,
  type Task,
  type TaskListFilter,
} from '@tallystar/domain';
import { formatDayLabel } from '../../../format';
import { isSameLocalDay } from '../../../format/isSameLocalDay';

export interface TaskListRow {
  id: string;
  task: Task;
  /** Adjacent rows with one heading share a card. */
  heading: string;
  hasDayHeading: boolean;
}

interface RowOptions {
  filter: TaskListFilter;
  userId: string;
  /** The current day in the group's zone. */
  today: string;
  now: number;
}

const PERIOD_HEADINGS: Record<DuePeriod, string> = {
  overdue: 'Overdue',
  today: 'Today',
  tomorrow: 'Tomorrow',
  thisWeek: 'This week',
  later: 'Later',
  undated: 'Anytime',
  earlier: 'Earlier',
};

export function buildTaskListRows(
  tasks: Task[],
  { filter, userId, today, now }: RowOptions,
): TaskListRow[] {
  if (isFinishedFilter(filter)) {
    return tasks.map(task => ({
      id: task.id,
      task,
      heading: formatDayLabel(task.finishedAt ?? now, now),
      hasDayHeading:
        task.deadline !== null && isSameLocalDay(task.deadline, task.finishedAt ?? now),
    }));
  }
  return groupByDuePeriod(tasks, userId, today).flatMap(({ period, tasks: periodTasks }) =>
    periodTasks.map(task => ({
      id: task.id,
      task,
      heading: PERIOD_HEADINGS[period],
      hasDayHeading: period === 'today' || period === 'tomorrow',
    })),
  );
}
