import { isIncomingMessage, isMessageRead, mergeMessages, type Message } from '@tallystar/domain';
import { joinDetails } from '../../format';
import { buildNewMessagesQuery, buildReadMarksQuery } from '../../queries/chatQueries';
import type { QueryDefinition } from '../../services/database/DocumentQuery';
import { selectReadTimes, selectReceivedTime, selectUnreadMessages } from '../chat/chatSelectors';
import { selectCachedDocument } from '../queryCache/queryCacheSelectors';
import { selectProfile } from '../reminders/reminderSelectors';
import { selectDocuments } from '../reminders/targetSelectors';
import { selectUserId } from '../session/sessionSlice';
import type { AppThunk, RootState } from '../store';
import { messagesAnnounced, selectAnnouncedMessageTime } from './announcementsSlice';
import {
  displayAnnouncement,
  MAX_ANNOUNCEMENT_LINES,
  type Announcement,
} from './displayAnnouncement';
import { loadMissingDocuments } from './loadMissingDocuments';
import { loadQueries } from './loadQueries';
import { listMemberNameQueries, selectNumberedMember } from './memberNames';

function getChannelQuery({ groupId, channelType, channelId }: Message): QueryDefinition {
  return {
    collection: channelType === 'group' ? 'groups' : 'tasks',
    groupId,
    documentId: channelId,
  };
}

function selectMessageLine(state: RootState, { groupId, senderId, text }: Message): string {
  const sender = selectNumberedMember(state, groupId, senderId);
  return `${sender?.displayName || 'Someone'}: ${text || '📷 Photo'}`;
}

/** `messages` are those of one channel, from `newest` back. */
function buildAnnouncement(state: RootState, newest: Message, messages: Message[]): Announcement {
  const { groupId, channelType, channelId, sentAt } = newest;
  const channelName =
    channelType === 'group'
      ? selectCachedDocument(state, 'groups', groupId)?.name
      : selectCachedDocument(state, 'tasks', channelId)?.title;
  return {
    id: `chat/${channelId}@${sentAt}`,
    title: joinDetails(
      channelName ?? 'Chat',
      messages.length > 1 && `${messages.length} new messages`,
    ),
    body: messages
      .slice(0, MAX_ANNOUNCEMENT_LINES)
      .map(message => selectMessageLine(state, message))
      .reverse()
      .join('\n'),
    route:
      channelType === 'group'
        ? { name: 'GroupHome', params: { groupId, screen: 'Chat' } }
        : { name: 'TaskChat', params: { groupId, taskId: channelId } },
  };
}

function announceChannel(messages: Message[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const [newest] = messages;
    if (!newest) {
      return;
    }
    const senderQueries = messages
      .slice(0, MAX_ANNOUNCEMENT_LINES)
      .flatMap(({ groupId, senderId }) => listMemberNameQueries(groupId, senderId));
    await dispatch(loadMissingDocuments([getChannelQuery(newest), ...senderQueries]));
    await dispatch(displayAnnouncement(buildAnnouncement(getState(), newest, messages), 'chat'));
  };
}

/** Shows one notification for each chat of the group with messages that have not been announced. */
export function announceMessages(groupId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const userId = selectUserId(getState());
    const announcedTime = selectAnnouncedMessageTime(getState(), groupId);
    const query = buildNewMessagesQuery(groupId, selectReceivedTime(getState(), groupId));
    await dispatch(loadQueries([query]));
    // A listener that stayed open in the background has stored the earlier ones.
    const newMessages = mergeMessages(
      selectUnreadMessages(getState(), groupId),
      selectDocuments(getState(), query),
    ).filter(({ sentAt }) => sentAt > announcedTime);

    const { mutedCategories = [], blockedUserIds = [] } = selectProfile(getState()) ?? {};
    const incomingMessages = newMessages.filter(message =>
      isIncomingMessage(message, { userId, blockedUserIds }),
    );
    if (incomingMessages.length > 0 && !mutedCategories.includes('chat')) {
      // The user may have read them on another device.
      await dispatch(loadQueries([buildReadMarksQuery(groupId, userId)]));
      const readTimes = selectReadTimes(getState(), groupId);
      const unreadMessages = incomingMessages.filter(message => !isMessageRead(message, readTimes));
      for (const channelId of new Set(unreadMessages.map(message => message.channelId))) {
        await dispatch(
          announceChannel(unreadMessages.filter(message => message.channelId === channelId)),
        );
      }
    }
    dispatch(messagesAnnounced(newMessages));
  };
}
