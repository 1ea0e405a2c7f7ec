export type Role = 'creator' | 'admin' | 'member';

export interface Membership {
  id: string;
  groupId: string;
  userId: string;
  role: Role;
  status: 'active' | 'former';
  displayName: string;
  avatarEmoji?: string | null;
  /** Position in join order, which selects the member's color. */
  colorIndex: number;
  joinedAt: number;
  /** Always `earnedStars - spentStars - contributedStars`. */
  starBalance: number;
  /** Approvals, reversals and adjustments. */
  earnedStars: number;
  /** Paid for individual rewards, less refunds. */
  spentStars: number;
  /** Paid toward group rewards, less refunds. */
  contributedStars: number;
  ledgerEntryCount: number;
  /** True for a child's profile, which an admin manages. */
  isManaged?: boolean;
  /** The `pairedAt` claim of each device that is signed in as this managed member. */
  pairingTimes?: number[];
  /** The member's goal. The reward may have ended since. */
  pinnedRewardId?: string | null;
  /** Sessions that started earlier have no access. A copy, so that the check costs no read. */
  sessionsRevokedAt?: number;
}

const ROLE_RANKS: Record<Role, number> = { member: 0, admin: 1, creator: 2 };

export function getMembershipId(groupId: string, userId: string): string {
  return `${groupId}_${userId}`;
}

/** True for an active member whose role is `requiredRole` or higher. */
export function hasRole(membership: Membership | undefined, requiredRole: Role): boolean {
  return membership?.status === 'active' && ROLE_RANKS[membership.role] >= ROLE_RANKS[requiredRole];
}

/** A deleted account leaves its memberships without a display name. */
export function isAccountDeleted({ displayName }: Pick<Membership, 'displayName'>): boolean {
  return displayName === '';
}
