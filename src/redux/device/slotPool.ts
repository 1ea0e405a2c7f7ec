import { findDeviceAccountLimitError, isPinRequired } from '@tallystar/domain';
import { isManagedUser, type SessionUser } from '../../services/auth/AuthService';
import type { Services } from '../../services/Services';
import { listStoredUserIds } from '../../services/storage/userStorage';
import { migrateStorage } from '../migration/migrateStorage';
import { openAccountSlot, type AccountSlot, type SlotHost } from './accountSlot';
import type { DeviceAccount } from './deviceState';
import { loadSlotUsers } from './deviceStorage';
import { deleteUnusedPhotos, eraseAccountData } from './eraseAccountData';

export interface SlotPool {
  /** Opens the slots of the accounts that were signed in when the app last ran. */
  restoreSlots(): Promise<void>;
  listAccounts(): DeviceAccount[];
  findSlot(userId: string | undefined): AccountSlot | undefined;
  /** The first slot in which nobody is signed in. */
  openFreeSlot(): Promise<AccountSlot>;
  slots: AccountSlot[];
}

/** Holds each user in at most one slot, and opens a slot only when it is needed. */
export function createSlotPool(services: Services, host: Omit<SlotHost, 'admitUser'>): SlotPool {
  const slots: AccountSlot[] = [];

  function listAccounts(): DeviceAccount[] {
    const accounts = slots.flatMap(({ session, pin }) =>
      session.user ? [{ user: session.user, session, pin }] : [],
    );
    return accounts.map(account => ({
      ...account,
      isPinRequired: isPinRequired({ isManaged: isManagedUser(account.user) }, accounts.length),
    }));
  }

  function findSlot(userId: string | undefined): AccountSlot | undefined {
    return slots.find(({ session: { user } }) => user && user.id === userId);
  }

  async function admitUser(
    slot: AccountSlot,
    user: SessionUser,
    isRestored: boolean,
  ): Promise<boolean> {
    if (listAccounts().length === 0) {
      const storedUserIds = await listStoredUserIds(services.storage);
      if (!storedUserIds.includes(user.id)) {
        // The device has passed to a new user, so the unsent items of ended logins are erased.
        await eraseAccountData(services, storedUserIds);
      }
      return true;
    }
    // Whoever holds the device now need not be the user of an interrupted sign-in or sign-out.
    if (isRestored) {
      await slot.endLogin(null);
      return false;
    }
    await findSlot(user.id)?.endLogin(null);
    if (findDeviceAccountLimitError(listAccounts().length)) {
      await slot.endLogin('deviceFull');
      return false;
    }
    return true;
  }

  async function openSlot(index: number): Promise<AccountSlot> {
    let slot = slots.find(candidate => candidate.index === index);
    if (!slot) {
      slot = await openAccountSlot(services.getSlotServices(index), index, { ...host, admitUser });
      slots.push(slot);
      slots.sort((first, second) => first.index - second.index);
    }
    return slot;
  }

  async function openFreeSlot(index = 0): Promise<AccountSlot> {
    const slot = await openSlot(index);
    return slot.session.user ? openFreeSlot(index + 1) : slot;
  }

  async function restoreSlots(): Promise<void> {
    await migrateStorage(services.storage);
    const storedUsers = await loadSlotUsers(services.storage);
    for (const [index, user] of storedUsers.entries()) {
      if (user) {
        await openSlot(index);
      }
    }
    await deleteUnusedPhotos(services);
  }

  return { restoreSlots, listAccounts, findSlot, openFreeSlot, slots };
}
