import { DAY_MS } from '../common';
import { FREE_PLAN_LIMITS, isPremiumGroup, type EntitlementStatus } from './plan';

const RECENT_LAPSE_MS = 14 * DAY_MS;

export interface PlanUsage {
  memberCount: number;
  openTaskCount: number;
  /** The group rewards that are still collecting stars. */
  groupRewardCount: number;
}

function exceedsFreePlan({ memberCount, openTaskCount, groupRewardCount }: PlanUsage): boolean {
  return (
    memberCount > FREE_PLAN_LIMITS.maxMembers ||
    openTaskCount > FREE_PLAN_LIMITS.maxOpenTasks ||
    groupRewardCount > 0
  );
}

/** False for a group that has Premium, or has never had it. */
export function hasPremiumEnded(group: { entitlement: EntitlementStatus }, now: number): boolean {
  return group.entitlement.expiresAt !== null && !isPremiumGroup(group, now);
}

/** True for a group that lost Premium recently, or still has more than the free plan allows. */
export function hasPremiumLapsed(
  group: { entitlement: EntitlementStatus },
  usage: PlanUsage,
  now: number,
): boolean {
  const { expiresAt } = group.entitlement;
  const isRecent = expiresAt !== null && now - expiresAt < RECENT_LAPSE_MS;
  return hasPremiumEnded(group, now) && (isRecent || exceedsFreePlan(usage));
}
