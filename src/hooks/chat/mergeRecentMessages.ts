import type { Message } from '@tallystar/domain';

/**
 * Adds the messages that the group's listener has and the channel's own pages lack. When the two do
 * not overlap, the messages between them are unknown, so the pages are left out. Both lists hold
 * one channel's messages, newest first.
 */
export function mergeRecentMessages(
  pagedMessages: Message[],
  recentMessages: Message[],
): Message[] {
  const [newestPagedMessage] = pagedMessages;
  const overlapIndex = recentMessages.findIndex(({ id }) => id === newestPagedMessage?.id);
  if (overlapIndex !== -1) {
    return [...recentMessages.slice(0, overlapIndex), ...pagedMessages];
  }
  const arePagesOutdated = (recentMessages[0]?.sentAt ?? 0) > (newestPagedMessage?.sentAt ?? 0);
  return arePagesOutdated ? recentMessages : pagedMessages;
}
