import type { Message } from '@tallystar/domain';
import { isSameLocalDay } from '../../../format/isSameLocalDay';
import type { QueuedWrite } from '../../../redux/writeQueue/queuedWrite';
import type { MessageEntry } from '../MessageBubble/MessageBubble';

export type MessageRow = MessageEntry & { type: 'message'; key: string };
export type ChatRow = MessageRow | { type: 'day'; key: string; time: number };

interface ChannelContent {
  channelId: string;
  /** Newest first. */
  messages: Message[];
  hasOlderMessages: boolean;
  /** The whole write queue, in order. */
  queuedWrites: QueuedWrite[];
  blockedUserIds: string[];
}

function listEntries({
  channelId,
  messages,
  queuedWrites,
  blockedUserIds,
}: ChannelContent): MessageEntry[] {
  const entries: MessageEntry[] = messages
    .filter(({ senderId }) => !blockedUserIds.includes(senderId))
    .map(message => ({ message, time: message.sentAt, write: null }))
    .reverse();

  for (const write of queuedWrites) {
    const message = write.content.type === 'message' ? write.content.message : null;
    // A message whose acknowledgement was lost is both stored and queued.
    if (message?.channelId === channelId && !messages.some(({ id }) => id === message.id)) {
      // The device's clock can be behind the server's.
      const time = Math.max(write.queuedAt, entries.at(-1)?.time ?? 0);
      entries.push({ message, time, write });
    }
  }
  return entries;
}

/** Oldest first: the stored messages and then the queued ones, with a row before each day. */
export function buildChatRows(content: ChannelContent): ChatRow[] {
  return listEntries(content).flatMap((entry, index, entries): ChatRow[] => {
    const row: MessageRow = { ...entry, type: 'message', key: entry.message.id };
    const previousEntry = entries[index - 1];
    // The list anchors its scroll position to the top row, so an older page must not displace it.
    const startsDay = previousEntry
      ? !isSameLocalDay(previousEntry.time, entry.time)
      : !content.hasOlderMessages;
    return startsDay ? [{ type: 'day', key: `day/${row.key}`, time: entry.time }, row] : [row];
  });
}
