import { DomainError } from '../common';
import type { Group, Membership } from '../groups';

/** Nobody decides on their own stars, unless they are the group's only admin. */
export function findSelfApprovalError(
  userId: string,
  adminId: string,
  { adminIds }: Pick<Group, 'adminIds'>,
): DomainError | null {
  if (userId !== adminId || adminIds.length <= 1) {
    return null;
  }
  return new DomainError(
    'SELF_APPROVAL',
    `adminId=${adminId} is the recipient, and the group has adminCount=${adminIds.length}`,
  );
}

/** Why a reversal or an adjustment cannot add `delta` to the balance of `membership`. */
export function findBalanceError({ starBalance }: Membership, delta: number): DomainError | null {
  const missingStars = -(starBalance + delta);
  if (missingStars <= 0) {
    return null;
  }
  return new DomainError(
    'INSUFFICIENT_STARS',
    `delta=${delta} exceeds starBalance=${starBalance}`,
    { missingStars, starBalance, deductedStars: -delta },
  );
}

export function findAdjustBalanceError(
  membership: Membership,
  delta: number,
  adminId: string,
  group: Pick<Group, 'adminIds'>,
): DomainError | null {
  const { userId, status } = membership;
  if (status !== 'active') {
    return new DomainError('NOT_FOUND', `userId=${userId} has status=${status}`);
  }
  return findSelfApprovalError(userId, adminId, group) ?? findBalanceError(membership, delta);
}
