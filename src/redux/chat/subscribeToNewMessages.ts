import {
  buildNewMessagesQuery,
  buildRemovedMessagesQuery,
  getMessageStartTime,
} from '../../queries/chatQueries';
import { subscribeToQuery } from '../queryCache/querySubscriptions';
import type { AppThunk } from '../store';
import { selectReceivedTime, selectUnreadMessages } from './chatSelectors';

/**
 * Keeps `selectUnreadMessages` current until the returned function is called. The user's
 * memberships and the group's read marks must be in the query cache.
 */
export function subscribeToNewMessages(groupId: string): AppThunk<() => void> {
  return (dispatch, getState, { subscriptions }) => {
    // The received time advances with each message, so a later subscriber joins the open listener.
    const openStartTime = [...subscriptions.values()]
      .map(({ query }) => getMessageStartTime(query, groupId))
      .find(time => time !== undefined);
    const startTime = openStartTime ?? selectReceivedTime(getState(), groupId);

    const queries = [buildNewMessagesQuery(groupId, startTime)];
    if (selectUnreadMessages(getState(), groupId).some(({ sentAt }) => sentAt <= startTime)) {
      queries.push(buildRemovedMessagesQuery(groupId, startTime));
    }
    const unsubscribers = queries.map(query => dispatch(subscribeToQuery(query)));
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  };
}
