import { DomainError, RECEIPT_LIFETIME_MS } from '@tallystar/domain';
import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import { openCollection, type Database } from '../database/database';
import { deriveId } from '../database/deriveId';
import type { TransactionContext, UserCommandContext } from './commandContext';

interface Receipt {
  id: string;
  userId: string;
  /** Null in a tombstone, which `resolveCommand` writes for a command that was not executed. */
  requestHash: string | null;
  result: unknown;
  expiresAt: number;
}

interface RequestContext {
  database: Database;
  userId: string;
  requestId: string;
}

export function openReceipts(database: Database): CollectionReference<Receipt> {
  return openCollection(database.firestore, 'receipts');
}

export function getReceiptReference({
  database,
  userId,
  requestId,
}: RequestContext): DocumentReference<Receipt> {
  return openReceipts(database).doc(deriveId(userId, requestId));
}

export function createReceipt(
  context: RequestContext & TransactionContext,
  fields: Pick<Receipt, 'requestHash' | 'result'>,
): void {
  const reference = getReceiptReference(context);
  context.transaction.create(reference, {
    ...fields,
    id: reference.id,
    userId: context.userId,
    expiresAt: context.now + RECEIPT_LIFETIME_MS,
  });
}

/** Returns the result in `receipt`, or runs `execute` and commits a receipt with its writes. */
export async function executeOnce<Result>(
  context: UserCommandContext,
  receipt: Receipt | undefined,
  execute: () => Promise<Result>,
): Promise<Result> {
  const { requestId, requestHash } = context;
  if (!receipt) {
    const result = await execute();
    createReceipt(context, { requestHash, result: result ?? null });
    return result;
  }

  if (receipt.requestHash === null) {
    throw new DomainError('COMMAND_EXPIRED', `requestId=${requestId} has a tombstone`);
  }
  if (receipt.requestHash !== requestHash) {
    throw new DomainError('REQUEST_ID_REUSED', `requestId=${requestId} was used with other input`);
  }
  return (receipt.result ?? undefined) as Result;
}
