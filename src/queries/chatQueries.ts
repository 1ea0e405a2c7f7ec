import { MESSAGE_PAGE_SIZE, RECENT_MESSAGE_COUNT } from '@tallystar/domain';
import type { DocumentQuery, PagedQuery } from '../services/database/DocumentQuery';

export function buildChannelMessagesQuery(
  groupId: string,
  channelId: string,
): PagedQuery<'messages'> {
  return {
    collection: 'messages',
    groupId,
    where: [['channelId', '==', channelId]],
    orderBy: 'sentAt',
    limit: MESSAGE_PAGE_SIZE,
  };
}

/** The newest messages of all channels of the group. */
export function buildRecentMessagesQuery(groupId: string): DocumentQuery<'messages'> {
  return { collection: 'messages', groupId, orderBy: 'sentAt', limit: RECENT_MESSAGE_COUNT };
}

/** The latest tombstones. Ordering by a field excludes the documents that lack it. */
export function buildRemovedMessagesQuery(groupId: string): DocumentQuery<'messages'> {
  return { collection: 'messages', groupId, orderBy: 'removedAt', limit: MESSAGE_PAGE_SIZE };
}
