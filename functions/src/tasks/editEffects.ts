import {
  haveSubtasksChanged,
  listAddedEnrolleeIds,
  listUnsubmittedUserIds,
  type EditTaskInput,
  type Task,
} from '@tallystar/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { GroupCommandContext } from '../commands/commandContext';
import { deleteDocuments, readQuery } from '../database/documents';
import { readReminderEdit, writeReminderEdit, type ReminderEdit } from '../reminders/reminderEdits';
import { notifyAboutTask } from './notifyAboutTask';

interface TaskEdit {
  storedTask: Task;
  task: Task;
}

/** The result of the read step. A transaction must finish all reads before its first write. */
interface EditEffects {
  edits: TaskEdit[];
  clearedSubtaskIds: string[];
  obsoleteReferences: DocumentReference[];
  reminderEdits: ReminderEdit[];
}

async function readClearedProgress(
  { database, transaction }: GroupCommandContext,
  task: Task,
  subtaskIds: string[],
): Promise<DocumentReference[]> {
  if (subtaskIds.length === 0) {
    return [];
  }
  // An `in` filter takes up to 30 values, which is MAX_SUBTASKS.
  const entries = await readQuery(
    transaction,
    database.progress.where('taskId', '==', task.id).where('subtaskId', 'in', subtaskIds),
  );
  const userIds = listUnsubmittedUserIds(task);
  return entries
    .filter(({ userId }) => userIds.includes(userId))
    .map(({ id }) => database.progress.doc(id));
}

function notifyAboutEdit(
  context: GroupCommandContext,
  { storedTask, task }: TaskEdit,
  clearedSubtaskIds: string[],
): void {
  const actorId = context.userId;
  const { stars, deadline, subtasks } = task;
  const addedIds = listAddedEnrolleeIds(storedTask, task);
  const releasedIds = listAddedEnrolleeIds(task, storedTask);
  const remainingIds = [...task.enrolledUserIds, ...task.submittedUserIds].filter(
    userId => !addedIds.includes(userId),
  );

  notifyAboutTask(context, task, addedIds, { type: 'taskAssigned', actorId });
  notifyAboutTask(context, task, releasedIds, { type: 'enrollmentReleased', actorId });
  if (stars !== storedTask.stars) {
    notifyAboutTask(context, task, remainingIds, { type: 'taskStarsChanged', actorId, stars });
  }
  if (deadline !== storedTask.deadline) {
    notifyAboutTask(context, task, remainingIds, { type: 'taskDeadlineChanged', actorId });
  }
  if (clearedSubtaskIds.length > 0 || haveSubtasksChanged(storedTask.subtasks, subtasks)) {
    notifyAboutTask(context, task, remainingIds, { type: 'taskSubtasksChanged', actorId });
  }
}

export async function readEditEffects(
  context: GroupCommandContext,
  edits: TaskEdit[],
  { clearedSubtaskIds = [] }: EditTaskInput,
): Promise<EditEffects> {
  const [referenceLists, reminderEdits] = await Promise.all([
    Promise.all(edits.map(({ task }) => readClearedProgress(context, task, clearedSubtaskIds))),
    Promise.all(edits.map(({ storedTask, task }) => readReminderEdit(context, storedTask, task))),
  ]);
  return { edits, clearedSubtaskIds, obsoleteReferences: referenceLists.flat(), reminderEdits };
}

/** The progress of a removed subtask stays, so adding the subtask back restores it. */
export function writeEditEffects(
  context: GroupCommandContext,
  { edits, clearedSubtaskIds, obsoleteReferences, reminderEdits }: EditEffects,
): void {
  reminderEdits.forEach(edit => writeReminderEdit(context, edit));
  deleteDocuments(context.transaction, obsoleteReferences);
  edits.forEach(edit => notifyAboutEdit(context, edit, clearedSubtaskIds));
}
