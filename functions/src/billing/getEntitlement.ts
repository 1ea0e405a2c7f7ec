import {
  copyEntitlementStatus,
  isEntitlementActive,
  type EntitlementStatus,
} from '@tallystar/domain';
import type { CommandContext } from '../commands/commandContext';
import { assertSessionNotRevoked, getRevocationReference } from '../sessions/sessionRevocations';

/** `active` is judged by the server's clock, so a wrong clock on the phone cannot change it. */
export async function getEntitlement(context: CommandContext): Promise<EntitlementStatus> {
  const { database, userId, now } = context;
  const [entitlement, revocation] = await Promise.all([
    database.entitlements.doc(userId).get(),
    getRevocationReference(database, userId).get(),
  ]);
  assertSessionNotRevoked(context, revocation.data());

  const status = copyEntitlementStatus(entitlement.data());
  return { ...status, active: isEntitlementActive(status, now) };
}
