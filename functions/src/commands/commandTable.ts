import {
  addRewardSchema,
  addTaskSchema,
  contributeStarsSchema,
  createGroupSchema,
  decisionInputSchema,
  editGroupSchema,
  editRewardSchema,
  editTaskSchema,
  emptyInputSchema,
  enrollmentInputSchema,
  fulfillRedemptionSchema,
  groupInputSchema,
  joinGroupSchema,
  memberInputSchema,
  messageInputSchema,
  redeemRewardSchema,
  redemptionInputSchema,
  rejectEnrollmentSchema,
  reminderTargetSchema,
  rewardInputSchema,
  setDisplayNameSchema,
  setMemberRoleSchema,
  syncEntitlementSchema,
  taskInputSchema,
  type CommandName,
  type CommandResult,
} from '@tallystar/domain';
import { deleteAccount } from '../accounts/deleteAccount';
import { setDisplayName } from '../accounts/setDisplayName';
import { getAccountToken } from '../billing/getAccountToken';
import { getEntitlement } from '../billing/getEntitlement';
import { syncEntitlement } from '../billing/syncEntitlement';
import { releaseCalendarExport } from '../calendar/releaseCalendarExport';
import { reserveCalendarExport } from '../calendar/reserveCalendarExport';
import { removeMessage } from '../chat/removeMessage';
import { reportMessage } from '../chat/reportMessage';
import { approveEnrollment, listApprovalReferences } from '../enrollments/approveEnrollment';
import { enrollInTask } from '../enrollments/enrollInTask';
import { rejectEnrollment } from '../enrollments/rejectEnrollment';
import { retractSubmission } from '../enrollments/retractSubmission';
import { submitEnrollment } from '../enrollments/submitEnrollment';
import { withdrawEnrollment } from '../enrollments/withdrawEnrollment';
import { createGroup } from '../groups/createGroup';
import { deleteGroup } from '../groups/deleteGroup';
import { editGroup } from '../groups/editGroup';
import { joinGroup } from '../groups/joinGroup';
import { leaveGroup } from '../groups/leaveGroup';
import { regenerateInviteCode } from '../groups/regenerateInviteCode';
import { removeMember } from '../groups/removeMember';
import { setMemberRole } from '../groups/setMemberRole';
import { transferCreatorRole } from '../groups/transferCreatorRole';
import { cancelRedemption } from '../redemptions/cancelRedemption';
import { fulfillRedemption } from '../redemptions/fulfillRedemption';
import { addReward } from '../rewards/addReward';
import { archiveReward } from '../rewards/archiveReward';
import { contributeStars, listContributionReferences } from '../rewards/contributeStars';
import { editReward } from '../rewards/editReward';
import { listRedemptionReferences, redeemReward } from '../rewards/redeemReward';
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
  editGroup: defineGroupCommand(editGroupSchema, 'admin', editGroup),
  regenerateInviteCode: defineGroupCommand(groupInputSchema, 'admin', regenerateInviteCode),
  setMemberRole: defineGroupCommand(setMemberRoleSchema, 'creator', setMemberRole),
  removeMember: defineGroupCommand(memberInputSchema, 'creator', removeMember),
  transferCreatorRole: defineGroupCommand(memberInputSchema, 'creator', transferCreatorRole),
  leaveGroup: defineGroupCommand(groupInputSchema, 'member', leaveGroup),
  deleteGroup: defineCommand(groupInputSchema, deleteGroup),

  setDisplayName: defineUserCommand(setDisplayNameSchema, setDisplayName),
  deleteAccount: defineCommand(emptyInputSchema, deleteAccount),

  getAccountToken: defineUserCommand(emptyInputSchema, getAccountToken),
  getEntitlement: defineCommand(emptyInputSchema, getEntitlement),
  syncEntitlement: defineCommand(syncEntitlementSchema, syncEntitlement),

  addTask: defineGroupCommand(addTaskSchema, 'admin', addTask),
  editTask: defineGroupCommand(editTaskSchema, 'admin', editTask),
  closeTask: defineGroupCommand(taskInputSchema, 'admin', closeTask),
  reopenTask: defineGroupCommand(taskInputSchema, 'admin', reopenTask),
  archiveTask: defineGroupCommand(taskInputSchema, 'admin', archiveTask),

  enrollInTask: defineGroupCommand(taskInputSchema, 'member', enrollInTask),
  withdrawEnrollment: defineGroupCommand(enrollmentInputSchema, 'member', withdrawEnrollment),
  submitEnrollment: defineGroupCommand(taskInputSchema, 'member', submitEnrollment),
  retractSubmission: defineGroupCommand(taskInputSchema, 'member', retractSubmission),
  approveEnrollment: definePrefetchingCommand(
    decisionInputSchema,
    'admin',
    listApprovalReferences,
    approveEnrollment,
  ),
  rejectEnrollment: defineGroupCommand(rejectEnrollmentSchema, 'admin', rejectEnrollment),

  addReward: defineGroupCommand(addRewardSchema, 'admin', addReward),
  editReward: defineGroupCommand(editRewardSchema, 'admin', editReward),
  archiveReward: defineGroupCommand(rewardInputSchema, 'admin', archiveReward),
  redeemReward: definePrefetchingCommand(
    redeemRewardSchema,
    'member',
    listRedemptionReferences,
    redeemReward,
  ),
  contributeStars: definePrefetchingCommand(
    contributeStarsSchema,
    'member',
    listContributionReferences,
    contributeStars,
  ),

  fulfillRedemption: defineGroupCommand(fulfillRedemptionSchema, 'admin', fulfillRedemption),
  cancelRedemption: defineGroupCommand(redemptionInputSchema, 'admin', cancelRedemption),

  reportMessage: defineGroupCommand(messageInputSchema, 'member', reportMessage),
  removeMessage: defineGroupCommand(messageInputSchema, 'member', removeMessage),

  reserveCalendarExport: defineGroupCommand(reminderTargetSchema, 'member', reserveCalendarExport),
  releaseCalendarExport: defineGroupCommand(reminderTargetSchema, 'member', releaseCalendarExport),
};
