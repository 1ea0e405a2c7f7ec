import { isMessageRead, type Message } from '@tallystar/domain';
import { enqueueEntry } from '../outbox/enqueueEntry';
import { selectUserId } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import { selectReadTimes, selectReceivedTime, selectUnreadMessages } from './chatSelectors';

/** Marks the channel of `message` as read up to that message. */
export function markChannelRead(message: Message): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { groupId, channelId, sentAt } = message;
    const state = getState();
    if (isMessageRead(message, selectReadTimes(state, groupId))) {
      return;
    }

    const oldestUnreadMessage = selectUnreadMessages(state, groupId)
      .filter(unread => unread.channelId !== channelId || unread.sentAt > sentAt)
      .at(-1);
    // The user's other devices start reading new messages from this time.
    const groupReadTime = oldestUnreadMessage
      ? oldestUnreadMessage.sentAt - 1
      : selectReceivedTime(state, groupId);
    const readMark = { userId: selectUserId(state), groupId, channelId, sentAt, groupReadTime };
    await dispatch(enqueueEntry({ type: 'readMark', readMark }));
  };
}
