import { MAX_DEVICE_ACCOUNTS } from '@tallystar/domain';
import * as z from 'zod/mini';
import type { SessionUser } from '../../services/auth/AuthService';
import type { SecureStore } from '../../services/secureStore/SecureStore';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { parseStoredValue } from '../../services/storage/parseStoredValue';
import { STORAGE_VERSION } from '../../services/storage/userStorage';

const LAST_ACCOUNT_KEY = 'lastAccount';

/** One more than the accounts, so that a member of a full device can sign in again. */
const SLOT_COUNT = MAX_DEVICE_ACCOUNTS + 1;

const sessionUserSchema = z.object({ id: z.string(), email: z.string() });
const lastAccountSchema = z.object({ userId: z.string(), isLocked: z.boolean() });

/** The account that was in front when the app last ran. */
type LastAccount = z.infer<typeof lastAccountSchema>;

/** Slot 0 has the key of the releases that held one account. */
function getSlotUserKey(slotIndex: number): string {
  return `${STORAGE_VERSION}/lastUser${slotIndex === 0 ? '' : `/${slotIndex}`}`;
}

export async function loadSlotUser(
  storage: KeyValueStorage,
  slotIndex: number,
): Promise<SessionUser | null> {
  return parseStoredValue<SessionUser>(
    await storage.getItem(getSlotUserKey(slotIndex)),
    sessionUserSchema,
  );
}

/** Indexed by slot. */
export function loadSlotUsers(storage: KeyValueStorage): Promise<(SessionUser | null)[]> {
  return Promise.all(
    Array.from({ length: SLOT_COUNT }, (_, index) => loadSlotUser(storage, index)),
  );
}

export function saveSlotUser(
  storage: KeyValueStorage,
  slotIndex: number,
  user: SessionUser | null,
): Promise<void> {
  const key = getSlotUserKey(slotIndex);
  return user ? storage.setItem(key, JSON.stringify(user)) : storage.removeItem(key);
}

export async function loadLastAccount(secureStore: SecureStore): Promise<LastAccount | null> {
  return parseStoredValue<LastAccount>(
    await secureStore.getItem(LAST_ACCOUNT_KEY),
    lastAccountSchema,
  );
}

/** The launch lock depends on this value, so it is not in the app's storage, which can be full. */
export function saveLastAccount(
  secureStore: SecureStore,
  account: LastAccount | null,
): Promise<void> {
  return secureStore.setItem(LAST_ACCOUNT_KEY, JSON.stringify(account));
}
