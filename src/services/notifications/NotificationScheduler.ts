import type { RootRoute } from '../../routes/pushRoute';
import type { NotificationVersion } from '../database/DatabaseService';

export interface LocalNotification {
  /** Using an id again replaces its notification. */
  id: string;
  /** The account that it belongs to. */
  userId: string;
  /** Null unless the device has several accounts. */
  accountName: string | null;
  title: string;
  body: string;
  /** What a press opens. */
  route: RootRoute;
  /** The Activity row that a press marks as read. */
  activity?: NotificationVersion;
}

export interface ReminderNotification extends LocalNotification {
  triggerAt: number;
}

/** Android lets the user silence each channel. */
export type NotificationChannel = 'reminders' | 'activity' | 'chat';

export interface NotificationAccess {
  /** Also false before the first request, which Android does not distinguish from a denial. */
  isGranted: boolean;
  /** False when Android withholds exact alarms, so that a notification can arrive late. */
  hasExactAlarms: boolean;
}

/** The device's local notifications. */
export interface NotificationScheduler {
  getAccess(): Promise<NotificationAccess>;
  requestAccess(): Promise<NotificationAccess>;
  openAlarmSettings(): Promise<void>;
  /** Every account's notifications that have not been delivered yet. */
  listScheduled(): Promise<ReminderNotification[]>;
  /** Rejects when `triggerAt` is not in the future. */
  schedule(notification: ReminderNotification): Promise<void>;
  cancel(notificationId: string): Promise<void>;
  /** Delivers `notification` now. */
  display(notification: LocalNotification, channel: NotificationChannel): Promise<void>;
  /** Removes one account's notifications: pending, delivered and still being scheduled. */
  cancelAll(userId: string): Promise<void>;
  /** Reports each press once, including one that came before `listener` was added. */
  onPress(listener: (notification: LocalNotification) => void): () => void;
}
