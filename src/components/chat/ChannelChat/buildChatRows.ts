import type { Message } from '@tallystar/domain';
import { isSameLocalDay } from '../../../format/isSameLocalDay';
import type { ChatAnchor } from '../../../hooks/chat/useChatAnchor';
import type { OutboxEntry } from '../../../redux/outbox/outboxEntry';
import type { MessageEntry } from '../MessageBubble/MessageBubble';

export type MessageRow = MessageEntry & { type: 'message'; key: string };
export type ChatRow =
  | MessageRow
  | { type: 'day'; key: string; time: number }
  | { type: 'anchor'; key: string; anchor: ChatAnchor };

interface ChannelContent {
  channelId: string;
  /** Newest first. */
  messages: Message[];
  hasOlderMessages: boolean;
  /** The outbox's messages of all channels, in order. */
  outboxEntries: OutboxEntry<'message'>[];
  blockedUserIds: string[];
  anchor: ChatAnchor | null;
}

function listEntries({
  channelId,
  messages,
  outboxEntries,
  blockedUserIds,
  anchor,
}: ChannelContent): MessageEntry[] {
  const entries: MessageEntry[] = messages
    .filter(({ id, senderId }) => !blockedUserIds.includes(senderId) || id === anchor?.message.id)
    .map(message => ({ message, time: message.sentAt, outboxEntry: null }))
    .reverse();

  for (const outboxEntry of outboxEntries) {
    const { message } = outboxEntry.content;
    // A message whose acknowledgement was lost is both stored and queued.
    if (message.channelId === channelId && !messages.some(({ id }) => id === message.id)) {
      // The device's clock can be behind the server's.
      const time = Math.max(outboxEntry.queuedAt, entries.at(-1)?.time ?? 0);
      entries.push({ message, time, outboxEntry });
    }
  }
  return entries;
}

/** Oldest first: the stored messages, then the queued ones. Each day and the anchor get a label. */
export function buildChatRows(content: ChannelContent): ChatRow[] {
  return listEntries(content).flatMap((entry, index, entries): ChatRow[] => {
    const row: MessageRow = { ...entry, type: 'message', key: entry.message.id };
    const previousEntry = entries[index - 1];
    // The list anchors its scroll position to the top row, so an older page must not displace it.
    const startsDay = previousEntry
      ? !isSameLocalDay(previousEntry.time, entry.time)
      : !content.hasOlderMessages;
    const labelRows: ChatRow[] = [];
    if (content.anchor?.message.id === row.key) {
      labelRows.push({ type: 'anchor', key: `anchor/${row.key}`, anchor: content.anchor });
    }
    if (startsDay) {
      labelRows.push({ type: 'day', key: `day/${row.key}`, time: entry.time });
    }
    return [...labelRows, row];
  });
}
