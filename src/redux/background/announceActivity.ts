import {
  isMembershipEndNotification,
  NOTIFICATION_CATEGORIES,
  type UserNotification,
} from '@tallystar/domain';
import { joinDetails } from '../../format';
import { getActorName } from '../../format/getActorName';
import { NOTIFICATION_PRESENTATIONS } from '../../format/notifications';
import { buildNewNotificationsQuery } from '../../queries/notificationQueries';
import { selectCachedDocument } from '../queryCache/queryCacheSelectors';
import { getQueryKey, queryResultsRemoved } from '../queryCache/queryCacheSlice';
import { closeSubscriptions } from '../queryCache/querySubscriptions';
import { selectProfile } from '../reminders/reminderSelectors';
import { selectDocuments } from '../reminders/targetSelectors';
import { selectUserId } from '../session/sessionSlice';
import type { AppThunk, RootState } from '../store';
import { activityAnnounced, selectAnnouncedActivityTime } from './announcementsSlice';
import {
  displayAnnouncement,
  MAX_ANNOUNCEMENT_LINES,
  type Announcement,
} from './displayAnnouncement';
import { loadMissingDocuments } from './loadMissingDocuments';
import { loadQueries } from './loadQueries';
import { listMemberNameQueries, selectNumberedMember } from './memberNames';

function selectShouldAnnounce(state: RootState, { type, actorId }: UserNotification): boolean {
  const { mutedCategories = [], blockedUserIds = [] } = selectProfile(state) ?? {};
  const isBlocked = actorId !== null && blockedUserIds.includes(actorId);
  // `groupLeft` records the user's own act.
  return (
    type !== 'groupLeft' && !isBlocked && !mutedCategories.includes(NOTIFICATION_CATEGORIES[type])
  );
}

function selectActorName(state: RootState, notification: UserNotification): string {
  const { groupId, actorId } = notification;
  const actor = actorId ? selectNumberedMember(state, groupId, actorId) : null;
  return getActorName(notification, actor);
}

function selectSentence(state: RootState, notification: UserNotification): string {
  const { getSentence } = NOTIFICATION_PRESENTATIONS[notification.type];
  return getSentence(selectActorName(state, notification), notification);
}

function buildSingleAnnouncement(
  state: RootState,
  notification: UserNotification,
): Omit<Announcement, 'id'> {
  const { id, createdAt, groupId, type } = notification;
  const { getDetail, getDestination } = NOTIFICATION_PRESENTATIONS[type];
  return {
    title: selectSentence(state, notification),
    body: joinDetails(
      selectCachedDocument(state, 'groups', groupId)?.name,
      getDetail?.(notification, selectActorName(state, notification)),
    ),
    route: getDestination(notification),
    activity: { id, createdAt },
  };
}

function buildSummary(
  state: RootState,
  notifications: UserNotification[],
  hasMore: boolean,
): Omit<Announcement, 'id'> {
  return {
    title: `${notifications.length}${hasMore ? '+' : ''} updates`,
    body: notifications
      .slice(0, MAX_ANNOUNCEMENT_LINES)
      .map(notification => selectSentence(state, notification))
      .join('\n'),
    route: { name: 'MainTabs', params: { screen: 'Activity' } },
  };
}

/** Shows the activity that has not been announced on this device as one notification. */
export function announceActivity(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const query = buildNewNotificationsQuery(
      selectUserId(getState()),
      selectAnnouncedActivityTime(getState()),
    );
    await dispatch(loadQueries([query]));
    const page = selectDocuments(getState(), query);
    // The start time makes each run's query a new cache entry.
    dispatch(closeSubscriptions(openQuery => openQuery === query));
    dispatch(queryResultsRemoved([getQueryKey(query)]));

    const notifications = page.filter(notification =>
      selectShouldAnnounce(getState(), notification),
    );
    const [newest] = notifications;
    if (newest) {
      const actorQueries = notifications
        .slice(0, MAX_ANNOUNCEMENT_LINES)
        .filter(notification => !isMembershipEndNotification(notification))
        .flatMap(({ groupId, actorId }) =>
          actorId ? listMemberNameQueries(groupId, actorId) : [],
        );
      await dispatch(loadMissingDocuments(actorQueries));
      const content =
        notifications.length === 1
          ? buildSingleAnnouncement(getState(), newest)
          : buildSummary(getState(), notifications, page.length === query.limit);
      await dispatch(
        displayAnnouncement({ ...content, id: `activity@${newest.createdAt}` }, 'activity'),
      );
    }
    dispatch(activityAnnounced(page));
  };
}
