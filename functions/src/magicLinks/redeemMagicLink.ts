import { DomainError, MAGIC_LINK_LIFETIME_MINUTES, MINUTE_MS } from '@tallystar/domain';
import { Timestamp } from 'firebase-admin/firestore';
import type { Database } from '../database/database';
import { readDocuments, readQuery, updateDocument } from '../database/documents';
import { readWithRateLimit, type RateLimit } from '../rateLimits/rateLimits';
import { getMagicLinkReference, openMagicLinks, type MagicLink } from './magicLinkDocuments';

/** Counts wrong sign-in codes and wrong pairing codes together. */
export const UNKNOWN_CODE_LIMIT: RateLimit = {
  name: 'verifyMagicLink',
  maxAttempts: 10,
  windowMs: 15 * MINUTE_MS,
};

interface RedemptionContext {
  database: Database;
  clientAddress: string;
  now: number;
  requestId?: string | null;
}

function isRepeatedRequest({ requestId }: RedemptionContext, link: MagicLink): boolean {
  return !!requestId && link.requestId === requestId;
}

function markMagicLinkUsed(
  context: RedemptionContext,
  { id, email, sentAt }: MagicLink,
): Promise<void> {
  const { database, now, requestId = null } = context;
  const reference = openMagicLinks(database).doc(id);
  const newerUsedLinkQuery = openMagicLinks(database)
    .where('email', '==', email)
    .where('isUsed', '==', true)
    .where('sentAt', '>', Timestamp.fromMillis(sentAt))
    .limit(1);

  return database.firestore.runTransaction(async transaction => {
    const [[link], [newerUsedLink]] = await Promise.all([
      readDocuments(transaction, reference),
      readQuery(transaction, newerUsedLinkQuery),
    ]);
    if (link?.isUsed && !isRepeatedRequest(context, link)) {
      throw new DomainError('MAGIC_LINK_USED', 'code was already used');
    }
    if (!link || now >= sentAt + MAGIC_LINK_LIFETIME_MINUTES * MINUTE_MS) {
      throw new DomainError(
        'MAGIC_LINK_EXPIRED',
        `code is older than ${MAGIC_LINK_LIFETIME_MINUTES} minutes`,
      );
    }
    if (newerUsedLink) {
      throw new DomainError('MAGIC_LINK_EXPIRED', 'A newer code for the same email was used', {
        reason: 'superseded',
      });
    }
    updateDocument(transaction, reference, { isUsed: true, requestId });
  });
}

/**
 * Runs `execute` for the first request with a valid `code`, and for its repetitions under the same
 * `requestId`. If `execute` rejects the first one, the code stays usable.
 */
export async function redeemMagicLink<Result>(
  context: RedemptionContext,
  code: string,
  execute: (link: MagicLink) => Promise<Result>,
): Promise<Result> {
  const { database, clientAddress } = context;
  const reference = getMagicLinkReference(database, code);
  const link = await readWithRateLimit(context, UNKNOWN_CODE_LIMIT, clientAddress, reference);
  if (!link) {
    throw new DomainError('MAGIC_LINK_INVALID', 'code matches no magic link');
  }

  await markMagicLinkUsed(context, link);
  try {
    return await execute(link);
  } catch (error) {
    if (!isRepeatedRequest(context, link)) {
      await reference.set({ ...link, isUsed: false, requestId: null });
    }
    throw error;
  }
}
