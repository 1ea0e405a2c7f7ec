import isDeepEqual from 'fast-deep-equal';
import { reportFailures } from '../../services/errorReporter/reportFailures';
import type { AppThunk } from '../store';
import { listExpectedNotifications } from './listExpectedNotifications';
import { notificationAccessRead } from './reminderDeviceSlice';

export function reconcileNotifications(isFullRun: boolean): AppThunk<Promise<void>> {
  return async (
    dispatch,
    getState,
    { services: { errorReporter, notificationScheduler }, signal },
  ) => {
    const access = await notificationScheduler.getAccess();
    const scheduled = await notificationScheduler.listScheduled();
    if (signal.aborted) {
      return;
    }
    dispatch(notificationAccessRead({ ...access, wasRequested: false }));

    const expected = listExpectedNotifications(getState(), scheduled, Date.now());
    const expectedIds = new Set(expected.map(({ id }) => id));
    // Cancelling comes first, to stay within the system's limit on pending notifications.
    await reportFailures(
      errorReporter,
      'cancelNotification',
      scheduled
        .filter(({ id }) => !expectedIds.has(id))
        .map(({ id }) => notificationScheduler.cancel(id)),
    );

    if (access.isGranted && !signal.aborted) {
      await reportFailures(
        errorReporter,
        'scheduleNotification',
        expected
          .filter(({ triggerAt }) => triggerAt > Date.now())
          .filter(
            notification => isFullRun || !scheduled.some(other => isDeepEqual(other, notification)),
          )
          .map(notification => notificationScheduler.schedule(notification)),
      );
    }
  };
}
