import type { UserNotification } from '@tallystar/domain';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { selectQueuedReadNotifications } from '../../redux/outbox/outboxSelectors';
import { useAppSelector } from '../common/storeHooks';

/** Applies the read flags that are still in the outbox. */
export function useOptimisticNotifications(notifications: UserNotification[]): UserNotification[] {
  const queuedReads = useAppSelector(selectQueuedReadNotifications, shallowEqual);
  return useMemo(
    () =>
      notifications.map(notification => {
        const isQueued = queuedReads.some(
          ({ id, createdAt }) => id === notification.id && createdAt === notification.createdAt,
        );
        return isQueued ? { ...notification, read: true } : notification;
      }),
    [notifications, queuedReads],
  );
}
