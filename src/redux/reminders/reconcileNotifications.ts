import isDeepEqual from 'fast-deep-equal';
import { notificationAccessRead } from './reminderDeviceSlice';
import type { AppThunk } from '../store';
import { listExpectedNotifications } from './listExpectedNotifications';

export function reconcileNotifications(isFullRun: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { notificationScheduler }, signal }) => {
    const access = await notificationScheduler.getAccess();
    const scheduled = await notificationScheduler.listScheduled();
    if (signal.aborted) {
      return;
    }
    dispatch(notificationAccessRead({ ...access, wasRequested: false }));

    const expected = listExpectedNotifications(getState(), scheduled, Date.now());
    const expectedIds = new Set(expected.map(({ id }) => id));
    // Cancelling comes first, to stay within the system's limit on pending notifications.
    await Promise.allSettled(
      scheduled
        .filter(({ id }) => !expectedIds.has(id))
        .map(({ id }) => notificationScheduler.cancel(id)),
    );

    if (access.isGranted && !signal.aborted) {
      await Promise.allSettled(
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
