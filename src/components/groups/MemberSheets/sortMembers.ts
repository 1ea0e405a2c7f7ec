import type { Membership } from '@tallystar/domain';

const ROLE_ORDER: Membership['role'][] = ['creator', 'admin', 'member'];

/** By role, and then by name. */
export function sortMembers(members: Membership[]): Membership[] {
  return [...members].sort(
    (first, second) =>
      ROLE_ORDER.indexOf(first.role) - ROLE_ORDER.indexOf(second.role) ||
      first.displayName.localeCompare(second.displayName),
  );
}
