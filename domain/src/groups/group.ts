import type { Absence } from '../absences/absence';
import type { EntitlementStatus } from '../plans';

export const MAX_GROUP_NAME_LENGTH = 60;
export const DEFAULT_GROUP_EMOJI = '🏡';
export const DEFAULT_TIME_ZONE = 'UTC';

export interface Group {
  id: string;
  name: string;
  emoji: string;
  creatorId: string;
  createdAt: number;
  /** The IANA zone of the group's due days, absences and statistics. */
  timeZone: string;
  /** False while `timeZone` is only the default. An admin's app then sets it. */
  isTimeZoneSet: boolean;
  /** The editor's initial `approvalRequired` for a new task. */
  isApprovalRequiredByDefault: boolean;
  /** Current, future and recently ended ones. The statistics keep older ones. */
  absences: Absence[];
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
