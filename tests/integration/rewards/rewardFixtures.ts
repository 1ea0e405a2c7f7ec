import { randomUUID } from 'node:crypto';
import { getMembershipId } from '@tallystar/domain';
import { getReceiptReference } from '../../../functions/src/commands/receipts';
import { appendLedgerEntry } from '../../../functions/src/ledger/appendLedgerEntry';
import {
  addMember,
  addReward,
  createTestGroup,
  database,
  getDocument,
  getStarBalance,
  listDocuments,
  runCommand,
} from '../support/testBackend';

// A `member` or `admin` in these tests is `{ groupId, userId }`.

export function getMembershipReference({ groupId, userId }) {
  return database.memberships.doc(getMembershipId(groupId, userId));
}

/** Appends one ledger row, by default an approval. A real approval takes four commands. */
export function appendTestEntry(member, fields) {
  return database.firestore.runTransaction(async transaction => {
    const membership = (await transaction.get(getMembershipReference(member))).data()!;
    const group = await getDocument('groups', member.groupId);
    appendLedgerEntry({ database, transaction, group, now: Date.now() }, membership, {
      reason: 'approval',
      refId: randomUUID(),
      subjectType: 'task',
      subjectId: 'task',
      title: 'Earlier work',
      emoji: '🧹',
      actorId: null,
      ...fields,
    });
  });
}

/** A premium group with its creator as `admin`, and a member for each of `starBalances`. */
export async function createPremiumGroup({ starBalances = [] as number[] } = {}) {
  const group = await createTestGroup({ isPremium: true });
  const { groupId, creatorId } = group;
  const members = [];
  for (const starBalance of starBalances) {
    const member = { groupId, userId: await addMember(group) };
    await appendTestEntry(member, { delta: starBalance });
    members.push(member);
  }
  return { group, admin: { groupId, userId: creatorId }, members, member: members[0] };
}

/** As `createPremiumGroup`, with one reward made from `fields`. */
export async function createRewardFixture({ starBalances = [] as number[], ...fields } = {}) {
  const fixture = await createPremiumGroup({ starBalances });
  return { ...fixture, rewardId: await addReward(fixture.group, fields) };
}

export function runAs({ groupId, userId }, name, input = {}, options = {}) {
  return runCommand(userId, name, { groupId, ...input }, options);
}

export async function redeemReward(member, rewardId, expectedCost, options = {}) {
  const { redemptionId } = await runAs(member, 'redeemReward', { rewardId, expectedCost }, options);
  return redemptionId;
}

export function contributeStars(member, rewardId, stars, options = {}) {
  return runAs(member, 'contributeStars', { rewardId, stars }, options);
}

/** Contributes the last `stars` and returns the id of the resulting redemption. */
export async function fundReward(member, rewardId, stars) {
  await contributeStars(member, rewardId, stars);
  return (await getReward(rewardId)).redemptionId;
}

export function getReward(rewardId) {
  return getDocument('rewards', rewardId);
}

export function getBalance(member) {
  return getStarBalance(member, member.userId);
}

export async function listLedgerEntries(member) {
  return (await listDocuments('ledger', member)).sort((a, b) => a.sequence - b.sequence);
}

export async function listLedgerDeltas(member) {
  return (await listLedgerEntries(member)).map(entry => entry.delta);
}

export function listNotifications(member, type) {
  return listDocuments('notifications', { ...member, type });
}

/** Does what the TTL policy does to an expired receipt. */
export async function deleteReceipt({ userId }, requestId) {
  await getReceiptReference({ database, userId, requestId }).delete({ exists: true });
}
