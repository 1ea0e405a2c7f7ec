import {
  consumeTurn,
  listEnrolleeIds,
  skipIfNobodyAvailable,
  type Schedule,
  type TaskSeries,
} from '@tallystar/domain';
import type { GroupTransactionContext } from '../commands/commandContext';
import { saveTaskUpdates, type TaskUpdate } from '../tasks/saveTaskUpdates';
import { copyTaskContent } from '../tasks/taskFields';
import { RUNNING_FIELDS } from './seriesStatus';
import { refreshDates } from './upcomingDates';

/** Saves the task as the first occurrence of a new series. It reads and then writes. */
export async function startSeries(
  context: GroupTransactionContext,
  { storedTask, task }: TaskUpdate,
  schedule: Schedule,
  { includesNewMembers = false } = {},
): Promise<void> {
  const { database, transaction, group, now } = context;
  const { recurrence, startAt } = schedule;
  const newSeries: TaskSeries = {
    ...copyTaskContent(task),
    ...schedule,
    ...RUNNING_FIELDS,
    id: task.id,
    groupId: task.groupId,
    currentTaskId: task.id,
    currentScheduledAt: startAt,
    previousScheduledAt: null,
    rotationIndex: 0,
    includesNewMembers,
    turnUserId: null,
    upcomingDates: [],
    nextRunAt: null,
    createdBy: task.createdBy,
    createdAt: now,
  };
  const { series, currentTask } = refreshDates(context, {
    series: consumeTurn(newSeries, listEnrolleeIds(task)),
    currentTask: skipIfNobodyAvailable({ ...task, seriesId: task.id, recurrence }, group, now),
  });

  await saveTaskUpdates(context, [{ storedTask, task: currentTask }]);
  // The job creates the second occurrence from `startAt` on, also when that has already passed.
  transaction.set(database.taskSeries.doc(series.id), {
    ...series,
    nextRunAt: startAt,
    updatedAt: Date.now(),
  });
}
