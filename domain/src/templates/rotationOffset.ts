import { listTurnOrder, type Assignment, type Recurrence } from '../tasks';

interface ScheduledWork {
  assignment?: Assignment | null;
  recurrence?: Pick<Recurrence, 'frequency'> | null;
}

/**
 * How many turns `rotation` is ahead of the group's first rotation of its frequency. With equal
 * offsets, one member would have every turn of a day or a week.
 */
export function getRotationOffset(rotation: ScheduledWork, earlierWork: ScheduledWork[]): number {
  return earlierWork.filter(
    ({ assignment, recurrence }) =>
      assignment?.mode === 'rotation' && recurrence?.frequency === rotation.recurrence?.frequency,
  ).length;
}

/** Starts each rotation among the new `tasks` at its offset. */
export function staggerRotations<NewTask extends ScheduledWork>(
  tasks: NewTask[],
  existingSeries: ScheduledWork[],
): NewTask[] {
  return tasks.map((task, index) => {
    const { assignment } = task;
    if (assignment?.mode !== 'rotation') {
      return task;
    }
    const offset = getRotationOffset(task, [...existingSeries, ...tasks.slice(0, index)]);
    const userIds = listTurnOrder(assignment, offset % assignment.userIds.length);
    return { ...task, assignment: { ...assignment, userIds } };
  });
}
