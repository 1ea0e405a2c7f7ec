import { isAbsent } from '../absences';
import { getEnrolleeState } from '../tasks';
import type { AgendaSource } from './agendaSource';
import type { TodayItem } from './todayItems';

export interface DaySummary {
  /** `absent` is an empty day on which the user is absent from all their groups. */
  status: 'pending' | 'finished' | 'empty' | 'absent';
  completedCount: number;
  totalCount: number;
  /** The title of the user's first unfinished item, which may be undated. */
  nextTitle: string | null;
}

function isUnfinished(item: TodayItem, userId: string): boolean {
  return item.type === 'occurrence' || getEnrolleeState(item.task, userId) === 'enrolled';
}

function isCompleted(item: TodayItem, userId: string): boolean {
  const state = item.type === 'task' && getEnrolleeState(item.task, userId);
  return state === 'submitted' || state === 'approved';
}

function getTitle(item: TodayItem): string {
  return item.type === 'task' ? item.task.title : item.occurrence.series.title;
}

function getStatus(
  remainingCount: number,
  completedCount: number,
  { groups, userId }: AgendaSource,
): DaySummary['status'] {
  if (remainingCount > 0) {
    return 'pending';
  }
  if (completedCount > 0) {
    return 'finished';
  }
  const isUserAbsent =
    groups.length > 0 && groups.every(({ group, today }) => isAbsent(group, userId, today));
  return isUserAbsent ? 'absent' : 'empty';
}

/** Only the `due` section counts, so that undated work never keeps a day unfinished. */
export function summarizeDay(items: TodayItem[], source: AgendaSource): DaySummary {
  const { userId } = source;
  const dueItems = items.filter(({ section }) => section === 'due');
  const remainingCount = dueItems.filter(item => isUnfinished(item, userId)).length;
  const completedCount = dueItems.filter(item => isCompleted(item, userId)).length;
  const nextItem = items.find(item => isUnfinished(item, userId));
  return {
    status: getStatus(remainingCount, completedCount, source),
    completedCount,
    totalCount: completedCount + remainingCount,
    nextTitle: nextItem ? getTitle(nextItem) : null,
  };
}
