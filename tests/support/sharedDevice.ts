import { saveLastAccount, saveSlotUser } from '../../src/redux/device/deviceStorage';
import { buildPinRecord, savePinRecord } from '../../src/services/secureStore/pinRecords';
import { createTestServices, TEST_USER } from './testServices';

export const TEST_PIN = '2580';
export const CHILD_USER = { id: 'child-1', email: '' };
export const SIBLING_USER = { id: 'child-2', email: '' };

/**
 * The services of a device on which `users` are signed in, each in the slot of their index. Each
 * required PIN is `TEST_PIN`, and `lastUser` was in front when the app last ran.
 */
export async function createSharedDeviceServices({
  users = [TEST_USER, CHILD_USER, SIBLING_USER],
  lastUser = CHILD_USER,
} = {}) {
  const services = createTestServices();
  for (const [slotIndex, user] of users.entries()) {
    services.getSlotServices(slotIndex).auth.setUser(user);
    await saveSlotUser(services.storage, slotIndex, user);
    if (user.email && users.length > 1) {
      await savePinRecord(services.secureStore, user.id, buildPinRecord(TEST_PIN));
    }
  }
  await saveLastAccount(services.secureStore, { userId: lastUser.id, isLocked: false });
  return services;
}
