export type BillingStore = 'appStore' | 'playStore';

export interface EntitlementStatus {
  active: boolean;
  expiresAt: number | null;
}

export interface Entitlement extends EntitlementStatus {
  id: string;
  userId: string;
  billingStore: BillingStore;
}

export interface PlanLimits {
  maxMembers: number;
  maxOpenTasks: number;
  maxCalendarExports: number;
}

export const FREE_PLAN_LIMITS: PlanLimits = {
  maxMembers: 5,
  maxOpenTasks: 10,
  maxCalendarExports: 3,
};

export const PREMIUM_PLAN_LIMITS: PlanLimits = {
  maxMembers: 50,
  maxOpenTasks: Infinity,
  maxCalendarExports: Infinity,
};

/** The part of a creator's entitlement that each of their groups stores. */
export function copyEntitlementStatus(
  entitlement: EntitlementStatus | undefined,
): EntitlementStatus {
  return { active: entitlement?.active ?? false, expiresAt: entitlement?.expiresAt ?? null };
}

export function isEntitlementActive(
  { active, expiresAt }: EntitlementStatus,
  now: number,
): boolean {
  return active && (expiresAt === null || expiresAt > now);
}

export function isPremiumGroup(group: { entitlement: EntitlementStatus }, now: number): boolean {
  return isEntitlementActive(group.entitlement, now);
}

export function getPlanLimits(group: { entitlement: EntitlementStatus }, now: number): PlanLimits {
  return isPremiumGroup(group, now) ? PREMIUM_PLAN_LIMITS : FREE_PLAN_LIMITS;
}
