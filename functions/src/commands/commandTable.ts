import {
  addManagedMemberSchema,
  addRewardSchema,
  addTaskSchema,
  adjustBalanceSchema,
  approveEnrollmentsSchema,
  cancelRedemptionSchema,
  contributeStarsSchema,
  createGroupSchema,
  decisionInputSchema,
  editGroupSchema,
  editManagedMemberSchema,
  editRewardSchema,
  editTaskSchema,
  emptyInputSchema,
  enrollmentInputSchema,
  exportGroupDataSchema,
  fulfillRedemptionSchema,
  groupInputSchema,
  joinGroupSchema,
  memberInputSchema,
  messageInputSchema,
  pauseSeriesSchema,
  reassignEnrollmentSchema,
  redeemRewardSchema,
  rejectEnrollmentSchema,
  reminderTargetSchema,
  rewardInputSchema,
  seriesInputSchema,
  setAbsenceSchema,
  setAvatarEmojiSchema,
  setDisplayNameSchema,
  setEnrollmentOfferSchema,
  setMemberRoleSchema,
  setPinnedRewardSchema,
  syncEntitlementSchema,
  taskInputSchema,
  type CommandName,
  type CommandResult,
} from '@tallystar/domain';
import { setAbsence } from '../absences/setAbsence';
import { deleteAccount } from '../accounts/deleteAccount';
import { updateProfile } from '../accounts/updateProfile';
import { withAvailabilityChanges } from '../availability/applyAvailabilityChanges';
import { getAccountToken } from '../billing/getAccountToken';
import { getEntitlement } from '../billing/getEntitlement';
import { syncEntitlement } from '../billing/syncEntitlement';
import { releaseCalendarExport } from '../calendar/releaseCalendarExport';
import { reserveCalendarExport } from '../calendar/reserveCalendarExport';
import { dismissReport } from '../chat/dismissReport';
import { removeMessage } from '../chat/removeMessage';
import { reportMessage } from '../chat/reportMessage';
import { requestTaskCredit } from '../creditRequests/requestTaskCredit';
import { approveEnrollment } from '../enrollments/approveEnrollment';
import { approveEnrollments, listBatchReferences } from '../enrollments/approveEnrollments';
import { completeTask } from '../enrollments/completeTask';
import { enrollInTask } from '../enrollments/enrollInTask';
import { listApprovalReferences } from '../enrollments/enrollmentDocuments';
import { notifyEnrollees } from '../enrollments/notifyEnrollees';
import { reassignEnrollment } from '../enrollments/reassignEnrollment';
import { recordCompletion } from '../enrollments/recordCompletion';
import { rejectEnrollment } from '../enrollments/rejectEnrollment';
import { retractSubmission } from '../enrollments/retractSubmission';
import { revokeApproval } from '../enrollments/revokeApproval';
import { setEnrollmentOffer } from '../enrollments/setEnrollmentOffer';
import { listSubmissionReferences } from '../enrollments/submissions';
import { submitEnrollment } from '../enrollments/submitEnrollment';
import { withdrawEnrollment } from '../enrollments/withdrawEnrollment';
import { exportGroupData } from '../exports/exportGroupData';
import { createGroup } from '../groups/createGroup';
import { deleteGroup } from '../groups/deleteGroup';
import { editGroup } from '../groups/editGroup';
import { joinGroup } from '../groups/joinGroup';
import { leaveGroup } from '../groups/leaveGroup';
import { regenerateInviteCode } from '../groups/regenerateInviteCode';
import { removeMember } from '../groups/removeMember';
import { setMemberRole } from '../groups/setMemberRole';
import { transferCreatorRole } from '../groups/transferCreatorRole';
import { adjustBalance, listAdjustmentReferences } from '../ledger/adjustBalance';
import { previewInvitation } from '../links/previewInvitation';
import { addManagedMember } from '../managedMembers/addManagedMember';
import { createPairingCode } from '../managedMembers/createPairingCode';
import { defineDelegableCommand } from '../managedMembers/defineDelegableCommand';
import { editManagedMember } from '../managedMembers/editManagedMember';
import { revokeManagedSessions } from '../managedMembers/revokeManagedSessions';
import { cancelRedemption } from '../redemptions/cancelRedemption';
import { fulfillRedemption } from '../redemptions/fulfillRedemption';
import { addReward } from '../rewards/addReward';
import { archiveReward } from '../rewards/archiveReward';
import { contributeStars, listContributionReferences } from '../rewards/contributeStars';
import { editReward } from '../rewards/editReward';
import { listRedemptionReferences, redeemReward } from '../rewards/redeemReward';
import { setPinnedReward } from '../rewards/setPinnedReward';
import { endSeries, pauseSeries, resumeSeries } from '../series/seriesCommands';
import { skipOccurrence } from '../series/skipOccurrence';
import { addTask } from '../tasks/addTask';
import { archiveTask } from '../tasks/archiveTask';
import { closeTask } from '../tasks/closeTask';
import { editTask } from '../tasks/editTask';
import { reopenTask } from '../tasks/reopenTask';
import {
  defineCommand,
  defineGroupCommand,
  definePrefetchingCommand,
  defineUserCommand,
  type Command,
} from './defineCommand';

