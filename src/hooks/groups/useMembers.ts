import { numberDuplicateNames, type Membership } from '@tallystar/domain';
import { useCallback, useMemo } from 'react';
import { buildActiveMembersQuery } from '../../queries/groupQueries';
import { useUserId } from '../common/useUserId';
import { useQuery, type LoadState } from '../data/useQuery';

/** How a person appears in a group. It includes the props of `Avatar`. */
export interface MemberIdentity {
  name: string;
  colorIndex: number | null;
  avatarEmoji: string | null;
  /** "You" for the user, and otherwise `name`. */
  label: string;
}

export interface MembersState extends LoadState {
  /** The active members in join order, each with a distinct name. */
  members: Membership[];
  getMember(userId: string): MemberIdentity;
}

export function useMembers(groupId: string): MembersState {
  const myUserId = useUserId();
  const { documents, status, retry } = useQuery(buildActiveMembersQuery(groupId));
  const members = useMemo(() => numberDuplicateNames(documents), [documents]);
  const unknownName = status === 'ready' ? 'Former member' : '…';

  const getMember = useCallback(
    (userId: string) => {
      const member = members.find(candidate => candidate.userId === userId);
      const name = member?.displayName ?? unknownName;
      return {
        name,
        colorIndex: member?.colorIndex ?? null,
        avatarEmoji: member?.avatarEmoji ?? null,
        label: userId === myUserId ? 'You' : name,
      };
    },
    [members, myUserId, unknownName],
  );

  return { members, getMember, status, retry };
}
