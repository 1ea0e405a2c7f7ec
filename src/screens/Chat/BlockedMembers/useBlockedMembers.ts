import { numberMemberName, type Membership } from '@tallystar/domain';
import { useBlockedUserIds } from '../../../hooks/chat/useBlockedUserIds';
import { useQuery, type LoadState } from '../../../hooks/data/useQuery';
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

interface BlockedMembersState extends LoadState {
  /** Empty until each of them is either found in a group or known to be a former member. */
  members: BlockedMember[];
}

/** The membership of `userId` in any of the groups of `members`, named as in that group. */
function findMember(members: Membership[], userId: string): Membership | undefined {
  const member = members.find(candidate => candidate.userId === userId);
  const groupMembers = members.filter(({ groupId }) => groupId === member?.groupId);
  return member && numberMemberName(member, groupMembers);
}

/** Includes those who were unblocked since mounting, so that no row moves under a finger. */
export function useBlockedMembers(): BlockedMembersState {
  const blockedUserIds = useBlockedUserIds();
  const listedUsers = useAppendOnlyList(blockedUserIds.map(id => ({ id })));
  const memberships = useMyMemberships();
  const activeMembers = useQuery(
    memberships.documents.map(({ groupId }) => buildActiveMembersQuery(groupId)),
  );
  const { status, retry } = memberships.status === 'ready' ? activeMembers : memberships;
  const hasUnknownUser = listedUsers.some(
    ({ item }) => !findMember(activeMembers.documents, item.id),
  );
  if (hasUnknownUser && status !== 'ready') {
    return { members: [], status, retry };
  }

  const members = listedUsers.map(({ item: { id } }) => {
    const member = findMember(activeMembers.documents, id);
    return {
      id,
      name: member?.displayName ?? 'Former member',
      colorIndex: member?.colorIndex ?? null,
      avatarEmoji: member?.avatarEmoji ?? null,
      isBlocked: blockedUserIds.includes(id),
    };
  });
  return { members, status: 'ready', retry };
}
