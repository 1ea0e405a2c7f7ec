import { setTimeout } from 'node:timers/promises';
import type { RevocationReason } from '@tallystar/domain';
import type { Auth } from 'firebase-admin/auth';
import type { Database } from '../database/database';
import { revokeSessions } from './sessionRevocations';

const AUTH_TIME_RESOLUTION_MS = 1000;

/** Revokes the refresh tokens and the ID tokens. Resolves to the new `tokensValidAfterTime`. */
export async function signOutAllDevices(
  { database, auth }: { database: Database; auth: Auth },
  userId: string,
  reason: RevocationReason,
): Promise<string> {
  // Auth records times in whole seconds, so a sign-in from the same second would not be revoked.
  await setTimeout(AUTH_TIME_RESOLUTION_MS);
  await auth.revokeRefreshTokens(userId);
  const { tokensValidAfterTime = '' } = await auth.getUser(userId);
  await revokeSessions(database, userId, Date.parse(tokensValidAfterTime), reason);
  return tokensValidAfterTime;
}
