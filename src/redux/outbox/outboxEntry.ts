import type {
  CommandInput,
  CommandName,
  DomainError,
  EnrollmentCommandName,
  EnrollmentState,
  ErrorCode,
  ReadMark,
} from '@tallystar/domain';
import type {
  NotificationVersion,
  OutgoingMessage,
  ProgressTarget,
} from '../../services/database/DatabaseService';

/** The commands that move stars. */
export type StarCommandName =
  | 'approveEnrollment'
  | 'approveEnrollments'
  | 'revokeApproval'
  | 'recordCompletion'
  | 'adjustBalance'
  | 'redeemReward'
  | 'contributeStars'
  | 'cancelRedemption'
  | 'archiveReward';

export type OtherCommandName = Exclude<CommandName, StarCommandName>;

export type CommandRequest<Names extends CommandName> = {
  [Name in Names]: { name: Name; input: CommandInput<Name> };
}[Names];

/** A picked photo that is uploaded before the document that refers to it is written. */
export interface QueuedPhoto {
  fileName: string;
  storageKey: string;
}

/** A `title` names the task, reward or member, for telling the user the outcome later. */
interface ContentFields {
  message: { message: OutgoingMessage; photo: QueuedPhoto | null };
  tick: { target: ProgressTarget; done: boolean };
  /** A null `photo` removes the subtask's photo. */
  proofPhoto: { target: ProgressTarget; photo: QueuedPhoto | null };
  readMark: { readMark: ReadMark };
  notificationsRead: { notifications: NotificationVersion[] };
  enrollment: { request: CommandRequest<EnrollmentCommandName>; title: string };
  /** Each of `subjectIds` has at most one pending star command. */
  starCommand: { request: CommandRequest<StarCommandName>; title: string; subjectIds: string[] };
  command: { request: CommandRequest<OtherCommandName> };
}

export type EntryType = keyof ContentFields;
export type CommandEntryType = 'enrollment' | 'starCommand' | 'command';

export type OutboxContent<Type extends EntryType = EntryType> = {
  [Name in Type]: { type: Name } & ContentFields[Name];
}[Type];

/**
 * An entry is pending while it is `storing`, `waiting`, `sending`, or `delayed` by its backoff. Then:
 * - `sent`: it overlays the cache until a listener delivers its document.
 * - `succeeded` or `failed`: its outcome stays until the user dismisses it.
 *
 * Only `waiting`, `succeeded` and `failed` are persisted.
 */
export type EntryStatus =
  'storing' | 'waiting' | 'sending' | 'delayed' | 'sent' | 'succeeded' | 'failed';

export type EntryError = Pick<DomainError, 'code' | 'details'>;

export interface OutboxEntry<Type extends EntryType = EntryType> {
  id: string;
  /** Position in the outbox. It does not depend on the device's clock. */
  sequence: number;
  content: OutboxContent<Type>;
  /** The deadline of a command that cannot start offline counts from here. */
  queuedAt: number;
  /** The next attempt resets `queuedAt`, so the command cannot expire before it has been sent. */
  isDeadlineDeferred?: boolean;
  status: EntryStatus;
  /** Identifies a command to the server. It changes only when the user retries a failed one. */
  requestId: string;
  /** When a command was first sent. From then on it may have run. */
  firstAttemptAt: number | null;
  /** Consecutive failed attempts, which set the backoff. */
  failureCount: number;
  /** Why the entry has failed, or why it is still pending. */
  error: EntryError | null;
  /** The server's result for a `succeeded` entry. */
  result?: unknown;
  /** The entry whose failure this one inherited. */
  failedDependencyId: string | null;
  /** True while the control that started the command waits to show its outcome. */
  isAwaited: boolean;
}

export type EntryOutcome<Result = unknown> =
  { status: 'succeeded'; result: Result } | { status: 'failed'; error: DomainError };

/** The state that each command asks for. */
export const REQUESTED_STATES: Record<EnrollmentCommandName, EnrollmentState> = {
  enrollInTask: 'enrolled',
  withdrawEnrollment: 'withdrawn',
  submitEnrollment: 'submitted',
  completeTask: 'submitted',
  retractSubmission: 'enrolled',
};

const PENDING_STATUSES: EntryStatus[] = ['storing', 'waiting', 'sending', 'delayed'];
const PHOTO_FILE_ERROR_CODES: ErrorCode[] = ['PHOTO_INVALID', 'PHOTO_MISSING', 'PHOTO_TOO_LARGE'];

export function isEntryPending({ status }: Pick<OutboxEntry, 'status'>): boolean {
  return PENDING_STATUSES.includes(status);
}

export function hasEntryType<Type extends EntryType>(
  entry: OutboxEntry,
  ...types: Type[]
): entry is OutboxEntry & OutboxEntry<Type> {
  return types.some(type => type === entry.content.type);
}

export function isCommandEntry(entry: OutboxEntry): entry is OutboxEntry<CommandEntryType> {
  return 'request' in entry.content;
}

/** A pending star command may have moved stars, so it stays until its outcome is known. */
export function canDiscardEntry(entry: OutboxEntry): boolean {
  return entry.content.type !== 'starCommand' || !isEntryPending(entry);
}

export function getEntryPhoto(content: OutboxContent): QueuedPhoto | null {
  return 'photo' in content ? content.photo : null;
}

/** A retry would upload the same file, and so fail again. */
export function hasUnusablePhoto({ content, error }: OutboxEntry): boolean {
  return !!getEntryPhoto(content) && !!error && PHOTO_FILE_ERROR_CODES.includes(error.code);
}
