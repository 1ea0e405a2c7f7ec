import {
  DomainError,
  findDelegationError,
  getMembershipId,
  MINUTE_MS,
  PAIRING_CODE_LIFETIME_MINUTES,
  verifyPairingCodeSchema,
  type VerifyPairingCodeResult,
} from '@tallystar/domain';
import { parseInput } from '../commands/parseInput';
import type { Database } from '../database/database';
import { readDocuments, updateDocument } from '../database/documents';
import { runQueuedTransaction } from '../database/runQueuedTransaction';
import type { Dependencies } from '../dependencies';
import { UNKNOWN_CODE_LIMIT } from '../magicLinks/redeemMagicLink';
import { readWithRateLimit } from '../rateLimits/rateLimits';
import {
  getPairingCodeReference,
  openPairingCodes,
  type PairingCode,
} from './pairingCodeDocuments';

/** Bounds the size of the membership. Further devices work, and are not counted. */
const MAX_COUNTED_DEVICES = 50;

function recordPairing(
  database: Database,
  { id, groupId, userId, issuerId, createdAt }: PairingCode,
  requestId: string | null,
  now: number,
): Promise<void> {
  const codeReference = openPairingCodes(database).doc(id);
  const memberReference = database.memberships.doc(getMembershipId(groupId, userId));

  return runQueuedTransaction(database, groupId, async transaction => {
    const [pairingCode, member, issuer] = await readDocuments(
      transaction,
      codeReference,
      memberReference,
      database.memberships.doc(getMembershipId(groupId, issuerId)),
    );
    const isRepeatedRequest = requestId !== null && pairingCode?.requestId === requestId;
    if (pairingCode?.isUsed && !isRepeatedRequest) {
      throw new DomainError('PAIRING_CODE_USED', 'code was already used');
    }
    if (!pairingCode || now >= createdAt + PAIRING_CODE_LIFETIME_MINUTES * MINUTE_MS) {
      throw new DomainError(
        'PAIRING_CODE_EXPIRED',
        `code is older than ${PAIRING_CODE_LIFETIME_MINUTES} minutes`,
      );
    }
    if (!member || !issuer || findDelegationError(issuer, member)) {
      throw new DomainError('PAIRING_CODE_EXPIRED', 'The issuer of code has lost the permission');
    }

    const otherTimes = (member.pairingTimes ?? []).filter(time => time !== pairingCode.pairedAt);
    const pairingTimes = [...otherTimes, now].slice(-MAX_COUNTED_DEVICES);
    updateDocument(transaction, codeReference, { isUsed: true, requestId, pairedAt: now });
    updateDocument(transaction, memberReference, { pairingTimes });
  });
}

export async function verifyPairingCode(
  { database, auth }: Dependencies,
  rawInput: unknown,
  clientAddress: string,
  now: number,
): Promise<VerifyPairingCodeResult> {
  const { code, requestId = null } = parseInput(verifyPairingCodeSchema, rawInput);
  const pairingCode = await readWithRateLimit(
    { database, now },
    UNKNOWN_CODE_LIMIT,
    clientAddress,
    getPairingCodeReference(database, code),
  );
  if (!pairingCode) {
    throw new DomainError('PAIRING_CODE_INVALID', 'code matches no pairing code');
  }

  // Signed first, so that a failure to sign leaves the code usable.
  const customToken = await auth.createCustomToken(pairingCode.userId, { pairedAt: now });
  await recordPairing(database, pairingCode, requestId, now);
  return { customToken };
}
