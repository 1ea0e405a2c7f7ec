import { countMessagesByChannel, type UnreadCounts } from '@tallystar/domain';
import { useMemo } from 'react';
import { useIncomingMessages } from './useIncomingMessages';

/** The unread messages of the group's own channel and of its tasks' channels. */
export function useUnreadCounts(groupId: string): UnreadCounts {
  const messages = useIncomingMessages(groupId);
  return useMemo(() => countMessagesByChannel(messages), [messages]);
}
