import isDeepEqual from 'fast-deep-equal';
import { reportFailures } from '../../services/errorReporter/reportFailures';
import type { ReminderNotification } from '../../services/notifications/NotificationScheduler';
import type { Services } from '../../services/Services';
import { selectUserId } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import {
  listExpectedNotifications,
  MAX_SCHEDULED_NOTIFICATIONS,
} from './listExpectedNotifications';
import { notificationAccessRead } from './reminderDeviceSlice';
import { notificationsReconciled } from './reminderStatusSlice';

/** Resolves to those of `notifications` that the system rejected. */
async function scheduleNotifications(
  { errorReporter, notificationScheduler }: Services,
  notifications: ReminderNotification[],
): Promise<ReminderNotification[]> {
  const results = await Promise.allSettled(
    notifications.map(notification => notificationScheduler.schedule(notification)),
  );
  const firstFailure = results.find(result => result.status === 'rejected');
  if (firstFailure) {
    errorReporter.reportError('scheduleNotification', firstFailure.reason);
  }
  return notifications.filter((_, index) => results[index]?.status === 'rejected');
}

/** Changes only this account's notifications. Resolves to the expected ones that are not set. */
function applyExpectedNotifications(isFullRun: boolean): AppThunk<Promise<ReminderNotification[]>> {
  return async (dispatch, getState, { services, signal }) => {
    const { errorReporter, notificationScheduler } = services;
    const access = await notificationScheduler.getAccess();
    dispatch(notificationAccessRead({ ...access, wasRequested: false }));
    const deviceNotifications = await notificationScheduler.listScheduled();
    if (signal.aborted) {
      return [];
    }

    const scheduled = deviceNotifications.filter(
      ({ userId }) => userId === selectUserId(getState()),
    );
    const expected = listExpectedNotifications(getState(), scheduled, Date.now());
    // The other accounts exceed their share until their sessions have learned of a new account.
    const otherAccountsCount = deviceNotifications.length - scheduled.length;
    const freeSlotCount = Math.max(0, MAX_SCHEDULED_NOTIFICATIONS - otherAccountsCount);
    const fitting = expected.slice(0, freeSlotCount);
    // Cancelling comes first, to stay within the system's limit on pending notifications.
    await reportFailures(
      errorReporter,
      'cancelNotification',
      scheduled
        .filter(({ id }) => !fitting.some(notification => notification.id === id))
        .map(({ id }) => notificationScheduler.cancel(id)),
    );
    if (!access.isGranted || signal.aborted) {
      return [];
    }

    const changed = fitting
      .filter(({ triggerAt }) => triggerAt > Date.now())
      .filter(
        notification => isFullRun || !scheduled.some(other => isDeepEqual(other, notification)),
      );
    return [...(await scheduleNotifications(services, changed)), ...expected.slice(freeSlotCount)];
  };
}

export function reconcileNotifications(isFullRun: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const unscheduled = await dispatch(applyExpectedNotifications(isFullRun)).catch(
      (error: unknown) => {
        services.errorReporter.reportError('reconcileNotifications', error);
        return listExpectedNotifications(getState(), [], Date.now());
      },
    );
    dispatch(notificationsReconciled(unscheduled.map(({ triggerAt }) => triggerAt)));
  };
}
