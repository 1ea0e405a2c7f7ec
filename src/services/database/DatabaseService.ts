import type {
  CollectionName,
  Documents,
  DomainError,
  Message,
  ReadMark,
  Reminder,
  SubtaskProgress,
  User,
} from '@tallystar/domain';
import type { PagedQuery, QueryDefinition } from './DocumentQuery';

export type OutgoingMessage = Omit<Message, 'sentAt'>;
export type ProgressTarget = Pick<SubtaskProgress, 'groupId' | 'taskId' | 'userId' | 'subtaskId'>;
/** A later event about the same subject replaces a notification under its id. */
export type NotificationVersion = Pick<Documents['notifications'], 'id' | 'createdAt'>;
type ProgressValues = Pick<SubtaskProgress, 'done' | 'photoKey'>;

export interface DatabaseReader {
  /**
   * Reports only results that the server has confirmed. An error ends the listener. After
   * `onDisconnect` it reconnects by itself, and then reports a result.
   */
  listenToQuery(
    query: QueryDefinition,
    onResult: (documents: Documents[CollectionName][]) => void,
    onError: (error: DomainError) => void,
    onDisconnect?: () => void,
  ): () => void;
  /** Makes the disconnected listeners reconnect now. */
  reconnectListeners(): Promise<void>;
  fetchNextPage<Name extends CollectionName>(
    query: PagedQuery<Name>,
    lastDocument: Documents[Name],
  ): Promise<Documents[Name][]>;
}

/** The writes that the rules allow a document's owner. Every other write is a command. */
export interface DatabaseWriter {
  /** Does nothing when the profile exists. */
  createProfile(profile: Pick<User, 'id' | 'displayName' | 'email'>): Promise<void>;
  updateProfile(
    userId: string,
    changes: Pick<User, 'pushToken' | 'defaultReminderMinutes' | 'quietHours'>,
  ): Promise<void>;
  /** Adds or removes one item, so that simultaneous changes to a list all apply. */
  updateProfileList(
    userId: string,
    listName: 'blockedUserIds' | 'mutedCategories',
    item: string,
    isIncluded: boolean,
  ): Promise<void>;
  /** Does nothing when a message with this id exists. */
  createMessage(message: OutgoingMessage): Promise<void>;
  /** Resolves to the values before the change. */
  updateProgress(target: ProgressTarget, changes: Partial<ProgressValues>): Promise<ProgressValues>;
  saveReminder(reminder: Reminder): Promise<void>;
  deleteReminder(reminderId: string): Promise<void>;
  saveReadMark(readMark: ReadMark): Promise<void>;
  /** Skips a notification that has been deleted or replaced. */
  markNotificationsRead(notifications: NotificationVersion[]): Promise<void>;
}

/** Every promise settles within 15 s and rejects only with DomainError. */
export type DatabaseService = DatabaseReader & DatabaseWriter;
