import { DomainError } from '../common';
import { getPlanLimits } from '../plans';
import type { Group } from './group';
import { hasRole, type Membership } from './membership';

export const MAX_GROUPS_PER_USER = 50;

/** Why a user with `groupCount` active memberships cannot create or join another group. */
export function findGroupLimitError(groupCount: number): DomainError | null {
  if (groupCount >= MAX_GROUPS_PER_USER) {
    return new DomainError(
      'GROUP_LIMIT',
      `groupCount=${groupCount} has reached maxGroups=${MAX_GROUPS_PER_USER}`,
      { maxGroups: MAX_GROUPS_PER_USER },
    );
  }
  return null;
}

export function findGroupFullError(group: Group, now: number): DomainError | null {
  const memberCount = group.memberIds.length;
  const { maxMembers } = getPlanLimits(group, now);
  if (memberCount >= maxMembers) {
    return new DomainError(
      'GROUP_FULL',
      `memberCount=${memberCount} has reached maxMembers=${maxMembers}`,
      { maxMembers },
    );
  }
  return null;
}

export function findLeaveGroupError({ role, userId, groupId }: Membership): DomainError | null {
  if (role === 'creator') {
    return new DomainError(
      'CREATOR_MUST_TRANSFER',
      `userId=${userId} is the creator of groupId=${groupId}`,
    );
  }
  return null;
}

/** Whether `actor` may promote, demote or remove `target`, or transfer the creator role to them. */
export function findManageMemberError(actor: Membership, target: Membership): DomainError | null {
  if (!hasRole(actor, 'creator')) {
    return new DomainError('FORBIDDEN', `role=${actor.role} cannot manage members`);
  }
  if (target.status === 'former') {
    return new DomainError('NOT_FOUND', `userId=${target.userId} has status=former`);
  }
  // As with leaving, any of these actions on the creator would leave the group without one.
  return findLeaveGroupError(target);
}
