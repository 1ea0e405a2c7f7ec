import {
  buildNewEnrollment,
  listAddedEnrolleeIds,
  type EnrollmentChange,
  type Task,
} from '@tallystar/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { GroupTransactionContext } from '../commands/commandContext';
import { deleteDocuments, readReferences } from '../database/documents';
import { readEnrollments } from '../enrollments/enrollmentDocuments';
import { queryProgress } from '../enrollments/progressDocuments';
import { saveTask } from '../enrollments/saveTask';

export interface TaskUpdate {
  /** Null for a new task. */
  storedTask: Task | null;
  /** Its enrollee lists say who is to be enrolled and released. */
  task: Task;
}

function listReleasedIds({ storedTask, task }: TaskUpdate): string[] {
  return storedTask ? listAddedEnrolleeIds(task, storedTask) : [];
}

async function readEnrollmentChanges(
  context: GroupTransactionContext,
  update: TaskUpdate,
): Promise<EnrollmentChange[]> {
  const { storedTask, task } = update;
  const addedIds = listAddedEnrolleeIds(storedTask, task);
  const storedEnrollments = storedTask ? await readEnrollments(context, task.id, addedIds) : [];
  return [
    ...addedIds.map((userId, index) =>
      buildNewEnrollment(task, userId, context.now, storedEnrollments[index]),
    ),
    ...listReleasedIds(update).map(userId => ({ userId, state: 'withdrawn' as const })),
  ];
}

/** Released and missed work keeps its ticks and photos for as long as it can be resumed. */
async function readObsoleteProgress(
  { database, transaction, group }: GroupTransactionContext,
  update: TaskUpdate,
): Promise<DocumentReference[]> {
  const { id, status, missedUserIds } = update.task;
  const releasedIds = listReleasedIds(update);
  const userIds =
    status === 'archived'
      ? [...releasedIds, ...missedUserIds]
      : releasedIds.filter(userId => !group.memberIds.includes(userId));
  const referenceLists = await Promise.all(
    userIds.map(userId => readReferences(transaction, queryProgress(database, id, userId))),
  );
  return referenceLists.flat();
}

/** Saves each task with the enrollment changes that its lists imply. It reads and then writes. */
export async function saveTaskUpdates(
  context: GroupTransactionContext,
  updates: TaskUpdate[],
): Promise<void> {
  const [changeLists, progressLists] = await Promise.all([
    Promise.all(updates.map(update => readEnrollmentChanges(context, update))),
    Promise.all(updates.map(update => readObsoleteProgress(context, update))),
  ]);

  updates.forEach(({ storedTask, task }, index) =>
    saveTask(context, storedTask, task, changeLists[index]),
  );
  deleteDocuments(context.transaction, progressLists.flat());
}
