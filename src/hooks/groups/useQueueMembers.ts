import { getMembershipId, isAccountDeleted } from '@tallystar/domain';
import { useCallback } from 'react';
import { useQuery } from '../data/useQuery';
import { useMembers, type MembersState } from './useMembers';

/**
 * `useMembers` for an admin's queue. It names the former members among `pendingUserIds`, who have
 * a pending submission or a waiting redemption, unless their account was deleted.
 */
export function useQueueMembers(groupId: string, pendingUserIds: string[]): MembersState {
  const { getMember: getActiveMember, ...state } = useMembers(groupId);
  const formerUserIds = [...new Set(pendingUserIds)].filter(
    userId => state.status === 'ready' && !state.members.some(member => member.userId === userId),
  );
  const formerMembers = useQuery<'memberships'>(
    formerUserIds.map(userId => ({
      collection: 'memberships',
      groupId,
      documentId: getMembershipId(groupId, userId),
    })),
  ).documents;

  const getMember = useCallback(
    (userId: string) => {
      const member = formerMembers.find(candidate => candidate.userId === userId);
      if (!member || isAccountDeleted(member)) {
        return getActiveMember(userId);
      }
      const name = `${member.displayName} (Former member)`;
      return { ...getActiveMember(userId), name, label: name };
    },
    [formerMembers, getActiveMember],
  );

  return { ...state, getMember };
}
