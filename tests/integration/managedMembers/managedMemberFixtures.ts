import { randomUUID } from 'node:crypto';
import { getMembershipId } from '@tallystar/domain';
import { verifyPairingCode } from '../../../functions/src/managedMembers/verifyPairingCode';
import {
  addManagedMember,
  auth,
  backend,
  createTestGroup,
  getDocument,
  runCommand,
} from '../support/testBackend';

/** A group with one managed member, `userId`. */
export async function createManagedGroup({ isPremium = false, starBalance = 0 } = {}) {
  const group = await createTestGroup({ isPremium });
  return { ...group, userId: await addManagedMember(group, { starBalance }) };
}

export function getMembership({ groupId, userId }) {
  return getDocument('memberships', getMembershipId(groupId, userId));
}

export async function findLogin(uid) {
  return (await auth.getUsers([{ uid }])).users[0];
}

export async function createCode({ groupId, creatorId, userId }, options?) {
  return (await runCommand(creatorId, 'createPairingCode', { groupId, userId }, options)).code;
}

/** Each call has its own `clientAddress` by default, so tests do not share a rate limit. */
export function verifyCode(code, { clientAddress = randomUUID(), now = Date.now() } = {}) {
  return verifyPairingCode(backend, { code }, clientAddress, now);
}
