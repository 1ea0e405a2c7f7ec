import { groupInputSchema, type Task } from '@tallystar/domain';
import type { Query } from 'firebase-admin/firestore';
import type { Command } from '../commands/defineCommand';
import { parseInput } from '../commands/parseInput';
import type { Database } from '../database/database';
import { processDocuments, sumSummaries, type JobSummary } from '../jobs/processDocuments';
import { runDocumentTransaction, type JobContext } from '../jobs/runDocumentTransaction';
import { runResumableJob } from '../jobs/runResumableJob';
import {
  affectsAnyUser,
  openAvailabilityChanges,
  type AvailabilityChange,
} from './availabilityChanges';
import { deleteMemberData } from './deleteMemberData';
import { updateAllTasks } from './updateAllTasks';
import { updateSeriesAssignees } from './updateAssignees';

function listTaskQueries(database: Database, change: AvailabilityChange): Query<Task>[] {
  const groupTasks = database.tasks.where('groupId', '==', change.groupId);
  switch (change.type) {
    case 'absence':
      return [
        groupTasks
          .where('dueDay', '>=', change.days.firstDay)
          .where('dueDay', '<=', change.days.lastDay)
          .orderBy('dueDay'),
      ];
    case 'membershipEnd':
      return [
        groupTasks.where('enrolledUserIds', 'array-contains', change.userId),
        groupTasks
          .where('status', '==', 'open')
          .where('assignment.userIds', 'array-contains', change.userId),
      ];
    case 'membershipStart':
    case 'timeZone':
      return [];
  }
}

function updateAllSeries(jobContext: JobContext, change: AvailabilityChange): Promise<JobSummary> {
  const { taskSeries } = jobContext.database;
  const query = taskSeries
    .where('groupId', '==', change.groupId)
    .where('status', 'in', ['running', 'paused']);
  return processDocuments(query, async queriedSeries => {
    const isAffected =
      change.type === 'membershipStart'
        ? queriedSeries.includesNewMembers
        : affectsAnyUser(change, queriedSeries.assignment?.userIds);
    if (isAffected) {
      await runDocumentTransaction(jobContext, taskSeries, queriedSeries, (context, series) =>
        updateSeriesAssignees(context, series, change),
      );
    }
  });
}

/** Every step is idempotent, and the record is deleted only after all of them have succeeded. */
async function applyChange(jobContext: JobContext, change: AvailabilityChange): Promise<void> {
  const { database } = jobContext;
  const summaries = [await updateAllSeries(jobContext, change)];
  for (const query of listTaskQueries(database, change)) {
    summaries.push(await updateAllTasks(jobContext, query, change));
  }
  if (change.type === 'membershipEnd') {
    summaries.push(await deleteMemberData(jobContext, change));
  }

  const { failedCount } = sumSummaries(...summaries);
  if (failedCount > 0) {
    throw new Error(`changeId=${change.id} is incomplete with failedCount=${failedCount}`);
  }
  await openAvailabilityChanges(database).doc(change.id).delete();
}

/** Applies the group's recorded changes. One that fails is logged and left for the scheduled job. */
export function applyAvailabilityChanges(
  jobContext: JobContext,
  groupId: string,
): Promise<JobSummary> {
  return processDocuments(
    openAvailabilityChanges(jobContext.database).where('groupId', '==', groupId),
    change => applyChange(jobContext, change),
  );
}

/** Makes `command` apply the changes that it records before it replies. */
export function withAvailabilityChanges<Result>(command: Command<Result>): Command<Result> {
  return async (context, name, rawInput) => {
    const result = await command(context, name, rawInput);
    await applyAvailabilityChanges(context, parseInput(groupInputSchema, rawInput).groupId);
    return result;
  };
}

/** Finishes the changes of commands that were interrupted after their commit. */
export function resumeAvailabilityChanges(
  jobContext: JobContext,
  timeLimitMs: number,
): Promise<JobSummary> {
  const { database } = jobContext;
  return runResumableJob(
    database,
    { name: 'resumeAvailabilityChanges', query: openAvailabilityChanges(database), timeLimitMs },
    change => applyChange(jobContext, change),
  );
}
