import {
  getReminderTarget,
  getTargetTime,
  isReminderDropped,
  isSameTarget,
  isTask,
  type Reminder,
  type ReminderTarget,
  type Reward,
  type Task,
} from '@tallystar/domain';
import type { GroupTransactionContext } from '../commands/commandContext';
import { readQuery, updateDocument } from '../database/documents';
import { notifyMembers } from '../notifications/notifyMembers';
import { queryTargetReminders } from './reminderQueries';

/** The result of the read step. A transaction must finish all reads before its first write. */
export interface ReminderEdit {
  storedDocument: Task | Reward;
  document: Task | Reward;
  reminders: Reminder[];
}

function getDocumentTarget(document: Task | Reward): ReminderTarget {
  return isTask(document)
    ? getReminderTarget(document)
    : { groupId: document.groupId, targetType: 'rewardExpiry', targetId: document.id };
}

/** Reads the reminders that an edit from `storedDocument` to `document` affects. */
export async function readReminderEdit(
  context: GroupTransactionContext,
  storedDocument: Task | Reward,
  document: Task | Reward,
): Promise<ReminderEdit> {
  const storedTarget = getDocumentTarget(storedDocument);
  const isUnaffected =
    getTargetTime(storedDocument) === getTargetTime(document) &&
    isSameTarget(storedTarget, getDocumentTarget(document));
  const reminders = isUnaffected
    ? []
    : await readQuery(context.transaction, queryTargetReminders(context, storedTarget.targetId));
  return { storedDocument, document, reminders };
}

function notifyDroppedReminders(
  context: GroupTransactionContext,
  { storedDocument, document, reminders }: ReminderEdit,
): void {
  const ownerIds = reminders
    .filter(reminder => isReminderDropped(reminder, storedDocument, document, context.now))
    .map(({ userId }) => userId);
  notifyMembers(context, ownerIds, {
    type: isTask(document) ? 'taskReminderDropped' : 'rewardReminderDropped',
    // Without an actor, the editor is told about their own reminder too.
    actorId: null,
    subjectId: document.id,
    title: document.title,
    emoji: document.emoji,
    isDateRemoved: getTargetTime(document) === null,
  });
}

/**
 * Deletes the reminders of a removed date, moves them between a task and its series when the
 * recurrence is added or removed, and tells the owner of each that no longer fires.
 */
export function writeReminderEdit(context: GroupTransactionContext, edit: ReminderEdit): void {
  const { database, transaction } = context;
  const target = getDocumentTarget(edit.document);
  for (const reminder of edit.reminders) {
    const reference = database.reminders.doc(reminder.id);
    if (getTargetTime(edit.document) === null) {
      transaction.delete(reference);
    } else if (!isSameTarget(reminder, target)) {
      updateDocument(transaction, reference, target);
    }
  }
  notifyDroppedReminders(context, edit);
}
