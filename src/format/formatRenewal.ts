import { isEntitlementActive, type Entitlement } from '@tallystar/domain';
import { formatCalendarDate } from './formatDates';

/** `expiresAt` includes a margin while the subscription is set to renew, so `renewsAt` comes first. */
export function describeRenewal(entitlement: Entitlement, now: number): string {
  const { renewsAt, expiresAt } = entitlement;
  if (!isEntitlementActive(entitlement, now)) {
    return 'Not active';
  }
  if (renewsAt !== null) {
    const date = formatCalendarDate(renewsAt, now);
    return renewsAt > now ? `Renews on ${date}` : `Confirming the renewal of ${date}`;
  }
  return expiresAt === null ? 'Active' : `Ends on ${formatCalendarDate(expiresAt, now)}`;
}
