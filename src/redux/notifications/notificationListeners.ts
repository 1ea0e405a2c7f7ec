import { buildUnreadNotificationsQuery, UNREAD_PAGE_SIZE } from '../../queries/notificationQueries';
import { selectQueryDocuments } from '../queryCache/queryCacheSelectors';
import { getQueryKey, queryResultReceived } from '../queryCache/queryCacheSlice';
import { selectUserId } from '../session/sessionSlice';
import type { AppStartListening } from '../store';

/**
 * Passes each notification that enters the unread query after the server's first result to the
 * push service, once and oldest first. It compares server times only.
 */
export function registerNotificationListeners(startListening: AppStartListening): void {
  /** By notification id. A subject's next notification has the same id and a later time. */
  const emittedTimes = new Map<string, number>();
  let baselineTime: number | undefined;

  startListening({
    actionCreator: queryResultReceived,
    effect({ payload: { id: queryKey } }, { getState, extra }) {
      if (queryKey !== getQueryKey(buildUnreadNotificationsQuery(selectUserId(getState())))) {
        return;
      }
      const notifications = selectQueryDocuments<'notifications'>(getState(), queryKey) ?? [];
      baselineTime ??= notifications[0]?.createdAt ?? 0;
      for (const notification of [...notifications].reverse()) {
        const { id, createdAt } = notification;
        if (createdAt > baselineTime && emittedTimes.get(id) !== createdAt) {
          emittedTimes.set(id, createdAt);
          extra.services.push.emitMessage(notification);
        }
      }
      // The notifications beyond a full page enter it as others are read, and are not new then.
      baselineTime = Math.max(baselineTime, notifications[UNREAD_PAGE_SIZE - 1]?.createdAt ?? 0);
    },
  });
}
