import type { ReminderTarget } from '@tallystar/domain';

export interface ReminderNotification {
  /** Scheduling an id again replaces its notification. */
  id: string;
  triggerAt: number;
  title: string;
  body: string;
  target: ReminderTarget;
}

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
  /** The notifications that have not been delivered yet. */
  listScheduled(): Promise<ReminderNotification[]>;
  /** Rejects when `triggerAt` is not in the future. */
  schedule(notification: ReminderNotification): Promise<void>;
  cancel(notificationId: string): Promise<void>;
  /** Also removes delivered notifications, and those whose `schedule` call is still running. */
  cancelAll(): Promise<void>;
  /** Reports each press once, including one that came before `listener` was added. */
  onPress(listener: (target: ReminderTarget) => void): () => void;
}
