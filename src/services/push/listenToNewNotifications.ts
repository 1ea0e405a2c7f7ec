import type { UserNotification } from '@tallystar/domain';
import { buildNotificationsQuery } from '../../queries/notificationQueries';
import type { DatabaseReader } from '../database/DatabaseService';
import type { PushHandler } from './PushService';

export const LISTENER_RETRY_DELAY_MS = 10_000;

/**
 * Reports each unread notification that is newer than the server's first result, once, oldest
 * first. It compares server times only. Returns a function that stops listening.
 */
export function listenToNewNotifications(
  database: DatabaseReader,
  userId: string,
  onNotification: PushHandler,
): () => void {
  const deliveredIds = new Set<string>();
  let baselineTime: number | undefined;
  let stopListener: (() => void) | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function deliverNotifications(notifications: UserNotification[]): void {
    baselineTime ??= notifications[0]?.createdAt ?? 0;
    for (const notification of [...notifications].reverse()) {
      const { id, createdAt, read } = notification;
      if (createdAt > baselineTime && !read && !deliveredIds.has(id)) {
        deliveredIds.add(id);
        onNotification(notification);
      }
    }
  }

  function startListener(): void {
    // Firestore shares one target between this listener and the Activity list's.
    stopListener = database.listenToQuery(
      buildNotificationsQuery(userId),
      documents => deliverNotifications(documents as UserNotification[]),
      () => {
        retryTimer = setTimeout(startListener, LISTENER_RETRY_DELAY_MS);
      },
    );
  }

  startListener();
  return () => {
    clearTimeout(retryTimer);
    stopListener?.();
  };
}
