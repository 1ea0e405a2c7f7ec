import type { Message } from './message';
import { isMessageRemoved } from './messageRules';

/** Only this many of a group's newest messages can be unread. */
export const RECENT_MESSAGE_COUNT = 100;

interface ReadMark {
  channelId: string;
  /** The server time of the newest message that was read. */
  sentAt: number;
}

interface MessageReader {
  userId: string;
  joinedAt: number;
  blockedUserIds: string[];
  readMarks: ReadMark[];
}

export interface UnreadCounts {
  /** A channel without unread messages has no entry. */
  countsByChannelId: Record<string, number>;
  totalCount: number;
}

/** `messages` are newest first. */
export function countUnreadMessages(messages: Message[], reader: MessageReader): UnreadCounts {
  const ownMessages = messages.filter(({ senderId }) => senderId === reader.userId);
  // A new device has no read marks, so the reader's own latest message serves as one.
  const readMarks = [...reader.readMarks, ...ownMessages];

  const unreadMessages = messages.filter(message => {
    const readMark = readMarks.find(({ channelId }) => channelId === message.channelId);
    return (
      message.sentAt > Math.max(readMark?.sentAt ?? 0, reader.joinedAt) &&
      message.senderId !== reader.userId &&
      !reader.blockedUserIds.includes(message.senderId) &&
      !isMessageRemoved(message)
    );
  });

  const countsByChannelId: Record<string, number> = {};
  for (const { channelId } of unreadMessages) {
    countsByChannelId[channelId] = (countsByChannelId[channelId] ?? 0) + 1;
  }
  return { countsByChannelId, totalCount: unreadMessages.length };
}
