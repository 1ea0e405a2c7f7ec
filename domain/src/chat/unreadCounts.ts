import type { Message } from './message';
import { isMessageRemoved } from './messageRules';

/** Keeps the device's copies of unread messages below Android's limit for one stored value. */
export const MAX_UNREAD_MESSAGES = 400;

interface MessageReader {
  userId: string;
  blockedUserIds: string[];
}

export interface UnreadCounts {
  /** A channel without unread messages has no entry. */
  countsByChannelId: Record<string, number>;
  totalCount: number;
}

/** False for the reader's own messages, a blocked sender's and removed ones. */
export function isIncomingMessage(message: Message, reader: MessageReader): boolean {
  return (
    message.senderId !== reader.userId &&
    !reader.blockedUserIds.includes(message.senderId) &&
    !isMessageRemoved(message)
  );
}

export function countMessagesByChannel(messages: Message[]): UnreadCounts {
  const countsByChannelId: Record<string, number> = {};
  for (const { channelId } of messages) {
    countsByChannelId[channelId] = (countsByChannelId[channelId] ?? 0) + 1;
  }
  return { countsByChannelId, totalCount: messages.length };
}

/** Newest first. A message that is in both lists is taken from `latestMessages`. */
export function mergeMessages(messages: Message[], latestMessages: Message[]): Message[] {
  const messagesById = new Map(
    [...messages, ...latestMessages].map(message => [message.id, message]),
  );
  return [...messagesById.values()].sort(
    (first, second) => second.sentAt - first.sentAt || (first.id < second.id ? 1 : -1),
  );
}

/**
 * Keeps `MAX_UNREAD_MESSAGES` of `messages`, which are newest first. It drops the oldest messages of
 * the busiest channels, so that a quiet channel keeps its badge.
 */
export function limitUnreadMessages(messages: Message[]): Message[] {
  const countsByChannelId = new Map<string, number>();
  const rankedMessages = messages.map(message => {
    const indexInChannel = countsByChannelId.get(message.channelId) ?? 0;
    countsByChannelId.set(message.channelId, indexInChannel + 1);
    return { message, indexInChannel };
  });
  return rankedMessages
    .sort((first, second) => first.indexInChannel - second.indexInChannel)
    .slice(0, MAX_UNREAD_MESSAGES)
    .map(({ message }) => message)
    .sort((first, second) => second.sentAt - first.sentAt);
}
