import {
  DAY_MS,
  HOUR_MS,
  MAGIC_LINK_CODE_LENGTH,
  MAGIC_LINK_LIFETIME_MINUTES,
  MINUTE_MS,
  sendMagicLinkSchema,
} from '@tallystar/domain';
import { parseInput } from '../commands/parseInput';
import type { Database } from '../database/database';
import type { Dependencies } from '../dependencies';
import { generateRandomCode } from '../generateRandomCode';
import { countAttempt, refundAttempt, type RateLimit } from '../rateLimits/rateLimits';
import { getMagicLinkReference, openMagicLinks } from './magicLinkDocuments';

const DOCUMENT_LIFETIME_MS = 7 * DAY_MS;

// High enough for a 50-member group that signs up on one Wi-Fi network.
export const SEND_LIMIT_PER_CLIENT: RateLimit = {
  name: 'sendMagicLinkPerClient',
  maxAttempts: 60,
  windowMs: HOUR_MS,
};

const SEND_LIMIT_PER_EMAIL: RateLimit = {
  name: 'sendMagicLinkPerEmail',
  maxAttempts: 5,
  windowMs: MAGIC_LINK_LIFETIME_MINUTES * MINUTE_MS,
};

async function hasSentEmail(
  database: Database,
  email: string,
  requestId: string,
): Promise<boolean> {
  const sentLinks = await openMagicLinks(database)
    .where('email', '==', email)
    .where('sendRequestId', '==', requestId)
    .limit(1)
    .get();
  return !sentLinks.empty;
}

/** Never looks the account up, so neither the reply nor its timing reveals whether one exists. */
export async function sendMagicLink(
  { database, mailer }: Dependencies,
  rawInput: unknown,
  clientAddress: string,
  now: number,
): Promise<void> {
  const { email, purpose, requestId = null } = parseInput(sendMagicLinkSchema, rawInput);
  if (requestId !== null && (await hasSentEmail(database, email, requestId))) {
    return;
  }
  const clientCounter = await countAttempt({ database, now }, SEND_LIMIT_PER_CLIENT, clientAddress);
  const emailCounter = await countAttempt({ database, now }, SEND_LIMIT_PER_EMAIL, email);

  const code = generateRandomCode(MAGIC_LINK_CODE_LENGTH);
  const reference = getMagicLinkReference(database, code);
  await reference.create({
    id: reference.id,
    email,
    purpose,
    sentAt: now,
    isUsed: false,
    expiresAt: now + DOCUMENT_LIFETIME_MS,
  });
  try {
    await mailer.sendCodeEmail(email, code, purpose);
  } catch (error) {
    // The code stays valid, because a mail server that timed out may still deliver it.
    await Promise.all([
      refundAttempt(database, clientCounter),
      refundAttempt(database, emailCounter),
    ]);
    throw error;
  }
  // Recorded last, so that a repetition never reports success for a send that may still fail.
  await reference.update({ sendRequestId: requestId });
}
