import {
  MIN_PASSWORD_LENGTH,
  type DomainError,
  type ErrorCode,
  type ErrorDetails,
} from '@tallystar/domain';
import { formatCount, formatNumber, formatStars } from '../format';

function describeIncompleteSubmission({ untickedCount, missingPhotoCount }: ErrorDetails): string {
  const subtasks = formatCount(Number(untickedCount), 'subtask');
  const photos = formatCount(Number(missingPhotoCount), 'photo');
  if (!missingPhotoCount) {
    return `Tick ${subtasks} to submit`;
  }
  return untickedCount ? `Tick ${subtasks} and add ${photos} to submit` : `Add ${photos} to submit`;
}

const ERROR_MESSAGES: Record<ErrorCode, string | ((details: ErrorDetails) => string)> = {
  INVALID_INPUT: "Something you entered wasn't accepted. Check it and try again.",
  UNAUTHENTICATED: 'Your sign-in has expired. Sign in again.',
  NOT_FOUND: "This isn't here any more.",
  FORBIDDEN: "You can't do that any more. Your role or the item may have changed.",
  RATE_LIMITED: ({ retryAfterMinutes }) =>
    `Too many attempts. Try again in ${retryAfterMinutes ? formatCount(Number(retryAfterMinutes), 'minute') : 'a few minutes'}.`,
  REQUEST_ID_REUSED: "That didn't go through. Please try again.",
  TRANSACTION_ABORTED: 'Lots of people are doing this at once. Try again in a moment.',
  COMMAND_EXPIRED: "It didn't reach Tallystar in time, so nothing changed.",

  OUTCOME_UNKNOWN: "No answer yet. We'll keep checking and let you know.",
  RECEIPT_EXPIRED:
    'It was too long ago to tell whether it went through. Check before you try again.',
  REVOCATION_UNCONFIRMED:
    'Your new password is saved, but your other devices may stay signed in for up to an hour. Save it again to sign them out now.',
  OFFLINE: "You're offline. Reconnect to do this.",
  TIMEOUT: "No answer yet, so we can't tell if that went through. It's safe to try again.",
  UNREACHABLE: ({ reason }) =>
    reason === 'unconfirmed'
      ? "We can't reach Tallystar, so we can't tell if that went through. It's safe to try again."
      : "We can't reach Tallystar. Check your connection and try again.",
  DEVICE_FAILURE: "Your device couldn't do that. Check that it has free space and try again.",

  INVALID_CREDENTIALS: 'Wrong email or password.',
  EMAIL_IN_USE: 'That email already has an account. Sign in instead.',
  WEAK_PASSWORD: `Choose a stronger password, with at least ${MIN_PASSWORD_LENGTH} characters.`,
  PROFILE_REQUIRED: 'Add your name first.',
  RECENT_SIGN_IN_REQUIRED: "Please confirm it's you first.",
  MAGIC_LINK_INVALID: "We don't recognize that code. Check it, or ask for a new one.",
  MAGIC_LINK_EXPIRED: ({ reason }) =>
    reason === 'superseded'
      ? 'The code in that email stopped working when you used a newer one. Ask for a new one.'
      : 'The code in that email has expired. Ask for a new one.',
  MAGIC_LINK_USED: 'The code in that email has already been used. Ask for a new one.',
  MAGIC_LINK_OTHER_ACCOUNT: 'That code is for a different account.',
  PASSWORD_DECISION_REQUIRED: 'Choose whether to keep your password first.',
  NEW_PASSWORD_REQUIRED: 'That code is for resetting your password. Ask for a new one.',
  MAIL_UNAVAILABLE: "We couldn't send the email just now. Try again in a few minutes.",
  ACCOUNT_NOT_FOUND: 'That email has no Tallystar account.',
  ACCOUNT_DELETING: 'That account is being deleted.',
  PAIRING_CODE_INVALID: "We don't recognize that code. Check it, or ask for a new one.",
  PAIRING_CODE_EXPIRED: 'That code has expired. Ask for a new one.',
  PAIRING_CODE_USED: 'That code has already been used. Ask for a new one.',

  INVALID_INVITE_CODE: "That code isn't valid. Check it, or ask for a new one.",
  GROUP_FULL: 'Group is full',
  DEVICE_ACCOUNT_LIMIT: ({ maxAccounts }) =>
    `Up to ${maxAccounts} people can use this device. Sign someone out first.`,
  GROUP_LIMIT: ({ maxGroups }) => `You can be in up to ${maxGroups} groups. Leave one first.`,
  CREATOR_MUST_TRANSFER: 'Make someone else the creator first, or delete the group.',
  GROUP_DELETING: 'This group is being deleted.',

  OPEN_TASK_LIMIT: ({ maxOpenTasks }) =>
    `Free groups can have ${maxOpenTasks} open tasks at a time.`,
  PREMIUM_REQUIRED: 'Group rewards are part of Premium.',
  CALENDAR_EXPORT_LIMIT: ({ maxCalendarExports }) =>
    `Free groups can have ${maxCalendarExports} items in calendars at a time.`,
  STORE_UNAVAILABLE: "The store isn't answering. Try again later.",
  PURCHASE_INVALID: "The store couldn't confirm that purchase. Try Restore.",
  PURCHASE_OWNED_BY_OTHER_USER: 'That subscription belongs to another Tallystar account.',

  TASK_NOT_OPEN: 'This task is closed.',
  TASK_ARCHIVED: 'This task is archived.',
  DEADLINE_PASSED: 'The deadline has passed.',
  TASK_FULL: 'All spots are taken.',
  TASK_HAS_SUBMISSIONS: ({ submissionCount }) =>
    `First approve or reject the ${formatCount(Number(submissionCount), 'submission')} waiting for this task.`,
  CAPACITY_BELOW_ENROLLEES: ({ enrolleeCount }) => `${enrolleeCount} spots are already taken.`,
  SERIES_ENDED: 'This task has stopped repeating.',
  ALREADY_APPROVED: 'This work is already approved.',
  NOT_ENROLLED: ({ state }) =>
    state === 'submitted'
      ? 'This work is already submitted.'
      : 'This work is no longer in progress.',
  SUBMISSION_INCOMPLETE: describeIncompleteSubmission,
  STALE_SUBMISSION: 'This submission has changed or was already decided.',
  SELF_APPROVAL: 'Another admin reviews your own work.',
  ALREADY_ENROLLED: 'They already have this task.',
  ENROLLMENT_ASSIGNED: 'This task was given to you. You can ask someone else to take it.',
  ENROLLMENT_MISSED: "It's too late to leave this task, but you can still finish it.",
  BEFORE_DUE_DAY: "This can only be done on the day it's due.",
  MEMBER_ABSENT: "They're away on that day.",
  NO_UNFINISHED_WORK: 'Nobody else is still working on this.',

  PHOTO_TOO_LARGE: ({ maxMegapixels }) =>
    maxMegapixels
      ? `That picture has more than ${maxMegapixels} megapixels. Crop it or choose a smaller one.`
      : 'That photo is too large. The limit is 5 MB.',
  PHOTO_UPLOAD_LIMIT: ({ maxDailyUploads }) =>
    `You can add ${maxDailyUploads} photos a day. Try again tomorrow.`,
  PHOTO_INVALID: "We couldn't read that photo. Try another one.",
  PHOTO_MISSING: 'That photo is no longer on this device. Add it again.',
  PROOF_LOCKED: "Submitted photos can't be changed.",

  INSUFFICIENT_STARS: ({ missingStars, deductedStars, starBalance }) =>
    deductedStars
      ? `That would take back ${formatStars(Number(deductedStars))}, but the balance is ${formatNumber(Number(starBalance))}.`
      : `Not enough stars. You need ${formatNumber(Number(missingStars))} more.`,
  COST_CHANGED: ({ cost }) =>
    `This reward now costs ${formatStars(Number(cost))}. Nothing was spent.`,
  REWARD_CHANGED: 'An admin just changed this reward. Nothing was spent.',
  STOCK_CHANGED: 'The stock changed while you were editing. Check it and save again.',
  OUT_OF_STOCK: 'This reward is sold out.',
  NOT_ELIGIBLE: 'This reward is for someone else.',
  ACTIVE_REWARD_LIMIT: ({ maxActiveRewards }) =>
    `A group can offer ${maxActiveRewards} rewards at a time. Archive one to add another.`,
  EXCEEDS_REMAINING_COST: ({ remainingCost }) =>
    remainingCost === 0
      ? 'Someone just finished this one. None of your stars were taken.'
      : `Only ${formatCount(Number(remainingCost), 'more star is', 'more stars are')} needed.`,
  REWARD_EXPIRED: 'This reward has expired.',
  REWARD_ARCHIVED: 'This reward is no longer offered.',
  REWARD_FUNDED: 'This reward is already funded.',
  REWARD_LOCKED: ({ reason }) =>
    reason === 'fixedAtCreation'
      ? "A reward's type can't change once it's saved."
      : "This can't change now that someone has chipped in.",
  REDEMPTION_SETTLED: ({ state }) => `This was already ${state}.`,

  REMINDER_IN_PAST: 'That time has already passed, so this reminder would never ring.',
  NO_WRITABLE_CALENDAR:
    'This device has no calendar to add to. Set one up in your calendar app, then try again.',
  TARGET_FINISHED: 'This is finished or no longer has a date.',
};

/** The text that the user sees for an error. */
export function describeError({
  code,
  details = {},
}: Pick<DomainError, 'code'> & { details?: ErrorDetails }): string {
  const message = ERROR_MESSAGES[code];
  return typeof message === 'function' ? message(details) : message;
}
