import type { Message } from '@tallystar/domain';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { buildReadMarksQuery } from '../../queries/chatQueries';
import { selectUnreadMessages } from '../../redux/chat/chatSelectors';
import { subscribeToNewMessages } from '../../redux/chat/subscribeToNewMessages';
import { useAppDispatch, useAppSelector } from '../common/storeHooks';
import { useUserId } from '../common/useUserId';
import { useQuery } from '../data/useQuery';
import { useMyMemberships } from '../groups/useMyMemberships';

/** The group's messages after their channel's read mark, from any sender, newest first. */
export function useUnreadMessages(groupId: string): Message[] {
  const dispatch = useAppDispatch();
  const readMarks = useQuery(buildReadMarksQuery(groupId, useUserId()));
  const isMember = useMyMemberships().documents.some(membership => membership.groupId === groupId);
  const canSubscribe = isMember && readMarks.status === 'ready';

  useEffect(
    () => (canSubscribe ? dispatch(subscribeToNewMessages(groupId)) : undefined),
    [canSubscribe, dispatch, groupId],
  );

  return useAppSelector(state => selectUnreadMessages(state, groupId), shallowEqual);
}
