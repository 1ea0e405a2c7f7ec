import {
  isMessageRemoved,
  upgradeNotification,
  type NotificationV1,
  type UserNotification,
} from '@tallystar/domain';
import { writeReport } from '../../functions/src/chat/messageReports';
import type { GroupTransactionContext } from '../../functions/src/commands/commandContext';
import { readDocuments, readQuery } from '../../functions/src/database/documents';
import { getNotificationId } from '../../functions/src/notifications/getNotificationId';
import {
  queryGroupDocuments,
  runMigrationStep,
  type GroupMigrationContext,
} from './runMigrationStep';

/** Format 1 kept a notification after its subject was settled. Commands now delete it then. */
async function isSubjectSettled(
  { database, transaction }: GroupTransactionContext,
  { type, subjectId, actorId }: NotificationV1,
): Promise<boolean> {
  switch (type) {
    case 'submissionReceived': {
      const [task] = await readDocuments(transaction, database.tasks.doc(subjectId));
      return !task?.submittedUserIds.some(userId => userId === actorId);
    }
    case 'redemptionRequested': {
      const [redemption] = await readDocuments(transaction, database.redemptions.doc(subjectId));
      return redemption?.state !== 'redeemed';
    }
    case 'messageReported': {
      const [message] = await readDocuments(transaction, database.messages.doc(subjectId));
      return !message || isMessageRemoved(message);
    }
    case 'seriesPaused': {
      const query = database.taskSeries.where('currentTaskId', '==', subjectId);
      const [series] = await readQuery(transaction, query);
      return series?.pauseReason !== 'planLimit';
    }
    default:
      return false;
  }
}

/** The notification under the id that derives from its subject. */
function buildNotification(
  context: GroupTransactionContext,
  storedNotification: NotificationV1,
): UserNotification {
  const notification = upgradeNotification(storedNotification, context.group);
  const { userId, createdAt } = notification;
  const id = getNotificationId({ ...context, now: createdAt }, userId, notification);
  return { ...notification, id };
}

/** Of several notifications with one id, the newest remains. It reads and then writes. */
async function writeNewestNotifications(
  { database, transaction }: GroupTransactionContext,
  notifications: UserNotification[],
): Promise<void> {
  const storedNotifications = await readDocuments(
    transaction,
    ...notifications.map(({ id }) => database.notifications.doc(id)),
  );
  notifications
    .filter(({ createdAt }, index) => createdAt > (storedNotifications[index]?.createdAt ?? 0))
    .sort((first, second) => first.createdAt - second.createdAt)
    .forEach(notification =>
      transaction.set(database.notifications.doc(notification.id), notification),
    );
}

async function upgradeNotifications(
  context: GroupTransactionContext,
  storedNotifications: NotificationV1[],
): Promise<void> {
  const { database, transaction } = context;
  const settledFlags = await Promise.all(
    storedNotifications.map(notification => isSubjectSettled(context, notification)),
  );
  const notifications = storedNotifications
    .filter((_, index) => !settledFlags[index])
    .map(notification => buildNotification(context, notification));
  // In format 1, these notifications were the only record of a report.
  const reports = notifications.filter(({ type }) => type === 'messageReported');
  const reportedMessages = await readDocuments(
    transaction,
    ...reports.map(({ subjectId }) => database.messages.doc(subjectId)),
  );

  await writeNewestNotifications(context, notifications);
  reports.forEach(({ actorId, createdAt }, index) => {
    const message = reportedMessages[index];
    if (message && actorId) {
      writeReport({ ...context, now: createdAt }, message, actorId);
    }
  });
  storedNotifications.forEach(({ id }) => transaction.delete(database.notifications.doc(id)));
}

/** Must follow `migrateSeries`. */
export function migrateNotifications(migration: GroupMigrationContext): Promise<void> {
  return runMigrationStep(migration, {
    query: queryGroupDocuments<NotificationV1>(migration, 'notifications'),
    isFormat1: ({ id, userId }) => !id.startsWith(`${userId}_`),
    upgrade: upgradeNotifications,
  });
}
