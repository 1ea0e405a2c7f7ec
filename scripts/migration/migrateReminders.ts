import { getReminderTarget, isDuplicateReminder, type Reminder } from '@tallystar/domain';
import type { GroupTransactionContext } from '../../functions/src/commands/commandContext';
import { readDocuments, readQuery } from '../../functions/src/database/documents';
import { queryRecurringTasks } from './migrateTasks';
import {
  queryGroupDocuments,
  runMigrationStep,
  type GroupMigrationContext,
  type GroupScope,
} from './runMigrationStep';

/** Works on tasks in either format, since a dry run has not upgraded them. */
async function targetsOccurrence(
  scope: GroupScope,
  { targetType, targetId }: Reminder,
): Promise<boolean> {
  if (targetType !== 'taskDeadline') {
    return false;
  }
  const task = (await scope.database.tasks.doc(targetId).get()).data();
  if (!task?.deadline) {
    return false;
  }
  const recurringTasks = queryRecurringTasks(scope).where('seriesId', '==', task.seriesId);
  return !(await recurringTasks.limit(1).get()).empty;
}

/** The reminder with its new target, and those that its user already has on that target. */
async function readUpgradedReminder(
  context: GroupTransactionContext,
  storedReminder: Reminder,
): Promise<{ reminder: Reminder; seriesReminders: Reminder[] }> {
  const { database, transaction } = context;
  const [task] = await readDocuments(transaction, database.tasks.doc(storedReminder.targetId));
  const reminder = { ...storedReminder, ...(task && getReminderTarget(task)) };
  const seriesReminders = await readQuery(
    transaction,
    queryGroupDocuments<Reminder>(context, 'reminders')
      .where('userId', '==', reminder.userId)
      .where('targetType', '==', 'taskSeries')
      .where('targetId', '==', reminder.targetId),
  );
  return { reminder, seriesReminders };
}

/**
 * Moves each reminder from an occurrence to its series. Of several that are then equal, one
 * remains. Must follow `migrateTasks`.
 */
export function migrateReminders(migration: GroupMigrationContext): Promise<void> {
  return runMigrationStep(migration, {
    query: queryGroupDocuments<Reminder>(migration, 'reminders'),
    isFormat1: reminder => targetsOccurrence(migration, reminder),
    async upgrade(context, storedReminders) {
      const { database, transaction } = context;
      const upgrades = await Promise.all(
        storedReminders.map(reminder => readUpgradedReminder(context, reminder)),
      );
      const retainedReminders = upgrades.flatMap(({ seriesReminders }) => seriesReminders);
      for (const { reminder } of upgrades) {
        const reference = database.reminders.doc(reminder.id);
        if (isDuplicateReminder(reminder, retainedReminders)) {
          transaction.delete(reference);
        } else {
          transaction.set(reference, reminder);
          retainedReminders.push(reminder);
        }
      }
    },
  });
}
