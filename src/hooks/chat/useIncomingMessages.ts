import { isIncomingMessage, type Message } from '@tallystar/domain';
import { useMemo } from 'react';
import { useUserId } from '../common/useUserId';
import { useBlockedUserIds } from './useBlockedUserIds';
import { useUnreadMessages } from './useUnreadMessages';

/** The group's unread messages that badges count, newest first. */
export function useIncomingMessages(groupId: string): Message[] {
  const userId = useUserId();
  const blockedUserIds = useBlockedUserIds();
  const messages = useUnreadMessages(groupId);
  return useMemo(
    () => messages.filter(message => isIncomingMessage(message, { userId, blockedUserIds })),
    [blockedUserIds, messages, userId],
  );
}
