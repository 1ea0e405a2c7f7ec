import { createKeyedQueue, isTargetObsolete } from '@tallystar/domain';
import { reportFailures } from '../../services/errorReporter/reportFailures';
import { selectIsOnline } from '../session/sessionSlice';
import type { AppThunk, ThunkContext } from '../store';
import { reconcileCalendar } from './reconcileCalendar';
import { reconcileNotifications } from './reconcileNotifications';
import { selectReminderEntries } from './reminderSelectors';

const enqueue = createKeyedQueue();

/** One queue for all sessions, since the device has one set of notifications and one calendar. */
export function enqueueDeviceOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
  return enqueue('device', operation);
}

/** A run reads the store when it starts, so a queued one covers every change until then. */
const sessionsWithQueuedRun = new WeakSet<ThunkContext>();

function deleteObsoleteReminders(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services: { database } }) => {
    if (!selectIsOnline(getState())) {
      return;
    }
    const entries = selectReminderEntries(getState()).filter(
      ({ document, isLive }) => isLive && document && isTargetObsolete(document, Date.now()),
    );
    await Promise.all(entries.map(({ reminder }) => database.deleteReminder(reminder.id)));
  };
}

/**
 * Brings the device's notifications and calendar events in line with the store. A step that fails is
 * repeated by the next run.
 *
 * A full run also covers what can change while the app is not in the foreground. It sets every
 * trigger again, because Android loses alarms and an iOS trigger has no time zone, and it looks for
 * events that were deleted in the calendar app.
 */
export function reconcileDevice({ isFullRun = false } = {}): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    if (sessionsWithQueuedRun.has(context) && !isFullRun) {
      return;
    }
    sessionsWithQueuedRun.add(context);
    await enqueueDeviceOperation(async () => {
      sessionsWithQueuedRun.delete(context);
      if (!context.signal.aborted) {
        await reportFailures(context.services.errorReporter, 'reconcileDevice', [
          dispatch(reconcileNotifications(isFullRun)),
          dispatch(reconcileCalendar(isFullRun)),
          dispatch(deleteObsoleteReminders()),
        ]);
      }
    });
  };
}
