import { getRemainingPinDelayMs } from '@tallystar/domain';
import { isCorrectPin, savePinRecord, type PinRecord } from '../../services/secureStore/pinRecords';
import type { AccountSlot } from './accountSlot';

export async function storePin(slot: AccountSlot, record: PinRecord | null): Promise<void> {
  const { services, user } = slot.session;
  if (user) {
    await savePinRecord(services.secureStore, user.id, record);
    slot.pin = record;
  }
}

/** Stores each try before it answers, so that neither a restart nor a failed save gives a free one. */
export async function checkPin(slot: AccountSlot, pin: string): Promise<boolean> {
  const record = slot.pin;
  if (!record || getRemainingPinDelayMs(record, performance.now()) > 0) {
    return false;
  }
  const isCorrect = isCorrectPin(record, pin);
  const failures = isCorrect
    ? { failureCount: 0 }
    : { failureCount: record.failureCount + 1, delayStartTime: performance.now() };
  await storePin(slot, { ...record, ...failures });
  return isCorrect;
}
