import { listTodayItems, type DaySummary, type Task, type TodayItem } from '@tallystar/domain';
import { useRetainedTasks } from '../tasks/useRetainedTasks';
import { useAppendOnlyList } from '../ui/useAppendOnlyList';
import type { Agenda } from './useAgenda';
import { findDaySummary } from './useDaySummary';

interface TodayList {
  items: TodayItem[];
  summary: DaySummary | null;
  /** Keeps the task's item at its index until the screen loses focus or the day ends. */
  retainTask(task: Task): void;
}

export function useTodayList(agenda: Agenda): TodayList {
  const listKey = agenda.groups.map(({ today }) => today).join();
  const { positionedTasks, getCurrentTask, retainTask } = useRetainedTasks(agenda.tasks, listKey);
  // A submission clears `rejectReason`, on which the position of a retained task depends.
  const rejectedEnrollments = useAppendOnlyList(
    agenda.enrollments.filter(({ rejectReason }) => rejectReason),
  ).map(({ item }) => item);

  const items = listTodayItems({
    ...agenda,
    tasks: positionedTasks,
    enrollments: [...rejectedEnrollments, ...agenda.enrollments],
  }).map(item => (item.type === 'task' ? { ...item, task: getCurrentTask(item.task) } : item));
  return { items, summary: findDaySummary(items, agenda), retainTask };
}
