import { getMembershipId } from '@tallystar/domain';
import {
  addMember,
  addReward,
  createUser,
  database,
  getDocument,
  listDocuments,
  runCommand,
} from '../support/testBackend';

export function getMembership({ groupId }, userId) {
  return getDocument('memberships', getMembershipId(groupId, userId));
}

export async function joinWithCurrentCode({ groupId }, userId) {
  const [inviteCode] = await listDocuments('inviteCodes', { groupId });
  return runCommand(userId, 'joinGroup', { inviteCode: inviteCode.id });
}

export async function joinAsNewUser({ inviteCode }, options = {}) {
  return runCommand(await createUser(), 'joinGroup', { inviteCode }, options);
}

export async function addMembers(group, count) {
  const userIds = [];
  while (userIds.length < count) {
    userIds.push(await addMember(group));
  }
  return userIds;
}

/** Spends 10 of the stars of `userId`. */
export async function addRedemption(group, userId) {
  const rewardId = await addReward(group, { cost: 10 });
  const input = { groupId: group.groupId, rewardId, expectedCost: 10 };
  return (await runCommand(userId, 'redeemReward', input)).redemptionId;
}

/** Every document of every collection, server-only ones included, keyed by path. */
export async function readAllDocuments() {
  const collections = await database.firestore.listCollections();
  const snapshots = await Promise.all(collections.map(collection => collection.get()));
  return Object.fromEntries(
    snapshots.flatMap(({ docs }) => docs.map(document => [document.ref.path, document.data()])),
  );
}
