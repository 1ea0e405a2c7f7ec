import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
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
  lastFailedAt: z.number(),
});

export type PinRecord = z.infer<typeof pinRecordSchema>;

function getPinKey(userId: string): string {
  return `pin.${userId}`;
}

// No hash is slow enough for 10,000 possible values. The secure store and the delay protect them.
function hashPin(pin: string, salt: string): string {
  return bytesToHex(sha256(`${salt}:${pin}`));
}

export function buildPinRecord(pin: string, isAutoLockEnabled = true): PinRecord {
  const salt = createClientId();
  return { salt, hash: hashPin(pin, salt), isAutoLockEnabled, failureCount: 0, lastFailedAt: 0 };
}

export function isCorrectPin({ salt, hash }: PinRecord, pin: string): boolean {
  return hashPin(pin, salt) === hash;
}

export async function loadPinRecord(
  secureStore: SecureStore,
  userId: string,
): Promise<PinRecord | null> {
  return parseStoredValue<PinRecord>(await secureStore.getItem(getPinKey(userId)), pinRecordSchema);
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
