export type ErrorCode =
  // General
  | 'INVALID_INPUT'
  | 'UNAUTHENTICATED'
  | 'NOT_FOUND'
  | 'FORBIDDEN'
  | 'RATE_LIMITED'
  | 'REQUEST_ID_REUSED'
  | 'TRANSACTION_ABORTED'
  | 'COMMAND_EXPIRED'
  // Raised on the device
  | 'OUTCOME_UNKNOWN'
  | 'RECEIPT_EXPIRED'
  | 'REVOCATION_UNCONFIRMED'
  | 'OFFLINE'
  | 'TIMEOUT'
  | 'UNREACHABLE'
  | 'DEVICE_FAILURE'
  // Accounts
  | 'INVALID_CREDENTIALS'
  | 'EMAIL_IN_USE'
  | 'WEAK_PASSWORD'
  | 'PROFILE_REQUIRED'
  | 'RECENT_SIGN_IN_REQUIRED'
  | 'MAGIC_LINK_INVALID'
  | 'MAGIC_LINK_EXPIRED'
  | 'MAGIC_LINK_USED'
  | 'MAGIC_LINK_OTHER_ACCOUNT'
  | 'PASSWORD_DECISION_REQUIRED'
  | 'NEW_PASSWORD_REQUIRED'
  | 'MAIL_UNAVAILABLE'
  | 'ACCOUNT_NOT_FOUND'
  | 'ACCOUNT_DELETING'
  | 'DEVICE_ACCOUNT_LIMIT'
  | 'PAIRING_CODE_INVALID'
  | 'PAIRING_CODE_EXPIRED'
  | 'PAIRING_CODE_USED'
  // Membership
  | 'INVALID_INVITE_CODE'
  | 'GROUP_FULL'
  | 'GROUP_LIMIT'
  | 'CREATOR_MUST_TRANSFER'
  | 'GROUP_DELETING'
  // Plans
  | 'OPEN_TASK_LIMIT'
  | 'PREMIUM_REQUIRED'
  | 'CALENDAR_EXPORT_LIMIT'
  | 'STORE_UNAVAILABLE'
  | 'PURCHASE_INVALID'
  | 'PURCHASE_OWNED_BY_OTHER_USER'
  // Tasks and enrollments
  | 'TASK_NOT_OPEN'
  | 'TASK_ARCHIVED'
  | 'DEADLINE_PASSED'
  | 'TASK_FULL'
  | 'TASK_HAS_SUBMISSIONS'
  | 'CAPACITY_BELOW_ENROLLEES'
  | 'SERIES_ENDED'
  | 'ALREADY_APPROVED'
  | 'NOT_ENROLLED'
  | 'SUBMISSION_INCOMPLETE'
  | 'STALE_SUBMISSION'
  | 'SELF_APPROVAL'
  | 'ALREADY_ENROLLED'
  | 'ENROLLMENT_ASSIGNED'
  | 'ENROLLMENT_MISSED'
  | 'BEFORE_DUE_DAY'
  | 'MEMBER_ABSENT'
  | 'NO_UNFINISHED_WORK'
  // Photos
  | 'PHOTO_TOO_LARGE'
  | 'PHOTO_INVALID'
  | 'PHOTO_MISSING'
  | 'PHOTO_UPLOAD_LIMIT'
  | 'PROOF_LOCKED'
  // Rewards
  | 'INSUFFICIENT_STARS'
  | 'COST_CHANGED'
  | 'REWARD_CHANGED'
  | 'STOCK_CHANGED'
  | 'OUT_OF_STOCK'
  | 'NOT_ELIGIBLE'
  | 'ACTIVE_REWARD_LIMIT'
  | 'EXCEEDS_REMAINING_COST'
  | 'REWARD_EXPIRED'
  | 'REWARD_ARCHIVED'
  | 'REWARD_FUNDED'
  | 'REWARD_LOCKED'
  | 'REDEMPTION_SETTLED'
  // Reminders
  | 'REMINDER_IN_PAST'
  | 'NO_WRITABLE_CALENDAR'
  | 'TARGET_FINISHED';

/** Values that the user's message needs, such as `remainingCost`. */
export type ErrorDetails = Record<string, string | number>;

/** `message` is for developers. The app chooses the user's text from `code` and `details`. */
export class DomainError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.name = 'DomainError';
  }
}

/** Enforces the result of a `find...Error` rule, which screens call to explain the same rule. */
export function throwIfError(error: DomainError | null): void {
  if (error) {
    throw error;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is DomainError {
  return error instanceof DomainError && codes.includes(error.code);
}

/** True when the request got no definite answer, so it may be repeated with the same id. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(
    error,
    'OFFLINE',
    'TIMEOUT',
    'UNREACHABLE',
    'UNAUTHENTICATED',
    'TRANSACTION_ABORTED',
  );
}
