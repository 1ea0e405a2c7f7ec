import {
  findEditTaskError,
  isFullyApproved,
  throwIfError,
  type EditTaskInput,
  type Task,
} from '@tallystar/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { GroupCommandContext } from '../commands/commandContext';
import { deleteDocuments, readReferences } from '../database/documents';
import { readTargetReminders } from '../reminders/reminderQueries';
import { notifyAboutTask } from './notifyAboutTask';
import { closeTaskIfOpen, readTask, updateTaskDocument } from './taskDocuments';
import { buildEditableFields } from './taskFields';

async function readRemovedSubtaskProgress(
  { database, transaction }: GroupCommandContext,
  task: Task,
  editedTask: Task,
): Promise<DocumentReference[]> {
  const remainingIds = editedTask.subtasks.map(({ id }) => id);
  const removedIds = task.subtasks.map(({ id }) => id).filter(id => !remainingIds.includes(id));
  if (removedIds.length === 0) {
    return [];
  }
  // An `in` filter takes up to 30 values, which is MAX_SUBTASKS.
  return readReferences(
    transaction,
    database.progress.where('taskId', '==', task.id).where('subtaskId', 'in', removedIds),
  );
}

function notifyEnrollees(context: GroupCommandContext, task: Task, editedTask: Task): void {
  const actorId = context.userId;
  const userIds = [...task.enrolledUserIds, ...task.submittedUserIds];
  const { stars, deadline } = editedTask;
  if (stars !== task.stars) {
    notifyAboutTask(context, editedTask, userIds, { type: 'taskStarsChanged', actorId, stars });
  }
  if (deadline !== task.deadline) {
    notifyAboutTask(context, editedTask, userIds, { type: 'taskDeadlineChanged', actorId });
  }
}

export async function editTask(context: GroupCommandContext, input: EditTaskInput): Promise<void> {
  const task = await readTask(context, input.taskId);
  throwIfError(findEditTaskError(task, input));

  const changes = buildEditableFields(input, task);
  const editedTask = { ...task, ...changes };
  const isDeadlineRemoved = task.deadline !== null && editedTask.deadline === null;
  const reminderReferences = isDeadlineRemoved ? await readTargetReminders(context, task.id) : [];
  const progressReferences = await readRemovedSubtaskProgress(context, task, editedTask);

  updateTaskDocument(context, task, changes);
  if (isFullyApproved(editedTask)) {
    closeTaskIfOpen(context, task);
  }
  deleteDocuments(context.transaction, [...reminderReferences, ...progressReferences]);
  notifyEnrollees(context, task, editedTask);
}
