import { useIsFocused } from '@react-navigation/native';
import type { Channel, Message } from '@tallystar/domain';
import { useMemo, useState } from 'react';
import { useDocument } from '../data/useDocument';
import { useIncomingMessages } from './useIncomingMessages';

/** The message at which a chat opens. */
export interface ChatAnchor {
  type: 'firstUnread' | 'reported';
  message: Message;
}

/** This many unread messages at once are a backlog, such as a launch or a reconnection delivers. */
const MIN_BACKLOG_SIZE = 4;

/** Changes only when the screen gains focus with unread messages, or when a backlog arrives. */
function useFirstUnreadMessage({ groupId, channelId }: Channel): Message | undefined {
  const isFocused = useIsFocused();
  const messages = useIncomingMessages(groupId).filter(message => message.channelId === channelId);
  const unreadCount = messages.length;
  const [firstMessage, setFirstMessage] = useState(messages.at(-1));
  const [previous, setPrevious] = useState({ isFocused, unreadCount });

  if (previous.isFocused !== isFocused || previous.unreadCount !== unreadCount) {
    setPrevious({ isFocused, unreadCount });
    const hasGainedFocus = isFocused && !previous.isFocused;
    const hasBacklogArrived = previous.unreadCount === 0 && unreadCount >= MIN_BACKLOG_SIZE;
    if ((hasGainedFocus && unreadCount > 0) || hasBacklogArrived) {
      setFirstMessage(messages.at(-1));
    }
  }
  return firstMessage;
}

/** Null opens the chat at its newest message. */
export function useChatAnchor(channel: Channel, reportedMessageId?: string): ChatAnchor | null {
  const unreadMessage = useFirstUnreadMessage(channel);
  const reported = useDocument('messages', reportedMessageId ?? null, channel.groupId);
  return useMemo(() => {
    if (reported.document) {
      return { type: 'reported', message: reported.document };
    }
    return unreadMessage ? { type: 'firstUnread', message: unreadMessage } : null;
  }, [reported.document, unreadMessage]);
}
