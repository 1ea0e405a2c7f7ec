import type { UserNotification } from '@tallystar/domain';
import { useCallback, useMemo, useState } from 'react';
import { useAsyncAction, type AsyncAction } from '../../../hooks/actions/useAsyncAction';
import { useServices } from '../../../hooks/common/useServices';
import { useUserId } from '../../../hooks/common/useUserId';
import { usePagedQuery, type PagingState } from '../../../hooks/data/usePagedQuery';
import type { QueryState } from '../../../hooks/data/useQuery';
import { useMyMemberships } from '../../../hooks/groups/useMyMemberships';
import { useOpenNotification } from '../../../hooks/notifications/useOpenNotification';
import { useUnreadNotifications } from '../../../hooks/notifications/useUnreadNotifications';
import {
  buildNotificationsQuery,
  buildUnreadNotificationsQuery,
} from '../../../queries/notificationQueries';

interface Activity {
  notifications: QueryState<UserNotification> & PagingState;
  hasUnread: boolean;
  isUnread(notification: UserNotification): boolean;
  openNotification(notification: UserNotification): void;
  markingAllRead: AsyncAction<[], void>;
}

export function useActivity(): Activity {
  const { database } = useServices();
  const userId = useUserId();
  const pages = usePagedQuery(buildNotificationsQuery(userId));
  const unreadNotifications = useUnreadNotifications();
  const memberships = useMyMemberships();

  // Older pages have no listener, so they keep their read flags and the rows of a lost group.
  const [readIds, setReadIds] = useState(new Set<string>());
  const addReadIds = useCallback(
    (ids: string[]) => setReadIds(currentIds => new Set([...currentIds, ...ids])),
    [],
  );
  const documents = useMemo(() => {
    const groupIds = memberships.documents.map(({ groupId }) => groupId);
    return pages.documents.filter(({ groupId }) => groupIds.includes(groupId));
  }, [memberships.documents, pages.documents]);

  async function markPagesRead(page: UserNotification[]): Promise<void> {
    const lastNotification = page.at(-1);
    if (lastNotification) {
      const ids = page.map(({ id }) => id);
      await database.markNotificationsRead(ids);
      addReadIds(ids);
      const unreadQuery = buildUnreadNotificationsQuery(userId);
      await markPagesRead(await database.fetchNextPage(unreadQuery, lastNotification));
    }
  }

  return {
    notifications: {
      ...pages,
      documents,
      status: pages.status === 'ready' ? memberships.status : pages.status,
    },
    hasUnread: unreadNotifications.length > 0,
    isUnread: ({ id, read }) => !read && !readIds.has(id),
    openNotification: useOpenNotification(addReadIds),
    markingAllRead: useAsyncAction(() => markPagesRead(unreadNotifications), {
      requiresConnection: true,
    }),
  };
}
