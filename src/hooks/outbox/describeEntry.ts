import type { CommandResult, EnrollmentCommandName } from '@tallystar/domain';
import { formatCount, formatStars } from '../../format';
import { truncateText } from '../../format/truncateText';
import type { OtherCommandName, OutboxContent, OutboxEntry } from '../../redux/outbox/outboxEntry';

const MAX_QUOTE_LENGTH = 40;

const ENROLLMENT_VERBS: Record<EnrollmentCommandName, string> = {
  enrollInTask: 'Enrolling in',
  withdrawEnrollment: 'Leaving',
  submitEnrollment: 'Submitting',
  completeTask: 'Finishing',
  retractSubmission: 'Taking back',
};

const COMMAND_LABELS: Partial<Record<OtherCommandName, string>> = {
  createGroup: 'Creating the group',
  joinGroup: 'Joining the group',
  editGroup: 'Saving the group',
  regenerateInviteCode: 'Making a new invite code',
  setMemberRole: "Changing a member's role",
  removeMember: 'Removing a member',
  transferCreatorRole: 'Handing over the group',
  leaveGroup: 'Leaving the group',
  deleteGroup: 'Deleting the group',
  addManagedMember: 'Adding the child',
  editManagedMember: "Saving the child's profile",
  revokeManagedSessions: "Signing out the child's devices",
  setDisplayName: 'Changing your name',
  setAvatarEmoji: 'Changing your avatar',
  setAbsence: 'Saving the days away',
  addTask: 'Adding the task',
  editTask: 'Saving the task',
  closeTask: 'Closing the task',
  reopenTask: 'Reopening the task',
  archiveTask: 'Archiving the task',
  skipOccurrence: 'Skipping the task',
  pauseSeries: 'Pausing the repeating task',
  resumeSeries: 'Resuming the repeating task',
  endSeries: 'Ending the repeating task',
  withdrawEnrollment: 'Releasing a member from the task',
  rejectEnrollment: 'Sending the work back',
  setEnrollmentOffer: 'Your change to “Ask someone else”',
  reassignEnrollment: 'Reassigning the task',
  notifyEnrollees: 'Your nudge',
  requestTaskCredit: 'Asking the admins to mark your work done',
  addReward: 'Adding the reward',
  editReward: 'Saving the reward',
  setPinnedReward: 'Changing your goal',
  fulfillRedemption: 'Marking the reward fulfilled',
  reportMessage: 'Reporting the message',
  dismissReport: 'Keeping the message',
  removeMessage: 'Removing the message',
};

function quoteText(text: string): string {
  return `“${truncateText(text, MAX_QUOTE_LENGTH)}”`;
}

/** Each decision of a batch succeeds or fails on its own. */
function describeBatch(decisionCount: number, result: unknown): string {
  const errorCodes = (result as CommandResult<'approveEnrollments'> | undefined)?.errorCodes ?? [];
  const failureCount = errorCodes.filter(Boolean).length;
  const submissions = formatCount(decisionCount, 'submission');
  return failureCount > 0 ? `${decisionCount - failureCount} of ${submissions}` : submissions;
}

function describeStarCommand(
  { request, title }: OutboxContent<'starCommand'>,
  result: unknown,
): string {
  switch (request.name) {
    case 'approveEnrollment':
      return `Your approval of ${quoteText(title)}`;
    case 'approveEnrollments':
      return `Your approval of ${describeBatch(request.input.decisions.length, result)}`;
    case 'revokeApproval':
      return `Undoing the approval of ${quoteText(title)}`;
    case 'recordCompletion':
      return `Marking ${quoteText(title)} done`;
    case 'adjustBalance':
      return request.input.delta > 0
        ? `Giving ${formatStars(request.input.delta)} to ${title}`
        : `Taking ${formatStars(-request.input.delta)} from ${title}`;
    case 'redeemReward':
      return `Redeeming ${quoteText(title)} for ${formatStars(request.input.expectedCost)}`;
    case 'contributeStars':
      return `Your contribution of ${formatStars(request.input.stars)} to ${quoteText(title)}`;
    case 'cancelRedemption':
      return `The refund for ${quoteText(title)}`;
    case 'archiveReward':
      return `Archiving ${quoteText(title)}`;
  }
}

function describeOtherCommand({ request: { name, input } }: OutboxContent<'command'>): string {
  const label = COMMAND_LABELS[name] ?? 'Your change';
  const title = ('title' in input && input.title) || ('name' in input && input.name);
  return title ? `${label} ${quoteText(title)}` : label;
}

/** Names what an entry does, as the subject of a sentence. */
export function describeEntry({ content, result }: OutboxEntry): string {
  switch (content.type) {
    case 'message':
      return content.message.text
        ? `Your message ${quoteText(content.message.text)}`
        : 'Your photo';
    case 'tick':
      return content.done ? 'Ticking a subtask' : 'Unticking a subtask';
    case 'proofPhoto':
      return content.photo ? 'Adding a photo' : 'Removing a photo';
    case 'readMark':
      return 'Marking a chat as read';
    case 'notificationsRead':
      return 'Marking activity as read';
    case 'enrollment':
      return `${ENROLLMENT_VERBS[content.request.name]} ${quoteText(content.title)}`;
    case 'starCommand':
      return describeStarCommand(content, result);
    case 'command':
      return describeOtherCommand(content);
  }
}
