import { randomUUID } from 'node:crypto';
import { refreshEntitlements } from '../../../../functions/src/billing/refreshEntitlements';
import { executeCommand } from '../../../../functions/src/commands/executeCommand';
import { backend, getDocument, runCommand } from '../../support/testBackend';
import { connectAppStoreVerifier } from './mockAppStore';
import { connectPlayStoreVerifier } from './mockPlayStore';

/** The release verifiers, connected to the mock stores. */
export const purchaseVerifiers = {
  appStore: connectAppStoreVerifier(),
  playStore: connectPlayStoreVerifier(),
};

const dependencies = { ...backend, purchaseVerifiers };

export function syncEntitlement(userId, input, now = Date.now()) {
  const request = { name: 'syncEntitlement', requestId: randomUUID(), input };
  return executeCommand(dependencies, { userId, authenticatedAt: now }, request, now);
}

export function runRefreshJob(now = Date.now()) {
  return refreshEntitlements(dependencies, now);
}

export async function getAccountToken(userId) {
  return (await runCommand(userId, 'getAccountToken', {})).accountToken;
}

export async function hasPremium(userId) {
  return (await runCommand(userId, 'getEntitlement', {})).active;
}

export async function getGroupEntitlement({ groupId }) {
  return (await getDocument('groups', groupId)).entitlement;
}
