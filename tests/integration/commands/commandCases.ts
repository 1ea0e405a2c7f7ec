import { REWARD_DEFAULTS, TASK_DEFAULTS } from '../../support/scenarios';

export const SUBTASK = { id: 'subtask1', title: 'Wipe the table', photoRequired: false };
export const RECURRENCE = {
  frequency: 'weekly',
  interval: 1,
  weekdays: [1],
  timeZone: 'Europe/Berlin',
};

const GROUP_FIELDS = { name: 'Home', emoji: '🏡', timeZone: 'Europe/Berlin' };
const TASK_FIELDS = {
  ...TASK_DEFAULTS,
  emoji: '🧽',
  deadline: Date.UTC(2100, 0, 4),
  subtasks: [SUBTASK],
  recurrence: RECURRENCE,
  assignment: null,
  approvalRequired: true,
  isDueDayOnly: false,
};
const REWARD_FIELDS = {
  ...REWARD_DEFAULTS,
  emoji: '🎁',
  isCash: true,
  cashAmount: '2.50',
  currency: 'EUR',
};

/**
 * Every command with its lowest permitted role and a valid input that sets every field. The role is
 * null for a command that takes no group.
 */
export function buildCommandCases({ groupId, userId, taskId, rewardId, redemptionId, messageId }) {
  const decision = { groupId, taskId, userId, submissionNumber: 1 };
  const expectedTerms = { cost: 30, cashAmount: null, currency: null };
  const target = { groupId, targetType: 'taskDeadline', targetId: taskId };
  return [
    ['createGroup', null, GROUP_FIELDS],
    ['joinGroup', null, { inviteCode: 'ZZZZ9999' }],
    ['previewInvitation', null, { inviteCode: 'ZZZZ9999' }],
    ['setDisplayName', null, { displayName: 'Leo' }],
    ['setAvatarEmoji', null, { avatarEmoji: '🦊' }],
    ['deleteAccount', null, {}],
    ['getAccountToken', null, {}],
    ['getEntitlement', null, {}],
    [
      'syncEntitlement',
      null,
      { billingStore: 'appStore', purchaseToken: '{"active":true,"expiresAt":null}' },
    ],

    ['setMemberRole', 'creator', { groupId, userId, role: 'admin' }],
    ['removeMember', 'creator', { groupId, userId }],
    ['transferCreatorRole', 'creator', { groupId, userId }],
    ['deleteGroup', 'creator', { groupId }],

    ['editGroup', 'admin', { groupId, ...GROUP_FIELDS, isApprovalRequiredByDefault: true }],
    ['regenerateInviteCode', 'admin', { groupId }],
    ['addManagedMember', 'admin', { groupId, displayName: 'Mia', avatarEmoji: '🦄' }],
    ['editManagedMember', 'admin', { groupId, userId, displayName: 'Mia', avatarEmoji: '🦄' }],
    ['createPairingCode', 'admin', { groupId, userId }],
    ['revokeManagedSessions', 'admin', { groupId, userId }],
    ['addTask', 'admin', { groupId, ...TASK_FIELDS }],
    [
      'editTask',
      'admin',
      { groupId, taskId, ...TASK_FIELDS, scope: 'series', baseSubtasks: [], clearedSubtaskIds: [] },
    ],
    ['closeTask', 'admin', { groupId, taskId }],
    ['reopenTask', 'admin', { groupId, taskId }],
    ['archiveTask', 'admin', { groupId, taskId }],
    ['skipOccurrence', 'admin', { groupId, taskId }],
    ['pauseSeries', 'admin', { groupId, seriesId: taskId, resumeAt: null }],
    ['resumeSeries', 'admin', { groupId, seriesId: taskId }],
    ['endSeries', 'admin', { groupId, seriesId: taskId }],
    // `userId` is not the caller. Members may set only their own absence.
    [
      'setAbsence',
      'admin',
      { groupId, userId, startAt: Date.UTC(2100, 0, 4), endAt: Date.UTC(2100, 0, 5) },
    ],
    ['approveEnrollment', 'admin', decision],
    [
      'approveEnrollments',
      'admin',
      { groupId, decisions: [{ taskId, userId, submissionNumber: 1 }] },
    ],
    ['recordCompletion', 'admin', { groupId, taskId, userId }],
    ['reassignEnrollment', 'admin', { groupId, taskId, userId, newUserId: 'otherUser' }],
    ['notifyEnrollees', 'admin', { groupId, taskId }],
    ['adjustBalance', 'admin', { groupId, userId, delta: 5, note: 'Bonus' }],
    // `userId` is not the caller. Members may revoke only their own automatic approval.
    ['revokeApproval', 'admin', decision],
    ['rejectEnrollment', 'admin', { ...decision, reason: 'Blurry' }],
    // `userId` is not the caller. Members may withdraw only themselves.
    ['withdrawEnrollment', 'admin', { groupId, taskId, userId }],
    ['addReward', 'admin', { groupId, ...REWARD_FIELDS }],
    ['editReward', 'admin', { groupId, rewardId, ...REWARD_FIELDS, expectedStock: null }],
    ['archiveReward', 'admin', { groupId, rewardId }],
    ['fulfillRedemption', 'admin', { groupId, redemptionId, note: 'Paid' }],
    ['cancelRedemption', 'admin', { groupId, redemptionId, reason: 'Sold out' }],
    ['dismissReport', 'admin', { groupId, messageId }],
    // The message is not the caller's. Members may remove only their own.
    ['removeMessage', 'admin', { groupId, messageId }],

    ['leaveGroup', 'member', { groupId }],
    ['enrollInTask', 'member', { groupId, taskId }],
    ['submitEnrollment', 'member', { groupId, taskId }],
    ['completeTask', 'member', { groupId, taskId }],
    ['setEnrollmentOffer', 'member', { groupId, taskId, isOffered: true }],
    [
      'exportGroupData',
      'member',
      { groupId, dataset: 'ledger', startAt: 0, endAt: 1000, cursor: '500_entry1' },
    ],
    ['retractSubmission', 'member', { groupId, taskId }],
    ['requestTaskCredit', 'member', { groupId, taskId }],
    ['redeemReward', 'member', { groupId, rewardId, expectedCost: 30, expectedTerms }],
    ['contributeStars', 'member', { groupId, rewardId, stars: 10, expectedTerms }],
    ['setPinnedReward', 'member', { groupId, rewardId }],
    ['reportMessage', 'member', { groupId, messageId }],
    ['reserveCalendarExport', 'member', target],
    ['releaseCalendarExport', 'member', target],
  ].map(([name, requiredRole, input]) => ({ name, requiredRole, input }));
}
