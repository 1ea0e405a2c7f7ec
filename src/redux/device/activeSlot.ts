import type { RootRoute } from '../../routes/pushRoute';
import type { SecureStore } from '../../services/secureStore/SecureStore';
import type { AccountSlot } from './accountSlot';
import { isPinMissing } from './deviceState';
import { loadLastAccount } from './deviceStorage';
import type { SlotPool } from './slotPool';

export interface ActiveSlot {
  slot: AccountSlot;
  isLocked: boolean;
  initialRoutes: RootRoute[];
}

/** The account of `preferredUserId`, else one without a PIN, else any. */
export function findAccountSlot(
  pool: SlotPool,
  preferredUserId: string | undefined,
): AccountSlot | undefined {
  const accounts = pool.listAccounts();
  const defaultAccount = accounts.find(({ pin }) => !pin) ?? accounts[0];
  return pool.findSlot(preferredUserId) ?? pool.findSlot(defaultAccount?.user.id);
}

/** Without automatic locking, only the account that was last open and unlocked skips its PIN. */
export async function restoreActiveSlot(
  pool: SlotPool,
  secureStore: SecureStore,
): Promise<ActiveSlot> {
  const lastAccount = await loadLastAccount(secureStore);
  const slot = findAccountSlot(pool, lastAccount?.userId) ?? (await pool.openFreeSlot());
  const wasUnlocked =
    lastAccount?.isLocked === false && lastAccount.userId === slot.session.user?.id;
  const isLocked = slot.pin !== null && (slot.pin.isAutoLockEnabled || !wasUnlocked);
  return { slot, isLocked, initialRoutes: [] };
}

/**
 * Signs out each user who left before choosing their required PIN, which anyone could then choose.
 * `attendedSlot` is the one whose user is still at the device.
 */
export async function endLoginsWithoutPin(
  pool: SlotPool,
  attendedSlot?: AccountSlot,
): Promise<void> {
  for (const { user } of pool.listAccounts().filter(isPinMissing)) {
    const slot = pool.findSlot(user.id);
    if (slot !== attendedSlot) {
      await slot?.endLogin('pinMissing');
    }
  }
}
