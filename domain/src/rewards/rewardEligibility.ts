import { DomainError } from '../common';
import { hasRole, type Group, type Membership } from '../groups';
import type { Reward } from './reward';

export function isEligible({ eligibleUserIds }: Reward, userId: string): boolean {
  return eligibleUserIds === null || eligibleUserIds.includes(userId);
}

/** Admins see every reward, and other members those that they are eligible for. */
export function listVisibleRewards(rewards: Reward[], membership: Membership): Reward[] {
  return hasRole(membership, 'admin')
    ? rewards
    : rewards.filter(reward => isEligible(reward, membership.userId));
}

export function findEligibilityError(reward: Reward, userId: string): DomainError | null {
  return isEligible(reward, userId)
    ? null
    : new DomainError('NOT_ELIGIBLE', `userId=${userId} is not eligible for rewardId=${reward.id}`);
}

/** A former member may stay in the list, which applies again if they rejoin, but is never added. */
export function findEligibleUserIdsError(
  group: Group,
  eligibleUserIds: string[] | null,
  previousUserIds: string[] | null = null,
): DomainError | null {
  const allowedUserIds = [...group.memberIds, ...(previousUserIds ?? [])];
  const unknownUserId = eligibleUserIds?.find(userId => !allowedUserIds.includes(userId));
  if (unknownUserId === undefined) {
    return null;
  }
  const message = `userId=${unknownUserId} is not a member of groupId=${group.id}`;
  return new DomainError('INVALID_INPUT', message, { field: 'eligibleUserIds' });
}