export const COMMAND_TABLE: { [Name in CommandName]: Command<CommandResult<Name>> } = {
  createGroup: defineUserCommand(createGroupSchema, createGroup),
  joinGroup: defineCommand(joinGroupSchema, joinGroup),
  previewInvitation: defineCommand(joinGroupSchema, previewInvitation),
  editGroup: withAvailabilityChanges(defineGroupCommand(editGroupSchema, 'admin', editGroup)),
  regenerateInviteCode: defineGroupCommand(groupInputSchema, 'admin', regenerateInviteCode),
  setMemberRole: defineGroupCommand(setMemberRoleSchema, 'creator', setMemberRole),
  removeMember: withAvailabilityChanges(defineCommand(memberInputSchema, removeMember)),
  transferCreatorRole: defineGroupCommand(memberInputSchema, 'creator', transferCreatorRole),
  leaveGroup: withAvailabilityChanges(defineGroupCommand(groupInputSchema, 'member', leaveGroup)),
  deleteGroup: defineCommand(groupInputSchema, deleteGroup),

  addManagedMember: defineCommand(addManagedMemberSchema, addManagedMember),
  editManagedMember: defineGroupCommand(editManagedMemberSchema, 'admin', editManagedMember),
  createPairingCode: defineCommand(memberInputSchema, createPairingCode),
  revokeManagedSessions: defineCommand(memberInputSchema, revokeManagedSessions),

  setDisplayName: defineUserCommand(setDisplayNameSchema, updateProfile),
  setAvatarEmoji: defineUserCommand(setAvatarEmojiSchema, updateProfile),
  deleteAccount: defineCommand(emptyInputSchema, deleteAccount),

  getAccountToken: defineUserCommand(emptyInputSchema, getAccountToken),
  getEntitlement: defineCommand(emptyInputSchema, getEntitlement),
  syncEntitlement: defineCommand(syncEntitlementSchema, syncEntitlement),

  addTask: defineGroupCommand(addTaskSchema, 'admin', addTask),
  editTask: defineGroupCommand(editTaskSchema, 'admin', editTask),
  closeTask: defineGroupCommand(taskInputSchema, 'admin', closeTask),
  reopenTask: defineGroupCommand(taskInputSchema, 'admin', reopenTask),
  archiveTask: defineGroupCommand(taskInputSchema, 'admin', archiveTask),

  skipOccurrence: defineGroupCommand(taskInputSchema, 'admin', skipOccurrence),
  pauseSeries: defineGroupCommand(pauseSeriesSchema, 'admin', pauseSeries),
  resumeSeries: defineGroupCommand(seriesInputSchema, 'admin', resumeSeries),
  endSeries: defineGroupCommand(seriesInputSchema, 'admin', endSeries),
  setAbsence: withAvailabilityChanges(defineGroupCommand(setAbsenceSchema, 'member', setAbsence)),

  enrollInTask: defineGroupCommand(taskInputSchema, 'member', enrollInTask),
  withdrawEnrollment: defineGroupCommand(enrollmentInputSchema, 'member', withdrawEnrollment),
  setEnrollmentOffer: defineGroupCommand(setEnrollmentOfferSchema, 'member', setEnrollmentOffer),
  reassignEnrollment: defineGroupCommand(reassignEnrollmentSchema, 'admin', reassignEnrollment),
  notifyEnrollees: defineGroupCommand(taskInputSchema, 'admin', notifyEnrollees),
  submitEnrollment: definePrefetchingCommand(
    taskInputSchema,
    'member',
    listSubmissionReferences,
    submitEnrollment,
  ),
  completeTask: definePrefetchingCommand(
    taskInputSchema,
    'member',
    listSubmissionReferences,
    completeTask,
  ),
  retractSubmission: defineGroupCommand(taskInputSchema, 'member', retractSubmission),
  requestTaskCredit: defineGroupCommand(taskInputSchema, 'member', requestTaskCredit),
  approveEnrollment: definePrefetchingCommand(
    decisionInputSchema,
    'admin',
    listApprovalReferences,
    approveEnrollment,
  ),
  approveEnrollments: definePrefetchingCommand(
    approveEnrollmentsSchema,
    'admin',
    listBatchReferences,
    approveEnrollments,
  ),
  rejectEnrollment: defineGroupCommand(rejectEnrollmentSchema, 'admin', rejectEnrollment),
  recordCompletion: definePrefetchingCommand(
    enrollmentInputSchema,
    'admin',
    listApprovalReferences,
    recordCompletion,
  ),
  revokeApproval: definePrefetchingCommand(
    decisionInputSchema,
    'member',
    listApprovalReferences,
    revokeApproval,
  ),

  adjustBalance: definePrefetchingCommand(
    adjustBalanceSchema,
    'admin',
    listAdjustmentReferences,
    adjustBalance,
  ),
  exportGroupData: defineCommand(exportGroupDataSchema, exportGroupData),

  addReward: defineGroupCommand(addRewardSchema, 'admin', addReward),
  editReward: defineGroupCommand(editRewardSchema, 'admin', editReward),
  archiveReward: defineGroupCommand(rewardInputSchema, 'admin', archiveReward),
  setPinnedReward: defineDelegableCommand(setPinnedRewardSchema, () => [], setPinnedReward),
  redeemReward: defineDelegableCommand(redeemRewardSchema, listRedemptionReferences, redeemReward),
  contributeStars: defineDelegableCommand(
    contributeStarsSchema,
    listContributionReferences,
    contributeStars,
  ),

  fulfillRedemption: defineGroupCommand(fulfillRedemptionSchema, 'admin', fulfillRedemption),
  cancelRedemption: defineGroupCommand(cancelRedemptionSchema, 'admin', cancelRedemption),

  reportMessage: defineGroupCommand(messageInputSchema, 'member', reportMessage),
  dismissReport: defineGroupCommand(messageInputSchema, 'admin', dismissReport),
  removeMessage: defineGroupCommand(messageInputSchema, 'member', removeMessage),

  reserveCalendarExport: defineGroupCommand(reminderTargetSchema, 'member', reserveCalendarExport),
  releaseCalendarExport: defineGroupCommand(reminderTargetSchema, 'member', releaseCalendarExport),
};
