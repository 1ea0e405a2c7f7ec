import { getRotationOffset, groupInputSchema, type Task, type TaskSeries } from '@tallystar/domain';
import type { Query } from 'firebase-admin/firestore';
import type { Command } from '../commands/defineCommand';
import { parseInput } from '../commands/parseInput';
import type { Database } from '../database/database';
import { iteratePages } from '../database/iteratePages';
import {
  processDocuments,
  processPage,
  sumSummaries,
  type JobSummary,
} from '../jobs/processDocuments';
import { runDocumentTransaction, type JobContext } from '../jobs/runDocumentTransaction';
import { runResumableJob } from '../jobs/runResumableJob';
import {
  affectsAnyUser,
  openAvailabilityChanges,
  type AvailabilityChange,
} from './availabilityChanges';
import { deleteMemberData } from './deleteMemberData';
import { updateAllTasks } from './updateAllTasks';
import { addSeriesAssignee, updateSeriesAssignees } from './updateAssignees';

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

function queryActiveSeries({ taskSeries }: Database, groupId: string): Query<TaskSeries> {
  return taskSeries.where('groupId', '==', groupId).where('status', 'in', ['running', 'paused']);
}

async function addMemberToRotations(
  jobContext: JobContext,
  groupId: string,
  userId: string,
): Promise<JobSummary> {
  const { database } = jobContext;
  const snapshots = [];
  for await (const page of iteratePages(queryActiveSeries(database, groupId))) {
    snapshots.push(...page.filter(snapshot => snapshot.data().includesNewMembers));
  }
  const rotations = snapshots.map(snapshot => snapshot.data());
  return processPage(snapshots, rotation => {
    const earlierRotations = rotations.filter(({ createdAt }) => createdAt < rotation.createdAt);
    const rotationOffset = getRotationOffset(rotation, earlierRotations);
    return runDocumentTransaction(jobContext, database.taskSeries, rotation, (context, series) =>
      addSeriesAssignee(context, series, userId, rotationOffset),
    );
  });
}

function updateAllSeries(jobContext: JobContext, change: AvailabilityChange): Promise<JobSummary> {
  if (change.type === 'membershipStart') {
    return addMemberToRotations(jobContext, change.groupId, change.userId);
  }
  const { database } = jobContext;
  return processDocuments(queryActiveSeries(database, change.groupId), async queriedSeries => {
    if (affectsAnyUser(change, queriedSeries.assignment?.userIds)) {
      await runDocumentTransaction(
        jobContext,
        database.taskSeries,
        queriedSeries,
        (context, series) => updateSeriesAssignees(context, series, change),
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
