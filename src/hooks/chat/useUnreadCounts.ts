import { countUnreadMessages, type UnreadCounts } from '@tallystar/domain';
import { useMemo } from 'react';
import { buildRecentMessagesQuery } from '../../queries/chatQueries';
import { selectReadMarks } from '../../redux/chat/channelsSlice';
import { useAppSelector } from '../common/storeHooks';
import { useUserId } from '../common/useUserId';
import { useQuery } from '../data/useQuery';
import { useGroup } from '../groups/useGroup';
import { useBlockedUserIds } from './useBlockedUserIds';

/** The unread messages of the group's own channel and of its tasks' channels. */
export function useUnreadCounts(groupId: string): UnreadCounts {
  const userId = useUserId();
  const joinedAt = useGroup(groupId).membership?.joinedAt ?? 0;
  const blockedUserIds = useBlockedUserIds();
  const readMarks = useAppSelector(selectReadMarks);
  const { documents: messages } = useQuery(buildRecentMessagesQuery(groupId));
  return useMemo(
    () => countUnreadMessages(messages, { userId, joinedAt, blockedUserIds, readMarks }),
    [messages, userId, joinedAt, blockedUserIds, readMarks],
  );
}
