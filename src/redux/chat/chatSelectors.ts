import {
  applyReadMark,
  INITIAL_READ_TIMES,
  isMessageRead,
  type Message,
  type ReadTimes,
} from '@tallystar/domain';
import { buildReadMarksQuery } from '../../queries/chatQueries';
import { selectMyMemberships } from '../groups/membershipSelectors';
import { selectQueuedReadMarks } from '../outbox/outboxSelectors';
import { selectQueryDocuments } from '../queryCache/queryCacheSelectors';
import { getQueryKey } from '../queryCache/queryCacheSlice';
import { selectUserId } from '../session/sessionSlice';
import type { RootState } from '../store';

/** The account's read marks, with those that are still in the outbox. */
export function selectReadTimes(state: RootState, groupId: string): ReadTimes {
  const queryKey = getQueryKey(buildReadMarksQuery(groupId, selectUserId(state)));
  const savedTimes = selectQueryDocuments<'readMarks'>(state, queryKey)?.[0] ?? INITIAL_READ_TIMES;
  return selectQueuedReadMarks(state)
    .filter(readMark => readMark.groupId === groupId)
    .reduce(applyReadMark, savedTimes);
}

/** The group's messages after their channel's read mark, from any sender, newest first. */
export function selectUnreadMessages(state: RootState, groupId: string): Message[] {
  const readTimes = selectReadTimes(state, groupId);
  return state.newMessages.messages.filter(
    message => message.groupId === groupId && !isMessageRead(message, readTimes),
  );
}

/** Each message up to this `sentAt` is received, read, or from before the user joined. */
export function selectReceivedTime(state: RootState, groupId: string): number {
  return Math.max(
    state.newMessages.receivedTimes[groupId] ?? 0,
    selectReadTimes(state, groupId).groupReadTime,
    selectMyMemberships(state).find(membership => membership.groupId === groupId)?.joinedAt ?? 0,
  );
}

/** Includes those that have just been read, so that they stay in a chat that is open offline. */
export function selectNewChannelMessages(state: RootState, channelId: string): Message[] {
  return state.newMessages.messages.filter(message => message.channelId === channelId);
}
