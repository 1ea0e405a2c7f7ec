import { mergeMessages, MESSAGE_PAGE_SIZE, type Channel, type Message } from '@tallystar/domain';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { buildChannelMessagesQuery } from '../../queries/chatQueries';
import { selectNewChannelMessages } from '../../redux/chat/chatSelectors';
import { useAppSelector } from '../common/storeHooks';
import { usePagedQuery, type PagingState } from '../data/usePagedQuery';
import type { QueryState } from '../data/useQuery';
import { useBlockedUserIds } from './useBlockedUserIds';

/** About one screen of messages. */
const MIN_VISIBLE_MESSAGES = 10;
/** Beyond this many messages, a page loads only at the user's request. */
const MAX_PRELOADED_MESSAGES = 20 * MESSAGE_PAGE_SIZE;

export interface ChannelMessages extends QueryState<Message>, PagingState {
  /** True while the pages down to `anchorMessage` are loading and it is not among `documents`. */
  isAnchorLoading: boolean;
  /** True when the first page cannot load, so that `documents` has only the stored new messages. */
  isHistoryMissing: boolean;
}

/**
 * The channel's messages, newest first, with the new ones that the device has stored. It loads the
 * pages down to `anchorMessage`, and past those that blocked senders fill.
 */
export function useChannelMessages(
  { groupId, channelId }: Channel,
  anchorMessage: Message | undefined,
): ChannelMessages {
  const pages = usePagedQuery(buildChannelMessagesQuery(groupId, channelId));
  const blockedUserIds = useBlockedUserIds();
  const newMessages = useAppSelector(
    state => selectNewChannelMessages(state, channelId),
    shallowEqual,
  );
  const documents = useMemo(
    () => mergeMessages(newMessages, pages.documents),
    [newMessages, pages.documents],
  );

  const loadedCount = pages.documents.length;
  const visibleCount = documents.filter(
    ({ senderId }) => !blockedUserIds.includes(senderId),
  ).length;
  const isAnchorOlder =
    !!anchorMessage && pages.documents.every(({ sentAt }) => sentAt > anchorMessage.sentAt);
  const shouldLoadMore =
    pages.hasMore &&
    loadedCount < MAX_PRELOADED_MESSAGES &&
    (isAnchorOlder || visibleCount < MIN_VISIBLE_MESSAGES);

  const loadMore = useEffectEvent(pages.loadMore);
  useEffect(() => {
    if (shouldLoadMore) {
      loadMore();
    }
  }, [loadedCount, shouldLoadMore]);

  const isAnchorMissing = !!anchorMessage && !documents.some(({ id }) => id === anchorMessage.id);
  const isLoading = pages.status === 'loading' || (shouldLoadMore && !pages.loadMoreError);
  return {
    ...pages,
    documents,
    isAnchorLoading: isAnchorMissing && isLoading,
    isHistoryMissing: pages.status === 'offline' || pages.status === 'failed',
  };
}
