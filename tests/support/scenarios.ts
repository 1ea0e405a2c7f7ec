import { randomUUID } from 'node:crypto';
import { DAY_MS, getMembershipId, MAX_TASK_STARS } from '@tallystar/domain';
import type { EmulatorBackend } from '../../dev/seed/emulatorBackend';

export const TASK_DEFAULTS = {
  title: 'Clean the kitchen',
  description: '',
  stars: 20,
  deadline: null,
  maxEnrollees: 1,
  photoRequired: false,
  subtasks: [],
};

export const REWARD_DEFAULTS = {
  type: 'individual' as const,
  title: 'Movie night',
  description: '',
  cost: 30,
  expiresAt: null,
  stock: null,
  isCash: false,
  cashAmount: null,
};

/** Builds test data through the real commands. Integration and end-to-end tests share it. */
export function createScenarios({ database, runCommand }: EmulatorBackend) {
  async function createUser(displayName = 'Test user', userId = randomUUID()) {
    await database.users
      .doc(userId)
      .set({ id: userId, displayName, email: `${userId}@example.com`, createdAt: Date.now() });
    return userId;
  }

  async function setSubscription(
    userId,
    { active = true, expiresAt = Date.now() + 365 * DAY_MS } = {},
  ) {
    const purchaseToken = JSON.stringify({ active, expiresAt });
    await runCommand(userId, 'syncEntitlement', { billingStore: 'appStore', purchaseToken });
  }

  async function createTestGroup({ name = 'Home', creatorName = 'Maya', isPremium = false } = {}) {
    const creatorId = await createUser(creatorName);
    if (isPremium) {
      await setSubscription(creatorId);
    }
    return { creatorId, ...(await runCommand(creatorId, 'createGroup', { name })) };
  }

  async function addTask({ groupId, creatorId }, fields = {}) {
    const { taskId } = await runCommand(creatorId, 'addTask', {
      groupId,
      ...TASK_DEFAULTS,
      ...fields,
    });
    return taskId;
  }

  async function addReward({ groupId, creatorId }, fields = {}) {
    const { rewardId } = await runCommand(creatorId, 'addReward', {
      groupId,
      ...REWARD_DEFAULTS,
      ...fields,
    });
    return rewardId;
  }

  /** For a task without subtasks or photos. Returns the input of `approveEnrollment`. */
  async function enrollAndSubmit({ groupId }, taskId, userId) {
    await runCommand(userId, 'enrollInTask', { groupId, taskId });
    const { submissionNumber } = await runCommand(userId, 'submitEnrollment', { groupId, taskId });
    return { groupId, taskId, userId, submissionNumber };
  }

  async function earnStars(group, userId, stars) {
    const { adminIds } = (await database.groups.doc(group.groupId).get()).data()!;
    const approverId = adminIds.find(adminId => adminId !== userId) ?? userId;
    for (let remainingStars = stars; remainingStars > 0; remainingStars -= MAX_TASK_STARS) {
      const taskId = await addTask(group, {
        title: 'Earlier work',
        stars: Math.min(remainingStars, MAX_TASK_STARS),
      });
      await runCommand(
        approverId,
        'approveEnrollment',
        await enrollAndSubmit(group, taskId, userId),
      );
    }
  }

  async function addMember(group, { displayName = 'Leo', role = 'member', starBalance = 0 } = {}) {
    const { groupId, creatorId } = group;
    const userId = await createUser(displayName);
    const inviteCodes = await database.inviteCodes.where('groupId', '==', groupId).get();
    await runCommand(userId, 'joinGroup', { inviteCode: inviteCodes.docs[0]!.id });
    if (role === 'admin') {
      await runCommand(creatorId, 'setMemberRole', { groupId, userId, role });
    }
    if (starBalance > 0) {
      await earnStars(group, userId, starBalance);
    }
    return userId;
  }

  async function addManagedMember(
    { groupId, creatorId },
    { displayName = 'Mia', avatarEmoji = '🦄', starBalance = 0 } = {},
  ) {
    const input = { groupId, displayName, avatarEmoji };
    const { userId } = await runCommand(creatorId, 'addManagedMember', input);
    if (starBalance > 0) {
      const adjustment = { groupId, userId, delta: starBalance, note: 'Earlier work' };
      await runCommand(creatorId, 'adjustBalance', adjustment);
    }
    return userId;
  }

  async function getStarBalance({ groupId }, userId) {
    const snapshot = await database.memberships.doc(getMembershipId(groupId, userId)).get();
    return snapshot.data()!.starBalance;
  }

  async function getDocument(collectionName, id) {
    return (await database[collectionName].doc(id).get()).data();
  }

  /** The documents of `collectionName` whose fields equal those of `filters`. */
  async function listDocuments(collectionName, filters) {
    let query = database[collectionName];
    for (const [field, value] of Object.entries(filters)) {
      query = query.where(field, '==', value);
    }
    return (await query.get()).docs.map(snapshot => snapshot.data());
  }

  return {
    createUser,
    setSubscription,
    createTestGroup,
    addMember,
    addManagedMember,
    addTask,
    addReward,
    enrollAndSubmit,
    earnStars,
    getStarBalance,
    getDocument,
    listDocuments,
  };
}
