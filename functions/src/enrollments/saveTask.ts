import { isDeepStrictEqual } from 'node:util';
import {
  applyEnrollmentChanges,
  getEnrollmentId,
  getMissTime,
  listEnrolleeIds,
  listTaskStatisticsChanges,
  NO_ENROLLEES,
  type Enrollment,
  type EnrollmentChange,
  type Task,
} from '@tallystar/domain';
import type { GroupTransactionContext } from '../commands/commandContext';
import { updateDocument } from '../database/documents';
import { clearNotifications } from '../notifications/clearNotifications';
import { incrementStatistics } from '../statistics/writeStatistics';

/** Missed work is in progress again when an edit removes its miss time or moves it past `now`. */
function listResumedWork(
  { group, now }: GroupTransactionContext,
  storedTask: Task,
  task: Task,
): EnrollmentChange[] {
  const missTime = getMissTime(task);
  if (missTime === getMissTime(storedTask) || (missTime ?? Infinity) <= now) {
    return [];
  }
  return task.missedUserIds.map(userId => ({
    userId,
    state: group.memberIds.includes(userId) ? 'enrolled' : 'withdrawn',
  }));
}

/** The app detects a change to the task or to its enrollments by the task's `updatedAt`. */
function writeTask(
  { database, transaction }: GroupTransactionContext,
  storedTask: Task | null,
  task: Task,
  changes: EnrollmentChange[],
): void {
  const reference = database.tasks.doc(task.id);
  const updatedAt = Date.now();
  if (!storedTask) {
    transaction.create(reference, { ...task, updatedAt });
    return;
  }
  const changedEntries = Object.entries(task).filter(
    ([name, value]) => !isDeepStrictEqual(value, storedTask[name as keyof Task]),
  );
  if (changedEntries.length > 0 || changes.length > 0) {
    updateDocument(transaction, reference, { ...Object.fromEntries(changedEntries), updatedAt });
  }
}

function writeEnrollments(
  { database, transaction }: GroupTransactionContext,
  storedTask: Task,
  task: Task,
  changes: EnrollmentChange[],
): void {
  function mergeFields(userId: string, fields: Partial<Enrollment>): void {
    const reference = database.enrollments.doc(getEnrollmentId(task.id, userId));
    transaction.set(reference, fields, { merge: true });
  }

  changes.forEach(change => mergeFields(change.userId, change));
  if (task.dueDay !== storedTask.dueDay) {
    listEnrolleeIds(task).forEach(userId => mergeFields(userId, { dueDay: task.dueDay }));
  }
}

/** Deletes the notifications of each submission and offer that has ended. */
function clearSettledNotifications(
  context: GroupTransactionContext,
  storedTask: Task,
  task: Task,
): void {
  const { adminIds, memberIds } = context.group;
  const subjectId = task.id;

  function listRemovedIds(fieldName: 'submittedUserIds' | 'offeredUserIds'): string[] {
    return storedTask[fieldName].filter(userId => !task[fieldName].includes(userId));
  }

  for (const actorId of listRemovedIds('submittedUserIds')) {
    clearNotifications(context, adminIds, { type: 'submissionReceived', subjectId, actorId });
  }
  for (const actorId of listRemovedIds('offeredUserIds')) {
    clearNotifications(context, memberIds, { type: 'enrollmentOffered', subjectId, actorId });
  }
}

/**
 * The only code that changes an enrollment or a task's dates. It writes `changes` together with
 * all that derives from them: the task's enrollee fields and the members' statistics.
 *
 * `storedTask` is the task as this transaction read or last saved it, or null for a new one.
 * `editedTask` has its other fields as they should be. It reads nothing, and returns the saved task.
 */
export function saveTask(
  context: GroupTransactionContext,
  storedTask: Task | null,
  editedTask: Task,
  changes: EnrollmentChange[] = [],
): Task {
  const previousTask = storedTask ?? { ...editedTask, ...NO_ENROLLEES };
  const allChanges = [...listResumedWork(context, previousTask, editedTask), ...changes];
  const task = applyEnrollmentChanges(editedTask, allChanges, context.now);

  writeTask(context, storedTask, task, allChanges);
  writeEnrollments(context, previousTask, task, allChanges);
  for (const change of listTaskStatisticsChanges(previousTask, task)) {
    incrementStatistics(context, change);
  }
  clearSettledNotifications(context, previousTask, task);
  return task;
}
