import { DomainError, hasRole, type Group, type Membership, type Role } from '@tallystar/domain';

/** Returns `group` and `membership` if `userId` may run a command that needs `requiredRole`. */
export function authorizeMember(
  { groupId, userId }: Pick<Membership, 'groupId' | 'userId'>,
  requiredRole: Role,
  group: Group | undefined,
  membership: Membership | undefined,
): { group: Group; membership: Membership } {
  if (!group || !membership || !hasRole(membership, requiredRole)) {
    throw new DomainError(
      'FORBIDDEN',
      `userId=${userId} lacks role=${requiredRole} in groupId=${groupId}`,
    );
  }
  if (group.isDeleting) {
    throw new DomainError('GROUP_DELETING', `groupId=${groupId} is being deleted`);
  }
  return { group, membership };
}
