import { RECENT_MESSAGE_COUNT, type Channel, type Message } from '@tallystar/domain';
import { useMemo, useState } from 'react';
import {
  buildChannelMessagesQuery,
  buildRecentMessagesQuery,
  buildRemovedMessagesQuery,
} from '../../queries/chatQueries';
import { usePagedQuery, type PagingState } from '../data/usePagedQuery';
import { useQuery, type QueryState } from '../data/useQuery';
import { mergeRecentMessages } from './mergeRecentMessages';

/** By message id. It keeps the tombstones that have left the bounded query. */
function useTombstones(groupId: string): Map<string, Message> {
  const { documents } = useQuery(buildRemovedMessagesQuery(groupId));
  const [tombstones, setTombstones] = useState(new Map<string, Message>());
  if (documents.some(({ id }) => !tombstones.has(id))) {
    const messages = [...tombstones.values(), ...documents];
    setTombstones(new Map(messages.map(message => [message.id, message])));
  }
  return tombstones;
}

/** The channel's stored messages, newest first and without a gap. */
export function useChannelMessages({
  groupId,
  channelId,
}: Channel): QueryState<Message> & PagingState {
  const pages = usePagedQuery(buildChannelMessagesQuery(groupId, channelId));
  const recent = useQuery(buildRecentMessagesQuery(groupId));
  const tombstones = useTombstones(groupId);

  const documents = useMemo(() => {
    const recentMessages = recent.documents.filter(message => message.channelId === channelId);
    // Older pages have no listener, so a removal reaches them through its tombstone.
    return mergeRecentMessages(pages.documents, recentMessages).map(
      message => tombstones.get(message.id) ?? message,
    );
  }, [channelId, pages.documents, recent.documents, tombstones]);

  const hasWholeHistory =
    recent.status === 'ready' && recent.documents.length < RECENT_MESSAGE_COUNT;
  return { ...pages, documents, status: hasWholeHistory ? 'ready' : pages.status };
}
