import { hasRole, type Group, type Membership } from '@tallystar/domain';
import { useDocument } from '../data/useDocument';
import type { LoadState } from '../data/useQuery';
import { useMyMemberships } from './useMyMemberships';

interface GroupState extends LoadState {
  group: Group | null;
  /** The user's own, with their role and star balance. */
  membership: Membership | undefined;
  /** True for the creator too. */
  isAdmin: boolean;
  isCreator: boolean;
}

export function useGroup(groupId: string): GroupState {
  const { document: group, status, retry } = useDocument('groups', groupId, groupId);
  const memberships = useMyMemberships();
  const membership = memberships.documents.find(candidate => candidate.groupId === groupId);
  return {
    group,
    membership,
    isAdmin: hasRole(membership, 'admin'),
    isCreator: hasRole(membership, 'creator'),
    status: memberships.status === 'ready' ? status : memberships.status,
    retry,
  };
}
