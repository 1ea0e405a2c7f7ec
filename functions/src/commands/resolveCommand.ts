import { DomainError, idSchema, type CommandResolution } from '@tallystar/domain';
import * as z from 'zod/mini';
import { readDocuments } from '../database/documents';
import type { Dependencies } from '../dependencies';
import type { Caller } from '../sessions/caller';
import { assertSessionNotRevoked, getRevocationReference } from '../sessions/sessionRevocations';
import { parseInput } from './parseInput';
import { createReceipt, getReceiptReference } from './receipts';

const requestSchema = z.object({ requestId: idSchema });

/**
 * Reads a command's outcome from its receipt. Without a receipt it writes a tombstone, so that a
 * request still in flight cannot commit. The outcome therefore depends on no clock.
 */
export async function resolveCommand(
  { database }: Dependencies,
  caller: Caller | undefined,
  request: unknown,
  now: number,
): Promise<CommandResolution> {
  if (!caller) {
    throw new DomainError('UNAUTHENTICATED', 'resolveCommand requires an ID token');
  }
  const context = { ...caller, ...parseInput(requestSchema, request), database, now };

  return database.firestore.runTransaction(async transaction => {
    const [receipt, revocation] = await readDocuments(
      transaction,
      getReceiptReference(context),
      getRevocationReference(database, caller.userId),
    );
    assertSessionNotRevoked(context, revocation);
    if (!receipt) {
      createReceipt({ ...context, transaction }, { requestHash: null, result: null });
    }
    return receipt?.requestHash
      ? { isExecuted: true, result: receipt.result }
      : { isExecuted: false };
  });
}
