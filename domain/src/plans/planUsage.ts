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

/**
 * True for a free group whose entitlement ended recently, or that has more than the free plan
 * allows. Only the latter reveals a transfer to a creator who has never subscribed.
 */
export function hasPremiumLapsed(
  group: { entitlement: EntitlementStatus },
  usage: PlanUsage,
  now: number,
): boolean {
  const { expiresAt } = group.entitlement;
  const hasEndedRecently = expiresAt !== null && now - expiresAt < RECENT_LAPSE_MS;
  return !isPremiumGroup(group, now) && (hasEndedRecently || exceedsFreePlan(usage));
}
