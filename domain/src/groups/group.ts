import type { EntitlementStatus } from '../plans';

export const MAX_GROUP_NAME_LENGTH = 60;
export const DEFAULT_GROUP_EMOJI = '🏡';

export interface Group {
  id: string;
  name: string;
  emoji: string;
  creatorId: string;
  createdAt: number;
  /** A copy of the creator's entitlement. */
  entitlement: EntitlementStatus;
  /** Every active member. Commands address notifications from it without a query. */
  memberIds: string[];
  /** The creator and the admins. */
  adminIds: string[];
  nextColorIndex: number;
  /** True from the first step of `deleteGroup`. Every other command is then rejected. */
  isDeleting: boolean;
}
