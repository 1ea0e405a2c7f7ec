import {
  findOpenTaskLimitError,
  hasDeadlinePassed,
  RECURRENCE_FREQUENCIES,
  type Task,
} from '@tallystar/domain';
import { Timestamp } from 'firebase-admin/firestore';
import type { GroupTransactionContext } from '../commands/commandContext';
import type { Database } from '../database/database';
import { deriveId } from '../database/deriveId';
import { readQuery } from '../database/documents';
import type { JobSummary } from '../jobs/processDocuments';
import { getNextDeadline } from './getNextDeadline';
import { notifyAboutTask } from './notifyAboutTask';
import { processTasks } from './processTasks';
import {
  closeTaskIfOpen,
  countLimitedOpenTasks,
  queryOverdueTasks,
  updateTaskDocument,
} from './taskDocuments';
import { NEW_TASK_FIELDS, NO_SERIES_FIELDS } from './taskFields';

/**
 * Returns whether the plan allows one more open task. At the limit it first closes the group's
 * overdue tasks, so the result does not depend on whether `closeOverdueTasks` has run yet.
 */
async function ensurePlanCapacity(context: GroupTransactionContext): Promise<boolean> {
  const { database, transaction, group, now } = context;
  const openTaskCount = await countLimitedOpenTasks(context);
  if (!findOpenTaskLimitError(group, openTaskCount, now)) {
    return true;
  }
  const overdueTasks = await readQuery(
    transaction,
    queryOverdueTasks(database, now).where('groupId', '==', group.id),
  );
  overdueTasks.forEach(task => closeTaskIfOpen(context, task));
  return !findOpenTaskLimitError(group, openTaskCount - overdueTasks.length, now);
}

function pauseSeries(context: GroupTransactionContext, task: Task): void {
  if (!task.isSeriesPaused) {
    updateTaskDocument(context, task, { isSeriesPaused: true });
    notifyAboutTask(context, task, context.group.adminIds, { type: 'seriesPaused', actorId: null });
  }
}

async function createNextOccurrence(context: GroupTransactionContext, task: Task): Promise<void> {
  const { database, transaction, now } = context;
  const { recurrence, seriesStartAt } = task;
  if (recurrence === null || seriesStartAt === null || !hasDeadlinePassed(task, now)) {
    return;
  }
  const hasPlanCapacity = await ensurePlanCapacity(context);
  if (!hasPlanCapacity) {
    pauseSeries(context, task);
    return;
  }

  const nextOccurrenceId = deriveId('occurrence', task.id);
  transaction.create(database.tasks.doc(nextOccurrenceId), {
    ...task,
    ...NEW_TASK_FIELDS,
    id: nextOccurrenceId,
    deadline: getNextDeadline(recurrence, seriesStartAt, now),
    createdAt: now,
  });
  updateTaskDocument(context, task, { ...NO_SERIES_FIELDS, nextOccurrenceId });
  closeTaskIfOpen(context, task);
}

export function createTaskOccurrences(database: Database, now: number): Promise<JobSummary> {
  const dueSeriesQuery = database.tasks
    .where('recurrence.frequency', 'in', RECURRENCE_FREQUENCIES)
    .where('deadline', '<=', Timestamp.fromMillis(now))
    .orderBy('deadline');
  return processTasks(database, dueSeriesQuery, now, createNextOccurrence);
}
