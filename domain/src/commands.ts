import type * as z from 'zod/mini';
import type { setAbsenceSchema } from './absences';
import type { setAvatarEmojiSchema, setDisplayNameSchema } from './accounts';
import type { messageInputSchema, ReportResult } from './chat';
import type { emptyInputSchema, ErrorCode, groupInputSchema } from './common';
import type {
  approveEnrollmentsSchema,
  decisionInputSchema,
  enrollmentInputSchema,
  reassignEnrollmentSchema,
  rejectEnrollmentSchema,
  setEnrollmentOfferSchema,
} from './enrollments';
import type {
  createGroupSchema,
  editGroupSchema,
  joinGroupSchema,
  memberInputSchema,
  setMemberRoleSchema,
} from './groups';
import type { adjustBalanceSchema } from './ledger';
import type { InvitationPreview } from './links';
import type { addManagedMemberSchema, editManagedMemberSchema } from './managedMembers';
import type { EntitlementStatus, syncEntitlementSchema } from './plans';
import type { reminderTargetSchema } from './reminders';
import type {
  addRewardSchema,
  cancelRedemptionSchema,
  contributeStarsSchema,
  editRewardSchema,
  fulfillRedemptionSchema,
  redeemRewardSchema,
  rewardInputSchema,
  setPinnedRewardSchema,
} from './rewards';
import type { pauseSeriesSchema, seriesInputSchema } from './series';
import type { exportGroupDataSchema, ExportPage } from './statistics';
import type { addTaskSchema, editTaskSchema, taskInputSchema } from './tasks';

export const FUNCTIONS_REGION = 'us-central1';

interface Contract<Schema, Result = void> {
  input: z.input<Schema>;
  result: Result;
}

/** The input and result of each command of the `runCommand` callable. */
interface CommandContracts {
  createGroup: Contract<typeof createGroupSchema, { groupId: string; inviteCode: string }>;
  joinGroup: Contract<typeof joinGroupSchema, { groupId: string }>;
  previewInvitation: Contract<typeof joinGroupSchema, InvitationPreview>;
  editGroup: Contract<typeof editGroupSchema>;
  regenerateInviteCode: Contract<typeof groupInputSchema, { inviteCode: string }>;
  setMemberRole: Contract<typeof setMemberRoleSchema>;
  removeMember: Contract<typeof memberInputSchema>;
  transferCreatorRole: Contract<typeof memberInputSchema>;
  leaveGroup: Contract<typeof groupInputSchema>;
  deleteGroup: Contract<typeof groupInputSchema>;
  addManagedMember: Contract<typeof addManagedMemberSchema, { userId: string }>;
  editManagedMember: Contract<typeof editManagedMemberSchema>;
  createPairingCode: Contract<typeof memberInputSchema, { code: string }>;
  revokeManagedSessions: Contract<typeof memberInputSchema>;
  setDisplayName: Contract<typeof setDisplayNameSchema>;
  setAvatarEmoji: Contract<typeof setAvatarEmojiSchema>;
  deleteAccount: Contract<typeof emptyInputSchema>;
  getAccountToken: Contract<typeof emptyInputSchema, { accountToken: string }>;
  getEntitlement: Contract<typeof emptyInputSchema, EntitlementStatus>;
  syncEntitlement: Contract<typeof syncEntitlementSchema>;
  addTask: Contract<typeof addTaskSchema, { taskId: string }>;
  editTask: Contract<typeof editTaskSchema>;
  closeTask: Contract<typeof taskInputSchema>;
  reopenTask: Contract<typeof taskInputSchema>;
  archiveTask: Contract<typeof taskInputSchema>;
  skipOccurrence: Contract<typeof taskInputSchema>;
  pauseSeries: Contract<typeof pauseSeriesSchema>;
  resumeSeries: Contract<typeof seriesInputSchema>;
  endSeries: Contract<typeof seriesInputSchema>;
  setAbsence: Contract<typeof setAbsenceSchema>;
  enrollInTask: Contract<typeof taskInputSchema>;
  withdrawEnrollment: Contract<typeof enrollmentInputSchema>;
  submitEnrollment: Contract<typeof taskInputSchema, { submissionNumber: number }>;
  retractSubmission: Contract<typeof taskInputSchema>;
  requestTaskCredit: Contract<typeof taskInputSchema>;
  approveEnrollment: Contract<typeof decisionInputSchema>;
  rejectEnrollment: Contract<typeof rejectEnrollmentSchema>;
  completeTask: Contract<typeof taskInputSchema, { submissionNumber: number }>;
  setEnrollmentOffer: Contract<typeof setEnrollmentOfferSchema>;
  reassignEnrollment: Contract<typeof reassignEnrollmentSchema>;
  notifyEnrollees: Contract<typeof taskInputSchema>;
  recordCompletion: Contract<typeof enrollmentInputSchema>;
  approveEnrollments: Contract<
    typeof approveEnrollmentsSchema,
    { errorCodes: (ErrorCode | null)[] }
  >;
  revokeApproval: Contract<typeof decisionInputSchema>;
  adjustBalance: Contract<typeof adjustBalanceSchema>;
  exportGroupData: Contract<typeof exportGroupDataSchema, ExportPage>;
  addReward: Contract<typeof addRewardSchema, { rewardId: string }>;
  editReward: Contract<typeof editRewardSchema>;
  archiveReward: Contract<typeof rewardInputSchema>;
  redeemReward: Contract<typeof redeemRewardSchema, { redemptionId: string }>;
  contributeStars: Contract<typeof contributeStarsSchema>;
  fulfillRedemption: Contract<typeof fulfillRedemptionSchema>;
  cancelRedemption: Contract<typeof cancelRedemptionSchema>;
  setPinnedReward: Contract<typeof setPinnedRewardSchema>;
  reportMessage: Contract<typeof messageInputSchema, ReportResult>;
  dismissReport: Contract<typeof messageInputSchema>;
  removeMessage: Contract<typeof messageInputSchema>;
  reserveCalendarExport: Contract<typeof reminderTargetSchema>;
  releaseCalendarExport: Contract<typeof reminderTargetSchema>;
}

export type CommandName = keyof CommandContracts;
export type CommandInput<Name extends CommandName> = CommandContracts[Name]['input'];
export type CommandResult<Name extends CommandName> = CommandContracts[Name]['result'];
