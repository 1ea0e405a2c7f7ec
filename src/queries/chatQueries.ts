import { getReadMarksId, MESSAGE_PAGE_SIZE } from '@tallystar/domain';
import type {
  DocumentQuery,
  PagedQuery,
  QueryDefinition,
} from '../services/database/DocumentQuery';

export const NEW_MESSAGE_PAGE_SIZE = 100;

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

function buildChangesQuery(
  groupId: string,
  timeField: 'sentAt' | 'removedAt',
  startTime: number,
): PagedQuery<'messages'> {
  return {
    collection: 'messages',
    groupId,
    where: [[timeField, '>', startTime]],
    orderBy: timeField,
    limit: NEW_MESSAGE_PAGE_SIZE,
  };
}

/** The messages of all the group's channels that were sent after `startTime`. */
export function buildNewMessagesQuery(groupId: string, startTime: number): PagedQuery<'messages'> {
  return buildChangesQuery(groupId, 'sentAt', startTime);
}

/** The tombstones of the group's messages that were removed after `startTime`. */
export function buildRemovedMessagesQuery(
  groupId: string,
  startTime: number,
): PagedQuery<'messages'> {
  return buildChangesQuery(groupId, 'removedAt', startTime);
}

/** The `startTime` of a query for the group's new or removed messages, and otherwise undefined. */
export function getMessageStartTime(query: QueryDefinition, groupId: string): number | undefined {
  const [, operator, value] = query.where?.[0] ?? [];
  const isMatch = query.collection === 'messages' && query.groupId === groupId && operator === '>';
  return isMatch ? Number(value) : undefined;
}

export function buildReadMarksQuery(groupId: string, userId: string): DocumentQuery<'readMarks'> {
  return { collection: 'readMarks', groupId, documentId: getReadMarksId(userId, groupId) };
}
