import {
  copyEntitlementStatus,
  isEntitlementActive,
  type EntitlementStatus,
} from '@tallystar/domain';
import type { CommandContext } from '../commands/commandContext';

/** `active` is judged by the server's clock, so a wrong clock on the phone cannot change it. */
export async function getEntitlement({
  database,
  userId,
  now,
}: CommandContext): Promise<EntitlementStatus> {
  const snapshot = await database.entitlements.doc(userId).get();
  const status = copyEntitlementStatus(snapshot.data());
  return { ...status, active: isEntitlementActive(status, now) };
}
