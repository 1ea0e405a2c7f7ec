import { listUnsubmittedUserIds, type Task } from '@tallystar/domain';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { iteratePages } from '../database/iteratePages';
import {
  EMPTY_SUMMARY,
  processPage,
  sumSummaries,
  type JobSummary,
} from '../jobs/processDocuments';
import {
  runBatchTransaction,
  runDocumentTransaction,
  type JobContext,
} from '../jobs/runDocumentTransaction';
import { affectsAnyUser, type AvailabilityChange } from './availabilityChanges';
import { updateOneOffTaskAssignees, updateTaskAssignees } from './updateAssignees';

/** With one transaction per task, releasing hundreds would outlast the app's request timeout. */
const TASKS_PER_TRANSACTION = 10;

function isTaskAffected(task: Task, change: AvailabilityChange): boolean {
  return affectsAnyUser(change, [
    ...listUnsubmittedUserIds(task),
    ...task.absentUserIds,
    ...(task.assignment?.userIds ?? []),
  ]);
}

/** An occurrence may change its series too, and a group's absence changes up to 50 enrollments. */
function needsOwnTransaction(task: Task, change: AvailabilityChange): boolean {
  return task.recurrence !== null || change.userId === null;
}

async function updateTasksInBatches(
  jobContext: JobContext,
  snapshots: QueryDocumentSnapshot<Task>[],
  change: AvailabilityChange,
): Promise<void> {
  for (let index = 0; index < snapshots.length; index += TASKS_PER_TRANSACTION) {
    const references = snapshots.slice(index, index + TASKS_PER_TRANSACTION).map(({ ref }) => ref);
    await runBatchTransaction(jobContext, change.groupId, references, (context, tasks) =>
      updateOneOffTaskAssignees(context, tasks, change),
    );
  }
}

/** Rejects when a batch fails. The summary covers the tasks with a transaction of their own. */
export async function updateAllTasks(
  jobContext: JobContext,
  query: Query<Task>,
  change: AvailabilityChange,
): Promise<JobSummary> {
  function updateTask(queriedTask: Task): Promise<void> {
    return runDocumentTransaction(
      jobContext,
      jobContext.database.tasks,
      queriedTask,
      (context, task) => updateTaskAssignees(context, task, change),
    );
  }

  let summary = EMPTY_SUMMARY;
  for await (const page of iteratePages(query)) {
    const snapshots = page.filter(snapshot => isTaskAffected(snapshot.data(), change));
    const singleSnapshots = snapshots.filter(snapshot =>
      needsOwnTransaction(snapshot.data(), change),
    );
    const batchedSnapshots = snapshots.filter(snapshot => !singleSnapshots.includes(snapshot));
    summary = sumSummaries(summary, await processPage(singleSnapshots, updateTask));
    await updateTasksInBatches(jobContext, batchedSnapshots, change);
  }
  return summary;
}
