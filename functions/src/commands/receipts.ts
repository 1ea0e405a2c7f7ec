import { DAY_MS, DomainError } from '@tallystar/domain';
import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import { openCollection, type Database } from '../database/database';
import { deriveId } from '../database/deriveId';
import type { CommandContext, UserCommandContext } from './commandContext';

const RECEIPT_LIFETIME_MS = 30 * DAY_MS;

interface Receipt {
  id: string;
  userId: string;
  requestHash: string;
  result: unknown;
  expiresAt: number;
}

export function openReceipts(database: Database): CollectionReference<Receipt> {
  return openCollection(database.firestore, 'receipts');
}

export function getReceiptReference({
  database,
  userId,
  requestId,
}: CommandContext): DocumentReference<Receipt> {
  return openReceipts(database).doc(deriveId(userId, requestId));
}

/** Returns the result in `receipt`, or runs `execute` and commits a receipt with its writes. */
export async function executeOnce<Result>(
  context: UserCommandContext,
  receipt: Receipt | undefined,
  execute: () => Promise<Result>,
): Promise<Result> {
  const { transaction, userId, requestId, requestHash, now } = context;
  if (receipt) {
    if (receipt.requestHash !== requestHash) {
      throw new DomainError(
        'REQUEST_ID_REUSED',
        `requestId=${requestId} was used with other input`,
      );
    }
    return (receipt.result ?? undefined) as Result;
  }

  const result = await execute();
  const reference = getReceiptReference(context);
  transaction.create(reference, {
    id: reference.id,
    userId,
    requestHash,
    result: result ?? null,
    expiresAt: now + RECEIPT_LIFETIME_MS,
  });
  return result;
}
