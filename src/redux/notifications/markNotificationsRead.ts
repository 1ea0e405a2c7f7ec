import type { UserNotification } from '@tallystar/domain';
import { buildNewNotificationsQuery, UNREAD_PAGE_SIZE } from '../../queries/notificationQueries';
import { enqueueEntry } from '../outbox/enqueueEntry';
import { selectUserId } from '../session/sessionSlice';
import type { AppThunk } from '../store';

export function markNotificationsRead(page: UserNotification[]): AppThunk<Promise<void>> {
  return async dispatch => {
    const notifications = page
      .filter(({ read }) => !read)
      .map(({ id, createdAt }) => ({ id, createdAt }));
    if (notifications.length > 0) {
      await dispatch(enqueueEntry({ type: 'notificationsRead', notifications }));
    }
  };
}

/** Marks `newestPage` of the unread notifications, and fetches and marks the older pages. */
export function markAllNotificationsRead(newestPage: UserNotification[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const query = buildNewNotificationsQuery(selectUserId(getState()), 0);
    await dispatch(markNotificationsRead(newestPage));
    let lastOfFullPage = newestPage[UNREAD_PAGE_SIZE - 1];
    while (lastOfFullPage) {
      const page: UserNotification[] = await services.database.fetchNextPage(query, lastOfFullPage);
      await dispatch(markNotificationsRead(page));
      lastOfFullPage = page[query.limit - 1];
    }
  };
}
