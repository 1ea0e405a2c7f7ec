import type { Enrollment } from '../enrollments';
import type { Group, Membership } from '../groups';
import type { TaskSeries, UpcomingDate } from '../series';
import type { Task } from '../tasks';

export interface AgendaGroup {
  group: Group;
  membership: Membership;
  /** The current day in the group's zone. */
  today: string;
}

/** What Today and Coming up are derived from: one user's current documents in all their groups. */
export interface AgendaSource {
  userId: string;
  now: number;
  groups: AgendaGroup[];
  tasks: Task[];
  /** The user's enrollments with the state 'enrolled'. */
  enrollments: Enrollment[];
  seriesList: TaskSeries[];
}

/** A date of a series whose task does not exist yet, or has not reached the device. */
export interface PlannedOccurrence extends UpcomingDate {
  id: string;
  series: TaskSeries;
}

export function listGroupTasks({ tasks }: AgendaSource, groupId: string): Task[] {
  return tasks.filter(task => task.groupId === groupId);
}

export function listPlannedOccurrences(source: AgendaSource, groupId: string): PlannedOccurrence[] {
  // A new occurrence can arrive before the update of its series.
  const createdIds = new Set(source.tasks.map(task => `${task.seriesId}_${task.deadline}`));
  return source.seriesList
    .filter(series => series.groupId === groupId)
    .flatMap(series =>
      series.upcomingDates.map(date => ({ ...date, id: `${series.id}_${date.deadline}`, series })),
    )
    .filter(({ id }) => !createdIds.has(id));
}
