import {
  deriveReadTimes,
  isMessageRead,
  mergeMessages,
  RECENT_MESSAGE_COUNT_V1,
  type Message,
} from '@tallystar/domain';
import { buildChannelMessagesQuery } from '../../queries/chatQueries';
import { getQueryKey, type QueryResult } from '../queryCache/queryCacheSlice';
import { listCachedDocuments } from './listCachedDocuments';

// Format 1 cached each group's recent messages, from which it completed each channel's page and
// counted the unread messages.

function isRecentResult({ query }: QueryResult): boolean {
  return query.collection === 'messages' && query.orderBy === 'sentAt' && !query.where;
}

/** A page for each channel that has one of the group's recent messages. */
function buildChannelPages(recentResult: QueryResult, results: QueryResult[]): QueryResult[] {
  const recentMessages = listCachedDocuments([recentResult], 'messages');
  // The result has every message of the group from this time on.
  const startTime = recentMessages[RECENT_MESSAGE_COUNT_V1 - 1]?.sentAt ?? 0;
  const groupIdsByChannelId = new Map(
    recentMessages.map(({ channelId, groupId }) => [channelId, groupId]),
  );

  return [...groupIdsByChannelId].map(([channelId, groupId]) => {
    const query = buildChannelMessagesQuery(groupId, channelId);
    const id = getQueryKey(query);
    const pageResults = results.filter(result => result.id === id);
    const pageMessages = listCachedDocuments(pageResults, 'messages');
    const hasGap = (pageMessages[0]?.sentAt ?? 0) < startTime;
    const documents = mergeMessages(
      hasGap ? [] : pageMessages,
      recentMessages.filter(message => message.channelId === channelId),
    );
    return { ...recentResult, id, query, documents, ...(hasGap && { isPartial: true }) };
  });
}

/** `results` with the recent messages merged into each channel's page. */
export function mergeRecentMessages(results: QueryResult[]): QueryResult[] {
  const pages = results
    .filter(isRecentResult)
    .flatMap(result => buildChannelPages(result, results));
  const otherResults = results.filter(result => !pages.some(({ id }) => id === result.id));
  return [...otherResults, ...pages];
}

/** The messages that are unread unless the device has a read mark for them, newest first. */
export function listUnreadMessages(results: QueryResult[], userId: string): Message[] {
  return results
    .filter(isRecentResult)
    .map(result => {
      const messages = listCachedDocuments([result], 'messages');
      const readTimes = deriveReadTimes(messages, userId);
      return messages.filter(message => !isMessageRead(message, readTimes));
    })
    .reduce(mergeMessages, []);
}
