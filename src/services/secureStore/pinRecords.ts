import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { PinFailures } from '@tallystar/domain';
import * as z from 'zod/mini';
import { createClientId } from '../common/createClientId';
import { parseStoredValue } from '../storage/parseStoredValue';
import type { SecureStore } from './SecureStore';

const pinRecordSchema = z.object({
  salt: z.string(),
  hash: z.string(),
  /** Whether the account also locks at launch and when it is idle. */
  isAutoLockEnabled: z.boolean(),
  failureCount: z.number(),
});

export type PinRecord = z.infer<typeof pinRecordSchema> & PinFailures;

function getPinKey(userId: string): string {
  return `pin.${userId}`;
}

// No hash is slow enough for 10,000 possible values. The secure store and the delay protect them.
function hashPin(pin: string, salt: string): string {
  return bytesToHex(sha256(utf8ToBytes(`${salt}:${pin}`)));
}

export function buildPinRecord(pin: string, isAutoLockEnabled = true): PinRecord {
  const salt = createClientId();
  return { salt, hash: hashPin(pin, salt), isAutoLockEnabled, failureCount: 0, delayStartTime: 0 };
}

export function isCorrectPin({ salt, hash }: PinRecord, pin: string): boolean {
  return hashPin(pin, salt) === hash;
}

/** A delay starts over, because `performance.now()` does not count across launches. */
export async function loadPinRecord(
  secureStore: SecureStore,
  userId: string,
): Promise<PinRecord | null> {
  const text = await secureStore.getItem(getPinKey(userId));
  const record = parseStoredValue<PinRecord>(text, pinRecordSchema);
  return record && { ...record, delayStartTime: performance.now() };
}

/** A null `record` removes the PIN. */
export function savePinRecord(
  secureStore: SecureStore,
  userId: string,
  record: PinRecord | null,
): Promise<void> {
  return record
    ? secureStore.setItem(getPinKey(userId), JSON.stringify(record))
    : secureStore.removeItem(getPinKey(userId));
}
