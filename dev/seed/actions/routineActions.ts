import { getIsoWeekday, type Task } from '@tallystar/domain';
import dayjs from 'dayjs';
import type { SeedClock } from '../seedClock';
import { runGroupCommand, type Actor } from './actor';
import { addTask, type Decision, type TaskSeed } from './taskActions';

/** `deadline` is the first occurrence's, and gives a weekly routine its weekday. */
export type RoutineSeed = TaskSeed & { frequency: 'daily' | 'weekly'; deadline: number };

export interface DueWork {
  task: Task;
  userId: string;
}

export async function addRoutines(
  admin: Actor,
  { timeZone }: SeedClock,
  routines: RoutineSeed[],
): Promise<void> {
  for (const { frequency, ...task } of routines) {
    const isDaily = frequency === 'daily';
    const weekdays = isDaily ? null : [getIsoWeekday(task.deadline)];
    await addTask(admin, {
      ...task,
      isDueDayOnly: isDaily,
      recurrence: { frequency, interval: 1, weekdays, timeZone },
    });
  }
}

/** The occurrences that are due on the actor's day, earliest first. */
export async function listOccurrences({ backend, groupId, now }: Actor): Promise<Task[]> {
  const snapshot = await backend.database.tasks
    .where('groupId', '==', groupId)
    .where('dueDay', '==', dayjs(now).format('YYYY-MM-DD'))
    .get();
  return snapshot.docs
    .map(document => document.data())
    .filter(({ recurrence }) => recurrence !== null)
    .sort((first, second) => Number(first.deadline) - Number(second.deadline));
}

/** The unsubmitted work of `listOccurrences`. */
export async function listDueWork(actor: Actor): Promise<DueWork[]> {
  const tasks = await listOccurrences(actor);
  return tasks.flatMap(task => task.enrolledUserIds.map(userId => ({ task, userId })));
}

export async function completeTask(actor: Actor, taskId: string): Promise<Decision> {
  const { submissionNumber } = await runGroupCommand(actor, 'completeTask', { taskId });
  return { taskId, userId: actor.userId, submissionNumber };
}

export function setOwnAbsence(
  actor: Actor,
  { getTime }: SeedClock,
  firstDayOffset: number,
  lastDayOffset: number,
): Promise<void> {
  return runGroupCommand(actor, 'setAbsence', {
    userId: actor.userId,
    startAt: getTime(firstDayOffset, '00:00'),
    endAt: getTime(lastDayOffset + 1, '00:00'),
  });
}
