import {
  DomainError,
  MAGIC_LINK_LIFETIME_MINUTES,
  MINUTE_MS,
  verifyMagicLinkSchema,
  type VerifyMagicLinkResult,
} from '@tallystar/domain';
import type { Auth } from 'firebase-admin/auth';
import type { DocumentReference } from 'firebase-admin/firestore';
import { ignoreAuthError } from '../accounts/ignoreAuthError';
import { parseInput } from '../commands/parseInput';
import { readDocuments, updateDocument } from '../database/documents';
import type { Dependencies } from '../dependencies';
import { readWithRateLimit, type RateLimit } from '../rateLimits/rateLimits';
import { getMagicLinkReference, type MagicLink } from './magicLinkDocuments';
import { signInEmailOwner } from './signInEmailOwner';

const UNKNOWN_CODE_LIMIT: RateLimit = {
  name: 'verifyMagicLink',
  maxAttempts: 10,
  windowMs: 15 * MINUTE_MS,
};

async function assertUserHasEmail(auth: Auth, userId: string, email: string): Promise<void> {
  const user = await ignoreAuthError('auth/user-not-found', auth.getUserByEmail(email));
  if (user?.uid !== userId) {
    throw new DomainError('MAGIC_LINK_OTHER_ACCOUNT', `code was not sent to userId=${userId}`);
  }
}

function consumeMagicLink(reference: DocumentReference<MagicLink>, now: number): Promise<void> {
  return reference.firestore.runTransaction(async transaction => {
    const [link] = await readDocuments(transaction, reference);
    if (link?.isUsed) {
      throw new DomainError('MAGIC_LINK_USED', 'code was already used');
    }
    if (!link || now >= link.sentAt + MAGIC_LINK_LIFETIME_MINUTES * MINUTE_MS) {
      throw new DomainError(
        'MAGIC_LINK_EXPIRED',
        `code is older than ${MAGIC_LINK_LIFETIME_MINUTES} minutes`,
      );
    }
    updateDocument(transaction, reference, { isUsed: true });
  });
}

export async function verifyMagicLink(
  dependencies: Dependencies,
  rawInput: unknown,
  clientAddress: string,
  now: number,
): Promise<VerifyMagicLinkResult> {
  const { database, auth } = dependencies;
  const { code, expectedUserId } = parseInput(verifyMagicLinkSchema, rawInput);
  const reference = getMagicLinkReference(database, code);
  const link = await readWithRateLimit(
    { database, now },
    UNKNOWN_CODE_LIMIT,
    clientAddress,
    reference,
  );
  if (!link) {
    throw new DomainError('MAGIC_LINK_INVALID', 'code matches no magic link');
  }
  if (expectedUserId) {
    await assertUserHasEmail(auth, expectedUserId, link.email);
  }

  await consumeMagicLink(reference, now);
  try {
    return await signInEmailOwner(dependencies, link.email);
  } catch (error) {
    // The caller received no token, so the same code may be retried.
    await reference.update({ isUsed: false });
    throw error;
  }
}
