import { numberMemberName, type Membership } from '@tallystar/domain';
import { useBlockedUserIds } from '../../../hooks/chat/useBlockedUserIds';
import { useQuery } from '../../../hooks/data/useQuery';
import { useMyMemberships } from '../../../hooks/groups/useMyMemberships';
import { useAppendOnlyList } from '../../../hooks/ui/useAppendOnlyList';
import { buildActiveMembersQuery } from '../../../queries/groupQueries';

export interface BlockedMember {
  /** Their user id. */
  id: string;
  name: string;
  colorIndex: number | null;
  avatarEmoji: string | null;
  isBlocked: boolean;
}

/** The membership of `userId` in any of the groups of `members`, named as in that group. */
function findMember(members: Membership[], userId: string): Membership | undefined {
  const member = members.find(candidate => candidate.userId === userId);
  const groupMembers = members.filter(({ groupId }) => groupId === member?.groupId);
  return member && numberMemberName(member, groupMembers);
}

/** Includes those who were unblocked since mounting, so that no row moves under a finger. */
export function useBlockedMembers(): BlockedMember[] {
  const blockedUserIds = useBlockedUserIds();
  const listedUsers = useAppendOnlyList(blockedUserIds.map(id => ({ id })));
  const members = useQuery(
    useMyMemberships().documents.map(({ groupId }) => buildActiveMembersQuery(groupId)),
  );
  const unknownName = members.status === 'ready' ? 'Former member' : '…';

  return listedUsers.map(({ item: { id } }) => {
    const member = findMember(members.documents, id);
    return {
      id,
      name: member?.displayName ?? unknownName,
      colorIndex: member?.colorIndex ?? null,
      avatarEmoji: member?.avatarEmoji ?? null,
      isBlocked: blockedUserIds.includes(id),
    };
  });
}
