import {
  consumeTurn,
  DAY_MS,
  getDay,
  hasDeadlinePassed,
  isNobodyAvailable,
  MIN_UPCOMING_DATE_COUNT,
  selectAssignees,
  UPCOMING_DAY_COUNT,
  type SeriesState,
  type Task,
  type TaskSeries,
  type UpcomingDate,
} from '@tallystar/domain';
import type { RuleContext } from '../tasks/ruleContext';
import { getNextDeadline, getSeriesDayEnd, iterateDeadlines } from './deadlines';

/** Dates up to the result already have an occurrence, or have passed without one. */
export function getScheduleCursor(series: TaskSeries, now: number): number {
  return Math.max(now, getSeriesDayEnd(series, series.currentScheduledAt));
}

function getNextRunAt(series: TaskSeries, now: number): number | null {
  if (series.status !== 'running') {
    return series.resumeAt;
  }
  return series.currentScheduledAt > now
    ? series.currentScheduledAt
    : getNextDeadline(series, getScheduleCursor(series, now));
}

/** The list is next computed at `nextRunAt`, so it covers `UPCOMING_DAY_COUNT` days from then. */
function listUpcomingDates(
  { group, now }: RuleContext,
  series: TaskSeries,
  nextRunAt: number,
): UpcomingDate[] {
  const { assignment, resumeAt } = series;
  const endAt = nextRunAt + UPCOMING_DAY_COUNT * DAY_MS;
  const dates: UpcomingDate[] = [];
  let projectedSeries = series;
  for (const deadline of iterateDeadlines(series, getScheduleCursor(series, resumeAt ?? now))) {
    if (deadline > endAt && dates.length >= MIN_UPCOMING_DATE_COUNT) {
      break;
    }
    const dueDay = getDay(deadline, group.timeZone);
    if (!isNobodyAvailable(assignment, group, dueDay)) {
      const userIds = assignment
        ? selectAssignees(assignment, projectedSeries.rotationIndex, group, dueDay)
        : [];
      dates.push({ deadline, dueDay, userIds });
      projectedSeries = consumeTurn(projectedSeries, userIds);
    }
  }
  return dates;
}

/** The miss time of a task that is already overdue does not change. */
export function refreshNextOccurrenceAt(task: Task, series: TaskSeries, now: number): Task {
  const { id, deadline } = task;
  if (deadline === null || hasDeadlinePassed(task, now)) {
    return task;
  }
  const laterDeadlines = [
    ...(id === series.currentTaskId ? [] : [series.currentScheduledAt]),
    ...series.upcomingDates.map(date => date.deadline),
  ];
  return { ...task, nextOccurrenceAt: laterDeadlines.find(time => time > deadline) ?? null };
}

/** Recomputes the fields that derive from the schedule, the assignment and the absences. */
export function refreshDates(context: RuleContext, state: SeriesState): SeriesState {
  const nextRunAt = getNextRunAt(state.series, context.now);
  const upcomingDates =
    nextRunAt === null ? [] : listUpcomingDates(context, state.series, nextRunAt);
  const series = { ...state.series, nextRunAt, upcomingDates };
  return { series, currentTask: refreshNextOccurrenceAt(state.currentTask, series, context.now) };
}
