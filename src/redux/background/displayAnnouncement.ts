import type {
  LocalNotification,
  NotificationChannel,
} from '../../services/notifications/NotificationScheduler';
import { applyDeviceAccount } from '../reminders/applyDeviceAccount';
import { selectUserId } from '../session/sessionSlice';
import type { AppThunk } from '../store';

/** A notification that stands for several events lists this many of the newest. */
export const MAX_ANNOUNCEMENT_LINES = 4;

export type Announcement = Omit<LocalNotification, 'userId' | 'accountName'>;

export function displayAnnouncement(
  announcement: Announcement,
  channel: NotificationChannel,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services, signal }) => {
    const userId = selectUserId(getState());
    const notification = applyDeviceAccount(getState(), {
      ...announcement,
      id: `${userId}/${announcement.id}`,
      userId,
    });
    if (!signal.aborted) {
      await services.notificationScheduler.display(notification, channel);
    }
  };
}
