export type BillingStore = 'appStore' | 'playStore';

/** The iOS bundle id and the Android package name. */
export const APPLICATION_ID = 'app.tallystar';

/** The auto-renewing subscription. Both stores list it under this id. */
export const PREMIUM_PRODUCT_ID = 'app.tallystar.premium';

export interface EntitlementStatus {
  active: boolean;
  expiresAt: number | null;
}

export interface Entitlement extends EntitlementStatus {
  id: string;
  userId: string;
  billingStore: BillingStore;
  /** The renewal date to show; `expiresAt` includes a margin. Null unless set to renew. */
  renewsAt: number | null;
  /** Bought in a store's test environment, as by App Review, so nobody was charged. */
  isSandbox: boolean;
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

const NO_ENTITLEMENT: EntitlementStatus = { active: false, expiresAt: null };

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

/**
 * What a group stores of its creator's entitlement. `previousStatus` is what it stored so far. A
 * free group has an expiry date only if it has had Premium.
 */
export function getGroupEntitlement(
  creatorEntitlement: EntitlementStatus | undefined,
  now: number,
  previousStatus = NO_ENTITLEMENT,
): EntitlementStatus {
  const status = copyEntitlementStatus(creatorEntitlement);
  if (isEntitlementActive(status, now)) {
    return status;
  }
  if (isEntitlementActive(previousStatus, now)) {
    return { active: status.active, expiresAt: status.expiresAt ?? now };
  }
  return { active: false, expiresAt: previousStatus.expiresAt };
}

/** The active candidate that expires last or, when none is active, the one that expired last. */
export function selectBestEntitlement<Candidate extends EntitlementStatus>(
  candidates: Candidate[],
  now: number,
): Candidate | undefined {
  const latestFirst = [...candidates].sort((a, b) => (b.expiresAt ?? 0) - (a.expiresAt ?? 0));
  return latestFirst.find(candidate => isEntitlementActive(candidate, now)) ?? latestFirst[0];
}

export function isPremiumGroup(group: { entitlement: EntitlementStatus }, now: number): boolean {
  return isEntitlementActive(group.entitlement, now);
}

export function getPlanLimits(group: { entitlement: EntitlementStatus }, now: number): PlanLimits {
  return isPremiumGroup(group, now) ? PREMIUM_PLAN_LIMITS : FREE_PLAN_LIMITS;
}
